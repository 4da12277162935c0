import { and, count, eq, gt, not, or, sql, type SQL } from 'drizzle-orm';
import type {
  BulkChanges,
  BulkOutcome,
  BulkRequest,
  FlightSelection,
  SkipReason,
} from '@tandem/core/api/flights-bulk';
import { LOCKED_BY, SOLO_LACKS } from '@tandem/core/flights';
import type { Call } from '../../call';
import { logOrder, matching } from './queries';
import { findReferences } from './references';
import { flights } from './tables';

const BILLED_NAMED = 20;

export type Field = keyof BulkChanges;

export const fieldsOf = (changes: BulkChanges) => Object.keys(changes) as Field[];
export const anyOf = (conditions: (SQL | undefined)[]) => or(sql`false`, ...conditions) as SQL;
const among = (ids: string[]) => sql`${flights.id} = any(${sql.param(ids)}::uuid[])`;

export function selected(call: Call, selection: FlightSelection) {
  if ('ids' in selection) return and(matching(call, {}), among(selection.ids));
  return and(matching(call, selection.filter), selection.except && not(among(selection.except)));
}

const differs = (changes: BulkChanges, field: Field) =>
  sql`${flights[field]} is distinct from ${changes[field]}`;

/** Core's `lockedFields`, for many flights. One on the pilot's own invoice was not billed elsewhere. */
export function isLocked(field: Field): SQL {
  const lines = (['invoiceLineId', 'operatorInvoiceLineId'] as const).filter(
    (line) =>
      LOCKED_BY[line].some((name) => name === field) ||
      (line === 'invoiceLineId' && field === 'billedElsewhere'),
  );
  return anyOf(lines.map((line) => sql`${flights[line]} is not null`));
}

/** What becomes of each flight. */
export async function verdictOn(call: Call, changes: BulkChanges) {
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

export async function outcomeOf(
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
