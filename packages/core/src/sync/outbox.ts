import { expectedOutcome } from './expected';
import type { Logbook } from './logbook';
import { afterMending, type WriteTest } from './mending';
import { findById } from './mirror';
import { entriesOf, isCreation, isEdit, subjectsOf, topicOf, withFields } from './writes';
import type { QueuedWrite, Writes } from './writes';

/** Adds what the write rests on now, and may have changed by the time that it is sent. */
function withContext(write: QueuedWrite, writes: Writes, { sites }: Logbook) {
  return withFields(write, (fields) => {
    // A consent that still waits goes with every medical, since its carrier may be discarded.
    if (fields.type === 'medical') {
      const consents = writes.flatMap(entriesOf).filter(({ consent }) => consent);
      return { ...fields, consent: fields.consent ?? consents.at(-1)?.consent };
    }
    // A flight keeps the clocks that its start was typed on, wherever its site is put later.
    const site = findById(sites, fields.siteId);
    const stays = 'flight' in write && write.flight.siteId === fields.siteId;
    return site && !stays ? { timezone: site.timezone, ...fields } : fields;
  });
}

/** What is left of the writes once these subjects are gone. */
export function withoutSubjects(writes: Writes, ids: readonly string[] = []): Writes {
  return writes.flatMap((write) => {
    if (!subjectsOf(write).some((id) => ids.includes(id))) return write;
    if (write.kind !== 'logFlights') return [];
    const entries = write.entries.filter(({ id }) => !ids.includes(id));
    return entries.length > 0 ? { ...write, entries, refusal: undefined } : [];
  });
}

export function afterAdding(writes: Writes, added: QueuedWrite, logbook: Logbook): Writes {
  // As storage will give it back, and so without the fields that are undefined.
  const write = JSON.parse(JSON.stringify(withContext(added, writes, logbook))) as QueuedWrite;
  if (isEdit(write)) return afterMending(writes, write.subjectId, [write]);
  // The waiting saves and photos of a document that this does away with are never sent.
  const outcome = topicOf(write) === 'documents' ? expectedOutcome(write, logbook, '') : {};
  return [...withoutSubjects(writes, outcome.deletedIds), write];
}

/** Edits of something that is now never created go with it. */
export function afterDiscarding(writes: Writes, unwanted: WriteTest) {
  const orphans = writes.filter(unwanted).filter(isCreation).flatMap(subjectsOf);
  return withoutSubjects(writes, orphans).filter((write) => !unwanted(write));
}
