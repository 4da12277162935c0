import { strFromU8, Unzip, UnzipInflate } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { ApiError } from '@tandem/core/api/errors';
import { DAY_MS, HOUR_MS } from '@tandem/core/dates';
import { visibleText } from '@tandem/core/fields';
import { assertRowCount, isBlank, type Cell, type Sheet } from '@tandem/core/importing';

const MAX_UNPACKED_MB = 64;

/** Deflate swells a thousandfold at most, so the limit is passed by little. */
const STEP_BYTES = 4096;

const EPOCH = Date.parse('1899-12-30');
const EPOCH_1904 = Date.parse('1904-01-01');

/** A time or a duration is a date in the first days of the epoch. */
const LONGEST_DURATION_MS = 1000 * DAY_MS;

/** Counts what the zip really unpacks to, whatever it declares. Gives the workbook's settings. */
function inspect(bytes: Buffer): string {
  let unpacked = 0;
  let settings = '';
  const unzip = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (entry.name === 'xl/workbook.xml') settings += strFromU8(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    unzip.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    if (unpacked > MAX_UNPACKED_MB * 2 ** 20) {
      const message = `That workbook unpacks to more than ${MAX_UNPACKED_MB} MB. Save its flights as CSV, or in parts`;
      throw new ApiError('tooLarge', { message });
    }
  }
  return settings;
}

/** `2024-07-15 14:30:00`, or `1:05:00` for a time or a duration. */
function writtenDate(date: Date, date1904: string | undefined): string {
  // The library knows date1904="1", but not "true".
  const missed = date1904 === 'true' ? EPOCH_1904 - EPOCH : 0;
  // 14:30 can come as 14:29:59.999.
  const time = Math.round((date.getTime() + missed) / 1000) * 1000;
  const iso = new Date(time).toISOString();
  const sinceEpoch = time - (date1904 ? EPOCH_1904 : EPOCH);
  if (sinceEpoch >= 0 && sinceEpoch < LONGEST_DURATION_MS) {
    return Math.floor(sinceEpoch / HOUR_MS) + iso.slice(13, 19);
  }
  return iso.slice(0, 19).replace('T00:00:00', '').replace('T', ' ');
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const date1904 = /date1904=["'](1|true)/.exec(inspect(bytes))?.[1];
  const cellOf = (value: unknown): Cell => {
    if (value instanceof Date) return writtenDate(value, date1904);
    if (typeof value === 'string') return visibleText(value);
    return typeof value === 'number' ? value : typeof value === 'boolean' ? String(value) : '';
  };

  let rowCount = 0;
  return (await readExcelFile(bytes)).map(({ sheet, data }) => {
    const rows = data
      .map((values, index) => ({ number: index + 1, cells: values.map(cellOf) }))
      .filter(({ cells }) => !cells.every(isBlank));
    assertRowCount((rowCount += rows.length));
    return { name: sheet, rows };
  });
}
