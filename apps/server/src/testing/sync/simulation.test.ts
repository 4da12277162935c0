import { expect, test } from 'vitest';
import { standInForSuite } from '../suite';
import { emptyTally, simulateTwoPhones } from './simulation';

const RUNS = 10;

const server = await standInForSuite();

test('two phones on a bad network lose and double nothing', { timeout: 180_000 }, async () => {
  const tally = emptyTally();
  // Timing shifts the dice, so a rare kind of trouble may need a few more runs.
  const runs = () => (Object.values(tally).includes(0) ? 3 * RUNS : RUNS);
  for (let seed = 0; seed < runs(); seed++) await simulateTwoPhones(server, seed, tally);
  expect(Object.values(tally), 'every kind of trouble happened').not.toContain(0);
});
