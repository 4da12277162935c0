import type { ColumnMeaning } from '../api/imports';
import { id } from '../fields';
import { isPlaceholder, median, mostly, type Cell } from './cells';
import { splitDate } from './dates';
import type { Table } from './table';
import { minutesOf, numberOf, secondsOfDay } from './times';
import { hintsOf, meaningOfTitle, wordsOf, type TitleMeaning } from './titles';
import { kindOf } from './words';

interface Column {
  title: string;
  /** Values from all through the file, none of them empty. */
  sample: Cell[];
}

const SAMPLE_SIZE = 200;

/** Few take off before five in the morning, and few usually fly for five hours. */
const EARLIEST_USUAL_START = 5 * 60;
const MOST_USUAL_HOURS = 5;

export function columnsOf({ titles, rows }: Table): Column[] {
  return titles.map((title, index) => {
    const all = rows.map(({ cells }) => cells[index] ?? '').filter((cell) => !isPlaceholder(cell));
    const step = Math.ceil(all.length / SAMPLE_SIZE);
    return { title, sample: all.filter((_, place) => place % step === 0) };
  });
}

const numbersIn = ({ sample }: Column) => sample.flatMap((cell) => numberOf(cell) ?? []);

function holdsClockTimes({ sample }: Column): boolean {
  const minutes = sample.flatMap((cell) => secondsOfDay(cell) ?? []).map((seconds) => seconds / 60);
  return minutes.length > sample.length / 2 && (median(minutes) ?? 0) >= EARLIEST_USUAL_START;
}

function durationUnitOf(column: Column): ColumnMeaning {
  const withColons = column.sample.filter((cell) => String(cell).includes(':'));
  const usual = median(withColons.flatMap((cell) => minutesOf(cell, 'duration') ?? [])) ?? 0;
  const { minutes, hours, ofAll } = hintsOf(column.title);
  if (usual > MOST_USUAL_HOURS * 60 && !hours && !ofAll) return 'minutesSeconds';
  if (minutes || hours) return minutes ? 'duration' : 'hours';

  const numbers = numbersIn(column);
  const areHours = !numbers.every(Number.isInteger) && (median(numbers) ?? 0) < MOST_USUAL_HOURS;
  return areHours ? 'hours' : 'duration';
}

/** As against a running number, under a title such as "Flights". */
function holdsCounts(column: Column): boolean {
  const numbers = numbersIn(column);
  const rises = numbers.filter((number, index) => number > (numbers[index - 1] ?? -1)).length;
  const isRunning = numbers.length > 4 && rises >= numbers.length * 0.9;
  return !isRunning && mostly(column.sample, (cell) => numberOf(cell) !== undefined);
}

function settle(
  column: Column,
  titled: TitleMeaning,
  all: (TitleMeaning | undefined)[],
): ColumnMeaning {
  const clock = hintsOf(column.title).utc ? 'startUtc' : 'time';
  const holdsDates = mostly(column.sample, splitDate);
  const start = holdsDates && !all.includes('date') ? 'date' : clock;
  const fits = (meaning: ColumnMeaning, doesFit: boolean) => (doesFit ? meaning : 'notes');

  if (titled === 'time') return start;
  if (titled === 'duration') return durationUnitOf(column);
  if (titled === 'timeOrDuration') {
    if (holdsDates) return start;
    const isClock = !all.includes('time') && (holdsClockTimes(column) || all.includes('duration'));
    return isClock ? clock : durationUnitOf(column);
  }
  if (titled === 'siteOrTime') {
    const holdsTimes = mostly(column.sample, (cell) => secondsOfDay(cell) !== undefined);
    return holdsDates || holdsTimes || clock === 'startUtc'
      ? start
      : fits('site', !all.includes('site'));
  }
  if (titled === 'landing') return fits('landingTime', holdsClockTimes(column));
  if (titled === 'count') return fits('count', holdsCounts(column));
  if (titled === 'kind') return fits('kind', column.sample.some(kindOf));
  if (titled === 'id')
    return fits(
      'id',
      column.sample.every((cell) => id.safeParse(cell).success),
    );
  return titled;
}

/** For a file whose titles say nothing, or that has none. */
function meaningOfValues(column: Column): ColumnMeaning {
  if (holdsClockTimes(column)) return 'time';
  const isDuration = (cell: Cell) => numberOf(cell) === undefined && minutesOf(cell, 'duration');
  return mostly(column.sample, isDuration) ? 'duration' : 'notes';
}

/** Hours beside minutes are either the two parts of an airtime, or the same airtime again. */
function areHoursAndMinutes(hours: Column, minutes: Column): boolean {
  return (
    hours.sample.every((cell) => Number.isInteger(numberOf(cell))) &&
    (median(numbersIn(minutes)) ?? 60) < 60
  );
}

/** By their titles and their values. What has no field of ours goes into the notes. */
export function guessMeanings(columns: Column[]): ColumnMeaning[] {
  const titled = columns.map(({ title }) => meaningOfTitle(title));
  const isUntitled = titled.filter(Boolean).length < 2;
  const guesses = columns.map((column, index) => {
    const meaning = titled[index];
    if (meaning) return settle(column, meaning, titled);
    return isUntitled ? meaningOfValues(column) : 'notes';
  });
  const replace = (at: number, meaning: ColumnMeaning) => at >= 0 && guesses.splice(at, 1, meaning);

  if (!guesses.includes('date')) {
    replace(
      columns.findIndex(({ sample }) => mostly(sample, splitDate)),
      'date',
    );
  }
  const [hours, minutes] = [
    columns[guesses.indexOf('hours')],
    columns[guesses.indexOf('duration')],
  ];
  if (hours && minutes && !areHoursAndMinutes(hours, minutes))
    replace(guesses.indexOf('hours'), 'notes');
  // Our own export works the earnings out from the price and the fee.
  if (guesses.includes('pilotFee')) {
    replace(
      columns.findIndex(({ title }) => wordsOf(title) === 'earnings eur'),
      'ignored',
    );
  }
  return guesses;
}
