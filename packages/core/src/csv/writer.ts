import Papa from 'papaparse';

/** `semicolon` goes with a decimal comma, which is what European spreadsheets open. */
export const CSV_DIALECTS = ['comma', 'semicolon'] as const;
export type CsvDialect = (typeof CSV_DIALECTS)[number];

export interface CsvColumn<Item> {
  title: string;
  kind: 'text' | 'number';
  value: (item: Item) => string | number | null | undefined;
}

const MARKS = {
  comma: { delimiter: ',', decimal: '.' },
  semicolon: { delimiter: ';', decimal: ',' },
};
const BYTE_ORDER_MARK = '\ufeff';
const CRLF = '\r\n';
// Text that already looks guarded is guarded again, so that it can be told apart when read back.
const STARTS_A_FORMULA = /^'*[=+\-@\t\r]/;

/** A cell's text without the apostrophe that keeps a spreadsheet from running it. */
export function unguarded(cell: string): string {
  return cell.startsWith("'") && STARTS_A_FORMULA.test(cell) ? cell.slice(1) : cell;
}

function lines(cells: (string | null)[][], dialect: CsvDialect): string {
  if (cells.length === 0) return '';
  return Papa.unparse(cells, { delimiter: MARKS[dialect].delimiter, newline: CRLF }) + CRLF;
}

/** A file is its header followed by any number of `records` pieces, so it can be streamed. */
export function csvWriter<Item>(columns: readonly CsvColumn<Item>[], dialect: CsvDialect) {
  // Papa's own formula guard spoils negative numbers and misses cells of several lines.
  const cell = ({ kind, value }: CsvColumn<Item>, item: Item) => {
    const written = value(item)?.toString();
    if (!written) return null;
    if (kind === 'number') return written.replace('.', MARKS[dialect].decimal);
    return STARTS_A_FORMULA.test(written) ? `'${written}` : written;
  };
  return {
    header: BYTE_ORDER_MARK + lines([columns.map(({ title }) => title)], dialect),
    records: (items: readonly Item[]) =>
      lines(
        items.map((item) => columns.map((column) => cell(column, item))),
        dialect,
      ),
  };
}
