import { currentDocuments } from '@tandem/core/documents';
import { useEffect } from 'react';
import { onReconnectOrForeground } from '@/adapters/network/network';
import { keepsScansOffline, photoStore } from '@/adapters/storage/photo-store';
import { useProfile } from '@/data/account';
import { onSignInEnd } from '@/data/ending';
import { followDocuments } from './calendar';
import { eraseDrafts, restoreDrafts, useDrafts } from './drafts';
import { copyScans, forgetStaleScans } from './saved-scans';
import { sendPendingDrafts } from './saving';
import { useDocuments } from './use-documents';

/** A weak signal can return without the system saying so. */
const RETRY_MS = 30_000;

onSignInEnd(async (accountId, ending) => {
  useDrafts.setState({ drafts: null });
  await Promise.allSettled([
    photoStore(accountId, 'saved').removeWhere(() => true),
    // A sign-in that ran out was not the pilot's choice, so unsaved work waits for their return.
    ending !== 'expired' && eraseDrafts(accountId),
    ending === 'deleted' && followDocuments([], accountId),
  ]);
});

/** Sends what waits, and keeps the calendar and the phone's scans in step with the documents. */
export function useDocumentUpkeep() {
  const { id } = useProfile();
  const { data: documents, dataUpdatedAt } = useDocuments();

  // Whatever fails here is tried again at the next waking.
  useEffect(() => {
    const send = () => void Promise.allSettled([sendPendingDrafts()]);
    void restoreDrafts(id).then(send);
    const timer = setInterval(send, RETRY_MS);
    const stopListening = onReconnectOrForeground(send);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [id]);

  useEffect(() => {
    if (!documents) return;
    void Promise.allSettled([
      followDocuments(documents),
      forgetStaleScans(documents),
      keepsScansOffline && copyScans([...new Set([...currentDocuments(documents), ...documents])]),
    ]);
  }, [documents, dataUpdatedAt]);
}
