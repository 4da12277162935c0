import { clamp, sum } from '@tandem/core/reading';
import { consensus, isDigit } from './consensus';
import type { DecodedCharacter } from '../models/decode-steps';
import type { Models, Recogniser } from '../models/models';
import { QUICK_HEIGHT } from '../models/model-edits';
import type { Print } from '../print';
import { cutStrip, partOf, STRIP_HEIGHT, type Strip } from './strip';

/** How a strip is shown to the recogniser. Time grows with the stretch, so it starts narrow. */
interface Cut {
  stretch: number;
  heightShare: number;
  rows?: number;
}

const QUICK: Cut = { stretch: 0.85, heightShare: 1, rows: QUICK_HEIGHT };
const CAREFUL: Cut = { stretch: 1.15, heightShare: 1 };
const FURTHER_CUTS: Cut[] = [
  { stretch: 1.25, heightShare: 1 },
  { stretch: 1.3, heightShare: 1.25 },
];
const WIDTH_STEP = 16;
const WIDEST = 2400;
const LEAST_DIGITS = 3;
const SETTLED = 0.9;
const BEYOND_DOUBT = 0.985;
/** Words with digits in them, and up to three words between, as in "4 de mayo de 2028". */
const FIGURES = /\S*\d\S*(?:(?: \S+){0,3} \S*\d\S*)*/g;
/** No digit can be missing from this. */
const FULL_DATE = /^\D*\d\d\W\d\d\W\d{4}\D*$/;

const textOf = (characters: DecodedCharacter[]) => characters.map(({ text }) => text).join('');

/** Each run of figures: where it is among the characters, and from where to where on the strip. */
function figuresIn(characters: DecodedCharacter[]) {
  return [...textOf(characters).matchAll(FIGURES)]
    .map(({ 0: text, index: start }) => ({ text, start, end: start + text.length }))
    .filter(({ start, end }) => characters.slice(start, end).filter(isDigit).length >= LEAST_DIGITS)
    .map((run) => ({
      ...run,
      from: characters[run.start - 1]?.position ?? 0,
      to: characters[run.end]?.position ?? 1,
    }));
}

const digitsReach = (characters: DecodedCharacter[], least: number) =>
  characters.filter(isDigit).every(({ confidence }) => confidence >= least);

function readCut(print: Print, whole: Strip, cut: Cut, recogniser: Recogniser) {
  const strip = { ...whole, height: whole.height * cut.heightShare };
  const steps = Math.round((STRIP_HEIGHT * cut.stretch * strip.length) / strip.height / WIDTH_STEP);
  const width = clamp(steps * WIDTH_STEP, STRIP_HEIGHT, WIDEST);
  return recogniser(cutStrip(print, strip, width, cut.rows));
}

/** Grows with the number of characters that are read with confidence. */
export async function legibility(print: Print, strip: Strip, models: Models) {
  const characters = await readCut(print, strip, QUICK, models.recogniser);
  return sum(
    characters.filter(({ text }) => text !== ' ').map(({ confidence }) => confidence ** 3),
  );
}

/** Reads a strip once, then its figures again in other ways until the readings agree. */
export async function readStrip(print: Print, strip: Strip, models: Models, isSoft: boolean) {
  const recogniser = isSoft ? models.speller : models.recogniser;
  const characters = await readCut(print, strip, isSoft ? CAREFUL : QUICK, recogniser);
  const reach = (0.3 * strip.height) / strip.length;
  // Last first, so that putting one in leaves the others in their places.
  for (const { text, start, end, from, to } of figuresIn(characters).reverse()) {
    const quick = characters.slice(start, end);
    if (FULL_DATE.test(text) && digitsReach(quick, BEYOND_DOUBT)) continue;
    const readings = [quick];
    for (const cut of FURTHER_CUTS) {
      const again = await readCut(print, partOf(strip, from, to), cut, recogniser);
      readings.push(again.map((one) => ({ ...one, position: from + one.position * (to - from) })));
      if (digitsReach(consensus(readings, reach), isSoft ? BEYOND_DOUBT : SETTLED)) break;
    }
    characters.splice(start, text.length, ...consensus(readings, reach));
  }
  return characters;
}
