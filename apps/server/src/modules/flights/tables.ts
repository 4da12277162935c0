import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  CONDITIONS,
  FLIGHT_KINDS,
  PASSENGER_SOURCES,
  PAYMENT_METHODS,
  WEATHER_FIELDS,
} from '@tandem/core/api/flights';
import type { BulkChanges } from '@tandem/core/api/flights-bulk';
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
    kind: text({ enum: FLIGHT_KINDS }).notNull().default('tandem'),
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    operatorId: uuid().references(() => operators.id),
    startAt: instant().notNull(),
    timeKnown: boolean().notNull().default(true),
    timezone: text().notNull(),
    localDate: date().notNull(),
    durationMin: integer(),
    passengerName: text().notNull(),
    /** The name without case or accents, which databases do not fold alike. */
    passengerSearch: text().notNull(),
    passengerPhone: text(),
    passengerSource: text({ enum: PASSENGER_SOURCES }),
    price: money(),
    pilotFee: money(),
    paymentMethod: text({ enum: PAYMENT_METHODS }),
    billedElsewhere: boolean().notNull().default(false),
    conditions: text({ enum: CONDITIONS }),
    windKmh: doublePrecision(),
    windDirDeg: integer(),
    tempC: doublePrecision(),
    weatherEstimated: boolean().notNull(),
    typedWeather: text({ enum: WEATHER_FIELDS }).array().notNull().default([]),
    wingId: uuid().references(() => equipment.id, { onDelete: 'set null' }),
    harnessId: uuid().references(() => equipment.id, { onDelete: 'set null' }),
    notes: text().notNull(),
    invoiceLineId: uuid(),
    operatorInvoiceLineId: uuid(),
    reviewAskedAt: instant(),
    importId: uuid(),
    /** A digest of what its row said, by which the row is known again after the flight is edited. */
    importKey: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('flights_of_pilot').on(table.pilotId, table.localDate, table.startAt, table.id),
    index().on(table.siteId, table.localDate, table.startAt, table.id),
    index().on(table.operatorId, table.localDate, table.startAt, table.id),
    // A flight leaves it once billed, so finding what an operator has yet to bill reads no other.
    index('flights_for_operator_to_bill')
      .on(table.operatorId, table.localDate, table.price, table.invoiceLineId)
      .where(
        sql`operator_id is not null and payment_method = 'invoice' and operator_invoice_line_id is null and import_id is null`,
      ),
    index('flights_for_pilot_to_bill')
      .on(table.pilotId, table.operatorId, table.localDate, table.price, table.pilotFee)
      .where(
        sql`invoice_line_id is null and not billed_elsewhere and kind = 'tandem' and (operator_id is not null or payment_method = 'invoice')`,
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

/** The pilot's latest change of many flights, with what each held before, so that it can be undone. */
export const bulkChanges = pgTable(
  'bulk_changes',
  {
    pilotId: uuid()
      .primaryKey()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    changes: jsonb().$type<BulkChanges>().notNull(),
    before: jsonb().$type<{ id: string }[]>().notNull(),
  },
  (table) => rowRights({ owner: sql`${table.pilotId} = ${callerId}` }),
);
