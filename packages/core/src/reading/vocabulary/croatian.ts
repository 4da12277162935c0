import type { Language } from './language';

export const croatian: Language = {
  locales: ['hr', 'sr-Latn', 'bs'],
  phrases: {
    expiry:
      'vrijedi do, važi do, valjana do, datum isteka, istek, ističe, rok važenja, rok valjanosti, prestanak, valjan do, važeća do, produženo do, produljeno do, prestaje, završava, završetak, kraj osiguranja, istječe',
    validity: 'vrijedi, važi, valjanost, trajanje, razdoblje, traje',
    until: 'do',
    from: 'od, početak, počinje',
    filler: 'dana, zaključno',
    noExpiry: 'trajno, neograničeno, bez roka',
    issue: 'izdavanja, izdano, izdana, izdata',
    birth: 'rođenja, rođen, rođena',
    exam: 'pregled, pregleda',
    next: 'sljedeći, sledeći, idući',
    unrelated:
      'prethodnog, prethodne, posljednji, plaćanja, platiti, uplate, premija, dospijeće, uplatiti, obrok, otkaz',
    medical: 'liječnički, liječnička, liječničko, lekarsko, zdravstvenoj, medicinski',
    insurance: 'osiguranje, osiguranja, osiguranju, osiguranik',
    licence: 'dozvola, dozvole, iskaznica',
    flying: 'parajedrilice, paraglajdera, ovlaštenja',
    tandem: 'dvosjed, putnika',
    class: 'kategorija, kategorije, klasa, klase',
    singlePilot: 'jednim pilotom',
    number: 'broj, br, oznaka',
    certificate:
      'certifikat, certifikata, svjedodžba, svjedodžbe, potvrda, potvrde, uvjerenje, uverenja',
    policy: 'polisa, polise, ugovora',
    otherNumber: 'OIB, JMBG, zamjena',
    otherPaper: 'poklon bon, ulaznica, plovidbenost',
    notApplicable: 'N/P, nema, nije primjenjivo',
  },
};
