import type { Language } from './language';

export const romanian: Language = {
  locales: ['ro'],
  phrases: {
    expiry: 'valabil până, valabilă până, data expirării, expiră',
    validity: 'valabil, valabilitate, perioada',
    until: 'până la',
    from: 'de la',
    noExpiry: 'nelimitat',
    issue: 'emiterii, eliberării, eliberat',
    birth: 'nașterii',
    exam: 'examinării',
    next: 'următoarea',
    unrelated: 'precedent, plata, ratei',
    insurance: 'asigurare, asigurat',
    licence: 'licență',
    flying: 'parapantă',
    class: 'clasa',
    number: 'număr, numărul',
    policy: 'polița',
    otherNumber: 'CNP',
  },
};
