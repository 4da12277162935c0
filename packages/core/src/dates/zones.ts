import moment from 'moment-timezone';
import { MINUTE_MS, type IsoDate } from './calendar';

/** A moment in time, as ISO text in UTC. */
export type Instant = string;

/** `HH:mm` on a wall clock. */
export type ClockTime = string;

export interface WallClock {
  date: IsoDate;
  time: ClockTime;
}

export const HOME_TIMEZONE = 'Europe/Ljubljana';

export function timezoneNames(): string[] {
  return moment.tz.names();
}

export function deviceTimezone(): string {
  return moment.tz.guess(true);
}

/** The IANA spelling of a timezone typed in any case. */
export function findTimezone(name: string): string | undefined {
  return moment.tz.zone(name)?.name;
}

function zoneOf(timezone: string) {
  const zone = moment.tz.zone(timezone);
  if (!zone) throw new RangeError(`Unknown timezone ${timezone}`);
  return zone;
}

/** What clocks in `timezone` show at that moment. */
export function wallClock(at: Instant | Date, timezone: string): WallClock {
  const utc = new Date(at).getTime();
  const shifted = new Date(utc - zoneOf(timezone).utcOffset(utc) * MINUTE_MS).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export function localDate(at: Instant | Date, timezone: string): IsoDate {
  return wallClock(at, timezone).date;
}

/**
 * The moment when clocks in `timezone` show this date and time. A time that the clocks skip moves
 * forward by the gap, and one that they show twice is the earlier of the two.
 */
export function instantAt({ date, time }: WallClock, timezone: string): Instant {
  const shown = Date.parse(`${date}T${time}Z`);
  // A form asks while a date is being typed, and `toISOString` would throw on half of one.
  return new Date(shown + zoneOf(timezone).parse(shown) * MINUTE_MS).toJSON();
}
