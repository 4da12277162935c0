import { Platform } from 'react-native';
import { useAccount } from '@/data/account';
import {
  addToCalendar,
  chooseCalendar,
  followDocuments,
  writableCalendars,
} from '@/modules/documents/calendar/calendar';
import { entryOf, useCalendarRecord } from '@/modules/documents/calendar/record';
import { openSignedIn, phone, see, shows, tap } from '../testing';
import { LICENCE, pilotWith } from './steps';

const { calendar } = phone;
const WORK = { id: 'work', title: 'Work', allowsModifications: true, source: { name: 'Outlook' } };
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

const nameOf = (calendarId) => calendar.calendars.find(({ id }) => id === calendarId).title;
const agenda = () =>
  calendar.events
    .filter(({ deleted }) => !deleted)
    .map(({ calendarId, day, title }) => `${nameOf(calendarId)} ${day} ${title}`);
const reinstall = () => phone.storage.items.clear();
const setAccess = (status) => (calendar.permission.status = status);
const isInCalendar = (document) =>
  entryOf(useCalendarRecord.getState(), document.seriesId)?.date === document.expiresOn;

beforeEach(() => {
  calendar.calendars.unshift(WORK);
  useAccount.setState({ profile: { id: 'ana' } });
});

test.each(['Europe/Ljubljana', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'acceptance check 7: in %s the event takes its whole day, with three reminders, also once moved',
  async (timezone) => {
    phone.setTimezone(timezone);
    const method = Platform.OS === 'android' ? { method: 'alert' } : {};
    const alarms = [-42_660, -19_620, -3780].map((relativeOffset) => ({
      relativeOffset,
      ...method,
    }));
    const event = { allDay: true, availability: 'free', alarms };

    await addToCalendar([medical]);
    expect(calendar.events).toMatchObject([{ ...event, day: '2027-03-31' }]);
    // iOS empties whatever an update leaves out.
    Object.assign(calendar.events[0], { allDay: false, availability: 'busy', alarms: [] });
    await followDocuments([medical, renewal]);
    expect(calendar.events).toMatchObject([{ ...event, day: '2029-03-31' }]);
  },
);

test('the writable calendars are listed, the usual one first', async () => {
  setAccess('granted');
  expect(await writableCalendars()).toMatchObject([
    { name: 'Home', account: 'Personal' },
    { name: 'Work', account: 'Outlook' },
  ]);
});

test('two taps at once make one event, which leaves out the number', async () => {
  await Promise.all([addToCalendar([medical]), addToCalendar([medical])]);

  expect(agenda()).toEqual(['Home 2027-03-31 Medical expires']);
  expect(JSON.stringify(calendar.events)).not.toContain('40817');
  expect(isInCalendar(medical)).toBe(true);
});

test.each([
  ['is gone', () => (calendar.events = [])],
  ['is only marked deleted', () => (calendar.events[0].deleted = true)],
])('an event that %s is offered again, and made again', async (_how, deleteByHand) => {
  await addToCalendar([medical]);
  deleteByHand();

  await followDocuments([medical]);
  expect([agenda(), isInCalendar(medical)]).toEqual([[], false]);

  await addToCalendar([medical]);
  expect(agenda()).toEqual(['Home 2027-03-31 Medical expires']);
});

test('a new date and a renewal move the event, and a deletion removes it', async () => {
  await addToCalendar([medical]);

  await followDocuments([{ ...medical, expiresOn: '2027-06-30', title: 'Class 2' }]);
  expect(agenda()).toEqual(['Home 2027-06-30 Class 2 expires']);
  await followDocuments([medical, renewal]);
  expect(agenda()).toEqual(['Home 2029-03-31 Medical expires']);
  expect(calendar.lastId).toBe(1);

  await followDocuments([]);
  expect(agenda()).toEqual([]);
});

test('an id from another phone is never used on the event that has it here', async () => {
  await addToCalendar([medical]);
  Object.assign(calendar.events[0], { title: 'Dentist', notes: null });

  await followDocuments([medical, renewal]);
  await followDocuments([]);

  expect(agenda()).toEqual(['Home 2027-03-31 Dentist']);
});

test('a second phone that shares the calendar finds the event instead of adding one', async () => {
  await addToCalendar([medical]);
  reinstall();

  await addToCalendar([medical]);

  expect(agenda()).toHaveLength(1);
});

test('after a reinstall, a renewal moves the old event, and a deletion removes it', async () => {
  await addToCalendar([medical]);
  reinstall();
  setAccess('denied');
  await followDocuments([medical, renewal]);
  setAccess('granted');

  await addToCalendar([renewal]);
  expect(agenda()).toEqual(['Home 2029-03-31 Medical expires']);

  reinstall();
  setAccess('denied');
  await followDocuments([medical, renewal]);
  await followDocuments([]);
  setAccess('granted');
  await followDocuments([]);
  expect(agenda()).toEqual([]);
});

test('a record of format 1 opens, and an event that was doubled then becomes one', async () => {
  await addToCalendar([medical]);
  reinstall();
  await addToCalendar([renewal]);
  const { chosenId, entries } = useCalendarRecord.getState();
  const record = JSON.stringify({ version: 1, value: { chosenId, entries } });
  phone.storage.items.set('account/ana/calendar', record);
  expect(agenda()).toHaveLength(2);

  await followDocuments([medical, renewal]);

  expect(agenda()).toEqual(['Home 2029-03-31 Medical expires']);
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
    'Work 2027-03-31 Medical expires',
    'Work 2027-03-31 Insurance expires',
  ]);
});

