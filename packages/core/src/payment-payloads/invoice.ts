import anyAscii from 'any-ascii';
import type { FieldErrors } from '../api/errors';
import type { Issuer } from '../api/invoices';
import { PURPOSE_CODE, type IssuedInvoice } from '../invoices';
import { NO_MONEY } from '../money';
import type { Party, PaymentOrder } from './order';
import { sepaPayload } from './sepa';
import { fitsUpn, upnPayload } from './upn';

type Payable = Pick<
  IssuedInvoice,
  'issuer' | 'recipientName' | 'wording' | 'grossTotal' | 'reference' | 'paymentPurpose' | 'dueDate'
>;

function party(name: string, [street = '', city = '']: string[]): Party {
  return { name, street, city };
}

function payloadsOf(invoice: Payable, sepaPurpose: string) {
  const { issuer, wording, grossTotal } = invoice;
  if (grossTotal === NO_MONEY || !issuer.iban) return { upnPayload: null, sepaPayload: null };
  const order: PaymentOrder = {
    payer: party(invoice.recipientName, wording.recipientAddress),
    payee: party(issuer.name, wording.issuerAddress),
    iban: issuer.iban,
    amount: grossTotal,
    reference: invoice.reference,
    purposeCode: PURPOSE_CODE,
    purpose: invoice.paymentPurpose,
    dueDate: invoice.dueDate,
  };
  return {
    upnPayload: upnPayload(order),
    sepaPayload: sepaPayload({ ...order, purpose: sepaPurpose }),
  };
}

/** A SEPA symbol does not announce its encoding and readers guess, so our words in it are ASCII. */
export const invoicePayloads = (invoice: Payable) =>
  payloadsOf(invoice, anyAscii(invoice.paymentPurpose));

/** The codes that version 1 printed. */
export const version1Payloads = (invoice: Payable) => payloadsOf(invoice, invoice.paymentPurpose);

/** A UPN code must name its payee. */
export function payeeProblems({ name, address }: Issuer): FieldErrors {
  const unfit = (what: string) =>
    `A payment code can carry no character of the ${what}. Use letters`;
  return {
    ...(name && !fitsUpn(name) && { name: unfit('name') }),
    ...(address && ![address.street, address.city].every(fitsUpn) && { address: unfit('address') }),
  };
}
