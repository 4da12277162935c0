import type { Invoice } from '../api/invoices';
import { group, money, value, type Xml } from './segments';

interface VatCategory {
  /** From UNTDID 5305. */
  code: 'S' | 'Z' | 'E' | 'AE' | 'O';
  /** Null outside the scope of VAT. */
  rate: string | null;
  ground?: string;
  groundCode?: string;
}

export function vatCategoryOf({ vatTreatment, vatRate, wording, note }: Invoice): VatCategory {
  const ground = wording.vatClause?.sl;
  switch (vatTreatment) {
    case 'notVatPayer':
      return { code: 'O', rate: null, ground };
    case 'reverseCharge':
      return { code: 'AE', rate: '0', ground, groundCode: 'VATEX-EU-AE' };
    case 'exempt':
      return { code: 'E', rate: '0', ground };
    case 'standard':
      if (vatRate !== '0') return { code: 'S', rate: vatRate };
      // With no treatment chosen, the ground of 0% can only be in the note.
      return note ? { code: 'E', rate: '0', ground: note } : { code: 'Z', rate: '0' };
  }
}

export function vatOn({ code, rate }: VatCategory, net: string, vat: string): Xml {
  return [
    group(
      'S_TAX',
      value('D_5283', '7'),
      group('C_C241', value('D_5153', 'VAT')),
      group('C_C243', value('D_5278', rate)),
      value('D_5305', code),
    ),
    money('125', net),
    money('124', vat),
  ];
}
