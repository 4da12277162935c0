import type { Language } from './language';

export const polish: Language = {
  locales: ['pl'],
  phrases: {
    expiry: 'ważne do, ważna do, ważny do, data ważności, termin ważności, wygasa, koniec',
    validity: 'ważne, ważność, okres',
    until: 'do',
    from: 'od, początek',
    filler: 'dnia',
    noExpiry: 'bezterminowo, bezterminowe',
    issue: 'wydania, wydano, wystawienia, zawarcia',
    birth: 'urodzenia',
    exam: 'badania, badanie',
    next: 'następne, następnego',
    unrelated: 'poprzedniego, ostatnie, ostatniego, płatności, składka, składki',
    medical: 'lekarskie, lekarskiego',
    insurance: 'ubezpieczenie, ubezpieczenia, ubezpieczony',
    licence: 'świadectwo kwalifikacji, świadectwa, licencja, licencji',
    flying: 'paralotni, uprawnienia',
    tandem: 'pasażerem',
    class: 'klasa, klasy',
    number: 'numer',
    certificate: 'orzeczenie, orzeczenia',
    policy: 'polisa, polisy',
    otherNumber: 'PESEL, NIP, REGON',
    notApplicable: 'nie dotyczy',
  },
};
