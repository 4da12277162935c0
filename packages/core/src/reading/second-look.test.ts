import { expect, it } from 'vitest';
import { betterReading, deservesSecondLook } from './second-look';
import { drawnPage } from './testing/drawn-page';
import { read } from './testing/read-drawing';

const licence = (row, options = {}) => read(`PILOT LICENCE\nNo. JP-2741\n${row}`, options);
const clear = licence('Valid until    14.03.2029');
const garbled = licence('Vld ntl        14.03.2029');

it('looks again only when the expiry is open, the print is soft and nothing hides it', () => {
  const soft = drawnPage('Vld ntl', { faint: 'Vld ntl' });
  expect(deservesSecondLook(garbled, soft)).toBe(true);
  expect(deservesSecondLook(garbled, drawnPage('Iki kada'))).toBe(false);
  expect(deservesSecondLook(clear, soft)).toBe(false);
  expect(deservesSecondLook(licence('Valid    unlimited'), soft)).toBe(false);
  expect(deservesSecondLook(licence('Valid until    ░░░░░░░░░░'), soft)).toBe(false);
});

it('takes a second reading that settles the expiry', () => {
  expect(betterReading(garbled, clear)).toEqual(clear);
});

it('keeps the first reading when the second is unsure, or of another date or type', () => {
  const faint = licence('Valid until    14.03.2028', { faint: '14.03.2028' });
  const policy = read('INSURANCE\nValid until    14.03.2029');

  expect(betterReading(garbled, faint)).toEqual(garbled);
  expect(betterReading(faint, clear)).toEqual(faint);
  expect(betterReading(garbled, policy)).toEqual(garbled);
});

it('does not let a second look choose between two labelled dates', () => {
  const rivals = licence('Valid until    14.03.2029\n\nValid until    01.05.2030');
  const second = licence('Valid until    14.03.2029\n\nLocker rental\nValid until    01.05.2030');
  expect(second.sure).toBe(true);
  expect(betterReading(rivals, second).sure).toBe(false);
});

it('only offers a date whose digits the first look could not make out', () => {
  const faint = licence('Vld ntl        14.03.2029', { faint: '14.03.2029' });
  for (const first of [faint, licence('Valid until    14.3x.202')]) {
    const reading = betterReading(first, clear);
    expect(reading).toMatchObject({ sure: false, choices: [{ date: '2029-03-14' }] });
  }
});
