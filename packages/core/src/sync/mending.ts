import { dequal } from 'dequal';
import { SIDES } from '../api/documents';
import { isCreation, isEdit, type Edit } from './kinds';
import { subjectsOf, type QueuedWrite } from './writes';

/** The write as it would have been, had the pilot made this edit first. */
function withEdit(write: QueuedWrite, edit: Edit): QueuedWrite {
  if (!subjectsOf(write).includes(edit.subjectId)) return write;
  if (write.kind === 'logFlights') {
    const entries = write.entries.map((entry) =>
      entry.id === edit.subjectId ? { ...entry, ...edit.fields } : entry,
    );
    return { ...write, entries };
  }
  if (!('fields' in write) || !(isCreation(write) || isEdit(write))) return write;
  const edited = { ...write, fields: { ...write.fields, ...edit.fields } } as QueuedWrite;
  if (!('files' in edited) || edit.kind !== 'editDocument') return edited;
  const files = { ...edited.files, ...edit.files };
  const kept = SIDES.filter((side) => files[side] && !edit.fields.removeScans?.includes(side));
  return { ...edited, files: Object.fromEntries(kept.map((side) => [side, files[side]])) };
}

/**
 * A refused write takes on the edits that were made after it, and goes again if they change it.
 * The edits still follow, because an earlier try may have been saved unanswered.
 */
export function withLaterEdits(writes: readonly QueuedWrite[]): QueuedWrite[] {
  return writes.map((write, index) => {
    if (!write.refusal) return write;
    const laterEdits = writes.slice(index + 1).filter(isEdit);
    const edited = laterEdits.reduce(withEdit, write);
    return dequal(edited, write) ? write : { ...edited, refusal: undefined };
  });
}

/** Takes what an invoice turned out to have locked out of the edits of these flights, or of all. */
export function withoutLockedFields(writes: readonly QueuedWrite[], flightIds?: string[]) {
  const locked = new Map<string, string[]>();
  return writes.map((write) => {
    if (write.kind !== 'editFlight' || flightIds?.includes(write.subjectId) === false) return write;
    const { subjectId, refusal } = write;
    if (refusal?.code === 'flightBilled') locked.set(subjectId, Object.keys(refusal.fields ?? {}));
    const names = locked.get(subjectId);
    if (!names) return write;
    const free = Object.entries(write.fields).filter(([name]) => !names.includes(name));
    return { ...write, fields: Object.fromEntries(free) };
  });
}
