import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../adapters/database/connection';
import { onlyRow, updateById } from '../../adapters/database/rows';
import { decryptScan, encryptScan, type ScanPlace } from './encryption';
import { documents, scans } from './tables';

const REF_COLUMNS = { front: 'imageRef', back: 'backImageRef' } as const;

const at = ({ documentId, side }: ScanPlace) =>
  and(eq(scans.documentId, documentId), eq(scans.side, side));

export async function keepScan(db: Db, key: Buffer, place: ScanPlace, jpeg: Buffer) {
  const document = await updateById(db, documents, place.documentId, {
    [REF_COLUMNS[place.side]]: randomUUID(),
  });
  await db.delete(scans).where(at(place));
  await db
    .insert(scans)
    .values({ ...place, ownerId: document.ownerId, encrypted: encryptScan(key, place, jpeg) });
  return document;
}

export async function readScan(db: Db, key: Buffer, place: ScanPlace): Promise<Buffer> {
  const rows = await db.select({ encrypted: scans.encrypted }).from(scans).where(at(place));
  return decryptScan(key, place, onlyRow(rows).encrypted);
}

export async function removeScan(db: Db, place: ScanPlace): Promise<void> {
  await updateById(db, documents, place.documentId, { [REF_COLUMNS[place.side]]: null });
  await db.delete(scans).where(at(place));
}
