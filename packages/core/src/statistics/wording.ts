import moment from 'moment-timezone';
import { formatDate, yearOf, type DateRange } from '../dates';
import type { PeriodLength } from './periods';

/** `+12.5%`, `−4%`, or a dash when there is nothing to compare with. */
export function formatChange(change: number | null): string {
  if (change === null) return '—';
  const percent = Math.round(Math.abs(change) * 1000) / 10;
  const sign = percent === 0 ? '' : change > 0 ? '+' : '−';
  return `${sign}${percent}%`;
}

/** `Jul 2027`, `2027`, `Aug 2026 – Jul 2027`. */
export function periodName(length: PeriodLength, { from, to }: DateRange): string {
  const monthName = (date: string) => `${formatDate(date, 'monthName')} ${yearOf(date)}`;
  if (length === 'twelveMonths') return `${monthName(from)} – ${monthName(to)}`;
  return length === 'month' ? monthName(from) : String(yearOf(from));
}

/** Monday is 1. */
export function weekdayName(weekday: number): string {
  return moment.weekdays(weekday % 7);
}
