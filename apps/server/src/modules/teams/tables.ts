import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../adapters/database/columns';
import { rowRights } from '../../adapters/database/rights';
import { operators } from '../operators';
import { profiles } from '../profile';

/** One row for each invitation mailed in the last day, to count towards the limits. */
export const invitationMails = pgTable(
  'invitation_mails',
  {
    senderId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    operatorId: uuid()
      .notNull()
      .references(() => operators.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.senderId), index().on(table.email), ...rowRights({})],
);
