import type { Language } from './language';

export const slovenian: Language = {
  locales: ['sl'],
  numerals: { eno: 1, dve: 2, tri: 3, stiri: 4, pet: 5 },
  phrases: {
    expiry:
      'velja do, veljavno do, veljavna do, veljaven do, veljavnost do, datum poteka, potek, poteče, iztek, konec zavarovanja, prenehanje, preneha, izteče, se konča, konec veljavnosti, konec kritja, konec jamstva, rok veljavnosti, podaljšano do, podaljšana do, podaljša do, zadnji dan veljavnosti, izteka, zmožen do, sposoben do, veljavno še do, datum izteka, datum prenehanja, datum veljavnosti, velja najdlje do, velja največ do, preneha veljati, se izteče, potekel bo, poteka, zaključek, konec, konec obdobja, zavarovano do, zavarovan do, krito do, kritje do, traja do, obnoviti do, podaljšati do, obnova do, zadnji dan, zadnji dan kritja, skadenca, ugasne, veljajo do',
    validity:
      'velja, veljavnost, veljavno, trajanje, obdobje, zavarovalna doba, traja, kritje, jamstvo, veljavna, veljaven, veljavnosti, veljajo, veljati, čas trajanja, trajanja, zavarovalno obdobje, zavarovalno leto, v veljavi, času, sezona, podaljšano, podaljšana, podaljšuje',
    until: 'do',
    from: 'od, začetek, začne, pričetek, prične, velja od',
    filler:
      'dne, vključno, ure, uri, ob, dneva, vklj, vključno z, vključno s, polnoči, najdlje, leta',
    endOfMonth: 'konca',
    noExpiry:
      'trajno, neomejeno, brez omejitve veljavnosti, nedoločen čas, brez časovne omejitve, brez roka, trajna, neomejena, velja trajno, ne poteče, do preklica, časovno neomejeno, doživljenjsko',
    notApplicable: 'ni, brez, se ne uporablja',
    issue:
      'izdaje, izdano, izdana, izdan, sklenitve, pridobljeno, vpisano, vpisa, opravljen, opravljeno, opravil, natisnjeno, sklenjeno, izdaja, izdal, podeljeno, pridobitve, pridobljena, pridobil, sklenjena, sklenitev, vpis, opravljena, izpisa, zloženo, overjeno',
    birth: 'rojstva, rojen, rojena, roj, rojstni, rojstvo',
    exam: 'pregled, pregleda, izpit, tečaj, preverjanje, preizkus, pregledan, pregledana, izpita, usposabljanje, preverjanja',
    next: 'naslednji, naslednjega, naslednje, naslednja, kontrolni, ponovni, najkasneje, najpozneje',
    medical:
      'zdravniško, zdravniški, zdravstveno, zdravstveni, zdravniškega, zdravniška, zdravstvene, zdravstvena, zdravstveno sposoben, zmožnosti, letalsko-medicinsko',
    class: 'razred, razreda',
    singlePilot: 'enopilotni, komercialni',
    insurance:
      'zavarovanje, zavarovanju, zavarovalna, zavarovalnica, zavarovanec, odgovornosti, zavarovanja, zavarovalno, zavarovalne, zavarovan, zavarovalec, zavarovani',
    policy: 'polica, police, pogodba, pogodbe, polico, polici, zavarovalna polica',
    cover: 'kritje, kritja, jamstvo',
    licence: 'dovoljenje, dovoljenja, licenca, izkaznica, licence, licenco, dovoljenju, izkaznice',
    rating: 'pooblastilo, pooblastila, rating, ratinga, pooblastil, usposobljenost, kvalifikacija',
    tandem:
      'dvosed, potnika, potnikov, sopotnik, sopotnikom, tandemski, tandema, tandemu, tandemsko, dvosedežno, dvosedežnega, v dvoje, potnikom, sopotnika',
    otherRating: 'učitelj, inštruktor, vleka, samostojno, motorni',
    member:
      'članska, člana, članstvo, članstva, društvo, društva, klub, kluba, član, zveze, članski',
    firstAid: 'prva pomoč, prve pomoči, prvi pomoči',
    radio: 'radijska, radijske, radijsko, radiotelefonija, radiotelefonista',
    passport: 'potni list, potnega lista',
    identityCard:
      'osebna izkaznica, osebne izkaznice, osebni dokument, osebnega dokumenta, osebna, istovetnost, identifikacija, študentska',
    equipment:
      'rezervno padalo, rezervnega padala, reševalno padalo, reševalnega padala, rezerva, rezerve, prepakiranje, zlaganje, tehnični pregled, plovnost, oprema, opreme, padala pregled, pregled padala, pregled krila, krila, krilo, sedež, čelada',
    otherPermit:
      'vozniško, vozniškega, prebivanje, dovolilnica, ribolovno, lovska, vzletišče, vzletišča, parkirna, vizum',
    certificate: 'spričevalo, spričevala, potrdilo, potrdila, listina, ocena, dokazilo',
    card: 'kartica, kartice',
    unrelated:
      'prejšnjega, predhodnega, zadnji, zadnjega, plačilo, plačila, premija, zapade, avdiogram, prejšnje, obrok, zapadlost, odpoved, prejšnji, prejšnja, predhodno, staro, stara, nadomešča, zdravnik, zdravnika, zdravnice, izpraševalec, izpraševalca, ocenjevalec, ocenjevalca, imenovanje, akreditacija, koncesija, ambulante, žig, zastopnik, zastopnika, posrednik, plačilna kartica, plačilne kartice, kreditna, kreditne, bančna, bančne, trajnik, obremenitev, plačati, poravnajte, članarina, taksa, ponudba, ponudbe, popust, akcija, cenik, cena, pogoji, obrazec, obrazca, pritožba, pritožbo, cepljenje, očala, soglasje, ugodnost, pooblaščeni zdravnik, pooblastilo zdravnika, licenca zdravnika, dr. med, zdravnica, izvajalec, izvajalca, vida, sluha, okulist, krvi, laboratorij, izvid, plačano, plačana, plačljivo, položnica, točke, zvestobe, naročnina, garancija, najem, krovna pogodba, okvirna pogodba, prijava škode, ugovor, šole, digitalno potrdilo, elektronski podpis, geslo, promocija, koda, hranimo, hramba, recept, asistenca, varnostno, predložil, predloženo, predložena, priloge, nekaznovanosti',
    otherPaper: 'darilni bon, vstopnica, vozovnica, sezonska karta, žičnica, kupon, bon',
    flying: 'pilota, jadralnega padala, jadralno padalstvo, letenje, jadralnim padalom, padalca',
    number: 'številka, št',
    otherNumber: 'davčna, matična, EMŠO, DDV, račun, telefon, vsota, nadomešča',
    field:
      'ime, priimek, imetnik, imetnika, naslov, državljanstvo, država, omejitve, opombe, podpis, kraj, stopnja, zavarovana oseba, oseba, imetnica, kandidat, preiskovanec, kategorija, prebivališče',
    plain:
      'datum, dan, tega, te, to, ta, je, in, za, se, vaše, vaša, novo, nova, podatki, vrsta, rok, sedanje, bo, so, bil, bila, bilo, ima, ostane, ostaja, še, le, samo, tudi, ter, ali, pa, na, po, pri, iz, s, z, v, o, ki, da, tem, tej, tisto, vaš, vašega, vam, vas, njegovo, navedeno, zgoraj, osnovni, splošni, sklenjeno za, predmetno, dve, tri, pet, katerega, kdaj, katere, sme, lahko, mora, izdaja se, se izda, dalje',
    months: 'mesec, meseca, mesece, mesecev',
    years: 'leto, leti, leta, let',
  },
};
