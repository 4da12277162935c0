import type { Language } from './language';

export const german: Language = {
  locales: ['de', 'de-AT'],
  moreMonths: { mrz: 3, maerz: 3, jaenner: 1, feber: 2 },
  numerals: { ein: 1, eines: 1, zwei: 2, drei: 3, vier: 4, funf: 5, zwolf: 12 },
  phrases: {
    expiry:
      'gültig bis, Ablaufdatum, Ablauf, läuft ab, endet, befristet bis, Versicherungsende, Vertragsende, Ende der Gültigkeit, Gültigkeitsende, verlängert bis, tauglich bis, Verfalldatum, Ende, gilt bis, läuft bis, befristet, erlischt, verfällt, Laufzeitende, Verlängerung bis, zu verlängern bis, Gültigkeitsdatum, Fristende, Ablauf des, Geltung bis, Enddatum, Ablauftag, berechtigt bis, versichert bis, Deckungsende, letzter Gültigkeitstag, letzter Tag, Befristung, Verfall, Gültigkeit bis, Gültigkeit endet, gültig bis einschließlich, Ablauf der Gültigkeit, Ablauftermin, Ablaufzeitpunkt, Vertragsablauf, Versicherungsablauf, Verfallsdatum, Verfalltag, Endtermin, enden, erlöschen, läuft aus, ausläuft, abläuft, wirksam bis, in Kraft bis, gedeckt bis, Deckung bis, Schutz bis, zugelassen bis, erneuern bis, zu erneuern bis, erneuert bis, Erneuerung bis, Verlängerung fällig, Erneuerung fällig, verliert ihre Gültigkeit, verliert seine Gültigkeit, ungültig nach, außer Kraft, gelten bis, geeignet bis, Ende der Laufzeit, Ende der Deckung, Ende des Versicherungsschutzes, verliert, verlieren',
    validity:
      'gültig, Gültigkeit, Laufzeit, Dauer, Zeitraum, Versicherungsperiode, Versicherungsschutz, gilt, besteht, Geltungsdauer, Gültigkeitsdauer, Versicherungsjahr, läuft, verlängert, gelten, Geltung, Geltungszeitraum, Gültigkeitszeitraum, Versicherungsdauer, Versicherungszeitraum, Vertragsdauer, Vertragslaufzeit, Deckungszeitraum, Deckungsdauer, wirksam, in Kraft, Periode, Zeit, gewährt, Saison',
    until: 'bis',
    from: 'vom, von, ab, seit, Beginn, beginnt, gültig ab, gültig von, gültig vom, gültig seit',
    filler:
      'zum, dem, am, einschließlich, einschl, Uhr, den, um, mit, des, mittags, Mitternacht, inklusive, inkl, längstens, zu, und mit, Ortszeit, Ablauf des Tages',
    noExpiry:
      'unbefristet, unbegrenzt, lebenslang, ohne Befristung, ohne zeitliche Begrenzung, kein Ablaufdatum, auf Lebenszeit, nicht befristet, unbeschränkt, zeitlich unbegrenzt, ohne Ablaufdatum, ohne Ablauf, keine Befristung, bis auf Widerruf, auf unbestimmte Zeit, dauerhaft, läuft nicht ab',
    notApplicable: 'entfällt, nicht zutreffend, keine',
    issue:
      'ausgestellt, Ausstellung, Ausstellungsdatum, erteilt, Erteilung, erworben, Erstausstellung, eingetragen, bestanden, ausgefertigt, gedruckt, Druckdatum, erstellt, abgelegt, gepackt, Packdatum, teilgenommen, besucht, Ausgabe, ausgegeben, Ausfertigung, verliehen, absolviert, abgeschlossen, Abschluss, Eintrag, Eintragung, beurkundet, bestätigt am, geprüft am, Antrag, Ersterteilung, verlängert am',
    birth: 'geboren, Geburtsdatum, Geburtstag, geb',
    exam: 'Untersuchung, untersucht, Prüfung, Checkflug, Überprüfungsflug, Kurs, Lehrgang, Kontrolle, Überprüfung, Fortbildung, Untersuchungsdatum, Befund, Begutachtung, Prüfungsflug, Schulung',
    next: 'nächste, nächstes, nächster, nächsten, fällig, Nachuntersuchung, Auffrischung, Wiedervorlage, Termin, spätestens',
    medical:
      'Tauglichkeit, Tauglichkeitszeugnis, ärztlich, ärztliches, fliegerärztlich, medizinisch, flugmedizinisch, tauglich, Attest, Flugtauglichkeit, Fliegertauglichkeit, Gesundheit, Gesundheitszeugnis, Arztzeugnis, Medical, sportärztlich',
    class: 'Klasse, Kl',
    singlePilot: 'gewerblich, ein Pilot',
    insurance:
      'Versicherung, Haftpflicht, Versicherungsnehmer, Deckung, Versicherungsbestätigung, Versicherungsnachweis, Versicherungsausweis, Versicherungskarte, Versicherungszertifikat, Versicherer, Deckungsbestätigung, Deckungsnachweis, Deckungskarte, Haftpflichtausweis, Haftpflichtnachweis, Deckungszusage',
    policy:
      'Versicherungsschein, Police, Polizze, Vertrag, Policen, Polizzen, Versicherungsvertrag, VS-Nr',
    cover: 'Versicherungsschutz, Schutz, Deckung, versichert',
    licence:
      'Lizenz, Luftfahrerschein, Paragleiterschein, Pilotenschein, Ausweis, Erlaubnis, Befähigungsnachweis, Schein, Pilotenausweis, Flugschein, Fluglizenz, Brevet, Pilotenlizenz, Flugausweis, Sportlizenz, Scheines, Ausweises, Befähigungsschein, Sonderpilotenschein',
    lifelong: 'Luftfahrerschein, Paragleiterschein',
    rating: 'Berechtigung, Berechtigungen, berechtigt, Befähigung',
    tandem:
      'Passagier, Passagierberechtigung, Doppelsitzer, doppelsitzig, Passagierflug, Passagierflugberechtigung, Tandemberechtigung, Fluggast, Biplace, Doppelsitzerberechtigung, Passagierflüge, Fluggästen, zweisitzig, Doppelsitzerflüge',
    otherRating:
      'Grundberechtigung, Überland, Fluglehrer, Lehrberechtigung, Windenschlepp, einsitzig, Schlepp, Motor, Motorschirm',
    member:
      'Mitglied, Mitglieds, Mitgliedschaft, Verein, Gönner, Gönnerschaft, Gönnerausweis, Mitgliedsausweis, Verband, Alpenverein, Förderer',
    firstAid:
      'Erste Hilfe, Ersthelfer, Nothelfer, Nothilfe, Sofortmaßnahmen, Erste-Hilfe-Kurs, Nothelferausweis, Nothelferkurs, Notfallkurs',
    radio: 'Sprechfunk, Sprechfunkzeugnis, Funkzeugnis, Flugfunk, Funkerzeugnis, Funk, BZF',
    passport: 'Reisepass, Pass',
    identityCard:
      'Personalausweis, Identitätskarte, Identitätsnachweis, Lichtbildausweis, Ausweisdokument, Identität, Studentenausweis, Schülerausweis, Dienstausweis, amtlicher Ausweis, ausgewiesen durch, Legitimation',
    equipment:
      'Nachprüfschein, Rettungsgerät, Rettungsschirm, Retter, Notschirm, Packnachweis, Packung, Packtermin, Nachprüfung, Nachprüfprotokoll, Prüfbericht, Stückprüfung, lufttüchtig, Gurtzeug, Fluggerät, Gerät, Rettung, Reserve, Packintervall, Packen, Neupacken, Gerätecheck, Schirmcheck, Jahresnachprüfung, Zweijahrescheck, Musterprüfung, Karabiner, Helm, Schirm, Betriebstüchtigkeit',
    otherPermit:
      'Führerschein, Führerausweis, Fahrerlaubnis, Aufenthaltstitel, Aufenthalt, Bewilligung, Genehmigung, Gewerbe, Reiseversicherung, Krankenversicherung, Rechtsschutz, Aufenthaltsbewilligung, Ausländerausweis, Niederlassung, Visum, Geländezulassung, Startplatz, Startberechtigung, Starterlaubnis, Außenlandeerlaubnis, Fahrgenehmigung, Gewerbeschein, Fischerei, Jagdschein, Parkschein, Parkausweis, Drohne',
    certificate:
      'Zeugnis, Bescheinigung, Bestätigung, Referenz, Zeugnisses, Nachweis, Zertifikat, Urkunde',
    card: 'Karte',
    unrelated:
      'vorherigen, vorherige, vorheriges, vorangegangenen, bisherigen, letzte, letztes, letzten, Audiogramm, zahlbar, Zahlung, Beitrag, Prämie, vorigen, zuletzt, abgelaufen, Fälligkeit, zu zahlen, überweisen, abgebucht, Kündigung, kündigen, gekündigt, Vorzeugnis, Vorvertrag, Vorversicherung, früheres, früheren, altes, alten, bisherige, ersetzt, Fliegerarzt, Fliegerarztes, Arzt, Arztes, Ärztin, Sachverständiger, Sachverständigen, Prüfer, Prüfers, Anerkennung, anerkannt, Zulassung, Ermächtigung, Autorisierung, Bestellung, Akkreditierung, Zertifizierung, Praxis, Stempel, Siegel, Vermittler, Makler, Kreditkarte, Bankkarte, Zahlungskarte, Zahlungsmittel, Debitkarte, Lastschrift, Mandat, Abbuchung, Gebühr, Rate, Rechnung, Angebot, Offerte, Aktion, Rabatt, Preis, Preise, Tarif, Bedingungen, Formular, Vordruck, Fassung, Widerspruch, Widerruf, Einspruch, Beschwerde, Sehtest, Hörtest, Augen, Brille, Labor, Impfung, Sprachkenntnisse, Aufbewahrung, Einwilligung, Zugang, Passwort, Lichtbild, Zuverlässigkeitsüberprüfung, Führungszeugnis, Strafregister, Sonderangebot, Treuebonus, Bonus, Frühbucher, Gutscheincode, Rahmenvertrag, Rahmenabkommen, Gruppenvertrag, Rückversicherung, Nachmeldefrist, Meldefrist, Schadenmeldung, Kündigungsfrist, Zahlungsfrist, Zahlungsziel, bezahlt, beglichen, Garantie auf, Abo, Abonnement, Miete, Kalibrierung, Signatur, Signaturzertifikat, Flugschule, Schulzulassung, Ausbildungsbetrieb, Zentrum, Sehvermögen, Augenarzt, augenärztlich, Blutbild, Blutdruck, Lungenfunktion, Belastungs, Audiometrie, Notar, Konto, Bank, Portal, Newsletter, Vorjahr, Vorgänger, Altvertrag, Dr. med, aufbewahrt, gespeichert, Auflage, Zusatzbaustein, Zusatzdeckung, Zusatzversicherung, Hauptfälligkeit, vorgelegt, vorgelegte, vorgelegter, Anlagen, Beilagen, ursprünglich, vorläufige',
    otherPaper: 'Gutschein, Saisonkarte, Jahreskarte, Liftkarte, Bergbahn, Quittung, Fahrkarte',
    flying: 'Gleitschirm, Gleitsegel, Paragleiter, Hängegleiter, Luftsport, Flug, Flüge, Piloten',
    number: 'Nummer, Zl',
    otherNumber:
      'Kunden, Kundennummer, Telefon, Steuer, Rechnung, Postfach, Konto, HRB, Deckungssumme, Versicherungssumme, ersetzt',
    field:
      'Sehhilfe, Vorname, Nachname, Zuname, Inhaber, Inhabers, Anschrift, Adresse, Wohnort, Staatsangehörigkeit, Einschränkungen, Auflagen, Bemerkungen, Unterschrift, Ort, Startarten, Geltungsbereich, Ergebnis, Stufe, Kategorie, Name, Familienname, Versicherte Person, Versicherter, Bewerber, Antragsteller, Patient, Klasse des, Luftfahrzeug',
    plain:
      'Datum, Tag, der, die, das, des, dieser, diese, dieses, diesem, ist, sind, wird, bleibt, hat, und, für, zur, Ihr, Ihre, Ihres, Ihrer, sie, vorliegende, aktuelle, aktueller, aktuelles, neue, neues, neuer, Angaben, Daten, Person, persönliche, Art, jeweils, hiermit, Halter, Dokument, den, dem, ein, eine, einer, eines, einen, es, er, wir, uns, Ihnen, Ihren, Ihrem, sein, seine, seiner, wurde, werden, war, haben, bleiben, behält, noch, nur, auch, somit, damit, daher, dann, danach, weiterhin, zunächst, vorerst, voraussichtlich, automatisch, insgesamt, in, im, an, auf, bei, nach, oder, als, wie, folgt, sich, dass, dies, diesen, vorliegenden, obige, oben, genannte, vereinbarte, vereinbart, beantragte, weltweit, TT, MM, JJJJ, Übersicht, Eintragungen, Hinweise, allgemeine, Vertragsdaten, darf, ausgeübt, Rechte, erteilte, durchgehend, zwei, drei, fünf, kann, können, dürfen, muss, längstens, bescheinigt, bestätigt, festgestellt, anerkannt bis, Montag, Dienstag, Mittwoch, Donnerstag, Freitag, Samstag, Sonntag, weitere, weiteres, uneingeschränkt',
    endOfMonth: 'Ende, Monatsende, Ende des Monats',
    months: 'Monat, Monate, Monaten, Monats',
    years: 'Jahr, Jahre, Jahren, Jahres',
  },
};
