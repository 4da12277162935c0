import { minBy, sum } from '@tandem/core/reading';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
/** A step's chances are those of the letters, and last that of none. */
export const NO_LETTER = LETTERS.length;

const SHORTEST_WORD = 3;
/** A known word may be this many times less likely than what was read, per letter past the second. */
const DOUBT_PER_LETTER = 8;
/** In a smudge every word is unlikely, and the least unlikely must not be taken for read. */
const LEAST_PER_LETTER = 0.2;
const BEAM = 30;
const LEAST_SHARE = 0.7;

type Steps = readonly Float32Array[];

interface WordTree {
  word?: string;
  next: Map<number, WordTree>;
}

/** After each step, the chance that just these letters have been spelt, by what that step gave. */
interface Spelling {
  last?: number;
  onLetter: number[];
  afterLetter: number[];
  /** The chance that the text begins so. */
  promise: number;
}

const plain = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

export const lettersOf = (text: string) =>
  [...plain(text)].map((letter) => LETTERS.indexOf(letter)).filter((letter) => letter >= 0);

function treeOf(words: readonly string[]): WordTree {
  const root: WordTree = { next: new Map() };
  for (const word of words) {
    let branch = root;
    for (const letter of lettersOf(word)) {
      const twig = branch.next.get(letter) ?? { next: new Map() };
      branch.next.set(letter, twig);
      branch = twig;
    }
    branch.word = plain(word);
  }
  return root;
}

function nothingSpelt(steps: Steps): Spelling {
  let chance = 1;
  const afterLetter = [1, ...steps.map((chances) => (chance *= chances[NO_LETTER] ?? 0))];
  return { onLetter: afterLetter.map(() => 0), afterLetter, promise: 1 };
}

/** One more letter, over every way of placing it: the forward rule of CTC. */
function spell(before: Spelling, letter: number, steps: Steps): Spelling {
  const spelling: Spelling = { last: letter, onLetter: [0], afterLetter: [0], promise: 0 };
  let [on, after] = [0, 0];
  steps.forEach((chances, step) => {
    const direct = letter === before.last ? 0 : (before.onLetter[step] ?? 0);
    const begun = (direct + (before.afterLetter[step] ?? 0)) * (chances[letter] ?? 0);
    after = (on + after) * (chances[NO_LETTER] ?? 0);
    on = on * (chances[letter] ?? 0) + begun;
    spelling.onLetter.push(on);
    spelling.afterLetter.push(after);
    spelling.promise += begun;
  });
  return spelling;
}

const chanceOf = ({ onLetter, afterLetter }: Spelling) =>
  (onLetter.at(-1) ?? 0) + (afterLetter.at(-1) ?? 0);

function weighWords(root: WordTree, steps: Steps) {
  const words: { text: string; weight: number }[] = [];
  let beam = [{ branch: root, spelling: nothingSpelt(steps) }];
  for (let length = 1; beam.length > 0 && length <= steps.length; length++) {
    beam = beam
      .flatMap(({ branch, spelling }) =>
        [...branch.next].map(([letter, twig]) => ({
          branch: twig,
          spelling: spell(spelling, letter, steps),
        })),
      )
      .sort((a, b) => b.spelling.promise - a.spelling.promise)
      .slice(0, BEAM);
    for (const { branch, spelling } of length < SHORTEST_WORD ? [] : beam) {
      const chance = chanceOf(spelling);
      if (!branch.word || chance < LEAST_PER_LETTER ** length) continue;
      words.push({ text: branch.word, weight: chance * DOUBT_PER_LETTER ** (length - 2) });
    }
  }
  return words;
}

/** Makes the function that finds the known word behind a doubtful one, with the chance that it is right. */
export function knownWordFinder(phrases: readonly string[]) {
  const tree = treeOf(phrases.flatMap((phrase) => [phrase, ...phrase.split(/[ '-]/)]));
  return (read: string, steps: Steps) => {
    const asRead = lettersOf(read).reduce(
      (before, letter) => spell(before, letter, steps),
      nothingSpelt(steps),
    );
    const words = weighWords(tree, steps);
    const best = minBy(words, ({ weight }) => -weight);
    const known = sum(words.map(({ weight }) => weight));
    const all = known + chanceOf(asRead);
    return best && known > LEAST_SHARE * all
      ? { text: best.text, chance: best.weight / all }
      : undefined;
  };
}
