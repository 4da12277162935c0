import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { CONDITIONS, PASSENGER_SOURCES, PAYMENT_METHODS } from '@tandem/core/api/flights';
import { instant, money } from '../../adapters/database/columns';
import { callerId, callerIsAdminOf, rowRights } from '../../adapters/database/rights';
import { equipment } from '../equipment';
import { operators } from '../operators';
import { profiles } from '../profile';
import { sites } from '../sites';

export const flights = pgTable(
  'flights',
  {
    id: uuid().primaryKey(),
    /** Null on an operator's flight once its pilot's account is deleted. */
    pilotId: uuid().references(() => profiles.id),
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    operatorId: uuid().references(() => operators.id),
    startAt: instant().notNull(),
    timezone: text().notNull(),
    localDate: date().notNull(),
    durationMin: integer().notNull(),
    passengerName: text().notNull(),
    /** The name without case or accents, which databases do not fold alike. */
    passengerSearch: text().notNull(),
    passengerPhone: text(),
    passengerSource: text({ enum: PASSENGER_SOURCES }).notNull(),
    price: money().notNull(),
    pilotFee: money(),
    paymentMethod: text({ enum: PAYMENT_METHODS }).notNull(),
    conditions: text({ enum: CONDITIONS }).notNull(),
    windKmh: doublePrecision(),
    windDirDeg: integer(),
    tempC: doublePrecision(),
    weatherEstimated: boolean().notNull(),
    wingId: uuid().references(() => equipment.id, { onDelete: 'set null' }),
    harnessId: uuid().references(() => equipment.id, { onDelete: 'set null' }),
    notes: text().notNull(),
    invoiceLineId: uuid(),
    operatorInvoiceLineId: uuid(),
    reviewAskedAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    // The columns after the log's order let statistics read the index alone.
    index('flights_of_pilot').on(
      table.pilotId,
      table.localDate,
      table.startAt,
      table.id,
      table.operatorId,
      table.passengerSource,
      table.price,
      table.pilotFee,
    ),
    index().on(table.siteId, table.localDate, table.startAt, table.id),
    index().on(table.operatorId, table.localDate, table.startAt, table.id),
    // A flight leaves it once billed, so finding what an operator has yet to bill reads no other.
    index('flights_for_operator_to_bill')
      .on(table.operatorId, table.localDate, table.price, table.invoiceLineId)
      .where(
        sql`operator_id is not null and payment_method = 'invoice' and operator_invoice_line_id is null`,
      ),
    // Without these, deleting one item of equipment would read every pilot's flights twice.
    index().on(table.wingId),
    index().on(table.harnessId),
    ...rowRights({
      owner: sql`${table.pilotId} = ${callerId}`,
      reader: callerIsAdminOf(table.operatorId),
    }),
  ],
);

/** Keeps a phone that replays its queue from bringing a deleted flight back. */
export const deletedFlights = pgTable(
  'deleted_flights',
  {
    pilotId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.pilotId, table.id] }),
    ...rowRights({ owner: sql`${table.pilotId} = ${callerId}` }),
  ],
);
