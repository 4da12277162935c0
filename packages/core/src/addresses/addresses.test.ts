import { expect, test } from 'vitest';
import { address } from '../fields';
import { addressLines, countryCode } from '.';

test('a country is known by its code or its name, in any case and without accents', () => {
  const typed = ['Österreich', 'osterreich', 'AVSTRIJA', 'at', 'Slovenija', 'U.K.', 'Narnia', ''];
  expect(typed.map(countryCode)).toEqual([
    'AT',
    'AT',
    'AT',
    'AT',
    'SI',
    'GB',
    undefined,
    undefined,
  ]);
});

test('the postcode stands where its country puts it, and is needed only at home', () => {
  const lines = (postcode, city, country) =>
    addressLines(address.parse({ street: 'Main 1', postcode, city, country }));
  expect(lines('5220', 'Tolmin', '')).toEqual(['Main 1', '5220 Tolmin']);
  expect(lines('CA12 5JR', 'Keswick', 'UK')).toEqual(['Main 1', 'Keswick CA12 5JR', 'UK']);
  expect(lines('', 'Dubai', 'UAE')).toEqual(['Main 1', 'Dubai', 'UAE']);
  expect(() => lines('', 'Tolmin', '')).toThrow('Enter the postcode');
});
