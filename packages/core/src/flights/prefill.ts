import type { Contact } from '../api/contacts';
import type { EquipmentItem } from '../api/equipment';
import type { Flight } from '../api/flights';
import type { Profile } from '../api/profile';
import type { Shift } from '../api/shifts';
import type { Site } from '../api/sites';
import { DAY_MS, localDate, wallClock, type Instant } from '../dates';
import type { TypedDay } from './day';
import { BLANK_FLIGHT, type TypedFlight } from './form';

const USUAL_MINUTES = 20;
const USUAL_FIRST_TIME = '09:00';
const USUAL_MINUTES_APART = 60;

interface Known {
  /** Newest first. */
  flights: readonly Flight[];
  sites: readonly Site[];
  contacts: readonly Contact[];
  equipment: readonly EquipmentItem[];
}

type Defaults = Pick<Profile, 'timezone' | 'defaultPrice'>;
type HeldShift = Pick<Shift, 'siteId' | 'operatorId' | 'date' | 'startTime' | 'startsAt'>;

/** The last tandem flight. One dated far ahead by mistake would be the last until that day. */
function lastFlight({ flights }: Known, at: Instant) {
  const misdated = ({ startAt }: Flight) => Date.parse(startAt) > Date.parse(at) + DAY_MS;
  const tandems = flights.filter(({ kind }) => kind === 'tandem');
  return tandems.find((flight) => !misdated(flight)) ?? tandems.at(-1);
}

/** The shift, if it began today and no flight has been logged since. It may be over by now. */
function unloggedShift(known: Known, at: Instant, shift: HeldShift | null) {
  const site = known.sites.find(({ id }) => id === shift?.siteId);
  if (!shift || !site || shift.date !== localDate(at, site.timezone)) return undefined;
  const start = Date.parse(shift.startsAt);
  const last = lastFlight(known, at);
  return start <= Date.parse(at) && (!last || Date.parse(last.startAt) < start) ? shift : undefined;
}

/** Where a shift's first flight is, for whom and for how much. */
function jobOfShift(known: Known, { siteId, operatorId }: HeldShift, last: Flight | undefined) {
  const alike = known.flights.find((flight) => flight.operatorId === operatorId) ?? last;
  return { siteId, operatorId, price: alike?.price };
}

/** A flight's wing and harness, unless they have been retired since. */
export function gearOf({ equipment }: Known, flight: Flight | undefined) {
  const inUse = (wanted: string | null | undefined) =>
    equipment.find(({ id, retired }) => id === wanted && !retired)?.id ?? '';
  return { wingId: inUse(flight?.wingId), harnessId: inUse(flight?.harnessId) };
}

/**
 * The next flight, guessed from the last: never its passenger, notes or weather, nor a site,
 * operator or gear that has been put away since. The first flight of a shift follows the shift.
 */
export function prefilledFlight(
  known: Known,
  profile: Defaults,
  at: Instant,
  lastShift: HeldShift | null = null,
): TypedFlight {
  const last = lastFlight(known, at);
  const shift = unloggedShift(known, at, lastShift);
  const job = shift ? jobOfShift(known, shift, last) : last;
  const sites = known.sites.filter(({ archived }) => !archived);
  const firstSite = sites.length === 1 ? sites[0] : undefined;
  const site = job ? sites.find(({ id }) => id === job.siteId) : firstSite;
  const operator = known.contacts.find(({ id, archived }) => id === job?.operatorId && !archived);

  return {
    ...BLANK_FLIGHT,
    ...wallClock(at, site?.timezone ?? profile.timezone),
    siteId: site?.id ?? '',
    operatorId: operator?.id ?? '',
    durationMin: String(last?.durationMin ?? USUAL_MINUTES),
    price: job?.price ?? profile.defaultPrice ?? '',
    pilotFee: operator ? prefilledFee(known, operator.id) : '',
    paymentMethod: last?.paymentMethod ?? 'cash',
    conditions: last?.conditions ?? 'smooth',
    ...gearOf(known, last),
  };
}

/** A day of one such flight, at the start of its shift if it has one. */
export function prefilledDay(
  known: Known,
  profile: Defaults,
  at: Instant,
  lastShift: HeldShift | null = null,
): TypedDay {
  const { date, operatorId, ...flight } = prefilledFlight(known, profile, at, lastShift);
  const time = unloggedShift(known, at, lastShift)?.startTime ?? USUAL_FIRST_TIME;
  const intervalMin = String(USUAL_MINUTES_APART);
  return { date, operatorId, intervalMin, rows: [{ ...flight, time, own: [] }] };
}

/** What an operator pays: its usual fee, else as on the last flight for it. */
export function prefilledFee(known: Pick<Known, 'flights' | 'contacts'>, operatorId: string) {
  const last = known.flights.find((flight) => flight.operatorId === operatorId);
  return known.contacts.find(({ id }) => id === operatorId)?.usualFee ?? last?.pilotFee ?? '';
}
