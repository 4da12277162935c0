import { expect, test } from 'vitest';
import { standInForSuite } from '../suite';
import { emptyTally, simulateTwoPhones } from './simulation';

const server = await standInForSuite();

test.each([0, 5, 10])(
  'two phones on a bad network lose and double nothing, from seed %i',
  async (first) => {
    const tally = emptyTally();
    for (let seed = first; seed < first + 5; seed++) await simulateTwoPhones(server, seed, tally);
    expect(Object.values(tally)).not.toContain(0);
  },
);
