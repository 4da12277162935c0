import { is, sql, type SQL } from 'drizzle-orm';
import { PgCustomColumn, PgNumeric, type PgColumn } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/** As JSON values, an amount would be a float, and an instant would be spelled another way. */
const isSentAsText = (field: unknown) => is(field, PgNumeric) || is(field, PgCustomColumn);

/**
 * Selects up to 50 fields as one JSON cell, for queries of hundreds of rows. The driver and Drizzle
 * decode cell by cell, which holds the main thread five times as long. An amount that is worked
 * out, and so is no column, must be cast to text.
 */
export function inOneCell<Fields extends Record<string, PgColumn | SQL>>(fields: Fields) {
  const entries = Object.entries(fields);
  const pairs = entries.map(
    ([name, field]) =>
      sql`${sql.raw(`'${name}'`)}, ${isSentAsText(field) ? sql`${field}::text` : field}`,
  );
  const decoded = entries.flatMap(([name, field]) =>
    is(field, PgCustomColumn) ? { name, column: field } : [],
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`.mapWith(
    (row: Record<string, unknown>) => {
      for (const { name, column } of decoded) row[name] &&= column.mapFromDriverValue(row[name]);
      return row as SelectResultFields<Fields>;
    },
  );
}
