import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { PASSENGER_SOURCES } from '@tandem/core/api/flights';
import { RESERVATION_STATUSES } from '@tandem/core/api/reservations';
import { callerIsAdminOf, rowRights } from '../../adapters/database/rights';
import { operators } from '../operators';
import { shifts } from '../shifts';

export const reservations = pgTable(
  'reservations',
  {
    id: uuid().primaryKey(),
    operatorId: uuid()
      .notNull()
      .references(() => operators.id),
    name: text().notNull(),
    phone: text().notNull(),
    date: date().notNull(),
    slot: text().notNull(),
    groupSize: integer().notNull(),
    source: text({ enum: PASSENGER_SOURCES }).notNull(),
    status: text({ enum: RESERVATION_STATUSES }).notNull().default('new'),
    shiftId: uuid().references(() => shifts.id),
  },
  (table) => [
    index().on(table.operatorId, table.date, table.slot, table.id),
    index().on(table.shiftId),
    ...rowRights({ owner: callerIsAdminOf(table.operatorId) }),
  ],
);
