import { ApiError } from '../api/errors';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_FLIGHTS } from '../api/imports';
import { isBlank, nameKey, type Cell, type Row, type Sheet } from './cells';
import { splitDate } from './dates';
import { partedTitles, withoutLogflyFaults } from './logfly';
import { meaningOfTitle, type TitleMeaning } from './titles';

/** The rows of every sheet that holds flights, under one set of titles. */
export interface Table {
  /** Empty for a column that has none. */
  titles: string[];
  rows: Row[];
  passedOverSheets: string[];
}

const TOP_ROWS = 30;
const ROOM_FOR_HEADINGS = 1000;

const OF_A_FLIGHT: (TitleMeaning | undefined)[] = [
  'site',
  'siteOrTime',
  'duration',
  'timeOrDuration',
];

export function tooManyFlights(): ApiError {
  const message = `A file can hold at most ${MAX_IMPORT_FLIGHTS.toLocaleString('en')} flights. Import it in parts`;
  return new ApiError('tooLarge', { message });
}

export function assertRowCount(count: number): void {
  if (count > MAX_IMPORT_FLIGHTS + ROOM_FOR_HEADINGS) throw tooManyFlights();
}

const hasDate = ({ cells }: Row) => cells.some(splitDate);
const filled = (cells: Cell[]) => cells.filter((cell) => !isBlank(cell));

/** The row with the most titles that we know, else the words right above the first date. -1 for none. */
function findHeader(rows: Row[]): number {
  const top = rows.slice(0, TOP_ROWS);
  const known = top.map((row) => (hasDate(row) ? 0 : row.cells.filter(meaningOfTitle).length));
  const most = Math.max(0, ...known);
  if (most > 1) return known.indexOf(most);

  const above = top.findIndex(hasDate) - 1;
  const words = filled(top[above]?.cells ?? []);
  const isHeader = known[above] === 1 || (words.length > 1 && !/\d/.test(words.join('')));
  return isHeader ? above : -1;
}

function underTitles({ name, rows, delimiter }: Sheet) {
  const at = findHeader(rows);
  const titles = at < 0 ? [] : partedTitles(rows[at]?.cells ?? []).map(String);
  const below = withoutLogflyFaults(titles, rows.slice(at + 1));
  const overflows = ({ cells }: Row) => filled(cells.slice(titles.length)).length > 0;
  const checked = delimiter && at >= 0;
  return {
    name,
    titles,
    rows: checked
      ? below.map((row) => (overflows(row) ? { ...row, overflows: true } : row))
      : below,
  };
}

type Part = ReturnType<typeof underTitles>;

function isLog({ titles }: Part): boolean {
  const meanings = titles.map(meaningOfTitle);
  return meanings.includes('date') && meanings.some((meaning) => OF_A_FLIGHT.includes(meaning));
}

/** Columns of the same title are one column, wherever each sheet has them. */
function joinParts(parts: Part[]): Pick<Table, 'titles' | 'rows'> {
  const keys: string[] = [];
  const titles: string[] = [];
  const rows = parts.flatMap((part) => {
    const used = new Set<number>();
    for (const { cells, overflows } of part.rows) {
      if (!overflows) cells.forEach((cell, index) => isBlank(cell) || used.add(index));
    }
    part.titles.forEach((title, index) => title && used.add(index));
    if (used.size + keys.length > MAX_IMPORT_COLUMNS * 2 || used.size > MAX_IMPORT_COLUMNS) {
      throw new ApiError('tooLarge', { message: `At most ${MAX_IMPORT_COLUMNS} columns` });
    }

    const sources: (number | undefined)[] = [];
    for (const index of [...used].sort((a, b) => a - b)) {
      const title = part.titles[index] ?? '';
      const key = nameKey(title);
      let column = keys.findIndex((each, place) => each === key && sources[place] === undefined);
      if (column < 0) column = keys.push(key) - 1;
      titles[column] ??= title;
      sources[column] = index;
    }
    const sheet = parts.length > 1 ? part.name : undefined;
    return part.rows.map((row) => ({
      ...row,
      sheet,
      cells: Array.from(sources, (index) => (index === undefined ? '' : (row.cells[index] ?? ''))),
    }));
  });
  return { titles, rows };
}

export function tableOf(sheets: Sheet[]): Table {
  const parts = sheets.filter(({ rows }) => rows.length > 0).map(underTitles);
  const logs = parts.filter(isLog);
  const dated = parts.filter(({ rows }) => rows.slice(0, TOP_ROWS).some(hasDate));
  // Without titles that we know, sheets that are laid out like the first go with it.
  const first = dated[0] ?? parts[0];
  const alike = dated.filter(({ titles }) => String(titles) === String(first?.titles));
  const taken = [logs, alike, parts.slice(0, 1)].find((some) => some.length > 0);
  if (!taken) throw new ApiError('fileUnreadable', { message: 'That file is empty' });
  return {
    ...joinParts(taken),
    passedOverSheets: parts.filter((part) => !taken.includes(part)).map(({ name }) => name),
  };
}
