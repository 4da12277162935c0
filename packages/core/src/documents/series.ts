import { compareDue } from '../alerts/urgency';
import type { DocumentType, PilotDocument } from '../api/documents';

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  licence: 'Licence',
  medical: 'Medical',
  insurance: 'Insurance',
  other: 'Other',
};

export function documentName({ title, type }: Pick<PilotDocument, 'title' | 'type'>): string {
  return title || DOCUMENT_TYPE_LABELS[type];
}

function newestFirst(one: PilotDocument, other: PilotDocument): number {
  return other.createdAt.localeCompare(one.createdAt) || other.id.localeCompare(one.id);
}

/**
 * The latest expiry leads, in whatever order they were scanned. One that never expires leads only
 * as the newest, since a dated successor must still be warned of.
 */
function currentFirst(series: PilotDocument[]): PilotDocument[] {
  const [newest] = series.sort(newestFirst);
  const rank = (document: PilotDocument) =>
    document.expiresOn ?? (document === newest ? '9999' : '0000');
  return series.sort((one, other) => rank(other).localeCompare(rank(one)));
}

/** A document with its renewals and those that it renewed, the current one first. */
export function seriesOf(documents: readonly PilotDocument[], seriesId: string): PilotDocument[] {
  return currentFirst(documents.filter((document) => document.seriesId === seriesId));
}

/** Those that have not been renewed, the most urgent first. */
export function currentDocuments(documents: readonly PilotDocument[]): PilotDocument[] {
  const bySeries = new Map<string, PilotDocument[]>();
  for (const document of [...documents].sort(newestFirst)) {
    bySeries.set(document.seriesId, [...(bySeries.get(document.seriesId) ?? []), document]);
  }
  return [...bySeries.values()]
    .flatMap((series) => currentFirst(series).slice(0, 1))
    .sort((one, other) => compareDue(one.expiresOn, other.expiresOn));
}
