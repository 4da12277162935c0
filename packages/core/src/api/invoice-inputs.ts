import { z } from 'zod';
import { isoDate } from '../dates';
import { address, clearable, email, id, requiredText, text, wholeNumber } from '../fields';
import { typedAmount, typedDecimal } from '../money';
import { taxNumber, vatId } from '../tax';

export const VAT_TREATMENTS = ['standard', 'notVatPayer', 'reverseCharge', 'exempt'] as const;
export type VatTreatment = (typeof VAT_TREATMENTS)[number];

export const MAX_INVOICE_FLIGHTS = 2000;
export const MAX_FREE_LINES = 200;
export const USUAL_VAT_RATE = '22';

export const typedVatRate = typedDecimal({ places: 2, max: 100, unit: /\s*%$/ }).transform(String);

export const freeLine = z.object({
  description: requiredText(300, 'Say what this line is for'),
  qty: typedDecimal({ places: 2, min: 0.01, max: 99_999 }).transform(String),
  unitPrice: typedAmount,
  /** Takes the line off the total. Its quantity and price are still positive. */
  discount: z.boolean().default(false),
});

const flightIds = z
  .array(id)
  .max(MAX_INVOICE_FLIGHTS, `At most ${MAX_INVOICE_FLIGHTS} flights on one invoice`);

const content = z.object({
  recipientName: requiredText(200, 'Enter who the invoice is for'),
  /** A private person's invoice may leave it out. */
  recipientAddress: clearable(address),
  recipientVatId: clearable(vatId),
  recipientTaxNumber: clearable(taxNumber),
  recipientEmail: clearable(email),
  /** Set when a pilot bills an operator, whose flights then count at the pilot's fee. */
  recipientOperatorId: clearable(id),
  /** Left out, it follows the issuer's details. */
  vatTreatment: clearable(z.enum(VAT_TREATMENTS, 'Choose how VAT applies')),
  exemptionGround: clearable(text(300)),
  /** These two count only under the `standard` treatment. */
  vatRate: typedVatRate,
  pricesIncludeVat: z.boolean(),
  flightIds,
  lines: z.array(freeLine).max(MAX_FREE_LINES, `At most ${MAX_FREE_LINES} lines`),
  /** Left out, these come from the flights and the day of issue. */
  serviceFrom: clearable(isoDate),
  serviceTo: clearable(isoDate),
  /** Days from issue to the due date, unless `dueDate` names the day. */
  paymentDays: clearable(wholeNumber(0, 365, /\s*(days?|dni)$/i)),
  dueDate: clearable(isoDate),
  note: text(1000),
  /** The void invoice that this one corrects. */
  replacesId: clearable(id),
});

export const draftChanges = content.partial();
export type DraftChanges = z.output<typeof draftChanges>;

export const draftFields = content.extend({
  vatRate: typedVatRate.default(USUAL_VAT_RATE),
  pricesIncludeVat: z.boolean().default(false),
  flightIds: flightIds.default([]),
  lines: content.shape.lines.default([]),
  note: content.shape.note.default(''),
});
export type DraftFields = z.output<typeof draftFields>;

export const issueOptions = z.object({
  /** The draft's `revision` when it was reviewed. Any change since then refuses the issue. */
  reviewed: z.string().max(100).optional(),
  /** The total that was reviewed. Any other refuses the issue. */
  reviewedTotal: typedAmount.optional(),
  /** Where to start counting, for the first invoice of a year. */
  firstNumber: wholeNumber(1, 9999).optional(),
});
export type IssueOptions = z.output<typeof issueOptions>;

/** Null says that the pilot is paid each flight's full price. */
const feeAnswer = z.object({ pilotFee: typedAmount.nullable() });
export type FeeAnswer = z.output<typeof feeAnswer>;

export const flightFees = feeAnswer.extend({ recipientOperatorId: id, flightIds });
export type FlightFees = z.output<typeof flightFees>;

/** Without a line, the fee goes to the draft's flights that have none. */
export const draftFee = feeAnswer.extend({ lineId: id.optional() });
export type DraftFee = z.output<typeof draftFee>;

export const payment = z.object({ paidOn: isoDate });
export const voiding = z.object({ reason: requiredText(300, 'Say why this invoice is void') });
