import type { Client } from '../api/client';
import { contactsApi } from '../api/contacts';
import { equipmentApi } from '../api/equipment';
import { isApiError, type ApiError } from '../api/errors';
import { flightsApi, type NewFlight } from '../api/flights';
import { sitesApi } from '../api/sites';
import type { Confirmed, Mirror } from './mirror';
import { subjectsOf, type QueuedWrite } from './writes';

/** The server's last word on a call. Any other failure is worth trying again. */
export function isRefusal(error: unknown): error is ApiError {
  if (!isApiError(error) || ['signedOut', 'tooManyRequests'].includes(error.code)) return false;
  return error.status >= 400 && error.status < 500;
}

/** Several writes of new flights as one, dated as the last, which the plan must still cover. */
export function combined(first: QueuedWrite, rest: readonly QueuedWrite[]): QueuedWrite {
  return rest.reduce(
    (all, next) =>
      all.kind === 'logFlights' && next.kind === 'logFlights'
        ? { ...next, entries: [...all.entries, ...next.entries] }
        : all,
    first,
  );
}

async function sendFlights(client: Client, entries: NewFlight[], queuedAt: string) {
  const [body] = entries;
  if (body && entries.length === 1) {
    return { flights: [await client(flightsApi.create, { body, queuedAt })] };
  }
  const { items } = await client(flightsApi.createBatch, { body: { flights: entries }, queuedAt });
  const saved = new Set(items.map(({ id }) => id));
  return { flights: items, deletedIds: entries.map(({ id }) => id).filter((id) => !saved.has(id)) };
}

async function call(client: Client, write: QueuedWrite, mirror: Mirror): Promise<Confirmed> {
  const { queuedAt } = write;
  if (write.kind === 'logFlights') return sendFlights(client, write.entries, queuedAt);

  const id = write.subjectId;
  const target = { params: { id }, queuedAt };
  const creating = <Fields>(fields: Fields) => ({ body: { ...fields, id }, queuedAt });
  const changing = <Fields>(body: Fields) => ({ ...target, body });

  /** Archiving counts as a delete, which a read-only account may still do. */
  async function archive<Item extends { id: string }>(
    { remove }: typeof sitesApi | typeof contactsApi,
    known: Item[],
  ) {
    await client(remove, target);
    return known.filter((item) => item.id === id).map((item) => ({ ...item, archived: true }));
  }

  switch (write.kind) {
    case 'addSite':
      return { sites: [await client(sitesApi.create, creating(write.fields))] };
    case 'editSite':
      if (write.fields.archived) return { sites: await archive(sitesApi, mirror.sites) };
      return { sites: [await client(sitesApi.update, changing(write.fields))] };
    case 'addContact':
      return { contacts: [await client(contactsApi.create, creating(write.fields))] };
    case 'editContact':
      if (write.fields.archived) return { contacts: await archive(contactsApi, mirror.contacts) };
      return { contacts: [await client(contactsApi.update, changing(write.fields))] };
    case 'addEquipment':
      return { equipment: [await client(equipmentApi.create, creating(write.fields))] };
    case 'editFlight':
      return { flights: [await client(flightsApi.update, changing(write.fields))] };
    case 'fillWeather':
      return { flights: [await client(flightsApi.fillWeather, changing(write.fields))] };
    case 'markReviewAsked':
      return { flights: [await client(flightsApi.markReviewAsked, changing(write.fields))] };
    case 'deleteFlight':
      await client(flightsApi.remove, target);
      return { deletedIds: [id] };
  }
}

/** Sends a write. Finding its flight deleted is an answer, not a failure. */
export async function send(client: Client, write: QueuedWrite, mirror: Mirror): Promise<Confirmed> {
  try {
    return await call(client, write, mirror);
  } catch (error) {
    const neverSaved = write.kind === 'deleteFlight' && isApiError(error, 'notFound');
    if (neverSaved || isApiError(error, 'flightDeleted')) return { deletedIds: subjectsOf(write) };
    if (write.kind === 'fillWeather' && isRefusal(error)) return {};
    throw error;
  }
}
