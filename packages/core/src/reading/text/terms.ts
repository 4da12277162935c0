import { distance } from 'fastest-levenshtein';
import { sum } from '../numbers';
import { countDigits, isLetter, bareLetters, type Span } from './letters';
import { english, LANGUAGES, type Language, type Meaning } from '../vocabulary';

/** A phrase of the vocabulary, found in a text. */
export interface Term extends Span {
  meaning: Meaning;
  /** The languages that have this phrase. */
  languages: Language[];
  misreadLetters: number;
  isWholeWord: boolean;
}

interface Match extends Term {
  score: number;
}

interface Phrase {
  letters: string;
  meaning: Meaning;
  languages: Language[];
  tolerance: number;
}

/** A phrase is cut into one more piece than it may have faults, so one is always read right. */
interface Piece {
  phrase: Phrase;
  letters: string;
  offset: number;
}

const DATE_LABELS: Meaning[] = ['expiry', 'validity', 'from', 'issue', 'birth'];
const WHOLE_WORD_LENGTH = 4;
const SHORT_WORD_LENGTH = 7;
const MISREAD_PENALTY = 2.5;
/** Makes "valid until" one phrase and not two. */
const PHRASE_PENALTY = 0.75;

function toleranceFor(length: number): number {
  return [5, 11, 18].filter((least) => length >= least).length;
}

function piecesOf(phrase: Phrase): Piece[] {
  const count = phrase.tolerance + 1;
  const offsetOf = (piece: number) => Math.floor((piece * phrase.letters.length) / count);
  return Array.from({ length: count }, (_, piece) => ({
    phrase,
    letters: phrase.letters.slice(offsetOf(piece), offsetOf(piece + 1)),
    offset: offsetOf(piece),
  }));
}

function compilePhrases(): Phrase[] {
  const phrases = new Map<string, Phrase>();
  for (const language of LANGUAGES) {
    for (const [meaning, list] of Object.entries(language.phrases) as [Meaning, string][]) {
      for (const letters of list.split(',').map(bareLetters)) {
        const key = `${meaning} ${letters}`;
        const languages = [...(phrases.get(key)?.languages ?? []), language];
        phrases.set(key, { letters, meaning, languages, tolerance: toleranceFor(letters.length) });
      }
    }
  }
  return [...phrases.values()];
}

/** The pieces of every phrase, by their first two letters. */
function compileVocabulary(): Map<string, Piece[]> {
  const index = new Map<string, Piece[]>();
  for (const piece of compilePhrases().flatMap(piecesOf)) {
    const key = piece.letters.slice(0, 2);
    index.set(key, [...(index.get(key) ?? []), piece]);
  }
  return index;
}

let dateLabels: Phrase[] | undefined;
let vocabulary: Map<string, Piece[]> | undefined;

function isWordEdge(text: string, at: number): boolean {
  const [before, after] = [text[at - 1], text[at]];
  return !isLetter(before) || !isLetter(after) || /\p{Ll}\p{Lu}/u.test(`${before}${after}`);
}

/** The shorter or the more misread a phrase is, the more it has to look like a word of its own. */
function standsOutEnough(text: string, span: Span, length: number, misreadLetters: number) {
  const [starts, ends] = [isWordEdge(text, span.start), isWordEdge(text, span.end)];
  if (length <= WHOLE_WORD_LENGTH) return starts && ends;
  if (misreadLetters > 0 && length <= SHORT_WORD_LENGTH) return starts && ends;
  if (misreadLetters > 1 || length === WHOLE_WORD_LENGTH + 1) return starts;
  return starts || ends || (misreadLetters === 0 && length > SHORT_WORD_LENGTH);
}

/** Every stretch of `letters` that might be a phrase. */
function* likelyStretches(letters: string): Generator<Span & { phrase: Phrase }> {
  vocabulary ??= compileVocabulary();
  for (let at = 0; at < letters.length; at++) {
    for (const key of new Set([letters.slice(at, at + 1), letters.slice(at, at + 2)])) {
      for (const { phrase, letters: piece, offset } of vocabulary.get(key) ?? []) {
        if (!letters.startsWith(piece, at)) continue;
        const [start, end] = [at - offset, at - offset + phrase.letters.length];
        const slack = phrase.tolerance > 0 ? [-1, 0, 1] : [0];
        for (const early of slack)
          for (const late of slack) yield { phrase, start: start + early, end: end + late };
      }
    }
  }
}

