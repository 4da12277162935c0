import type { Language } from './language';

export const croatian: Language = {
  locales: ['hr', 'sr-Latn', 'bs'],
  numerals: { jednu: 1, jedna: 1, dvije: 2, dve: 2, tri: 3, cetiri: 4, pet: 5 },
  phrases: {
    expiry:
      'vrijedi do, važi do, valjana do, datum isteka, istek, ističe, rok važenja, rok valjanosti, prestanak, valjan do, važeća do, produženo do, produljeno do, prestaje, završava, završetak, kraj osiguranja, istječe, sposoban do, produljuje se do, produžuje se do, vrijedi zaključno, osigurano do',
    validity:
      'vrijedi, važi, valjanost, trajanje, razdoblje, traje, važenja, valjana, pokriće, zaključno s',
    until: 'do',
    from: 'od, početak, počinje, vrijedi od, osigurano od',
    filler: 'dana, zaključno, sati, u, godine',
    noExpiry:
      'trajno, neograničeno, bez roka, na neodređeno, bez vremenskog ograničenja, bez ograničenja trajanja',
    notApplicable: 'N/P, nema, nije primjenjivo',
    issue:
      'izdavanja, izdano, izdana, izdata, položen, položeno, stečeno, upisa, sklopljeno, izdan, upisano',
    birth: 'rođenja, rođen, rođena',
    exam: 'pregled, pregleda, provjera, provjere, ispit, ispita, tečaj',
    next: 'sljedeći, sledeći, idući, sljedeća, sljedeće, kontrolni, najkasnije',
    medical: 'liječnički, liječnička, liječničko, lekarsko, zdravstvenoj, medicinski',
    class: 'kategorija, kategorije, klasa, klase',
    singlePilot: 'jednim pilotom',
    insurance: 'osiguranje, osiguranja, osiguranju, osiguranik',
    policy: 'polisa, polise, ugovora, polica, police',
    cover: 'pokriće, pokrića',
    licence: 'dozvola, dozvole, iskaznica',
    rating: 'ovlaštenje, ovlaštenja, ovlašćenje',
    tandem: 'dvosjed, putnika',
    otherRating: 'instruktor, nastavnik, učitelj',
    member: 'članstvo, članska',
    firstAid: 'prva pomoć, prve pomoći',
    radio: 'radiotelefonija, radijska',
    passport: 'putovnica, putovnice, pasoš',
    identityCard: 'osobna iskaznica, osobne iskaznice, lična karta, lične karte, osobna, identitet',
    equipment: 'pričuvni padobran, rezervni padobran, rezervnog padobrana, pakiranje, plovidbenost',
    otherPermit: 'vozačka, vozačke, boravak, boravišna',
    certificate:
      'certifikat, certifikata, svjedodžba, svjedodžbe, potvrda, potvrde, uvjerenje, uverenja',
    unrelated:
      'prethodnog, prethodne, posljednji, plaćanja, platiti, uplate, premija, dospijeće, uplatiti, obrok, otkaz, prethodna, prethodni, prijašnja, ranije, zadnji, liječnik, liječnika, lekara, ispitivač, ispitivača, ovlast, odobrenje, rješenje, akreditacija, ordinacije, pečat, zastupnik, posrednik, kreditna, kreditne, platna kartica, bankovna, članarina, pristojba, rata, ponuda, ponude, popust, cijena, cjenik, uvjeti, obrazac, žalba, prigovor, cijepljenje',
    otherPaper: 'poklon bon, ulaznica',
    flying: 'parajedrilice, paraglajdera, letenje, letove',
    number: 'broj, br, oznaka',
    otherNumber: 'OIB, JMBG, zamjena',
    field:
      'prezime, imatelj, nositelj, adresa, državljanstvo, ograničenja, napomene, potpis, mjesto, vlasnik, ugovaratelj',
    plain: 'ovo, ova, ovaj, ove, ovog, ovoga, podaci, rok, vrijeme',
  },
};
