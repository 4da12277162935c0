import type { Language } from './language';

export const romanian: Language = {
  locales: ['ro'],
  phrases: {
    expiry: 'valabil până, valabilă până, data expirării, expiră, încetează, data expirare',
    validity: 'valabil, valabilitate, perioada',
    until: 'până la',
    from: 'de la',
    noExpiry: 'nelimitat',
    issue: 'emiterii, eliberării, eliberat',
    birth: 'nașterii',
    exam: 'examinării',
    next: 'următoarea',
    class: 'clasa',
    insurance: 'asigurare, asigurat',
    policy: 'polița',
    cover: 'acoperire',
    licence: 'licență',
    rating: 'calificare, calificări',
    firstAid: 'prim ajutor',
    passport: 'pașaport',
    identityCard: 'identitate',
    otherPermit: 'permis de conducere',
    unrelated:
      'precedent, plata, ratei, anterior, medicului, examinatorului, autorizație, card bancar, ofertă, reducere, cotizație, scadență',
    flying: 'parapantă',
    number: 'număr, numărul',
    otherNumber: 'CNP',
    field: 'numele, prenume, semnătura',
    plain: 'acest, acestui, prezentul, prezenta, este',
  },
};
