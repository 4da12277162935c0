import {
  MAX_IMPORT_FLIGHTS,
  SHAREABLE_MEANINGS,
  type ColumnMeaning,
  type ImportChoices,
  type ImportPreview,
  type ReadingOptions,
} from '../api/imports';
import type { IsoDate } from '../dates';
import { countOf } from '../fields';
import { betweenFlights } from './between-flights';
import type { Cell, Sheet } from './cells';
import { guessChoices } from './choices';
import { columnsOf, guessMeanings } from './columns';
import { canBeSwapped, dateOrderOf, splitDate } from './dates';
import { flightsOf, type ReadFlight } from './flights';
import { quoted, rowReader, type ReadRow } from './row';
import { tableOf, tooManyFlights, type Table } from './table';
import { cellReaders, type Values } from './values';

type ReadLog = Pick<
  ImportPreview,
  'columns' | 'choices' | 'question' | 'problems' | 'passedOverRows' | 'passedOverSheets'
>;

const USUAL: ImportChoices = {
  dateOrder: 'dayFirst',
  kind: 'tandem',
  airtimeOf: 'each',
  moneyOf: 'each',
};

const NO_DATES = 'No column of dates was found. Say which column holds the date';

/** Of two columns with one meaning, the later goes into the notes. */
const eachOnce = (meanings: ColumnMeaning[]) =>
  meanings.map((meaning, index) =>
    SHAREABLE_MEANINGS.includes(meaning) || meanings.indexOf(meaning) === index ? meaning : 'notes',
  );

/** Gives the question to ask where the dates do not settle their order. */
function findDateOrder({ rows }: Table, column: number, chosen: ReadingOptions['dateOrder']) {
  const cells = [...new Set(rows.map(({ cells }): Cell => cells[column] ?? ''))];
  const written = cells.flatMap((cell) => {
    const date = splitDate(cell);
    return date && canBeSwapped(date) ? { ...date, cell } : [];
  });
  const [first] = written.filter(({ day, month }) => day <= 12 && month <= 12);
  if (written.length === 0) return {};
  const dateOrder = chosen ?? dateOrderOf(written);
  if (dateOrder) return { dateOrder };
  const doubt = first
    ? `The date ${quoted(first.cell)} can be read two ways`
    : 'The dates are written in two ways';
  return { question: `${doubt}. Say whether the day or the month comes first` };
}

function flightsOrProblem(read: ReadRow, choices: ImportChoices): ReadFlight[] | string {
  const { row, values, notes, faults } = read;
  if (row.overflows) {
    return 'The row has more cells than there are titles. Put quotation marks around a cell that holds the separator';
  }
  if (faults.length > 0) return faults.join('; ');
  if (!values.date) return 'The row has no date';
  const hasOnlyADate = row.cells.length > 1 && Object.keys(values).length + notes.length === 1;
  return hasOnlyADate ? 'The row has only a date' : flightsOf(read, values.date.day, choices);
}

/**
 * Tells how a log's columns were understood, and hands its flights to `take` in the order of its
 * rows. None is kept here, since a long log's would double the memory that reading needs.
 */
export function readLog(
  sheets: Sheet[],
  options: ReadingOptions,
  today: IsoDate,
  take: (flight: ReadFlight) => void,
): ReadLog {
  const table = tableOf(sheets);
  const { titles, passedOverSheets } = table;
  const columns = columnsOf(table);
  const { columns: given, ...chosen } = options;
  const meanings = eachOnce(given ?? guessMeanings(columns));
  const log: ReadLog = {
    columns: columns.map(({ title, sample }, index) => ({
      title,
      meaning: meanings[index] ?? 'notes',
      example: String(sample[0] ?? '').slice(0, 60),
    })),
    choices: {},
    question: null,
    problems: [],
    passedOverRows: [],
    passedOverSheets,
  };
  const asking = (about: 'columns' | 'dateOrder', message: string) => ({
    ...log,
    question: { about, message },
  });

  if (meanings.length !== columns.length) {
    return asking(
      'columns',
      `The file has ${countOf(columns.length, 'column')}. Give each a meaning`,
    );
  }
  if (!meanings.includes('date')) return asking('columns', NO_DATES);
  const { dateOrder, question } = findDateOrder(table, meanings.indexOf('date'), chosen.dateOrder);
  if (question) return asking('dateOrder', question);

  const readRow = rowReader(titles, meanings, cellReaders(dateOrder ?? USUAL.dateOrder, today));
  const isBetweenFlights = betweenFlights(titles, meanings);
  const values: Values[] = [];
  const rows = table.rows.filter((row) => {
    const read = readRow(row);
    const between = isBetweenFlights(read);
    if (between) log.passedOverRows.push(row.number);
    else values.push(read.values);
    return !between;
  });

  const titleOf = (...wanted: ColumnMeaning[]) =>
    titles[meanings.findIndex((each) => wanted.includes(each))];
  const guessed = { ...(dateOrder && { dateOrder }), ...guessChoices(values, titleOf) };
  log.choices = Object.fromEntries(
    Object.entries(guessed).map(([name, guess]) => [
      name,
      chosen[name as keyof ImportChoices] ?? guess,
    ]),
  );
  const choices = { ...USUAL, ...log.choices };
  let count = 0;
  for (const row of rows) {
    const result = flightsOrProblem(readRow(row), choices);
    if (typeof result === 'string') {
      log.problems.push({ row: row.number, sheet: row.sheet, message: result });
    } else if ((count += result.length) > MAX_IMPORT_FLIGHTS) {
      throw tooManyFlights();
    } else {
      result.forEach((flight) => take(flight));
    }
  }
  return log;
}
