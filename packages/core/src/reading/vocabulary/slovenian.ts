import type { Language } from './language';

export const slovenian: Language = {
  locales: ['sl'],
  phrases: {
    expiry:
      'velja do, veljavno do, veljavna do, veljaven do, veljavnost do, datum poteka, potek, poteče, iztek, konec zavarovanja, prenehanje, preneha, izteče, se konča, konec veljavnosti, konec kritja, konec jamstva, rok veljavnosti, podaljšano do, podaljšana do',
    validity:
      'velja, veljavnost, veljavno, trajanje, obdobje, zavarovalna doba, traja, kritje, jamstvo',
    until: 'do',
    from: 'od, začetek, začne, pričetek, prične',
    filler: 'dne, vključno',
    endOfMonth: 'konca',
    noExpiry: 'trajno, neomejeno, brez omejitve veljavnosti, nedoločen čas',
    issue: 'izdaje, izdano, izdana, izdan, sklenitve, pridobljeno, vpisano, vpisa',
    birth: 'rojstva, rojen, rojena, roj',
    exam: 'pregled, pregleda, izpit',
    next: 'naslednji, naslednjega',
    unrelated:
      'prejšnjega, predhodnega, zadnji, zadnjega, plačilo, plačila, premija, zapade, avdiogram, prejšnje, obrok, zapadlost, odpoved',
    medical: 'zdravniško, zdravniški, zdravstveno, zdravstveni',
    insurance: 'zavarovanje, zavarovanju, zavarovalna, zavarovalnica, zavarovanec, odgovornosti',
    licence: 'dovoljenje, dovoljenja, licenca, izkaznica',
    flying: 'pilota, jadralnega padala, jadralno padalstvo, pooblastila',
    tandem: 'dvosed, potnika, potnikov',
    otherRating: 'učitelj, inštruktor',
    class: 'razred',
    singlePilot: 'enopilotni, komercialni',
    number: 'številka, št',
    certificate: 'spričevalo, spričevala, potrdilo, potrdila',
    policy: 'polica, police, pogodba, pogodbe',
    member: 'članska, člana',
    otherNumber: 'davčna, matična, EMŠO, DDV, račun, telefon, vsota, nadomešča',
    otherPaper:
      'darilni bon, vstopnica, zapisnik, tehnični pregled, poroznost, vozovnica, sezonska karta, žičnica',
    notApplicable: 'ni, brez, se ne uporablja',
  },
};
