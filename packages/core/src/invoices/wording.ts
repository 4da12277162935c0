import { addressLines } from '../addresses';
import type { Invoice, Wording } from '../api/invoices';
import { vatClause } from './vat';

type Worded = Pick<Invoice, 'issuer' | 'recipientAddress' | 'vatTreatment' | 'exemptionGround'>;

/** Stored at issue, so that a later change here leaves issued invoices as they are. */
export function wordingOf({ issuer, recipientAddress, ...vat }: Worded): Wording {
  return {
    issuerAddress: issuer.address ? addressLines(issuer.address) : [],
    recipientAddress: recipientAddress ? addressLines(recipientAddress) : [],
    flight: { sl: 'Tandemski polet', en: 'Tandem flight' },
    vatClause: vatClause(vat.vatTreatment, vat.exemptionGround),
  };
}
