import type { Topic } from '@tandem/core/sync';
import { useRefreshOnFocus } from '@/data/freshness';
import { mirrorKey, refreshLogbook, useSyncState } from './store';

/**
 * The logbook in the shape that `Loaded` takes, with no data while nothing at all is known.
 * The topic that the screen shows is fetched again whenever it gains focus.
 */
export function useLogbookQuery(topic: Topic = 'flights') {
  const { logbook, mirror, writes, failure } = useSyncState();
  useRefreshOnFocus(mirrorKey(topic));
  const known = mirror.fetched || writes.length > 0 || logbook.flights.length > 0;
  return { data: known ? logbook : undefined, error: failure, refetch: refreshLogbook };
}
