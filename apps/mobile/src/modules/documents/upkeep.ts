import { currentDocuments } from '@tandem/core/documents';
import { useEffect } from 'react';
import { keepsScansOffline, photoStore } from '@/adapters/storage/photo-store';
import { useProfile } from '@/data/account';
import { onSignInEnd } from '@/data/ending';
import { useLogbook, useSyncState } from '@/modules/sync';
import { followDocuments } from './calendar/calendar';
import { queueWaitingDrafts } from './drafts/saving';
import { eraseDrafts, restoreDrafts, useDrafts } from './drafts/store';
import { copyScans, forgetStaleScans } from './saved/saved-scans';

onSignInEnd(async (accountId, ending) => {
  useDrafts.setState({ drafts: null });
  await Promise.allSettled([
    photoStore(accountId, 'saved').removeWhere(() => true),
    // A sign-in that ran out was not the pilot's choice, so unsaved work waits for their return.
    ending !== 'expired' && eraseDrafts(accountId),
    ending === 'deleted' && followDocuments([], accountId),
  ]);
});

/** Brings back the drafts, and keeps the calendar and the device's scans in step with the documents. */
export function useDocumentUpkeep() {
  const { id } = useProfile();
  const loaded = useSyncState((state) => state.loaded);
  const isKnown = useSyncState(({ mirror }) => mirror.fetched);
  const { documents, unsent } = useLogbook();

  useEffect(() => {
    if (loaded) void Promise.allSettled([restoreDrafts(id).then(queueWaitingDrafts)]);
  }, [id, loaded]);

  // Whatever fails here is tried again when the documents are next fetched.
  useEffect(() => {
    if (!isKnown) return;
    const mayStay = documents.filter(
      ({ id }) => !(unsent.get(id)?.isNew && unsent.get(id)?.refused),
    );
    void Promise.allSettled([
      followDocuments(mayStay),
      forgetStaleScans(documents),
      keepsScansOffline && copyScans([...new Set([...currentDocuments(documents), ...documents])]),
    ]);
  }, [isKnown, documents, unsent]);
}
