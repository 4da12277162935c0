import { dequal } from 'dequal';
import { SIDES, type DocumentChanges, type Side } from '../api/documents';
import { isCreation, isEdit, type Edit } from './kinds';
import { subjectsOf, type QueuedWrite } from './writes';

interface Scans {
  files: Partial<Record<Side, string>>;
  fields: Pick<DocumentChanges, 'removeScans' | 'unread'>;
}

/** Each side of a document goes as the last save that touched it says. */
function scansOfBoth(earlier: Scans, later: Scans) {
  const last = (side: Side) =>
    later.files[side] || later.fields.removeScans?.includes(side) ? later : earlier;
  const photographed = SIDES.filter((side) => last(side).files[side]);
  return {
    files: Object.fromEntries(photographed.map((side) => [side, last(side).files[side]])),
    removeScans: SIDES.filter((side) => last(side).fields.removeScans?.includes(side)),
    unread: SIDES.filter((side) => last(side).fields.unread?.includes(side)),
  };
}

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
  const both = 'files' in write && 'files' in edit;
  const { files, ...sides } = both ? scansOfBoth(write, edit) : { files: undefined };
  const fields = { ...write.fields, ...edit.fields, ...sides };
  return { ...write, fields, ...(files && { files }) } as QueuedWrite;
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
