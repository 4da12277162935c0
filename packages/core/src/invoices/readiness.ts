import type { FieldErrors } from '../api/errors';
import type { Invoice, Issuer, Recipient } from '../api/invoices';
import { addDays, type DateRange, type IsoDate } from '../dates';
import { iban } from '../tax';
import {
  daysFlown,
  flightsAtFullPrice,
  nameFlight,
  spansMonths,
  type BilledFlight,
} from './flight-lines';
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

function fullPriceWarning(flights: BilledFlight[], cause: string, remedy: string) {
  const [first] = flights;
  if (!first) return false;
  const which =
    flights.length === 1
      ? `1 flight is billed at its full price (${nameFlight(first)})`
      : `${flights.length} flights are billed at their full price (the first on ${nameFlight(first)})`;
  return `${which}: ${cause}. ${remedy}.`;
}

/** What the recipient or an accountant would query, by topic. None of it blocks the issue. */
export function draftWarnings(draft: Invoice): FieldErrors {
  const { lines } = draft;
  const lacksGround = isVatPayer(draft.issuer) && draft.vatRate === '0' && !draft.note;
  return found({
    noFee: fullPriceWarning(
      flightsAtFullPrice(lines, 'noFee'),
      'no pilot fee was logged',
      'If the operator pays you less, set your fee here or in the logbook',
    ),
    notForRecipient: fullPriceWarning(
      flightsAtFullPrice(lines, 'notForRecipient'),
      'the logbook does not name this operator',
      'If that is a mistake, tap Edit and change the flights',
    ),
    months:
      spansMonths(lines) &&
      'These flights are from more than one month. An invoice may cover one tax period only.',
    exemption: lacksGround && 'With 0% VAT, give the ground of the exemption in the note.',
  });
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
