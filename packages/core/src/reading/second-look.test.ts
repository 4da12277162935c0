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

it('looks again at a blurred photo even when its date seems sure', () => {
  expect(deservesSecondLook(clear, { ...drawnPage('Valid until'), sharpness: 0.1 })).toBe(true);
});

it('takes a second reading that settles the expiry', () => {
  expect(betterReading(garbled, clear)).toEqual(clear);
});

it('keeps the first reading when the second is unsure', () => {
  const faint = licence('Valid until    14.03.2028', { faint: '14.03.2028' });
  expect(betterReading(garbled, faint)).toEqual(garbled);
  expect(betterReading(clear, faint)).toEqual(clear);
});

it.each([
  ['unlabelled', garbled],
  ['sure', clear],
])('offers both dates when the looks clearly read different digits, the first %s', (_, first) => {
  const { sure, choices } = betterReading(first, licence('Valid until    14.08.2029'));
  expect(sure).toBe(false);
  expect(choices.map(({ date }) => date)).toEqual(['2029-08-14', '2029-03-14']);
});

it('withdraws a sure date when the second look finds a rival that the first missed', () => {
  const rivals = licence('Valid until    14.03.2029\n\nValid until    01.05.2030');
  expect(betterReading(clear, rivals).sure).toBe(false);
});

it('does not let a second look choose between two labelled dates', () => {
  const rivals = licence('Valid until    14.03.2029\n\nValid until    01.05.2030');
  const second = licence('Valid until    14.03.2029\n\nLocker rental\nValid until    01.05.2030');
  expect(second.sure).toBe(true);
  expect(betterReading(rivals, second).sure).toBe(false);
});

it('takes a date whose digits are clear only once the blur is undone', () => {
  const faint = licence('Vld ntl        14.08.2029', { faint: '14.08.2029' });
  expect(betterReading(faint, clear)).toEqual(clear);
});
