import type { Invoice } from '../api/invoices';
import { taxNumberOf } from '../invoices';
import { formatIban } from '../tax';
import { html } from './markup';
import { term, type Term } from './wording';

function party(role: Term, name: string, address: string[], ids: [Term, string | null][]) {
  return html`<div>
    <h2>${term(role)}</h2>
    <p class="name">${name}</p>
    ${address.map((line) => html`<p>${line}</p>`)}
    <div class="ids">${ids.map(([kind, id]) => id && html`<p>${term(kind)} ${id}</p>`)}</div>
  </div>`;
}

export function parties(invoice: Invoice) {
  const { issuer, wording, vatTreatment } = invoice;
  return html`<section class="parties">
    ${party('issuer', issuer.name, wording.issuerAddress, [
      ['vatId', vatTreatment === 'notVatPayer' ? null : issuer.vatId],
      ['taxNumber', taxNumberOf(issuer)],
      ['account', issuer.iban && formatIban(issuer.iban)],
    ])}
    ${party('recipient', invoice.recipientName, wording.recipientAddress, [
      ['vatId', invoice.recipientVatId],
      ['taxNumber', invoice.recipientTaxNumber],
    ])}
  </section>`;
}
