import type { NewFlight } from '@tandem/core/api/flights';
import { BLANK_FLIGHT, keptAsTheyAre, type TypedDay, type TypedFlight } from '@tandem/core/flights';
import type { Stored } from '@tandem/core/sync';
import { accountStorage } from '@/adapters/storage/storage';
import { newId } from '@/adapters/system/ids';
import { currentProfile, useAccount } from '@/data/account';
import { currentLogbook, queueWrite } from '@/modules/sync';

interface Kept<Values> {
  /** Tells whether the app was killed before this was saved, or after. */
  flightId: string;
  values: Values;
}

export interface Draft<Values> {
  flightId: string;
  restored: Values | undefined;
  /** Follows the form. What the app fills in by itself starts no draft. */
  note: (values: Values, byPilot: boolean) => void;
  /** Queues the flights, all or none, and only once. */
  save: (flights: Omit<NewFlight, 'id'>[]) => Promise<void>;
  leave: () => void;
  /** Gives way to a draft of these values, or to an empty one. */
  replace: (values?: Values) => Draft<Values>;
  /** The form as it last stood. */
  latest: () => Values | undefined;
}

/** Version 1 had no kind of flight, and in a day each row took its money from the row above. */
function fromVersion1({ flightId, values }: Kept<TypedFlight | TypedDay>): Kept<unknown> {
  if (!('rows' in values)) return { flightId, values: { ...BLANK_FLIGHT, ...values } };
  const rows = values.rows.map((row) => ({ ...BLANK_FLIGHT, ...row }));
  return { flightId, values: { ...values, rows: keptAsTheyAre({ ...values, rows }) } };
}

/** On a full phone the form still works, without a draft. */
const quietly = (work: Promise<void>) => void Promise.allSettled([work]);

function draftOf<Values>(stored: Stored<Kept<Values>>, restored?: Values): Draft<Values> {
  // New each time, or two tabs that restored one draft would save two flights as one.
  const flightId = newId();
  let stage: 'untouched' | 'typing' | 'saved' | 'replaced' = 'untouched';
  let latest = restored;
  const keep = (values: Values) => quietly(stored.write({ flightId, values }));
  const drop = () => quietly(stored.remove());
  if (restored) keep(restored);

  return {
    flightId,
    restored,
    latest: () => latest,

    note(values, byPilot) {
      if (byPilot && stage === 'untouched') stage = 'typing';
      if (stage === 'typing') keep((latest = values));
    },

    leave() {
      // The pilot agreed to discard their typing, unless it is the sign-in that has ended.
      if (stage === 'typing' && useAccount.getState().status === 'signedIn') drop();
    },

    replace(values) {
      stage = 'replaced';
      if (!values) drop();
      return draftOf(stored, values);
    },

    async save(flights) {
      if (stage === 'saved') return;
      const entries = flights.map((flight, index) => ({
        ...flight,
        id: index === 0 ? flightId : newId(),
      }));
      await queueWrite({ kind: 'logFlights', entries });
      stage = 'saved';
      drop();
    },
  };
}

/** The typing that a form had when the app was killed, if any, and a place for what follows. */
export async function openDraft<Values>(name: string): Promise<Draft<Values>> {
  const stored = accountStorage<Kept<Values>>(currentProfile().id, `draft/${name}`, [fromVersion1]);
  const kept = await stored.read().catch(() => undefined);
  const wasSaved = currentLogbook().flights.some(({ id }) => id === kept?.flightId);
  return draftOf(stored, wasSaved ? undefined : kept?.values);
}
