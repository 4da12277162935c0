import { minBy, mean } from '@tandem/core/reading';
import type { DecodedCharacter } from '../models/decode-steps';

type Attempt = DecodedCharacter[];

/** Low enough that a date with a disputed digit is offered, never filled in. */
const DISPUTED_CONFIDENCE = 0.6;

export const isDigit = ({ text }: DecodedCharacter) => /\d/.test(text);

/** A 0 that was read as an O, or a 1 as an l, is the same reading. */
const asDigit = ({ text }: DecodedCharacter) => text.replace(/o/i, '0').replace(/[lI]/, '1');

function confidenceOf(reading: Attempt): number {
  return mean(reading.filter(({ text }) => text !== ' ').map(({ confidence }) => confidence));
}

/**
 * Takes the reading whose digits the others bear out best. A digit keeps its confidence only if
 * no reading has another digit, or one more, within `reach` of its position.
 */
export function consensus(readings: readonly Attempt[], reach: number): Attempt {
  const isNear = (a: DecodedCharacter, b: DecodedCharacter, times = 1) =>
    Math.abs(a.position - b.position) < reach * times;
  const twinIn = (reading: Attempt, digit: DecodedCharacter) =>
    reading.find((other) => asDigit(other) === digit.text && isNear(other, digit));
  const disputesOf = (reading: Attempt) =>
    readings.flatMap((other) => other.filter((one) => isDigit(one) && !twinIn(reading, one)));
  const cost = (reading: Attempt) => disputesOf(reading).length - 10 * confidenceOf(reading);

  const best = minBy(readings, cost) ?? [];
  const disputes = disputesOf(best);
  return best.map((character) => {
    if (!isDigit(character)) return character;
    const twins = readings.flatMap((reading) => twinIn(reading, character) ?? []);
    const confidence = Math.max(...twins.map((twin) => twin.confidence));
    const isDisputed = disputes.some((other) => isNear(other, character, 2));
    return {
      ...character,
      confidence: isDisputed ? Math.min(confidence, DISPUTED_CONFIDENCE) : confidence,
    };
  });
}
