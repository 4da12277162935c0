import { dequal } from 'dequal';
import { SIDES, type DocumentChanges, type Side } from '../api/documents';
import { isCreation, isDocumentSave, isEdit, subjectsOf, withFields } from './writes';
import type { Edit, QueuedWrite, Writes } from './writes';

export type WriteTest = (write: QueuedWrite) => boolean;

interface Scans {
  files: Partial<Record<Side, string>>;
  fields: Pick<DocumentChanges, 'removeScans' | 'unread'>;
}

/** The write as it would have been, had the pilot made this edit first. */
function withEdit(write: QueuedWrite, edit: Edit): QueuedWrite {
  if (!subjectsOf(write).includes(edit.subjectId)) return write;
  const edited = withFields(write, (fields, id) =>
    id === edit.subjectId ? { ...fields, ...edit.fields } : fields,
  );
  if (!isDocumentSave(write) || !isDocumentSave(edit)) return edited;

  // Each side of a document goes as the last save that touched it says.
  const last = (side: Side): Scans =>
    edit.files[side] || edit.fields.removeScans?.includes(side) ? edit : write;
  const photographed = SIDES.filter((side) => last(side).files[side]);
  const files = Object.fromEntries(photographed.map((side) => [side, last(side).files[side]]));
  const removeScans = SIDES.filter((side) => last(side).fields.removeScans?.includes(side));
  const unread = SIDES.filter((side) => last(side).fields.unread?.includes(side));
  return withFields({ ...write, files }, (fields) => ({
    ...fields,
    ...edit.fields,
    removeScans,
    unread,
  }));
}

/**
 * A refused write takes on the edits that were made after it, and goes again if they change it.
 * The edits still follow, because an earlier try may have been saved unanswered.
 */
function withLaterEdits(writes: Writes): Writes {
  return writes.map((write, index) => {
    if (!write.refusal || !(isCreation(write) || isEdit(write))) return write;
    const laterEdits = writes.slice(index + 1).filter(isEdit);
    const edited = laterEdits.reduce(withEdit, write);
    return dequal(edited, write) ? write : { ...edited, refusal: undefined };
  });
}

/** Takes what an invoice turned out to have locked out of the edits of one flight, or of all. */
export function withoutLockedFields(writes: Writes, flightId?: string): Writes {
  const locked = new Map<string, object | undefined>();
  return writes.map((write) => {
    if (write.kind !== 'editFlight' || (flightId && flightId !== write.subjectId)) return write;
    if (write.refusal?.code === 'flightBilled') locked.set(write.subjectId, write.refusal.fields);
    const names = locked.get(write.subjectId);
    if (!names) return write;
    const free = Object.entries(write.fields).filter(([name]) => !(name in names));
    return { ...write, fields: Object.fromEntries(free) };
  });
}

export const afterRefusal = (writes: Writes, id: string, refusal: QueuedWrite['refusal']) =>
  withLaterEdits(writes.map((write) => (write.id === id ? { ...write, refusal } : write)));

export const afterRetrying = (writes: Writes, wanted: WriteTest) =>
  writes.map((write) =>
    write.refusal && wanted(write) ? { ...write, refusal: undefined } : write,
  );

/** The pilot has looked at a subject as it is shown, perhaps made `edits`, and saved it. */
export function afterMending(writes: Writes, subjectId: string, edits: Writes = []) {
  const mended = withLaterEdits([...withoutLockedFields(writes, subjectId), ...edits]);
  return afterRetrying(mended, (write) => subjectsOf(write).includes(subjectId));
}
