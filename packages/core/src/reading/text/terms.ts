import { distance } from 'fastest-levenshtein';
import { sum } from '../numbers';
import { english, LANGUAGES, type Language, type Meaning } from '../vocabulary';
import { bareLetters, countDigits, type Span } from './letters';

/** One sense of a phrase of the vocabulary, found in a text. */
export interface Term extends Span {
  phrase: string;
  meaning: Meaning;
  language: Language;
  misreadLetters: number;
  /** Whether it is too long and too well read to be a chance likeness. */
  isFirm: boolean;
}

type Print = 'crisp' | 'soft';
type Sense = Pick<Term, 'meaning' | 'language'>;
type Piece = { phrase: string; senses: Sense[]; tolerance: number; offset: number; text: string };

const SHORT_WORD = 4;
const LONG_WORD = 8;
/** The lengths from which a phrase may have one more letter misread. */
const TOLERANCES = { crisp: [5, 11, 18], soft: [5, 7, 10, 13, 17], strict: [8, 14] };
/** One of these words rules a date out, so a loose likeness to it is only an unknown word. */
const STRICT: Meaning[] = ['unrelated', 'equipment', 'otherPermit', 'otherPaper', 'noExpiry'];
const LINK_WORDS: Meaning[] = ['from', 'until', 'filler', 'number', 'otherNumber'];
/** Recognition may drop the space before a capital. */
const IN_WORD = /(?!\p{Ll}\p{Lu})\p{L}{2}/u;
const MISREAD_PENALTY = 2.2;
/** Makes "valid until" one phrase and not two. */
const PHRASE_PENALTY = 0.75;

const indexes: Partial<Record<Print, Map<string, Piece[]>>> = {};

/** A phrase is cut into one more piece than it may have faults, so one piece is always read right. */
function indexPieces(print: Print) {
  const [phrases, index] = [new Map<string, Sense[]>(), new Map<string, Piece[]>()];
  for (const language of LANGUAGES)
    for (const [meaning, list] of Object.entries(language.phrases) as [Meaning, string][])
      for (const phrase of list.split(',').map(bareLetters))
        phrases.set(phrase, [...(phrases.get(phrase) ?? []), { meaning, language }]);
  for (const [phrase, senses] of phrases) {
    const kind = senses.some(({ meaning }) => STRICT.includes(meaning)) ? 'strict' : print;
    const tolerance = TOLERANCES[kind].filter((least) => phrase.length >= least).length;
    const offsetOf = (piece: number) => Math.floor((piece * phrase.length) / (tolerance + 1));
    for (let piece = 0; piece <= tolerance; piece++) {
      const [offset, text] = [offsetOf(piece), phrase.slice(offsetOf(piece), offsetOf(piece + 1))];
      const alike = index.get(text.slice(0, 3)) ?? [];
      index.set(text.slice(0, 3), [...alike, { phrase, senses, tolerance, offset, text }]);
    }
  }
  return index;
}

/** The shorter or the more misread a phrase is, the more it has to look like a word of its own. */
function mostFaults(length: number, starts = false, ends = false): number {
  if (starts && ends) return Infinity;
  if (length >= LONG_WORD) return starts || ends ? 1 + Number(length > 1.5 * LONG_WORD) : 0;
  return length > SHORT_WORD + Number(ends) && (starts || ends) ? 0 : -1;
}

/** The matches that explain most of the text without overlapping, with any that tie. */
function bestCover<T extends Span & { score: number }>(matches: T[]): T[] {
  let best = { chosen: [] as T[], end: 0, score: 0 };
  const covers = [best];
  for (const match of matches.sort((a, b) => a.end - b.end)) {
    const before = covers.findLast(({ end }) => end <= match.start) ?? best;
    const score = before.score + match.score;
    if (score > best.score)
      covers.push((best = { chosen: [...before.chosen, match], end: match.end, score }));
  }
  return best.chosen.flatMap(({ start, end, score }) =>
    matches.filter((one) => one.start === start && one.end === end && one.score === score),
  );
}

