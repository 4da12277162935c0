import type { Language } from './language';

export const hungarian: Language = {
  locales: ['hu'],
  phrases: {
    expiry:
      'lejárat, lejár, érvényesség vége, érvényességi idő, vége, érvényes eddig, érvényesség lejárta, megszűnik',
    validity: 'érvényes, időszak, tartam',
    from: 'kezdete',
    noExpiry: 'határozatlan, visszavonásig',
    issue: 'kiállítás, kiállítva, kiadás, kelt',
    birth: 'születési, született',
    exam: 'vizsgálat',
    next: 'következő, esedékes',
    medical: 'orvosi, egészségügyi',
    class: 'osztály',
    insurance: 'biztosítás, biztosító, biztosított',
    policy: 'kötvény, kötvényszám',
    cover: 'fedezet, kockázatviselés',
    licence: 'engedély, igazolvány, szakszolgálati',
    rating: 'jogosítás',
    tandem: 'kétüléses',
    otherRating: 'oktató',
    member: 'tagság',
    firstAid: 'elsősegély',
    passport: 'útlevél',
    identityCard: 'személyi igazolvány, személyazonosító',
    equipment: 'mentőernyő',
    otherPermit: 'vezetői engedély, jogosítvány',
    certificate: 'minősítés, igazolás',
    unrelated:
      'előző, utolsó, díjfizetés, korábbi, orvos, orvosának, kijelölés, felhatalmazás, bankkártya, hitelkártya, fizetés, díj, tagdíj, ajánlat, kedvezmény, feltételek',
    flying: 'siklóernyő',
    number: 'szám, száma',
    otherNumber: 'adószám, ügyfélszám',
    field: 'név, neve, lakcím, korlátozások, aláírás',
    plain: 'dátuma, napja, ideje, idő, jelen, adatok',
  },
};
