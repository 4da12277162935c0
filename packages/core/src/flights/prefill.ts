import type { Contact } from '../api/contacts';
import type { EquipmentItem } from '../api/equipment';
import type { Flight } from '../api/flights';
import type { Profile } from '../api/profile';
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

/**
 * The next flight, guessed from the last: never its passenger, notes or weather, nor a site,
 * operator or gear that has been put away since.
 */
export function prefilledFlight(
  known: Known,
  profile: Pick<Profile, 'timezone' | 'defaultPrice'>,
  at: Instant,
): TypedFlight {
  const misdated = ({ startAt }: Flight) => Date.parse(startAt) > Date.parse(at) + DAY_MS;
  const last = known.flights.find((flight) => !misdated(flight)) ?? known.flights.at(-1);
  const sites = known.sites.filter(({ archived }) => !archived);
  const firstSite = sites.length === 1 ? sites[0] : undefined;
  const site = last ? sites.find(({ id }) => id === last.siteId) : firstSite;
  const operator = known.contacts.find(({ id, archived }) => id === last?.operatorId && !archived);
  const gear = (wanted: string | null | undefined) =>
    known.equipment.find(({ id, retired }) => id === wanted && !retired)?.id ?? '';

  return {
    ...wallClock(at, site?.timezone ?? profile.timezone),
    siteId: site?.id ?? '',
    operatorId: operator?.id ?? '',
    durationMin: String(last?.durationMin ?? USUAL_MINUTES),
    price: last?.price ?? profile.defaultPrice ?? '',
    pilotFee: (operator && last?.pilotFee) ?? '',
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
