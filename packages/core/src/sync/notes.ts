import { formatDate } from '../dates';
import { documentName } from '../documents/series';
import { findById, type Mirror, type Outcome, type Topic } from './mirror';
import { entriesOf, isDeletion, isEdit, subjectsOf, topicOf } from './writes';
import type { Edit, QueuedWrite, Writes } from './writes';

/** Something that the server did not keep and that no retry can change. It stays until it is read. */
export interface OutboxNote {
  /** Of the flight, document or operator that it is about, so that each is told once. */
  id: string;
  topic: Topic;
  title: string;
  message: string;
}

function nameOf(edit: Edit, { documents }: Mirror) {
  if (edit.kind === 'editFlight') return `The flight of ${formatDate(edit.flight.localDate)}`;
  const document = findById(documents, edit.subjectId);
  return document ? `“${documentName(document)}”` : 'The document';
}

/** What the pilot must be told about the answer to `sent`. `writes` are all that waited with it. */
export function notesOn(sent: QueuedWrite, outcome: Outcome, writes: Writes, mirror: Mirror) {
  const topic = topicOf(sent);
  const notes = new Map<string, OutboxNote>();
  const deletedHere = [sent, ...writes].filter(isDeletion).flatMap(subjectsOf);
  for (const edit of writes.filter(isEdit)) {
    const id = edit.subjectId;
    if (!outcome.deletedIds?.includes(id) || deletedHere.includes(id)) continue;
    const message = `${nameOf(edit, mirror)} had been deleted on another device.`;
    notes.set(id, { id, topic, title: 'A change was not saved', message });
  }
  // The server keeps a flight that was flown after leaving an operator, as the pilot's alone.
  for (const entry of entriesOf(sent)) {
    const flight = findById(outcome.flights ?? [], entry.id);
    const operator = findById(mirror.contacts, entry.operatorId);
    if (!operator || operator.isPrivate || flight?.operatorId !== null || flight.kind === 'solo')
      continue;
    const title = `You are no longer a member of ${operator.name}`;
    const message = 'The flights that you logged for it since then are saved with no operator.';
    notes.set(operator.id, { id: operator.id, topic, title, message });
  }
  return [...notes.values()];
}
