import Big from 'big.js';
import type { ReplyOf } from '../api/endpoint';
import type { Flight, FlightFilter, flightsApi } from '../api/flights';
import type { IsoDate } from '../dates';
import { toAmount } from '../money';
import { addTotals, matchesFilter, totalsOf } from './log';

// The totals of a log of which the device holds only the newest part, with changes still unsent.

export type WingTotals = ReplyOf<typeof flightsApi.totals>;

interface LogOnDevice {
  flights: Flight[];
  /** On and before this day the server may have more flights. Null when it has none. */
  partialThrough: IsoDate | null;
  /** The server's, of the whole log. */
  totals: WingTotals | null;
  unsent: ReadonlyMap<string, unknown>;
  /** The server's form of the flights that are unsent. */
  replaced: Flight[];
}

const END_OF_TIME = '9999-12-31';

function partOf(flight: Flight, sign: 1 | -1) {
  const { flights, minutes, earnings } = totalsOf([flight]);
  return {
    wingId: flight.wingId,
    flights: sign * flights,
    minutes: sign * minutes,
    earnings: toAmount(new Big(earnings).times(sign)),
  };
}

export function adjustedTotals(
  totals: WingTotals | undefined,
  { minus = [], plus = [] }: { minus?: readonly Flight[]; plus?: readonly Flight[] },
): WingTotals {
  const parts = [
    ...(totals?.wings ?? []),
    ...minus.map((flight) => partOf(flight, -1)),
    ...plus.map((flight) => partOf(flight, 1)),
  ];
  const wings = [...new Set(parts.map(({ wingId }) => wingId))]
    .map((wingId) => ({ ...addTotals(parts.filter((part) => part.wingId === wingId)), wingId }))
    .filter(({ flights }) => flights !== 0);
  return { ...addTotals(wings), wings: wings.sort((a, b) => b.minutes - a.minutes) };
}

/** The part of a filter that only the server can answer, and undefined when there is none. */
export function olderPart(filter: FlightFilter, partialThrough: IsoDate | null) {
  if (partialThrough === null || (filter.from && filter.from > partialThrough)) return undefined;
  return { ...filter, to: filter.to && filter.to < partialThrough ? filter.to : partialThrough };
}

/** The device keeps the totals of a long log as a whole, which then need no signal. */
export function knowsTotals({ partialThrough, totals }: LogOnDevice, filter: FlightFilter) {
  return partialThrough !== null && totals !== null && !Object.values(filter).some(Boolean);
}

/**
 * The totals for a filter, waiting writes included. `older` is the server's answer to
 * `olderPart`. Without it, and unless it `knowsTotals`, they cover only the flights on the device.
 */
export function logbookTotals(
  log: LogOnDevice,
  filter: FlightFilter,
  older?: { through: IsoDate; totals: WingTotals },
): WingTotals {
  const { totals, unsent } = log;
  const counted = totals && knowsTotals(log, filter) ? { through: END_OF_TIME, totals } : older;
  const matches = (flight: Flight) => matchesFilter(flight, filter);
  const isCounted = ({ localDate }: Flight) =>
    counted !== undefined && localDate <= counted.through;
  return adjustedTotals(counted?.totals, {
    minus: log.replaced.filter(matches).filter(isCounted),
    plus: log.flights.filter(matches).filter((each) => unsent.has(each.id) || !isCounted(each)),
  });
}
