import { expect, it } from 'vitest';
import { stepDecoder } from './decode-steps';
import { speller } from './respell';

const ALPHABET = ['', ...'abcdefghijklmnopqrstuvwxyzGJ0123456789. '];
const respell = speller(ALPHABET, ['gültig bis', 'gültig ab', 'until', 'Juni', 'Juli']);

/** Each part is a clear character, or a likely one and its rival, where `_` is none. */
function read(...parts) {
  const steps = parts.flatMap((part) => (typeof part === 'string' ? [...part] : [part]));
  const values = new Float32Array(2 * steps.length * ALPHABET.length).fill(1e-6);
  steps.forEach((step, index) => {
    const chances = typeof step === 'string' ? { [step]: 0.999 } : step;
    for (const [text, chance] of Object.entries(chances)) {
      values[2 * index * ALPHABET.length + ALPHABET.indexOf(text.replace('_', ''))] = chance;
    }
    values[(2 * index + 1) * ALPHABET.length] = 0.999;
  });
  const grid = { values, shape: [1, 2 * steps.length, ALPHABET.length] };
  return respell(grid, stepDecoder(ALPHABET)(grid));
}

const textOf = (characters) => characters.map(({ text }) => text).join('');
const lost = (letter, chance = 0.2) => ({ _: 1 - chance, [letter]: chance });

it('brings back the letters that soft print dropped or swapped', () => {
  expect(textOf(read('G', { o: 0.7, u: 0.3 }, lost('l'), 'tig bis'))).toBe('Gultig bis');
});

it('leaves a doubtful word that no known one fits', () => {
  expect(textOf(read('k', { o: 0.7, u: 0.3 }, 'vac'))).toBe('kovac');
});

it('never takes a digit of the day for the end of a word', () => {
  const text = textOf(read('u', { n: 0.8, m: 0.2 }, 'ti', { 1: 0.7, l: 0.3 }, '7.03.2029'));
  expect(text).toMatch(/17\.03\.2029$/);
});

it('brings back a lost month, and is only as confident as its letters allow', () => {
  const july = (n) =>
    read('26.', { _: 0.9, ' ': 0.1 }, lost('J', 0.45), lost('u', 0.45), n, lost('i', 0.4), '2027');
  const [clear, torn] = [july(lost('l', 0.45)), july({ _: 0.4, l: 0.35, n: 0.25 })];
  expect(textOf(clear)).toMatch(/^26\. juli 2027$/);
  expect(textOf(torn)).toBe(textOf(clear));
  expect(clear[5].confidence).toBeGreaterThan(0.9);
  expect(torn[5].confidence).toBeLessThan(0.6);
});
