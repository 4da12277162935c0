import assert from 'node:assert/strict';
import fc from 'fast-check';
import type { Write } from '@tandem/core/sync';
import type { Pilot } from '../../stand-in';
import type { Phone } from '../phone';

const DRAWS = 4096;

export const emptyTally = () => ({
  flights: 0,
  documents: 0,
  photos: 0,
  withdrawals: 0,
  edits: 0,
  deletes: 0,
  lostReplies: 0,
  errors: 0,
  restarts: 0,
  signOuts: 0,
});
export type Tally = ReturnType<typeof emptyTally>;

export function dice(seed: number) {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: DRAWS });
  let drawn = 0;
  const below = (limit: number) => (draws[drawn++ % DRAWS] ?? 0) % limit;
  return {
    below,
    percent: (chance: number) => below(100) < chance,
    pick: <Item>(items: readonly Item[]): Item | undefined => items[below(items.length)],
  };
}

export interface Run extends ReturnType<typeof dice> {
  tally: Tally;
  phones: Phone[];
  /** The same pilot, on a network that never fails. */
  observer: Pilot;
}

export type Action = [weight: number, act: (phone: Phone) => unknown];

/** Only a phone that was killed may fail to save. */
export async function write(phone: Phone, what: Write, onSaved: () => void) {
  await phone.sync.add(what).then(onSaved, () => assert(phone.isKilled()));
}

export const sortedIds = (items: { id: string }[]) => items.map(({ id }) => id).sort();
