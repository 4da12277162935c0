import type { Language } from './language';

export const german: Language = {
  locales: ['de', 'de-AT'],
  moreMonths: { mrz: 3, maerz: 3, jaenner: 1, feber: 2 },
  numerals: { ein: 1, eines: 1, zwei: 2, drei: 3, vier: 4, funf: 5, zwolf: 12 },
  phrases: {
    expiry:
      'gültig bis, Ablaufdatum, Ablauf, läuft ab, endet, befristet bis, Versicherungsende, Vertragsende, Ende der Gültigkeit, Gültigkeitsende, verlängert bis, tauglich bis, Verfalldatum, Ende, gilt bis, läuft bis, befristet, erlischt, verfällt, Laufzeitende, Verlängerung bis, zu verlängern bis, Gültigkeitsdatum, Fristende, Ablauf des, Geltung bis, Enddatum, Ablauftag, berechtigt bis, versichert bis, Deckungsende, letzter Gültigkeitstag, letzter Tag, Befristung, Verfall',
    validity:
      'gültig, Gültigkeit, Laufzeit, Dauer, Zeitraum, Versicherungsperiode, Versicherungsschutz, gilt, besteht, Geltungsdauer, Gültigkeitsdauer, Versicherungsjahr, läuft, verlängert',
    until: 'bis',
    from: 'vom, von, ab, seit, Beginn, beginnt, gültig ab, gültig von, gültig vom, gültig seit',
    filler: 'zum, dem, am, einschließlich, einschl, Uhr, den, um, mit, des, mittags, Mitternacht',
    noExpiry:
      'unbefristet, unbegrenzt, unbeschränkt gültig, lebenslang, ohne Befristung, ohne zeitliche Begrenzung, kein Ablaufdatum, auf Lebenszeit, nicht befristet, unbeschränkt',
    notApplicable: 'entfällt, nicht zutreffend, keine',
    issue:
      'ausgestellt, Ausstellung, Ausstellungsdatum, erteilt, Erteilung, erworben, Erstausstellung, eingetragen, bestanden, ausgefertigt, gedruckt, Druckdatum, erstellt, abgelegt, gepackt, Packdatum, teilgenommen, besucht',
    birth: 'geboren, Geburtsdatum, Geburtstag, geb',
    exam: 'Untersuchung, untersucht, Prüfung, Checkflug, Überprüfungsflug, Kurs, Lehrgang, Kontrolle, Überprüfung, Fortbildung',
    next: 'nächste, nächstes, nächster, nächsten, fällig, Nachuntersuchung, Auffrischung, Wiedervorlage, Termin, spätestens',
    medical:
      'Tauglichkeit, Tauglichkeitszeugnis, ärztlich, ärztliches, fliegerärztlich, medizinisch, flugmedizinisch, tauglich, Attest, Flugtauglichkeit',
    class: 'Klasse, Kl',
    singlePilot: 'gewerblich, ein Pilot',
    insurance:
      'Versicherung, Haftpflicht, Versicherungsnehmer, Deckung, Versicherungsbestätigung, Versicherungsnachweis',
    policy: 'Versicherungsschein, Police, Polizze, Vertrag',
    cover: 'Versicherungsschutz, Schutz, Deckung, versichert',
    licence:
      'Lizenz, Luftfahrerschein, Paragleiterschein, Pilotenschein, Ausweis, Erlaubnis, Befähigungsnachweis, Schein, Pilotenausweis, Flugschein, Fluglizenz',
    lifelong: 'Luftfahrerschein, Paragleiterschein',
    rating: 'Berechtigung, Berechtigungen, berechtigt, Befähigung',
    tandem:
      'Passagier, Passagierberechtigung, Doppelsitzer, doppelsitzig, Passagierflug, Passagierflugberechtigung, Tandemberechtigung, Fluggast',
    otherRating:
      'Grundberechtigung, Überland, Fluglehrer, Lehrberechtigung, Windenschlepp, einsitzig, Schlepp, Motor, Motorschirm',
    member: 'Mitglied, Mitglieds, Mitgliedschaft, Verein',
    firstAid: 'Erste Hilfe, Ersthelfer, Nothelfer, Nothilfe, Sofortmaßnahmen',
    radio: 'Sprechfunk, Sprechfunkzeugnis, Funkzeugnis, Flugfunk, Funkerzeugnis, Funk, BZF',
    passport: 'Reisepass, Pass',
    identityCard:
      'Personalausweis, Identitätskarte, Identitätsnachweis, Lichtbildausweis, Ausweisdokument, Identität',
    equipment:
      'Rettungsgerät, Rettungsschirm, Retter, Notschirm, Packnachweis, Packung, Packtermin, Nachprüfung, Nachprüfprotokoll, Prüfbericht, Stückprüfung, lufttüchtig, Gurtzeug, Fluggerät, Gerät',
    otherPermit:
      'Führerschein, Führerausweis, Fahrerlaubnis, Aufenthaltstitel, Aufenthalt, Bewilligung, Genehmigung, Gewerbe, Reiseversicherung, Krankenversicherung, Rechtsschutz',
    certificate:
      'Zeugnis, Bescheinigung, Bestätigung, Referenz, Zeugnisses, Nachweis, Zertifikat, Urkunde',
    card: 'Karte',
    unrelated:
      'vorherigen, vorherige, vorheriges, vorangegangenen, bisherigen, letzte, letztes, letzten, Audiogramm, zahlbar, Zahlung, Beitrag, Prämie, vorigen, zuletzt, abgelaufen, Fälligkeit, zu zahlen, überweisen, abgebucht, Kündigung, kündigen, gekündigt, Vorzeugnis, Vorvertrag, Vorversicherung, früheres, früheren, altes, alten, bisherige, ersetzt, Fliegerarzt, Fliegerarztes, Arzt, Arztes, Ärztin, Sachverständiger, Sachverständigen, Prüfer, Prüfers, Anerkennung, anerkannt, Zulassung, Ermächtigung, Autorisierung, Bestellung, Akkreditierung, Zertifizierung, Praxis, Stempel, Siegel, Vermittler, Makler, Kreditkarte, Bankkarte, Zahlungskarte, Zahlungsmittel, Debitkarte, Lastschrift, Mandat, Abbuchung, Gebühr, Rate, Rechnung, Angebot, Offerte, Aktion, Rabatt, Preis, Preise, Tarif, Bedingungen, Formular, Vordruck, Fassung, Widerspruch, Widerruf, Einspruch, Beschwerde, Sehtest, Hörtest, Augen, Brille, Labor, Impfung, Sprachkenntnisse, Aufbewahrung, Einwilligung, Zugang, Passwort, Lichtbild',
    otherPaper: 'Gutschein, Saisonkarte, Jahreskarte, Liftkarte, Bergbahn, Quittung, Fahrkarte',
    flying: 'Gleitschirm, Gleitsegel, Paragleiter, Hängegleiter, Luftsport, Flug, Flüge, Piloten',
    number: 'Nummer, Zl',
    otherNumber:
      'Kunden, Kundennummer, Telefon, Steuer, Rechnung, Postfach, Konto, HRB, Deckungssumme, Versicherungssumme, ersetzt',
    field:
      'Vorname, Nachname, Zuname, Inhaber, Inhabers, Anschrift, Adresse, Wohnort, Staatsangehörigkeit, Einschränkungen, Auflagen, Bemerkungen, Unterschrift, Ort, Startarten, Geltungsbereich, Ergebnis, Stufe, Kategorie',
    plain:
      'Datum, Tag, der, die, das, des, dieser, diese, dieses, diesem, ist, sind, wird, bleibt, hat, und, für, zur, Ihr, Ihre, Ihres, Ihrer, sie, vorliegende, aktuelle, aktueller, aktuelles, neue, neues, neuer, Angaben, Daten, Person, persönliche, Art, jeweils, hiermit, Halter, Dokument',
  },
};
