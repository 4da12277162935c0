import { sum } from '@tandem/core/reading';
import type { Grid } from './runtime';

/** The model rarely dares to write a space, but gives it some chance wherever there is one. */
const SPACE_CHANCE = 0.03;
const END_OF_LATIN = 0x180;

export interface DecodedCharacter {
  text: string;
  confidence: number;
  /** Place along the strip, from 0 to 1. */
  position: number;
}

export const isLatin = (text = '') => (text.codePointAt(0) ?? 0) < END_OF_LATIN;

/** The model often takes a long dash, a colon or a bracket for its wide Chinese form. */
export const toLatin = (text: string) =>
  text.replace(/[–—]/, '-').replace(/[：，（）；]/, (wide) => wide.normalize('NFKC'));

/** Doubt between 0 and O, 1 and l, or small and capital is no doubt about what the text says. */
const shapeOf = (text = '') => text.toLowerCase().replace('o', '0').replace(/[il]/, '1');

/** Makes the function that turns the recogniser's chances into Latin characters. */
export function stepDecoder(alphabet: readonly string[]) {
  const space = alphabet.indexOf(' ');
  const latin = alphabet.flatMap((text, index) =>
    index !== space && isLatin(text) ? [index] : [],
  );

  const alike = new Map(
    latin.map((index) => [
      index,
      latin.filter((other) => shapeOf(alphabet[other]) === shapeOf(alphabet[index])),
    ]),
  );

  return ({ values, shape: [, steps = 0] }: Grid): DecodedCharacter[] => {
    const characters: DecodedCharacter[] = [];
    let previous = 0;
    let gap: DecodedCharacter | undefined;
    for (let step = 0; step < steps; step++) {
      const chanceOf = (index: number) => values[step * alphabet.length + index] ?? 0;
      let best = 0;
      // More than half leaves no other a chance, and most steps are blank.
      if (chanceOf(0) < 0.5) {
        for (const index of latin) if (chanceOf(index) > chanceOf(best)) best = index;
      }
      const position = (step + 0.5) / steps;
      const last = characters.at(-1);
      const confidence = sum(alike.get(best)?.map(chanceOf) ?? []);
      if (chanceOf(space) > chanceOf(best)) best = 0;
      if (best === 0) {
        if (last && chanceOf(space) > SPACE_CHANCE) gap = { text: ' ', confidence: 1, position };
      } else if (best === previous && last) {
        last.confidence = Math.max(last.confidence, confidence);
      } else {
        if (gap) characters.push(gap);
        characters.push({ text: alphabet[best] ?? '', confidence, position });
        gap = undefined;
      }
      previous = best;
    }
    return characters;
  };
}
