import type { FieldErrors } from '../api/errors';
import type { DraftChanges, Invoice, Issuer } from '../api/invoices';
import type { IsoDate } from '../dates';
import { iban, taxNumberClash } from '../tax';
import { dueDateOf } from './days';
import { totalsProblem } from './totals';
import { isBusiness, isBusinessAbroad, usualTreatment } from './vat';

export const NOTHING_TO_BILL = 'Add a flight or a line';

type Content = Omit<DraftChanges, 'lines' | 'flightIds'>;

function found(problems: Record<string, string | false | null | undefined>): FieldErrors {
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

/** What keeps even a draft from being saved, by field. */
export function contradictions(content: Content): FieldErrors {
  const { serviceFrom, serviceTo, recipientVatId, recipientTaxNumber } = content;
  return found({
    recipientTaxNumber: taxNumberClash({ vatId: recipientVatId, taxNumber: recipientTaxNumber }),
    serviceTo:
      serviceFrom && serviceTo && serviceTo < serviceFrom && 'The last day is before the first',
  });
}

const NO_GROUND = '0% needs a ground. Choose reverse charge, or exempt';

/** What the law asks of the recipient's details and of the VAT treatment, by field. */
export function contentProblems(issuer: Issuer, content: Content): FieldErrors {
  const { vatTreatment, recipientAddress, recipientVatId, exemptionGround, vatRate } = content;
  const isReversed = vatTreatment === 'reverseCharge';
  return found({
    recipientAddress:
      isBusiness(content) && !recipientAddress && 'An invoice to a business needs its address',
    recipientVatId: isReversed && !recipientVatId && "Reverse charge needs the recipient's VAT ID",
    vatTreatment: isReversed && !issuer.vatId && 'Reverse charge needs your own VAT ID',
    exemptionGround:
      vatTreatment === 'exempt' && !exemptionGround && 'Give the ground of the exemption',
    vatRate: vatTreatment === 'standard' && vatRate === '0' && NO_GROUND,
  });
}

/** What the app asks when no treatment is chosen. A program gets the issuer's usual one. */
export function vatQuestions(issuer: Issuer, content: Content): FieldErrors {
  if (content.vatTreatment) return {};
  return found({
    vatTreatment:
      isBusinessAbroad(issuer, content) && 'Choose how VAT applies to a business abroad',
    vatRate: usualTreatment(issuer) === 'standard' && content.vatRate === '0' && NO_GROUND,
  });
}

/** A draft with only the treatment that its issuer chose. */
export function asChosen(draft: Invoice) {
  return { ...draft, vatTreatment: draft.vatTreatmentChosen ? draft.vatTreatment : null };
}

/** What keeps this draft from being issued today, by field. */
export function draftProblems(draft: Invoice, today: IsoDate): FieldErrors {
  return found({
    ...contentProblems(draft.issuer, asChosen(draft)),
    lines: draft.lines.length === 0 ? NOTHING_TO_BILL : totalsProblem(draft),
    dueDate: dueDateOf(draft, today) < today && 'The due date has passed',
  });
}
