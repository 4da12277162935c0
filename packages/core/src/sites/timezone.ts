import timezoneAt from '@photostructure/tz-lookup';

/** The timezone at a site's coordinates, when it has both. */
export function timezoneOfPlace(place: { lat?: number | null; lon?: number | null }) {
  const { lat, lon } = place;
  return typeof lat === 'number' && typeof lon === 'number' ? timezoneAt(lat, lon) : undefined;
}
