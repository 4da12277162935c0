import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatEuros, sumAmounts, typedAmount } from '.';

const seeded = { seed: 20270715, numRuns: 500 };
const euros = (cents, mark = '.') =>
  `${Math.floor(cents / 100)}${mark}${String(cents % 100).padStart(2, '0')}`;

test.each([
  ['12,5', '12.50'],
  ['12.5', '12.50'],
  ['0,50', '0.50'],
  [' 85 ', '85.00'],
  ['85,', '85.00'],
  [',5', '0.50'],
  ['0,125', '0.13'],
  ['1,0050', '1.01'],
  ['1250.005', '1250.01'],
  ['-0', '0.00'],
])('reads %j as %s', (typed, expected) => {
  expect(typedAmount.parse(typed)).toBe(expected);
});

test.each([
  ['1.234,50', /thousands/],
  ['1,234.50', /thousands/],
  ['1 234', /thousands/],
  ['1.250', /two ways.*1250/],
  ['1,250', /two ways/],
  ['-5', /negative/],
  ['-0,001', /negative/],
  ['1e3', /digits/],
  ['', /Enter/],
  ['999999.995', /At most/],
])('refuses %j with a hint', (typed, hint) => {
  expect(typedAmount.safeParse(typed).error.issues[0].message).toMatch(hint);
});

test('a comma and a point mean the same', () => {
  fc.assert(
    fc.property(fc.nat(99_999_999), fc.constantFrom(',', '.'), (cents, mark) => {
      expect(typedAmount.parse(euros(cents, mark))).toBe(euros(cents));
    }),
    seeded,
  );
});

test('any text is refused, or read into an amount that reads back unchanged', () => {
  const keypad = fc.string({ unit: fc.constantFrom(...'0123456789,.- e+') });
  fc.assert(
    fc.property(fc.oneof(keypad, fc.string({ unit: 'binary' })), (typed) => {
      const { data } = typedAmount.safeParse(typed);
      if (data === undefined) return;
      expect(data).toMatch(/^\d+\.\d\d$/);
      expect(typedAmount.parse(data)).toBe(data);
    }),
    { ...seeded, numRuns: 3000 },
  );
});

test('sums are exact to the cent', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(9_999_999)), (cents) => {
      const total = cents.reduce((sum, each) => sum + each, 0);
      expect(sumAmounts(cents.map((each) => euros(each)))).toBe(euros(total));
    }),
    seeded,
  );
});

test('formats euros', () => {
  expect(['0.00', '1234567.50', '-325.00'].map(formatEuros)).toEqual([
    '€0.00',
    '€1,234,567.50',
    '−€325.00',
  ]);
});

test('a JSON number is refused with the form that is wanted', () => {
  expect(typedAmount.safeParse(85.5).error.issues[0].message).toContain('such as "85.50"');
});
