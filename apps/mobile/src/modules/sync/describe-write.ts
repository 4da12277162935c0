import { formatDate } from '@tandem/core/dates';
import { documentName } from '@tandem/core/documents';
import { joined } from '@tandem/core/fields';
import { startTimeOf } from '@tandem/core/flights';
import { isCreation, isDeletion, isEdit, subjectsOf, topicOf } from '@tandem/core/sync';
import type { Logbook, QueuedWrite, Topic } from '@tandem/core/sync';
import type { Href } from 'expo-router';

const TOPICS: Record<Topic, { one: string; editedAt: (id: string) => Href }> = {
  flights: { one: 'a flight', editedAt: (id) => `/flights/${id}` },
  sites: { one: 'a site', editedAt: () => '/sites' },
  contacts: { one: 'an operator', editedAt: () => '/contacts' },
  equipment: { one: 'equipment', editedAt: (id) => `/equipment/${id}` },
  documents: { one: 'a document', editedAt: (id) => `/documents/${id}` },
};

function titleOf(write: QueuedWrite) {
  const { one } = TOPICS[topicOf(write)];
  const count = subjectsOf(write).length;
  if (write.kind === 'markReviewAsked') return 'Review ask';
  if (write.kind === 'withdrawConsent') return 'Withdrawing consent to keep medicals';
  if (isCreation(write))
    return count > 1 ? `A day of ${count} flights` : `New ${one.split(' ').at(-1)}`;
  return `${isDeletion(write) ? 'Deleting' : 'Change to'} ${one}`;
}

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

/** A waiting delete is all there is to say about its subject. */
export const isOvertaken = (write: QueuedWrite, { deletedIds }: Logbook) =>
  !isDeletion(write) && subjectsOf(write).every((id) => deletedIds.has(id));

export function describeWrite(write: QueuedWrite, logbook: Logbook) {
  const subjectId = subjectOf(write);
  const { editedAt } = TOPICS[topicOf(write)];
  const hasForm = (isCreation(write) || isEdit(write)) && !logbook.deletedIds.has(subjectId);
  const place = hasForm ? editedAt(subjectId) : undefined;
  return { subjectId, title: titleOf(write), name: nameOf(write, subjectId, logbook), place };
}
