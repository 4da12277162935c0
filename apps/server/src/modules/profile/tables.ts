import { sql } from 'drizzle-orm';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { HOME_TIMEZONE } from '@tandem/core/dates';
import { instant, issuerColumns, money } from '../../adapters/database/columns';
import { callerId, rowRights } from '../../adapters/database/rights';

export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    name: text().notNull().default(''),
    businessName: text(),
    timezone: text().notNull().default(HOME_TIMEZONE),
    defaultPrice: money(),
    reviewUrl: text(),
    reviewText: text(),
    openingFlights: integer().notNull().default(0),
    openingMinutes: integer().notNull().default(0),
    ...issuerColumns(),
    trialEndsAt: instant().notNull(),
    paidUntil: instant(),
  },
  (table) => rowRights({ owner: sql`${table.id} = ${callerId}` }),
);

export type StoredProfile = typeof profiles.$inferSelect;
