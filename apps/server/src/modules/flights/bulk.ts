import { and, count, eq, gt, not, or, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import type {
  BulkChanges,
  BulkOutcome,
  BulkRequest,
  FlightSelection,
  SkipReason,
} from '@tandem/core/api/flights-bulk';
import { LOCKED_BY, SOLO_LACKS } from '@tandem/core/flights';
import { onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { logOrder, matching } from './queries';
import { findReferences } from './references';
import { bulkChanges, flights } from './tables';

const BILLED_NAMED = 20;

type Field = keyof BulkChanges;

const fieldsOf = (changes: BulkChanges) => Object.keys(changes) as Field[];
const anyOf = (conditions: (SQL | undefined)[]) => or(sql`false`, ...conditions) as SQL;
const among = (ids: string[]) => sql`${flights.id} = any(${sql.param(ids)}::uuid[])`;

function selected(call: Call, selection: FlightSelection) {
  if ('ids' in selection) return and(matching(call, {}), among(selection.ids));
  return and(matching(call, selection.filter), selection.except && not(among(selection.except)));
}

const differs = (changes: BulkChanges, field: Field) =>
  sql`${flights[field]} is distinct from ${changes[field]}`;

/** Core's `lockedFields`, for many flights. One on the pilot's own invoice was not billed elsewhere. */
function isLocked(field: Field): SQL {
  const lines = (['invoiceLineId', 'operatorInvoiceLineId'] as const).filter(
    (line) =>
      LOCKED_BY[line].some((name) => name === field) ||
      (line === 'invoiceLineId' && field === 'billedElsewhere'),
  );
  return anyOf(lines.map((line) => sql`${flights[line]} is not null`));
}

/** What becomes of each flight. */
async function verdictOn(call: Call, changes: BulkChanges) {
  const references = await findReferences(call, [changes]);
  references.assertVisible(changes, 'changes.');
  const leftAt = references.leftAtOf(changes.operatorId);
  const fields = fieldsOf(changes);
  const isForTandems = fields.some((field) => field in SOLO_LACKS || field === 'billedElsewhere');
  return sql<SkipReason | 'unchanged' | 'changed'>`case
    when not ${anyOf(fields.map((field) => differs(changes, field)))} then 'unchanged'
    when ${isForTandems ? eq(flights.kind, 'solo') : sql`false`} then 'solo'
    when ${anyOf(fields.map((field) => and(differs(changes, field), isLocked(field))))} then 'billed'
    when ${leftAt ? gt(flights.startAt, leftAt) : sql`false`} then 'leftOperator'
    else 'changed' end`;
}

async function outcomeOf(
  call: Call,
  selection: FlightSelection,
  verdict: SQL<string>,
): Promise<BulkOutcome> {
  const rows = await call.db
    .select({ verdict, flights: count() })
    .from(flights)
    .where(selected(call, selection))
    .groupBy(sql`1`);
  const counted = (wanted: string) => rows.find((row) => row.verdict === wanted)?.flights ?? 0;
  const findBilled = () =>
    call.db
      .select()
      .from(flights)
      .where(and(selected(call, selection), sql`${verdict} = 'billed'`))
      .orderBy(...logOrder.order)
      .limit(BILLED_NAMED);
  return {
    changed: counted('changed'),
    unchanged: counted('unchanged'),
    skipped: {
      billed: counted('billed'),
      solo: counted('solo'),
      leftOperator: counted('leftOperator'),
    },
    billed: counted('billed') > 0 ? await findBilled() : [],
  };
}

export async function previewChange(call: Call, { flights: selection, changes }: BulkRequest) {
  return outcomeOf(call, selection, await verdictOn(call, changes));
}

const latestOf = ({ caller }: Call, id: string) =>
  and(eq(bulkChanges.pilotId, caller.id), eq(bulkChanges.id, id));
const sizeOfChange = sql<number>`jsonb_array_length(${bulkChanges.before})`;

/** What the flights held before a change, as a table. */
function formerValues(call: Call, id: string, changes: BulkChanges) {
  const columns = fieldsOf(changes).map((field) => `"${field}" ${flights[field].getSQLType()}`);
  const kept = sql`(select ${bulkChanges.before} from ${bulkChanges} where ${latestOf(call, id)})`;
  return sql`jsonb_to_recordset(${kept}) as former(id uuid, ${sql.raw(columns.join(', '))})`;
}

export async function changeMany(
  call: Call,
  request: BulkRequest & { id: string; expected?: number },
) {
  const { db, caller, now } = call;
  const { id, changes, expected } = request;
  const verdict = await verdictOn(call, changes);
  // The row is this pilot's lock, so a request that is sent twice is applied once.
  const [isNew] = await db
    .insert(bulkChanges)
    .values({ pilotId: caller.id, id, changes, before: [] })
    .onConflictDoUpdate({
      target: bulkChanges.pilotId,
      set: { id, changes, before: [] },
      setWhere: not(eq(bulkChanges.id, id)),
    })
    .returning({ id: bulkChanges.id });
  const outcome = await outcomeOf(call, request.flights, verdict);
  if (!isNew) {
    const { changed } = onlyRow(
      await db.select({ changed: sizeOfChange }).from(bulkChanges).where(latestOf(call, id)),
    );
    return { ...outcome, changed, unchanged: Math.max(0, outcome.unchanged - changed) };
  }

  // Locked in the order in which invoices lock them, so that the two cannot deadlock.
  const former = sql.join(
    fieldsOf(changes).map((field) => sql`${flights[field]} as ${sql.identifier(field)}`),
    sql`, `,
  );
  const locked = sql`select ${flights.id}, ${former} from ${flights}
    where ${selected(call, request.flights)} and ${verdict} = 'changed' order by ${flights.id} for update`;
  const { changed } = onlyRow(
    await db
      .update(bulkChanges)
      .set({ before: sql`(select coalesce(jsonb_agg(locked), '[]') from (${locked}) as locked)` })
      .where(latestOf(call, id))
      .returning({ changed: sizeOfChange }),
  );
  if (expected !== undefined && changed !== expected) throw new ApiError('conflict');

  await db
    .update(flights)
    .set({ ...changes, updatedAt: now.toISOString() })
    .from(formerValues(call, id, changes))
    .where(eq(flights.id, sql`former.id`));
  return { ...outcome, changed };
}

export async function undoChange(call: Call, id: string) {
  const { db, now } = call;
  const [latest] = await db
    .select({ changes: bulkChanges.changes, size: sizeOfChange })
    .from(bulkChanges)
    .where(latestOf(call, id))
    .for('update');
  if (!latest) throw new ApiError('notFound', { message: 'That change can no longer be undone' });

  const { changes, size } = latest;
  const fields = fieldsOf(changes);
  const formerOf = (field: Field) => sql`former.${sql.identifier(field)}`;
  const movedOn = fields.flatMap((field) => [
    differs(changes, field),
    and(isLocked(field), sql`${flights[field]} is distinct from ${formerOf(field)}`),
  ]);
  const restored = await db
    .update(flights)
    .set({
      ...Object.fromEntries(fields.map((field) => [field, formerOf(field)])),
      updatedAt: now.toISOString(),
    })
    .from(formerValues(call, id, changes))
    .where(
      and(
        eq(flights.id, sql`former.id`),
        not(anyOf(movedOn)),
        fields.some((field) => field in SOLO_LACKS) ? eq(flights.kind, 'tandem') : undefined,
      ),
    )
    .returning({ id: flights.id });
  await db.delete(bulkChanges).where(latestOf(call, id));
  return { restored: restored.length, kept: size - restored.length };
}
