import type { Client } from '../api/client';
import { contactsApi, type Contact } from '../api/contacts';
import { equipmentApi, type EquipmentItem } from '../api/equipment';
import { flightsApi, type Flight } from '../api/flights';
import { sitesApi, type Site } from '../api/sites';
import type { IsoDate } from '../dates';

const RECENT_FLIGHTS = 300;

/** What the server last said: the newest flights, and all that a flight can name. */
export interface Mirror {
  /** False until the server has been asked, when all that is here is what this phone sent. */
  fetched: boolean;
  flights: Flight[];
  /** On and before this day the server may have more flights. Null when it has none. */
  partialThrough: IsoDate | null;
  /** Deleted since the last fetch, and so perhaps still on a page of older flights. */
  deletedIds: string[];
  sites: Site[];
  contacts: Contact[];
  equipment: EquipmentItem[];
}

export const EMPTY_MIRROR: Mirror = {
  fetched: false,
  flights: [],
  partialThrough: null,
  deletedIds: [],
  sites: [],
  contacts: [],
  equipment: [],
};

/** The server's answer to a write. */
export type Confirmed = Partial<Omit<Mirror, 'fetched' | 'partialThrough'>>;

export async function fetchMirror(client: Client): Promise<Mirror> {
  const [flights, sites, contacts, equipment] = await Promise.all([
    client(flightsApi.list, { query: { limit: RECENT_FLIGHTS } }),
    client(sitesApi.list),
    client(contactsApi.list),
    client(equipmentApi.list),
  ]);
  return {
    fetched: true,
    flights: flights.items,
    partialThrough: flights.nextCursor ? (flights.items.at(-1)?.localDate ?? null) : null,
    deletedIds: [],
    sites: sites.items,
    contacts: contacts.items,
    equipment: equipment.items,
  };
}

export function indexById<Item extends { id: string }>(items: readonly Item[]) {
  return new Map(items.map((item) => [item.id, item]));
}

function merged<Item extends { id: string }>(items: Item[], newer: Item[] | undefined): Item[] {
  return newer ? [...indexById([...items, ...newer]).values()] : items;
}

export function withConfirmed(mirror: Mirror, confirmed: Confirmed): Mirror {
  const deletedIds = [...mirror.deletedIds, ...(confirmed.deletedIds ?? [])];
  return {
    ...mirror,
    deletedIds,
    flights: merged(mirror.flights, confirmed.flights).filter(({ id }) => !deletedIds.includes(id)),
    sites: merged(mirror.sites, confirmed.sites),
    contacts: merged(mirror.contacts, confirmed.contacts),
    equipment: merged(mirror.equipment, confirmed.equipment),
  };
}
