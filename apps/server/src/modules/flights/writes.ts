import { and, eq, inArray, sql } from 'drizzle-orm';
import { ApiError, invalidField } from '@tandem/core/api/errors';
import {
  missingFields,
  type Flight,
  type FlightChanges,
  type NewFlight,
} from '@tandem/core/api/flights';
import { foldForSearch } from '@tandem/core/fields';
import {
  changedFlight,
  isBilled,
  isTooFarAhead,
  lockedChanges,
  loggedFlight,
  TOO_FAR_AHEAD,
} from '@tandem/core/flights';
import { inIds, rowsFromJson, statement } from '../../adapters/database/prepared';
import { updateById } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { changedReferences, findReferences } from './references';
import { deletedFlights, flights } from './tables';

/** Other requests are served while the database takes each part of a large batch. */
const FLIGHTS_AN_INSERT = 100;

const stored = (flight: Flight) => ({
  ...flight,
  passengerSearch: foldForSearch(flight.passengerName),
});

const own = ({ caller }: Call, ids: string[]) =>
  and(eq(flights.pilotId, caller.id), inArray(flights.id, ids));

/** Takes `rows`, whole rows of the table as JSON. */
export const insertFlights = statement((db) =>
  db
    .insert(flights)
    .select(rowsFromJson(flights))
    .onConflictDoNothing()
    .returning({ id: flights.id })
    .prepare('insert_flights'),
);

const findDeleted = statement((db) =>
  db
    .select({ id: deletedFlights.id })
    .from(deletedFlights)
    .where(and(eq(deletedFlights.pilotId, sql.placeholder('pilotId')), inIds(deletedFlights.id)))
    .prepare('find_deleted_flights'),
);

async function deletedAmong({ db, caller }: Call, ids: string[]): Promise<string[]> {
  const rows = await findDeleted(db).execute({ pilotId: caller.id, ids });
  return rows.map(({ id }) => id);
}

/**
 * Saves the entries that are new and gives back each as it is stored, in order. One that was
 * deleted stays deleted and is left out. `pathOf` names an entry in a field error.
 */
export async function logFlights(
  call: Call,
  entries: NewFlight[],
  pathOf: (index: number) => string,
): Promise<Flight[]> {
  const { db, caller, now } = call;
  const references = await findReferences(call, entries);
  function flightOf(entry: NewFlight, index: number): Flight {
    references.assertVisible(entry, pathOf(index));
    const siteTimezone = references.timezoneOf(entry.siteId) ?? caller.profile.timezone;
    const flight = loggedFlight(entry, { pilotId: caller.id, siteTimezone, at: now.toISOString() });
    if (isTooFarAhead(flight, now)) throw invalidField(`${pathOf(index)}startAt`, TOO_FAR_AHEAD);
    return references.withoutLeftOperator(flight);
  }

  const logged: Flight[] = [];
  let inserted = 0;
  for (let start = 0; start < entries.length; start += FLIGHTS_AN_INSERT) {
    const some = entries
      .slice(start, start + FLIGHTS_AN_INSERT)
      .map((entry, index) => flightOf(entry, start + index));
    logged.push(...some);
    const rows = JSON.stringify(some.map(stored));
    inserted += (await insertFlights(db).execute({ rows })).length;
  }
  const ids = logged.map(({ id }) => id);

  // Asked after the insert, which waits for a delete of the same flight that is under way.
  const deleted = await deletedAmong(call, ids);
  if (deleted.length === 0 && inserted === ids.length) return logged;

  await db.delete(flights).where(own(call, deleted));
  const saved = new Map(
    (await db.select().from(flights).where(own(call, ids))).map((row) => [row.id, row]),
  );
  return ids
    .filter((id) => !deleted.includes(id))
    .map((id) => {
      const flight = saved.get(id);
      if (!flight) throw new ApiError('idTaken');
      return flight;
    });
}

/** Locks the flight against other edits and against invoicing. Null once it is deleted. */
async function lockFlight(call: Call, id: string): Promise<Flight | null> {
  const [flight] = await call.db
    .select()
    .from(flights)
    .where(own(call, [id]))
    .for('update');
  if (flight) return flight;
  if ((await deletedAmong(call, [id])).length > 0) return null;
  throw new ApiError('notFound');
}

export async function reviseFlight(
  call: Call,
  id: string,
  revise: (flight: Flight) => Flight | Promise<Flight>,
): Promise<Flight> {
  const before = await lockFlight(call, id);
  if (!before) throw new ApiError('flightDeleted');
  const after = await revise(before);

  const locked = lockedChanges(before, after).map((name) =>
    name === 'localDate' ? 'startAt' : name,
  );
  if (locked.length > 0) {
    const fields = Object.fromEntries(locked.map((name) => [name, 'Locked by an issued invoice']));
    throw new ApiError('flightBilled', { fields });
  }
  const missing = after.importId ? {} : missingFields(after);
  if (Object.keys(missing).length > 0) throw new ApiError('invalidInput', { fields: missing });
  // One that was stored with such a date must stay editable.
  if (after.localDate !== before.localDate && isTooFarAhead(after, call.now)) {
    throw invalidField('startAt', TOO_FAR_AHEAD);
  }
  return updateById(call.db, flights, id, stored({ ...after, updatedAt: call.now.toISOString() }));
}

export function editFlight(call: Call, id: string, changes: FlightChanges): Promise<Flight> {
  return reviseFlight(call, id, async (flight) => {
    const changed = changedReferences(flight, changes);
    const references = await findReferences(call, [changed]);
    references.assertVisible(changed);
    const siteTimezone = references.timezoneOf(changed.siteId) ?? flight.timezone;
    const at = call.now.toISOString();
    return references.withoutLeftOperator(changedFlight(flight, changes, { siteTimezone, at }));
  });
}

export async function deleteFlight(call: Call, id: string): Promise<void> {
  const flight = await lockFlight(call, id);
  if (!flight) return;
  if (isBilled(flight)) throw new ApiError('flightBilled');
  await call.db.delete(flights).where(eq(flights.id, id));
  await call.db.insert(deletedFlights).values({ id, pilotId: call.caller.id });
}
