import { z } from 'zod';
import { ApiError } from '@tandem/core/api/errors';
import type { Weather, WeatherRequest } from '@tandem/core/api/weather';
import { HOUR_MS } from '@tandem/core/dates';

const TIMEOUT_MS = 4000;

const oneHour = z.tuple([z.number().nullable()], z.unknown()).transform(([value]) => value);
const forecast = z.object({
  hourly: z.object({
    temperature_2m: oneHour,
    wind_speed_10m: oneHour,
    wind_direction_10m: oneHour,
  }),
});

function forecastUrl(source: string, { lat, lon, altitudeM, time }: WeatherRequest): string {
  const nearestHour = new Date(Math.round(Date.parse(time) / HOUR_MS) * HOUR_MS);
  const hour = nearestHour.toISOString().slice(0, 16);
  const query = new URLSearchParams({
    latitude: String(lat),
    longitude: String(lon),
    ...(typeof altitudeM === 'number' && { elevation: String(altitudeM) }),
    hourly: Object.keys(forecast.shape.hourly.shape).join(),
    start_hour: hour,
    end_hour: hour,
    timezone: 'GMT',
    wind_speed_unit: 'kmh',
  });
  return `${source}/v1/forecast?${query.toString()}`;
}

function sourceFailed(): never {
  throw new ApiError('weatherFailed');
}

/** Asks a self-hosted Open-Meteo server for the hour nearest to the flight. */
export async function estimateWeather(source: string, request: WeatherRequest): Promise<Weather> {
  const response = await fetch(forecastUrl(source, request), {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(sourceFailed);
  const body = await response.json().catch(sourceFailed);
  // Open-Meteo answers 400 for a day outside those that it holds.
  if (response.status === 400) throw new ApiError('noWeather');

  const { hourly } = forecast.safeParse(body).data ?? sourceFailed();
  if (Object.values(hourly).every((value) => value === null)) throw new ApiError('noWeather');
  return {
    windKmh: hourly.wind_speed_10m,
    windDirDeg: hourly.wind_direction_10m === null ? null : Math.round(hourly.wind_direction_10m),
    tempC: hourly.temperature_2m,
  };
}
