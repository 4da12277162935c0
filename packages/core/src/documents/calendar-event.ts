import ICAL from 'ical.js';
import { ALERT_HOUR } from '../alerts/alerts';
import { ALERT_DAYS } from '../alerts/urgency';
import type { PilotDocument } from '../api/documents';
import { addDays, formatDate, type IsoDate } from '../dates';
import { documentName } from './series';

/** An all-day event. Calendars get shared, so it never holds the document's number. */
export interface ExpiryEvent {
  /** The document's series, so that a renewal moves the event. It also stands in `notes`. */
  key: string;
  date: IsoDate;
  title: string;
  notes: string;
}

/** How long before the day starts each of an event's reminders fires. */
export const REMINDER_MINUTES = ALERT_DAYS.map((days) => (days * 24 - ALERT_HOUR) * 60);

/** Null for a document that does not expire. */
export function expiryEventOf(document: PilotDocument): ExpiryEvent | null {
  const { seriesId, expiresOn } = document;
  if (!expiresOn) return null;
  return {
    key: seriesId,
    date: expiresOn,
    title: `${documentName(document)} expires`,
    notes: `Valid through ${formatDate(expiresOn)}.\nTandem Logbook reference ${seriesId}`,
  };
}

/** SEQUENCE must rise with each export and fit 31 bits, which seconds since then do until 2088. */
const SEQUENCE_EPOCH = Date.UTC(2020, 0);

// The library leaves a folded line's leading space out of its count, and 75 bytes is the limit.
ICAL.foldLength = 74;

/** The library escapes line feeds, and the format has no way to write other control characters. */
const asText = (text: string) => text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n]/gu, ' ');

function reminderComponent(title: string, minutes: number) {
  const before = ICAL.Duration.fromSeconds(-minutes * 60);
  const properties = [
    ['action', {}, 'text', 'DISPLAY'],
    ['description', {}, 'text', asText(title)],
    ['trigger', {}, 'duration', before.toString()],
  ];
  return ['valarm', properties, []];
}

function eventComponent({ key, date, title, notes }: ExpiryEvent, now: Date) {
  const properties = [
    ['uid', {}, 'text', `${key}@tandem-logbook`],
    ['dtstamp', {}, 'date-time', `${now.toISOString().slice(0, 19)}Z`],
    ['sequence', {}, 'integer', Math.floor((now.getTime() - SEQUENCE_EPOCH) / 1000)],
    ['dtstart', {}, 'date', date],
    ['dtend', {}, 'date', addDays(date, 1)],
    ['summary', {}, 'text', asText(title)],
    ['description', {}, 'text', notes],
    ['transp', {}, 'text', 'TRANSPARENT'],
    ['class', {}, 'text', 'PRIVATE'],
  ];
  const reminders = REMINDER_MINUTES.map((minutes) => reminderComponent(title, minutes));
  return ['vevent', properties, reminders];
}

/** An `.ics` file (RFC 5545). Importing a later one updates the events of an earlier one. */
export function calendarFile(events: readonly ExpiryEvent[], now: Date): string {
  const properties = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Tandem Logbook//Expiry dates//EN'],
  ];
  const components = events.map((event) => eventComponent(event, now));
  return `${ICAL.stringify(['vcalendar', properties, components]).trimEnd()}\r\n`;
}
