/* global jest */

/** Stands in for `expo-calendar/legacy`: the phone's calendars, in memory. */
const phone = { granted: true, calendars: [], events: new Map(), nextId: 1 };

const permission = async () => ({ granted: phone.granted });

function eventWith(id) {
  if (!phone.events.has(id)) throw new Error(`Event with id ${id} could not be found`);
  return phone.events.get(id);
}

module.exports = {
  phone,
  resetPhone() {
    Object.assign(phone, { granted: true, events: new Map(), nextId: 1 });
    phone.calendars = [
      { id: 'holidays', title: 'Holidays', allowsModifications: false, source: { name: 'Other' } },
      { id: 'work', title: 'Work', allowsModifications: true, source: { name: 'Outlook' } },
      {
        id: 'home',
        title: 'Home',
        allowsModifications: true,
        isPrimary: true,
        source: { name: 'Personal' },
      },
    ];
  },

  AlarmMethod: { ALERT: 'alert' },
  Availability: { FREE: 'free' },
  EntityTypes: { EVENT: 'event' },
  getCalendarPermissionsAsync: jest.fn(permission),
  requestCalendarPermissionsAsync: jest.fn(permission),
  getCalendarsAsync: jest.fn(async () => phone.calendars),
  getDefaultCalendarAsync: jest.fn(async () => phone.calendars.find((one) => one.isPrimary)),
  getEventAsync: jest.fn(async (id) => eventWith(id)),
  // As on Android, an event that is marked deleted can be fetched by its id, but is not listed.
  getEventsAsync: jest.fn(async (calendarIds, from, to) =>
    [...phone.events.values()].filter(
      ({ calendarId, startDate, deleted }) =>
        !deleted && calendarIds.includes(calendarId) && startDate >= from && startDate <= to,
    ),
  ),
  createEventAsync: jest.fn(async (calendarId, details) => {
    const id = String(phone.nextId++);
    phone.events.set(id, { ...details, id, calendarId });
    return id;
  }),
  updateEventAsync: jest.fn(async (id, details) => Object.assign(eventWith(id), details).id),
  deleteEventAsync: jest.fn(async (id) => void phone.events.delete(id)),
};
