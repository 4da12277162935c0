import type { Invoice } from '../api/invoices';
import type { Address } from '../fields';
import { isPayable, paymentPurpose, PURPOSE_CODE } from '../invoices';
import type { Party, PaymentOrder } from './order';
import { sepaPayload } from './sepa';
import { upnPayload } from './upn';

function party(name: string, address: Address | null): Party {
  return address
    ? { name, street: address.street, city: `${address.postcode} ${address.city}` }
    : { name, street: '', city: '' };
}

/** Only an issued, unpaid invoice has payment codes. */
export function invoicePayloads(invoice: Invoice): Pick<Invoice, 'upnPayload' | 'sepaPayload'> {
  const { issuer } = invoice;
  if (!isPayable(invoice) || !issuer.iban) return {};
  const order: PaymentOrder = {
    payer: party(invoice.recipientName, invoice.recipientAddress),
    payee: party(issuer.name, issuer.address),
    iban: issuer.iban,
    amount: invoice.grossTotal,
    reference: invoice.reference,
    purposeCode: PURPOSE_CODE,
    purpose: paymentPurpose(invoice.number),
    dueDate: invoice.dueDate,
  };
  return { upnPayload: upnPayload(order), sepaPayload: sepaPayload(order) };
}
