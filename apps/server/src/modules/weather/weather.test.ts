import { afterAll, expect, test } from 'vitest';
import { weatherApi } from '@tandem/core/api/weather';
import { standInForSuite } from '../../testing/suite';
import { hourlyAnswer, startWeatherSource } from '../../testing/weather-source';

const source = await startWeatherSource();
afterAll(source.close);
const server = await standInForSuite({ WEATHER_URL: `${source.url}/` });
const serverWithoutSource = await standInForSuite();

async function estimate(at = server) {
  const body = { lat: 46.1806, lon: 13.7797, altitudeM: 1080, time: '2027-07-15T11:40:00+02:00' };
  return (await at.signIn()).call(weatherApi.estimate, { body });
}

test('asks for the nearest hour at the place and its height', async () => {
  source.answer = hourlyAnswer(-3.5, 0, null);
  expect(await estimate()).toEqual({ tempC: -3.5, windKmh: 0, windDirDeg: null });
  const { pathname, searchParams } = source.requests.at(-1);
  expect(pathname).toBe('/v1/forecast');
  expect(Object.fromEntries(searchParams)).toEqual({
    latitude: '46.1806',
    longitude: '13.7797',
    elevation: '1080',
    hourly: 'temperature_2m,wind_speed_10m,wind_direction_10m',
    start_hour: '2027-07-15T10:00',
    end_hour: '2027-07-15T10:00',
    timezone: 'GMT',
    wind_speed_unit: 'kmh',
  });
});

test.each([
  ['only nulls', hourlyAnswer(null, null, null), 'noWeather'],
  [
    'a day out of range',
    () => ({ status: 400, body: '{"error":true,"reason":"range"}' }),
    'noWeather',
  ],
  ['a 200 that is not JSON', () => ({ status: 200, body: 'Unexpected error' }), 'weatherFailed'],
  ['a 500', () => ({ status: 500, body: '{}' }), 'weatherFailed'],
])('%s is never taken for weather', async (_, answer, code) => {
  source.answer = answer;
  await expect(estimate()).rejects.toMatchObject({ code });
});

test('with no source it says so', async () => {
  await expect(estimate(serverWithoutSource)).rejects.toMatchObject({
    status: 503,
    message: 'Weather source not set up',
  });
});
