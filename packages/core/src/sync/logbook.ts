import type { Flight } from '../api/flights';
import { namesById, newestFirst, type Names } from '../flights';
import type { OnDevice } from './device-store';
import { isCreation, topicOf, viewOf } from './kinds';
import { withoutLockedFields } from './mending';
import { indexById, savedFlights, type Mirror, type Topic } from './mirror';
import { isUnsentWork, subjectsOf, type QueuedWrite } from './writes';

export interface Unsent {
  topic: Topic;
  /** The server has not got it at all, as against having an older form of it. */
  isNew: boolean;
  /** The write that the server turned down, if it did. */
  refused?: QueuedWrite;
}

/** What the pilot sees: what the server said, with the waiting writes on top. Flights are newest first. */
export interface Logbook extends Pick<Mirror, Topic | 'consent'> {
  names: Names;
  /** By the id of whatever has a write waiting. */
  unsent: ReadonlyMap<string, Unsent>;
  deletedIds: ReadonlySet<string>;
  /** The server's totals, when the log is too long for the device. */
  savedTotals: Mirror['totals'];
  /** The server's form of the flights that waiting writes change or delete. */
  replaced: Flight[];
}

const byName = (a: { name: string }, b: { name: string }) => a.name.localeCompare(b.name);

function unsentSubjects(mirror: Mirror, writes: readonly QueuedWrite[]): Map<string, Unsent> {
  const unsent = new Map<string, Unsent>();
  for (const write of writes.filter(isUnsentWork)) {
    const topic = topicOf(write);
    for (const id of subjectsOf(write)) {
      const earlier = unsent.get(id);
      const isNew = isCreation(write) && !mirror[topic].some((saved) => saved.id === id);
      const refused = earlier?.refused ?? (write.refusal && write);
      unsent.set(id, { topic, isNew: earlier?.isNew ?? isNew, refused });
    }
  }
  return unsent;
}

export function logbookOf({ mirror, writes }: OnDevice, pilotId: string): Logbook {
  const view = viewOf(mirror, withoutLockedFields(writes), pilotId);
  const { deletedIds, documents, consent } = view;
  const sites = [...view.sites.values()].sort(byName);
  const contacts = [...view.contacts.values()].sort(byName);
  const equipment = [...view.equipment.values()];
  const unsent = unsentSubjects(mirror, writes);
  return {
    flights: [...view.flights.values()].filter(({ id }) => !deletedIds.has(id)).sort(newestFirst),
    sites,
    contacts,
    equipment,
    documents,
    consent,
    names: namesById([...sites, ...contacts], equipment),
    unsent,
    deletedIds,
    savedTotals: mirror.partialThrough === null ? null : mirror.totals,
    replaced: [...savedFlights(mirror, writes).values()].filter(({ id }) => unsent.has(id)),
  };
}

/** Adds flights fetched from the server. Where the device has a flight too, its own is newer. */
export function withServerFlights(logbook: Logbook, fetched: readonly Flight[]): Flight[] {
  return [...indexById([...fetched, ...logbook.flights]).values()]
    .filter(({ id }) => !logbook.deletedIds.has(id))
    .sort(newestFirst);
}
