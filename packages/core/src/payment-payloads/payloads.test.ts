import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sepaSymbol, upnSymbol } from '../payment-codes';
import { toLatin2 } from '../payment-codes/latin-2';
import { sepaPayload } from './sepa';
import { upnPayload } from './upn';

const order = {
  payer: { name: 'Žiga Čebelar', street: 'Šolska ulica 3', city: '5222 Kobarid' },
  payee: { name: 'Ana Kovač s.p.', street: 'Trg 1', city: '5220 Tolmin' },
  iban: 'SI56191000000123438',
  amount: '4.60',
  reference: 'SI00 20270001',
  purposeCode: 'OTHR',
  purpose: 'Plačilo računa 2027-0001',
  dueDate: '2027-08-08',
};

const awkward = fc.constantFrom(
  'č',
  'è',
  '€',
  '🪂',
  '\n',
  '\r',
  '\t',
  ' ',
  '\u0085',
  '李',
  '<b>',
  '–',
);
const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
  fc.string({ unit: awkward, maxLength: 200, size: 'max' }),
);
const anyParty = fc.record({ name: anyText, street: anyText, city: anyText });
const anyOrder = fc
  .record({ payer: anyParty, payee: anyParty, cents: fc.integer({ min: 1, max: 99_999_999_999 }) })
  .map(({ cents, ...parties }) => ({
    ...order,
    ...parties,
    cents,
    amount: (cents / 100).toFixed(2),
  }));
const seeded = { seed: 15, numRuns: 100 };

test('a UPN payload has its twenty fields in order, with 4.60 as 460 cents', () => {
  expect(upnPayload(order).split('\n')).toEqual([
    ...['UPNQR', '', '', '', '', 'Žiga Čebelar', 'Šolska ulica 3', '5222 Kobarid', '00000000460'],
    ...['', '', 'OTHR', 'Plačilo računa 2027-0001', '08.08.2027', 'SI56191000000123438'],
    ...['SI0020270001', 'Ana Kovač s.p.', 'Trg 1', '5220 Tolmin', '172', ''],
  ]);
});

test.each([
  ['Kovac\u030C', 'Kovač'],
  ['Hélène Muñoz – 5 €', 'Hélene Munoz - 5 EUR'],
  ['🪂 Mia\r\nBerg 🇸🇮', 'Mia Berg'],
  ['Иван', 'Ivan'],
  [`${'a'.repeat(32)} and more`, 'a'.repeat(32)],
])('%j is written as %j', (name, written) => {
  const payload = upnPayload({ ...order, payer: { ...order.payer, name } });

  expect(payload.split('\n')[5]).toBe(written);
});

test('whatever the names, a UPN code keeps its fields, limits, checksum and size', () => {
  const conforms = fc.property(anyOrder, (given) => {
    const payload = upnPayload(given);
    const fields = payload.split('\n');

    expect(fields).toHaveLength(21);
    expect(fields.filter((text) => text !== text.trim() || /\p{Cc}/u.test(text))).toEqual([]);
    expect([5, 6, 7, 16, 17, 18].filter((index) => fields[index].length > 33)).toEqual([]);
    expect(fields[8]).toBe(String(given.cents).padStart(11, '0'));
    expect(Number(fields[19])).toBe(toLatin2(payload).length - 4);
    expect(upnSymbol(payload).size).toBe(77);
  });
  fc.assert(conforms, seeded);
});

test('a SEPA payload carries the reference as text and ends without a line feed', () => {
  expect(sepaPayload(order)).toBe(
    'BCD\n002\n1\nSCT\n\nAna Kovač s.p.\nSI56191000000123438\nEUR4.60\n\n\n' +
      'SI00 20270001 Plačilo računa 2027-0001',
  );
});

test('whatever the name, a SEPA code keeps its eleven lines and 331 bytes', () => {
  const conforms = fc.property(anyOrder, (given) => {
    const payload = sepaPayload({ ...given, iban: 'MT84MALT011000012345MTLCAST001S' });

    expect(payload.split('\n')).toHaveLength(11);
    expect([...payload.split('\n')[5]].length).toBeLessThanOrEqual(70);
    expect(new TextEncoder().encode(payload).length).toBeLessThanOrEqual(331);
    expect(sepaSymbol(payload).size).toBeLessThanOrEqual(69);
  });
  fc.assert(conforms, seeded);
});
