import type { ColumnMeaning } from '../api/imports';
import { nameKey, type Cell } from './cells';

/** Titles that mean one of two things, which the values under them decide. */
type Unsettled = 'timeOrDuration' | 'siteOrTime' | 'landing';

export type TitleMeaning = ColumnMeaning | Unsettled;

/** Slovene, German, English, French and Italian, as `wordsOf` gives them. */
const TITLES: Partial<Record<TitleMeaning, string>> = {
  date: `datum, dan, datum leta, datum poleta, tag, flugdatum, flugtag, date, day, flight date,
    date of flight, date time, datetime, datum ura, jour, date du vol, date de vol, data, giorno,
    data del volo, data volo`,
  time: `ura vzleta, cas vzleta, ura starta, zacetek, uhrzeit, startzeit, abflugzeit, start time,
    takeoff time, take off time, launch time, departure time, time of day, clock time,
    heure de decollage, heure decollage, heure deco, orario, ora decollo, ora di decollo`,
  landingTime: `ura pristanka, cas pristanka, konec, landezeit, ende, landing time, end time, end,
    heure d atterrissage, heure atterrissage, ora atterraggio, ora di atterraggio`,
  timeOrDuration: 'ura, cas, zeit, stunde, time, hour, heure, temps, ora, tempo',
  duration: `trajanje, trajanje leta, cas leta, cas letenja, nalet, minute, minut, min, dauer,
    flugdauer, flugzeit, minuten, flugminuten, duration, flight duration, flight time, airtime,
    air time, minutes, mins, duree, duree du vol, duree de vol, temps de vol, durata, durata volo,
    durata del volo, tempo di volo, minuti`,
  hours: `ure, ur, h, stunden, std, flugstunden, hours, flight hours, hrs, heures, heures de vol,
    ore, ore di volo`,
  count: `stevilo letov, st letov, stevilo poletov, st poletov, leti, poleti, letov, stevilo, anzahl,
    anzahl fluge, anzahl fluege, fluge, fluege, flights, number of flights, no of flights, count, qty, vols,
    nombre de vols, nb de vols, nb vols, voli, numero di voli, numero voli, n voli`,
  kind: `tandem, tandem solo, solo tandem, vrsta, vrsta leta, tip, tip leta, art, flugart, typ,
    kind, type, flight type, type of flight, biplace, type de vol, biposto, tipo, tipo di volo`,
  site: `vzletisce, kraj, lokacija, teren, startplatz, startort, fluggebiet, gebiet, ort, site,
    launch site, takeoff site, take off site, flying site, location, place, spot, lieu,
    site de vol, site de decollage, sito, luogo, localita, sito di volo`,
  siteOrTime: 'vzlet, start, abflug, launch, takeoff, take off, decollage, deco, decollo',
  landing: 'pristanek, landung, landing, atterrissage, atterissage, attero, atterraggio',
  wing: `padalo, jadralno padalo, krilo, kupola, schirm, gleitschirm, fluggerat, gerat, wing,
    glider, paraglider, canopy, voile, aile, parapente, vela, ala, parapendio`,
  harness: 'sedez, gurtzeug, harness, sellette, imbrago, selletta, imbracatura',
  operator: `podjetje, agencija, narocnik, operater, organizator, firma, unternehmen, anbieter,
    auftraggeber, veranstalter, tandemunternehmen, operator, tandem operator, company, societe,
    entreprise, entreprise biplace, operateur, azienda, azienda biposto, operatore, societa`,
  passengerName: `potnik, potnica, sopotnik, stranka, ime, priimek, ime in priimek, ime potnika,
    passagier, fluggast, gast, kunde, name, vorname, nachname, passenger, passenger name, pax,
    customer, client, first name, last name, surname, passager, passagere, nom, prenom,
    passeggero, cliente, nome, cognome`,
  passengerPhone: `telefon, tel, gsm, mobitel, telefonska stevilka, handy, telefonnummer, phone,
    phone number, passenger phone, mobile, telephone, portable, telefono, cellulare`,
  passengerSource: 'vir, quelle, source, passenger source, provenance, provenienza',
  price: `cena, znesek, cena leta, preis, betrag, flugpreis, price, amount, prix, tarif, montant,
    prezzo, importo, eur`,
  pilotFee: `honorar, zasluzek, moj honorar, lohn, verdienst, pilot fee, my fee, fee, honoraires,
    remuneration, compenso`,
  paymentMethod: `placilo, nacin placila, zahlung, zahlungsart, bezahlung, payment, payment method,
    paid by, paiement, reglement, pagamento`,
  conditions: 'pogoji, razmere, bedingungen, verhaltnisse, conditions, aerologie, condizioni',
  windKmh: 'veter km h, wind km h, wind kmh, wind speed km h, vent km h, vento km h',
  windDirDeg: 'smer vetra, windrichtung, wind from, wind direction, direction du vent',
  tempC: 'temperatura, temperatur, temperature, temp',
  weatherEstimated: 'weather estimated',
  timezone: 'timezone, time zone',
  id: 'id',
  notes: `opombe, opomba, opis, komentar, zapiski, bemerkung, bemerkungen, notiz, notizen,
    beschreibung, kommentar, notes, note, comment, comments, remarks, description, commentaire,
    commentaires, remarques, descrizione, commento, commenti`,
};

const MEANINGS = new Map(
  Object.entries(TITLES).flatMap(([meaning, titles]) =>
    titles.split(/,\s+/).map((title) => [title, meaning as TitleMeaning] as const),
  ),
);

const LONGEST_TITLE = 60;

/** What may stand beside a title without changing what it is the title of. */
const QUALIFIERS =
  /\b(v|in|en|eur|euro?s?|c|deg|h|hh|mm|ss|min|mins|minutah|minuten|minutes|minuti|urah|hours|stunden|heures|ore|dd|yy|yyyy|llll|tt|jjjj|utc|local|skupaj|skupni|skupna|skupno|total|totale|gesamt|na let|pro flug|per flight|each|par vol|per volo)\b/g;

const OTHER_CURRENCY = /\b(chf|sfr|fr|usd|gbp|hrk|kn|sit|czk|pln)\b|[$£]/;

/** Lower-case words without accents or punctuation. */
export const wordsOf = (cell: Cell) =>
  nameKey(cell)
    .replace('€', ' eur ')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();

export function meaningOfTitle(title: Cell): TitleMeaning | undefined {
  if (String(title).length > LONGEST_TITLE || OTHER_CURRENCY.test(nameKey(title))) return undefined;
  const words = wordsOf(title);
  return MEANINGS.get(words) ?? MEANINGS.get(wordsOf(words.replace(QUALIFIERS, '')));
}

/** What a title says of the numbers under it. */
export function hintsOf(title: string) {
  const words = wordsOf(title);
  const says = (pattern: string) => new RegExp(`\\b(${pattern})\\b`).test(words);
  return {
    minutes: says('min|mins|minut[a-z]*'),
    hours: says('h|hh|urah|hours|stunden|heures|ore'),
    utc: says('utc'),
    ofAll: says('skupaj|skupn[iao]|totale?|gesamt'),
    ofEach: says('na let|pro flug|per flight|each|par vol|per volo'),
  };
}
