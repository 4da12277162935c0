import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { IMPORT_STATES } from '@tandem/core/api/imports';
import { instant } from '../../adapters/database/columns';
import { callerId, rowRights } from '../../adapters/database/rights';
import { profiles } from '../profile';

/** What an import brought in, so that it can be undone as a whole. */
export const flightImports = pgTable(
  'flight_imports',
  {
    id: uuid().primaryKey(),
    pilotId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    fileName: text().notNull(),
    state: text({ enum: IMPORT_STATES }).notNull().default('done'),
    total: integer().notNull().default(0),
    added: integer().notNull(),
    minutes: integer().notNull(),
    /** The sites, gear and operators that it made. */
    createdIds: uuid().array().notNull(),
    /** What was taken off the profile's earlier flights on its account. */
    deductedFlights: integer().notNull().default(0),
    deductedMinutes: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.pilotId),
    uniqueIndex('one_import_at_a_time')
      .on(table.pilotId)
      .where(sql`state = 'adding'`),
    ...rowRights({ owner: sql`${table.pilotId} = ${callerId}` }),
  ],
);
