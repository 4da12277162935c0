import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { EQUIPMENT_TYPES } from '@tandem/core/api/equipment';
import { instant } from '../../adapters/database/columns';
import {
  callerId,
  callerIsAdminOf,
  callerIsMemberOf,
  rowRights,
} from '../../adapters/database/rights';
import { operators, sharedWithCaller } from '../operators';
import { profiles } from '../profile';

export const equipment = pgTable(
  'equipment',
  {
    id: uuid().primaryKey(),
    /** Null when the operator owns it, and once its owner's account is deleted. */
    ownerId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    operatorId: uuid().references(() => operators.id),
    type: text({ enum: EQUIPMENT_TYPES }).notNull(),
    make: text().notNull(),
    model: text().notNull().default(''),
    serial: text().notNull().default(''),
    lastInspection: date(),
    nextInspection: date(),
    retired: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.operatorId),
    ...rowRights({
      owner: sql`${table.ownerId} = ${callerId} or ${callerIsAdminOf(table.operatorId)}`,
      reader: sql`${table.id} in (select equipment_id from fleet_history)`,
    }),
  ],
);

/** Every fleet that an item is or was in, whose members' flights go on naming it. */
export const fleetHistory = pgTable(
  'fleet_history',
  {
    operatorId: uuid()
      .notNull()
      .references(() => operators.id),
    equipmentId: uuid()
      .notNull()
      .references(() => equipment.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.operatorId, table.equipmentId] }),
    index().on(table.equipmentId),
    ...rowRights({ owner: callerIsMemberOf(table.operatorId), reader: sharedWithCaller(table) }),
  ],
);
