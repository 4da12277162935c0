import { addDays, DAY_MS } from '@tandem/core/dates';
import { type ExpiryEvent, REMINDER_MINUTES } from '@tandem/core/documents';
// On iOS the newer API looks an event up by another identifier than the one that it hands out.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { DeviceCalendar, PlacedEvent } from './types';

/** Wide enough for an all-day event in any timezone. */
const SEARCH_MARGIN_MS = 2 * DAY_MS;

/** Android takes an all-day event in UTC, and iOS in the phone's own day. Neither converts. */
function wholeDay(date: string) {
  if (Platform.OS === 'android') {
    const [startDate, endDate] = [new Date(date), new Date(addDays(date, 1))];
    return { startDate, endDate, timeZone: 'UTC', endTimeZone: 'UTC' };
  }
  const localNoon = new Date(`${date}T12:00:00`);
  return { startDate: localNoon, endDate: localNoon };
}

function detailsOf({ title, notes, date }: ExpiryEvent) {
  return {
    title,
    notes,
    allDay: true,
    ...wholeDay(date),
    availability: Calendar.Availability.FREE,
    alarms: REMINDER_MINUTES.map((minutes) => ({
      relativeOffset: -minutes,
      ...(Platform.OS === 'android' && { method: Calendar.AlarmMethod.ALERT }),
    })),
  };
}

async function usualCalendarId(writable: Calendar.Calendar[]) {
  if (Platform.OS === 'android') return writable.find(({ isPrimary }) => isPrimary)?.id;
  return (await Calendar.getDefaultCalendarAsync().catch(() => undefined))?.id;
}

async function calendars() {
  const all = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const writable = all.filter((one) => one.allowsModifications && one.isVisible !== false);
  const usual = await usualCalendarId(writable);
  return writable
    .map(({ id, title, source }) => ({ id, name: title, account: source.name }))
    .sort((one, other) => Number(other.id === usual) - Number(one.id === usual));
}

/**
 * An id only says where to look. Android reuses ids, and still answers for an event that was
 * deleted by hand until it next syncs; a listing of the day has neither fault.
 */
const find: DeviceCalendar['find'] = async ({ key, eventId, dates }) => {
  const calendarIds = (await calendars()).map(({ id }) => id);
  if (calendarIds.length === 0) return [];

  const known = eventId ? await Calendar.getEventAsync(eventId).catch(() => undefined) : undefined;
  const ours = new Map<string, PlacedEvent>();
  for (const day of known ? [known.startDate, ...dates] : dates) {
    const time = new Date(day).getTime();
    const [from, to] = [new Date(time - SEARCH_MARGIN_MS), new Date(time + SEARCH_MARGIN_MS)];
    for (const { id, calendarId, notes } of await Calendar.getEventsAsync(calendarIds, from, to)) {
      if ((notes as string | null)?.includes(key)) ours.set(id, { eventId: id, calendarId });
    }
  }
  return [...ours.values()];
};

export const deviceCalendar: DeviceCalendar | null = {
  hasAccess: async () => (await Calendar.getCalendarPermissionsAsync()).granted,
  askForAccess: async () => (await Calendar.requestCalendarPermissionsAsync()).granted,
  calendars,
  find,
  async add(event, calendarId) {
    return { eventId: await Calendar.createEventAsync(calendarId, detailsOf(event)), calendarId };
  },
  async update({ eventId }, event) {
    await Calendar.updateEventAsync(eventId, detailsOf(event));
  },
  remove: ({ eventId }) => Calendar.deleteEventAsync(eventId),
};
