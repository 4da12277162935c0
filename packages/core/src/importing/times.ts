import type { ClockTime } from '../dates';
import { nameKey, type Cell } from './cells';

const DAY_SECONDS = 24 * 60 * 60;

const CLOCK = /^(\d{1,2})(?:[:.h](\d\d)(?::(\d\d)(?:\.\d+)?)?)? ?(h|uhr|[ap]\.?m\.?)?$/;
const COLONS = /^(\d{1,3}):([0-5]?\d)(?::([0-5]?\d)(?:[.,]\d+)?)? ?(h|min)?$/;
const NUMBER = /^\d*[.,]?\d+$/;
const WITH_UNITS = new RegExp(
  '^(?:(\\d+(?:[.,]\\d+)?) ?(?:h|hrs?|hours?|std|stunden?|ur[aei]?|heures?|or[ae])\\.? ?)?' +
    `(?:(\\d+(?:[.,]\\d+)?) ?(?:m|mn|mins?|minut[aeiosn]*|['′])?\\.?)?(?: ?(\\d+) ?(?:s|se[ck]|["″]))?$`,
);

const decimal = (text = '0') => Number(text.replace(',', '.'));

/** A cell that is a bare number, with a decimal comma or point. */
export function numberOf(cell: Cell): number | undefined {
  if (typeof cell === 'number') return cell;
  return NUMBER.test(cell) ? decimal(cell) : undefined;
}

/** Seconds since midnight, from `14:30`, `14.30`, `14h30`, `2:30 pm` or a share of a day. */
export function secondsOfDay(cell: Cell): number | undefined {
  if (typeof cell === 'number') {
    return cell >= 0 && cell < 1 ? Math.round(cell * DAY_SECONDS) % DAY_SECONDS : undefined;
  }
  const [, hour, minute, second = 0, suffix = ''] = CLOCK.exec(nameKey(cell)) ?? [];
  if (!hour || (!minute && !suffix)) return undefined;
  const isTwelveHour = /^[ap]/.test(suffix);
  if (Number(hour) > (isTwelveHour ? 12 : 23) || Number(minute) > 59) return undefined;
  const hours = isTwelveHour ? (Number(hour) % 12) + (suffix[0] === 'p' ? 12 : 0) : Number(hour);
  return (hours * 60 + Number(minute ?? 0)) * 60 + Math.min(Number(second), 59);
}

export const clockTimeOf = (seconds: number): ClockTime =>
  new Date(seconds * 1000).toISOString().slice(11, 16);

export type DurationUnit = 'duration' | 'hours' | 'minutesSeconds';

/** Minutes, from `25`, `0:25`, `0:25:00`, `0h25mn` or `25 min`. `unit` is for what names none. */
export function minutesOf(cell: Cell, unit: DurationUnit): number | undefined {
  const number = numberOf(cell);
  if (number !== undefined) return unit === 'hours' ? number * 60 : number;

  const text = nameKey(cell);
  const [, first, second, third, suffix] = COLONS.exec(text) ?? [];
  if (first) {
    const minutes = Number(first) * 60 + Number(second) + Number(third ?? 0) / 60;
    // A spreadsheet takes a typed 25:30 for hours and minutes, and adds the seconds itself.
    const isShifted = unit === 'minutesSeconds' || (suffix === 'min' && first !== '0');
    return isShifted ? minutes / 60 : minutes;
  }
  const [, hours, minutes, seconds] = WITH_UNITS.exec(text) ?? [];
  if (!hours && !minutes) return undefined;
  return decimal(hours) * 60 + decimal(minutes) + decimal(seconds) / 60;
}
