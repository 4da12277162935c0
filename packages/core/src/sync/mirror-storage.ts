import type { Flight } from '../api/flights';
import { monthOf } from '../dates';
import { newestFirst } from '../flights';
import type { Mirror } from './mirror';
import { STORAGE_VERSION, type SyncPorts } from './ports';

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
  let revision: string | undefined;
  let written = new Map<string, string>();

  async function read(): Promise<Mirror | undefined> {
    const index = await storage.read<Index>(INDEX, STORAGE_VERSION);
    if (!index || index.revision === revision) return undefined;
    const { revision: storedRevision, months, ...rest } = index;
    const flights = await Promise.all(
      months.map((name) => storage.read<Flight[]>(name, STORAGE_VERSION)),
    );
    revision = storedRevision;
    written = new Map();
    return { ...rest, flights: flights.flatMap((month) => month ?? []) };
  }

  async function write(mirror: Mirror) {
    const { months, partialThrough } = byMonth(mirror);
    for (const [name, flights] of months) {
      const text = JSON.stringify(flights);
      if (written.get(name) !== text) await storage.write(name, STORAGE_VERSION, flights);
      written.set(name, text);
    }
    const { flights, ...rest } = mirror;
    const index: Index = { ...rest, partialThrough, revision: newId(), months: [...months.keys()] };
    await storage.write(INDEX, STORAGE_VERSION, index);
    revision = index.revision;
    await removeMonthsExcept(months);
  }

  async function removeMonthsExcept(kept: ReadonlyMap<string, unknown>) {
    for (const name of await storage.names(MONTHS)) {
      if (kept.has(name)) continue;
      written.delete(name);
      await storage.remove(name);
    }
  }

  async function clear() {
    await storage.remove(INDEX);
    await removeMonthsExcept(new Map());
  }

  return {
    /** Undefined unless there is a readable mirror that this instance has not seen. */
    readIfChanged: () => read().catch(() => undefined),
    /** On a full phone it gives its room up to the queue. */
    write: (mirror: Mirror) => write(mirror).catch(clear),
  };
}
