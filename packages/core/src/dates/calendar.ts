import moment from 'moment-timezone';

/** A day with no timezone, `YYYY-MM-DD`. These sort and compare as text. */
export type IsoDate = string;

export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const ISO_DATE = 'YYYY-MM-DD';

export function addDays(date: IsoDate, days: number): IsoDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Stops at the end of a shorter month. */
export function addMonths(date: IsoDate, months: number): IsoDate {
  return moment.utc(date).add(months, 'months').format(ISO_DATE);
}

/** Negative when `to` is earlier. */
export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function yearOf(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** `YYYY-MM`. */
export function monthOf(date: IsoDate): string {
  return date.slice(0, 7);
}

/** The whole month around a date or a `YYYY-MM`. */
export function monthRange(dateOrMonth: string): DateRange {
  const from = `${monthOf(dateOrMonth)}-01`;
  return { from, to: moment.utc(from).endOf('month').format(ISO_DATE) };
}

/** Monday is 1. */
export function weekdayOf(date: IsoDate): number {
  return new Date(date).getUTCDay() || 7;
}
