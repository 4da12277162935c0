import type { ReplyOf } from '../api/endpoint';
import type { Flight, FlightFilter, flightsApi } from '../api/flights';
import type { IsoDate } from '../dates';
import { addTotals, matchesFilter, totalsOf } from '../flights';
import type { Logbook } from './logbook';

export type WingTotals = ReplyOf<typeof flightsApi.totals>;

/** The part of a filter that only the server can answer, and undefined when there is none. */
export function olderPart(filter: FlightFilter, partialThrough: IsoDate | null) {
  if (partialThrough === null || (filter.from && filter.from > partialThrough)) return undefined;
  return { ...filter, to: filter.to && filter.to < partialThrough ? filter.to : partialThrough };
}

/**
 * The totals for a filter, pending flights included. `older` is the server's answer to
 * `olderPart`; without it they cover only the flights on the phone.
 */
export function logbookTotals(
  logbook: Logbook,
  filter: FlightFilter,
  older?: { through: IsoDate; totals: WingTotals },
): WingTotals {
  const countedByServer = ({ id, localDate }: Flight) =>
    older !== undefined && localDate <= older.through && !logbook.unsent.get(id)?.isNew;
  const parts = [
    ...(older?.totals.wings ?? []),
    ...logbook.flights
      .filter((flight) => matchesFilter(flight, filter) && !countedByServer(flight))
      .map((flight) => ({ ...totalsOf([flight]), wingId: flight.wingId })),
  ];
  const wings = [...new Set(parts.map(({ wingId }) => wingId))].map((wingId) => ({
    ...addTotals(parts.filter((part) => part.wingId === wingId)),
    wingId,
  }));
  return { ...addTotals(wings), wings: wings.sort((a, b) => b.minutes - a.minutes) };
}
