import { PURPOSE_CODE, type IssuedInvoice } from '../invoices';
import { QUIET_ZONE, sepaSymbol, symbolPath, upnSymbol, type QrSymbol } from '../payment-codes';
import { formatIban } from '../tax';
import { html } from './markup';
import { term } from './wording';

/** The standard's 32.597 mm for the 77 modules of a UPN QR, and its white border. */
const CODE_WIDTH = '35.983mm';

function code(symbol: QrSymbol, caption: string) {
  const side = symbol.size + 2 * QUIET_ZONE;
  const viewBox = [-QUIET_ZONE, -QUIET_ZONE, side, side].join(' ');
  return html`<figure>
    <svg
      role="img"
      aria-label="${caption}"
      width="${CODE_WIDTH}"
      height="${CODE_WIDTH}"
      viewBox="${viewBox}"
    >
      <path d="${symbolPath(symbol)}" />
    </svg>
    <figcaption>${caption}</figcaption>
  </figure>`;
}

/** The codes stand far apart, so that a camera sees one at a time. */
export function payment(invoice: IssuedInvoice) {
  const { issuer, reference, paymentPurpose, upnPayload, sepaPayload } = invoice;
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
        <dd>${PURPOSE_CODE}</dd>
        <dt>${term('purpose')}</dt>
        <dd>${paymentPurpose}</dd>
      </dl>
    </div>
    ${code(sepaSymbol(sepaPayload), 'SEPA QR')}
  </section>`;
}
