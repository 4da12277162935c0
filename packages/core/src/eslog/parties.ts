import type { Invoice } from '../api/invoices';
import type { Address } from '../fields';
import { countryOf, recipientsCountry, taxNumberOf } from '../invoices';
import { group, reference, value, wrapped, type Xml } from './segments';

interface Party {
  name: string;
  address: Address | null;
  country: string | null;
  vatId: string | null;
  taxNumber: string | null;
  email?: string | null;
  iban?: string | null;
}

function party(
  role: 'SE' | 'BY',
  { name, address, country, email, iban, ...ids }: Party,
  showsVatId: boolean,
) {
  const vatId = showsVatId ? ids.vatId : null;
  const taxNumber = taxNumberOf(ids);
  const mailbox = group('C_C076', value('D_3148', email), value('D_3155', 'EM'));
  return group(
    'G_SG2',
    group(
      'S_NAD',
      value('D_3035', role),
      // A seller must be identified, and without a VAT ID this is where.
      role === 'SE' && !vatId && group('C_C082', value('D_3039', taxNumber)),
      group('C_C080', value('D_3036', name, 70)),
      group('C_C059', wrapped('D_3042', address?.street ?? '', 35, 3)),
      value('D_3164', address?.city, 35),
      value('D_3251', address?.postcode),
      value('D_3207', country),
    ),
    iban && group('S_FII', value('D_3035', 'RB'), group('C_C078', value('D_3194', iban))),
    group('G_SG3', reference('VA', vatId)),
    group('G_SG3', reference('AHP', vatId ?? taxNumber)),
    email && group('G_SG5', group('S_CTA', value('D_3139', 'IC')), group('S_COM', mailbox)),
  );
}

/** Outside the scope of VAT, EN 16931 allows neither side a VAT ID. */
export function parties(invoice: Invoice): Xml {
  const { issuer } = invoice;
  const showsVatIds = invoice.vatTreatment !== 'notVatPayer';
  const buyer = {
    name: invoice.recipientName,
    address: invoice.recipientAddress,
    country: recipientsCountry(issuer, invoice),
    vatId: invoice.recipientVatId,
    taxNumber: invoice.recipientTaxNumber,
    email: invoice.recipientEmail,
  };
  return [
    party('BY', buyer, showsVatIds),
    party('SE', { ...issuer, country: countryOf(issuer) }, showsVatIds),
  ];
}
