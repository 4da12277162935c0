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

export type PeriodLength = 'month' | 'year' | 'twelveMonths';

const monthNumber = (date: IsoDate) => yearOf(date) * 12 + Number(date.slice(5, 7));

/** `YYYY-MM`, back from its number. */
const monthNamed = (number: number) =>
  `${Math.floor((number - 1) / 12)}-${String(((number - 1) % 12) + 1).padStart(2, '0')}`;

const startsMonth = (date: IsoDate) => date.endsWith('-01');

const countMonths = ({ from, to }: DateRange) => monthNumber(to) - monthNumber(from) + 1;

const isWholeMonths = ({ from, to }: DateRange) => startsMonth(from) && startsMonth(addDays(to, 1));

/** The days before a period's whole months, those months, and the days after. Any may be empty. */
export function splitAtMonths({ from, to }: DateRange) {
  const first = startsMonth(from) ? from : `${monthNamed(monthNumber(from) + 1)}-01`;
  const end = `${monthOf(addDays(to, 1))}-01`;
  const [monthsFrom, tailFrom] = first < end ? [first, end] : [from, from];
  return {
    head: { from, to: addDays(monthsFrom, -1) },
    months: { from: monthsFrom, to: addDays(tailFrom, -1) },
    tail: { from: tailFrom, to },
  };
}

/** The month, year or twelve months that `date` is in or ends, or the one that is `offset` of them away. */
export function calendarPeriod(length: PeriodLength, date: IsoDate, offset = 0): DateRange {
  if (length === 'month') return monthRange(addMonths(date, offset));
  if (length === 'twelveMonths') {
    const lastMonth = addMonths(date, offset * 12);
    return { from: monthRange(addMonths(lastMonth, -11)).from, to: monthRange(lastMonth).to };
  }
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
    monthNamed(monthNumber(period.from) + index),
  );
}

/** For a date of the previous period, the month of `period` that it is compared with. */
export function counterpartMonths(period: DateRange): (date: IsoDate) => string | undefined {
  const previous = previousPeriod(period);
  const months = monthsOf(period);
  if (!isWholeMonths(period)) {
    const shift = daysBetween(previous.from, period.from);
    const lastDays = months.map((month) =>
      addDays(`${monthNamed(monthNumber(month) + 1)}-01`, -1 - shift),
    );
    return (date) => months[lastDays.findIndex((lastDay) => date <= lastDay)];
  }
  return (date) => months[monthNumber(date) - monthNumber(previous.from)];
}
