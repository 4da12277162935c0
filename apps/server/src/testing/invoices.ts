import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { invoicesApi } from '@tandem/core/api/invoices';
import type { Pilot } from './stand-in';

type DraftEntry = Partial<z.input<typeof invoicesApi.create.body>>;

/** Enough for a pilot or an operator to issue invoices with VAT. */
export const VAT_PAYER = {
  address: { street: 'Gregorčičeva ulica 4', postcode: '5220', city: 'Tolmin', country: '' },
  iban: 'SI56191000000123438',
  vatId: 'SI50223054',
  taxNumber: '50223054',
};

export const HOTEL = {
  recipientName: 'Hotel Soča d.o.o.',
  recipientAddress: { street: 'Trg svobode 12', postcode: '5222', city: 'Kobarid', country: '' },
};

export const AUSTRIAN_OPERATOR = {
  recipientName: 'Alpen Tandem GmbH',
  recipientAddress: {
    street: 'Seestraße 8',
    postcode: '9520',
    city: 'Annenheim',
    country: 'Österreich',
  },
  recipientVatId: 'ATU13585627',
};

export const freeLine = (unitPrice: string, qty = '1') => ({
  description: 'Photos and video',
  qty,
  unitPrice,
});

export function addDraft(issuer: Pilot, fields: DraftEntry = {}) {
  return issuer.call(invoicesApi.create, {
    body: { id: randomUUID(), ...HOTEL, vatRate: '22', ...fields },
  });
}

export function issue(issuer: Pilot, { id }: { id: string }, query = {}) {
  return issuer.call(invoicesApi.issue, { params: { id }, query });
}

export async function addInvoice(issuer: Pilot, fields: DraftEntry = { lines: [freeLine('100')] }) {
  return issue(issuer, await addDraft(issuer, fields));
}

export function voidInvoice(issuer: Pilot, { id }: { id: string }, reason = 'Wrong recipient') {
  return issuer.call(invoicesApi.void, { params: { id }, body: { reason } });
}

/** What a printed page says, on one line. */
export function textOf({ html }: { html: string }) {
  return html
    .slice(html.indexOf('<body'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}
