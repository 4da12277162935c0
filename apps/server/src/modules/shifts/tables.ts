import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { PASSENGER_SOURCES } from '@tandem/core/api/flights';
import { RESERVATION_STATUSES } from '@tandem/core/api/reservations';
import { instant } from '../../adapters/database/columns';
import {
  callerId,
  callerIsAdminOf,
  callerIsMemberOf,
  rowRights,
} from '../../adapters/database/rights';
import { operators } from '../operators';
import { profiles } from '../profile';
import { sites } from '../sites';

export const shifts = pgTable(
  'shifts',
  {
    id: uuid().primaryKey(),
    operatorId: uuid()
      .notNull()
      .references(() => operators.id),
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    date: date().notNull(),
    startTime: text().notNull(),
    endTime: text().notNull(),
    /** The same two times as instants, by the site's timezone. */
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    places: integer().notNull(),
    note: text().notNull().default(''),
    cancelled: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.operatorId, table.date),
    index().on(table.operatorId, table.endsAt),
    index().on(table.siteId),
    ...rowRights({
      owner: callerIsAdminOf(table.operatorId),
      reader: callerIsMemberOf(table.operatorId),
    }),
  ],
);

/** Written by the system only, under the shift's lock. */
export const shiftClaims = pgTable(
  'shift_claims',
  {
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    pilotId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    claimedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.shiftId, table.pilotId] }),
    index().on(table.pilotId),
    ...rowRights({ reader: sql`${table.pilotId} = ${callerId}` }),
  ],
);

/** Here, since a shift shows its reservations and lets them go. Their own module takes them in. */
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
    note: text().notNull().default(''),
    status: text({ enum: RESERVATION_STATUSES }).notNull().default('new'),
    shiftId: uuid().references(() => shifts.id),
  },
  (table) => [
    index().on(table.operatorId, table.date, table.slot, table.id),
    index().on(table.shiftId),
    ...rowRights({ owner: callerIsAdminOf(table.operatorId) }),
  ],
);

/** Kept until its pilot dismisses it, so that a phone that was off misses nothing. */
export const pushMessages = pgTable(
  'push_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    pilotId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    shiftId: uuid().references(() => shifts.id),
    title: text().notNull(),
    body: text().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [
    index().on(table.pilotId),
    ...rowRights({ owner: sql`${table.pilotId} = ${callerId}` }),
  ],
);
