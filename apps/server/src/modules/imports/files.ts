import { ApiError } from '@tandem/core/api/errors';
import { sheetOfText, type Sheet } from '@tandem/core/importing';
import { readWorkbook } from './workbook';

const ZIP = Buffer.from('PK\x03\x04', 'latin1');
const OLD_EXCEL = Buffer.from('d0cf11e0', 'hex');

function unreadable(cause: string): ApiError {
  const message = `${cause}. Save it from your spreadsheet as XLSX or "CSV UTF-8"`;
  return new ApiError('fileUnreadable', { message });
}

function textOf(bytes: Buffer): string {
  try {
    // UTF-16 without its mark would pass, with a NUL beside each letter.
    if (!bytes.includes(0)) return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    // An older encoding cannot be told for certain, and a guess would garble names.
  }
  throw unreadable('That file is not text in the UTF-8 encoding');
}

export async function sheetsOf(file: Uint8Array): Promise<Sheet[]> {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  const startsWith = (mark: Buffer) => mark.equals(bytes.subarray(0, mark.length));
  if (startsWith(OLD_EXCEL)) throw unreadable('That is an old XLS file, or one with a password');
  if (!startsWith(ZIP)) return [sheetOfText(textOf(bytes))];

  return readWorkbook(bytes).catch((error: unknown) => {
    throw error instanceof ApiError
      ? error
      : unreadable('That is an ODS or other file, or a damaged XLSX');
  });
}
