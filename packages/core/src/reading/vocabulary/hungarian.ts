import type { Language } from './language';

export const hungarian: Language = {
  locales: ['hu'],
  phrases: {
    expiry: 'lejárat, lejár, érvényesség vége, érvényességi idő, vége',
    validity: 'érvényes, időszak, tartam',
    from: 'kezdete',
    noExpiry: 'határozatlan, visszavonásig',
    issue: 'kiállítás, kiállítva, kiadás, kelt',
    birth: 'születési, született',
    exam: 'vizsgálat',
    next: 'következő',
    unrelated: 'előző, utolsó, díjfizetés',
    medical: 'orvosi, egészségügyi',
    insurance: 'biztosítás, biztosító, biztosított',
    licence: 'engedély, igazolvány, jogosítás',
    flying: 'siklóernyő',
    tandem: 'kétüléses',
    class: 'osztály',
    number: 'szám, száma',
    certificate: 'minősítés, igazolás',
    policy: 'kötvény, kötvényszám',
    otherNumber: 'adószám, ügyfélszám',
  },
};
