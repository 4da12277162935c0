import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { documentsApi } from '@tandem/core/api/documents';
import { flightsApi } from '@tandem/core/api/flights';
import { importsApi } from '@tandem/core/api/imports';
import { standInForSuite } from '../../testing/suite';

const server = await standInForSuite();

const LOG = `Date,Time,Site,Minutes,Wing,Kind,Passenger,Price
2027-07-15,10:00,Stol,25,Gin <Fuse>,tandem,Maja,123.45
2026-11-02,,Stol,50,Gin <Fuse>,tandem,Maja,123.45
2026-11-01,,Kuk,125,Ozone Rush,solo,,
2020-05-01,,Kuk,,,solo,,`;

test('a statement has the pilot, licence and totals of the filter, and no passenger or money', async () => {
  server.clock.set('2027-11-01T09:00:00Z');
  const pilot = await server.signIn({
    name: 'Ana Novak',
    openingFlights: 700,
    openingMinutes: 6000,
  });
  await pilot.call(importsApi.run, { file: Buffer.from(LOG), query: {} });
  const licence = { id: randomUUID(), type: 'licence', number: 'SI-42', expiresOn: '2029-03-01' };
  await pilot.call(documentsApi.create, { body: licence });
  const textOf = async (query) =>
    Buffer.from(await pilot.call(flightsApi.statement, { query }))
      .toString()
      .replace(/<style>.*<\/style>|<[^>]*>/gs, ' ')
      .replace(/\s+/g, ' ');

  const whole = await textOf({ listFlights: 'true' });
  for (const line of [
    'Pilot Ana Novak',
    'SI-42, velja do valid until 01.03.2029',
    '2026 1 0:50 1 2:05 2 2:55',
    'Skupaj Total 2 1:15 2 2:05 4 3:20',
    'Flights with no recorded airtime : 1',
    'Gin &#60;Fuse&#62; 2 1:15 0 0:00 2 1:15',
    'Last 12 months 02.11.2026 – 01.11.2027 2 1:15 0 0:00',
    'Last 24 months 02.11.2025 – 01.11.2027 2 1:15 1 2:05',
    'Flights : 700 · Nalet Airtime : 100:00 Po izjavi pilota',
    'Podpis pilota',
    '15.07.2027 10:00 Stol',
    '01.05.2020 – Kuk – Solo –',
  ]) {
    expect(whole).toContain(line);
  }
  expect(whole).not.toMatch(/Maja|123|€/);

  const filtered = await textOf({ from: '2027-01-01', passenger: 'maja' });
  expect(filtered).toContain('Skupaj Total 1 0:25 0 0:00 1 0:25');
  expect(filtered).toContain('Selected flights only');
  expect(filtered).not.toMatch(/maja|Seznam letov/i);
});
