import type { z } from 'zod';
import type { ContactChanges, contactFields } from '../api/contacts';
import type { equipmentFields } from '../api/equipment';
import type { FieldErrors, ErrorCode } from '../api/errors';
import type { Flight, FlightChanges, NewFlight } from '../api/flights';
import type { siteChanges, siteFields } from '../api/sites';
import type { Weather } from '../api/weather';
import type { Instant } from '../dates';

interface About<Kind, Fields> {
  kind: Kind;
  subjectId: string;
  fields: Fields;
}

/** Everything that can be done with no signal. An edit holds only the fields that it changes. */
export type Write =
  | About<'addSite', z.output<typeof siteFields> & { timezone: string }>
  | About<'editSite', z.output<typeof siteChanges>>
  | About<'addContact', z.output<typeof contactFields>>
  | About<'editContact', ContactChanges>
  | About<'addEquipment', z.output<typeof equipmentFields>>
  // One flight, or a whole day that is saved all or none.
  | { kind: 'logFlights'; entries: NewFlight[] }
  // These two carry the flight, which may be older than any that the phone keeps.
  | (About<'editFlight', FlightChanges> & { flight: Flight })
  | { kind: 'deleteFlight'; subjectId: string; flight: Flight }
  | About<'fillWeather', Weather>
  | About<'markReviewAsked', { reviewAskedAt: Instant | null }>;

export interface Refusal {
  code: ErrorCode;
  message: string;
  fields?: FieldErrors;
}

export type QueuedWrite = Write & {
  id: string;
  /** Its place in the queue, which still rises when the clock is put back. */
  position: number;
  queuedAt: Instant;
  refusal?: Refusal;
};

export function subjectsOf(write: Write): string[] {
  return write.kind === 'logFlights' ? write.entries.map(({ id }) => id) : [write.subjectId];
}

export function isCreation({ kind }: Write): boolean {
  return ['addSite', 'addContact', 'addEquipment', 'logFlights'].includes(kind);
}

export function isEdit<Given extends Write>(
  write: Given,
): write is Extract<Given, { kind: `edit${string}` }> {
  return ['editSite', 'editContact', 'editFlight'].includes(write.kind);
}

/** Late weather is the app's own doing, and nothing of the pilot's is lost with it. */
export function isUnsentWork({ kind }: Write): boolean {
  return kind !== 'fillWeather';
}

/** The sites, operators and gear that a write names. */
export function referencesOf(write: Write): string[] {
  const named: FlightChanges[] = [];
  if (write.kind === 'logFlights') named.push(...write.entries);
  if (write.kind === 'editFlight') named.push(write.fields);
  return named
    .flatMap(({ siteId, operatorId, wingId, harnessId }) => [siteId, operatorId, wingId, harnessId])
    .filter((id) => typeof id === 'string');
}

/** What is left of a write once these subjects are gone, and undefined when nothing is. */
export function withoutSubjects(write: QueuedWrite, ids: string[]): QueuedWrite | undefined {
  if (!subjectsOf(write).some((id) => ids.includes(id))) return write;
  if (write.kind !== 'logFlights') return undefined;
  const entries = write.entries.filter(({ id }) => !ids.includes(id));
  return entries.length > 0 ? { ...write, entries, refusal: undefined } : undefined;
}