test('a calendar that refuses the events leaves them, and later ones, where they were', async () => {
  await addToCalendar([medical]);
  calendar.calendars[0] = { ...WORK, allowsModifications: false };

  await expect(chooseCalendar('work')).rejects.toThrow('takes no events');
  await addToCalendar([{ ...medical, id: 'policy', seriesId: 'policy', type: 'insurance' }]);

  expect(agenda()).toEqual([
    'Home 2027-03-31 Medical expires',
    'Home 2027-03-31 Insurance expires',
  ]);
});

test('without access nothing is written, and a change waits until it is back', async () => {
  await addToCalendar([medical]);
  setAccess('denied');

  expect(await addToCalendar([renewal])).toBe('denied');
  await followDocuments([medical, renewal]);
  expect([agenda(), isInCalendar(renewal)]).toEqual([['Home 2027-03-31 Medical expires'], false]);

  setAccess('granted');
  await followDocuments([medical, renewal]);
  expect(agenda()).toEqual(['Home 2029-03-31 Medical expires']);
});

describe("a document's screen", () => {
  async function addItsEvent() {
    const { pilot, held } = await pilotWith(LICENCE);
    await openSignedIn(`/documents/${held[0].id}`, pilot);
    await tap('Add to calendar');
  }

  test('names the calendar that holds the event, and moves the event to another', async () => {
    await addItsEvent();
    await tap(/In your calendar/);
    await see('Choose a calendar', 'In use');
    expect(shows('Holidays')).toBe(false);
    await tap(/Outlook/);
    await see('In your calendar', 'Work');
    expect(shows('Choose a calendar')).toBe(false);
    expect(agenda()).toEqual(['Work 2027-11-20 Licence expires']);
  });

  test('explains denied access, with a way to the settings', async () => {
    calendar.permission.answer = 'denied';
    await addItsEvent();
    await see('Calendar access is off');
    await tap('Open settings');
    expect(shows('Calendar access is off')).toBe(false);
    expect(phone.system.openedSettings).toBe(true);
  });

  test('shares the event as a file when no calendar is writable', async () => {
    calendar.calendars = calendar.calendars.filter((one) => !one.allowsModifications);
    await addItsEvent();
    const [{ name, text }] = phone.sharing.shared;
    expect(name).toBe('expiry-dates.ics');
    expect(text).toContain('DTSTART;VALUE=DATE:20271120');
  });
});
