import { z } from 'zod';
import { address } from '../fields';
import { amount } from '../money';
import { PASSENGER_SOURCES, PAYMENT_METHODS } from './flights';
import { VAT_TREATMENTS } from './invoice-inputs';
import { issuerDetails } from './profile';

export const INVOICE_STATUSES = ['draft', 'issued', 'paid', 'void'] as const;
export const INVOICE_EVENTS = ['issued', 'paid', 'paymentUndone', 'voided'] as const;

/** `name` is the business name, where there is one. */
const issuer = issuerDetails.extend({ name: z.string() });
export type Issuer = z.output<typeof issuer>;

/** A flight as the annex lists it: no passenger and no pilot. */
const annexFlight = z.object({
  id: z.string(),
  localDate: z.string(),
  /** Empty on an imported flight that has none. */
  startTime: z.string(),
  /** Set when an operator is billed the flight's whole price, and not a pilot fee. */
  whyFullPrice: z.enum(['noFee', 'notForRecipient']).nullable(),
  /** Flown for an operator, and billed by the pilot to someone else. */
  flownForOther: z.boolean(),
  /** What the pilot took in cash for the operator that is billed. */
  cashCollected: amount.nullable(),
});
export type AnnexFlight = z.output<typeof annexFlight>;

const invoiceLine = z.object({
  id: z.string(),
  invoiceId: z.string(),
  description: z.string(),
  qty: z.string(),
  unitPrice: amount,
  discount: z.boolean(),
  vatRate: z.string(),
  /** The unit price without VAT, to four places where it needs them. */
  netPrice: z.string(),
  /** These three are negative on a discount. */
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
  recipientTaxNumber: z.string().nullable(),
  recipientEmail: z.string().nullable(),
  recipientOperatorId: z.string().nullable(),
});
export type Recipient = z.output<typeof recipient>;

const pricing = z.object({ vatRate: z.string(), pricesIncludeVat: z.boolean() });
export type Pricing = z.output<typeof pricing>;

const terms = pricing.extend({
  exemptionGround: z.string().nullable(),
  paymentDays: z.number().nullable(),
});

const bilingual = z.object({ sl: z.string(), en: z.string() });
export type Bilingual = z.output<typeof bilingual>;

/** What an invoice says in words that the issuer did not type as they stand. */
const wording = z.object({
  issuerAddress: z.array(z.string()),
  recipientAddress: z.array(z.string()),
  /** What a line of flights is called, before its site. */
  flight: bilingual,
  /** Why no VAT is charged. */
  vatClause: bilingual.nullable(),
});
export type Wording = z.output<typeof wording>;

const totals = z.object({ netTotal: amount, vatTotal: amount, grossTotal: amount });
export type Totals = z.output<typeof totals>;

export const listedInvoice = totals.extend({
  id: z.string(),
  issuerType: z.enum(['pilot', 'operator']),
  issuerId: z.string().nullable(),
  issuerName: z.string(),
  status: z.enum(INVOICE_STATUSES),
  number: z.string().nullable(),
  recipientName: z.string(),
  issueDate: z.string().nullable(),
  dueDate: z.string().nullable(),
  paidOn: z.string().nullable(),
  currency: z.literal('EUR'),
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

export const invoice = listedInvoice.extend({
  ...recipient.shape,
  ...terms.shape,
  vatTreatment: z.enum(VAT_TREATMENTS),
  /** False while a draft's treatment follows the issuer's details. */
  vatTreatmentChosen: z.boolean(),
  /** These two are frozen at issue. A draft shows the issuer's present details. */
  issuer,
  wording,
  /** A draft's only. It changes whenever anything that Review shows does. */
  revision: z.string().nullable(),
  reference: z.string().nullable(),
  paymentPurpose: z.string().nullable(),
  serviceFrom: z.string().nullable(),
  serviceTo: z.string().nullable(),
  note: z.string(),
  replacesId: z.string().nullable(),
  replacesNumber: z.string().nullable(),
  /** A void invoice's corrected copy, which has no number while it is a draft. */
  replacedBy: z.object({ id: z.string(), number: z.string().nullable() }).nullable(),
  voidedOn: z.string().nullable(),
  voidReason: z.string().nullable(),
  /** Null too on a cancellation from before they were numbered. */
  cancellationNumber: z.string().nullable(),
  lines: z.array(invoiceLine),
  /** For the issuer alone. */
  history: z.array(invoiceEvent),
  /** Both are there only while something is left to pay. */
  upnPayload: z.string().optional(),
  sepaPayload: z.string().optional(),
});
export type Invoice = z.output<typeof invoice>;

export const unbilledFlight = annexFlight.extend({
  siteName: z.string(),
  /** What this recipient would pay for it. */
  unitPrice: amount,
  /** Flown for the recipient operator, or else one that nobody has paid for. */
  suggested: z.boolean(),
  operatorId: z.string().nullable(),
  /** For an operator's invoice. */
  pilotName: z.string().nullable(),
  passengerName: z.string(),
  passengerSource: z.enum(PASSENGER_SOURCES).nullable(),
  paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
});
export type UnbilledFlight = z.output<typeof unbilledFlight>;

const usualLine = invoiceLine.pick({ description: true, unitPrice: true });
export type UsualLine = z.output<typeof usualLine>;

const knownRecipient = recipient.extend({
  ...terms.shape,
  /** Null where none was chosen, or the issuer has since become or ceased to be a VAT payer. */
  vatTreatment: z.enum(VAT_TREATMENTS).nullable(),
  usualLines: z.array(usualLine),
  /** Billed more than once. */
  isRegular: z.boolean(),
});
export type KnownRecipient = z.output<typeof knownRecipient>;

const countAndTotal = z.object({ count: z.number(), total: amount });

export const overview = z.object({
  issuer,
  /** The issuer's local day, by the server's clock. */
  today: z.string(),
  nextNumber: z.string(),
  /** Until then the next number may be chosen. */
  hasIssuedThisYear: z.boolean(),
  unpaid: countAndTotal,
  overdue: countAndTotal,
  /** The suggested flights of each month. Those for customers have no operator. */
  unbilled: z.array(
    countAndTotal.extend({
      month: z.string(),
      operatorId: z.string().nullable(),
      /** The draft that was already made for them. */
      draftId: z.string().nullable(),
    }),
  ),
  /** Regular ones first, each as on its latest invoice. */
  recipients: z.array(knownRecipient),
});
export type InvoiceOverview = z.output<typeof overview>;

/** Cancellations are taken off the totals. */
export const periodSummary = totals.extend({ invoices: z.number(), cancellations: z.number() });
export type PeriodSummary = z.output<typeof periodSummary>;
