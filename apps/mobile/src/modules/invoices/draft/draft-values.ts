import type { FieldErrors } from '@tandem/core/api/errors';
import {
  draftFields,
  type Invoice,
  type InvoiceOverview,
  type Pricing,
  type Recipient,
  USUAL_VAT_RATE,
} from '@tandem/core/api/invoices';
import { freeLinesOf, isVatPayer, contradictions } from '@tandem/core/invoices';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { BLANK_ADDRESS } from '@/theme/fields/AddressFields';

/** Shows core's problems in a form, where an address has no field but its first line. */
export function addProblems(context: z.RefinementCtx, problems: FieldErrors) {
  for (const [field, message] of Object.entries(problems)) {
    const path = /address$/i.test(field) ? [field, 'street'] : [field];
    context.addIssue({ code: 'custom', path, message });
  }
}

export const draftForm = draftFields.superRefine((fields, context) =>
  addProblems(context, contradictions(fields)),
);

export const BLANK_LINE = { description: '', qty: '1', unitPrice: '' };

export function recipientValues(recipient: Partial<Recipient>) {
  return {
    recipientName: recipient.recipientName ?? '',
    recipientAddress: recipient.recipientAddress ?? BLANK_ADDRESS,
    recipientVatId: recipient.recipientVatId ?? '',
    recipientOperatorId: recipient.recipientOperatorId ?? '',
  };
}

/** A rate of 0 is not carried over: it may only mean that the issuer charged no VAT then. */
export function pricingValues(earlier: Partial<Pricing> | undefined): Pricing {
  const { vatRate = '0', pricesIncludeVat = false } = earlier ?? {};
  return { vatRate: vatRate === '0' ? USUAL_VAT_RATE : vatRate, pricesIncludeVat };
}

export function newValues(recipient: Partial<Recipient & Pricing>, overview: InvoiceOverview) {
  return {
    ...recipientValues(recipient),
    ...pricingValues({ vatRate: overview.recipients[0]?.vatRate, ...recipient }),
    lines: [] as (typeof BLANK_LINE)[],
    serviceFrom: '',
    serviceTo: '',
    dueDate: '',
    note: '',
    replacesId: '',
  };
}

export type DraftValues = ReturnType<typeof newValues>;
export type DraftControl = Control<DraftValues, unknown, z.output<typeof draftForm>>;

/** A draft as it stands, or a corrected copy of a void invoice, which gets its own due date. */
export function revisedValues(invoice: Invoice): DraftValues {
  const { vatRate, pricesIncludeVat } = invoice;
  const isCopy = invoice.status === 'void';
  const freeLines = freeLinesOf(invoice.lines);
  const followsFlights = isCopy && freeLines.length < invoice.lines.length;
  return {
    ...recipientValues(invoice),
    ...(isVatPayer(invoice.issuer) ? { vatRate, pricesIncludeVat } : pricingValues(undefined)),
    lines: freeLines.map(({ description, qty, unitPrice }) => ({ description, qty, unitPrice })),
    serviceFrom: followsFlights ? '' : (invoice.serviceFrom ?? ''),
    serviceTo: followsFlights ? '' : (invoice.serviceTo ?? ''),
    dueDate: isCopy ? '' : (invoice.dueDate ?? ''),
    note: invoice.note,
    replacesId: isCopy ? invoice.id : (invoice.replacesId ?? ''),
  };
}
