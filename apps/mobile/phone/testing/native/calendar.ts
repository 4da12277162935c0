import { Platform } from 'react-native';
import { askPermission, permissionReply, phoneState, unasked } from './state';

const android = Platform.OS === 'android';

const calendarOf = (id, title, account, more) => ({
  id,
  title,
  source: { name: account },
  allowsModifications: true,
  ...more,
});

/** Each event also has `day`: the date on which the phone's calendar shows it. */
export const calendar = phoneState(() => ({
  permission: unasked(),
  calendars: [
    calendarOf('1', 'Holidays', 'Other', { allowsModifications: false }),
    calendarOf('2', 'Home', 'Personal', { isPrimary: true }),
  ],
  events: [],
  lastId: 0,
}));

function allowed(work) {
  return async (...input) => {
    if (calendar.permission.status !== 'granted') throw new Error('Missing calendar permission');
    return work(...input);
  };
}

function eventWith(id) {
  const event = calendar.events.find((one) => one.id === id);
  if (!event) throw new Error(`Event with id ${id} could not be found`);
  return event;
}

function dayOf({ allDay, startDate, endDate, timeZone }) {
  if (![startDate, endDate].every((date) => /^[\d-]{10}T[\d:]{8}\.\d{3}Z$/.test(date))) {
    throw new Error('The date could not be parsed');
  }
  if (!android || !allDay) return new Date(startDate).toLocaleDateString('sv');
  const midnights = [startDate, endDate].every((date) => date.endsWith('T00:00:00.000Z'));
  if (timeZone !== 'UTC' || !midnights) throw new Error('An all-day event runs by UTC midnights');
  return startDate.slice(0, 10);
}

function saveEvent(details) {
  const known = details.id && eventWith(details.id);
  const event = { ...known, ...details, id: details.id ?? String(++calendar.lastId) };
  const home = calendar.calendars.find(({ id }) => id === event.calendarId);
  if (!home?.allowsModifications) throw new Error('That calendar takes no events');
  calendar.events = [
    ...calendar.events.filter((one) => one !== known),
    { ...event, day: dayOf(event) },
  ];
  return event.id;
}

export const ExpoCalendar = {
  getCalendarPermissionsAsync: async () => permissionReply(calendar.permission),
  requestCalendarPermissionsAsync: async () => askPermission(calendar.permission),
  getCalendarsAsync: allowed((type) => {
    if (!android && !type) throw new Error('Missing reminders permission');
    return calendar.calendars;
  }),
  getDefaultCalendarAsync: android
    ? undefined
    : allowed(() => calendar.calendars.find(({ isPrimary }) => isPrimary)),
  getEventByIdAsync: allowed(eventWith),
  // Android still finds a deleted event by its id until it next syncs, but does not list it.
  getEventsAsync: allowed((from, to, calendarIds) =>
    calendar.events.filter(
      ({ calendarId, startDate, endDate, deleted }) =>
        !deleted && calendarIds.includes(calendarId) && endDate >= from && startDate <= to,
    ),
  ),
  saveEventAsync: allowed(saveEvent),
  deleteEventAsync: allowed(({ id }) => {
    calendar.events = calendar.events.filter((one) => one.id !== id);
  }),
};
