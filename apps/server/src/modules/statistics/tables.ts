import { sql } from 'drizzle-orm';
import { bigint, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { callerId, callerIsAdminOf, rowRights } from '../../adapters/database/rights';

/**
 * Running sums of flights, which triggers on that table keep in the same transaction. Writers never
 * wait for each other here, so a sum may be spread over several rows: always add them up.
 */
export const flightSums = pgTable(
  'flight_sums',
  {
    /** A pilot, whose revenue is their earnings, or an operator, whose revenue is the prices. */
    scopeId: uuid().notNull(),
    span: text({ enum: ['day', 'month'] }).notNull(),
    /** `tandem` is kept by day alone, and `pilot` for operators alone. */
    part: text({ enum: ['tandem', 'solo', 'source', 'pilot'] }).notNull(),
    /** The first day of the span. */
    date: date().notNull(),
    /** Which source or pilot. Empty for the other parts, and for deleted accounts. */
    key: text().notNull(),
    flights: integer().notNull(),
    cents: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    index('flight_sums_in_order').on(
      table.scopeId,
      table.span,
      table.part,
      table.date,
      table.key,
      table.flights,
      table.cents,
    ),
    ...rowRights({
      reader: sql`${table.scopeId} = ${callerId} or ${callerIsAdminOf(table.scopeId)}`,
    }),
  ],
);
