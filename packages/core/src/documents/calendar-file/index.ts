import ICAL from 'ical.js';
import { addDays } from '../../dates';
import { type ExpiryEvent, REMINDER_MINUTES } from '../calendar-event';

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
