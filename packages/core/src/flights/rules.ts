import {
  flight as storedFlight,
  type Flight,
  type FlightChanges,
  type NewFlight,
} from '../api/flights';
import { addDays, localDate, wallClock, type ClockTime, type Instant } from '../dates';
import { weatherAfterEdit } from './weather';

/** A solo flight is flown for nobody. */
export const SOLO_LACKS = {
  operatorId: null,
  passengerName: '',
  passengerPhone: null,
  passengerSource: null,
  price: null,
  pilotFee: null,
  paymentMethod: null,
} as const;

const ON_ANY_INVOICE = ['kind', 'price', 'localDate', 'operatorId'] as const;

/** What each issued invoice shows of a flight. The operator's does not show the pilot's fee. */
export const LOCKED_BY = {
  invoiceLineId: [...ON_ANY_INVOICE, 'pilotFee'],
  operatorInvoiceLineId: ON_ANY_INVOICE,
} as const;

export const TOO_FAR_AHEAD = 'That is in the future. Check the date';

function given<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}

const asItsKind = (flight: Flight): Flight =>
  flight.kind === 'solo' ? { ...flight, ...SOLO_LACKS } : flight;

interface Logging {
  siteTimezone: string;
  at: Instant;
}

/** The flight that an entry becomes, on the server and while it waits on the phone. */
export function loggedFlight(
  entry: NewFlight & Partial<Pick<Flight, 'importId'>>,
  { pilotId, siteTimezone, at }: Logging & { pilotId: string },
): Flight {
  const timezone = entry.timezone ?? siteTimezone;
  return asItsKind(
    storedFlight.parse({
      ...entry,
      pilotId,
      timezone,
      localDate: localDate(entry.startAt, timezone),
      createdAt: at,
      updatedAt: at,
    }),
  );
}

/** Only a new site or start moves a flight's day; a site's later change of timezone does not. */
export function changedFlight(
  flight: Flight,
  changes: FlightChanges,
  { siteTimezone, at }: Logging,
): Flight {
  const timeKnown = flight.timeKnown || (changes.timeKnown ?? changes.startAt !== undefined);
  const changed = { ...flight, ...given(changes), timeKnown };
  const timezone =
    changes.timezone ?? (changed.siteId === flight.siteId ? flight.timezone : siteTimezone);
  return asItsKind({
    ...changed,
    ...weatherAfterEdit(flight, changed, changes),
    // A passenger whose number was wrong has not been asked.
    reviewAskedAt: changed.passengerPhone === flight.passengerPhone ? flight.reviewAskedAt : null,
    timezone,
    localDate: localDate(changed.startAt, timezone),
    updatedAt: at,
  });
}

/** A day's grace allows for a clock that is wrong, and for a day that is logged in the morning. */
export function isTooFarAhead(
  flight: Pick<Flight, 'localDate' | 'timezone'>,
  now: Instant | Date,
): boolean {
  return flight.localDate > addDays(localDate(now, flight.timezone), 1);
}

/** The time on the site's clocks, unless an import did not say it. */
export function startTimeOf(
  flight: Pick<Flight, 'startAt' | 'timezone' | 'timeKnown'>,
): ClockTime | null {
  return flight.timeKnown ? wallClock(flight.startAt, flight.timezone).time : null;
}

export function isBilled(flight: Flight): boolean {
  return flight.invoiceLineId !== null || flight.operatorInvoiceLineId !== null;
}

export type LockedField = (typeof LOCKED_BY.invoiceLineId)[number];

export function lockedFields(flight: Flight): readonly LockedField[] {
  if (flight.invoiceLineId) return LOCKED_BY.invoiceLineId;
  return flight.operatorInvoiceLineId ? LOCKED_BY.operatorInvoiceLineId : [];
}

/** The fields that this edit changes although an issued invoice depends on them. */
export function lockedChanges(before: Flight, after: Flight) {
  return lockedFields(before).filter((name) => before[name] !== after[name]);
}
