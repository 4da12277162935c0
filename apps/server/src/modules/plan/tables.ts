import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { BILLING_PERIODS } from '@tandem/core/plan';
import { instant } from '../../adapters/database/columns';
import { rowRights } from '../../adapters/database/rights';
import { profiles } from '../profile';

/** One row for each receipt taken, so that none counts twice. Written by the system only. */
export const purchases = pgTable(
  'purchases',
  {
    id: text().primaryKey(),
    /** Null once the account is deleted, while its receipt stays spent. */
    pilotId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    period: text({ enum: BILLING_PERIODS }).notNull(),
    redeemedAt: instant().notNull(),
  },
  (table) => [index().on(table.pilotId), ...rowRights({})],
);
