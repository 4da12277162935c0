import type { Language } from './language';

export const finnish: Language = {
  locales: ['fi'],
  phrases: {
    expiry: 'viimeinen voimassaolopäivä, voimassaolo päättyy, päättyy, päättymispäivä',
    validity: 'voimassa, vakuutuskausi',
    from: 'alkaen, alkaa',
    noExpiry: 'toistaiseksi',
    issue: 'myönnetty, myöntämispäivä',
    birth: 'syntymäaika',
    exam: 'tarkastus',
    next: 'seuraava',
    unrelated: 'edellisen, eräpäivä',
    medical: 'lääketieteellinen',
    insurance: 'vakuutus',
    licence: 'lupakirja, lisenssi',
    flying: 'varjoliito',
    class: 'luokka',
    number: 'nro',
    certificate: 'todistus, todistuksen',
  },
};
