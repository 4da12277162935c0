import { clamp, mean, sum } from '@tandem/core/reading';
import type { DecodedCharacter } from './decode-steps';
import type { Models } from './models';
import type { Picture } from './picture';
import { cutStrip, STRIP_HEIGHT, type Strip } from './strip';

/** Time grows with width, so words are read narrow. Digits are read again, stretched. */
const QUICK_STRETCH = 1;
const CAREFUL_STRETCH = 1.4;
const WIDTH_STEP = 16;
const WIDEST = 2400;
const DISPUTED_CONFIDENCE = 0.6;

const isDigit = ({ text }: DecodedCharacter) => /\d/.test(text);
const digitsOf = (characters: DecodedCharacter[]) => characters.filter(isDigit);
const textOf = (characters: DecodedCharacter[]) => characters.map(({ text }) => text).join('');
const confidenceOf = (characters: DecodedCharacter[]) =>
  mean(characters.filter(({ text }) => text !== ' ').map(({ confidence }) => confidence));

/**
 * Takes the better of two readings of one strip. Where the other holds a different digit, or one
 * more, the digits at that place lose their confidence.
 */
export function reconcile(first: DecodedCharacter[], second: DecodedCharacter[], reach: number) {
  if (textOf(digitsOf(first)) === textOf(digitsOf(second))) {
    return confidenceOf(first) > confidenceOf(second) + 0.02 ? first : second;
  }
  const secondIsBetter =
    digitsOf(second).length > digitsOf(first).length ||
    confidenceOf(second) + 0.02 >= confidenceOf(first);
  const [better, other] = secondIsBetter ? [second, first] : [first, second];
  const isNear = (a: DecodedCharacter, b: DecodedCharacter, times: number) =>
    Math.abs(a.position - b.position) < reach * times;
  const disputed = digitsOf(other).filter(
    (digit) => !better.some((kept) => kept.text === digit.text && isNear(kept, digit, 1)),
  );
  return better.map((kept) =>
    isDigit(kept) && disputed.some((digit) => isNear(kept, digit, 2))
      ? { ...kept, confidence: Math.min(kept.confidence, DISPUTED_CONFIDENCE) }
      : kept,
  );
}

async function readAt(picture: Picture, strip: Strip, stretch: number, { recogniser }: Models) {
  const steps = Math.round((STRIP_HEIGHT * stretch * strip.length) / strip.height / WIDTH_STEP);
  return recogniser(cutStrip(picture, strip, clamp(steps * WIDTH_STEP, STRIP_HEIGHT, WIDEST)));
}

/** Grows with the number of characters that are read with confidence. */
export async function legibility(picture: Picture, strip: Strip, models: Models) {
  const characters = await readAt(picture, strip, QUICK_STRETCH, models);
  return sum(
    characters.filter(({ text }) => text !== ' ').map(({ confidence }) => confidence ** 3),
  );
}

export async function readStrip(picture: Picture, strip: Strip, models: Models) {
  const quick = await readAt(picture, strip, QUICK_STRETCH, models);
  if (digitsOf(quick).length < 3) return quick;
  const careful = await readAt(picture, strip, CAREFUL_STRETCH, models);
  return reconcile(quick, careful, (0.35 * strip.height) / strip.length);
}
