import { z } from 'zod';
import { isoDate } from '../dates';
import { address, clearable, id, requiredText, text, wholeNumber } from '../fields';
import { amount, typedAmount, typedDecimal } from '../money';
import { vatId } from '../tax';
import { byId, endpoint, pageOf, pageQuery } from './endpoint';
import { PAYMENT_METHODS } from './flights';
import { issuerDetails } from './profile';

export const INVOICE_STATUSES = ['draft', 'issued', 'paid', 'void'] as const;
export const INVOICE_EVENTS = ['issued', 'paid', 'paymentUndone', 'voided'] as const;
export const MAX_INVOICE_FLIGHTS = 2000;
export const MAX_FREE_LINES = 200;
export const USUAL_VAT_RATE = '22';

export const typedVatRate = typedDecimal({ places: 2, max: 100 }).transform(String);

export const freeLine = z.object({
  description: requiredText(300, 'Say what this line is for'),
  qty: typedDecimal({ places: 2, min: 0.01, max: 99_999 }).transform(String),
  unitPrice: typedAmount,
});

export const draftFields = z
  .object({
    recipientName: requiredText(200, 'Enter who the invoice is for'),
    /** A private person's invoice may leave it out. */
    recipientAddress: clearable(address),
    recipientVatId: clearable(vatId),
    /** Set when a pilot bills an operator, whose flights then count at the pilot's fee. */
    recipientOperatorId: clearable(id),
    /** Counts only while the issuer charges VAT. */
    vatRate: typedVatRate.default(USUAL_VAT_RATE),
    pricesIncludeVat: z.boolean().default(false),
    flightIds: z
      .array(id)
      .max(MAX_INVOICE_FLIGHTS, `At most ${MAX_INVOICE_FLIGHTS} flights on one invoice`)
      .default([]),
    lines: z.array(freeLine).max(MAX_FREE_LINES, `At most ${MAX_FREE_LINES} lines`).default([]),
    /** Left out, these come from the flights and the day of issue. */
    serviceFrom: clearable(isoDate),
    serviceTo: clearable(isoDate),
    dueDate: clearable(isoDate),
    note: text(1000).default(''),
    /** The void invoice that this one corrects. */
    replacesId: clearable(id),
  })
  .refine(({ serviceFrom, serviceTo }) => !serviceFrom || !serviceTo || serviceFrom <= serviceTo, {
    path: ['serviceTo'],
    error: 'The last day is before the first',
  });
export type DraftFields = z.output<typeof draftFields>;

/** An operator that the caller is an admin of. Left out, the issuer is the caller. */
const ofIssuer = z.object({ issuerId: id.optional() });

const issuer = issuerDetails.extend({ name: z.string() });
export type Issuer = z.output<typeof issuer>;

/** A flight as the annex lists it: no passenger and no pilot. */
const annexFlight = z.object({
  id: z.string(),
  localDate: z.string(),
  startTime: z.string(),
  /** Set when an operator is billed the flight's whole price, and not a pilot fee. */
  whyFullPrice: z.enum(['noFee', 'notForRecipient']).nullable(),
});
export type AnnexFlight = z.output<typeof annexFlight>;

const invoiceLine = z.object({
  id: z.string(),
  invoiceId: z.string(),
  description: z.string(),
  qty: z.string(),
  unitPrice: amount,
  vatRate: z.string(),
  net: amount,
  vat: amount,
  gross: amount,
  /** Null on a free line. */
  siteName: z.string().nullable(),
  flights: z.array(annexFlight),
});
export type InvoiceLine = z.output<typeof invoiceLine>;

const recipient = z.object({
  recipientName: z.string(),
  recipientAddress: address.nullable(),
  recipientVatId: z.string().nullable(),
  recipientOperatorId: z.string().nullable(),
});
export type Recipient = z.output<typeof recipient>;

const pricing = z.object({ vatRate: z.string(), pricesIncludeVat: z.boolean() });
export type Pricing = z.output<typeof pricing>;

const listedInvoice = z.object({
  id: z.string(),
  issuerType: z.enum(['pilot', 'operator']),
  issuerId: z.string().nullable(),
  status: z.enum(INVOICE_STATUSES),
  number: z.string().nullable(),
  recipientName: z.string(),
  issueDate: z.string().nullable(),
  dueDate: z.string().nullable(),
  paidOn: z.string().nullable(),
  currency: z.literal('EUR'),
  netTotal: amount,
  vatTotal: amount,
  grossTotal: amount,
});
export type ListedInvoice = z.output<typeof listedInvoice>;

