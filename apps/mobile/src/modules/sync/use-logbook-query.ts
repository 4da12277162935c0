import { refreshLogbook, useSyncState } from './store';

/** The logbook in the shape that `Loaded` takes. It has no data while nothing at all is known. */
export function useLogbookQuery() {
  const { logbook, mirror, writes, failure } = useSyncState();
  const known = mirror.fetched || writes.length > 0 || logbook.flights.length > 0;
  return { data: known ? logbook : undefined, error: failure, refetch: refreshLogbook };
}
