import { flightFields } from '../api/flights';
import type { ColumnMeaning, ImportChoices } from '../api/imports';
import { addDays, findTimezone, instant, type IsoDate } from '../dates';
import { id } from '../fields';
import { toAmount, typedAmount } from '../money';
import type { Cell } from './cells';
import { dateOf, splitDate, splitDateOrSerial } from './dates';
import { minutesOf, numberOf, secondsOfDay, type DurationUnit } from './times';
import { conditionsOf, isFree, kindOf, paymentOf, sourceOf, yesOrNo } from './words';

/** Why a cell keeps its row from being imported, worded to follow the cell's text. */
export class Unreadable {
  constructor(readonly reason: string) {}
}

export type CellReaders = ReturnType<typeof cellReaders>;

/** A row's values by meaning, read but not yet put together. */
export type Values = {
  [Meaning in ColumnMeaning]?: Exclude<ReturnType<CellReaders[Meaning]>, Unreadable>;
};

const MOST_IN_A_ROW = 1000;

const name = (maxLength: number) => (cell: Cell) => {
  const text = String(cell);
  return text.length > maxLength ? new Unreadable(`is longer than ${maxLength} characters`) : text;
};

const airtime = (unit: DurationUnit) => (cell: Cell) => {
  const minutes = minutesOf(cell, unit) ?? -1;
  return minutes >= 0 ? minutes : new Unreadable('is not an airtime such as 25 or 1:05');
};

const timeIn = (cell: Cell) => secondsOfDay(splitDate(cell)?.time ?? cell);

const clock = (cell: Cell) => timeIn(cell) ?? new Unreadable('is not a time such as 14:30');

/** `1.250,00`, as a spreadsheet saves money. The cents tell which mark groups the thousands. */
const ungrouped = (text: string) => text.replace(/(\d)[.,'’ ](?=\d{3}[.,]\d\d(?!\d))/, '$1');

/** A cell that a spreadsheet holds as a number is that number, so 1.25 is not ambiguous. */
function money(cell: Cell) {
  const { data, error } = typedAmount.safeParse(
    typeof cell === 'number' ? toAmount(cell) : ungrouped(cell),
  );
  if (data !== undefined) return data;
  return isFree(cell)
    ? toAmount(0)
    : new Unreadable(`is not an amount in euros. ${error.issues[0]?.message}`);
}

const weather = (field: 'windKmh' | 'windDirDeg' | 'tempC') => (cell: Cell) =>
  flightFields.shape[field].safeParse(cell).data ?? undefined;

/** Each gives the value, a reason to refuse the row, or undefined for what goes into the notes. */
export function cellReaders(order: ImportChoices['dateOrder'], today: IsoDate) {
  function date(cell: Cell) {
    const written = splitDateOrSerial(cell);
    if (!written) return new Unreadable('is not a date such as 15.7.2024');
    const day = dateOf(written, order, today);
    if (day)
      return day > addDays(today, 1)
        ? new Unreadable('is in the future')
        : { day, time: written.time, offset: written.offset };
    const first = order === 'dayFirst' ? 'day' : 'month';
    return new Unreadable(
      `is not a day of the calendar${written.separator ? `, with the ${first} first` : ''}`,
    );
  }
  return {
    date,
    time: clock,
    startUtc: (cell: Cell) => instant.safeParse(String(cell).toUpperCase()).data ?? clock(cell),
    landingTime: timeIn,
    duration: airtime('duration'),
    hours: airtime('hours'),
    minutesSeconds: airtime('minutesSeconds'),
    count(cell: Cell) {
      const count = numberOf(cell) ?? -1;
      const fits = Number.isInteger(count) && count >= 0 && count <= MOST_IN_A_ROW;
      return fits ? count : new Unreadable(`is not a number of flights up to ${MOST_IN_A_ROW}`);
    },
    kind: kindOf,
    site: name(120),
    wing: name(161),
    harness: name(161),
    operator: name(200),
    passengerName: name(200),
    passengerPhone: (cell: Cell) =>
      flightFields.shape.passengerPhone.safeParse(String(cell)).data ?? undefined,
    passengerSource: sourceOf,
    price: money,
    pilotFee: money,
    paymentMethod: paymentOf,
    conditions: conditionsOf,
    windKmh: weather('windKmh'),
    windDirDeg: weather('windDirDeg'),
    tempC: weather('tempC'),
    weatherEstimated: yesOrNo,
    timezone: (cell: Cell) => findTimezone(String(cell)),
    id: (cell: Cell) => id.safeParse(cell).data,
    notes: () => undefined,
    ignored: () => undefined,
  } satisfies Record<ColumnMeaning, (cell: Cell) => unknown>;
}
