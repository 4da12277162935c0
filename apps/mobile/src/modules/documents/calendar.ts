import type { PilotDocument } from '@tandem/core/api/documents';
import pLimit from 'p-limit';
import {
  calendarFile,
  currentDocuments,
  type ExpiryEvent,
  expiryEventOf,
} from '@tandem/core/documents';
import { create } from 'zustand';
import { deviceCalendar } from '@/adapters/calendar/calendar';
import type { CalendarChoice, DeviceCalendar, PlacedEvent } from '@/adapters/calendar/types';
import { shareFile } from '@/adapters/files/files';
import { accountStorage } from '@/adapters/storage/storage';
import { currentProfile } from '@/data/account';
import { now } from '@/data/clock';

interface Entry extends PlacedEvent, ExpiryEvent {}

/** What this device has put in its calendars. It never goes to the server. */
interface CalendarRecord {
  chosenId: string | null;
  entries: Entry[];
}

const NOTHING_YET: CalendarRecord = { chosenId: null, entries: [] };

const stored = (accountId: string) => accountStorage<CalendarRecord>(accountId, 'calendar', 1);
const oneAtATime = pLimit(1);

export const useCalendarRecord = create<CalendarRecord>(() => NOTHING_YET);

export function entryOf({ entries }: CalendarRecord, { seriesId, expiresOn }: PilotDocument) {
  return entries.find(({ key, date }) => key === seriesId && date === expiresOn);
}

/** Runs `work` alone, on the account's record, and keeps what it has done even if it then fails. */
function withRecord<Result>(work: () => Promise<Result>, accountId = currentProfile().id) {
  return oneAtATime(async () => {
    useCalendarRecord.setState((await stored(accountId).read()) ?? NOTHING_YET);
    return work().finally(() => stored(accountId).write(useCalendarRecord.getState()));
  });
}

function note(key: string, entry: Entry | null) {
  useCalendarRecord.setState(({ entries }) => ({
    entries: [...entries.filter((other) => other.key !== key), ...(entry ? [entry] : [])],
  }));
}

const eventsOf = (documents: readonly PilotDocument[]) =>
  documents.flatMap((document) => expiryEventOf(document) ?? []);

/** Brings the event up to date where it stands, or makes it in the chosen calendar. */
async function place(calendar: DeviceCalendar, event: ExpiryEvent, writable: CalendarChoice[]) {
  const { entries, chosenId } = useCalendarRecord.getState();
  const { key, date } = event;
  const eventId = entries.find((entry) => entry.key === key)?.eventId;
  const standing = await calendar.find({ key, date, eventId });
  const target = writable.find(({ id }) => id === chosenId) ?? writable[0];
  if (standing) await calendar.update(standing, event);
  const placed = standing ?? (target && (await calendar.add(event, target.id)));
  note(key, placed ? { ...event, ...placed } : null);
}

async function remove(calendar: DeviceCalendar, entry: Entry) {
  const standing = await calendar.find(entry);
  if (standing) await calendar.remove(standing);
  note(entry.key, null);
}

export function shareCalendarFile(documents: readonly PilotDocument[]) {
  return shareFile({
    name: 'expiry-dates.ics',
    mediaType: 'text/calendar',
    content: calendarFile(eventsOf(documents), now()),
  });
}

/** Adding a document again changes nothing, unless its event has gone. */
export async function addToCalendar(documents: readonly PilotDocument[]) {
  const calendar = deviceCalendar;
  if (calendar && !(await calendar.askForAccess())) return 'denied';
  const writable = (await calendar?.calendars()) ?? [];
  if (!calendar || writable.length === 0) {
    await shareCalendarFile(documents);
    return 'asFile';
  }
  await withRecord(async () => {
    for (const event of eventsOf(documents)) await place(calendar, event, writable);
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
      const standing = await deviceCalendar.find(entry);
      if (!standing || standing.calendarId === calendarId) continue;
      // The new one first, so that a calendar that refuses it costs no event.
      note(entry.key, { ...entry, ...(await deviceCalendar.add(entry, calendarId)) });
      await deviceCalendar.remove(standing);
    }
    useCalendarRecord.setState({ chosenId: calendarId });
  });
}

/**
 * Makes the calendar follow the documents, wherever they were changed: an event moves with its
 * date and goes with its document. One that was deleted by hand is offered again. Never asks.
 */
export function followDocuments(documents: readonly PilotDocument[], accountId?: string) {
  return withRecord(async () => {
    const { entries } = useCalendarRecord.getState();
    if (entries.length === 0 || !deviceCalendar || !(await deviceCalendar.hasAccess())) return;
    const events = eventsOf(currentDocuments(documents));
    for (const entry of entries) {
      const event = events.find(({ key }) => key === entry.key);
      if (!event) {
        await remove(deviceCalendar, entry);
      } else if (event.date !== entry.date || event.title !== entry.title) {
        await place(deviceCalendar, event, await deviceCalendar.calendars());
      } else {
        const standing = await deviceCalendar.find(entry);
        note(entry.key, standing ? { ...entry, ...standing } : null);
      }
    }
  }, accountId);
}
