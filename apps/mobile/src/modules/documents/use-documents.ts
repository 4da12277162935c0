import type { PilotDocument } from '@tandem/core/api/documents';
import type { Logbook } from '@tandem/core/sync';
import { useLogbook, useLogbookQuery, useSyncState } from '@/modules/sync';

/** Every document, renewed ones too, as it will be once what waits has been sent. */
export function useDocuments() {
  const { data, ...query } = useLogbookQuery('documents');
  return { ...query, data: data?.documents };
}

export const isUnsentRenewal = ({ unsent }: Logbook, { id, seriesId }: PilotDocument) =>
  seriesId !== id && unsent.get(id)?.isNew === true;

/** The renewal of this document that the server does not have yet. */
export function unsentRenewalOf(logbook: Logbook, document: PilotDocument) {
  return logbook.documents.find(
    (other) =>
      other.id !== document.id &&
      other.seriesId === document.seriesId &&
      isUnsentRenewal(logbook, other),
  );
}

/** A warning ends only once the renewal is safely saved. Undefined until the server has been heard. */
export function useDocumentsToWarnOf() {
  const logbook = useLogbook();
  const isKnown = useSyncState(({ mirror }) => mirror.fetched);
  return isKnown ? logbook.documents.filter((one) => !isUnsentRenewal(logbook, one)) : undefined;
}
