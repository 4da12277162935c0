import fc from 'fast-check';
import { expect, test } from 'vitest';
import { typedAmount, typedDecimal } from '../money';
import { iban, taxNumber, vatId } from '../tax';
import { clearable, email, foldForSearch, phone, text, wholeNumber } from '.';

const minutes = wholeNumber(1, 600, /\s*min$/i);

const CLEAN = [
  [phone, '+386 40 555 010', '+386 40 555 010'],
  [phone, 'Tel.: +386\u201140\u2011555\u00a0010', '+386-40-555 010'],
  [iban, 'IBAN: SI56 0201 7001 4356 205', 'SI56020170014356205'],
  [iban, 'TRR SI56 0201\u202f7001 4356 205', 'SI56020170014356205'],
  [vatId, 'ID za DDV: SI 5022 3054', 'SI50223054'],
  [vatId, 'NO123456785MVA', 'NO123456785MVA'],
  [vatId, 'CHE-116.281.710 MWST', 'CHE116281710MWST'],
  [vatId, 'IS 123456', 'IS123456'],
  [taxNumber, 'Davčna št.: 50223054', '50223054'],
  [typedAmount, '85,50 €', '85.50'],
  [typedAmount, 'EUR 85.5', '85.50'],
  [typedAmount, '€ 85,–', '85.00'],
  [minutes, '22 min', 22],
  [email, 'ana@Soča.example', 'ana@xn--soa-gqa.example'],
  [email, 'Ana Kos <Ana@example.com>', 'ana@example.com'],
  [email, 'mailto:ana@example.com', 'ana@example.com'],
  [text(40), 'Z\u030ciri\r\n👨‍👩‍👧', 'Žiri\n👨‍👩‍👧'],
  [clearable(phone), '', null],
];

test.each(CLEAN)('a pasted value gives the clean one (%#)', (schema, typed, clean) => {
  expect(schema.parse(typed)).toBe(clean);
});

test('invisible marks, wherever they fall, change no value', () => {
  const mark = fc.constantFrom(...'\u202d\u202c\u202e\u2068\u2069\u200b\u200e\ufeff\u00ad');
  const marked = fc.property(
    fc.constantFrom(...CLEAN),
    fc.array(fc.tuple(fc.nat(), mark)),
    ([schema, typed, clean], marks) => {
      const letters = [...typed.replace('\r', '')];
      for (const [place, each] of marks) letters.splice(place % (letters.length + 1), 0, each);
      expect(schema.parse(letters.join(''))).toBe(clean);
    },
  );
  fc.assert(marked, { seed: 1 });
});

test.each([
  [typedAmount, '$85', 'Use digits with one comma or point, as in 12,50'],
  [typedDecimal({ places: 2, max: 100 }), '9.975', 'At most two decimals'],
  [minutes, '2 h', 'Enter a whole number'],
  [minutes, '1:30', 'Enter a whole number'],
  [minutes, 'abc', 'Enter a whole number'],
  [wholeNumber(0, 9000), '1.080', '1.080 can be read two ways. Type 1080'],
  [vatId, 'ATU1234', 'That VAT ID is not valid. Check its digits'],
])('what cannot be read is refused with its cause (%#)', (schema, typed, message) => {
  expect(schema.safeParse(typed).error.issues).toMatchObject([{ message }]);
});

test('a search finds letters that are not a base and an accent', () => {
  expect(foldForSearch('Søren O’Neil‑Weiß Đurić')).toBe("soren o'neil-weiss duric");
});
