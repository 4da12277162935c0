import { z } from 'zod';
import { siteFields, type Site } from '../api/sites';
import { timezone } from '../dates';
import { text } from '../fields';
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

export function siteFormValues(site: Site | undefined, homeTimezone: string) {
  const place = site && coordinatesOf(site);
  return {
    name: site?.name ?? '',
    coordinates: place ? formatCoordinates(place) : '',
    altitudeM: String(site?.altitudeM ?? ''),
    timezone: site?.timezone ?? homeTimezone,
    operatorId: site?.operatorId ?? '',
  };
}
