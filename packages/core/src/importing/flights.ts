import type { Flight, FlightKind } from '../api/flights';
import type { ColumnMeaning, ImportChoices } from '../api/imports';
import type { ClockTime, Instant, IsoDate } from '../dates';
import { toAmount, type Amount } from '../money';
import type { ReadRow } from './row';
import { clockTimeOf, secondsOfDay } from './times';
import type { Values } from './values';

/** A flight as a file gives it: with names in place of ids, and null for what it does not say. */
export interface ReadFlight extends Pick<
  Flight,
  | 'kind'
  | 'durationMin'
  | 'passengerName'
  | 'passengerPhone'
  | 'passengerSource'
  | 'price'
  | 'pilotFee'
  | 'paymentMethod'
  | 'conditions'
  | 'windKmh'
  | 'windDirDeg'
  | 'tempC'
  | 'weatherEstimated'
  | 'notes'
> {
  date: IsoDate;
  /** On the site's clocks. */
  time: ClockTime | null;
  instant: Instant | null;
  timezone: string | null;
  /** Its id in the log that it was exported from. */
  exportedId: string | null;
  site: string;
  wing: string;
  harness: string;
  operator: string;
}

const LONGEST_FLIGHT_MIN = 1440;
const LONGEST_NOTES = 2000;

/** A solo flight has no place for these, so they go into its notes. */
const OF_A_TANDEM = [
  'operator',
  'passengerName',
  'passengerPhone',
  'passengerSource',
  'price',
  'pilotFee',
  'paymentMethod',
] as const satisfies ColumnMeaning[];

/** The airtime that a row states, as against one that follows from its two times. */
export function statedMinutes({ duration, hours, minutesSeconds }: Values): number | undefined {
  const parts = [duration, hours, minutesSeconds].filter((part) => part !== undefined);
  return parts.length > 0 ? parts.reduce((sum, part) => sum + part) : undefined;
}

function startOf({ date, time, startUtc }: Values, day: IsoDate) {
  const at = (seconds: number, offset = 'z') =>
    new Date(
      Date.parse(`${day}T00:00${/\d/.test(offset) ? offset : 'Z'}`) + seconds * 1000,
    ).toISOString();
  const inDate = date?.time === undefined ? undefined : secondsOfDay(date.time);
  const local = time ?? (date?.offset ? undefined : inDate);
  const exact = startUtc ?? (date?.offset && inDate !== undefined ? at(inDate, date.offset) : null);
  return {
    time: local === undefined ? null : clockTimeOf(local),
    instant: typeof exact === 'number' ? at(exact) : exact,
    seconds: local ?? (typeof startUtc === 'number' ? startUtc : inDate),
  };
}

/** Whole parts that add up to the total, the larger ones first. */
const shareOf = (total: number, count: number, index: number) =>
  Math.floor(total / count) + Number(index < total % count);

/** The flights of a row that has a date, or why it gives none. */
export function flightsOf(
  read: ReadRow,
  day: IsoDate,
  choices: ImportChoices,
): ReadFlight[] | string {
  const { count = 1, landingTime } = read.values;
  const kind: FlightKind =
    read.values.kind ?? (read.values.passengerName ? 'tandem' : choices.kind);
  const moved: ColumnMeaning[] = kind === 'solo' ? [...OF_A_TANDEM] : [];
  const values: Values = { ...read.values };
  for (const meaning of moved) values[meaning] = undefined;

  const { time, instant, seconds } = startOf(values, day);
  const stated = statedMinutes(values);
  const flown =
    landingTime === undefined || seconds === undefined ? 0 : (landingTime - seconds) / 60;
  if (stated === undefined && flown < 0) return 'The landing is before the start';
  if (stated !== undefined || flown === 0) moved.push('landingTime');

  const exact = stated ?? flown;
  const minutes = exact > 0 ? Math.max(1, Math.round(exact)) : 0;
  const sharers = (of: 'each' | 'all') => (of === 'all' ? count : 1);
  if (minutes > LONGEST_FLIGHT_MIN * sharers(choices.airtimeOf)) {
    return `An airtime of ${minutes} minutes is longer than a day`;
  }
  const notes = [...read.notes, ...moved.flatMap((meaning) => read.noteOf(meaning) ?? [])].join(
    '\n',
  );
  if (notes.length > LONGEST_NOTES) {
    return `The notes, with the columns that go into them, are longer than ${LONGEST_NOTES} characters`;
  }

  const part = (total: number, of: 'each' | 'all', index: number) =>
    of === 'all' ? shareOf(total, count, index) : total;
  const money = (amount: Amount | undefined, index: number) => {
    if (amount === undefined || count === 1) return amount ?? null;
    return toAmount(`${part(Number(amount.replace('.', '')), choices.moneyOf, index)}e-2`);
  };
  return Array.from({ length: count }, (_, index) => ({
    kind,
    date: day,
    // A row of several flights gives the time of the first at most.
    time: index === 0 ? time : null,
    instant: index === 0 ? instant : null,
    timezone: values.timezone ?? null,
    exportedId: values.id ?? null,
    site: values.site ?? '',
    wing: values.wing ?? '',
    harness: values.harness ?? '',
    operator: values.operator ?? '',
    durationMin: part(minutes, choices.airtimeOf, index) || null,
    passengerName: values.passengerName?.slice(0, 200) ?? '',
    passengerPhone: values.passengerPhone ?? null,
    passengerSource: values.passengerSource ?? null,
    price: money(values.price, index),
    pilotFee: money(values.pilotFee, index),
    paymentMethod: values.paymentMethod ?? null,
    conditions: values.conditions ?? null,
    windKmh: values.windKmh ?? null,
    windDirDeg: values.windDirDeg ?? null,
    tempC: values.tempC ?? null,
    weatherEstimated: values.weatherEstimated ?? false,
    notes,
  }));
}
