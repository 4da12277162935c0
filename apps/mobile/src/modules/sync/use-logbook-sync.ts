import { type Topic, TOPICS } from '@tandem/core/sync';
import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onReconnectOrForeground } from '@/adapters/network/network';
import { onStoredByAnotherTab } from '@/adapters/storage/tabs';
import { useProfile } from '@/data/account';
import { useRefreshOnFocus } from '@/data/freshness';
import { usePlanState } from '@/data/plan';
import { currentSync, mirrorKey, refreshLogbook, syncNow, useSyncState } from './store';

const inBackground = (work: () => Promise<unknown>) => void Promise.allSettled([work()]);

/** Keeps the outbox moving and the device's copy fresh while someone is signed in. */
export function useLogbookSync() {
  const { id } = useProfile();
  const entitled = usePlanState() !== 'readOnly';
  const loaded = useSyncState((state) => state.loaded);

  const refresh = (topic: Topic) => currentSync().refresh([topic]);
  useQueries({
    queries: TOPICS.map((topic) => ({
      queryKey: [...mirrorKey(topic), id],
      queryFn: () => refresh(topic).then(() => null),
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

/**
 * The logbook in the shape that `Loaded` takes, with no data while nothing at all is known.
 * The topic that the screen shows is fetched again whenever it gains focus.
 */
export function useLogbookQuery(topic: Topic = 'flights') {
  const { logbook, writes, failure } = useSyncState();
  useRefreshOnFocus(mirrorKey(topic));
  const known = logbook.fetched || writes.length > 0 || logbook.flights.length > 0;
  return { data: known ? logbook : undefined, error: failure, refetch: refreshLogbook };
}
