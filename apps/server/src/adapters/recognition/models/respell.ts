import type { DecodedCharacter } from './decode-steps';
import { knownWordFinder, lettersOf, NO_LETTER } from './known-words';
import type { Grid } from './runtime';

const LEAST_CHANCE = 0.4;
/**
 * Letters, with what is taken for one inside a word, or the gap in a date that has lost its month.
 * A digit at a word's edge may be a day, and is left alone.
 */
const WORD = /\p{L}(?:[\p{L}!|]|[015](?=\p{L}))*|(?<=\d\.?) (?=\d{4})/gu;

function inCaseOf(word: string, text: string): string {
  if (/^\p{Lu}{2}/u.test(word)) return text.toUpperCase();
  return /^\p{Lu}/u.test(word) ? text.replace(/^./, (first) => first.toUpperCase()) : text;
}

/**
 * Makes the function that respells doubtful words as known ones. On soft print the recogniser drops
 * and swaps letters, but still gives the right ones some chance. Figures stay as they were read.
 */
export function speller(alphabet: readonly string[], phrases: readonly string[]) {
  const findKnownWord = knownWordFinder(phrases);
  const columns = alphabet.flatMap((text, column) => {
    const asLetter = text.replace('0', 'o').replace('1', 'l');
    const letter = text.trim() === '' ? NO_LETTER : lettersOf(asLetter)[0];
    return letter === undefined ? [] : [{ column, letter }];
  });

  function chancesAt({ values }: Grid, step: number): Float32Array {
    const chances = new Float32Array(NO_LETTER + 1);
    for (const { column, letter } of columns) {
      chances[letter] = (chances[letter] ?? 0) + (values[step * alphabet.length + column] ?? 0);
    }
    return chances;
  }

  return (grid: Grid, read: readonly DecodedCharacter[]): DecodedCharacter[] => {
    const [, stepCount = 0] = grid.shape;
    const steps = Array.from({ length: stepCount }, (_, step) => chancesAt(grid, step));
    const line = read.map(({ text }) => text).join('');
    const characters = [...read];
    // Last first, so that putting one in leaves the others in their places.
    for (const { 0: word, index: start } of [...line.matchAll(WORD)].reverse()) {
      const old = read.slice(start, start + word.length);
      // The space after a figure may stand where the word's first letters were lost.
      const before = start - (/\P{L} $/u.test(line.slice(0, start)) ? 2 : 1);
      const [from, to] = [read[before]?.position ?? 0, read[start + word.length]?.position ?? 1];
      const known = findKnownWord(word, steps.slice(Math.ceil(from * stepCount), to * stepCount));
      if (!known || known.chance < LEAST_CHANCE || known.text === word.toLowerCase()) continue;

      const spelt = word === ' ' ? ` ${known.text} ` : inCaseOf(word, known.text);
      const places = old.length > 1 ? old.map(({ position }) => position) : [from, to];
      const [first, last] = [Math.min(...places), Math.max(...places)];
      const letters = [...spelt].map((text, index) => ({
        text,
        confidence: known.chance,
        position: first + ((last - first) * index) / (spelt.length - 1),
      }));
      characters.splice(start, word.length, ...letters);
    }
    return characters;
  };
}
