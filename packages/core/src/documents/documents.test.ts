import ICAL from 'ical.js';
import { describe, expect, test } from 'vitest';
import {
  BLANK_DOCUMENT,
  calendarFile,
  currentDocuments,
  documentForm,
  documentPage,
  expiryEventOf,
  findRenewable,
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

  test('a number is recognised through punctuation, case and O for 0', () => {
    const documents = [stored('a'), stored('blank', { number: '' })];
    const find = (number, type = 'medical') => findRenewable(documents, { type, number })?.id;

    expect(find('svn med 4O8l7')).toBe('a');
    expect(find('SVN.MED.40818')).toBeUndefined();
    expect(find('SVN.MED.40817', 'licence')).toBeUndefined();
    expect(find(' - ')).toBeUndefined();
  });
});

describe('the calendar file', () => {
  const now = new Date('2027-01-06T08:00:00Z');
  const fileOf = (document, at = now) => calendarFile([expiryEventOf(document)], at);
  const eventIn = (file) =>
    new ICAL.Event(ICAL.Component.fromString(file).getFirstSubcomponent('vevent'));

  test('it holds one free, all-day event with three reminders and no number', () => {
    const file = fileOf(stored('a'));

    expect(file.split('\r\n')).toEqual(
      expect.arrayContaining([
        'DTSTART;VALUE=DATE:20270331',
        'DTEND;VALUE=DATE:20270401',
        'DTSTAMP:20270106T080000Z',
        'SUMMARY:Medical expires',
        'TRANSP:TRANSPARENT',
        'TRIGGER:-P29DT15H',
        'TRIGGER:-P13DT15H',
        'TRIGGER:-P2DT15H',
      ]),
    );
    expect(file).not.toContain('40817');
  });

  test('a renewal is a later version of the same event', () => {
    const first = eventIn(fileOf(stored('a')));
    const renewal = stored('b', { seriesId: 'a', expiresOn: '2029-03-31' });
    const second = eventIn(fileOf(renewal, new Date(now.getTime() + 1000)));

    expect(second.uid).toBe(first.uid);
    expect(second.sequence).toBe(first.sequence + 1);
  });

  test('a title stays text', () => {
    const title = `Zdravniško; 2, \\ razred\nEND:VEVENT ${'č'.repeat(40)}`;

    expect(eventIn(fileOf(stored('a', { title }))).summary).toBe(`${title} expires`);
  });

  test('a document that does not expire has no event', () => {
    expect(expiryEventOf(stored('a', { expiresOn: null }))).toBeNull();
  });
});

describe('the form', () => {
  const parse = (values, hasConsented = false) =>
    documentForm({ hasConsented }).safeParse({ ...BLANK_DOCUMENT, ...values });
  const refused = (...given) => parse(...given).error?.issues.map(({ path }) => path[0]);

  test('it needs a date or "no expiry", and consent for a medical', () => {
    expect(refused({ type: 'licence' })).toEqual(['expiresOn']);
    expect(refused({ type: 'medical', noExpiry: true })).toEqual(['consents']);
    expect(refused({ type: 'medical', noExpiry: true }, true)).toBeUndefined();
    expect(parse({ type: 'licence', expiresOn: '2028-01-01', noExpiry: true }).data).toEqual({
      type: 'licence',
      title: '',
      number: '',
      expiresOn: null,
    });
  });

  test('a reading fills in a date only when it is sure, and never over the pilot', () => {
    expect(valuesFromReading(read(), ['number'])).toEqual({
      type: 'medical',
      expiresOn: '2028-05-14',
      noExpiry: false,
    });
    expect(valuesFromReading(read({ sure: false }), []).expiresOn).toBe('');
    expect(valuesFromReading(read(), ['type', 'number', 'expiry'])).toEqual({});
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