/** Finds the vocabulary in a text, in reading order. Soft print is matched more tolerantly. */
export function findTerms(text: string, print: Print = 'crisp'): Term[] {
  const index = (indexes[print] ??= indexPieces(print));
  const parts = text.split('').map(bareLetters);
  const letters = parts.join('');
  const placeOf: number[] = [];
  parts.forEach(({ length }, place) => {
    for (let at = 0; at < length; at++) placeOf.push(place);
  });
  const isEdge = `${text} `.split('').map((next, at) => !IN_WORD.test(text.charAt(at - 1) + next));
  const matches = new Map<string, Omit<Term, keyof Sense> & { senses: Sense[]; score: number }>();

  function compare({ phrase, senses, tolerance }: Piece, from: number, to: number) {
    const start = placeOf[from] ?? 0;
    const end = (placeOf[to - 1] ?? 0) + 1;
    const { length } = phrase;
    const allowed = Math.min(tolerance, mostFaults(length, isEdge[start], isEdge[end]));
    if (Math.abs(to - from - length) > allowed) return;
    const faults = distance(phrase, letters.slice(from, to));
    if (faults > allowed) return;
    const printed = text.slice(start, end);
    // Digits stand in for the odd letter, but "el 02/0" is not "előző", nor "N. 1" the word "ni".
    if (countDigits(printed) > (length + 2) / 4 || (length <= 2 && printed.includes(' '))) return;
    const score = length - PHRASE_PENALTY - MISREAD_PENALTY * faults;
    const isExactWord = faults === 0 && length > SHORT_WORD && !!isEdge[start] && !!isEdge[end];
    const isFirm = length >= LONG_WORD ? faults < length / 5 : isExactWord;
    const match = { phrase, senses, start, end, misreadLetters: faults, isFirm, score };
    matches.set(`${phrase} ${start} ${end}`, match);
  }

  function compareAround(piece: Piece, from: number) {
    const to = from + piece.phrase.length;
    const slack = letters.startsWith(piece.phrase, from) ? 0 : Math.min(piece.tolerance, 2);
    const shift = piece.offset > 0 ? slack : 0;
    for (let start = from - shift; start <= from + shift; start++)
      for (let end = to - slack; end <= to + slack; end++)
        if (start >= 0 && end <= letters.length) compare(piece, start, end);
  }

  for (let at = 0; at < letters.length; at++)
    for (let size = 1; size <= 3; size++)
      for (const piece of index.get(letters.slice(at, at + size)) ?? [])
        if (letters.startsWith(piece.text, at)) compareAround(piece, at - piece.offset);
  const best = bestCover([...matches.values()]);
  return best.flatMap(({ phrase, senses, start, end, misreadLetters, isFirm }) =>
    senses.map((sense) => ({ phrase, start, end, misreadLetters, isFirm, ...sense })),
  );
}

export const termsMeaning = (terms: readonly Term[], ...meanings: readonly Meaning[]) =>
  terms.filter((term) => meanings.includes(term.meaning));

export const means = (terms: readonly Term[] = [], ...meanings: readonly Meaning[]) =>
  terms.some((term) => meanings.includes(term.meaning));

const isEnglish = ({ language }: Term) => language === english;

export const sensesOf = (term: Term, terms: readonly Term[]) =>
  terms.filter(({ phrase }) => phrase === term.phrase);

/** The languages of a page's texts besides English, the likeliest first, with the letters that show each. */
export function nationalLanguages(texts: readonly Term[][]) {
  const telling = texts.flatMap((terms) =>
    terms.filter(
      (one) => one.isFirm && !one.misreadLetters && !sensesOf(one, terms).some(isEnglish),
    ),
  );
  const shares = LANGUAGES.map((language) => ({
    language,
    letters: sum(telling.map((term) => (term.language === language ? term.phrase.length : 0))),
  })).sort((a, b) => b.letters - a.letters);
  return shares.filter(({ letters }) => letters > (shares[0]?.letters ?? 0) / 2);
}

/**
 * With so many languages, a short word is often another's too, or one letter from it: the Croatian
 * "prema" from the Spanish "prima". A sense in one of the page's own languages comes first.
 */
export function believable(terms: readonly Term[], national: readonly Language[]): Term[] {
  const isSpoken = (term: Term) => isEnglish(term) || national.includes(term.language);
  const standsAlone = (term: Term) =>
    term.isFirm || (term.misreadLetters === 0 && LINK_WORDS.includes(term.meaning));
  return terms.filter(
    (term) => isSpoken(term) || (standsAlone(term) && !sensesOf(term, terms).some(isSpoken)),
  );
}
