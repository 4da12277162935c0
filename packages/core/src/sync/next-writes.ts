import { isCreation, isEdit, referencesOf, subjectsOf, type QueuedWrite } from './writes';

/** Few enough to get through a weak signal before the call times out. */
const FLIGHTS_PER_CALL = 100;

type LatestFields = ReadonlyMap<string, Record<string, unknown>>;

function latestFields(writes: readonly QueuedWrite[]): LatestFields {
  const latest = new Map<string, Record<string, unknown>>();
  for (const { subjectId, fields } of writes.filter(isEdit)) {
    latest.set(subjectId, { ...latest.get(subjectId), ...fields });
  }
  return latest;
}

/**
 * A write goes with the values that later edits gave its fields, which is how editing mends a
 * refused one. The edits still follow, because an earlier try may have been saved unanswered.
 */
function mended(write: QueuedWrite, latest: LatestFields): QueuedWrite {
  if (write.kind === 'logFlights') {
    const entries = write.entries.map((entry) => ({ ...entry, ...latest.get(entry.id) }));
    return { ...write, entries };
  }
  if (write.kind === 'deleteFlight' || !(isCreation(write) || isEdit(write))) return write;
  const edited = Object.entries(latest.get(write.subjectId) ?? {}).filter(
    ([name]) => isCreation(write) || name in write.fields,
  );
  return { ...write, fields: { ...write.fields, ...Object.fromEntries(edited) } } as QueuedWrite;
}

/** In order, the writes that are not refused and wait for no other. */
function readyWrites(writes: readonly QueuedWrite[]): QueuedWrite[] {
  const latest = latestFields(writes);
  const uncreated = new Set(writes.filter(isCreation).flatMap(subjectsOf));
  const beingEdited = new Set<string>();

  return writes
    .map((write) => mended(write, latest))
    .filter((write) => {
      const followsAnEdit = isEdit(write) && beingEdited.has(write.subjectId);
      if (isEdit(write)) beingEdited.add(write.subjectId);
      // A delete waits for nothing, so that a refused flight can be deleted too.
      const needsSubject = !isCreation(write) && write.kind !== 'deleteFlight';
      const needs = [...referencesOf(write), ...(needsSubject ? subjectsOf(write) : [])];
      return !write.refusal && !followsAnEdit && !needs.some((id) => uncreated.has(id));
    });
}

/** What the next call carries: one write, or a run of new flights that are not to go `alone`. */
export function nextWrites(writes: readonly QueuedWrite[], alone: ReadonlySet<string>) {
  const ready = readyWrites(writes);
  const run: QueuedWrite[] = [];
  let flights = 0;
  for (const write of ready) {
    if (write.kind !== 'logFlights' || alone.has(write.id)) break;
    flights += write.entries.length;
    if (flights > FLIGHTS_PER_CALL) break;
    run.push(write);
  }
  return run.length > 0 ? run : ready.slice(0, 1);
}
