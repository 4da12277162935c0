import { WEATHER_FIELDS, type Flight, type FlightChanges } from '../api/flights';
import type { Site } from '../api/sites';
import type { Weather, WeatherRequest } from '../api/weather';
import { HOUR_MS, type Instant } from '../dates';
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

const openToEstimate = (flight: Flight) =>
  WEATHER_FIELDS.filter((name) => flight[name] === null && !flight.typedWeather.includes(name));

/** Whether an estimate is still to be asked for. */
export function awaitsWeather(flight: Flight): boolean {
  return !flight.weatherEstimated && openToEstimate(flight).length > 0;
}

/** With no estimate among them, all the values are the pilot's. */
export function typedWeatherOf(flight: Flight) {
  return WEATHER_FIELDS.filter(
    (name) =>
      flight.typedWeather.includes(name) || (!flight.weatherEstimated && flight[name] !== null),
  );
}

/** An estimate never replaces a value, zero included, nor fills what the pilot emptied. */
export function withEstimatedWeather(flight: Flight, estimate: Partial<Weather>): Flight {
  const filled = { ...flight, typedWeather: typedWeatherOf(flight) };
  for (const name of openToEstimate(flight)) {
    filled[name] = estimate[name] ?? null;
    filled.weatherEstimated ||= filled[name] !== null;
  }
  return filled;
}

type PlaceAndTime = Pick<Flight, 'siteId' | 'startAt'>;

/** An estimate is for one site and one hour. */
export function needsOtherEstimate(before: PlaceAndTime, after: PlaceAndTime): boolean {
  const shift = Math.abs(Date.parse(after.startAt) - Date.parse(before.startAt));
  return after.siteId !== before.siteId || shift > HOUR_MS;
}

/** An edited value is the pilot's, and an estimate does not follow a flight that is moved. */
export function weatherAfterEdit(before: Flight, after: Flight, changes: FlightChanges) {
  const edited = changes.weatherEstimated
    ? []
    : WEATHER_FIELDS.filter((name) => after[name] !== before[name]);
  const typedWeather =
    changes.typedWeather ??
    WEATHER_FIELDS.filter((name) => before.typedWeather.includes(name) || edited.includes(name));
  const estimated = WEATHER_FIELDS.filter(
    (name) => after.weatherEstimated && !typedWeather.includes(name),
  );

  const weather = { windKmh: after.windKmh, windDirDeg: after.windDirDeg, tempC: after.tempC };
  if (needsOtherEstimate(before, after)) {
    for (const name of estimated) weather[name] = changes[name] ?? null;
  }
  return {
    ...weather,
    typedWeather,
    weatherEstimated: estimated.some((name) => weather[name] !== null),
  };
}
