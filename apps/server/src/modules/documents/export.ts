import { pilotDocument } from '@tandem/core/api/documents';
import type { Db } from '../../adapters/database/connection';
import type { Keys } from '../../adapters/keys';
import { consentOf } from './consent';
import { listDocuments } from './queries';
import { readScan } from './scans';
import { scans } from './tables';

async function* decryptedScans(db: Db, key: Buffer) {
  const places = await db.select({ documentId: scans.documentId, side: scans.side }).from(scans);
  for (const place of places) yield { ...place, jpeg: await readScan(db, key, place) };
}

/** All that is kept of the caller's documents. Read `scans`, one at a time, inside the transaction. */
export async function exportDocuments(db: Db, keys: Keys) {
  return {
    documents: (await listDocuments(db)).map((document) => pilotDocument.parse(document)),
    medicalConsentAt: (await consentOf(db)).givenAt,
    scans: decryptedScans(db, keys.scans),
  };
}
