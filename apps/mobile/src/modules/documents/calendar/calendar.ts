import type { PilotDocument } from '@tandem/core/api/documents';
import { currentDocuments, type ExpiryEvent, expiryEventOf } from '@tandem/core/documents';
import { deviceCalendar } from '@/adapters/calendar/calendar';
import type { DeviceCalendar } from '@/adapters/calendar/types';
import {
  entryOf,
  forgetSeries,
  noteDates,
  noteEntry,
  useCalendarRecord,
  withRecord,
} from './record';

export const eventsOf = (documents: readonly PilotDocument[]) =>
  documents.flatMap((document) => expiryEventOf(document) ?? []);

function standingEvents(calendar: DeviceCalendar, key: string) {
  const record = useCalendarRecord.getState();
  const eventId = entryOf(record, key)?.eventId;
  return calendar.find({ key, eventId, dates: record.datesSeen[key] ?? [] });
}

/** Leaves a series with at most one event, which is up to date. False when it has none. */
async function updateStanding(calendar: DeviceCalendar, event: ExpiryEvent) {
  const known = entryOf(useCalendarRecord.getState(), event.key);
  const [standing, ...doubles] = await standingEvents(calendar, event.key);
  for (const double of doubles) await calendar.remove(double);
  const isUpToDate =
    known?.eventId === standing?.eventId &&
    known?.date === event.date &&
    known.title === event.title;
  if (standing && !isUpToDate) await calendar.update(standing, event);
  noteEntry(event.key, standing ? { ...event, ...standing } : null);
  return standing !== undefined;
}

/** Adding a document again changes nothing, unless its event has gone. */
export async function addToCalendar(documents: readonly PilotDocument[]) {
  const calendar = deviceCalendar;
  if (calendar && !(await calendar.askForAccess())) return 'denied';
  const writable = (await calendar?.calendars()) ?? [];
  const [usual] = writable;
  if (!calendar || !usual) return 'noCalendar';
  await withRecord(async () => {
    noteDates(documents);
    const target = writable.find(({ id }) => id === useCalendarRecord.getState().chosenId) ?? usual;
    for (const event of eventsOf(documents)) {
      if (await updateStanding(calendar, event)) continue;
      noteEntry(event.key, { ...event, ...(await calendar.add(event, target.id)) });
    }
  });
  return 'added';
}

export async function writableCalendars() {
  return deviceCalendar && (await deviceCalendar.hasAccess()) ? deviceCalendar.calendars() : [];
}

/** Moves every event there, and puts later ones there too. */
export function chooseCalendar(calendarId: string) {
  return withRecord(async () => {
    if (!deviceCalendar) return;
    for (const entry of useCalendarRecord.getState().entries) {
      const [standing] = await standingEvents(deviceCalendar, entry.key);
      if (!standing || standing.calendarId === calendarId) continue;
      // The new one first, so that a calendar that refuses it costs no event.
      noteEntry(entry.key, { ...entry, ...(await deviceCalendar.add(entry, calendarId)) });
      await deviceCalendar.remove(standing);
    }
    useCalendarRecord.setState({ chosenId: calendarId });
  });
}

/**
 * Makes the calendar follow the documents, wherever they were changed: an event moves with its
 * date and goes with its document. One that was deleted by hand is offered again. Never asks.
 */
export async function followDocuments(documents: readonly PilotDocument[], accountId?: string) {
  const calendar = deviceCalendar;
  if (!calendar) return;
  await withRecord(async () => {
    noteDates(documents);
    if (!(await calendar.hasAccess())) return;
    const events = eventsOf(currentDocuments(documents));
    for (const key of Object.keys(useCalendarRecord.getState().datesSeen)) {
      const event = events.find((one) => one.key === key);
      if (event) {
        await updateStanding(calendar, event);
      } else {
        for (const placed of await standingEvents(calendar, key)) await calendar.remove(placed);
        forgetSeries(key);
      }
    }
  }, accountId);
}
