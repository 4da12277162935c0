import { TOPICS } from '@tandem/core/sync';
import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onReconnectOrForeground } from '@/adapters/network/network';
import { onStoredByAnotherTab } from '@/adapters/storage/tabs';
import { useProfile } from '@/data/account';
import { usePlanState } from '@/data/plan';
import { currentSync, mirrorKey, syncNow, useSyncState } from './store';

const inBackground = (work: () => Promise<unknown>) => void Promise.allSettled([work()]);

/** Keeps the outbox moving and the device's copy fresh while someone is signed in. */
export function useLogbookSync() {
  const { id } = useProfile();
  const entitled = usePlanState() !== 'readOnly';
  const loaded = useSyncState((state) => state.loaded);

  useQueries({
    queries: TOPICS.map((topic) => ({
      queryKey: [...mirrorKey(topic), id],
      queryFn: () =>
        currentSync()
          .refresh([topic])
          .then(() => null),
    })),
  });

  useEffect(() => {
    const stops = [
      onReconnectOrForeground(() => inBackground(syncNow)),
      onStoredByAnotherTab(() => inBackground(async () => currentSync().reload())),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  useEffect(() => {
    if (!entitled || !loaded) return;
    inBackground(async () =>
      currentSync().retry(({ refusal }) => refusal?.code === 'planRequired'),
    );
  }, [entitled, loaded]);
}
