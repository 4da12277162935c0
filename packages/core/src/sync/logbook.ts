import type { Flight } from '../api/flights';
import { namesById, newestFirst } from '../flights';
import { expectedOutcome } from './expected';
import { withoutLockedFields } from './mending';
import { findById, withOutcome, type Mirror, type Topic } from './mirror';
import { savedFlights } from './totals';
import { isCreation, isUnsentWork, subjectsOf, topicOf } from './writes';
import type { QueuedWrite, Writes } from './writes';

export interface Unsent {
  topic: Topic;
  /** The server has not got it at all, as against having an older form of it. */
  isNew: boolean;
  /** The write that the server turned down, if it did. */
  refused?: QueuedWrite;
}

const byName = (a: { name: string }, b: { name: string }) => a.name.localeCompare(b.name);

function unsentSubjects(mirror: Mirror, writes: Writes): ReadonlyMap<string, Unsent> {
  const unsent = new Map<string, Unsent>();
  for (const write of writes.filter(isUnsentWork)) {
    const topic = topicOf(write);
    for (const id of subjectsOf(write)) {
      const isNew = isCreation(write) && !findById<{ id: string }>(mirror[topic], id);
      const first = unsent.get(id) ?? { topic, isNew };
      unsent.set(id, { ...first, refused: first.refused ?? (write.refusal && write) });
    }
  }
  return unsent;
}

export type Logbook = ReturnType<typeof logbookOf>;

/** What the pilot sees: what the server said, with the waiting writes on top. */
export function logbookOf(mirror: Mirror, writes: Writes, pilotId: string) {
  const shown = withoutLockedFields(writes).reduce(
    (known, write) => withOutcome(known, expectedOutcome(write, known, pilotId)),
    mirror,
  );
  const deletedIds = new Set(shown.deletedIds);
  const unsent = unsentSubjects(mirror, writes);
  return {
    ...shown,
    flights: shown.flights.filter(({ id }) => !deletedIds.has(id)).sort(newestFirst),
    sites: [...shown.sites].sort(byName),
    contacts: [...shown.contacts].sort(byName),
    names: namesById([...shown.sites, ...shown.contacts], shown.equipment),
    deletedIds,
    /** By the id of whatever has a write waiting. */
    unsent,
    replaced: savedFlights(mirror, writes).filter(({ id }) => unsent.has(id)),
  };
}

/** Adds flights fetched from the server. Where the device has a flight too, its own is newer. */
export function withServerFlights({ flights, deletedIds }: Logbook, fetched: readonly Flight[]) {
  const covered = new Set([...deletedIds, ...flights.map(({ id }) => id)]);
  return [...flights, ...fetched.filter(({ id }) => !covered.has(id))].sort(newestFirst);
}
