import type { z } from 'zod';
import { contactsApi } from '../api/contacts';
import { documentsApi, type Side } from '../api/documents';
import { resourceOf } from '../api/effects';
import type { Endpoint } from '../api/endpoint';
import { equipmentApi } from '../api/equipment';
import type { ApiError } from '../api/errors';
import { flightsApi, type Flight, type NewFlight } from '../api/flights';
import { signInApi } from '../api/sign-in';
import { sitesApi } from '../api/sites';
import type { Topic } from './mirror';

/**
 * Everything that can be done with no signal. The endpoint says the rest: its body is the write's
 * fields, its path the topic, and its method the action. Each is harmless when it is sent again.
 */
const ENDPOINTS = {
  addSite: sitesApi.create,
  editSite: sitesApi.update,
  addContact: contactsApi.create,
  editContact: contactsApi.update,
  addEquipment: equipmentApi.create,
  editEquipment: equipmentApi.update,
  logFlights: flightsApi.createBatch,
  editFlight: flightsApi.update,
  deleteFlight: flightsApi.remove,
  fillWeather: flightsApi.fillWeather,
  markReviewAsked: flightsApi.markReviewAsked,
  addDocument: documentsApi.create,
  editDocument: documentsApi.update,
  deleteDocument: documentsApi.remove,
  withdrawConsent: documentsApi.withdrawConsent,
  signOut: signInApi.signOut,
};

export type WriteKind = keyof typeof ENDPOINTS;

/** `files` are names on the device, and the outbox's from the moment it has the write. */
type Request<E> = { subjectId: string } & (E extends { body: z.ZodType }
  ? { fields: Omit<z.output<E['body']>, 'id'> }
  : unknown) &
  (E extends { attachments: unknown } ? { files: Partial<Record<Side, string>> } : unknown);

interface Extras extends Record<string, unknown> {
  // These two carry the flight, which may be older than any that the device keeps.
  editFlight: { flight: Flight };
  deleteFlight: { flight: Flight };
  addSite: { fields: { timezone: string } };
  signOut: { token: string };
}

/** `entries` are one flight, or a whole day that is saved all or none. */
export type Write<Kind extends WriteKind = WriteKind> = Kind extends 'logFlights'
  ? { kind: Kind; entries: NewFlight[] }
  : { kind: Kind } & Request<(typeof ENDPOINTS)[Kind]> & Extras[Kind];

export type QueuedWrite<Kind extends WriteKind = WriteKind> = Write<Kind> & {
  id: string;
  /** Its place in the outbox, which still rises when the clock is put back. */
  position: number;
  queuedAt: string;
  refusal?: Pick<ApiError, 'code' | 'message' | 'fields'>;
};

export type DocumentSave = QueuedWrite<'addDocument' | 'editDocument'>;
export type Edit = QueuedWrite<Extract<WriteKind, `edit${string}`>>;
export type Writes = readonly QueuedWrite[];

export const endpointOf = ({ kind }: Write): Endpoint => ENDPOINTS[kind];
export const topicOf = (write: Write) => resourceOf(endpointOf(write).path) as Topic;
export const isCreation = (write: Write) => endpointOf(write).method === 'POST';
export const isDeletion = (write: Write) => endpointOf(write).method === 'DELETE';
export const isEdit = (write: Write): write is Edit => endpointOf(write).method === 'PATCH';
export const isDocumentSave = (write: Write): write is DocumentSave => 'files' in write;

export const changesNothing = (write: Write): write is Edit =>
  isEdit(write) &&
  Object.keys({ ...write.fields, ...('files' in write && write.files) }).length === 0;

/** Nothing of the pilot's is lost with these two, so they are neither shown nor given back to mend. */
export const isUnsentWork = ({ kind }: Write) => kind !== 'fillWeather' && kind !== 'signOut';

type Fields = Record<string, unknown>;

/** The fields that a write sets, for each thing that it is about. */
export function entriesOf(write: Write): (Fields & { id: string })[] {
  if (write.kind === 'logFlights') return write.entries;
  return [{ ...('fields' in write && write.fields), id: write.subjectId }];
}

export const subjectsOf = (write: Write) => entriesOf(write).map(({ id }) => id);

export function withFields(write: QueuedWrite, change: (fields: Fields, id: string) => object) {
  if (write.kind !== 'logFlights' && !('fields' in write)) return write;
  const changed =
    write.kind === 'logFlights'
      ? { entries: write.entries.map((entry) => change(entry, entry.id)) }
      : { fields: change(write.fields, write.subjectId) };
  return { ...write, ...changed } as QueuedWrite;
}
