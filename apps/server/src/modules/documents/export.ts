import { pilotDocument } from '@tandem/core/api/documents';
import type { Db } from '../../adapters/database/connection';
import { consentOf } from './consent';
import { listDocuments } from './queries';
import { scans } from './tables';

/** All that is kept of the caller's documents. `readScan` gives each of the scans. */
export async function exportDocuments(db: Db) {
  return {
    documents: (await listDocuments(db)).map((document) => pilotDocument.parse(document)),
    medicalConsentAt: (await consentOf(db)).givenAt,
    scans: await db.select({ documentId: scans.documentId, side: scans.side }).from(scans),
  };
}
