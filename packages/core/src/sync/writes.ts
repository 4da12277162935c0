import type { z } from 'zod';
import type { ContactChanges, contactFields } from '../api/contacts';
import type { DocumentChanges, NewDocument, Side } from '../api/documents';
import type { EquipmentChanges, equipmentFields } from '../api/equipment';
import type { Flight, FlightChanges, NewFlight } from '../api/flights';
import type { siteChanges, siteFields } from '../api/sites';
import type { Weather } from '../api/weather';
import type { Instant } from '../dates';
import type { Refusal } from './refusal';

interface About<Fields> {
  subjectId: string;
  fields: Fields;
}

interface WithFiles {
  /** By their names on the device. They are the outbox's from the moment it has the write. */
  files: Partial<Record<Side, string>>;
}

/** Everything that can be done with no signal. An edit holds only the fields that it changes. */
interface Contents {
  addSite: About<z.output<typeof siteFields> & { timezone: string }>;
  editSite: About<z.output<typeof siteChanges>>;
  addContact: About<z.output<typeof contactFields>>;
  editContact: About<ContactChanges>;
  addEquipment: About<z.output<typeof equipmentFields>>;
  editEquipment: About<EquipmentChanges>;
  /** One flight, or a whole day that is saved all or none. */
  logFlights: { entries: NewFlight[] };
  // These two carry the flight, which may be older than any that the device keeps.
  editFlight: About<FlightChanges> & { flight: Flight };
  deleteFlight: { subjectId: string; flight: Flight };
  fillWeather: About<Weather>;
  markReviewAsked: About<{ reviewAskedAt: Instant | null }>;
  addDocument: About<Omit<NewDocument, 'id'>> & WithFiles;
  editDocument: About<DocumentChanges> & WithFiles;
  deleteDocument: { subjectId: string };
  /** Its subject is the pilot. */
  withdrawConsent: { subjectId: string };
}

export type WriteKind = keyof Contents;

export type Write = { [Kind in WriteKind]: { kind: Kind } & Contents[Kind] }[WriteKind];

interface Queued {
  id: string;
  /** Its place in the outbox, which still rises when the clock is put back. */
  position: number;
  queuedAt: Instant;
  refusal?: Refusal;
}

export type QueuedWrite<Kinds extends WriteKind = WriteKind> = {
  [Kind in Kinds]: { kind: Kind } & Contents[Kind] & Queued;
}[Kinds];

export function subjectsOf(write: Write): string[] {
  return write.kind === 'logFlights' ? write.entries.map(({ id }) => id) : [write.subjectId];
}

export type DocumentWrite = QueuedWrite<'addDocument' | 'editDocument'>;

export const isDocumentSave = (write: QueuedWrite): write is DocumentWrite => 'files' in write;

export function fileNamesOf(write: QueuedWrite): string[] {
  return isDocumentSave(write) ? Object.values(write.files).filter(Boolean) : [];
}

/** Late weather is the app's own doing, and nothing of the pilot's is lost with it. */
export function isUnsentWork({ kind }: Write): boolean {
  return kind !== 'fillWeather';
}

const REFERENCES = ['siteId', 'operatorId', 'wingId', 'harnessId', 'renewsId', 'seriesId'];

/** The ids of the other things that a write names, which the server must have first. */
export function referencesOf(write: Write): string[] {
  const own = 'fields' in write ? [write.fields] : [];
  return (write.kind === 'logFlights' ? write.entries : own)
    .flatMap((fields): [string, unknown][] => Object.entries(fields))
    .flatMap(([name, id]) => (REFERENCES.includes(name) && typeof id === 'string' ? id : []));
}
