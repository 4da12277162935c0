import type { Language } from './language';

export const croatian: Language = {
  locales: ['hr', 'sr-Latn', 'bs'],
  numerals: { jednu: 1, jedna: 1, dvije: 2, dve: 2, tri: 3, cetiri: 4, pet: 5 },
  phrases: {
    expiry:
      'vrijedi do, važi do, valjana do, datum isteka, istek, ističe, rok važenja, rok valjanosti, prestanak, valjan do, važeća do, produženo do, produljeno do, prestaje, završava, završetak, kraj osiguranja, istječe, sposoban do, produljuje se do, produžuje se do, vrijedi zaključno, osigurano do, vrijedi najdulje do, važi zaključno, vredi do, važeće do, važeći do, valjano do, valjanost do, datum prestanka, datum valjanosti, datum važenja, prestaje važiti, prestaje vrijediti, isteka, isticanja, kraj, kraj pokrića, kraj valjanosti, traje do, pokriće do, osiguran do, produžena do, produljena do, obnoviti do, produljiti do, obnova do, posljednji dan valjanosti, posljednji dan, zadnji dan, skadenca, na snazi do, sposobna do, vrijede do',
    validity:
      'vrijedi, važi, valjanost, trajanje, razdoblje, traje, važenja, valjana, pokriće, zaključno s, valjanosti, valjan, valjano, važeća, važeći, važeće, važenje, vrijede, vredi, trajanja, razdoblju, period, na snazi, vremenu, produljuje, produžuje, sezona',
    until: 'do',
    from: 'od, početak, počinje, vrijedi od, osigurano od',
    filler:
      'dana, zaključno, sati, u, godine, uključivo, uključujući, zaključno sa, god, ponoći, najdulje, s, sa',
    noExpiry:
      'trajno, neograničeno, bez roka, na neodređeno, bez vremenskog ograničenja, bez ograničenja trajanja, trajna, vrijedi trajno, neograničena, ne istječe, do opoziva, doživotno',
    notApplicable: 'N/P, nema, nije primjenjivo',
    issue:
      'izdavanja, izdano, izdana, izdata, položen, položeno, stečeno, upisa, sklopljeno, izdan, upisano, izdaje, izdato, izdao, izdanja, stjecanja, stečena, sklapanja, ugovoreno, potpisano, obavljen, obavljeno, ovjereno, ispisa, pakirano',
    birth: 'rođenja, rođen, rođena',
    exam: 'pregled, pregleda, provjera, provjere, ispit, ispita, tečaj, pregledan, pregledana, kontrola, kontrolu, obuka, osposobljavanje',
    next: 'sljedeći, sledeći, idući, sljedeća, sljedeće, kontrolni, najkasnije',
    medical:
      'liječnički, liječnička, liječničko, lekarsko, zdravstvenoj, medicinski, liječničke, liječničkog, lekarski, lekarskog, zdravstvena, zdravstvene, zdravstveno, medicinska, medicinske, sposoban',
    class: 'kategorija, kategorije, klasa, klase',
    singlePilot: 'jednim pilotom',
    insurance:
      'osiguranje, osiguranja, osiguranju, osiguranik, osiguran, osigurani, osigurano, osiguratelj, osigurateljno, osiguravajuće, odgovornosti',
    policy: 'polisa, polise, ugovora, polica, police, polici, policu, ugovor',
    cover: 'pokriće, pokrića',
    licence:
      'dozvola, dozvole, iskaznica, dozvolu, dozvoli, licenca, licencija, licencije, iskaznice',
    rating: 'ovlaštenje, ovlaštenja, ovlašćenje, ovlaštenju, ovlasti, osposobljenost',
    tandem: 'dvosjed, putnika, dvosjeda, dvosjedom, dvosed, putnikom, tandema, tandemu',
    otherRating: 'instruktor, nastavnik, učitelj',
    member: 'članstvo, članska, član, člana, kluba, klubu, saveza, članstva',
    firstAid: 'prva pomoć, prve pomoći',
    radio: 'radiotelefonija, radijska',
    passport: 'putovnica, putovnice, pasoš',
    identityCard:
      'osobna iskaznica, osobne iskaznice, lična karta, lične karte, osobna, identitet, identifikacija, identifikacijska, studentska',
    equipment:
      'pričuvni padobran, rezervni padobran, rezervnog padobrana, pakiranje, plovidbenost, pričuvnog padobrana, padobran, padobrana, prepakiranje, tehnički pregled, krila, krilo, oprema, opreme, opremu, sjedalo',
    otherPermit:
      'vozačka, vozačke, boravak, boravišna, ribolovna, lovačka, uzletište, poletište, viza, koncesija',
    certificate:
      'certifikat, certifikata, svjedodžba, svjedodžbe, potvrda, potvrde, uvjerenje, uverenja',
    unrelated:
      'prethodnog, prethodne, posljednji, plaćanja, platiti, uplate, premija, dospijeće, uplatiti, obrok, otkaz, prethodna, prethodni, prijašnja, ranije, zadnji, liječnik, liječnika, lekara, ispitivač, ispitivača, ovlast, odobrenje, rješenje, akreditacija, ordinacije, pečat, zastupnik, posrednik, kreditna, kreditne, platna kartica, bankovna, članarina, pristojba, rata, ponuda, ponude, popust, cijena, cjenik, uvjeti, obrazac, žalba, prigovor, cijepljenje, ovlašteni liječnik, ovlaštenje liječnika, dr. med, liječnice, doktor, doktora, ustanove, vida, sluha, nalaz, laboratorij, plaćeno, plaćena, plaćanje, uplatu, premije, račun, akcija, pogodnost, bodovi, pretplata, najam, okvirni ugovor, prijava štete, bilježnik, škole, lozinka, promotivni, kupon, raskid, čuvaju, čuvanje, recept, predočio, predočena, priložena, prilozi, nekažnjavanju',
    otherPaper: 'poklon bon, ulaznica',
    flying: 'parajedrilice, paraglajdera, letenje, letove',
    number: 'broj, br, oznaka',
    otherNumber: 'OIB, JMBG, zamjena',
    field:
      'prezime, imatelj, nositelj, adresa, državljanstvo, ograničenja, napomene, potpis, mjesto, vlasnik, ugovaratelj, ime, kandidat, osoba, osigurana osoba, kategorija letjelice',
    plain:
      'ovo, ova, ovaj, ove, ovog, ovoga, podaci, rok, vrijeme, je, su, će, biti, bio, ima, ostaje, se, još, samo, također, te, i, ili, za, na, po, pri, iz, o, koja, koji, koje, da, vaša, vaše, vaš, vam, navedeno, datum, dan, osnovni, opći, nova, novo, predmetna, ovu, ovom, dvije, tri, pet, smije, kojeg, kada, može, mora, rokom, izdaje se, imenovani, prevoziti, upravljati',
    endOfMonth: 'kraja, konca',
    card: 'kartica, kartice',
    months: 'mjesec, mjeseca, mjeseci, meseca, meseci',
    years: 'godinu, godine, godina',
  },
};
