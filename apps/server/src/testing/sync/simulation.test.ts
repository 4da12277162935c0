import { expect, test } from 'vitest';
import { standInForSuite } from '../suite';
import { emptyTally, simulateTwoPhones } from './simulation';

const RUNS = 10;

const server = await standInForSuite();

test('two phones on a bad network lose and double nothing', { timeout: 180_000 }, async () => {
  const tally = emptyTally();
  for (let seed = 0; seed < RUNS; seed++) await simulateTwoPhones(server, seed, tally);
  expect(Object.values(tally), 'every kind of trouble happened').not.toContain(0);
});
