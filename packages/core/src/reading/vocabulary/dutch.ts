import type { Language } from './language';

export const dutch: Language = {
  locales: ['nl'],
  numerals: { een: 1, twee: 2, drie: 3, vijf: 5 },
  phrases: {
    expiry:
      'geldig tot, geldig t/m, vervaldatum, verloopt, einddatum, afloopdatum, eindigt, vervalt, loopt af, loopt tot, verlengd tot, verloopdatum, einde, geldigheid tot, eindigt op, expiratiedatum, verlengen voor, verstrijkt, verzekerd tot, laatste dag',
    validity:
      'geldig, geldigheid, looptijd, loopt, verzekeringsperiode, geldt, van kracht, periode, geldigheidsduur, verzekeringstermijn, contractduur',
    until: 'tot, t/m, tot en met',
    from: 'van, vanaf, sinds, ingangsdatum, gaat in, begindatum, startdatum, ingang',
    filler: 'op, om, uur',
    noExpiry: 'onbeperkt, onbepaalde tijd',
    notApplicable: 'n.v.t.',
    issue: 'afgifte, afgegeven, uitgifte, uitgegeven, behaald, opgemaakt, afgedrukt',
    birth: 'geboortedatum, geboren',
    exam: 'keuring, onderzoek, gekeurd, cursus',
    next: 'volgende, uiterlijk, herkeuring, herhaling',
    medical: 'medisch, medische',
    insurance: 'verzekering, verzekerde, aansprakelijkheid',
    policy: 'polis',
    cover: 'dekking, verzekerd',
    licence: 'licentie, vliegbewijs, brevet',
    rating: 'bevoegdheid, aantekening',
    tandem: 'duo',
    otherRating: 'lieren, instructeur',
    member: 'lidnummer, lidmaatschap',
    firstAid: 'EHBO, eerste hulp',
    passport: 'paspoort',
    identityCard: 'identiteitskaart, identiteitsbewijs, legitimatie, ID-kaart',
    equipment: 'reserveparachute, noodparachute, noodscherm, vouwen',
    otherPermit: 'rijbewijs, vergunning, reisverzekering',
    certificate: 'certificaat, verklaring, bewijs',
    card: 'kaart, pas',
    unrelated:
      'vorige, laatste, betaling, premie, te betalen, vorig, eerdere, oude, arts, keuringsarts, erkenning, aanwijzing, registratie, tussenpersoon, creditcard, betaalkaart, bankpas, incasso, machtiging, contributie, voldoen, aanbieding, aanbod, offerte, korting, tarief, voorwaarden, formulier, bezwaar, opzeggen',
    flying: 'schermvliegen, piloot',
    otherNumber: 'klantnummer, KvK, BSN',
    field: 'naam, houder, adres, beperkingen, handtekening, woonplaats',
    plain:
      'deze, dit, het, uw, blijft, voor, gegevens, huidige, nieuwe, datum, de, een, is, en, zijn, wordt, nog',
    class: 'klasse',
    number: 'nummer',
    months: 'maand, maanden',
    years: 'jaar, jaren',
  },
};
