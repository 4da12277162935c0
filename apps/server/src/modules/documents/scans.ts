import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import sharp from 'sharp';
import { SCAN_SIZE } from '@tandem/core/api/documents';
import type { Db } from '../../adapters/database/connection';
import { onlyRow, updateById } from '../../adapters/database/rows';
import { damagedPhoto } from '../../adapters/images';
import { decryptScan, encryptScan, type ScanPlace } from './encryption';
import { documents, scans } from './tables';

const REF_COLUMNS = { front: 'imageRef', back: 'backImageRef' } as const;

const at = ({ documentId, side }: ScanPlace) =>
  and(eq(scans.documentId, documentId), eq(scans.side, side));

/** An upright JPEG. sharp writes no metadata, so the photo's place and camera are gone. */
export function cleanPhoto(photo: Buffer): Promise<Buffer> {
  // Some phones' JPEGs raise harmless warnings, on which sharp fails by default.
  return sharp(photo, { failOn: 'truncated', autoOrient: true })
    .resize(SCAN_SIZE, SCAN_SIZE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(damagedPhoto);
}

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
