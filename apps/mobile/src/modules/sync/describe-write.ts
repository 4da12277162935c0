import { formatDate } from '@tandem/core/dates';
import { documentName } from '@tandem/core/documents';
import { joined } from '@tandem/core/fields';
import { startTimeOf } from '@tandem/core/flights';
import type { Logbook, QueuedWrite, WriteKind } from '@tandem/core/sync';
import type { Href } from 'expo-router';

const flightAt = (id: string): Href => `/flights/${id}`;
const documentAt = (id: string): Href => `/documents/${id}`;
const itemAt = (id: string): Href => `/equipment/${id}`;

const KINDS: Record<WriteKind, { title: string; editedAt?: (id: string) => Href }> = {
  addSite: { title: 'New site', editedAt: () => '/sites' },
  editSite: { title: 'Change to a site', editedAt: () => '/sites' },
  addContact: { title: 'New operator', editedAt: () => '/contacts' },
  editContact: { title: 'Change to an operator', editedAt: () => '/contacts' },
  addEquipment: { title: 'New equipment', editedAt: itemAt },
  editEquipment: { title: 'Change to equipment', editedAt: itemAt },
  logFlights: { title: 'New flight', editedAt: flightAt },
  editFlight: { title: 'Change to a flight', editedAt: flightAt },
  deleteFlight: { title: 'Deleting a flight' },
  fillWeather: { title: 'Weather of a flight' },
  markReviewAsked: { title: 'Review ask' },
  addDocument: { title: 'New document', editedAt: documentAt },
  editDocument: { title: 'Change to a document', editedAt: documentAt },
  deleteDocument: { title: 'Deleting a document' },
  withdrawConsent: { title: 'Withdrawing consent to keep medicals' },
};

/** Of a whole day, the row that the server named. */
function subjectOf(write: QueuedWrite) {
  if (write.kind !== 'logFlights') return write.subjectId;
  const [path = ''] = Object.keys(write.refusal?.fields ?? {});
  return write.entries[Number(/^flights\.(\d+)/.exec(path)?.[1] ?? 0)]?.id ?? '';
}

function nameOf(write: QueuedWrite, id: string, { flights, documents, names }: Logbook) {
  const carried = 'flight' in write ? [write.flight] : [];
  const flight = [...flights, ...carried].find((each) => each.id === id);
  const document = documents.find((each) => each.id === id);
  if (document) return joined(documentName(document), document.number);
  if (!flight) return names.get(id);
  const when = [formatDate(flight.localDate), startTimeOf(flight)];
  return joined(names.get(flight.siteId), flight.passengerName, ...when);
}

/** A waiting delete is all there is to say about its flight. */
export function isOvertaken(write: QueuedWrite, { deletedIds }: Logbook) {
  const ids = write.kind === 'logFlights' ? write.entries.map(({ id }) => id) : [write.subjectId];
  return write.kind !== 'deleteFlight' && ids.every((id) => deletedIds.has(id));
}

export function describeWrite(write: QueuedWrite, logbook: Logbook) {
  const subjectId = subjectOf(write);
  const { title, editedAt } = KINDS[write.kind];
  const count = write.kind === 'logFlights' ? write.entries.length : 1;
  return {
    subjectId,
    title: count > 1 ? `A day of ${count} flights` : title,
    name: nameOf(write, subjectId, logbook),
    place: logbook.deletedIds.has(subjectId) ? undefined : editedAt?.(subjectId),
  };
}
