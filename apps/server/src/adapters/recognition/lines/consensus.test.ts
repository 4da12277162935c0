import { expect, it } from 'vitest';
import { consensus } from './consensus';

/** A `_` is a place where this reading saw nothing. */
const reading = (text, confidence) =>
  [...text]
    .map((character, place) => ({ text: character, confidence, position: place / 10 }))
    .filter((character) => character.text !== '_');

function agreeOn(...readings) {
  const characters = consensus(readings, 0.06);
  return {
    text: characters.map(({ text }) => text).join(''),
    confidence: Math.min(...characters.map(({ confidence }) => confidence)),
  };
}

it('trusts digits that every reading has, taking O for 0', () => {
  expect(agreeOn(reading('2028', 0.95), reading('2O28', 0.8))).toEqual({
    text: '2028',
    confidence: 0.95,
  });
});

it('takes the majority, but stays in doubt, where a digit differs', () => {
  const agreed = agreeOn(reading('2026', 0.99), reading('2028', 0.97), reading('2028', 0.97));
  expect(agreed).toEqual({ text: '2028', confidence: 0.6 });
});

it('keeps a digit that one reading dropped', () => {
  expect(agreeOn(reading('_1.4.28', 0.99), reading('11.4.28', 0.97)).text).toBe('11.4.28');
});
