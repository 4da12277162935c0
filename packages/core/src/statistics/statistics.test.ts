import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, daysBetween } from '../dates';
import { sumAmounts, toAmount } from '../money';
import {
  calendarPeriod,
  formatChange,
  previousPeriod,
  splitAtMonths,
  summarise,
  weekdayName,
} from '.';

const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const day = (date, revenue = '100.00', flights = 1) => ({ date, revenue, flights });
const inCents = (days) =>
  days.map(({ revenue, ...each }) => ({ ...each, cents: Math.round(revenue * 100) }));
const summary = (days, previousDays = [], period = YEAR) =>
  summarise(period, {
    days: inCents(days),
    previousDays: inCents(previousDays),
    soloFlights: 0,
    sources: [],
    pilots: [],
  });

test.each([
  ['2027-03-01', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['2028-01-01', '2028-12-31', '2027-01-01', '2027-12-31'],
  ['2027-01-01', '2027-03-31', '2026-10-01', '2026-12-31'],
  ['2027-07-12', '2027-07-18', '2027-07-05', '2027-07-11'],
  ['2027-07-01', '2027-07-01', '2027-06-30', '2027-06-30'],
])('before %s to %s comes %s to %s', (from, to, previousFrom, previousTo) => {
  expect(previousPeriod({ from, to })).toEqual({ from: previousFrom, to: previousTo });
});

test.each([
  ['year', '2027-07-22', '2026-07-22'],
  ['year', '2028-02-29', '2027-02-28'],
  ['month', '2027-07-01', '2027-06-01'],
  ['month', '2027-03-30', '2027-02-28'],
  ['month', '2027-02-28', '2027-01-31'],
])('the %s that is running on %s is compared up to %s', (length, today, to) => {
  expect(previousPeriod(calendarPeriod(length, today), today).to).toBe(to);
});

test('a period that is over is compared with the whole of the previous one', () => {
  expect(previousPeriod(YEAR, '2028-07-22')).toEqual(previousPeriod(YEAR));
});

test('stepping back from the 31st skips no month', () => {
  expect(calendarPeriod('month', '2028-03-31', -1)).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
  expect(calendarPeriod('year', '2028-02-29', -1)).toEqual(YEAR);
});

test('in early January the last twelve months hold the season before', () => {
  const period = calendarPeriod('twelveMonths', '2028-01-03');
  expect(period).toEqual({ from: '2027-02-01', to: '2028-01-31' });
  expect(previousPeriod(period, '2028-01-03')).toEqual({ from: '2026-02-01', to: '2027-01-03' });
  expect(calendarPeriod('twelveMonths', '2028-01-03', -1)).toEqual(previousPeriod(period));
});

test('a day of any other period is compared with the month that it stands for', () => {
  const period = { from: '2027-07-27', to: '2027-08-05' };
  const { months } = summary([], [day('2027-07-21', '1.00'), day('2027-07-22', '2.00')], period);
  expect(months.map(({ previousRevenue }) => previousRevenue)).toEqual(['1.00', '2.00']);
});

test('a month is compared with its counterpart, and with nothing when that earned nothing', () => {
  const { change, months } = summary(
    [day('2027-06-01', '50.00'), day('2027-07-31', '250.00')],
    [day('2026-07-01', '200.00'), day('2026-08-01', '200.00')],
  );
  expect(change).toBe(-0.25);
  expect(months.slice(5, 8).map((month) => month.change)).toEqual([null, 0.25, -1]);
});

test('ties go to the latest date', () => {
  const dates = ['2027-05-11', '2027-05-01', '2027-05-10', '2027-05-02'];
  expect(summary(dates.map((date) => day(date)))).toMatchObject({
    bestDay: { date: '2027-05-11' },
    busiestDay: { date: '2027-05-11' },
    longestRun: { days: 2, from: '2027-05-10', to: '2027-05-11' },
  });
});

test('an average rounds half-up, and a weekday that was not flown has none', () => {
  const { weekdays } = summary([day('2027-07-04', '0.01'), day('2027-07-11', '0.00')]);
  expect(weekdays.map(({ average }) => average)).toEqual([...Array(6).fill(null), '0.01']);
  expect([1, 7].map(weekdayName)).toEqual(['Monday', 'Sunday']);
});

test('a change is worded with its sign', () => {
  expect([0.125, -0.04, -0.0001, 3, null].map(formatChange)).toEqual([
    '+12.5%',
    '−4%',
    '0%',
    '+300%',
    '—',
  ]);
});

describe('for any period and any flown days', () => {
  const daysIn = ({ from, to }) =>
    fc.uniqueArray(
      fc
        .tuple(fc.nat(daysBetween(from, to)), fc.nat(5_000_000), fc.integer({ min: 1, max: 40 }))
        .map(([offset, cents, flights]) =>
          day(addDays(from, offset), toAmount(cents / 100), flights),
        ),
      { selector: ({ date }) => date, maxLength: 60, size: 'max' },
    );
  const periods = fc.oneof(
    fc.tuple(fc.nat(800), fc.nat(90)).map(([start, length]) => ({
      from: addDays(YEAR.from, start),
      to: addDays(YEAR.from, start + length),
    })),
    fc
      .tuple(fc.constantFrom('month', 'year'), fc.nat(30))
      .map(([length, offset]) => calendarPeriod(length, YEAR.from, offset)),
  );
  const logs = periods.chain((period) =>
    fc.tuple(daysIn(period), daysIn(previousPeriod(period)), fc.constant(period)),
  );
  const holds = (check) =>
    fc.assert(
      fc.property(logs, (log) => check(summary(...log), ...log)),
      { seed: 6 },
    );
  const total = (entries, field) => sumAmounts(entries.map((entry) => entry[field]));

  test('the days before, in and after its whole months are the period, each once', () => {
    holds((_summary, _days, _previousDays, period) => {
      const { head, months, tail } = splitAtMonths(period);
      expect([head.from, months.from, tail.from, tail.to]).toEqual([
        period.from,
        addDays(head.to, 1),
        addDays(months.to, 1),
        period.to,
      ]);
      if (months.from <= months.to) expect(months.from + tail.from).toMatch(/-01\d{4}-\d\d-01$/);
    });
  });

  test('the months add up to both periods', () => {
    holds(({ months, revenue, previousRevenue }, days, previousDays) => {
      expect([revenue, total(months, 'revenue')]).toEqual(Array(2).fill(total(days, 'revenue')));
      expect([previousRevenue, total(months, 'previousRevenue')]).toEqual(
        Array(2).fill(total(previousDays, 'revenue')),
      );
    });
  });

  test('averages times flown days give the revenue, to half a cent a day', () => {
    holds(({ weekdays, revenue }, days) => {
      const rebuilt = weekdays.reduce((sum, each) => sum + each.average * each.flownDays, 0);
      expect(Math.abs(rebuilt - revenue)).toBeLessThan(days.length * 0.005 + 1e-6);
    });
  });

  test('no day beats the best or the busiest', () => {
    holds(({ bestDay, busiestDay }, days) => {
      const highest = (field) => Math.max(0, ...days.map((each) => each[field]));
      expect(Number(bestDay?.revenue ?? 0)).toBe(highest('revenue'));
      expect(busiestDay?.flights ?? 0).toBe(highest('flights'));
    });
  });

  test('the longest run is what counting on from every flown date finds', () => {
    holds(({ longestRun }, days) => {
      const flown = new Set(days.map(({ date }) => date));
      const runFrom = (date) => (flown.has(date) ? 1 + runFrom(addDays(date, 1)) : 0);
      expect(longestRun.days).toBe(Math.max(0, ...[...flown].map(runFrom)));
      expect(runFrom(longestRun.from)).toBe(longestRun.days);
    });
  });
});
