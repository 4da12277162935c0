import { describe, expect, test } from 'vitest';
import { conflictingType, currentDocuments, findReplaced, findSuccessor } from '.';

const TODAY = '2027-07-15';

const held = (id, fields = {}) => ({
  id,
  seriesId: id,
  type: 'licence',
  title: '',
  number: 'SI-JP-2740',
  expiresOn: '2027-07-27',
  createdAt: '2027-01-01T00:00:00.000Z',
  ...fields,
});

describe('the current one of a series', () => {
  test.each([
    ['the later expiry, though it was scanned first', ['2030-01-01', '2020-01-01'], 0],
    ['the newer of two with one date', ['2030-01-01', '2030-01-01'], 1],
    ['a dated successor of one that never expired', [null, '2020-01-01'], 1],
    ['a successor that never expires', ['2030-01-01', null], 1],
  ])('is %s', (_what, dates, expected) => {
    const series = dates.map((expiresOn, index) =>
      held(`${index}`, { seriesId: 's', expiresOn, createdAt: `2027-01-0${index + 1}` }),
    );

    expect(currentDocuments(series)).toEqual([series[expected]]);
    expect(currentDocuments([...series].reverse())).toEqual([series[expected]]);
  });
});

describe('a new document', () => {
  const later = { number: 'NEW-1', expiresOn: '2031-01-01' };
  const distant = { expiresOn: '2029-01-01' };
  const [medical, other] = [{ type: 'medical' }, { type: 'other', title: 'Passport' }];

  test.each([
    ['its number, through punctuation, case and O for 0', distant, { number: 'si jp 274O' }],
    ['its number and an earlier date', {}, { expiresOn: '2020-01-01' }],
    ['a later date, when the old one is due', {}, later],
    ['a later date, when the old one has lapsed', { expiresOn: '2026-01-01' }, later],
    ['a later date, as a medical', { ...medical, ...distant }, { ...medical, ...later }],
    ['a later date and its title', { ...other, ...distant }, { ...other, ...later }],
  ])('seems to replace one when it has %s', (_what, old, scanned) => {
    expect(findReplaced([held('old', old)], held('new', scanned), TODAY)?.id).toBe('old');
  });

  test.each([
    ['is of another type', {}, { type: 'insurance' }],
    ['is a second licence beside one with years to run', distant, later],
    ['has another number and an earlier date', {}, { number: 'X', expiresOn: '2020-01-01' }],
    ['is another paper', other, { ...later, type: 'other', title: 'First aid' }],
    ['has no number, like the old one', { number: '' }, { number: ' - ', expiresOn: null }],
  ])('replaces none when it %s', (_what, old, scanned) => {
    expect(findReplaced([held('old', old)], held('new', scanned), TODAY)).toBeUndefined();
  });

  test('is matched with the one that is due, rather than one that lapsed years ago', () => {
    const documents = [held('lapsed', { expiresOn: '2020-01-01' }), held('due')];

    expect(findReplaced(documents, held('new', later), TODAY)?.id).toBe('due');
  });

  test('is offered as a successor afterwards, unless it has a history of its own', () => {
    const [old, successor] = [held('old'), held('new', later)];
    const history = held('history', { seriesId: 'new', expiresOn: '2020-01-01' });

    expect(findSuccessor([old, successor], old, TODAY)).toBe(successor);
    expect(findSuccessor([old, successor], successor, TODAY)).toBeUndefined();
    expect(findSuccessor([old, successor, history], old, TODAY)).toBeUndefined();
  });
});

test.each([
  ['licence', 'medical', true, 'licence'],
  ['medical', 'licence', false, 'medical'],
  ['licence', 'other', false, null],
  ['medical', 'medical', true, null],
  [null, 'medical', true, null],
])(
  'read as %s and saved as %s (replacing: %s) conflicts as %s',
  (read, type, replaces, expected) => {
    expect(conflictingType(read, { type, replaces })).toBe(expected);
  },
);
