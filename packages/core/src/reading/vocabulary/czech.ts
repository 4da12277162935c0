import type { Language } from './language';

export const czech: Language = {
  locales: ['cs', 'sk'],
  phrases: {
    expiry:
      'platnost do, platnosť do, platí do, platný do, platné do, konec platnosti, koniec platnosti, skončení platnosti, skončenia platnosti, konec pojištění, koniec poistenia',
    validity: 'platnost, platí, pojistná doba, poistná doba, období',
    until: 'do',
    from: 'od, počátek, začiatok',
    filler: 'dne, dňa',
    noExpiry: 'neomezeně, neomezená, neobmedzená, dobu neurčitou',
    issue: 'vydáno, vydání, vydania, vydaný, vystavení',
    birth: 'narození, narodenia',
    exam: 'prohlídky, prohlídka, prehliadky, vyšetření',
    next: 'příští, ďalšie',
    unrelated: 'předchozího, predchádzajúceho, poslední, splatnost',
    medical: 'zdravotní, zdravotnej, lékařský, lekársky',
    insurance: 'pojištění, poistenie, poistení, pojistka, pojišťovna, poisťovňa, pojistná',
    licence: 'průkaz, průkazu, preukaz, preukazu',
    flying: 'pilotní, padákový, kvalifikace',
    tandem: 'dvoumístný',
    class: 'třída, třídy, trieda, triedy',
    number: 'číslo, č',
    certificate: 'osvědčení, osvedčenie, posudek',
    policy: 'smlouvy, smlouva, zmluvy',
    otherNumber: 'rodné, IČO, DIČ',
  },
};
