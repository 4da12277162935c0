import type { Flight, FlightChanges, FlightFilter, FlightTotals, NewFlight } from '../api/flights';
import type { Weather } from '../api/weather';
import { localDate, type Instant } from '../dates';
import { foldForSearch } from '../fields';
import { sumAmounts, type Amount } from '../money';

const UNSET = {
  operatorId: null,
  passengerName: '',
  passengerPhone: null,
  passengerSource: 'walkIn',
  pilotFee: null,
  windKmh: null,
  windDirDeg: null,
  tempC: null,
  weatherEstimated: false,
  wingId: null,
  harnessId: null,
  notes: '',
  invoiceLineId: null,
  operatorInvoiceLineId: null,
  reviewAskedAt: null,
} as const;

const LOCKED_BY_BILLING = ['price', 'pilotFee', 'localDate', 'operatorId'] as const;

function given<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}

interface Logging {
  siteTimezone: string;
  at: Instant;
}

/** The flight that an entry becomes, on the server and while it waits on the phone. */
export function loggedFlight(
  entry: NewFlight,
  { pilotId, siteTimezone, at }: Logging & { pilotId: string },
): Flight {
  return {
    ...UNSET,
    ...given(entry),
    pilotId,
    timezone: siteTimezone,
    localDate: localDate(entry.startAt, siteTimezone),
    createdAt: at,
    updatedAt: at,
  };
}

/** Only a new site or start moves a flight's day; a site's later change of timezone does not. */
export function changedFlight(
  flight: Flight,
  changes: FlightChanges,
  { siteTimezone, at }: Logging,
): Flight {
  const changed = { ...flight, ...given(changes) };
  const timezone = changed.siteId === flight.siteId ? flight.timezone : siteTimezone;
  return { ...changed, timezone, localDate: localDate(changed.startAt, timezone), updatedAt: at };
}

/** An estimate fills what is empty and never replaces a value, zero included. */
export function withEstimatedWeather(flight: Flight, estimate: Partial<Weather>): Flight {
  const filled = { ...flight };
  for (const field of ['windKmh', 'windDirDeg', 'tempC'] as const) {
    filled[field] ??= estimate[field] ?? null;
    filled.weatherEstimated ||= filled[field] !== flight[field];
  }
  return filled;
}

export function isBilled(flight: Flight): boolean {
  return flight.invoiceLineId !== null || flight.operatorInvoiceLineId !== null;
}

/** The fields that this edit changes although an issued invoice depends on them. */
export function lockedChanges(before: Flight, after: Flight) {
  return isBilled(before) ? LOCKED_BY_BILLING.filter((name) => before[name] !== after[name]) : [];
}

export function earningsOf({ price, pilotFee }: Pick<Flight, 'price' | 'pilotFee'>): Amount {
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
      minutes: flight.durationMin,
      earnings: earningsOf(flight),
    })),
  );
}

/** For flights on the phone. The server applies the same filter in SQL. */
export function matchesFilter(flight: Flight, filter: FlightFilter): boolean {
  const { from, to, siteId, operatorId, passenger } = filter;
  return (
    (!from || flight.localDate >= from) &&
    (!to || flight.localDate <= to) &&
    (!siteId || flight.siteId === siteId) &&
    (!operatorId || flight.operatorId === operatorId) &&
    (!passenger || foldForSearch(flight.passengerName).includes(foldForSearch(passenger)))
  );
}

/** The order of the log. */
export function newestFirst(a: Flight, b: Flight): number {
  const position = (flight: Flight) => flight.localDate + flight.startAt + flight.id;
  return Number(position(a) < position(b)) - Number(position(a) > position(b));
}
