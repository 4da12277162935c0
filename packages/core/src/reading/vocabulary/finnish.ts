import type { Language } from './language';

export const finnish: Language = {
  locales: ['fi'],
  phrases: {
    expiry:
      'viimeinen voimassaolopäivä, voimassaolo päättyy, päättyy, päättymispäivä, asti, saakka',
    validity: 'voimassa, vakuutuskausi',
    from: 'alkaen, alkaa',
    noExpiry: 'toistaiseksi',
    issue: 'myönnetty, myöntämispäivä',
    birth: 'syntymäaika',
    exam: 'tarkastus',
    next: 'seuraava',
    medical: 'lääketieteellinen',
    class: 'luokka',
    insurance: 'vakuutus',
    licence: 'lupakirja, lisenssi',
    rating: 'kelpuutus',
    firstAid: 'ensiapu',
    passport: 'passi',
    identityCard: 'henkilökortti',
    equipment: 'varavarjo',
    otherPermit: 'ajokortti',
    certificate: 'todistus, todistuksen',
    unrelated:
      'edellisen, eräpäivä, edellinen, lääkäri, lääkärin, valtuutus, maksukortti, luottokortti, maksu, tarjous, alennus',
    flying: 'varjoliito',
    number: 'nro',
    field: 'nimi, rajoitukset, allekirjoitus',
    plain: 'tämä, tämän, päivä, päivämäärä',
    months: 'kuukautta',
    years: 'vuosi, vuotta',
  },
};
