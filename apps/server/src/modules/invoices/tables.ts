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
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  INVOICE_EVENTS,
  INVOICE_STATUSES,
  VAT_TREATMENTS,
  type AnnexFlight,
  type InvoiceLine,
  type Issuer,
  type UsualLine,
  type Wording,
} from '@tandem/core/api/invoices';
import type { Address } from '@tandem/core/fields';
import { instant, money } from '../../adapters/database/columns';
import { callerId, callerIsAdminOf, rowRights } from '../../adapters/database/rights';
import { operators } from '../operators';
import { profiles } from '../profile';

/** Who is billed, and on what terms. */
const recipientColumns = () => ({
  recipientName: text().notNull(),
  recipientAddress: jsonb().$type<Address>(),
  recipientVatId: text(),
  recipientTaxNumber: text(),
  recipientEmail: text(),
  /** Null while it follows the issuer's details. An issued invoice has the one that applied. */
  vatTreatment: text({ enum: VAT_TREATMENTS }),
  exemptionGround: text(),
  vatRate: numeric().notNull(),
  pricesIncludeVat: boolean().notNull(),
  paymentDays: integer(),
});

const issuedByCaller = (invoice: Record<'pilotId' | 'operatorId', SQLWrapper>) =>
  sql`${invoice.pilotId} = ${callerId} or ${callerIsAdminOf(invoice.operatorId)}`;

/**
 * Triggers refuse changes to an issued invoice, its lines and its history. A migration that fills a
 * new column takes the role `tandem_system` and sets `tandem.amending` to `on`.
 */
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

    ...recipientColumns(),
    recipientOperatorId: uuid().references(() => operators.id),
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
    wording: jsonb().$type<Wording>(),
    reference: text(),
    paymentPurpose: text(),
    /** Null when there is nothing to pay. */
    upnPayload: text(),
    sepaPayload: text(),

    paidOn: date(),
    voidedOn: date(),
    voidReason: text(),
    /** In the series of the year of `voidedOn`. Version 1 numbered no cancellations. */
    cancellationSequence: integer(),
  },
  (table) => [
    uniqueIndex().on(table.pilotId, table.year, table.sequence),
    uniqueIndex().on(table.operatorId, table.year, table.sequence),
    index().on(table.pilotId, table.listedAt, table.id),
    index().on(table.operatorId, table.listedAt, table.id),
    index().on(table.recipientOperatorId, table.listedAt, table.id),
    index()
      .on(table.replacesId)
      .where(sql`replaces_id is not null`),
    uniqueIndex('cancellation_numbers')
      .on(
        sql`coalesce(pilot_id, operator_id)`,
        sql`extract(year from voided_on)`,
        table.cancellationSequence,
      )
      .where(sql`cancellation_sequence is not null`),
    check('one_issuer', sql`pilot_id is null or operator_id is null`),
    check(
      'complete_once_issued',
      sql`status = 'draft' or num_nulls(year, sequence, issue_date, due_date, service_from, service_to, issuer, net_total, vat_total, gross_total, vat_treatment, wording, reference, payment_purpose) = 0`,
    ),
    ...rowRights({
      owner: issuedByCaller(table),
      reader: sql`${table.status} <> 'draft' and ${callerIsAdminOf(table.recipientOperatorId)}`,
    }),
  ],
);

export type StoredInvoice = typeof invoices.$inferSelect;

const partOfInvoice = () =>
  uuid()
    .notNull()
    .references(() => invoices.id, { onDelete: 'cascade' });

const seesInvoice = (invoiceId: SQLWrapper, condition = sql`true`) =>
  sql`exists (select from invoices i where i.id = ${invoiceId} and (${condition}))`;

const ownsInvoice = (invoiceId: SQLWrapper) =>
  seesInvoice(
    invoiceId,
    issuedByCaller({ pilotId: sql`i.pilot_id`, operatorId: sql`i.operator_id` }),
  );

export const invoiceLines = pgTable(
  'invoice_lines',
  {
    id: uuid().primaryKey(),
    invoiceId: partOfInvoice(),
    position: integer().notNull(),
    description: text().notNull(),
    qty: numeric().notNull(),
    unitPrice: money().notNull(),
    discount: boolean().notNull().default(false),
    siteName: text(),
    /** A copy, which outlives the flights themselves. */
    flights: jsonb().$type<AnnexFlight[]>().notNull(),
    /** Set at issue. */
    amounts: jsonb().$type<Pick<InvoiceLine, 'netPrice' | 'net' | 'vat' | 'gross'>>(),
  },
  (table) => [
    index().on(table.invoiceId, table.position),
    ...rowRights({ owner: ownsInvoice(table.invoiceId), reader: seesInvoice(table.invoiceId) }),
  ],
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
    ...rowRights({ owner: ownsInvoice(table.invoiceId) }),
  ],
);

/** What an issuer's next invoice to a recipient starts from. Each issue brings it up to date. */
export const invoiceRecipients = pgTable(
  'invoice_recipients',
  {
    /** A pilot or an operator. */
    issuerId: uuid().notNull(),
    /** The recipient operator's id, or else the name in lower case. */
    key: text().notNull(),
    ...recipientColumns(),
    recipientOperatorId: uuid(),
    /** A choice between VAT and none lapses when this changes. */
    issuerWasVatPayer: boolean().notNull(),
    usualLines: jsonb().$type<UsualLine[]>().notNull(),
    isRegular: boolean().notNull(),
    lastBilledAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.issuerId, table.key] }),
    ...rowRights({
      owner: issuedByCaller({ pilotId: table.issuerId, operatorId: table.issuerId }),
    }),
  ],
);
