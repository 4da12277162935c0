import { type InvoiceOverview, invoicesApi, type UnbilledFlight } from '@tandem/core/api/invoices';
import { monthRange } from '@tandem/core/dates';
import { useState } from 'react';
import { useApi } from '@/data/queries';
import type { IssuerId } from '../issuer';
import { nameKey } from './recipients';

export type FlightSource =
  /** An operator's flights of a month. */
  | { kind: 'month'; month: string }
  /** The unpaid flights of the passenger who is named as the recipient. */
  | { kind: 'passenger' }
  /** Those of an invoice's flights that may still be billed. */
  | { kind: 'invoice'; invoiceId: string }
  | { kind: 'picked'; flights: UnbilledFlight[] };

/** Whose flights, for whom. Together they decide which may be billed, and at what price. */
export interface Sale {
  issuerId: IssuerId;
  recipientOperatorId: string | undefined;
}

const NONE: UnbilledFlight[] = [];

/** The flights of passengers who pay by invoice, and have yet to be billed. */
export function useAwaitingInvoice(issuerId: IssuerId, { unbilled }: InvoiceOverview) {
  const enabled = unbilled.some(({ operatorId }) => operatorId === null);
  const { data, error, refetch } = useApi(
    invoicesApi.unbilledFlights,
    { query: { issuerId, only: 'suggested' } },
    { enabled },
  );
  return { data: enabled ? data?.items : NONE, error, refetch };
}

function filterOf(source: FlightSource) {
  if (source.kind === 'month') return { ...monthRange(source.month), only: 'suggested' as const };
  return source.kind === 'invoice' ? { invoiceId: source.invoiceId } : undefined;
}

interface Given {
  sale: Sale;
  recipientName: string;
  awaiting: ReturnType<typeof useAwaitingInvoice>;
}

export function useChosenFlights(initial: FlightSource, { sale, recipientName, awaiting }: Given) {
  const [source, setSource] = useState(initial);
  const filter = filterOf(source);
  const { data, error, refetch } = useApi(
    invoicesApi.unbilledFlights,
    { query: { ...sale, ...filter } },
    { enabled: filter !== undefined },
  );

  /** In the shape that `Loaded` takes. */
  function chosen() {
    if (source.kind === 'picked') return { data: source.flights, error: null, refetch };
    if (source.kind !== 'passenger') return { data: data?.items, error, refetch };
    const name = nameKey(recipientName);
    const isTheirs = ({ passengerName }: UnbilledFlight) => nameKey(passengerName) === name;
    return { ...awaiting, data: name ? awaiting.data?.filter(isTheirs) : NONE };
  }

  return {
    ...chosen(),
    source,
    setSource,
    isCutShort: source.kind === 'month' && Boolean(data?.nextCursor),
    /** Any other source is fetched again after a write. */
    reprice(repriced: UnbilledFlight[]) {
      if (source.kind !== 'picked') return;
      const latest = new Map(repriced.map((flight) => [flight.id, flight]));
      setSource({ ...source, flights: source.flights.map((old) => latest.get(old.id) ?? old) });
    },
  };
}

export type ChosenFlights = ReturnType<typeof useChosenFlights>;
