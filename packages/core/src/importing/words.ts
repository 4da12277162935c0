import type { Flight } from '../api/flights';
import type { Cell } from './cells';
import { wordsOf } from './titles';

/** Reads a cell that is one of the words, in Slovene, German, English, French or Italian. */
function oneOf<Value>(...choices: [value: Value, words: string][]) {
  const values = new Map(
    choices.flatMap(([value, words]) => words.split(', ').map((word) => [word, value] as const)),
  );
  return (cell: Cell) => values.get(wordsOf(cell));
}

const YES = 'da, ja, yes, y, oui, si, true, wahr, vrai, vero, x, 1';
const NO = 'ne, nein, no, n, non, false, falsch, faux, falso, 0';

export const yesOrNo = oneOf([true, YES], [false, NO]);

export const kindOf = oneOf<Flight['kind']>(
  ['tandem', `tandem, t, tandemski, tandemflug, passagierflug, biplace, biposto, ${YES}`],
  ['solo', `solo, s, samostojni, sam, soloflug, alleinflug, einzel, monoplace, monoposto, ${NO}`],
);

export const paymentOf = oneOf<Flight['paymentMethod']>(
  ['cash', 'cash, gotovina, bar, bargeld, especes, liquide, contanti'],
  ['card', 'card, credit card, kartica, karte, kreditkarte, carte, cb, carta'],
  ['transfer', 'transfer, bank transfer, nakazilo, trr, uberweisung, virement, bonifico'],
  ['invoice', 'invoice, racun, rechnung, facture, fattura'],
);

export const conditionsOf = oneOf<Flight['conditions']>(
  ['smooth', 'smooth, calm, mirno, ruhig, calme, calmo'],
  ['thermic', 'thermic, thermal, termika, termicno, thermik, thermisch, thermique, termica'],
  ['turbulent', 'turbulent, rough, turbulentno, bockig, turbolento'],
);

export const sourceOf = oneOf<Flight['passengerSource']>(
  ['walkIn', 'walk in, walkin, laufkundschaft'],
  ['online', 'online, web, splet, internet'],
  ['hotel', 'hotel, albergo'],
  ['agency', 'agency, agencija, agentur, agence, agenzia'],
  ['other', 'other, drugo, andere, autre, altro'],
);

export const isFree = oneOf([true, 'free, gratis, brezplacno, zastonj, kostenlos, gratuit']);

const TOTAL =
  'skupaj|vsota|se[sš]tevek|(zwischen|gesamt)?summe|gesamt|sum|(sub|sous|grand)?[ -]?totale?s?';
const MENTIONS_TOTAL = new RegExp(`\\b(${TOTAL})\\b`, 'i');
const IS_TOTAL = new RegExp(`^(${TOTAL}) ?:?$`, 'i');

/** As in `Skupaj 2019` or `July total`. */
export const mentionsTotal = (cell: Cell) => MENTIONS_TOTAL.test(String(cell));

export const isTotalLabel = (cell: Cell) => IS_TOTAL.test(String(cell));
