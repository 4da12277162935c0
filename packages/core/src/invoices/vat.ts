import { countryCode } from '../addresses';
import type { Bilingual, Issuer, Pricing, Recipient, VatTreatment } from '../api/invoices';
import type { Address } from '../fields';

const HOME_COUNTRY = 'SI';

/** VAT prefixes that are not their country's ISO code. */
const COUNTRY_OF_PREFIX: Record<string, string> = { EL: 'GR', XI: 'GB' };

type Registration = Pick<Issuer, 'vatId' | 'chargesVat'>;

export function isVatPayer({ vatId, chargesVat }: Registration): boolean {
  return vatId !== null && chargesVat;
}

export function usualTreatment(issuer: Registration): VatTreatment {
  return isVatPayer(issuer) ? 'standard' : 'notVatPayer';
}

/** The treatment and pricing that apply. Whatever was chosen, no VAT is charged without an ID. */
export function vatTermsFor(
  issuer: Registration,
  chosen: Pricing & { vatTreatment?: VatTreatment | null },
): Pricing & { vatTreatment: VatTreatment } {
  const wanted = chosen.vatTreatment ?? usualTreatment(issuer);
  const vatTreatment = wanted === 'standard' && !issuer.vatId ? 'notVatPayer' : wanted;
  return vatTreatment === 'standard'
    ? { vatTreatment, vatRate: chosen.vatRate, pricesIncludeVat: chosen.pricesIncludeVat }
    : { vatTreatment, vatRate: '0', pricesIncludeVat: false };
}

/** What an invoice says in place of VAT. */
export function vatClause(treatment: VatTreatment, ground: string | null): Bilingual | null {
  switch (treatment) {
    case 'standard':
      return null;
    case 'notVatPayer':
      return {
        sl: 'DDV ni obračunan na podlagi 1. odstavka 94. člena ZDDV-1.',
        en: 'The issuer is not a VAT payer, so no VAT is charged.',
      };
    case 'reverseCharge':
      return {
        sl: 'Obrnjena davčna obveznost. DDV ni obračunan na podlagi 1. odstavka 25. člena ZDDV-1.',
        en: 'Reverse charge. The recipient accounts for VAT under article 196 of Directive 2006/112/EC.',
      };
    case 'exempt':
      return { sl: `Oproščeno DDV: ${ground ?? ''}`, en: 'Exempt from VAT, on the ground given.' };
  }
}

interface Party {
  address?: Address | null;
  vatId?: string | null;
}

/** An ISO code: of the typed country, else of the VAT ID, else `usual`. Null for an unknown name. */
export function countryOf({ address, vatId }: Party, usual: string | null = HOME_COUNTRY) {
  const prefix = /^[A-Z]{2}/.exec(vatId ?? '')?.[0];
  const registeredIn = prefix ? (COUNTRY_OF_PREFIX[prefix] ?? prefix) : null;
  return address?.country
    ? (countryCode(address.country) ?? registeredIn)
    : (registeredIn ?? usual);
}

export function recipientsCountry(issuer: Party, recipient: Partial<Recipient>) {
  const party = { address: recipient.recipientAddress, vatId: recipient.recipientVatId };
  return countryOf(party, countryOf(issuer));
}

export function isBusiness(recipient: Partial<Recipient>): boolean {
  return Boolean(recipient.recipientVatId || recipient.recipientOperatorId);
}

/** Whether such a service is taxed there is the issuer's to say, so the app asks. */
export function isBusinessAbroad(issuer: Party, recipient: Partial<Recipient>): boolean {
  return (
    (isBusiness(recipient) || Boolean(recipient.recipientTaxNumber)) &&
    recipientsCountry(issuer, recipient) !== countryOf(issuer)
  );
}

/** Every issuer prints one, and a Slovenian VAT ID is that number after "SI". */
export function taxNumberOf({ taxNumber, vatId }: Pick<Issuer, 'taxNumber' | 'vatId'>) {
  return taxNumber ?? vatId?.replace(/^SI/, '') ?? null;
}
