import { accountStorage } from '@/adapters/storage/storage';
import { CACHE_PREFIX, cacheStorage } from './cache-storage';

const answer = (queryHash, size, dataUpdatedAt = 1) => ({
  queryHash,
  state: { data: 'x'.repeat(size), dataUpdatedAt },
});
const nameOf = (queryHash) => `${CACHE_PREFIX}-${queryHash}`;
const keptFor = async (accountId) => (await accountStorage(accountId, '').names()).sort();

test('past its limit the cache drops the oldest answers that no screen shows, after a restart too', async () => {
  const start = () => cacheStorage('ana', (queryHash) => queryHash === 'day 0');
  for (const day of [0, 1, 2, 3, 4]) {
    await start().setItem(nameOf(`day ${day}`), answer(`day ${day}`, 300_000, day + 1));
  }
  expect(await keptFor('ana')).toEqual(['day 0', 'day 3', 'day 4'].map(nameOf));
});

test('an answer larger than the whole cache is not kept', async () => {
  await cacheStorage('bor', () => true).setItem(nameOf('roster'), answer('roster', 1_500_000));
  expect(await keptFor('bor')).toEqual([]);
});
