import type { Flight } from '../api/flights';
import { monthOf } from '../dates';
import { newestFirst } from '../flights';
import type { Mirror } from './mirror';
import type { SyncPorts } from './ports';
import { documentsOfVersion1, INDEX_UPGRADES, MONTH_UPGRADES } from './upgrades';

const INDEX = 'cache/logbook/index';
const MONTHS = 'cache/logbook/month/';

/** At three bytes a character this is under Android's 2 MB an entry, and a third of its 6 MB. */
const MAX_CHARACTERS = 600_000;

type Index = Omit<Mirror, 'flights'> & { revision: string; months: string[] };

/** The newest flights that fit, under the name of their month. */
function byMonth({ flights, partialThrough }: Mirror) {
  const months = new Map<string, Flight[]>();
  let characters = 0;
  for (const flight of [...flights].sort(newestFirst)) {
    characters += JSON.stringify(flight).length;
    if (characters > MAX_CHARACTERS) {
      const later = partialThrough !== null && partialThrough > flight.localDate;
      return { months, partialThrough: later ? partialThrough : flight.localDate };
    }
    const name = MONTHS + monthOf(flight.localDate);
    months.set(name, [...(months.get(name) ?? []), flight]);
  }
  return { months, partialThrough };
}

/** Keeps the mirror for a start with no signal. The server has it all, so losing it loses nothing. */
export function createMirrorStorage({ storage, newId }: SyncPorts) {
  const storedIndex = storage.entry<Index>(INDEX, INDEX_UPGRADES);
  const storedMonth = (name: string) => storage.entry<Flight[]>(name, MONTH_UPGRADES);
  let revision: string | undefined;
  let written = new Map<string, string>();

  async function read(): Promise<Mirror | undefined> {
    const index = await storedIndex.read();
    if (!index || index.revision === revision) return undefined;
    const { revision: storedRevision, months, ...rest } = index;
    const flights = await Promise.all(months.map((name) => storedMonth(name).read()));
    revision = storedRevision;
    written = new Map();
    const mirror = { ...rest, flights: flights.flatMap((month) => month ?? []) };
    if (Object.keys(index).includes('documents')) return mirror;

    // Stored at once, since the cached answers that the documents come from do not last.
    const upgraded = { ...mirror, ...(await documentsOfVersion1(storage)) };
    await Promise.allSettled([write(upgraded)]);
    return upgraded;
  }

  async function write(mirror: Mirror) {
    const { months, partialThrough } = byMonth(mirror);
    for (const [name, flights] of months) {
      const text = JSON.stringify(flights);
      if (written.get(name) !== text) await storedMonth(name).write(flights);
      written.set(name, text);
    }
    const { flights, ...rest } = mirror;
    const index: Index = { ...rest, partialThrough, revision: newId(), months: [...months.keys()] };
    await storedIndex.write(index);
    revision = index.revision;
    for (const name of await storage.names(MONTHS)) {
      if (months.has(name)) continue;
      written.delete(name);
      await storedMonth(name).remove();
    }
  }

  return {
    /** Undefined unless there is a readable mirror that this instance has not seen. */
    readIfChanged: () => read().catch(() => undefined),
    /** False on a full device. */
    write: (mirror: Mirror) =>
      write(mirror).then(
        () => true,
        () => false,
      ),
  };
}
