import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../adapters/database/columns';
import { callerId, callerIsAdminOf, rowRights } from '../../adapters/database/rights';
import { operators, sharedWithCaller } from '../operators';
import { profiles } from '../profile';

export const sites = pgTable(
  'sites',
  {
    id: uuid().primaryKey(),
    /** Null once its owner's account is deleted, while others' flights still name it. */
    ownerId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    operatorId: uuid().references(() => operators.id),
    name: text().notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    altitudeM: integer(),
    timezone: text().notNull(),
    archived: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.operatorId),
    ...rowRights({
      owner: sql`(${table.operatorId} is null and ${table.ownerId} = ${callerId}) or ${callerIsAdminOf(table.operatorId)}`,
      reader: sql`${table.ownerId} = ${callerId} or ${sharedWithCaller(table)} or ${table.id} in (select site_id from site_loans)`,
    }),
  ],
);

/** Another's site at which an operator has posted a shift. Its members see it, and fly there. */
export const siteLoans = pgTable(
  'site_loans',
  {
    operatorId: uuid()
      .notNull()
      .references(() => operators.id),
    siteId: uuid()
      .notNull()
      .references(() => sites.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.operatorId, table.siteId] }),
    index().on(table.siteId),
    ...rowRights({ owner: callerIsAdminOf(table.operatorId), reader: sharedWithCaller(table) }),
  ],
);
