import { invoicesApi, type UnbilledFlight } from '@tandem/core/api/invoices';
import { monthRange } from '@tandem/core/dates';
import { useState } from 'react';
import { useApi } from '@/data/queries';
import type { IssuerId } from '../issuer';

/** A month's suggested flights, those that an invoice lists, or those picked by hand. */
export type FlightSource = { month: string } | { invoiceId: string } | { picked: UnbilledFlight[] };

export const NO_FLIGHTS: FlightSource = { picked: [] };

/** Whose flights, for whom. Together they decide which may be billed, and at what price. */
export interface Sale {
  issuerId: IssuerId;
  recipientOperatorId: string | undefined;
}

function filterOf(source: FlightSource) {
  if ('month' in source) return { ...monthRange(source.month), only: 'suggested' as const };
  return 'invoiceId' in source ? source : undefined;
}

export function useChosenFlights(sale: Sale, initial: FlightSource) {
  const [source, setSource] = useState(initial);
  const filter = filterOf(source);
  const query = useApi(
    invoicesApi.unbilledFlights,
    { query: { ...sale, ...filter } },
    { enabled: filter !== undefined },
  );
  const picked = 'picked' in source ? source.picked : undefined;
  return {
    source,
    setSource,
    /** In the shape that `Loaded` takes. */
    data: picked ?? query.data?.items,
    error: picked ? null : query.error,
    refetch: query.refetch,
    isCutShort: !picked && Boolean(query.data?.nextCursor),
    isPickedByHand: Boolean(picked?.length),
  };
}

export type ChosenFlights = ReturnType<typeof useChosenFlights>;
