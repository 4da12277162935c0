import { expect, test } from 'vitest';
import { formatIban, iban, taxNumber, vatId } from '.';

test('identifiers are accepted with spaces and in lower case', () => {
  expect(iban.parse(' si56 1910 0000\u00a00123 438 ')).toBe('SI56191000000123438');
  expect(formatIban('SI56191000000123438')).toBe('SI56 1910 0000 0123 438');
  expect(vatId.parse('si 5022 3054')).toBe('SI50223054');
  expect(taxNumber.parse('si 5022 3054')).toBe('50223054');
  expect(taxNumber.parse('12 345/67890')).toBe('12 345/67890');
});

test.each([
  [iban, 'SI56191000000123439'],
  [vatId, 'SI50223055'],
  [vatId, '50223054'],
  [taxNumber, '50223055'],
  [taxNumber, '10000071'],
  [taxNumber, '5022305'],
  [taxNumber, 'none'],
])('refuses a wrong identifier (%#)', (schema, typed) => {
  expect(schema.safeParse(typed).error.issues).toHaveLength(1);
});
