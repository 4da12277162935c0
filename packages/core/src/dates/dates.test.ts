import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as dates from '.';

const seeded = { seed: 20270328, numRuns: 300 };
const moments = fc.date({
  min: new Date('2005-01-01'),
  max: new Date('2025-01-01'),
  noInvalidDate: true,
});
const zones = fc.constantFrom(
  'Europe/Ljubljana',
  'America/Los_Angeles',
  'Pacific/Auckland',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
);

test('wall clocks agree with Intl', () => {
  fc.assert(
    fc.property(moments, zones, (at, timeZone) => {
      const { date, time } = dates.wallClock(at, timeZone);
      expect(`${date} ${time}`).toBe(at.toLocaleString('sv-SE', { timeZone }).slice(0, 16));
    }),
    seeded,
  );
});

test('a wall clock that exists reads back unchanged', () => {
  fc.assert(
    fc.property(moments, zones, (at, zone) => {
      const clock = dates.wallClock(at, zone);
      expect(dates.wallClock(dates.instantAt(clock, zone), zone)).toEqual(clock);
    }),
    seeded,
  );
});

test('a skipped time moves forward, and a repeated time is the earlier one', () => {
  const at = (date) => dates.instantAt({ date, time: '02:30' }, 'Europe/Ljubljana');
  expect(dates.wallClock(at('2027-03-28'), 'Europe/Ljubljana').time).toBe('03:30');
  expect(at('2027-10-31')).toBe('2027-10-31T00:30:00.000Z');
});

test('adding days and counting them are inverse', () => {
  fc.assert(
    fc.property(moments, fc.integer({ min: -4000, max: 4000 }), (at, days) => {
      const date = dates.localDate(at, 'UTC');
      expect(dates.daysBetween(date, dates.addDays(date, days))).toBe(days);
    }),
    seeded,
  );
});

test('months and weekdays', () => {
  expect(dates.monthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(dates.addMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(['2027-03-28', '2027-03-29'].map(dates.weekdayOf)).toEqual([7, 1]);
});

test('schemas tidy what they can and refuse the rest', () => {
  expect(dates.timezone.parse(' europe/ljubljana ')).toBe('Europe/Ljubljana');
  expect(dates.instant.parse('2027-07-15T00:30:00+02:00')).toBe('2027-07-14T22:30:00.000Z');
  expect(dates.timezone.safeParse('Kobala').success).toBe(false);
  expect(dates.isoDate.safeParse('2027-02-29').success).toBe(false);
  expect(dates.isoDate.safeParse('0027-02-01').success).toBe(false);
});

test('any text is refused or accepted, never thrown at', () => {
  const schemas = fc.constantFrom(dates.isoDate, dates.instant, dates.clockTime, dates.timezone);
  const texts = fc.oneof(fc.string(), fc.constantFrom('constructor', '__proto__', 'toString'));
  fc.assert(
    fc.property(schemas, texts, (schema, text) => {
      expect(schema.safeParse(text)).toHaveProperty('success');
    }),
    seeded,
  );
});
