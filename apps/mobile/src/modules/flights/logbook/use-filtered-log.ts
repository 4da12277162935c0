import { type FlightFilter, flightsApi } from '@tandem/core/api/flights';
import { knowsTotals, logbookTotals, matchesFilter, olderPart } from '@tandem/core/flights';
import { withServerFlights } from '@tandem/core/sync';
import { useMemo, useState } from 'react';
import { useApi, usePagedApi } from '@/data/queries';
import { useLogbook, useSyncState } from '@/modules/sync';

/** With fewer than this on the phone, the end of the list is in sight at once. */
const A_FEW_SCREENS = 50;

function useOlderPart(filter: FlightFilter) {
  const partialThrough = useSyncState(({ mirror }) => mirror.partialThrough);
  return olderPart(filter, partialThrough);
}

/** The flights on the phone, and after them the server's older ones, a page at a time. */
export function useFilteredFlights(filter: FlightFilter) {
  const logbook = useLogbook();
  const query = useOlderPart(filter);
  const [reachedEnd, setReachedEnd] = useState(false);
  const onPhone = logbook.flights.filter((flight) => matchesFilter(flight, filter)).length;
  const enabled = query !== undefined && (reachedEnd || onPhone < A_FEW_SCREENS);
  const older = usePagedApi(flightsApi.list, { query: query ?? {} }, { enabled });
  const fetched = query && older.data;
  const flights = useMemo(
    () =>
      withServerFlights(logbook, fetched ?? []).filter((flight) => matchesFilter(flight, filter)),
    [logbook, fetched, filter],
  );
  return {
    flights,
    unsent: logbook.unsent,
    /** Whether there may be more after the last one. */
    hasMore: query !== undefined && (!fetched || older.hasMore),
    loadingMore: enabled && !older.error && (!fetched || older.loadingMore),
    olderFailure: query && older.error,
    loadMore() {
      setReachedEnd(true);
      older.loadMore();
    },
    retry: older.refetch,
  };
}

/** Null while the server's part is on its way. Where that fails, `onlyOnPhone` says so. */
export function useTotals(filter: FlightFilter) {
  const logbook = useLogbook();
  const older = useOlderPart(filter);
  const query = knowsTotals(logbook, filter) ? undefined : older;
  const { data, error } = useApi(
    flightsApi.totals,
    { query: query ?? {} },
    { enabled: Boolean(query) },
  );
  const through = query?.to;
  const fetched = useSyncState(({ mirror }) => mirror.fetched);
  return useMemo(() => {
    if (through && !data && !error) return null;
    const counted = through && data ? { through, totals: data } : undefined;
    const onlyOnPhone = !fetched || (Boolean(through) && !data);
    return { ...logbookTotals(logbook, filter, counted), onlyOnPhone };
  }, [logbook, filter, fetched, through, data, error]);
}
