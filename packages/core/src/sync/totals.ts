import { adjustedTotals } from '../flights';
import type { Mirror, Outcome } from './mirror';
import { subjectsOf, type QueuedWrite, type Writes } from './writes';

// Keeps the totals of the whole log right when a write changes a flight that the mirror lacks.

/** The server's form of each flight that the mirror has, or that one of these writes changes. */
export function savedFlights({ flights, deletedIds }: Mirror, writes: Writes) {
  const saved = [...flights];
  const settled = new Set([...deletedIds, ...flights.map(({ id }) => id)]);
  for (const write of writes) {
    if ('flight' in write && !settled.has(write.subjectId)) saved.push(write.flight);
    if ('flight' in write || write.kind === 'logFlights')
      for (const id of subjectsOf(write)) settled.add(id);
  }
  return saved;
}

/** `writes` are those that waited, which know how older flights stood before. */
export function totalsAfter(
  mirror: Mirror,
  { flights = [], deletedIds = [] }: Outcome,
  writes: Writes,
) {
  const changed = new Set([...deletedIds, ...flights.map(({ id }) => id)]);
  if (!mirror.totals || changed.size === 0) return mirror.totals;
  const minus = savedFlights(mirror, writes).filter(({ id }) => changed.has(id));
  return adjustedTotals(mirror.totals, { minus, plus: flights });
}

export function touchesOlderFlights(write: QueuedWrite, outcome: Outcome, mirror: Mirror) {
  const touched = [...(outcome.flights ?? []), ...('flight' in write ? [write.flight] : [])];
  return touched.some(({ localDate }) => localDate <= (mirror.partialThrough ?? ''));
}
