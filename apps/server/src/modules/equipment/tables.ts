import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { EQUIPMENT_TYPES } from '@tandem/core/api/equipment';
import { instant } from '../../adapters/database/columns';
import { callerId, callerIsAdminOf, rowRights } from '../../adapters/database/rights';
import { operators, sharedWithCaller } from '../operators';
import { profiles } from '../profile';

export const equipment = pgTable(
  'equipment',
  {
    id: uuid().primaryKey(),
    ownerId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    operatorId: uuid().references(() => operators.id),
    type: text({ enum: EQUIPMENT_TYPES }).notNull(),
    make: text().notNull(),
    model: text().notNull().default(''),
    serial: text().notNull().default(''),
    lastInspection: date(),
    nextInspection: date(),
    retired: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.operatorId),
    ...rowRights({
      owner: sql`${table.ownerId} = ${callerId} or ${callerIsAdminOf(table.operatorId)}`,
      reader: sharedWithCaller(table),
    }),
  ],
);
