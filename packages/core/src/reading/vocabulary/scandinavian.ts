import type { Language } from './language';

export const scandinavian: Language = {
  locales: ['sv', 'da', 'nb'],
  phrases: {
    expiry:
      'giltig till, giltigt till, gäller till, giltig t.o.m., utgångsdatum, sista giltighetsdag, gyldig til, gyldig ut, udløbsdato, udløber, utløpsdato, utløper, udløb, utløp, ophører, opphører, upphör, slutdato, sluttdato, slutdatum, gælder til, gjelder til, löper ut, går ut, giltigt t.o.m., gäller t.o.m.',
    validity: 'giltig, giltighetstid, gäller, gyldig, gjelder, gælder, försäkringstid',
    until: 'til, t.o.m., till, til og med, till och med',
    from: 'från, fra, fr.o.m., ikrafttrædelse',
    filler: 'den, kl',
    noExpiry: 'tills vidare, ubegrænset, ubegrenset',
    issue: 'utfärdad, utfärdat, utfärdande, udstedt, udstedelse, utstedt, utstedelse',
    birth: 'födelsedatum, född, fødselsdato, født',
    exam: 'undersökning, undersøgelse, undersøkelse',
    next: 'nästa, næste, neste, senast, senest',
    medical: 'medicinskt, läkarintyg, helbredsbevis, helbredsgodkendelse, legeattest, medisinsk',
    class: 'klass',
    insurance: 'försäkring, forsikring',
    policy: 'polise, försäkringsnummer, avtalenummer',
    cover: 'dækning, dekning, skydd',
    licence: 'licens, lisens, kompetansebevis, flygcertifikat',
    rating: 'behörighet, rettighed, rettighet, utsjekk',
    member: 'medlem, medlemskap, medlemskab',
    firstAid: 'första hjälpen, førstehjælp, førstehjelp, HLR',
    identityCard: 'ID-kort, legitimation, legitimasjon',
    equipment: 'nödskärm, nødskjerm, nødskærm, ompackning, ompakking',
    otherPermit: 'körkort, kørekort, førerkort',
    certificate: 'intyg, bevis',
    card: 'kort',
    unrelated:
      'föregående, forrige, senaste, betalning, tidigare, tidligere, flygläkare, läkare, flyvelæge, flylege, läkarens, autorisation, autorisasjon, betalkort, kreditkort, kredittkort, betalingskort, bankkort, betaling, premie, præmie, avgift, kontingent, erbjudande, tilbud, offert, rabat, rabatt, villkor, vilkår',
    flying: 'skärmflyg',
    otherNumber: 'personnummer, CPR',
    field: 'namn, navn, innehavare, begränsningar, underskrift',
    plain: 'dato, detta, denna, dette, denne, är, er, för',
  },
};
