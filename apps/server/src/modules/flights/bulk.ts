import { and, eq, not, sql } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import type { BulkRequest } from '@tandem/core/api/flights-bulk';
import { SOLO_LACKS } from '@tandem/core/flights';
import { byKeys, onlyRow } from '../../adapters/database/rows';
import type { Call, Transact } from '../../call';
import {
  anyOf,
  fieldsOf,
  isLocked,
  outcomeOf,
  selected,
  verdictOn,
  type Field,
} from './bulk-preview';
import { bulkChanges, flights } from './tables';

const FLIGHTS_A_STEP = 500;

const latestOf = ({ caller }: Call, id: string) =>
  and(eq(bulkChanges.pilotId, caller.id), eq(bulkChanges.id, id));

type ChangeRequest = BulkRequest & { id: string; expected?: number };

/** Notes which flights will change and what they hold now. A request that is sent twice is noted once. */
async function noteChange(
  call: Call,
  { id, flights: selection, changes, expected }: ChangeRequest,
) {
  const { db, caller } = call;
  const verdict = await verdictOn(call, changes);
  const outcome = await outcomeOf(call, selection, verdict);
  const former = sql.join(
    fieldsOf(changes).map((field) => sql`${flights[field]} as ${sql.identifier(field)}`),
    sql`, `,
  );
  // In the log's order, each step changes the sums of a few days, and rows that are stored together.
  const before = sql`(select coalesce(jsonb_agg(former), '[]') from (
    select ${flights.id}, ${former} from ${flights}
    where ${selected(call, selection)} and ${verdict} = 'changed'
    order by ${flights.localDate}) as former)`;
  const [noted] = await db
    .insert(bulkChanges)
    .values({ pilotId: caller.id, id, changes, before })
    .onConflictDoUpdate({
      target: bulkChanges.pilotId,
      set: { id, changes, before: sql`excluded.before` },
      setWhere: not(eq(bulkChanges.id, id)),
    })
    .returning();
  if (noted && expected !== undefined && noted.before.length !== expected) {
    throw new ApiError('conflict');
  }

  const change = noted ?? onlyRow(await db.select().from(bulkChanges).where(latestOf(call, id)));
  const doneEarlier = Math.max(0, change.before.length - outcome.changed);
  const unchanged = Math.max(0, outcome.unchanged - doneEarlier);
  return { change, isRepeat: !noted, outcome: { ...outcome, unchanged } };
}

type NotedChange = typeof bulkChanges.$inferSelect;

/**
 * Takes the noted flights forward or back, in steps that let other calls in. One that has been
 * edited or billed meanwhile stays as it is, so a run that was cut short can simply be repeated.
 */
async function moveFlights(transact: Transact, change: NotedChange, direction: 'forward' | 'back') {
  const { changes, before } = change;
  const fields = fieldsOf(changes);
  const former = (field: Field) =>
    sql`(former.by_id -> ${flights.id}::text ->> ${field})::${sql.raw(flights[field].getSQLType())}`;
  const changed = (field: Field) => sql`${changes[field]}`;
  const [from, to] = direction === 'forward' ? [former, changed] : [changed, former];
  const movedOn = fields.flatMap((field) => [
    sql`${flights[field]} is distinct from ${from(field)}`,
    and(isLocked(field), sql`${flights[field]} is distinct from ${to(field)}`),
  ]);

  async function moveSome({ db, now }: Call, some: NotedChange['before']) {
    const byId = Object.fromEntries(some.map(({ id, ...held }) => [id, held]));
    const ids = byKeys(flights.id, Object.keys(byId));
    // Locked in the order in which invoices lock them, so that the two cannot deadlock.
    await db.select({ id: flights.id }).from(flights).where(ids).orderBy(flights.id).for('update');
    const moved = await db
      .update(flights)
      .set({
        ...Object.fromEntries(fields.map((field) => [field, to(field)])),
        updatedAt: now.toISOString(),
      })
      .from(sql`(select ${JSON.stringify(byId)}::text::jsonb) as former(by_id)`)
      .where(
        and(
          ids,
          not(anyOf(movedOn)),
          fields.some((field) => field in SOLO_LACKS) ? eq(flights.kind, 'tandem') : undefined,
        ),
      )
      .returning({ id: flights.id });
    return moved.length;
  }

  let moved = 0;
  for (let start = 0; start < before.length; start += FLIGHTS_A_STEP) {
    moved += await transact((call) => moveSome(call, before.slice(start, start + FLIGHTS_A_STEP)));
  }
  return moved;
}

export async function changeMany(transact: Transact, request: ChangeRequest) {
  const { change, isRepeat, outcome } = await transact((call) => noteChange(call, request));
  const moved = await moveFlights(transact, change, 'forward');
  return { ...outcome, changed: isRepeat ? change.before.length : moved };
}

export async function undoChange(transact: Transact, id: string) {
  const [change] = await transact(async (call) =>
    call.db.select().from(bulkChanges).where(latestOf(call, id)),
  );
  if (!change) throw new ApiError('notFound', { message: 'That change can no longer be undone' });

  const restored = await moveFlights(transact, change, 'back');
  await transact(async (call) => call.db.delete(bulkChanges).where(latestOf(call, id)));
  return { restored, kept: change.before.length - restored };
}
