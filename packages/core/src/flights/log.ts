import type { Flight, FlightFilter, FlightTotals } from '../api/flights';
import { addDays, addMonths, type DateRange, type IsoDate } from '../dates';
import { foldForSearch } from '../fields';
import { NO_MONEY, sumAmounts, type Amount } from '../money';

/** Null for a solo flight, and for an imported one whose file gave no money. */
export function earningsOf({ price, pilotFee }: Pick<Flight, 'price' | 'pilotFee'>): Amount | null {
  return pilotFee ?? price;
}

export function addTotals(parts: readonly FlightTotals[]): FlightTotals {
  return {
    flights: parts.reduce((sum, { flights }) => sum + flights, 0),
    minutes: parts.reduce((sum, { minutes }) => sum + minutes, 0),
    earnings: sumAmounts(parts.map(({ earnings }) => earnings)),
  };
}

export function totalsOf(flights: readonly Flight[]): FlightTotals {
  return addTotals(
    flights.map((flight) => ({
      flights: 1,
      minutes: flight.durationMin ?? 0,
      earnings: earningsOf(flight) ?? NO_MONEY,
    })),
  );
}

/** For flights on the phone. The server applies the same filter in SQL. */
export function matchesFilter(flight: Flight, filter: FlightFilter): boolean {
  const { from, to, siteId, operatorId, kind, passenger } = filter;
  return (
    (!from || flight.localDate >= from) &&
    (!to || flight.localDate <= to) &&
    (!siteId || flight.siteId === siteId) &&
    (!operatorId || flight.operatorId === operatorId) &&
    (!kind || flight.kind === kind) &&
    (!passenger || foldForSearch(flight.passengerName).includes(foldForSearch(passenger)))
  );
}

/** The order of the log. */
export function newestFirst(a: Flight, b: Flight): number {
  const position = (flight: Flight) => flight.localDate + flight.startAt + flight.id;
  return Number(position(a) < position(b)) - Number(position(a) > position(b));
}

/** The months that end today. */
export function lastMonths(months: number, today: IsoDate): DateRange {
  return { from: addDays(addMonths(today, -months), 1), to: today };
}
