import { accountStorage, accountStorageNames, clearAccountStorage } from './storage';

test("one account never reads or clears another's entries", async () => {
  await accountStorage('ana', 'queue/1', 1).write('hers');
  await accountStorage('ana', 'cache/sites', 1).write([]);
  await accountStorage('anabel', 'queue/1', 1).write('theirs');

  expect(await accountStorageNames('ana', 'queue/')).toEqual(['queue/1']);
  await clearAccountStorage('ana');
  expect(await accountStorageNames('ana', '')).toEqual([]);
  expect(await accountStorage('anabel', 'queue/1', 1).read()).toBe('theirs');
});

test('an entry in another format is not misread, and is left for its own reader', async () => {
  await accountStorage('ana', 'draft', 1).write({ price: '85' });
  expect(await accountStorage('ana', 'draft', 2).read()).toBeUndefined();
  expect(await accountStorage('ana', 'draft', 1).read()).toEqual({ price: '85' });
});
