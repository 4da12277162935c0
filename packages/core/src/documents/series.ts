import { compareDue } from '../alerts/urgency';
import type { DocumentType, PilotDocument, Side } from '../api/documents';
import { foldForSearch } from '../fields';

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  licence: 'Licence',
  medical: 'Medical',
  insurance: 'Insurance',
  other: 'Other',
};

export function documentName({ title, type }: Pick<PilotDocument, 'title' | 'type'>): string {
  return title || DOCUMENT_TYPE_LABELS[type];
}

export function imageRefOf(document: PilotDocument, side: Side): string | null {
  return side === 'front' ? document.imageRef : document.backImageRef;
}

function newestFirst(one: PilotDocument, other: PilotDocument): number {
  return other.createdAt.localeCompare(one.createdAt) || other.id.localeCompare(one.id);
}

/** A document with its renewals and those that it renewed, the current one first. */
export function seriesOf(documents: readonly PilotDocument[], seriesId: string): PilotDocument[] {
  return documents.filter((document) => document.seriesId === seriesId).sort(newestFirst);
}

/** Those that have not been renewed, the most urgent first. */
export function currentDocuments(documents: readonly PilotDocument[]): PilotDocument[] {
  const newest = new Map<string, PilotDocument>();
  for (const document of [...documents].sort(newestFirst)) {
    if (!newest.has(document.seriesId)) newest.set(document.seriesId, document);
  }
  return [...newest.values()].sort((one, other) => compareDue(one.expiresOn, other.expiresOn));
}

/** Evens out how a number is punctuated, and the look-alikes that the reader confuses. */
function comparable(number: string): string {
  return foldForSearch(number)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1');
}

/** The current document that a scan of this type and number would be the renewal of. */
export function findRenewable(
  documents: readonly PilotDocument[],
  scanned: { type: string; number: string },
): PilotDocument | undefined {
  const number = comparable(scanned.number);
  if (number === '') return undefined;
  return currentDocuments(documents).find(
    (document) => document.type === scanned.type && comparable(document.number) === number,
  );
}
