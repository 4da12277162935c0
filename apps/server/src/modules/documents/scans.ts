import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Side } from '@tandem/core/api/documents';
import type { Db } from '../../adapters/database/connection';
import { onlyRow, updateById } from '../../adapters/database/rows';
import { decryptScan, encryptScan, type ScanPlace } from './encryption';
import { documents, scans } from './tables';

/** A JPEG without metadata, or a PDF as it came. */
export interface Scan {
  content: Buffer;
  pdfPages: number | null;
}

const at = ({ documentId, side }: ScanPlace) =>
  and(eq(scans.documentId, documentId), eq(scans.side, side));

function columnsFor(side: Side, scan: Scan | null) {
  const ref = scan && randomUUID();
  return side === 'front'
    ? { imageRef: ref, pdfPages: scan?.pdfPages ?? null }
    : { backImageRef: ref };
}

/** Null leaves the side without a scan. */
export async function replaceScan(db: Db, key: Buffer, place: ScanPlace, scan: Scan | null) {
  const document = await updateById(db, documents, place.documentId, columnsFor(place.side, scan));
  await db.delete(scans).where(at(place));
  if (scan) {
    const encrypted = encryptScan(key, place, scan.content);
    await db.insert(scans).values({ ...place, ownerId: document.ownerId, encrypted });
  }
  return document;
}

const storedAt = (db: Db, place: ScanPlace) =>
  db.select({ encrypted: scans.encrypted }).from(scans).where(at(place));

export async function readScan(db: Db, key: Buffer, place: ScanPlace): Promise<Buffer> {
  return decryptScan(key, place, onlyRow(await storedAt(db, place)).encrypted);
}

/** Undefined when the scan is gone, or does not open with this key. */
export async function tryReadScan(db: Db, key: Buffer, place: ScanPlace) {
  const [row] = await storedAt(db, place);
  try {
    return row && decryptScan(key, place, row.encrypted);
  } catch {
    return undefined;
  }
}
