import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

interface Answer {
  status: number;
  body: string;
}

// The replies have the shapes that Open-Meteo's JsonWriter and ForecastApiError give.

export function refusalAnswer(reason: string) {
  return (): Answer => ({ status: 400, body: JSON.stringify({ error: true, reason }) });
}

export function hourlyAnswer(
  tempC: number | null,
  windKmh: number | null,
  windDirDeg: number | null,
) {
  return (query: URLSearchParams): Answer => ({
    status: 200,
    body: JSON.stringify({
      latitude: Number(query.get('latitude')),
      longitude: Number(query.get('longitude')),
      generationtime_ms: 0.04,
      utc_offset_seconds: 0,
      timezone: 'GMT',
      timezone_abbreviation: 'GMT',
      elevation: Number(query.get('elevation')),
      hourly_units: {
        time: 'iso8601',
        temperature_2m: '°C',
        wind_speed_10m: 'km/h',
        wind_direction_10m: '°',
      },
      hourly: {
        time: [query.get('start_hour')],
        temperature_2m: [tempC],
        wind_speed_10m: [windKmh],
        wind_direction_10m: [windDirDeg],
      },
    }),
  });
}

/** Speaks Open-Meteo's forecast protocol: 21 °C and 14 km/h from 225°, until `answer` is replaced. */
export async function startWeatherSource() {
  const source = { answer: hourlyAnswer(21, 14, 225), requests: [] as URL[] };
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '', 'http://localhost');
    source.requests.push(url);
    const { status, body } = source.answer(url.searchParams);
    response
      .writeHead(status, { 'content-type': 'application/json', connection: 'close' })
      .end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(source, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  });
}
