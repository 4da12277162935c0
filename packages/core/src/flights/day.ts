import { z } from 'zod';
import { hasRequiredFields } from '../api/flights';
import { wholeNumber } from '../fields';
import { BLANK_FLIGHT, formFields, type TypedFlight } from './form';

export const MAX_DAY_ROWS = 30;
const MINUTES_A_DAY = 24 * 60;

const interval = wholeNumber(1, 600);

export const dayForm = formFields.pick({ date: true, operatorId: true }).extend({
  intervalMin: interval,
  rows: z
    .array(formFields.omit({ date: true, operatorId: true }).check(hasRequiredFields))
    .min(1, 'Add a flight')
    .max(MAX_DAY_ROWS, `At most ${MAX_DAY_ROWS} flights in a day`),
});

const COPIED = [
  'kind',
  'siteId',
  'wingId',
  'harnessId',
  'durationMin',
  'price',
  'pilotFee',
  'paymentMethod',
  'conditions',
] as const;

const FOLLOWING = [...COPIED, 'time'] as const;

/** What a row takes from the row above, until the pilot sets it there. */
export type FollowingField = (typeof FOLLOWING)[number];

export type DayRow = Omit<TypedFlight, 'date' | 'operatorId'> & { own: FollowingField[] };

export interface TypedDay {
  date: string;
  operatorId: string;
  intervalMin: string;
  rows: DayRow[];
}

/** Empty past midnight, which is another day's log. */
function later(time: string, intervalMin: string): string {
  const [hours = NaN, minutes = NaN] = time.split(':').map(Number);
  const total = hours * 60 + minutes + (interval.safeParse(intervalMin).data ?? NaN);
  if (Number.isNaN(total) || total >= MINUTES_A_DAY) return '';
  return [Math.floor(total / 60), total % 60].map((part) => `${part}`.padStart(2, '0')).join(':');
}

function following(above: DayRow, row: DayRow, intervalMin: string): DayRow {
  const copied = { ...row };
  for (const field of COPIED) if (!row.own.includes(field)) copied[field] = above[field];
  if (!row.own.includes('time')) copied.time = later(above.time, intervalMin);
  return copied;
}

/** Copies each row into the next and spaces their times, leaving what the pilot has set. */
export function copiedDown({ rows, intervalMin }: TypedDay): DayRow[] {
  return rows.reduce<DayRow[]>((done, row) => {
    const above = done.at(-1);
    return [...done, above ? following(above, row, intervalMin) : row];
  }, []);
}

export function rowAfter(above: DayRow, intervalMin: string): DayRow {
  const { date, operatorId, ...blank } = BLANK_FLIGHT;
  return following(above, { ...blank, own: [] }, intervalMin);
}

/** What `row` must own so that it stays as it is when it comes to stand under `above`. */
export function ownedUnder(above: DayRow, row: DayRow, intervalMin: string): FollowingField[] {
  const moved = following(above, row, intervalMin);
  return [...row.own, ...FOLLOWING.filter((field) => moved[field] !== row[field])];
}
