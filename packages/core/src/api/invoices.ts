import { z } from 'zod';
import { CSV_DIALECTS } from '../csv';
import { isoDate } from '../dates';
import { id, text } from '../fields';
import { byId, endpoint, pageOf, pageQuery } from './endpoint';
import { PASSENGER_SOURCES } from './flights';
import {
  draftChanges,
  draftFee,
  draftFields,
  flightFees,
  issueOptions,
  payment,
  voiding,
} from './invoice-inputs';
import {
  invoice,
  INVOICE_STATUSES,
  listedInvoice,
  overview,
  periodSummary,
  unbilledFlight,
} from './invoice-replies';

export * from './invoice-inputs';
export * from './invoice-replies';

/** An operator that the caller is an admin of. Left out, the issuer is the caller. */
const ofIssuer = z.object({ issuerId: id.optional() });

const days = z.object({ from: isoDate.optional(), to: isoDate.optional() });

const listFilter = pageQuery.extend({
  /** `issued` is unpaid: it leaves out an invoice with nothing to pay. */
  status: z.enum([...INVOICE_STATUSES, 'overdue']).optional(),
  /** Only the invoice with this line, which is how a billed flight names its invoice. */
  lineId: id.optional(),
});
export type InvoiceFilter = z.output<typeof listFilter>;

const unbilledQuery = ofIssuer.extend({
  ...days.shape,
  recipientOperatorId: id.optional(),
  only: z.literal('suggested').optional(),
  /** Only flights that this draft or void invoice lists. */
  invoiceId: id.optional(),
  pilotId: id.optional(),
  passengerSource: z.enum(PASSENGER_SOURCES).optional(),
  /** Any part of the name. */
  passenger: text(200).optional(),
  cursor: pageQuery.shape.cursor,
});
export type UnbilledQuery = z.output<typeof unbilledQuery>;

/** Invoices count on the day of issue, and cancellations on the day of voiding. */
const periodQuery = ofIssuer
  .extend(days.shape)
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day is before the first',
  });
export type Period = z.output<typeof days>;

const oneInvoice = { access: 'signedIn', params: byId, reply: invoice } as const;

/** Writes need a plan: the pilot's own, or for an operator's invoice any of its admins'. */
export const invoicesApi = {
  list: endpoint({
    method: 'GET',
    path: '/invoices',
    summary: "An issuer's invoices, latest first",
    access: 'signedIn',
    query: listFilter.extend(ofIssuer.shape),
    reply: pageOf(listedInvoice),
  }),
  received: endpoint({
    method: 'GET',
    path: '/invoices/received',
    summary: 'The invoices that pilots issued to an operator, latest first. For its admins',
    access: 'signedIn',
    query: listFilter.extend({ operatorId: id }),
    reply: pageOf(listedInvoice),
  }),
  overview: endpoint({
    method: 'GET',
    path: '/invoices/overview',
    summary: 'What an issuer is owed, has yet to bill, and has billed before',
    access: 'signedIn',
    query: ofIssuer,
    reply: overview,
  }),
  unbilledFlights: endpoint({
    method: 'GET',
    path: '/invoices/unbilled-flights',
    summary: 'The flights that may go on an invoice to this recipient, newest first',
    access: 'signedIn',
    query: unbilledQuery,
    reply: pageOf(unbilledFlight),
  }),
  setFlightFees: endpoint({
    method: 'PUT',
    path: '/invoices/unbilled-flights/pilot-fee',
    summary: "Give one fee to the caller's unbilled flights for an operator, and price them again",
    access: 'entry',
    body: flightFees,
    reply: pageOf(unbilledFlight),
  }),
  create: endpoint({
    method: 'POST',
    path: '/invoices',
    summary: 'Make a draft. It takes no number and reserves no flight',
    access: 'signedIn',
    body: draftFields.extend({ id, ...ofIssuer.shape }),
    reply: invoice,
  }),
  get: endpoint({
    method: 'GET',
    path: '/invoices/:id',
    summary: 'One invoice with its lines, history and payment codes',
    ...oneInvoice,
  }),
  replace: endpoint({
    method: 'PUT',
    path: '/invoices/:id',
    summary: "Replace a draft's content",
    body: draftFields,
    ...oneInvoice,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/invoices/:id',
    summary: 'Change the given fields of a draft',
    body: draftChanges,
    ...oneInvoice,
  }),
  setFee: endpoint({
    method: 'PUT',
    path: '/invoices/:id/pilot-fee',
    summary: "Give a pilot fee to a draft's line, or to its flights with none, in the logbook too",
    body: draftFee,
    ...oneInvoice,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/invoices/:id',
    summary: 'Delete a draft, in read-only too',
    access: 'signedIn',
    params: byId,
  }),
  issue: endpoint({
    method: 'POST',
    path: '/invoices/:id/issue',
    summary: 'Number and freeze a draft, and bill its flights. Sent again, it answers the same',
    query: issueOptions,
    ...oneInvoice,
  }),
  markPaid: endpoint({
    method: 'PUT',
    path: '/invoices/:id/payment',
    summary: 'Record the day on which an invoice was paid',
    body: payment,
    ...oneInvoice,
  }),
  undoPayment: endpoint({
    method: 'DELETE',
    path: '/invoices/:id/payment',
    summary: 'Make a paid invoice unpaid again',
    ...oneInvoice,
  }),
  void: endpoint({
    method: 'POST',
    path: '/invoices/:id/void',
    summary: 'Void an invoice for good. It frees its flights and gets a numbered cancellation',
    body: voiding,
    ...oneInvoice,
  }),
  eslog: endpoint({
    method: 'GET',
    path: '/invoices/:id/eslog.xml',
    summary: 'An issued invoice, or its cancellation, as e-SLOG 2.0',
    access: 'signedIn',
    params: byId,
    query: z.object({ cancellation: z.stringbool().optional() }),
    download: 'application/xml',
  }),
  periodSummary: endpoint({
    method: 'GET',
    path: '/invoices/period/summary',
    summary: "The counts and sums of a period's invoices and cancellations",
    access: 'signedIn',
    query: periodQuery,
    reply: periodSummary,
  }),
  ofPeriod: endpoint({
    method: 'GET',
    path: '/invoices/period',
    summary: 'The invoices that were issued or voided in a period, whole, and at most 50 a page',
    access: 'signedIn',
    query: periodQuery.safeExtend(pageQuery.shape),
    reply: pageOf(invoice),
  }),
  exportPeriod: endpoint({
    method: 'GET',
    path: '/invoices/export.zip',
    summary: 'For the accountant: the register as CSV, and each document as e-SLOG',
    access: 'signedIn',
    query: periodQuery.safeExtend({ dialect: z.enum(CSV_DIALECTS).default('comma') }),
    download: 'application/zip',
  }),
};
