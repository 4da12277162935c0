import { formatDate } from '../dates';
import { documentName } from '../documents/series';
import { isDeletion, topicOf } from './kinds';
import type { Confirmed, Mirror, Topic } from './mirror';
import { subjectsOf, type QueuedWrite } from './writes';

/** Something that the server did not keep and that no retry can change. It stays until it is read. */
export interface OutboxNote {
  /** Of the flight, document or operator that it is about, so that each is told once. */
  id: string;
  topic: Topic;
  title: string;
  message: string;
}

function lostEdit(write: QueuedWrite, mirror: Mirror): OutboxNote[] {
  const note = (id: string, name: string) => ({
    id,
    topic: topicOf(write),
    title: 'A change was not saved',
    message: `${name} had been deleted on another device.`,
  });
  if (write.kind === 'editFlight') {
    return [note(write.subjectId, `The flight of ${formatDate(write.flight.localDate)}`)];
  }
  if (write.kind !== 'editDocument') return [];
  const document = mirror.documents.find(({ id }) => id === write.subjectId);
  return [note(write.subjectId, document ? `“${documentName(document)}”` : 'The document')];
}

/** The server keeps a flight that was flown after leaving an operator, as the pilot's alone. */
function lostOperators(sent: QueuedWrite, { flights = [] }: Confirmed, mirror: Mirror) {
  const asked = sent.kind === 'logFlights' ? sent.entries : [];
  const edited = sent.kind === 'editFlight' ? [{ ...sent.fields, id: sent.subjectId }] : [];
  const unassigned = flights.filter(({ operatorId, kind }) => !operatorId && kind !== 'solo');
  const lost = [...asked, ...edited].filter(({ id }) => unassigned.some((each) => each.id === id));
  return mirror.contacts
    .filter(({ id, isPrivate }) => !isPrivate && lost.some(({ operatorId }) => operatorId === id))
    .map(({ id, name }) => ({
      id,
      topic: topicOf(sent),
      title: `You are no longer a member of ${name}`,
      message: 'The flights that you logged for it since then are saved with no operator.',
    }));
}

/** What the pilot must be told about the answer to `sent`, which is still among `writes`. */
export function notesOn(
  sent: QueuedWrite,
  confirmed: Confirmed,
  { writes, mirror }: { writes: readonly QueuedWrite[]; mirror: Mirror },
): OutboxNote[] {
  const deletedHere = [sent, ...writes].filter(isDeletion).flatMap(subjectsOf);
  const deletedElsewhere = confirmed.deletedIds?.filter((id) => !deletedHere.includes(id)) ?? [];
  return [
    ...writes
      .filter((write) => subjectsOf(write).some((id) => deletedElsewhere.includes(id)))
      .flatMap((write) => lostEdit(write, mirror)),
    ...lostOperators(sent, confirmed, mirror),
  ];
}
