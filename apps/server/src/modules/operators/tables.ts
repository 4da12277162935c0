import { sql, type SQLWrapper } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ROLES } from '@tandem/core/api/operators';
import { instant, issuerColumns, money } from '../../adapters/database/columns';
import {
  callerEmail,
  callerId,
  callerIsAdminOf,
  callerIsMemberOf,
  rowRights,
} from '../../adapters/database/rights';
import { profiles } from '../profile';

/** Companies, and the private contacts that pilots keep for companies that do not use the app. */
export const operators = pgTable(
  'operators',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    timezone: text().notNull(),
    ...issuerColumns(),
    /** Set on a private contact, which only this pilot sees. */
    contactOwnerId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    usualFee: money(),
    /** A contact that was put away, or a company that closed. */
    archived: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.contactOwnerId),
    ...rowRights({
      owner: sql`${table.contactOwnerId} = ${callerId} or ${callerIsAdminOf(table.id)}`,
      reader: sql`exists (select from memberships m where m.operator_id = ${table.id} and m.email = ${callerEmail})`,
    }),
  ],
);

/** Keyed by address, since an invitation may come before the account. Written by the system only. */
export const memberships = pgTable(
  'memberships',
  {
    /** Names a member in a URL, where an address would reach the logs. */
    id: uuid().notNull().unique().defaultRandom(),
    operatorId: uuid()
      .notNull()
      .references(() => operators.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    /** Set on accepting. */
    userId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    role: text({ enum: ROLES }).notNull(),
    status: text({ enum: ['invited', 'active', 'removed'] }).notNull(),
    /** When an active membership last ended. */
    endedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.operatorId, table.email] }),
    index().on(table.userId),
    index().on(table.email),
    ...rowRights({
      reader: sql`${table.userId} = ${callerId} or ${table.email} = ${callerEmail} or ${callerIsMemberOf(table.operatorId)}`,
    }),
  ],
);

export type Membership = typeof memberships.$inferSelect;

/** Members see what their operator shares. Former members keep what their flights may refer to. */
export function sharedWithCaller(row: { operatorId: SQLWrapper; createdAt: SQLWrapper }) {
  return sql`${callerIsMemberOf(row.operatorId)} or exists (select from memberships m where m.operator_id = ${row.operatorId} and m.user_id = ${callerId} and m.ended_at >= ${row.createdAt})`;
}
