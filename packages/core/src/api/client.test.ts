import { expect, test, vi } from 'vitest';
import { z } from 'zod';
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

test("a newer server's error keeps its status and its words", async () => {
  const data = { code: 'wingGrounded', message: 'That wing is grounded' };
  const client = createClient(async () => ({ status: 409, data }));
  await expect(client(flightsApi.list)).rejects.toMatchObject({
    code: 'unknown',
    status: 409,
    message: 'That wing is grounded',
  });
});

test("a newer server's enum value does not blank a list, and a broken reply still does not pass", async () => {
  const reply = z.array(z.object({ type: z.enum(['wing', 'harness']), make: z.string() }));
  const answering = (data) =>
    createClient(async () => ({ status: 200, data }))({ path: '/', reply });
  const items = [
    { type: 'wing', make: 'Ozone' },
    { type: 'helmet', make: 'Icaro' },
  ];
  expect(await answering(items)).toEqual(items);
  await expect(answering([{ type: 'helmet' }])).rejects.toMatchObject({ code: 'badReply' });
});
