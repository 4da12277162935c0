import type { Invoice } from '../api/invoices';
import type { Address } from '../fields';
import { isVatPayer } from '../invoices';
import { formatIban } from '../tax';
import { html } from './markup';
import { term, type Term } from './wording';

function party(role: Term, name: string, address: Address | null, ids: [Term, string | null][]) {
  const place = address
    ? [address.street, `${address.postcode} ${address.city}`, address.country]
    : [];
  return html`<div>
    <h2>${term(role)}</h2>
    <p class="name">${name}</p>
    ${place.map((line) => line && html`<p>${line}</p>`)}
    <div class="ids">${ids.map(([kind, id]) => id && html`<p>${term(kind)} ${id}</p>`)}</div>
  </div>`;
}

export function parties({ issuer, recipientName, recipientAddress, recipientVatId }: Invoice) {
  // Every issuer prints a tax number, and a Slovenian VAT ID is that number after "SI".
  const taxNumber = issuer.taxNumber ?? issuer.vatId?.replace(/^SI/, '') ?? null;
  return html`<section class="parties">
    ${party('issuer', issuer.name, issuer.address, [
      ['vatId', isVatPayer(issuer) ? issuer.vatId : null],
      ['taxNumber', taxNumber],
      ['account', issuer.iban && formatIban(issuer.iban)],
    ])}
    ${party('recipient', recipientName, recipientAddress, [['vatId', recipientVatId]])}
  </section>`;
}
