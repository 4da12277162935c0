import {
  and,
  eq,
  sql,
  type InferInsertModel,
  type InferSelectModel,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { ApiError } from '@tandem/core/api/errors';
import type { Db } from './connection';

type TableWithId = PgTable & { id: PgColumn };

/** A row that the caller may not see is as absent as one that does not exist. */
export function onlyRow<Found>([row]: Found[]): Found {
  if (!row) throw new ApiError('notFound');
  return row;
}

/** A create sent twice is one row. `isOwn` tells a repeat from someone else's use of the id. */
export async function insertOnce<Table extends TableWithId>(
  db: Db,
  table: Table,
  values: InferInsertModel<Table> & { id: string },
  isOwn: SQL | undefined,
): Promise<InferSelectModel<Table>> {
  const target: TableWithId = table;
  const [inserted] = await db
    .insert(target)
    .values(values)
    .onConflictDoNothing({ target: table.id })
    .returning();
  const [row] = inserted
    ? [inserted]
    : await db
        .select()
        .from(target)
        .where(and(eq(table.id, values.id), isOwn));
  if (!row) throw new ApiError('idTaken');
  return row as InferSelectModel<Table>;
}

/** Changes a row that the caller may change. `changes` may be empty. */
export async function updateById<Table extends TableWithId>(
  db: Db,
  table: Table,
  id: string,
  changes: Partial<InferInsertModel<Table>>,
): Promise<InferSelectModel<Table>> {
  const target: TableWithId = table;
  const rows = await db
    .update(target)
    .set({ ...changes, id })
    .where(eq(table.id, id))
    .returning();
  return onlyRow(rows) as InferSelectModel<Table>;
}

/** A list that is short enough to need no second page. */
export function wholeList<Item>(items: Item[]) {
  return { items, nextCursor: null };
}

/** `IN` a subquery, in a form that still uses the column's index inside an `OR`. */
export function anyOf(column: PgColumn, subquery: SQLWrapper): SQL {
  return sql`${column} = any(array${subquery})`;
}

/**
 * For one step of many. Told how many ids there are, the planner would also read the index that a
 * policy names, and so the caller's whole list in each step.
 */
export function byKeys(column: PgColumn, ids: string[]): SQL {
  return anyOf(column, sql`(select unnest(${sql.param(ids)}::uuid[]))`);
}
