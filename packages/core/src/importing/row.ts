import type { ColumnMeaning } from '../api/imports';
import { isBlank, isPlaceholder, remembered, type Cell, type Row } from './cells';
import { meaningOfTitle } from './titles';
import { Unreadable, type CellReaders, type Values } from './values';

export interface ReadRow {
  row: Row;
  values: Values;
  /** The lines of its notes: its own, and each cell that has no field of ours. */
  notes: string[];
  /** A cell as it would stand in the notes. */
  noteOf: (meaning: ColumnMeaning) => string | undefined;
  faults: string[];
}

const LONGEST_QUOTE = 40;

export function quoted(cell: Cell): string {
  const text = String(cell).replace(/\s+/g, ' ');
  return `"${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}"`;
}

/** Reads each cell of a row by the meaning of its column. */
export function rowReader(titles: string[], meanings: ColumnMeaning[], readers: CellReaders) {
  // In our own export a dash is a name that someone typed, and not a way to leave a cell empty.
  const isExact = meanings.includes('id');
  const columns = meanings.map((meaning, index) => {
    const title = titles[index] ?? '';
    const label = title && meaningOfTitle(title) !== 'notes' ? `${title}: ` : '';
    const read = remembered<Cell, unknown>(readers[meaning]);
    return { meaning, index, label, read: meaning === 'notes' ? readers.notes : read };
  });

  return (row: Row): ReadRow => {
    const values: Record<string, unknown> = {};
    const notes: string[] = [];
    const faults: string[] = [];
    for (const { meaning, index, label, read } of columns) {
      const cell = row.cells[index] ?? '';
      if (isBlank(cell) || meaning === 'ignored' || (!isExact && isPlaceholder(cell))) continue;
      const value = read(cell);
      if (value instanceof Unreadable) faults.push(`${label}${quoted(cell)} ${value.reason}`);
      else if (value === undefined) notes.push(label + cell);
      else if (meaning in values)
        values[meaning] = `${values[meaning] as string} ${value as string}`;
      else values[meaning] = value;
    }
    function noteOf(wanted: ColumnMeaning) {
      const column = columns.find(({ meaning }) => meaning === wanted);
      return column && wanted in values ? column.label + row.cells[column.index] : undefined;
    }
    return { row, values, notes, noteOf, faults };
  };
}
