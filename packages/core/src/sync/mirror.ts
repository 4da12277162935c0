import type { Client } from '../api/client';
import { contactsApi, type Contact } from '../api/contacts';
import { documentsApi, type MedicalConsent, type PilotDocument } from '../api/documents';
import { equipmentApi, type EquipmentItem } from '../api/equipment';
import { flightsApi, type Flight } from '../api/flights';
import { sitesApi, type Site } from '../api/sites';
import type { IsoDate } from '../dates';
import type { LocalFile } from './ports';
import { adjustedTotals, NO_TOTALS, type WingTotals } from './wing-totals';
import type { QueuedWrite } from './writes';

const RECENT_FLIGHTS = 300;

/** What the server last said: the newest flights, all that a flight can name, and the documents. */
export interface Mirror {
  /** False until the server has been asked, when all that is here is what this device sent. */
  fetched: boolean;
  flights: Flight[];
  /** On and before this day the server may have more flights. Null when it has none. */
  partialThrough: IsoDate | null;
  /** Of the whole log, older flights included. */
  totals: WingTotals | null;
  /** Deleted since the last fetch, and so perhaps still on a page of older flights. */
  deletedIds: string[];
  sites: Site[];
  contacts: Contact[];
  equipment: EquipmentItem[];
  documents: PilotDocument[];
  consent: MedicalConsent;
}

export const EMPTY_MIRROR: Mirror = {
  fetched: false,
  flights: [],
  partialThrough: null,
  totals: null,
  deletedIds: [],
  sites: [],
  contacts: [],
  equipment: [],
  documents: [],
  consent: { givenAt: null, withdrawnAt: null },
};

export const TOPICS = ['flights', 'sites', 'contacts', 'equipment', 'documents'] as const;
export type Topic = (typeof TOPICS)[number];

const FETCHES: Record<Topic, (client: Client<LocalFile>) => Promise<Partial<Mirror>>> = {
  async flights(client) {
    const page = await client(flightsApi.list, { query: { limit: RECENT_FLIGHTS } });
    const partialThrough = page.nextCursor ? (page.items.at(-1)?.localDate ?? null) : null;
    const totals = partialThrough
      ? await client(flightsApi.totals, { query: {} })
      : adjustedTotals(NO_TOTALS, { plus: page.items });
    return { flights: page.items, partialThrough, totals, deletedIds: [] };
  },
  sites: async (client) => ({ sites: (await client(sitesApi.list)).items }),
  contacts: async (client) => ({ contacts: (await client(contactsApi.list)).items }),
  equipment: async (client) => ({ equipment: (await client(equipmentApi.list)).items }),
  async documents(client) {
    const [list, consent] = await Promise.all([
      client(documentsApi.list),
      client(documentsApi.consent),
    ]);
    return { documents: list.items, consent };
  },
};

/** The mirror with these topics as the server now has them. The first fetch takes them all. */
export async function fetchMirror(client: Client<LocalFile>, mirror: Mirror, topics: Topic[]) {
  const parts = await Promise.all(
    (mirror.fetched ? topics : TOPICS).map((t) => FETCHES[t](client)),
  );
  return parts.reduce<Mirror>((all, part) => ({ ...all, ...part }), { ...mirror, fetched: true });
}

/** The server's answer to a write. */
export type Confirmed = Partial<Pick<Mirror, Topic | 'deletedIds' | 'consent'>>;

export function indexById<Item extends { id: string }>(items: readonly Item[]) {
  return new Map(items.map((item) => [item.id, item]));
}

/** The server's form of each flight that the mirror has, or that one of these writes changes. */
export function savedFlights({ flights, deletedIds }: Mirror, writes: readonly QueuedWrite[]) {
  const saved = indexById(flights);
  const unsaved = new Set(deletedIds);
  for (const write of writes) {
    if (write.kind === 'logFlights') for (const { id } of write.entries) unsaved.add(id);
    if (!('flight' in write) || saved.has(write.subjectId) || unsaved.has(write.subjectId))
      continue;
    saved.set(write.subjectId, write.flight);
  }
  return saved;
}

export function touchesOlderFlights(write: QueuedWrite, answer: Confirmed, mirror: Mirror) {
  const touched = [...(answer.flights ?? []), ...('flight' in write ? [write.flight] : [])];
  return touched.some(({ localDate }) => localDate <= (mirror.partialThrough ?? ''));
}

/** `writes` are those that waited, which know how older flights stood before. */
export function withConfirmed(
  mirror: Mirror,
  confirmed: Confirmed,
  writes: readonly QueuedWrite[],
) {
  const { flights = [], deletedIds = [], consent = mirror.consent } = confirmed;
  function merged<Item extends { id: string }>(items: Item[], newer: Item[] = []): Item[] {
    const kept = items.filter(({ id }) => !deletedIds.includes(id));
    const unchanged = kept.length === items.length && newer.length === 0;
    return unchanged ? items : [...indexById([...kept, ...newer]).values()];
  }
  const saved = savedFlights(mirror, writes);
  const replaced = [...flights.map(({ id }) => id), ...deletedIds].flatMap(
    (id) => saved.get(id) ?? [],
  );
  return {
    ...mirror,
    consent,
    totals: mirror.totals && adjustedTotals(mirror.totals, { minus: replaced, plus: flights }),
    deletedIds: [...mirror.deletedIds, ...deletedIds],
    flights: merged(mirror.flights, flights),
    sites: merged(mirror.sites, confirmed.sites),
    contacts: merged(mirror.contacts, confirmed.contacts),
    equipment: merged(mirror.equipment, confirmed.equipment),
    documents: merged(mirror.documents, confirmed.documents),
  };
}
