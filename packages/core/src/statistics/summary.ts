import Big from 'big.js';
import type { FlownDay, Statistics, Tally } from '../api/statistics';
import { daysBetween, monthOf, weekdayOf, type DateRange } from '../dates';
import { toAmount } from '../money';
import { counterpartMonths, monthsOf } from './periods';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Whole cents add up exactly, and far faster than decimals. */
type InCents<Entry extends Tally> = Omit<Entry, 'revenue'> & { cents: number };
type Day = InCents<FlownDay>;

export interface Sums {
  /** One entry for each date with a tandem flight, in any order. */
  days: readonly Day[];
  previousDays: readonly Day[];
  previousPeriod: DateRange;
  /** They count as flights, and in nothing else. */
  soloFlights: number;
  sources: readonly InCents<Statistics['sources'][number]>[];
  pilots: readonly InCents<Statistics['pilots'][number]>[];
}

const euros = (cents: number, shares = 1) => toAmount(new Big(cents).div(100 * shares));

function withRevenue<Entry extends { cents: number }>({ cents, ...entry }: Entry) {
  return { ...entry, revenue: euros(cents) };
}

function groupDays<Key>(days: readonly Day[], keyOf: (date: string) => Key) {
  const groups = new Map<Key, Day[]>();
  for (const day of days) {
    const key = keyOf(day.date);
    const group = groups.get(key);
    if (group) group.push(day);
    else groups.set(key, [day]);
  }
  return (key: Key) => groups.get(key) ?? [];
}

const total = (days: readonly Day[], measure: 'flights' | 'cents') =>
  days.reduce((sum, day) => sum + day[measure], 0);

function compare(days: readonly Day[], previousDays: readonly Day[]) {
  const [cents, before] = [total(days, 'cents'), total(previousDays, 'cents')];
  return {
    flights: total(days, 'flights'),
    revenue: euros(cents),
    previousRevenue: euros(before),
    change: before === 0 ? null : (cents - before) / before,
  };
}

function weekdayAverages(days: readonly Day[]): Statistics['weekdays'] {
  const daysOn = groupDays(days, weekdayOf);
  return WEEKDAYS.map((weekday) => {
    const flown = daysOn(weekday);
    const average = flown.length > 0 ? euros(total(flown, 'cents'), flown.length) : null;
    return { weekday, flownDays: flown.length, average };
  });
}

function topDay(days: readonly Day[], measure: 'flights' | 'cents'): FlownDay | null {
  if (days.length === 0) return null;
  return withRevenue(days.reduce((top, day) => (top[measure] > day[measure] ? top : day)));
}

function longestRun(days: readonly Day[]): Statistics['longestRun'] {
  let run: Statistics['longestRun'] = { days: 0, from: null, to: null };
  let longest = run;
  for (const { date } of days) {
    const goesOn = run.to !== null && daysBetween(run.to, date) === 1;
    run = { days: goesOn ? run.days + 1 : 1, from: goesOn ? run.from : date, to: date };
    if (run.days >= longest.days) longest = run;
  }
  return longest;
}

const mostFlightsFirst = <Entry extends InCents<Tally>>(entries: readonly Entry[]) =>
  [...entries].sort((a, b) => b.flights - a.flights || b.cents - a.cents).map(withRevenue);

/** Every figure of a period, from sums of its flights. Ties go to the latest date. */
export function summarise(period: DateRange, sums: Sums): Statistics {
  const days = [...sums.days].sort((a, b) => (a.date < b.date ? -1 : 1));
  const daysIn = groupDays(days, monthOf);
  const daysAgainst = groupDays(sums.previousDays, counterpartMonths(period));
  return {
    ...period,
    ...compare(days, sums.previousDays),
    flights: total(days, 'flights') + sums.soloFlights,
    previousPeriod: sums.previousPeriod,
    flownDays: days.length,
    months: monthsOf(period).map((month) => ({
      month,
      ...compare(daysIn(month), daysAgainst(month)),
    })),
    weekdays: weekdayAverages(days),
    sources: mostFlightsFirst(sums.sources),
    pilots: mostFlightsFirst(sums.pilots),
    bestDay: topDay(days, 'cents'),
    busiestDay: topDay(days, 'flights'),
    longestRun: longestRun(days),
  };
}
