import type { Contact } from '@tandem/core/api/contacts';
import {
  draftFields,
  type Invoice,
  type Issuer,
  type KnownRecipient,
  type Recipient,
  USUAL_VAT_RATE,
} from '@tandem/core/api/invoices';
import {
  asChosen,
  contentProblems,
  contradictions,
  freeLinesOf,
  usualTreatment,
  vatQuestions,
} from '@tandem/core/invoices';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { BLANK_ADDRESS } from '@/theme/fields/AddressFields';
import { addProblems } from '../IssuerDetails';

export function draftForm(issuer: Issuer) {
  return draftFields.superRefine((fields, context) =>
    addProblems(context, {
      ...contradictions(fields),
      ...contentProblems(issuer, fields),
      ...vatQuestions(issuer, fields),
    }),
  );
}

export const BLANK_LINE = { description: '', qty: '1', unitPrice: '', discount: false };

/** Who is billed, and on what terms. Nothing carries over from one recipient to another. */
export function recipientValues(recipient: Partial<KnownRecipient>) {
  return {
    recipientName: recipient.recipientName ?? '',
    recipientAddress: recipient.recipientAddress ?? BLANK_ADDRESS,
    recipientVatId: recipient.recipientVatId ?? '',
    recipientTaxNumber: recipient.recipientTaxNumber ?? '',
    recipientEmail: recipient.recipientEmail ?? '',
    recipientOperatorId: recipient.recipientOperatorId ?? '',
    vatTreatment: recipient.vatTreatment ?? ('' as const),
    exemptionGround: recipient.exemptionGround ?? '',
    vatRate: recipient.vatRate ?? USUAL_VAT_RATE,
    pricesIncludeVat: recipient.pricesIncludeVat ?? false,
    paymentDays: String(recipient.paymentDays ?? ''),
  };
}

export function newValues(recipient: Partial<KnownRecipient>) {
  return {
    ...recipientValues(recipient),
    lines: [] as (typeof BLANK_LINE)[],
    serviceFrom: '',
    serviceTo: '',
    dueDate: '',
    note: '',
    replacesId: '',
  };
}

export type DraftValues = ReturnType<typeof newValues>;
export type DraftControl = Control<DraftValues, unknown, z.output<typeof draftFields>>;

export function draftValues(draft: Invoice): DraftValues {
  const vatRate = draft.vatTreatment === 'standard' ? draft.vatRate : USUAL_VAT_RATE;
  return {
    ...recipientValues({ ...asChosen(draft), vatRate }),
    lines: freeLinesOf(draft.lines).map(({ description, qty, unitPrice, discount }) => ({
      description,
      qty,
      unitPrice,
      discount,
    })),
    serviceFrom: draft.serviceFrom ?? '',
    serviceTo: draft.serviceTo ?? '',
    dueDate: draft.dueDate ?? '',
    note: draft.note,
    replacesId: draft.replacesId ?? '',
  };
}

/** What an operator's own record says comes first, and an earlier invoice fills the gaps. */
export function detailsOf(contact: Contact, earlier: Recipient | undefined) {
  return {
    recipientOperatorId: contact.id,
    recipientName: contact.name,
    recipientAddress: contact.address ?? earlier?.recipientAddress ?? null,
    recipientVatId: contact.vatId ?? earlier?.recipientVatId ?? null,
  };
}

/** A corrected copy takes the operator's present details, and gets its own days. */
export function copyValues(
  original: Invoice,
  contact: Contact | undefined,
  known?: KnownRecipient,
) {
  const values = draftValues({ ...original, ...(contact && detailsOf(contact, original)) });
  const followedIssuer = original.vatTreatment === usualTreatment(original.issuer);
  const hasFlights = values.lines.length < original.lines.length;
  return {
    ...values,
    ...(followedIssuer && { vatTreatment: known?.vatTreatment ?? '' }),
    ...(hasFlights && { serviceFrom: '', serviceTo: '' }),
    dueDate: '',
    replacesId: original.id,
  } satisfies DraftValues;
}
