import { expect, test } from 'vitest';
import { z } from 'zod';
import { typedAmount } from '../money';
import { changesBetween, clearable, requiredText, untouchedUpdates } from '.';

const schema = z.object({ name: requiredText(20, 'Enter a name'), price: clearable(typedAmount) });

test('only what the user changed is a change, however the rest is spelled', () => {
  const saved = { name: 'Ana', price: '85.50' };
  expect(changesBetween(schema, saved, { name: 'Ana Kos', price: '85,5' })).toEqual({
    name: 'Ana Kos',
  });
  expect(changesBetween(schema, saved, { name: 'Ana', price: '' })).toEqual({ price: null });
});

test("a stored copy that breaks today's rules still sends no untouched field", () => {
  const saved = { name: '', price: '' };
  expect(changesBetween(schema, saved, { name: 'Ana', price: '' })).toEqual({ name: 'Ana' });
});

test('a newer copy reaches untouched fields alone, inside an address too', () => {
  const shown = { name: 'Ana', price: '', address: { street: 'Trg 1', city: 'Tolmin' } };
  const latest = { name: 'A. Kos', price: '90.00', address: { street: 'Trg 2', city: 'Bovec' } };
  const typed = { name: 'Ana Kos', price: '', address: { street: 'Trg 9', city: 'Tolmin' } };
  expect(untouchedUpdates(shown, latest, typed)).toEqual([
    ['price', '90.00'],
    ['address.city', 'Bovec'],
  ]);
});
