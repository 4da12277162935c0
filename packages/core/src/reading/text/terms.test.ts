import { expect, it } from 'vitest';
import { findTerms } from './terms';
import { LANGUAGES } from '../vocabulary';

const meanings = (text) => [...new Set(findTerms(text).map(({ meaning }) => meaning))];

it('finds every phrase of every language', () => {
  for (const { phrases } of LANGUAGES) {
    for (const [meaning, list] of Object.entries(phrases)) {
      for (const phrase of list.split(', ')) expect(meanings(phrase), phrase).toContain(meaning);
    }
  }
});

it.each([
  ['Datumrojstva', ['plain', 'birth']],
  ['GULTIG BIS', ['expiry']],
  ['Ve1ja d0', ['expiry']],
  ['Valid untii', ['expiry']],
  ['Velja od', ['from']],
  ['Valido dal', ['from']],
  ['Polisnummer', ['policy', 'number']],
])('reads %s without its accents, spaces or every letter', (text, expected) => {
  expect(meanings(text)).toEqual(expected);
});

it('forgives more in soft print, but not in a word that would rule a date out', () => {
  expect(meanings('Vaid untl')).not.toContain('expiry');
  expect(findTerms('Vaid untl', 'soft')).toMatchObject([{ meaning: 'expiry' }]);
  expect(findTerms('prema', 'soft').map(({ meaning }) => meaning)).not.toContain('equipment');
});

it.each(['Hangstart', 'Tomaz Cebulsek', 'Windenergie', '02/09/2011'])(
  'finds no short phrase inside %s',
  (text) => {
    expect(meanings(text)).toEqual([]);
  },
);
