import { isCreation, isEdit, topicOf, viewOf } from './kinds';
import { withLaterEdits, withoutLockedFields } from './mending';
import type { Mirror, Topic } from './mirror';
import type { Refusal } from './refusal';
import { isDocumentSave, subjectsOf, type QueuedWrite } from './writes';

type Writes = readonly QueuedWrite[];
export type WriteTest = (write: QueuedWrite) => boolean;

function viewOfTopic(topic: Topic, mirror: Mirror, writes: Writes) {
  return viewOf(
    mirror,
    writes.filter((write) => topicOf(write) === topic),
  );
}

/** A flight keeps the clocks that its start was typed on, wherever its site is put later. */
function withTimezones(write: QueuedWrite, mirror: Mirror, writes: Writes): QueuedWrite {
  const { sites } = viewOfTopic('sites', mirror, writes);
  function onSiteClocks<Fields extends { siteId?: string }>(fields: Fields) {
    const site = sites.get(fields.siteId ?? '');
    return site ? { timezone: site.timezone, ...fields } : fields;
  }
  if (write.kind === 'logFlights') return { ...write, entries: write.entries.map(onSiteClocks) };
  const moves = write.kind === 'editFlight' && write.fields.siteId !== write.flight.siteId;
  return moves ? { ...write, fields: onSiteClocks(write.fields) } : write;
}

/** A consent that still waits goes with every medical, since the one that carries it may be discarded. */
function withWaitingConsent(write: QueuedWrite, writes: Writes): QueuedWrite {
  if (!isDocumentSave(write) || write.fields.type !== 'medical' || write.fields.consent)
    return write;
  const saves = writes.filter(isDocumentSave);
  const consent = saves.flatMap(({ fields }) => fields.consent ?? []).at(-1);
  return consent ? ({ ...write, fields: { ...write.fields, consent } } as QueuedWrite) : write;
}

/** The documents that a write does away with. Their waiting saves and photos are never sent. */
function erasedBy(write: QueuedWrite, mirror: Mirror, writes: Writes): string[] {
  if (write.kind === 'deleteDocument') return [write.subjectId];
  if (write.kind !== 'withdrawConsent') return [];
  const { documents } = viewOfTopic('documents', mirror, writes);
  return documents.filter(({ type }) => type === 'medical').map(({ id }) => id);
}

/** What is left of the writes once these subjects are gone. */
export function withoutSubjects(writes: Writes, ids: readonly string[]): QueuedWrite[] {
  return writes.flatMap((write) => {
    if (!subjectsOf(write).some((id) => ids.includes(id))) return write;
    if (write.kind !== 'logFlights') return [];
    const entries = write.entries.filter(({ id }) => !ids.includes(id));
    return entries.length > 0 ? { ...write, entries, refusal: undefined } : [];
  });
}

export function afterAdding(writes: Writes, added: QueuedWrite, mirror: Mirror): QueuedWrite[] {
  const write = withWaitingConsent(withTimezones(added, mirror, writes), writes);
  if (isEdit(write)) return afterMending(writes, write.subjectId, [write]);
  return [...withoutSubjects(writes, erasedBy(write, mirror, writes)), write];
}

/** The pilot has looked at a subject as it is shown, perhaps made `edits`, and saved it. */
export function afterMending(writes: Writes, subjectId: string, edits: Writes = []) {
  const mended = withLaterEdits([...withoutLockedFields(writes, [subjectId]), ...edits]);
  return afterRetrying(mended, (write) => subjectsOf(write).includes(subjectId));
}

export function afterRetrying(writes: Writes, wanted: WriteTest): QueuedWrite[] {
  return writes.map((write) =>
    write.refusal && wanted(write) ? { ...write, refusal: undefined } : write,
  );
}

export function afterRefusal(writes: Writes, id: string, refusal: Refusal): QueuedWrite[] {
  return withLaterEdits(writes.map((write) => (write.id === id ? { ...write, refusal } : write)));
}

/** Edits of something that is now never created go with it. */
export function afterDiscarding(writes: Writes, unwanted: WriteTest): QueuedWrite[] {
  const orphans = writes.filter(unwanted).filter(isCreation).flatMap(subjectsOf);
  return withoutSubjects(
    writes.filter((write) => !unwanted(write)),
    orphans,
  );
}
