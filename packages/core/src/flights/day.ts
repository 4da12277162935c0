import { z } from 'zod';
import { hasRequiredFields, MINUTES, type FlightTotals } from '../api/flights';
import { clockTime } from '../dates';
import { wholeNumber } from '../fields';
import { NO_MONEY } from '../money';
import { BLANK_FLIGHT, formFields, type TypedFlight } from './form';
import { addTotals, earningsOf } from './log';

export const MAX_DAY_ROWS = 30;
const MINUTES_A_DAY = 24 * 60;

const interval = wholeNumber(1, 600, MINUTES);

/** `09:30` from `930`, `9.30` or `9,30`, since a number pad has no colon. Else as it was typed. */
export function tidyTime(typed: string): string {
  const [, hours, minutes = '00'] = /^\s*(\d{1,2}?)(?:[:.,]?(\d\d))?\s*$/.exec(typed) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : typed;
}

const typedTime = z
  .string()
  .overwrite(tidyTime)
  .refine((time) => clockTime.safeParse(time).success, 'Enter a time such as 930 or 14:05');

export const dayForm = formFields.pick({ date: true, operatorId: true }).extend({
  intervalMin: interval,
  rows: z
    .array(
      formFields
        .omit({ date: true, operatorId: true })
        .extend({ time: typedTime })
        .check(hasRequiredFields),
    )
    .min(1, 'Add a flight')
    .max(MAX_DAY_ROWS, `At most ${MAX_DAY_ROWS} flights in a day`),
});

/** A move to another site or wing lasts for the rest of the day. */
const AS_ABOVE = ['siteId', 'wingId', 'harnessId', 'conditions'] as const;

/** One longer or dearer flight says nothing of the next. */
const AS_FIRST = ['durationMin', 'price', 'pilotFee', 'paymentMethod'] as const;

const FOLLOWING = [...AS_ABOVE, ...AS_FIRST, 'time'] as const;

/** What a row takes from other rows, until the pilot sets it there. */
type FollowingField = (typeof FOLLOWING)[number];

export const isFollowing = (name: string): name is FollowingField =>
  FOLLOWING.some((field) => field === name);

export type DayRow = Omit<TypedFlight, 'date' | 'operatorId'> & { own: FollowingField[] };

export interface TypedDay {
  date: string;
  operatorId: string;
  intervalMin: string;
  rows: DayRow[];
}

/** Empty past midnight, which is another day's log. */
function later(time: string, intervalMin: string): string {
  const [hours = NaN, minutes = NaN] = tidyTime(time).split(':').map(Number);
  const total = hours * 60 + minutes + (interval.safeParse(intervalMin).data ?? NaN);
  if (Number.isNaN(total) || total >= MINUTES_A_DAY) return '';
  return [Math.floor(total / 60), total % 60].map((part) => `${part}`.padStart(2, '0')).join(':');
}

function following(earlier: DayRow[], row: DayRow, intervalMin: string): DayRow {
  const [first, above] = [earlier[0], earlier.at(-1)];
  if (!first || !above) return row;
  const copied = { ...row, time: later(above.time, intervalMin) };
  for (const field of AS_ABOVE) copied[field] = above[field];
  for (const field of AS_FIRST) copied[field] = first[field];
  for (const field of row.own) copied[field] = row[field];
  return copied;
}

/** Fills each row from those before it and spaces their times, leaving what the pilot has set. */
export function copiedDown({ rows, intervalMin }: TypedDay): DayRow[] {
  return rows.reduce<DayRow[]>((done, row) => [...done, following(done, row, intervalMin)], []);
}

export function withRowCount(day: TypedDay, count: number): DayRow[] {
  const { date, operatorId, ...blank } = BLANK_FLIGHT;
  const rows = Array.from(
    { length: count },
    (_, index) => day.rows[index] ?? { ...blank, own: [] },
  );
  return copiedDown({ ...day, rows });
}

/** Rows that stay as they are when they are next copied down, as after one of them is removed. */
export function keptAsTheyAre({ rows, intervalMin }: TypedDay): DayRow[] {
  return rows.map((row, index) => {
    const copied = following(rows.slice(0, index), row, intervalMin);
    return { ...row, own: [...row.own, ...FOLLOWING.filter((name) => copied[name] !== row[name])] };
  });
}

/** Gives every row this fee, and has each follow the first again. */
export function withOneFee(rows: DayRow[], pilotFee: string): DayRow[] {
  return rows.map((row) => ({
    ...row,
    pilotFee,
    own: row.own.filter((name) => name !== 'pilotFee'),
  }));
}

export function hasTyping({ own, passengerName, passengerPhone, notes }: DayRow): boolean {
  return own.length > 0 || passengerName + passengerPhone + notes !== '';
}

/** A cell that cannot be read yet counts as empty. */
export function dayTotals(rows: DayRow[]): FlightTotals {
  const { durationMin, price, pilotFee } = formFields.shape;
  return addTotals(
    rows.map((row) => {
      const money = {
        price: price.safeParse(row.price).data ?? null,
        pilotFee: pilotFee.safeParse(row.pilotFee).data ?? null,
      };
      return {
        flights: 1,
        minutes: durationMin.safeParse(row.durationMin).data ?? 0,
        earnings: (row.kind === 'solo' ? null : earningsOf(money)) ?? NO_MONEY,
      };
    }),
  );
}