/** The matches that explain most of the text without overlapping, with every sense of each. */
function bestCover(matches: readonly Match[]): Term[] {
  interface Cover {
    matches: Match[];
    end: number;
    score: number;
  }
  let best: Cover = { matches: [], end: 0, score: 0 };
  const covers = [best];
  for (const match of [...matches].sort((a, b) => a.end - b.end)) {
    const before = covers.findLast(({ end }) => end <= match.start) ?? best;
    const score = before.score + match.score;
    if (score <= best.score) continue;
    best = { matches: [...before.matches, match], end: match.end, score };
    covers.push(best);
  }
  return best.matches.flatMap(({ start, end, score }) => {
    const senses = matches.filter(
      (one) => one.start === start && one.end === end && one.score === score,
    );
    return [...new Map(senses.map((sense) => [sense.meaning, sense])).values()];
  });
}

/** Finds the vocabulary in a text, in reading order. */
export function findTerms(text: string): Term[] {
  const parts = text.split('').map(bareLetters);
  const letters = parts.join('');
  const placeOf = parts.flatMap((part, place) => Array.from(part, () => place));

  const matches: Match[] = [];
  for (const { phrase, ...stretch } of likelyStretches(letters)) {
    const [start, last] = [placeOf[stretch.start], placeOf[stretch.end - 1]];
    if (start === undefined || last === undefined) continue;
    const end = last + 1;
    const { length } = phrase.letters;
    const misreadLetters = distance(phrase.letters, letters.slice(stretch.start, stretch.end));
    if (misreadLetters > phrase.tolerance) continue;
    if (!standsOutEnough(text, { start, end }, length, misreadLetters)) continue;
    // Digits stand in for the odd letter, but "el 02/0" is not the Hungarian "előző".
    if (countDigits(text.slice(start, end)) > Math.min(length - 1, Math.ceil(length / 4))) continue;
    const { meaning, languages } = phrase;
    const score = length - PHRASE_PENALTY - MISREAD_PENALTY * misreadLetters;
    const isWholeWord = isWordEdge(text, start) && isWordEdge(text, end);
    matches.push({ start, end, meaning, languages, misreadLetters, isWholeWord, score });
  }

  return bestCover(matches);
}

/**
 * Takes a blurred label as a whole for the date label that it is most like, as "Vaid urel" for
 * "valid until". Only for letters that recognition itself was unsure of.
 */
export function nearestLabel(text: string): Term | undefined {
  const letters = bareLetters(text);
  dateLabels ??= compilePhrases().filter(
    (phrase) => phrase.letters.length > SHORT_WORD_LENGTH && DATE_LABELS.includes(phrase.meaning),
  );
  const [best, ...others] = dateLabels
    .map((phrase) => ({ ...phrase, misreadLetters: distance(phrase.letters, letters) }))
    .sort((a, b) => a.misreadLetters - b.misreadLetters);
  if (!best || best.misreadLetters > best.letters.length / 3) return undefined;
  const isTied = others.some(
    ({ meaning, misreadLetters }) =>
      meaning !== best.meaning && misreadLetters === best.misreadLetters,
  );
  return isTied ? undefined : { ...best, start: 0, end: text.length, isWholeWord: true };
}

/**
 * With so many languages, a short word is often one letter away from another's phrase: the
 * Croatian "prema" from the Spanish "prima". Makes the test that such a term must pass on a page.
 */
export function believableAmong(pageTerms: readonly Term[]): (term: Term) => boolean {
  const isExact = (term: Term) => term.misreadLetters === 0 && term.isWholeWord;
  const lengthOf = (term: Term) => term.end - term.start;
  const firm = pageTerms.filter(
    (term) => lengthOf(term) > (isExact(term) ? WHOLE_WORD_LENGTH : SHORT_WORD_LENGTH),
  );
  const share = (language: Language) =>
    sum(firm.filter(({ languages }) => languages.includes(language)).map(lengthOf));
  const most = Math.max(...LANGUAGES.filter((one) => one !== english).map(share));
  const spoken = LANGUAGES.filter((one) => one === english || share(one) > most / 2);
  const isLinkWord = (term: Term) =>
    isExact(term) && means([term], 'from', 'until', 'filler', 'number', 'otherNumber');
  return (term) =>
    firm.includes(term) || isLinkWord(term) || term.languages.some((one) => spoken.includes(one));
}

export function means(terms: readonly Term[], ...meanings: readonly Meaning[]): boolean {
  return terms.some((term) => meanings.includes(term.meaning));
}

export const termsMeaning = (terms: readonly Term[], ...meanings: readonly Meaning[]) =>
  terms.filter((term) => meanings.includes(term.meaning));
