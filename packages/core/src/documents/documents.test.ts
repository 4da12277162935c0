import { describe, expect, test } from 'vitest';
import {
  afterRetake,
  BLANK_DOCUMENT,
  currentDocuments,
  documentForm,
  documentPage,
  joinReadings,
  valuesFromReading,
} from '.';

const stored = (id, fields = {}) => ({
  id,
  seriesId: id,
  type: 'medical',
  title: '',
  number: 'SVN.MED.40817',
  expiresOn: '2027-03-31',
  createdAt: '2027-01-01T00:00:00.000Z',
  ...fields,
});

const read = (fields = {}) => ({
  type: 'medical',
  number: 'SVN.MED.40817',
  expiresOn: '2028-05-14',
  sure: true,
  noExpiry: false,
  choices: [{ date: '2028-05-14', label: 'Class 2' }],
  problems: [],
  ...fields,
});
const undated = { expiresOn: null, sure: false, choices: [] };

describe('the list', () => {
  test('it runs from expired to never expiring', () => {
    const documents = [
      stored('never', { expiresOn: null }),
      stored('late', { expiresOn: '2030-01-01' }),
      stored('expired', { expiresOn: '2020-01-01' }),
    ];

    expect(currentDocuments(documents).map(({ id }) => id)).toEqual(['expired', 'late', 'never']);
  });
});

describe('the form', () => {
  const parse = (values, hasConsented = false) =>
    documentForm({ hasConsented }).safeParse({ ...BLANK_DOCUMENT, ...values });
  const refused = (...given) => parse(...given).error?.issues.map(({ path }) => path[0]);

  test('it needs a date or "no expiry", and consent for a medical', () => {
    expect(refused({ type: 'licence' })).toEqual(['expiresOn']);
    expect(refused({ type: 'other', noExpiry: true })).toEqual(['title']);
    expect(refused({ type: 'medical', noExpiry: true })).toEqual(['consents']);
    expect(refused({ type: 'medical', noExpiry: true }, true)).toBeUndefined();
    expect(parse({ type: 'licence', expiresOn: '2028-01-01', noExpiry: true }).data).toEqual({
      type: 'licence',
      title: '',
      number: '',
      expiresOn: null,
    });
  });

  const filled = (setByPilot, values = {}) => ({
    start: BLANK_DOCUMENT,
    values: { ...BLANK_DOCUMENT, ...values },
    setByPilot,
    setBeforeRetake: [],
  });

  test('a reading fills in a date only when it is sure, and never over the pilot', () => {
    expect(valuesFromReading(read(), filled(['number', 'title']))).toEqual({
      type: 'medical',
      expiresOn: '2028-05-14',
      noExpiry: false,
    });
    expect(valuesFromReading(read({ sure: false }), filled([])).expiresOn).toBe('');
    expect(valuesFromReading(read(), filled(['type', 'title', 'number', 'expiry']))).toEqual({});
  });

  test('a retake drops a date chosen from the old photo, and what the new one contradicts', () => {
    const retaken = (values, before, after) => {
      const form = filled(['number', 'expiry'], values);
      return {
        ...form.values,
        ...valuesFromReading(after, { ...form, ...afterRetake(form, before) }),
      };
    };
    const chosen = { type: 'medical', number: 'svn med 40817', expiresOn: '2028-05-14' };
    const letter = { type: 'insurance', number: 'TP-1', expiresOn: '2029-01-31' };
    const letterRead = read({ ...letter, choices: [{ date: letter.expiresOn }] });

    expect(retaken(chosen, read(), null)).toMatchObject({ number: chosen.number, expiresOn: '' });
    expect(retaken(chosen, null, letterRead)).toMatchObject(letter);
    expect(retaken(chosen, null, read({ ...undated, type: 'insurance' })).expiresOn).toBe('');
    expect(retaken(chosen, null, read(undated))).toMatchObject(chosen);
  });

  test('the back adds what the front lacks, and never overrules it', () => {
    const back = read({ number: 'B', expiresOn: '2030-01-01', choices: [{ date: '2030-01-01' }] });

    expect(joinReadings(read(), back)).toMatchObject({
      number: 'SVN.MED.40817',
      expiresOn: '2028-05-14',
      choices: [{ date: '2028-05-14' }, { date: '2030-01-01' }],
    });
    expect(joinReadings(read({ ...undated, number: null }), back)).toMatchObject({
      number: 'B',
      expiresOn: '2030-01-01',
      sure: true,
    });
    expect(joinReadings(read({ ...undated, noExpiry: true }), back)).toMatchObject({
      sure: false,
      noExpiry: false,
    });
  });

  test('a date that glare hides on the front is not settled by the back', () => {
    const front = read({ ...undated, problems: ['glare'] });

    expect(joinReadings(front, read()).sure).toBe(false);
    expect(joinReadings(front, read({ ...undated, noExpiry: true })).noExpiry).toBe(false);
  });
});

test('the printed page keeps a title as text', () => {
  const { html } = documentPage(stored('a', { title: '<b>x' }), 'Ana', [
    'data:image/jpeg;base64,A',
  ]);

  expect(html).not.toContain('<b>');
  expect(html).toContain('Ana · SVN.MED.40817 · Valid through 31 March 2027');
});
