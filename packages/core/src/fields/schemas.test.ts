import { expect, test } from 'vitest';
import { z } from 'zod';
import { address, clearable, email, phone, text, typedNumber, wholeNumber } from '.';

const messages = (schema, value) =>
  schema.safeParse(value).error?.issues.map((issue) => issue.message);

test('a clearable field tells blank from left out, and zero from both', () => {
  const form = z.object({ wind: clearable(wholeNumber(0, 99)), address: clearable(address) });
  expect(form.parse({})).toEqual({});
  expect(form.parse({ wind: ' ', address: { street: '', city: '' } })).toEqual({
    wind: null,
    address: null,
  });
  expect(form.parse({ wind: '0' })).toEqual({ wind: 0 });
  expect(form.parse({ wind: 0 })).toEqual({ wind: 0 });
});

test('numbers come from JSON or from typing', () => {
  const temperature = typedNumber({ places: 1, min: -60, max: 60 });
  expect(['-3,5', '−3.5', -3.5].map((typed) => temperature.parse(typed))).toEqual([
    -3.5, -3.5, -3.5,
  ]);
  expect(messages(wholeNumber(1, 600), '22,5')).toEqual(['Enter a whole number']);
  expect(messages(wholeNumber(1, 600), '601')).toEqual(['At most 600']);
  expect(messages(wholeNumber(1, 600), 0)).toEqual(['At least 1']);
});

test('text keeps emoji and drops what the database cannot hold', () => {
  expect(text(20).parse(' Ana\0 🪂\ud83d ')).toBe('Ana 🪂');
});

test('addresses and phone numbers are taken as people write them', () => {
  expect(email.parse(' Ana@Example.COM ')).toBe('ana@example.com');
  for (const typed of ['+386 41 123 456', '041/123-456', '(+44) 7700 900123']) {
    expect(phone.parse(typed)).toBe(typed);
  }
  expect(messages(phone, 'call me')).toHaveLength(1);
});
