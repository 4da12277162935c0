import type { Site } from '../api/sites';
import type { Weather, WeatherRequest } from '../api/weather';
import type { Instant } from '../dates';
import { joined } from '../fields';

export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length;

export function compassName(degrees: number): string {
  return COMPASS_POINTS[Math.round(degrees / DEGREES_PER_POINT) % COMPASS_POINTS.length] ?? 'N';
}

/** `14 km/h SW`, and null when nothing is known. */
export function formatWind({ windKmh, windDirDeg }: Omit<Weather, 'tempC'>): string | null {
  if (windKmh === 0) return 'No wind';
  const direction = windDirDeg === null ? '' : compassName(windDirDeg);
  if (windKmh === null) return direction ? `Wind ${direction}` : null;
  return `${windKmh} km/h ${direction}`.trim();
}

/** `14 km/h SW · 21 °C`, and null when nothing is known. */
export function formatWeather(weather: Weather): string | null {
  const temperature = weather.tempC !== null && `${weather.tempC} °C`.replace('-', '−');
  return joined(formatWind(weather), temperature) || null;
}

/** Undefined for a site with no coordinates. */
export function weatherRequestFor(
  site: Site | undefined,
  time: Instant,
): WeatherRequest | undefined {
  if (!site || site.lat === null || site.lon === null) return undefined;
  return { lat: site.lat, lon: site.lon, altitudeM: site.altitudeM, time };
}
