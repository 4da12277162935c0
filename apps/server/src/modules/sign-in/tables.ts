import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../adapters/database/columns';
import { callerId, rowRights } from '../../adapters/database/rights';
import { profiles } from '../profile';

/** One row for each mail sent. Used ones stay until they expire, to count towards the limits. */
export const signInLinks = pgTable(
  'sign_in_links',
  {
    tokenHash: text().primaryKey(),
    codeHash: text().notNull(),
    email: text().notNull(),
    ipHash: text().notNull(),
    wrongCodes: integer().notNull().default(0),
    used: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email), index().on(table.ipHash), ...rowRights({})],
);

/** One row for each signed-in device. A token counts only while its row exists. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index().on(table.profileId),
    ...rowRights({ owner: sql`${table.profileId} = ${callerId}` }),
  ],
);

/** Lets a device that still holds a token learn that its account is gone, however late it asks. */
export const deletedAccounts = pgTable('deleted_accounts', { idHash: text().primaryKey() }, () =>
  rowRights({}),
);
