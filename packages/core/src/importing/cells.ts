import { foldForSearch } from '../fields';

/** Text, or a number that a spreadsheet holds as one. An empty cell is ''. */
export type Cell = string | number;

export interface Row {
  /** As a spreadsheet shows it. */
  number: number;
  cells: Cell[];
  sheet?: string;
  /** It has more cells than there are titles, so one of them was probably split. */
  overflows?: boolean;
}

export interface Sheet {
  name: string;
  /** Without the empty ones. */
  rows: Row[];
  /** What parts the cells of a text file. */
  delimiter?: string;
}

export const isBlank = (cell: Cell | undefined) => cell === undefined || cell === '';

/** What people put where they have no number or date to give. */
export function isPlaceholder(cell: Cell): boolean {
  return /^([-–—/?.]*|n\/?a|null|none)$/i.test(String(cell));
}

/** The same for every spelling of a name that differs only in case, accents or spacing. */
export const nameKey = (name: Cell) => foldForSearch(String(name)).replace(/\s+/g, ' ').trim();

export function median(values: number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

export function mostly(cells: Cell[], fits: (cell: Cell) => unknown): boolean {
  return cells.filter(fits).length > cells.length / 2;
}

const MOST_REMEMBERED = 1000;

/** A log says the same few things again and again, so each is worked out once. */
export function remembered<Key, Result>(work: (key: Key) => Result): (key: Key) => Result {
  const known = new Map<Key, Result>();
  return (key) => {
    if (known.size > MOST_REMEMBERED) known.clear();
    if (!known.has(key)) known.set(key, work(key));
    return known.get(key) as Result;
  };
}
