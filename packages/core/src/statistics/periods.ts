import {
  addDays,
  addMonths,
  daysBetween,
  monthOf,
  monthRange,
  yearOf,
  type DateRange,
  type IsoDate,
} from '../dates';

export type PeriodLength = 'month' | 'year';

const monthNumber = (date: IsoDate) => yearOf(date) * 12 + Number(date.slice(5, 7));

const countMonths = ({ from, to }: DateRange) => monthNumber(to) - monthNumber(from) + 1;

const isWholeMonths = ({ from, to }: DateRange) =>
  from === monthRange(from).from && to === monthRange(to).to;

/** The month or year around `date`, or the one that is `offset` of them away. */
export function calendarPeriod(length: PeriodLength, date: IsoDate, offset = 0): DateRange {
  if (length === 'month') return monthRange(addMonths(date, offset));
  const year = yearOf(date) + offset;
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/**
 * Whole months compare with as many months before them, and any other period with as many days.
 * While `today` has yet to reach the period's end, the previous one stops at the same point.
 */
export function previousPeriod(period: DateRange, today?: IsoDate): DateRange {
  const { from, to } = period;
  const earlier = (date: IsoDate) =>
    isWholeMonths(period)
      ? addMonths(date, -countMonths(period))
      : addDays(date, -1 - daysBetween(from, to));
  const isRunning = today !== undefined && from <= today && today < to;
  return { from: earlier(from), to: isRunning ? earlier(today) : addDays(from, -1) };
}

/** Each `YYYY-MM` that the period touches. */
export function monthsOf(period: DateRange): string[] {
  return Array.from({ length: countMonths(period) }, (_, index) =>
    monthOf(addMonths(period.from, index)),
  );
}

/** For a date of the previous period, the month of `period` that it is compared with. */
export function counterpartMonths(period: DateRange): (date: IsoDate) => string | undefined {
  const previous = previousPeriod(period);
  if (!isWholeMonths(period)) {
    const shift = daysBetween(previous.from, period.from);
    return (date) => monthOf(addDays(date, shift));
  }
  const months = monthsOf(period);
  return (date) => months[monthNumber(date) - monthNumber(previous.from)];
}
