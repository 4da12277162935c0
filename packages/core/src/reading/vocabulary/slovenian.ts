import type { Language } from './language';

export const slovenian: Language = {
  locales: ['sl'],
  numerals: { eno: 1, dve: 2, tri: 3, stiri: 4, pet: 5 },
  phrases: {
    expiry:
      'velja do, veljavno do, veljavna do, veljaven do, veljavnost do, datum poteka, potek, poteče, iztek, konec zavarovanja, prenehanje, preneha, izteče, se konča, konec veljavnosti, konec kritja, konec jamstva, rok veljavnosti, podaljšano do, podaljšana do, podaljša do, zadnji dan veljavnosti, izteka, zmožen do, sposoben do',
    validity:
      'velja, veljavnost, veljavno, trajanje, obdobje, zavarovalna doba, traja, kritje, jamstvo, veljavna, veljaven',
    until: 'do',
    from: 'od, začetek, začne, pričetek, prične, velja od',
    filler: 'dne, vključno, ure, uri, ob, dneva',
    endOfMonth: 'konca',
    noExpiry:
      'trajno, neomejeno, brez omejitve veljavnosti, nedoločen čas, brez časovne omejitve, brez roka, trajna, neomejena',
    notApplicable: 'ni, brez, se ne uporablja',
    issue:
      'izdaje, izdano, izdana, izdan, sklenitve, pridobljeno, vpisano, vpisa, opravljen, opravljeno, opravil, natisnjeno, sklenjeno',
    birth: 'rojstva, rojen, rojena, roj',
    exam: 'pregled, pregleda, izpit, tečaj, preverjanje, preizkus',
    next: 'naslednji, naslednjega, naslednje, naslednja, kontrolni, ponovni, najkasneje, najpozneje',
    medical: 'zdravniško, zdravniški, zdravstveno, zdravstveni',
    class: 'razred',
    singlePilot: 'enopilotni, komercialni',
    insurance: 'zavarovanje, zavarovanju, zavarovalna, zavarovalnica, zavarovanec, odgovornosti',
    policy: 'polica, police, pogodba, pogodbe',
    cover: 'kritje, kritja, jamstvo',
    licence: 'dovoljenje, dovoljenja, licenca, izkaznica',
    rating: 'pooblastilo, pooblastila, rating',
    tandem: 'dvosed, potnika, potnikov, sopotnik, sopotnikom, tandemski',
    otherRating: 'učitelj, inštruktor, vleka, samostojno, motorni',
    member: 'članska, člana, članstvo, članstva, društvo, društva, klub, kluba',
    firstAid: 'prva pomoč, prve pomoči, prvi pomoči',
    radio: 'radijska, radijske, radijsko, radiotelefonija, radiotelefonista',
    passport: 'potni list, potnega lista',
    identityCard:
      'osebna izkaznica, osebne izkaznice, osebni dokument, osebnega dokumenta, osebna, istovetnost',
    equipment:
      'rezervno padalo, rezervnega padala, reševalno padalo, reševalnega padala, rezerva, rezerve, prepakiranje, zlaganje, tehnični pregled, plovnost, oprema, opreme',
    otherPermit: 'vozniško, vozniškega, prebivanje, dovolilnica',
    certificate: 'spričevalo, spričevala, potrdilo, potrdila, listina, ocena, dokazilo',
    card: 'kartica, kartice',
    unrelated:
      'prejšnjega, predhodnega, zadnji, zadnjega, plačilo, plačila, premija, zapade, avdiogram, prejšnje, obrok, zapadlost, odpoved, prejšnji, prejšnja, predhodno, staro, stara, nadomešča, zdravnik, zdravnika, zdravnice, izpraševalec, izpraševalca, ocenjevalec, ocenjevalca, imenovanje, akreditacija, koncesija, ambulante, žig, zastopnik, zastopnika, posrednik, plačilna kartica, plačilne kartice, kreditna, kreditne, bančna, bančne, trajnik, obremenitev, plačati, poravnajte, članarina, taksa, ponudba, ponudbe, popust, akcija, cenik, cena, pogoji, obrazec, obrazca, pritožba, pritožbo, cepljenje, očala, soglasje, ugodnost',
    otherPaper: 'darilni bon, vstopnica, vozovnica, sezonska karta, žičnica, kupon, bon',
    flying: 'pilota, jadralnega padala, jadralno padalstvo, letenje, jadralnim padalom, padalca',
    number: 'številka, št',
    otherNumber: 'davčna, matična, EMŠO, DDV, račun, telefon, vsota, nadomešča',
    field:
      'ime, priimek, imetnik, imetnika, naslov, državljanstvo, država, omejitve, opombe, podpis, kraj, stopnja',
    plain:
      'datum, dan, tega, te, to, ta, je, in, za, se, vaše, vaša, novo, nova, podatki, vrsta, rok, sedanje',
  },
};
