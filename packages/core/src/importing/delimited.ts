import Papa from 'papaparse';
import { ApiError } from '../api/errors';
import { unguarded } from '../csv';
import { visibleText } from '../fields';
import type { Row, Sheet } from './cells';
import { splitDate } from './dates';
import { assertRowCount } from './table';
import { meaningOfTitle } from './titles';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;

/** Papa guesses by the width of rows, which a title or decimal commas throw off. */
function delimiterOf(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map(
    (delimiter) =>
      Papa.parse<string[]>(sample, { delimiter, newline: '\n' })
        .data.filter((cells) => cells.length > 1)
        .flat()
        .map(visibleText)
        .filter((cell) => splitDate(cell) ?? meaningOfTitle(cell)).length,
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** A text file's cells, with commas, semicolons, tabs or bars between them. */
export function sheetOfText(written: string): Sheet {
  const lines = written.replace(/\r+\n?/g, '\n');
  const delimiter = delimiterOf(lines);
  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(lines, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      number++;
      if (errors.length > 0) {
        const message = `Row ${number} has a quotation mark that is not closed. Mend it, or save the file as XLSX`;
        throw new ApiError('fileUnreadable', { message });
      }
      if (data.join('').trim() === '') return;
      rows.push({ number, cells: data.map((cell) => cell && unguarded(visibleText(cell))) });
      assertRowCount(rows.length);
    },
  });
  return { name: '', rows, delimiter };
}
