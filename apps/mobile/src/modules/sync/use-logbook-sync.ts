import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onReconnectOrForeground } from '@/adapters/network/network';
import { onStoredByAnotherTab } from '@/adapters/storage/tabs';
import { useProfile } from '@/data/account';
import { usePlanState } from '@/data/plan';
import { currentSync, MIRROR_QUERY, refreshLogbook, syncNow, useSyncState } from './store';

const inBackground = (work: () => Promise<unknown>) => void Promise.allSettled([work()]);

/** Keeps the queue moving and the phone's copy fresh while someone is signed in. */
export function useLogbookSync() {
  const { id } = useProfile();
  const entitled = usePlanState() !== 'readOnly';
  const loaded = useSyncState((state) => state.loaded);

  useQuery({ queryKey: [...MIRROR_QUERY, id], queryFn: () => refreshLogbook().then(() => null) });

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
