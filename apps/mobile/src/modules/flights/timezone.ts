import { invalidField } from '@tandem/core/api/errors';
import type { Site } from '@tandem/core/api/sites';
import type { IsoDate } from '@tandem/core/dates';
import { isTooFarAhead, TOO_FAR_AHEAD } from '@tandem/core/flights';
import { currentProfile } from '@/data/account';
import { now } from '@/data/clock';

/** The pilot's home timezone stands in until a site is chosen. */
export function timezoneOfSite(sites: readonly Site[], siteId: string) {
  return sites.find(({ id }) => id === siteId)?.timezone ?? currentProfile().timezone;
}

/** The server would refuse it too, but only once the flight has waited for a signal. */
export function assertNotAhead(localDate: IsoDate, timezone: string) {
  if (isTooFarAhead({ localDate, timezone }, now())) throw invalidField('date', TOO_FAR_AHEAD);
}
