import type { Contact } from '../api/contacts';
import type { EquipmentItem } from '../api/equipment';
import type { Flight } from '../api/flights';
import type { Profile } from '../api/profile';
import type { Shift } from '../api/shifts';
import type { Site } from '../api/sites';
import { DAY_MS, wallClock, type Instant } from '../dates';
import type { TypedFlight } from './form';

const USUAL_MINUTES = 20;

interface Known {
  /** Newest first. */
  flights: readonly Flight[];
  sites: readonly Site[];
  contacts: readonly Contact[];
  equipment: readonly EquipmentItem[];
}

type HeldShift = Pick<Shift, 'siteId' | 'operatorId' | 'startsAt'>;

function hasBegunSince(shift: HeldShift, last: Flight | undefined, at: Instant): boolean {
  const start = Date.parse(shift.startsAt);
  return start <= Date.parse(at) && (!last || Date.parse(last.startAt) < start);
}

/** Where the next flight is, for whom and for how much. A shift's first flight follows the shift. */
function nextJob(known: Known, last: Flight | undefined, at: Instant, shift?: HeldShift | null) {
  if (!shift || !hasBegunSince(shift, last, at)) return last;
  const { siteId, operatorId } = shift;
  const alike = known.flights.find((flight) => flight.operatorId === operatorId) ?? last;
  return { siteId, operatorId, price: alike?.price, pilotFee: prefilledFee(known, operatorId) };
}

/**
 * The next flight, guessed from the last: never its passenger, notes or weather, nor a site,
 * operator or gear that has been put away since. `shift` is the pilot's running or next one.
 */
export function prefilledFlight(
  known: Known,
  profile: Pick<Profile, 'timezone' | 'defaultPrice'>,
  at: Instant,
  shift?: HeldShift | null,
): TypedFlight {
  const misdated = ({ startAt }: Flight) => Date.parse(startAt) > Date.parse(at) + DAY_MS;
  const last = known.flights.find((flight) => !misdated(flight)) ?? known.flights.at(-1);
  const job = nextJob(known, last, at, shift);
  const sites = known.sites.filter(({ archived }) => !archived);
  const firstSite = sites.length === 1 ? sites[0] : undefined;
  const site = job ? sites.find(({ id }) => id === job.siteId) : firstSite;
  const operator = known.contacts.find(({ id, archived }) => id === job?.operatorId && !archived);
  const gear = (wanted: string | null | undefined) =>
    known.equipment.find(({ id, retired }) => id === wanted && !retired)?.id ?? '';

  return {
    ...wallClock(at, site?.timezone ?? profile.timezone),
    siteId: site?.id ?? '',
    operatorId: operator?.id ?? '',
    durationMin: String(last?.durationMin ?? USUAL_MINUTES),
    price: job?.price ?? profile.defaultPrice ?? '',
    pilotFee: (operator && job?.pilotFee) ?? '',
    paymentMethod: last?.paymentMethod ?? 'cash',
    conditions: last?.conditions ?? 'smooth',
    wingId: gear(last?.wingId),
    harnessId: gear(last?.harnessId),
    passengerName: '',
    passengerPhone: '',
    passengerSource: 'walkIn',
    windKmh: '',
    windDirDeg: '',
    tempC: '',
    weatherEstimated: false,
    notes: '',
  };
}

/** What an operator pays: as on the last flight for it, else its usual fee. */
export function prefilledFee(known: Pick<Known, 'flights' | 'contacts'>, operatorId: string) {
  const last = known.flights.find((flight) => flight.operatorId === operatorId);
  return last?.pilotFee ?? known.contacts.find(({ id }) => id === operatorId)?.usualFee ?? '';
}
