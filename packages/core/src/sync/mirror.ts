import { contactsApi, type Contact } from '../api/contacts';
import { documentsApi, type MedicalConsent, type PilotDocument } from '../api/documents';
import { equipmentApi, type EquipmentItem } from '../api/equipment';
import { flightsApi, type Flight } from '../api/flights';
import { sitesApi, type Site } from '../api/sites';
import type { IsoDate } from '../dates';
import { adjustedTotals, newestFirst, type WingTotals } from '../flights';
import type { SyncPorts } from './ports';

const RECENT_FLIGHTS = 300;

/** At three bytes a character this is under Android's 2 MB an entry, and a third of its 6 MB. */
const MAX_CHARACTERS = 600_000;

export const TOPICS = ['flights', 'sites', 'contacts', 'equipment', 'documents'] as const;
export type Topic = (typeof TOPICS)[number];

export const EMPTY_MIRROR = {
  /** False until the server has been asked, when all that is here is what this device sent. */
  fetched: false,
  flights: [] as Flight[],
  /** On and before this day the server may have more flights. Null when it has none. */
  partialThrough: null as IsoDate | null,
  /** Of the whole log, older flights included. */
  totals: null as WingTotals | null,
  /** Deleted since the last fetch, and so perhaps still on a page of older flights. */
  deletedIds: [] as string[],
  sites: [] as Site[],
  contacts: [] as Contact[],
  equipment: [] as EquipmentItem[],
  documents: [] as PilotDocument[],
  consent: { givenAt: null, withdrawnAt: null } as MedicalConsent,
};

/** What the server last said: the newest flights, all that a flight can name, and the documents. */
export type Mirror = typeof EMPTY_MIRROR;

/** By its revision a browser tab knows that another has stored it. */
export type StoredMirror = { revision: string; mirror: Mirror };

/** What a write changes: as the server answered, or as it is expected to. */
export type Outcome = Partial<Pick<Mirror, Topic | 'deletedIds' | 'consent'>>;

const FETCHES: Record<Topic, (client: SyncPorts['client']) => Promise<Partial<Mirror>>> = {
  async flights(client) {
    const page = await client(flightsApi.list, { query: { limit: RECENT_FLIGHTS } });
    const partialThrough = page.nextCursor ? (page.items.at(-1)?.localDate ?? null) : null;
    const totals = partialThrough
      ? await client(flightsApi.totals, { query: {} })
      : adjustedTotals(undefined, { plus: page.items });
    return { flights: page.items, partialThrough, totals, deletedIds: [] };
  },
  sites: async (client) => ({ sites: (await client(sitesApi.list)).items }),
  contacts: async (client) => ({ contacts: (await client(contactsApi.list)).items }),
  equipment: async (client) => ({ equipment: (await client(equipmentApi.list)).items }),
  documents: async (client) => ({
    documents: (await client(documentsApi.list)).items,
    consent: await client(documentsApi.consent),
  }),
};

/** The mirror with these topics as the server now has them. The first fetch takes them all. */
export async function fetchMirror(client: SyncPorts['client'], mirror: Mirror, topics: Topic[]) {
  const fetches = (mirror.fetched ? topics : TOPICS).map((topic) => FETCHES[topic](client));
  return Object.assign({ ...mirror, fetched: true }, ...(await Promise.all(fetches))) as Mirror;
}

export const findById = <Item extends { id: string }>(items: readonly Item[], id: unknown) =>
  items.find((item) => item.id === id);

function merged(older: { id: string }[], newer: { id: string }[] = [], deletedIds: string[]) {
  if (newer.length === 0 && deletedIds.length === 0) return older;
  const kept = older.filter(({ id }) => !deletedIds.includes(id));
  const added = newer.filter(({ id }) => !findById(kept, id));
  return [...kept.map((item) => findById(newer, item.id) ?? item), ...added];
}

export function withOutcome(mirror: Mirror, outcome: Outcome): Mirror {
  const { deletedIds = [], consent = mirror.consent } = outcome;
  const lists = TOPICS.map((topic) => [topic, merged(mirror[topic], outcome[topic], deletedIds)]);
  return {
    ...mirror,
    ...(Object.fromEntries(lists) as Pick<Mirror, Topic>),
    consent,
    deletedIds: [...mirror.deletedIds, ...deletedIds],
  };
}

/** Without the oldest flights, where long notes would make it too large to store. */
export function withinLimit(mirror: Mirror): Mirror {
  const flights = [...mirror.flights].sort(newestFirst);
  let room = MAX_CHARACTERS - JSON.stringify({ ...mirror, flights: [] }).length;
  const cut = flights.findIndex((flight) => (room -= JSON.stringify(flight).length) < 0);
  const through = flights[cut]?.localDate;
  if (!through) return mirror;
  const partialThrough = through > (mirror.partialThrough ?? '') ? through : mirror.partialThrough;
  return { ...mirror, flights: flights.slice(0, cut), partialThrough };
}
