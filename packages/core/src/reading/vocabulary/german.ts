import type { Language } from './language';

export const german: Language = {
  locales: ['de', 'de-AT'],
  phrases: {
    expiry:
      'gültig bis, Ablaufdatum, Ablauf, läuft ab, endet, befristet bis, Versicherungsende, Vertragsende, Ende der Gültigkeit, Gültigkeitsende, verlängert bis, tauglich bis, Verfalldatum, Ende, gilt bis, läuft bis, befristet, erlischt, verfällt, Laufzeitende, Verlängerung bis, zu verlängern bis, Gültigkeitsdatum, Fristende, Ablauf des',
    validity:
      'gültig, Gültigkeit, Laufzeit, Dauer, Zeitraum, Versicherungsperiode, Versicherungsschutz',
    until: 'bis',
    from: 'vom, von, ab, seit, Beginn, beginnt',
    filler: 'zum, dem, am, einschließlich, einschl, Uhr, den',
    noExpiry:
      'unbefristet, unbegrenzt, unbeschränkt gültig, lebenslang, ohne Befristung, ohne zeitliche Begrenzung',
    lifelong: 'Luftfahrerschein, Paragleiterschein',
    issue:
      'ausgestellt, Ausstellung, Ausstellungsdatum, erteilt, Erteilung, erworben, Erstausstellung, eingetragen',
    birth: 'geboren, Geburtsdatum, Geburtstag, geb',
    exam: 'Untersuchung, untersucht, Prüfung, Checkflug, Überprüfungsflug',
    next: 'nächste, nächstes, nächster',
    unrelated:
      'vorherigen, vorherige, vorheriges, vorangegangenen, bisherigen, letzte, letztes, letzten, Audiogramm, zahlbar, Zahlung, Beitrag, Prämie, Erste Hilfe, vorigen, zuletzt, abgelaufen, Fälligkeit, zu zahlen, überweisen, abgebucht, Kündigung, kündigen, gekündigt',
    medical:
      'Tauglichkeit, Tauglichkeitszeugnis, ärztlich, ärztliches, fliegerärztlich, medizinisch, flugmedizinisch',
    insurance: 'Versicherung, Haftpflicht, Versicherungsnehmer, Deckung',
    licence:
      'Lizenz, Luftfahrerschein, Paragleiterschein, Pilotenschein, Ausweis, Erlaubnis, Befähigungsnachweis, Schein',
    flying: 'Gleitschirm, Gleitsegel, Paragleiter, Hängegleiter, Luftsport, Berechtigung',
    tandem: 'Passagier, Passagierberechtigung, Doppelsitzer, doppelsitzig',
    otherRating: 'Grundberechtigung, Überland, Fluglehrer, Lehrberechtigung, Windenschlepp',
    class: 'Klasse, Kl',
    singlePilot: 'gewerblich, ein Pilot',
    number: 'Nummer, Zl',
    certificate: 'Zeugnis, Bescheinigung, Bestätigung, Referenz',
    policy: 'Versicherungsschein, Police, Polizze, Vertrag',
    member: 'Mitglied, Mitglieds',
    otherNumber:
      'Kunden, Kundennummer, Telefon, Steuer, Rechnung, Postfach, Konto, HRB, Deckungssumme, Versicherungssumme, ersetzt',
    otherPaper:
      'Gutschein, Protokoll, Prüfbericht, Packnachweis, Stückprüfung, lufttüchtig, Luftdurchlässigkeit, Saisonkarte, Jahreskarte, Liftkarte, Bergbahn',
    notApplicable: 'entfällt, nicht zutreffend, keine',
  },
};
