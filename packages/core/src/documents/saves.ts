import type { DocumentChanges, NewDocument, PilotDocument } from '../api/documents';
import type { Instant } from '../dates';
import { mayRenew } from './renewal';

/** A new document, or changes to the one with this id. */
type DocumentSave = DocumentChanges & Pick<NewDocument, 'id' | 'renewsId'>;

function startedBy(save: DocumentSave, documents: readonly PilotDocument[], at: Instant) {
  const { id, type, renewsId } = save;
  if (!type || save.expiresOn === undefined) return undefined;
  const renewed = documents.find((other) => other.id === renewsId);
  const seriesId = renewed && mayRenew(save, renewed) ? renewed.seriesId : id;
  const blank = { title: '', number: '', expiresOn: null };
  const noScans = { imageRef: null, backImageRef: null, pdfPages: null };
  return { id, seriesId, type, ...blank, ...noScans, createdAt: at };
}

/** The documents as they will be once the server has this save, but for its attached scans. */
export function withSave(
  documents: readonly PilotDocument[],
  save: DocumentSave,
  at: Instant,
): PilotDocument[] {
  const before = documents.find(({ id }) => id === save.id) ?? startedBy(save, documents, at);
  if (!before) return [...documents];
  const after: PilotDocument = {
    ...before,
    seriesId: save.seriesId ?? before.seriesId,
    type: save.type ?? before.type,
    title: save.title ?? before.title,
    number: save.number ?? before.number,
    expiresOn: save.expiresOn === undefined ? before.expiresOn : save.expiresOn,
    ...(save.removeScans?.includes('front') && { imageRef: null, pdfPages: null }),
    ...(save.removeScans?.includes('back') && { backImageRef: null }),
  };
  return [...documents.filter(({ id }) => id !== save.id), after];
}
