import { distance } from 'fastest-levenshtein';
import { countDigits, isLetter, skeleton, type Span } from './letters';
import { english, LANGUAGES, type Language, type Meaning } from './vocabulary';

/** A phrase of the vocabulary, found in a text. */
export interface Cue extends Span {
  meaning: Meaning;
  /** The languages that have this phrase. */
  languages: Language[];
  misreadLetters: number;
}

interface Match extends Cue {
  score: number;
}

interface Phrase {
  letters: string;
  meaning: Meaning;
  languages: Language[];
  tolerance: number;
  /** One more than the tolerance, so that one of them is always read right. */
  pieces: { letters: string; offset: number }[];
}

const WHOLE_WORD_LENGTH = 4;
const SHORT_WORD_LENGTH = 7;
const MISREAD_PENALTY = 2.5;
/** Makes "valid until" one phrase and not two. */
const PHRASE_PENALTY = 0.75;

function toleranceFor(length: number): number {
  return [5, 11, 18].filter((least) => length >= least).length;
}

function compilePhrase(letters: string, meaning: Meaning): Phrase {
  const tolerance = toleranceFor(letters.length);
  const offsetOf = (piece: number) => Math.floor((piece * letters.length) / (tolerance + 1));
  const pieces = Array.from({ length: tolerance + 1 }, (_, piece) => ({
    letters: letters.slice(offsetOf(piece), offsetOf(piece + 1)),
    offset: offsetOf(piece),
  }));
  return { letters, meaning, languages: [], tolerance, pieces };
}

function compileVocabulary(): Phrase[] {
  const phrases = new Map<string, Phrase>();
  for (const language of LANGUAGES) {
    for (const [meaning, list] of Object.entries(language.phrases) as [Meaning, string][]) {
      for (const letters of list.split(',').map(skeleton)) {
        const key = `${meaning} ${letters}`;
        const phrase = phrases.get(key) ?? compilePhrase(letters, meaning);
        phrase.languages.push(language);
        phrases.set(key, phrase);
      }
    }
  }
  return [...phrases.values()];
}

let vocabulary: Phrase[] | undefined;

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

/** Every stretch of `letters` that might be the phrase. */
function* stretchesLike(phrase: Phrase, letters: string): Generator<Span> {
  const slack = Math.min(1, phrase.tolerance);
  for (const piece of phrase.pieces) {
    for (
      let at = letters.indexOf(piece.letters);
      at >= 0;
      at = letters.indexOf(piece.letters, at + 1)
    ) {
      const start = at - piece.offset;
      const end = start + phrase.letters.length;
      for (let early = -slack; early <= slack; early++) {
        for (let late = -slack; late <= slack; late++)
          yield { start: start + early, end: end + late };
      }
    }
  }
}

/** The matches that explain most of the text without overlapping, with every sense of each. */
function bestCover(matches: readonly Match[]): Cue[] {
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
export function findCues(text: string): Cue[] {
  vocabulary ??= compileVocabulary();
  const parts = text.split('').map(skeleton);
  const letters = parts.join('');
  const placeOf = parts.flatMap((part, place) => Array.from(part, () => place));

  const matches: Match[] = [];
  for (const phrase of vocabulary) {
    for (const stretch of stretchesLike(phrase, letters)) {
      const [start, last] = [placeOf[stretch.start], placeOf[stretch.end - 1]];
      if (start === undefined || last === undefined) continue;
      const end = last + 1;
      const { length } = phrase.letters;
      // Digits stand in for the odd letter, but "el 02/0" is not the Hungarian "előző".
      if (countDigits(text.slice(start, end)) > Math.min(length - 1, Math.ceil(length / 4)))
        continue;
      const misreadLetters = distance(phrase.letters, letters.slice(stretch.start, stretch.end));
      if (misreadLetters > phrase.tolerance) continue;
      if (!standsOutEnough(text, { start, end }, length, misreadLetters)) continue;
      const { meaning, languages } = phrase;
      const score = length - PHRASE_PENALTY - MISREAD_PENALTY * misreadLetters;
      matches.push({ start, end, meaning, languages, misreadLetters, score });
    }
  }

  return bestCover(matches);
}

/**
 * With so many languages, a short word is often one letter away from another's phrase: the
 * Croatian "prema" from the Spanish "prima". Makes the test that such a cue must pass on a page.
 */
export function believableAmong(pageCues: readonly Cue[]): (cue: Cue) => boolean {
  const isShaky = (cue: Cue) => cue.misreadLetters > 0 && cue.end - cue.start <= SHORT_WORD_LENGTH;
  const firm = pageCues.filter((cue) => !isShaky(cue) && cue.end - cue.start > WHOLE_WORD_LENGTH);
  const spoken = new Set([english, ...firm.flatMap(({ languages }) => languages)]);
  return (cue) => !isShaky(cue) || cue.languages.some((language) => spoken.has(language));
}

export function means(cues: readonly Cue[], ...meanings: Meaning[]): boolean {
  return cues.some((cue) => meanings.includes(cue.meaning));
}
