import { expect, test } from 'vitest';
import { phone } from '../fields';
import { diallable, internationalPhone } from '.';

test.each([
  ['+386\u201140\u2011555\u2011010', '+38640555010'],
  ['+386 (0)41 123-456', '+38641123456'],
  ['(+44) 7700 900123', '+447700900123'],
  ['0049 0171 3920012', '+491713920012'],
  ['+49 0171 3920012', '+491713920012'],
  ['+39 0432 123456', '+390432123456'],
  ['041/123-456', '041123456'],
])('%s dials %s', (typed, dialled) => {
  expect(diallable(phone.parse(typed))).toBe(dialled);
});

test.each([
  ['041123456', 'Europe/Ljubljana', '+386 41 123 456'],
  ['0171 3920012', 'Europe/Berlin', '+49 171 3920012'],
  ['00386 41 123 456', 'Europe/Zurich', '+386 41 123 456'],
  ['+49 171 392-0012', 'Europe/Ljubljana', '+49 171 392-0012'],
  ['041123456', 'UTC', '041123456'],
  ['0171 3920012', 'Europe/Ljubljana', '0171 3920012'],
])('%s in %s is written %s', (typed, timezone, written) => {
  expect(internationalPhone(typed, timezone)).toBe(written);
});
