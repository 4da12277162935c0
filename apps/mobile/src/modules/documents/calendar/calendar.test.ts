import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { useAccount } from '@/data/account';
import { addToCalendar, chooseCalendar, followDocuments } from './calendar';
import { entryOf, useCalendarRecord } from './record';

jest.mock('expo-calendar/legacy', () => jest.requireActual('../../../testing/phone-calendar'));

const { phone } = Calendar;
const medical = {
  id: 'first-medical',
  seriesId: 'first-medical',
  type: 'medical',
  title: '',
  number: 'SVN.MED.40817',
  expiresOn: '2027-03-31',
  createdAt: '2025-03-31T10:00:00.000Z',
};
const renewal = { ...medical, id: 'second', expiresOn: '2029-03-31', createdAt: '2027-03-01' };

const agenda = () =>
  [...phone.events.values()]
    .filter(({ deleted }) => !deleted)
    .map((one) => `${one.calendarId} ${one.startDate.toISOString().slice(0, 10)} ${one.title}`);
const isInCalendar = (document) =>
  entryOf(useCalendarRecord.getState(), document.seriesId)?.date === document.expiresOn;

beforeEach(async () => {
  Platform.OS = 'android';
  Calendar.resetPhone();
  await AsyncStorage.clear();
  useAccount.setState({ profile: { id: 'ana' } });
});

test('two taps at once make one event, which leaves out the number', async () => {
  await Promise.all([addToCalendar([medical]), addToCalendar([medical])]);

  expect(agenda()).toEqual(['home 2027-03-31 Medical expires']);
  expect(JSON.stringify([...phone.events.values()])).not.toContain('40817');
  expect(isInCalendar(medical)).toBe(true);
});

test.each([
  ['is gone', () => phone.events.clear()],
  ['is only marked deleted', () => (phone.events.get('1').deleted = true)],
])('an event that %s is offered again, and made again', async (_how, deleteByHand) => {
  await addToCalendar([medical]);
  deleteByHand();

  await followDocuments([medical]);
  expect([agenda(), isInCalendar(medical)]).toEqual([[], false]);

  await addToCalendar([medical]);
  expect(agenda()).toEqual(['home 2027-03-31 Medical expires']);
});

test('a new date and a renewal move the event, and a deletion removes it', async () => {
  await addToCalendar([medical]);

  await followDocuments([{ ...medical, expiresOn: '2027-06-30', title: 'Class 2' }]);
  expect(agenda()).toEqual(['home 2027-06-30 Class 2 expires']);
  await followDocuments([medical, renewal]);
  expect(agenda()).toEqual(['home 2029-03-31 Medical expires']);
  expect(Calendar.createEventAsync).toHaveBeenCalledTimes(1);

  await followDocuments([]);
  expect(agenda()).toEqual([]);
});

test('an id from another phone is never used on the event that has it here', async () => {
  await addToCalendar([medical]);
  const dentist = { title: 'Dentist', notes: null, startDate: new Date('2027-03-31T09:00Z') };
  Calendar.resetPhone();
  await Calendar.createEventAsync('home', dentist);

  await followDocuments([medical, renewal]);
  await followDocuments([]);

  expect(agenda()).toEqual(['home 2027-03-31 Dentist']);
  expect(Calendar.updateEventAsync).not.toHaveBeenCalled();
});

test('a second phone that shares the calendar finds the event instead of adding one', async () => {
  await addToCalendar([medical]);
  await AsyncStorage.clear();

  await addToCalendar([medical]);

  expect(agenda()).toHaveLength(1);
});

test('after a reinstall, a renewal moves the old event, and a deletion removes it', async () => {
  await addToCalendar([medical]);
  await AsyncStorage.clear();
  phone.granted = false;
  await followDocuments([medical, renewal]);
  phone.granted = true;

  await addToCalendar([renewal]);
  expect(agenda()).toEqual(['home 2029-03-31 Medical expires']);

  await AsyncStorage.clear();
  phone.granted = false;
  await followDocuments([medical, renewal]);
  await followDocuments([]);
  phone.granted = true;
  await followDocuments([]);
  expect(agenda()).toEqual([]);
});

test('a record of format 1 opens, and an event that was doubled then becomes one', async () => {
  await addToCalendar([medical]);
  await AsyncStorage.clear();
  await addToCalendar([renewal]);
  const { chosenId, entries } = useCalendarRecord.getState();
  const record = JSON.stringify({ version: 1, value: { chosenId, entries } });
  await AsyncStorage.setItem('account/ana/calendar', record);
  expect(agenda()).toHaveLength(2);

  await followDocuments([medical, renewal]);

  expect(agenda()).toEqual(['home 2029-03-31 Medical expires']);
});

test('another account on the phone leaves these events alone', async () => {
  await addToCalendar([medical]);
  useAccount.setState({ profile: { id: 'bor' } });

  await followDocuments([]);

  expect([agenda().length, isInCalendar(medical)]).toEqual([1, false]);
});

test('choosing a calendar moves the events there, and later ones follow', async () => {
  await addToCalendar([medical]);

  await chooseCalendar('work');
  await addToCalendar([{ ...medical, id: 'policy', seriesId: 'policy', type: 'insurance' }]);

  expect(agenda()).toEqual([
    'work 2027-03-31 Medical expires',
    'work 2027-03-31 Insurance expires',
  ]);
});

test('a calendar that refuses the events leaves them, and later ones, where they were', async () => {
  await addToCalendar([medical]);
  Calendar.createEventAsync.mockRejectedValueOnce(new Error('Read-only'));

  await expect(chooseCalendar('work')).rejects.toThrow('Read-only');
  await addToCalendar([{ ...medical, id: 'policy', seriesId: 'policy', type: 'insurance' }]);

  expect(agenda()).toEqual([
    'home 2027-03-31 Medical expires',
    'home 2027-03-31 Insurance expires',
  ]);
});

test('without access nothing is written, and a change waits until it is back', async () => {
  await addToCalendar([medical]);
  phone.granted = false;

  expect(await addToCalendar([renewal])).toBe('denied');
  await followDocuments([medical, renewal]);
  expect([agenda(), isInCalendar(renewal)]).toEqual([['home 2027-03-31 Medical expires'], false]);

  phone.granted = true;
  await followDocuments([medical, renewal]);
  expect(agenda()).toEqual(['home 2029-03-31 Medical expires']);
});
