import type { FieldErrors } from '../api/errors';
import type { AnnexFlight, Invoice, Issuer, Recipient } from '../api/invoices';
import { addDays, type DateRange, type IsoDate } from '../dates';
import { countOf } from '../fields';
import { iban } from '../tax';
import { daysFlown, flightsAtFullPrice, nameFlight, spansMonths } from './flight-lines';
import { isVatPayer } from './totals';

export const USUAL_DAYS_TO_PAY = 8;
export const NOTHING_TO_BILL = 'Add a flight or a line';

function found(problems: Record<string, string | false>): FieldErrors {
  return Object.fromEntries(
    Object.entries(problems).flatMap(([field, problem]) => (problem ? [[field, problem]] : [])),
  );
}

/** What an issuer has to add or mend before any invoice, by field. */
export function issuerProblems(issuer: Partial<Issuer>): FieldErrors {
  const ibanProblem = issuer.iban ? 'The IBAN is not valid' : 'The IBAN is missing';
  return found({
    name: !issuer.name && 'The name is missing',
    address: !issuer.address && 'The address is missing',
    taxNumber: !issuer.taxNumber && !issuer.vatId && 'The tax number is missing',
    iban: !iban.safeParse(issuer.iban).success && ibanProblem,
  });
}

export function recipientProblems(recipient: Partial<Recipient>): FieldErrors {
  const isBusiness = Boolean(recipient.recipientVatId ?? recipient.recipientOperatorId);
  return found({
    recipientAddress:
      isBusiness && !recipient.recipientAddress && 'An invoice to a business needs its address',
  });
}

/** What keeps this draft from being issued today, by field. */
export function draftProblems(draft: Invoice, today: IsoDate): FieldErrors {
  return found({
    ...recipientProblems(draft),
    lines: draft.lines.length === 0 && NOTHING_TO_BILL,
    dueDate: dueDateOf(draft, today) < today && 'The due date has passed',
  });
}

interface DraftWarning {
  topic: NonNullable<AnnexFlight['whyFullPrice']> | 'months' | 'exemption';
  title: string;
  message: string;
}

const FULL_PRICE_WORDING = {
  noFee: ['with no pilot fee', 'If you are paid less, set your fee.'],
  notForRecipient: ['not logged for this operator', 'If that is a mistake, tap Edit.'],
} as const;

function fullPriceWarning({ lines }: Invoice, topic: keyof typeof FULL_PRICE_WORDING) {
  const flights = flightsAtFullPrice(lines, topic);
  const [first] = flights;
  if (!first) return false;
  const [cause, remedy] = FULL_PRICE_WORDING[topic];
  const others = flights.length > 1 ? `, and ${flights.length - 1} more` : '';
  return {
    topic,
    title: `${countOf(flights.length, 'flight')} ${cause}`,
    message: `Billed at the full price: ${nameFlight(first)}${others}. ${remedy}`,
  };
}

/** What the recipient or an accountant would query, though it does not block the issue. */
export function draftWarnings(draft: Invoice): DraftWarning[] {
  const lacksGround = isVatPayer(draft.issuer) && draft.vatRate === '0' && !draft.note;
  const warnings: (DraftWarning | false)[] = [
    fullPriceWarning(draft, 'noFee'),
    fullPriceWarning(draft, 'notForRecipient'),
    spansMonths(draft.lines) && {
      topic: 'months',
      title: 'Flights from more than one month',
      message: 'An invoice may cover one tax period only.',
    },
    lacksGround && {
      topic: 'exemption',
      title: 'VAT at 0%',
      message: 'Give the ground of the exemption in the note.',
    },
  ];
  return warnings.filter((warning) => warning !== false);
}

export function dueDateOf({ dueDate }: Pick<Invoice, 'dueDate'>, issueDate: IsoDate): IsoDate {
  return dueDate ?? addDays(issueDate, USUAL_DAYS_TO_PAY);
}

/** Each end is the day that was typed, else that of the flights, else the day of issue. */
export function servicePeriodOf(invoice: Invoice, issueDate: IsoDate): DateRange {
  const usual = daysFlown(invoice.lines) ?? { from: issueDate, to: issueDate };
  const from = invoice.serviceFrom ?? usual.from;
  const to = invoice.serviceTo ?? usual.to;
  if (from <= to) return { from, to };
  const typed = invoice.serviceFrom ?? to;
  return { from: typed, to: typed };
}
