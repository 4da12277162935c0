import { FLIGHT_KINDS, type FlightFilter } from '@tandem/core/api/flights';
import { isoDate } from '@tandem/core/dates';
import { useEffect, useMemo, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** As chosen and typed. Nothing chosen is the empty string. */
export type Choices = Record<keyof FlightFilter, string>;

export const NO_CHOICES: Choices = {
  from: '',
  to: '',
  siteId: '',
  operatorId: '',
  kind: '',
  passenger: '',
};

export const isFiltering = (filter: FlightFilter) => Object.values(filter).some(Boolean);

/**
 * Spares the server a search for each letter. `useDeferredValue` would not do: flash-list drops
 * its layouts while rendering, and throws if a cell is measured before that render is committed.
 */
function useAfterPause(typed: string) {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return typed && settled;
}

export function useFilter({
  from,
  to,
  siteId,
  operatorId,
  kind,
  passenger,
}: Choices): FlightFilter {
  const search = useAfterPause(passenger.trim());
  return useMemo(
    () => ({
      from: isoDate.safeParse(from).data,
      to: isoDate.safeParse(to).data,
      siteId: siteId || undefined,
      operatorId: operatorId || undefined,
      kind: FLIGHT_KINDS.find((each) => each === kind),
      passenger: search || undefined,
    }),
    [from, to, siteId, operatorId, kind, search],
  );
}
