import { isCreation, isDeletion, isEdit, topicOf } from './kinds';
import { referencesOf, subjectsOf, type QueuedWrite } from './writes';

/** Few enough to get through a weak signal before the call times out. */
const FLIGHTS_PER_CALL = 100;

/** In order, the writes that are not refused and wait for no other. */
function readyWrites(writes: readonly QueuedWrite[]): QueuedWrite[] {
  const uncreated = new Set(writes.filter(isCreation).flatMap(subjectsOf));
  const beingEdited = new Set<string>();

  return writes.filter((write) => {
    const followsAnEdit = isEdit(write) && beingEdited.has(write.subjectId);
    if (isEdit(write)) beingEdited.add(write.subjectId);
    // A delete waits for nothing, so that a refused flight can be deleted too.
    const needsSubject = !isCreation(write) && !isDeletion(write);
    const needs = [...referencesOf(write), ...(needsSubject ? subjectsOf(write) : [])];
    return !write.refusal && !followsAnEdit && !needs.some((id) => uncreated.has(id));
  });
}

/** What the next call carries: one write, or a run of new flights that are not to go `alone`. */
export function nextWrites(writes: readonly QueuedWrite[], alone: ReadonlySet<string>) {
  const ready = readyWrites(writes);
  // Photos go last, since a signal that is too weak for them still carries flights.
  const light = ready.filter((write) => topicOf(write) !== 'documents');
  const run: QueuedWrite[] = [];
  let flights = 0;
  for (const write of light) {
    if (write.kind !== 'logFlights' || alone.has(write.id)) break;
    flights += write.entries.length;
    if (flights > FLIGHTS_PER_CALL) break;
    run.push(write);
  }
  return run.length > 0 ? run : [...light, ...ready].slice(0, 1);
}

/** Several writes of new flights as one, dated as the last, which the plan must still cover. */
export function combined(first: QueuedWrite, rest: readonly QueuedWrite[]): QueuedWrite {
  return rest.reduce(
    (all, next) =>
      all.kind === 'logFlights' && next.kind === 'logFlights'
        ? { ...next, entries: [...all.entries, ...next.entries] }
        : all,
    first,
  );
}
