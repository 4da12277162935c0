import { paymentPurpose, type IssuedInvoice } from '../invoices';
import { QUIET_ZONE, sepaSymbol, symbolPath, upnSymbol, type QrSymbol } from '../payment-codes';
import { formatIban } from '../tax';
import { html } from './markup';
import { term } from './wording';

/** The width of a UPN QR without its border, as the standard sets it. */
const CODE_WIDTH_MM = 32.597;

function code(symbol: QrSymbol, caption: string) {
  const side = symbol.size + 2 * QUIET_ZONE;
  const width = `${((CODE_WIDTH_MM * side) / symbol.size).toFixed(3)}mm`;
  const viewBox = [-QUIET_ZONE, -QUIET_ZONE, side, side].join(' ');
  return html`<figure>
    <svg role="img" aria-label="${caption}" width="${width}" height="${width}" viewBox="${viewBox}">
      <path d="${symbolPath(symbol)}" />
    </svg>
    <figcaption>${caption}</figcaption>
  </figure>`;
}

/** The codes stand far apart, so that a camera sees one at a time. */
export function payment({ issuer, number, reference, upnPayload, sepaPayload }: IssuedInvoice) {
  if (!upnPayload || !sepaPayload || !issuer.iban) return null;
  return html`<section class="payment">
    ${code(upnSymbol(upnPayload), 'UPN QR')}
    <div>
      <h2>${term('byTransfer')}</h2>
      <dl>
        <dt>${term('payee')}</dt>
        <dd>${issuer.name}</dd>
        <dt>IBAN</dt>
        <dd><b>${formatIban(issuer.iban)}</b></dd>
        <dt>${term('reference')}</dt>
        <dd><b>${reference}</b></dd>
        <dt>${term('purposeCode')}</dt>
        <dd>OTHR</dd>
        <dt>${term('purpose')}</dt>
        <dd>${paymentPurpose(number)}</dd>
      </dl>
    </div>
    ${code(sepaSymbol(sepaPayload), 'SEPA QR')}
  </section>`;
}
