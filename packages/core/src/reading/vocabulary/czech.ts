import type { Language } from './language';

export const czech: Language = {
  locales: ['cs', 'sk'],
  numerals: { jeden: 1, dva: 2, tri: 3, pet: 5, pat: 5 },
  phrases: {
    expiry:
      'platnost do, platnosť do, platí do, platný do, platné do, konec platnosti, koniec platnosti, skončení platnosti, skončenia platnosti, konec pojištění, koniec poistenia, platná do, končí, vyprší, prodlouženo do, zaniká, uplynutia platnosti, platnost končí, datum ukončení, datum expirace, pozbývá platnosti, způsobilý do, sjednáno do, konec, koniec',
    validity:
      'platnost, platí, pojistná doba, poistná doba, období, platný, platná, platné, trvá, doba pojištění, doba poistenia',
    until: 'do',
    from: 'od, počátek, začiatok',
    filler: 'dne, dňa, včetně, vrátane, hod',
    noExpiry:
      'neomezeně, neomezená, neobmedzená, dobu neurčitou, bez omezení platnosti, bez časového omezení, trvale',
    issue:
      'vydáno, vydání, vydania, vydaný, vystavení, vystaveno, vydán, vydané, uzavření, získáno',
    birth: 'narození, narodenia',
    exam: 'prohlídky, prohlídka, prehliadky, vyšetření, zkouška, zkoušky, skúška, kurz, přezkoušení',
    next: 'příští, ďalšie, další, následující, nasledujúca, ďalšia, nejpozději',
    medical: 'zdravotní, zdravotnej, lékařský, lekársky',
    class: 'třída, třídy, trieda, triedy',
    insurance: 'pojištění, poistenie, poistení, pojistka, pojišťovna, poisťovňa, pojistná',
    policy: 'smlouvy, smlouva, zmluvy',
    cover: 'krytí, krytie, pojistná ochrana',
    licence: 'průkaz, průkazu, preukaz, preukazu',
    rating: 'kvalifikace, kvalifikácia, oprávnění',
    tandem: 'dvoumístný, tandemový, tandemová, tandemu, dvojmiestny',
    member: 'členství, členstvo',
    firstAid: 'první pomoc, první pomoci, prvá pomoc, prvej pomoci',
    radio: 'radiotelefonisty, rádiotelefonistu',
    passport: 'cestovní pas, cestovního pasu, cestovný pas',
    identityCard:
      'občanský průkaz, občanského průkazu, občiansky preukaz, občianskeho preukazu, totožnosti, OP',
    equipment:
      'záložní padák, záložního padáku, záložný padák, přebalení, technická prohlídka, technický průkaz',
    otherPermit: 'řidičský, řidičského, vodičský',
    certificate: 'osvědčení, osvedčenie, posudek, potvrzení, potvrdenie, posudku, doklad',
    unrelated:
      'předchozího, predchádzajúceho, poslední, splatnost, předchozí, predchádzajúce, původní, posledné, lékař, lékaře, lekára, examinátor, examinátora, pověření, poverenie, razítko, zprostředkovatel, platební, platobná, kreditní, platba, platby, uhraďte, splatné, příspěvek, poplatek, nabídka, nabídky, ponuka, sleva, zľava, ceník, podmínky, formulář, tiskopis, odvolání, očkování',
    flying: 'pilotní, padákový, kluzák, klzáka',
    number: 'číslo, č',
    otherNumber: 'rodné, IČO, DIČ',
    field: 'jméno, příjmení, meno, priezvisko, držitel, bydliště, omezení, obmedzenia, poznámky',
    plain:
      'tento, toto, tohoto, tato, pro, pre, údaje, datum, dátum, je, jsou, a, na, se, vaše, tohto, táto',
    months: 'měsíce, měsíců, mesiace, mesiacov',
    years: 'rok, roky, roků, let, rokov',
  },
};
