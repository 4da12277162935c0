import { expect, test, vi } from 'vitest';
import { createClient } from './client';
import { flightsApi } from './flights';

const portal = (status) => async () => ({ status, contentType: 'text/html', data: '<html>' });

test.each([
  ['a reply', flightsApi.list, 200],
  ['an empty answer', flightsApi.remove, 200],
  ['a download', flightsApi.exportCsv, 200],
  ['a 401', flightsApi.list, 401],
])("a captive portal's page is not taken for %s", async (_, endpoint, status) => {
  await expect(createClient(portal(status))(endpoint)).rejects.toMatchObject({ code: 'badReply' });
});

test('a query is escaped, and leaves out what is not set', async () => {
  const transport = vi.fn(async () => ({ status: 200, data: { items: [], nextCursor: null } }));
  await createClient(transport)(flightsApi.list, { query: { passenger: 'A&B', from: undefined } });
  expect(transport.mock.calls[0][0].url).toBe('/api/flights?passenger=A%26B');
});
