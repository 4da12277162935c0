import { z } from 'zod';
import { instant } from '../dates';
import { clearable } from '../fields';
import { endpoint } from './endpoint';
import { altitude, latitude, longitude } from './sites';

export const weather = z.object({
  windKmh: z.number().nullable(),
  windDirDeg: z.number().nullable(),
  tempC: z.number().nullable(),
});
export type Weather = z.output<typeof weather>;

const weatherRequest = z.object({
  lat: latitude,
  lon: longitude,
  time: instant,
  altitudeM: clearable(altitude),
});
export type WeatherRequest = z.output<typeof weatherRequest>;

export const weatherApi = {
  /** `weatherFailed` is worth a retry; `noWeather` and `weatherNotSetUp` are not. */
  estimate: endpoint({
    method: 'POST',
    path: '/weather',
    summary: "A model's estimate of wind and temperature at a place and time",
    access: 'signedIn',
    body: weatherRequest,
    reply: weather,
  }),
};