const invoiceEvent = z.object({
  kind: z.enum(INVOICE_EVENTS),
  at: z.string(),
  /** Null once that person's account is deleted. */
  actorName: z.string().nullable(),
  paidOn: z.string().nullable(),
});
export type InvoiceEvent = z.output<typeof invoiceEvent>;

const invoice = listedInvoice.extend({
  ...recipient.shape,
  ...pricing.shape,
  /** Frozen at issue. A draft shows the issuer's present details. */
  issuer,
  reference: z.string().nullable(),
  serviceFrom: z.string().nullable(),
  serviceTo: z.string().nullable(),
  note: z.string(),
  replacesId: z.string().nullable(),
  replacesNumber: z.string().nullable(),
  voidedOn: z.string().nullable(),
  voidReason: z.string().nullable(),
  lines: z.array(invoiceLine),
  history: z.array(invoiceEvent),
  /** Both are there only while something is left to pay. */
  upnPayload: z.string().optional(),
  sepaPayload: z.string().optional(),
});
export type Invoice = z.output<typeof invoice>;

const unbilledFlight = annexFlight.extend({
  siteName: z.string(),
  /** What this recipient would pay for it. */
  unitPrice: amount,
  passengerName: z.string(),
  paymentMethod: z.enum(PAYMENT_METHODS),
});
export type UnbilledFlight = z.output<typeof unbilledFlight>;

const countAndTotal = z.object({ count: z.number(), total: amount });

const overview = z.object({
  issuer,
  /** The issuer's local day, by the server's clock. */
  today: z.string(),
  nextNumber: z.string(),
  /** Until then the next number may be chosen. */
  hasIssuedThisYear: z.boolean(),
  unpaid: countAndTotal,
  overdue: countAndTotal,
  /** The last twelve months' suggested flights. Those for customers have no operator. */
  unbilled: z.array(countAndTotal.extend({ month: z.string(), operatorId: z.string().nullable() })),
  /** Latest first, each as on its latest invoice. */
  recipients: z.array(recipient.extend(pricing.shape)),
});
export type InvoiceOverview = z.output<typeof overview>;

const listQuery = ofIssuer.extend({
  ...pageQuery.shape,
  status: z.enum([...INVOICE_STATUSES, 'overdue']).optional(),
  /** Only the invoice with this line, which is how a billed flight names its invoice. */
  lineId: id.optional(),
});
export type InvoiceListQuery = z.output<typeof listQuery>;

const unbilledQuery = ofIssuer.extend({
  recipientOperatorId: id.optional(),
  from: isoDate.optional(),
  to: isoDate.optional(),
  /** `suggested`: those flown for the recipient operator, or else those that nobody has paid for. */
  only: z.literal('suggested').optional(),
  /** Only flights that this draft or void invoice lists. */
  invoiceId: id.optional(),
  cursor: pageQuery.shape.cursor,
});
export type UnbilledQuery = z.output<typeof unbilledQuery>;

export const issueOptions = z.object({
  /** The total that was reviewed. Any other refuses the issue. */
  reviewedTotal: typedAmount.optional(),
  /** Where to start counting, for the first invoice of a year. */
  firstNumber: wholeNumber(1, 9999).optional(),
});
export type IssueOptions = z.output<typeof issueOptions>;

export const missingFee = z.object({ pilotFee: typedAmount });
export const payment = z.object({ paidOn: isoDate });
export const voiding = z.object({ reason: requiredText(300, 'Say why this invoice is void') });

const oneInvoice = { access: 'signedIn', params: byId, reply: invoice } as const;

/** Writes need a plan: the pilot's own, or for an operator's invoice any of its admins'. */
export const invoicesApi = {
  list: endpoint({
    method: 'GET',
    path: '/invoices',
    summary: "An issuer's invoices, latest first",
    access: 'signedIn',
    query: listQuery,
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
  create: endpoint({
    method: 'POST',
    path: '/invoices',
    summary: 'Make a draft. It takes no number and reserves no flight',
    access: 'signedIn',
    body: draftFields.safeExtend({ id, ...ofIssuer.shape }),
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
  setMissingFee: endpoint({
    method: 'PUT',
    path: '/invoices/:id/pilot-fee',
    summary: "Give a pilot fee to those of a draft's flights that lack one, in the logbook too",
    body: missingFee,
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
    summary: 'Void an invoice for good. It keeps its number and frees its flights',
    body: voiding,
    ...oneInvoice,
  }),
};
