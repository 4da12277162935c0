import type { Contact } from '../api/contacts';
import type { EquipmentItem } from '../api/equipment';
import type { Flight } from '../api/flights';
import type { Site } from '../api/sites';
import { HOME_TIMEZONE } from '../dates';
import {
  changedFlight,
  loggedFlight,
  namesById,
  newestFirst,
  withEstimatedWeather,
  type Names,
} from '../flights';
import { indexById } from './mirror';
import type { Held } from './store';
import { isUnsentWork, subjectsOf, type QueuedWrite } from './writes';

export interface Unsent {
  /** The server has not got it at all, as against having an older form of it. */
  isNew: boolean;
  /** The write that the server turned down, if it did. */
  refused?: QueuedWrite;
}

/** The log as the pilot sees it: what the server said, with the queue's writes on top. */
export interface Logbook {
  /** Newest first. */
  flights: Flight[];
  sites: Site[];
  contacts: Contact[];
  equipment: EquipmentItem[];
  names: Names;
  /** By the id of the flight, site or operator that has a write waiting. */
  unsent: ReadonlyMap<string, Unsent>;
  deletedIds: ReadonlySet<string>;
}

const NEW_SITE = {
  operatorId: null,
  lat: null,
  lon: null,
  altitudeM: null,
  archived: false,
};
const NEW_CONTACT = {
  address: null,
  vatId: null,
  usualFee: null,
  isPrivate: true,
  archived: false,
};
const NEW_EQUIPMENT = {
  operatorId: null,
  model: '',
  serial: '',
  lastInspection: null,
  nextInspection: null,
  retired: false,
};

function addOnce<Item extends { id: string }>(items: Map<string, Item>, item: Item) {
  if (!items.has(item.id)) items.set(item.id, item);
}

function revise<Item>(items: Map<string, Item>, id: string, change: (item: Item) => Item) {
  const item = items.get(id);
  if (item) items.set(id, change(item));
}

const byName = (a: { name: string }, b: { name: string }) => a.name.localeCompare(b.name);

function unsentSubjects({ mirror, writes }: Held): Map<string, Unsent> {
  const confirmed = new Set(mirror.flights.map(({ id }) => id));
  const unsent = new Map<string, Unsent>();
  for (const write of writes.filter(isUnsentWork)) {
    for (const id of subjectsOf(write)) {
      const earlier = unsent.get(id);
      unsent.set(id, {
        isNew: earlier?.isNew ?? (write.kind === 'logFlights' && !confirmed.has(id)),
        refused: earlier?.refused ?? (write.refusal && write),
      });
    }
  }
  return unsent;
}

export function logbookOf(held: Held, pilotId: string): Logbook {
  const flights = indexById(held.mirror.flights);
  const sites = indexById(held.mirror.sites);
  const contacts = indexById(held.mirror.contacts);
  const equipment = indexById(held.mirror.equipment);
  const deletedIds = new Set(held.mirror.deletedIds);

  function apply(write: QueuedWrite) {
    const at = (siteId = '') => ({
      siteTimezone: sites.get(siteId)?.timezone ?? HOME_TIMEZONE,
      at: write.queuedAt,
    });
    if (write.kind === 'logFlights') {
      for (const entry of write.entries) {
        addOnce(flights, loggedFlight(entry, { pilotId, ...at(entry.siteId) }));
      }
      return;
    }
    const id = write.subjectId;
    switch (write.kind) {
      case 'addSite':
        return addOnce(sites, { ...NEW_SITE, ...write.fields, id, ownerId: pilotId });
      case 'editSite':
        return revise(sites, id, (site) => ({ ...site, ...write.fields }));
      case 'addContact':
        return addOnce(contacts, { ...NEW_CONTACT, ...write.fields, id });
      case 'editContact':
        return revise(contacts, id, (contact) => ({ ...contact, ...write.fields }));
      case 'addEquipment':
        return addOnce(equipment, { ...NEW_EQUIPMENT, ...write.fields, id, ownerId: pilotId });
      case 'editFlight':
        addOnce(flights, write.flight);
        return revise(flights, id, (flight) =>
          changedFlight(flight, write.fields, at(write.fields.siteId)),
        );
      case 'fillWeather':
        return revise(flights, id, (flight) => withEstimatedWeather(flight, write.fields));
      case 'markReviewAsked':
        return revise(flights, id, (flight) => ({ ...flight, ...write.fields }));
      case 'deleteFlight':
        return write.refusal ? addOnce(flights, write.flight) : void deletedIds.add(id);
    }
  }
  held.writes.forEach(apply);

  return {
    flights: [...flights.values()].filter(({ id }) => !deletedIds.has(id)).sort(newestFirst),
    sites: [...sites.values()].sort(byName),
    contacts: [...contacts.values()].sort(byName),
    equipment: [...equipment.values()],
    names: namesById([...sites.values(), ...contacts.values()], [...equipment.values()]),
    unsent: unsentSubjects(held),
    deletedIds,
  };
}

/** Adds flights fetched from the server. Where the phone has a flight too, its own is newer. */
export function withServerFlights(logbook: Logbook, fetched: readonly Flight[]): Flight[] {
  return [...indexById([...fetched, ...logbook.flights]).values()]
    .filter(({ id }) => !logbook.deletedIds.has(id))
    .sort(newestFirst);
}
