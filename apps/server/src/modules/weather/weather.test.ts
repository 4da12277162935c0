import { afterAll, expect, test, vi } from 'vitest';
import { weatherApi } from '@tandem/core/api/weather';
import { standInForSuite } from '../../testing/suite';
import { hourlyAnswer, refusalAnswer, startWeatherSource } from '../../testing/weather-source';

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
    refusalAnswer("Parameter 'start_hour' is out of allowed range from 2027-08-01 to 2027-11-16"),
    'noWeather',
  ],
  [
    'a place that no model covers',
    refusalAnswer('No data is available for this location'),
    'noWeather',
  ],
  [
    'a 200 that is not JSON',
    () => ({ status: 200, body: 'Unexpected error while streaming data: ' }),
    'weatherFailed',
  ],
  ['a 500', () => ({ status: 500, body: '{}' }), 'weatherFailed'],
])('%s is never taken for weather', async (_, answer, code) => {
  source.answer = answer;
  await expect(estimate()).rejects.toMatchObject({ code });
});

test('any other refusal is a failure whose reason the host can read, without the place', async () => {
  source.answer = refusalAnswer('Latitude must be in range of -90 to 90°. Given: 46.1806.');
  const log = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  await expect(estimate()).rejects.toMatchObject({ code: 'weatherFailed' });
  const logged = log.mock.calls.join();
  log.mockRestore();
  expect(logged).toContain('Latitude must be in range of -90 to 90°');
  expect(logged).not.toContain('46.1806');
});

test('with no source it says so', async () => {
  await expect(estimate(serverWithoutSource)).rejects.toMatchObject({
    status: 503,
    message: 'Weather source not set up',
  });
});
