import { z } from 'zod';
import { siteFields, type Site } from '../api/sites';
import { timezone } from '../dates';
import { foldForSearch, text } from '../fields';
import { formatCoordinates, isLink, readCoordinates, type Coordinates } from './coordinates';

const pastedCoordinates = text(2000).transform((pasted, context) => {
  if (pasted === '') return { lat: null, lon: null };
  const place = readCoordinates(pasted);
  if (place) return place;
  context.addIssue(
    isLink(pasted)
      ? 'That link holds no coordinates. Open it, and copy the numbers of the pin'
      : 'Give latitude, then longitude, as in 46.1806, 13.7794',
  );
  return z.NEVER;
});

export const siteForm = siteFields
  .omit({ lat: true, lon: true })
  .extend({ coordinates: pastedCoordinates, timezone })
  .transform(({ coordinates, ...fields }) => ({ ...fields, ...coordinates }));

export function coordinatesOf({ lat, lon }: Site): Coordinates | undefined {
  return lat === null || lon === null ? undefined : { lat, lon };
}

const comparable = (name: string) => foldForSearch(name).replace(/[\s.,'-]+/g, '');

/** A site whose name a pilot could not tell from this one in a list. */
export function findNamesake(sites: readonly Site[], name: string): Site | undefined {
  return sites.find((site) => comparable(site.name) === comparable(name));
}

/** Half of a place, laid over another device's change, would be somewhere else altogether. */
export function withWholePlace<Fields extends Pick<Site, 'lat' | 'lon'>>(
  changes: Partial<Fields>,
  { lat, lon }: Fields,
): Partial<Fields> {
  return 'lat' in changes || 'lon' in changes ? { ...changes, lat, lon } : changes;
}

export function siteFormValues(site: Site | undefined, timezoneHere: string) {
  const place = site && coordinatesOf(site);
  return {
    name: site?.name ?? '',
    coordinates: place ? formatCoordinates(place) : '',
    altitudeM: String(site?.altitudeM ?? ''),
    timezone: site?.timezone ?? timezoneHere,
    operatorId: site?.operatorId ?? '',
  };
}
