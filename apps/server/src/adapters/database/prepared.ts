import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './connection';

export function oncePer<Key extends object, Made>(make: (key: Key) => Made): (key: Key) => Made {
  const made = new WeakMap<Key, Made>();
  return (key) => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key) as Made;
  };
}

/** For the calls made most: Drizzle builds the query, and PostgreSQL plans it, once a connection. */
export const statement = <Prepared>(prepare: (db: Db) => Prepared) => oncePer(prepare);

/** `IN` the list of ids that is given as `ids` when the statement runs. */
export function inIds(column: PgColumn): SQL {
  return sql`${column} = any(${sql.placeholder('ids')}::uuid[])`;
}

/** Any number of whole rows from one JSON parameter, `rows`, for `insert().select()`. */
export function rowsFromJson(table: PgTable): SQL {
  const columns = Object.entries(getTableColumns(table))
    .map(([key, column]) => `"${key}" ${column.getSQLType()}`)
    .join(', ');
  return sql`select * from json_to_recordset(${sql.placeholder('rows')}::text::json) as given(${sql.raw(columns)})`;
}
