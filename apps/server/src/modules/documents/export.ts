import { pilotDocument } from '@tandem/core/api/documents';
import { scannedSides } from '@tandem/core/documents';
import type { Db } from '../../adapters/database/connection';
import { consentOf } from './consent';
import { listDocuments } from './queries';

/** All that is kept of the caller's documents. `readScan` gives each of the scans. */
export async function exportDocuments(db: Db) {
  const documents = pilotDocument.array().parse(await listDocuments(db));
  const { givenAt, withdrawnAt } = await consentOf(db);
  return {
    documents,
    medicalConsentAt: givenAt,
    medicalConsentWithdrawnAt: withdrawnAt,
    scans: documents.flatMap((document) =>
      scannedSides(document).map((side) => ({
        documentId: document.id,
        side,
        extension: side === 'front' && document.pdfPages ? 'pdf' : 'jpg',
      })),
    ),
  };
}
