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

const refusal = z.object({ reason: z.string() });

// Open-Meteo has no error codes. These two reasons will hold however often it is asked.
const HOLDS_NOTHING = /^Parameter '(start|end)_hour' is out of allowed range|^No data is available/;

/** The log shows a cause's code. A reason may quote the coordinates, which stay out of it. */
function sourceFailed(reason: string): never {
  const cause = Object.assign(new Error(), {
    code: reason.slice(0, 200).replace(/\d+\.\d+/g, '…'),
  });
  throw Object.assign(new ApiError('weatherFailed'), { cause });
}

/** Asks a self-hosted Open-Meteo server for the hour nearest to the flight. */
export async function estimateWeather(source: string, request: WeatherRequest): Promise<Weather> {
  const response = await fetch(forecastUrl(source, request), {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => sourceFailed('No answer'));
  const unreadable = () => sourceFailed(`Not a forecast, with status ${response.status}`);
  const body = await response.json().catch(unreadable);

  const reason = refusal.safeParse(body).data?.reason;
  if (reason && HOLDS_NOTHING.test(reason)) throw new ApiError('noWeather');
  if (reason) sourceFailed(reason);

  const { hourly } = forecast.safeParse(body).data ?? unreadable();
  if (Object.values(hourly).every((value) => value === null)) throw new ApiError('noWeather');
  return {
    windKmh: hourly.wind_speed_10m,
    windDirDeg: hourly.wind_direction_10m === null ? null : Math.round(hourly.wind_direction_10m),
    tempC: hourly.temperature_2m,
  };
}
