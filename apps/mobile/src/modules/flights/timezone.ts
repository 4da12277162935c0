import type { Site } from '@tandem/core/api/sites';
import { currentProfile } from '@/data/account';

/** The pilot's home timezone stands in until a site is chosen. */
export function timezoneOfSite(sites: readonly Site[], siteId: string) {
  return sites.find(({ id }) => id === siteId)?.timezone ?? currentProfile().timezone;
}
