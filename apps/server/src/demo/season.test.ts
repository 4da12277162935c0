import { expect, onTestFinished, test } from 'vitest';
import { documentsApi } from '@tandem/core/api/documents';
import { flightsApi } from '@tandem/core/api/flights';
import { invoicesApi } from '@tandem/core/api/invoices';
import { reservationsApi } from '@tandem/core/api/reservations';
import { shiftsApi } from '@tandem/core/api/shifts';
import { startStandIn } from '../testing/stand-in';
import { seedSeason } from './season';

test.each([
  ['2028-01-01', '2027-12-31T23:30:00Z'],
  ['2027-07-31', '2027-07-31T20:00:00Z'],
])('the demo is alive on %s', { timeout: 300_000 }, async (today, moment) => {
  const server = await startStandIn();
  onTestFinished(() => server.close());
  server.clock.set(moment);
  const { pilot, admin, operatorId } = await seedSeason(server);

  const flights = await pilot.call(flightsApi.list, { query: { from: today } });
  expect(flights.items.map((flight) => flight.localDate)).toEqual([today, today, today]);
  expect(flights.items.every(({ startAt }) => new Date(startAt) <= server.clock.now())).toBe(true);

  for (const status of ['draft', 'issued', 'overdue', 'paid', 'void']) {
    const { items } = await pilot.call(invoicesApi.list, { query: { status } });
    expect(items, status).not.toEqual([]);
  }

  const documents = await pilot.call(documentsApi.list);
  expect(documents.items.filter((document) => document.imageRef)).toHaveLength(2);
  expect((await pilot.call(shiftsApi.next)).shift).not.toBeNull();

  const { items } = await admin.call(reservationsApi.list, { query: { operatorId, from: today } });
  expect(new Set(items.map(({ status }) => status))).toEqual(
    new Set(['new', 'confirmed', 'assigned']),
  );
});
