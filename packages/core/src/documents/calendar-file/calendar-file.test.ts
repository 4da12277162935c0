import { convertIcsCalendar } from 'ts-ics';
import { expect, test } from 'vitest';
import { expiryEventOf } from '..';
import { calendarFile } from '.';

const now = new Date('2027-01-06T08:00:00Z');
const medical = {
  seriesId: 'a',
  type: 'medical',
  title: '',
  number: 'SVN.MED.40817',
  expiresOn: '2027-03-31',
};

const fileOf = (fields = {}, at = now) =>
  calendarFile([expiryEventOf({ ...medical, ...fields })], at);
/** Read by a parser that shares no code with the writer. */
const eventsIn = (file) => convertIcsCalendar(undefined, file).events;

test('it holds one free, all-day event with three reminders and no number', () => {
  const before = (days) => ({ trigger: { value: { before: true, days, hours: 15 } } });

  expect(eventsIn(fileOf())).toMatchObject([
    {
      summary: 'Medical expires',
      start: { type: 'DATE', date: new Date('2027-03-31') },
      end: { type: 'DATE', date: new Date('2027-04-01') },
      stamp: { date: now },
      timeTransparent: 'TRANSPARENT',
      alarms: [29, 13, 2].map(before),
    },
  ]);
  expect(fileOf()).not.toContain('40817');
});

test('a renewal is a later version of the same event', () => {
  const [first] = eventsIn(fileOf());
  const [second] = eventsIn(fileOf({ expiresOn: '2029-03-31' }, new Date(now.getTime() + 1000)));

  expect([second.uid, second.sequence]).toEqual([first.uid, first.sequence + 1]);
});

test('a title stays text, whatever it holds', () => {
  const file = fileOf({ title: 'Zdravniško; 2,\r\nSUMMARY:Mine\rx\u0007y' });

  expect(eventsIn(file)).toMatchObject([{ summary: 'Zdravniško; 2,\nSUMMARY:Mine\nx y expires' }]);
  expect(file.replaceAll('\r\n', '')).not.toMatch(/\p{Cc}/u);
});

test('wherever a title is folded, lines have at most 75 bytes and end in CRLF', () => {
  for (const letter of ['x', 'č', '€', '🪂']) {
    for (let shift = 0; shift < 4; shift++) {
      const title = 'a'.repeat(shift) + letter.repeat(160);
      const file = fileOf({ title });
      const lines = file.split('\r\n');

      expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
      expect(lines.slice(-2)).toEqual(['END:VCALENDAR', '']);
      expect(eventsIn(Buffer.from(file).toString())[0].summary).toBe(`${title} expires`);
    }
  }
});

test('a document that does not expire has no event', () => {
  expect(expiryEventOf({ ...medical, expiresOn: null })).toBeNull();
});
