import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { deviceCalendar } from './calendar.native';

jest.mock('expo-calendar/legacy', () => jest.requireActual('../../testing/phone-calendar'));

const event = { key: 'k', date: '2027-03-31', title: 'Medical expires', notes: 'Reference k' };
const common = { title: event.title, notes: event.notes, allDay: true, availability: 'free' };
const MINUTES_BEFORE = [-42_660, -19_620, -3780];
const RealDate = Date;

beforeEach(() => Calendar.resetPhone());
afterEach(() => void (globalThis.Date = RealDate));

/** Makes times without a zone mean what they do on a phone that is this far from UTC. */
function movePhoneTo(offset) {
  const withoutZone = /T\d\d:\d\d(:\d\d)?$/;
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, [value]) => new RealDate(withoutZone.test(value) ? value + offset : value),
  });
}

describe.each(['+02:00', '-08:00', '+13:00'])('on a phone at UTC%s', (offset) => {
  test('acceptance check 7: Android gets an all-day event between UTC midnights', async () => {
    Platform.OS = 'android';
    movePhoneTo(offset);

    await deviceCalendar.add(event, 'home');

    expect(Calendar.createEventAsync.mock.calls).toEqual([
      [
        'home',
        {
          ...common,
          startDate: new Date('2027-03-31T00:00:00Z'),
          endDate: new Date('2027-04-01T00:00:00Z'),
          timeZone: 'UTC',
          endTimeZone: 'UTC',
          alarms: MINUTES_BEFORE.map((relativeOffset) => ({ relativeOffset, method: 'alert' })),
        },
      ],
    ]);
  });

  test('acceptance check 7: iOS gets an all-day event on its own day, with no zone', async () => {
    Platform.OS = 'ios';
    movePhoneTo(offset);
    const noon = new Date(`2027-03-31T12:00:00${offset}`);
    const alarms = MINUTES_BEFORE.map((relativeOffset) => ({ relativeOffset }));
    const details = { ...common, startDate: noon, endDate: noon, alarms };

    const placed = await deviceCalendar.add(event, 'home');
    await deviceCalendar.update(placed, event);

    expect(Calendar.createEventAsync.mock.calls).toEqual([['home', details]]);
    // iOS empties whatever an update leaves out.
    expect(Calendar.updateEventAsync.mock.calls).toEqual([[placed.eventId, details]]);
    expect(await deviceCalendar.find({ key: 'k', dates: [event.date] })).toEqual([placed]);
  });
});

test.each([
  ['ios', 1],
  ['android', 0],
])('%s lists the writable calendars, its usual one first', async (system, defaultLookups) => {
  Platform.OS = system;

  expect(await deviceCalendar.calendars()).toEqual([
    { id: 'home', name: 'Home', account: 'Personal' },
    { id: 'work', name: 'Work', account: 'Outlook' },
  ]);
  // Without the type, iOS would also demand access to Reminders.
  expect(Calendar.getCalendarsAsync.mock.calls).toEqual([['event']]);
  expect(Calendar.getDefaultCalendarAsync).toHaveBeenCalledTimes(defaultLookups);
});
