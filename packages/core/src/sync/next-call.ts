import { entriesOf, isCreation, isDeletion, isEdit, subjectsOf, topicOf } from './writes';
import type { QueuedWrite, Writes } from './writes';

/** Few enough to get through a weak signal before the call times out. */
const FLIGHTS_PER_CALL = 100;

const REFERENCES = ['siteId', 'operatorId', 'wingId', 'harnessId', 'renewsId', 'seriesId'];

/** In order, the writes that are not refused and wait for no other. */
function readyWrites(writes: Writes): QueuedWrite[] {
  const uncreated = new Set<unknown>(writes.filter(isCreation).flatMap(subjectsOf));
  const beingEdited = new Set<string>();
  return writes.filter((write) => {
    const followsAnEdit = isEdit(write) && beingEdited.has(write.subjectId);
    if (isEdit(write)) beingEdited.add(write.subjectId);
    // A delete waits for nothing, so that a refused flight can be deleted too.
    const needed = isCreation(write) || isDeletion(write) ? REFERENCES : ['id', ...REFERENCES];
    const needs = entriesOf(write).flatMap((entry) => needed.map((name) => entry[name]));
    return !write.refusal && !followsAnEdit && !needs.some((id) => uncreated.has(id));
  });
}

/**
 * The next write to send, and the ids of those that it stands for. New flights that are not to go
 * `alone` go as one write, dated as the last of them, which the plan must still cover.
 */
export function nextCall(writes: Writes, alone: ReadonlySet<string>) {
  const ready = readyWrites(writes);
  // Photos go last, since a signal that is too weak for them still carries flights.
  const [first = ready[0], ...rest] = ready.filter((write) => topicOf(write) !== 'documents');
  if (!first) return undefined;
  const call = { write: first, ids: [first.id] };
  for (const next of rest) {
    if (call.write.kind !== 'logFlights' || next.kind !== 'logFlights') break;
    const entries = [...call.write.entries, ...next.entries];
    if (entries.length > FLIGHTS_PER_CALL || alone.has(first.id) || alone.has(next.id)) break;
    call.write = { ...next, entries };
    call.ids.push(next.id);
  }
  return call;
}
