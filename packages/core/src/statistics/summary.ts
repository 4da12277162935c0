import Big from 'big.js';
import type { FlownDay, Statistics, Tally } from '../api/statistics';
import { daysBetween, monthOf, weekdayOf, type DateRange } from '../dates';
import { sumAmounts, toAmount, type Amount } from '../money';
import { counterpartMonths, monthsOf } from './periods';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function groupDays<Key>(days: readonly FlownDay[], keyOf: (date: string) => Key) {
  const groups = new Map<Key, FlownDay[]>();
  for (const day of days) {
    const key = keyOf(day.date);
    const group = groups.get(key);
    if (group) group.push(day);
    else groups.set(key, [day]);
  }
  return (key: Key) => groups.get(key) ?? [];
}

const revenueOf = (parts: readonly Tally[]) => sumAmounts(parts.map(({ revenue }) => revenue));

function compare(parts: readonly Tally[], previousRevenue: Amount) {
  const revenue = revenueOf(parts);
  const before = new Big(previousRevenue);
  return {
    flights: parts.reduce((sum, { flights }) => sum + flights, 0),
    revenue,
    previousRevenue,
    change: before.eq(0) ? null : new Big(revenue).minus(before).div(before).toNumber(),
  };
}

function weekdayAverages(days: readonly FlownDay[]): Statistics['weekdays'] {
  const daysOn = groupDays(days, weekdayOf);
  return WEEKDAYS.map((weekday) => {
    const flown = daysOn(weekday);
    const average = flown.length > 0 ? toAmount(new Big(revenueOf(flown)).div(flown.length)) : null;
    return { weekday, flownDays: flown.length, average };
  });
}

function topDay(days: readonly FlownDay[], measure: keyof Tally): FlownDay | null {
  return days.reduce<FlownDay | null>(
    (top, day) => (top && Number(top[measure]) > Number(day[measure]) ? top : day),
    null,
  );
}

function longestRun(days: readonly FlownDay[]): Statistics['longestRun'] {
  let run: Statistics['longestRun'] = { days: 0, from: null, to: null };
  let longest = run;
  for (const { date } of days) {
    const goesOn = run.to !== null && daysBetween(run.to, date) === 1;
    run = goesOn ? { ...run, days: run.days + 1, to: date } : { days: 1, from: date, to: date };
    if (run.days >= longest.days) longest = run;
  }
  return longest;
}

const mostFlightsFirst = <Entry extends Tally>(entries: readonly Entry[]) =>
  [...entries].sort((a, b) => b.flights - a.flights || Number(b.revenue) - Number(a.revenue));

interface Sums extends Pick<Statistics, 'sources' | 'pilots' | 'previousPeriod'> {
  /** One entry for each date with a flight, in any order. */
  days: readonly FlownDay[];
  previousDays: readonly FlownDay[];
}

/** Every figure of a period, from sums of its flights. Ties go to the latest date. */
export function summarise(period: DateRange, sums: Sums): Statistics {
  const days = [...sums.days].sort((a, b) => (a.date < b.date ? -1 : 1));
  const daysIn = groupDays(days, monthOf);
  const daysAgainst = groupDays(sums.previousDays, counterpartMonths(period));
  const months = monthsOf(period).map((month) => ({
    month,
    ...compare(daysIn(month), revenueOf(daysAgainst(month))),
  }));
  return {
    ...period,
    ...compare(months, sumAmounts(months.map((month) => month.previousRevenue))),
    previousPeriod: sums.previousPeriod,
    flownDays: days.length,
    months,
    weekdays: weekdayAverages(days),
    sources: mostFlightsFirst(sums.sources),
    pilots: mostFlightsFirst(sums.pilots),
    bestDay: topDay(days, 'revenue'),
    busiestDay: topDay(days, 'flights'),
    longestRun: longestRun(days),
  };
}
