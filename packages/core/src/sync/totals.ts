import type { Flight, FlightFilter } from '../api/flights';
import type { IsoDate } from '../dates';
import { matchesFilter } from '../flights';
import type { Logbook } from './logbook';
import { adjustedTotals, NO_TOTALS, type WingTotals } from './wing-totals';

const END_OF_TIME = '9999-12-31';

/** The part of a filter that only the server can answer, and undefined when there is none. */
export function olderPart(filter: FlightFilter, partialThrough: IsoDate | null) {
  if (partialThrough === null || (filter.from && filter.from > partialThrough)) return undefined;
  return { ...filter, to: filter.to && filter.to < partialThrough ? filter.to : partialThrough };
}

/** The device keeps the totals of a long log as a whole, which then need no signal. */
export function knowsTotals({ savedTotals }: Logbook, filter: FlightFilter): boolean {
  return savedTotals !== null && !Object.values(filter).some(Boolean);
}

/**
 * The totals for a filter, waiting writes included. `older` is the server's answer to
 * `olderPart`. Without it, and unless it `knowsTotals`, they cover only the flights on the device.
 */
export function logbookTotals(
  logbook: Logbook,
  filter: FlightFilter,
  older?: { through: IsoDate; totals: WingTotals },
): WingTotals {
  const { savedTotals, unsent } = logbook;
  const counted =
    savedTotals && knowsTotals(logbook, filter)
      ? { through: END_OF_TIME, totals: savedTotals }
      : older;
  const matches = (flight: Flight) => matchesFilter(flight, filter);
  const isCounted = ({ localDate }: Flight) =>
    counted !== undefined && localDate <= counted.through;
  return adjustedTotals(counted?.totals ?? NO_TOTALS, {
    minus: logbook.replaced.filter(matches).filter(isCounted),
    plus: logbook.flights.filter(matches).filter((each) => unsent.has(each.id) || !isCounted(each)),
  });
}
