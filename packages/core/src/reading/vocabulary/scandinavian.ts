import type { Language } from './language';

export const scandinavian: Language = {
  locales: ['sv', 'da', 'nb'],
  phrases: {
    expiry:
      'giltig till, giltigt till, gäller till, giltig t.o.m., utgångsdatum, sista giltighetsdag, gyldig til, gyldig ut, udløbsdato, udløber, utløpsdato, utløper, udløb, utløp, ophører, opphører, upphör, slutdato, sluttdato, slutdatum',
    validity: 'giltig, giltighetstid, gäller, gyldig, gjelder, gælder, försäkringstid',
    until: 'til, t.o.m.',
    from: 'från, fra, fr.o.m., ikrafttrædelse',
    noExpiry: 'tills vidare, ubegrænset, ubegrenset',
    issue: 'utfärdad, utfärdat, utfärdande, udstedt, udstedelse, utstedt, utstedelse',
    birth: 'födelsedatum, född, fødselsdato, født',
    exam: 'undersökning, undersøgelse, undersøkelse',
    next: 'nästa, næste, neste',
    unrelated: 'föregående, forrige, senaste, betalning',
    medical: 'medicinskt, läkarintyg, helbredsbevis, helbredsgodkendelse, legeattest, medisinsk',
    insurance: 'försäkring, forsikring',
    licence: 'licens, lisens, kompetansebevis, flygcertifikat',
    flying: 'skärmflyg',
    class: 'klass',
    certificate: 'intyg, bevis',
    policy: 'polise, försäkringsnummer, avtalenummer',
    member: 'medlem',
    otherNumber: 'personnummer, CPR',
  },
};
