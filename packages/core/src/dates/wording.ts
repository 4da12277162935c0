import moment from 'moment-timezone';
import { yearOf, type IsoDate } from './calendar';

const DATE_STYLES = {
  /** 14 March 2028 */
  long: 'D MMMM YYYY',
  /** 14 Mar 2028 */
  short: 'D MMM YYYY',
  /** Tue 14 March 2028 */
  full: 'ddd D MMMM YYYY',
  /** Tue 14 March */
  weekday: 'ddd D MMMM',
  /** 14 Mar */
  day: 'D MMM',
  /** March 2028 */
  month: 'MMMM YYYY',
  /** Mar */
  monthName: 'MMM',
  /** 14.03.2028 */
  numeric: 'DD.MM.YYYY',
};

export function formatDate(date: string, style: keyof typeof DATE_STYLES = 'long'): string {
  return moment.utc(date).format(DATE_STYLES[style]);
}

/** `14 Mar` or `Tue 14 March`, with the year when it is not this one. */
export function formatDay(date: IsoDate, today: IsoDate, style: 'day' | 'weekday' = 'day'): string {
  const withYear = style === 'day' ? 'short' : 'full';
  return formatDate(date, yearOf(date) === yearOf(today) ? style : withYear);
}

/** `22 min`, `1 h 52`. */
export function formatMinutes(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')}`;
}
