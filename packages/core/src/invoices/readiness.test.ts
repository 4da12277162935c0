import { expect, test } from 'vitest';
import { daysOverdue, draftWarnings, groupFlights, servicePeriodOf, vatQuestions } from '.';

const flownOn = (...days) =>
  groupFlights(
    days.map((localDate) => ({
      id: localDate,
      localDate,
      startTime: '12:00',
      siteName: 'Kobala',
      unitPrice: '65.00',
    })),
  );

const draft = {
  issuer: { vatId: 'SI50223054', chargesVat: true },
  vatRate: '22',
  note: '',
  serviceFrom: null,
  serviceTo: null,
  lines: flownOn('2027-07-01', '2027-07-31'),
};

test('flights from two months, an unknown country and reverse charge at home are warned about', () => {
  const topics = (fields) => draftWarnings({ ...draft, ...fields }).map(({ topic }) => topic);

  expect(topics({})).toEqual([]);
  expect(topics({ lines: flownOn('2027-06-30', '2027-07-01') })).toEqual(['months']);
  expect(topics({ recipientAddress: { country: 'Atlantis' } })).toEqual(['country']);
  expect(topics({ vatTreatment: 'reverseCharge', recipientVatId: 'SI15012557' })).toEqual([
    'reverseCharge',
  ]);
});

test.each([
  [{ recipientVatId: 'ATU13585627' }, ['vatTreatment']],
  [{ recipientOperatorId: 'alpen', recipientAddress: { country: 'Avstrija' } }, ['vatTreatment']],
  [{ recipientVatId: 'ATU13585627', vatTreatment: 'standard' }, []],
  [{ recipientAddress: { country: 'Austria' } }, []],
  [{ recipientVatId: 'SI15012557', recipientAddress: { country: 'Slovenija' } }, []],
  [{ vatRate: '0' }, ['vatRate']],
])('of %j the app asks %j', (fields, asked) => {
  expect(Object.keys(vatQuestions(draft.issuer, { ...draft, ...fields }))).toEqual(asked);
});

test.each([
  [{}, '2027-07-01', '2027-07-31'],
  [{ lines: [] }, '2027-08-02', '2027-08-02'],
  [{ serviceFrom: '2027-07-10', serviceTo: '2027-07-12' }, '2027-07-10', '2027-07-12'],
  [{ serviceFrom: '2027-06-25' }, '2027-06-25', '2027-07-31'],
  [{ serviceTo: '2027-08-01' }, '2027-07-01', '2027-08-01'],
  [{ lines: [], serviceFrom: '2027-08-20' }, '2027-08-20', '2027-08-20'],
  [{ lines: [], serviceTo: '2027-07-20' }, '2027-07-20', '2027-07-20'],
])('the service period with %j', (fields, from, to) => {
  expect(servicePeriodOf({ ...draft, ...fields }, '2027-08-02')).toEqual({ from, to });
});

test('an unpaid invoice is overdue from the day after its due date', () => {
  const invoice = { status: 'issued', dueDate: '2027-08-08' };

  expect(daysOverdue(invoice, '2027-08-08')).toBe(0);
  expect(daysOverdue(invoice, '2027-08-09')).toBe(1);
  expect(daysOverdue({ ...invoice, status: 'paid' }, '2027-09-01')).toBe(0);
});
