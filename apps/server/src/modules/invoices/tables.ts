import { sql, type SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  INVOICE_EVENTS,
  INVOICE_STATUSES,
  type AnnexFlight,
  type Issuer,
} from '@tandem/core/api/invoices';
import type { Address } from '@tandem/core/fields';
import { instant, money } from '../../adapters/database/columns';
import { callerId, callerIsAdminOf, rowRights } from '../../adapters/database/rights';
import { operators } from '../operators';
import { profiles } from '../profile';

/** Triggers in `0003_frozen_invoices.sql` refuse changes to all three tables after issue. */
export const invoices = pgTable(
  'invoices',
  {
    id: uuid().primaryKey(),
    /** One of these two is the issuer. Neither is set once the pilot's account is deleted. */
    pilotId: uuid().references(() => profiles.id),
    operatorId: uuid().references(() => operators.id),
    status: text({ enum: INVOICE_STATUSES }).notNull().default('draft'),
    /** When a draft was last saved, and then when it was issued. */
    listedAt: instant().notNull(),

    recipientName: text().notNull(),
    recipientAddress: jsonb().$type<Address>(),
    recipientVatId: text(),
    recipientOperatorId: uuid().references(() => operators.id),
    vatRate: numeric().notNull(),
    pricesIncludeVat: boolean().notNull(),
    serviceFrom: date(),
    serviceTo: date(),
    dueDate: date(),
    note: text().notNull(),
    replacesId: uuid(),
    replacesNumber: text(),

    // Set at issue. Until then they follow the issuer's present details.
    year: integer(),
    sequence: integer(),
    issueDate: date(),
    issuer: jsonb().$type<Issuer>(),
    netTotal: money(),
    vatTotal: money(),
    grossTotal: money(),

    paidOn: date(),
    voidedOn: date(),
    voidReason: text(),
  },
  (table) => [
    uniqueIndex().on(table.pilotId, table.year, table.sequence),
    uniqueIndex().on(table.operatorId, table.year, table.sequence),
    index().on(table.pilotId, table.listedAt, table.id),
    index().on(table.operatorId, table.listedAt, table.id),
    index().on(table.recipientOperatorId),
    check('one_issuer', sql`pilot_id is null or operator_id is null`),
    check(
      'complete_once_issued',
      sql`status = 'draft' or num_nulls(year, sequence, issue_date, due_date, service_from, service_to, issuer, net_total, vat_total, gross_total) = 0`,
    ),
    ...rowRights({
      owner: sql`${table.pilotId} = ${callerId} or ${callerIsAdminOf(table.operatorId)}`,
    }),
  ],
);

export type StoredInvoice = typeof invoices.$inferSelect;

const partOfInvoice = () =>
  uuid()
    .notNull()
    .references(() => invoices.id, { onDelete: 'cascade' });

const rightsOfInvoice = (invoiceId: SQLWrapper) =>
  rowRights({ owner: sql`exists (select from invoices i where i.id = ${invoiceId})` });

export const invoiceLines = pgTable(
  'invoice_lines',
  {
    id: uuid().primaryKey(),
    invoiceId: partOfInvoice(),
    position: integer().notNull(),
    description: text().notNull(),
    qty: numeric().notNull(),
    unitPrice: money().notNull(),
    siteName: text(),
    /** A copy, which outlives the flights themselves. */
    flights: jsonb().$type<AnnexFlight[]>().notNull(),
  },
  (table) => [index().on(table.invoiceId, table.position), ...rightsOfInvoice(table.invoiceId)],
);

export type StoredLine = typeof invoiceLines.$inferSelect;

export const invoiceEvents = pgTable(
  'invoice_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    invoiceId: partOfInvoice(),
    kind: text({ enum: INVOICE_EVENTS }).notNull(),
    at: instant().notNull(),
    actorId: uuid().references(() => profiles.id),
    actorName: text(),
    paidOn: date(),
  },
  (table) => [
    index().on(table.invoiceId),
    index().on(table.actorId),
    ...rightsOfInvoice(table.invoiceId),
  ],
);
