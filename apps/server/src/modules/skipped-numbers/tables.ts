import { sql } from 'drizzle-orm';
import { check, integer, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { callerId, callerIsAdminOf, rowRights } from '../../adapters/database/rights';
import { operators } from '../operators';
import { profiles } from '../profile';

/** Numbers that may be on documents which a restored backup lacks, and are not given out again. */
export const skippedNumbers = pgTable(
  'skipped_numbers',
  {
    pilotId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    operatorId: uuid().references(() => operators.id, { onDelete: 'cascade' }),
    year: integer().notNull(),
    lastInvoice: integer().notNull(),
    lastCancellation: integer().notNull(),
  },
  (table) => [
    unique().on(table.pilotId, table.operatorId, table.year).nullsNotDistinct(),
    check('one_issuer', sql`num_nulls(pilot_id, operator_id) = 1`),
    ...rowRights({
      reader: sql`${table.pilotId} = ${callerId} or ${callerIsAdminOf(table.operatorId)}`,
    }),
  ],
);
