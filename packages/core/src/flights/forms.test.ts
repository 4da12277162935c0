import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { changesBetween } from '../fields';
import { copiedDown, dayTotals, keptAsTheyAre, tidyTime, withOneFee, withRowCount } from './day';
import { clockChangeNote, editFormOf, enteredChanges, startOf, typedFlight } from './form';
import { prefilledDay, prefilledFee, prefilledFlight } from './prefill';
import { loggedFlight } from './rules';
import { compassName, formatWeather } from './weather';

const ZONE = 'Europe/Ljubljana';
const NOW = '2027-07-15T11:25:30.000Z';
const [siteId, operatorId, wingId] = [1, 2, 3].map(
  (n) => `00000000-0000-4000-8000-00000000000${n}`,
);
const profile = { timezone: ZONE, defaultPrice: '120.00' };

const flown = (fields = {}) =>
  loggedFlight(
    {
      id: 'last',
      siteId,
      operatorId,
      wingId,
      startAt: '2027-07-14T10:00:00.000Z',
      durationMin: 22,
      price: '150.00',
      pilotFee: '65.00',
      paymentMethod: 'card',
      conditions: 'thermic',
      passengerName: 'Mia',
      passengerPhone: '041 123 456',
      passengerSource: 'hotel',
      windKmh: 0,
      tempC: -3.5,
      notes: 'Sick',
      ...fields,
    },
    { pilotId: 'pilot', siteTimezone: ZONE, at: NOW },
  );

const known = {
  flights: [flown()],
  sites: [{ id: siteId, timezone: ZONE, archived: false }],
  contacts: [{ id: operatorId, usualFee: null, archived: false }],
  equipment: [{ id: wingId, retired: false }],
};

describe('the next flight', () => {
  test('takes after the last, but for its passenger, weather and notes', () => {
    expect(prefilledFlight(known, profile, NOW)).toEqual({
      ...typedFlight(flown()),
      date: '2027-07-15',
      time: '13:25',
      passengerName: '',
      passengerPhone: '',
      passengerSource: 'walkIn',
      windKmh: '',
      tempC: '',
      typedWeather: [],
      notes: '',
    });
  });

  test('does not take after one dated in the future by mistake', () => {
    const flights = [flown({ startAt: '2028-07-14T10:00:00.000Z', price: '1.00' }), flown()];
    expect(prefilledFlight({ ...known, flights }, profile, NOW).price).toBe('150.00');
  });

  const ofShift = {
    operatorId: 'other',
    rows: [{ siteId: 'kuk', pilotFee: '70.00', time: '08:00' }],
  };
  const ofLast = { operatorId, rows: [{ siteId, pilotFee: '65.00', time: '09:00' }] };

  test.each([
    ['follows a shift that has begun since the last', NOW, '2027-07-14T10:00Z', ofShift],
    ['follows it in the evening too', '2027-07-15T21:30Z', '2027-07-14T10:00Z', ofShift],
    ['ignores it before it begins', '2027-07-15T05:30Z', '2027-07-14T10:00Z', ofLast],
    ['ignores it on the next day', '2027-07-15T22:30Z', '2027-07-14T10:00Z', ofLast],
    ['ignores it once a flight is logged in it', NOW, '2027-07-15T06:00Z', ofLast],
  ])('%s', (_, at, startAt, expected) => {
    const withShift = {
      ...known,
      flights: [flown({ startAt })],
      sites: [...known.sites, { id: 'kuk', timezone: ZONE }],
      contacts: [...known.contacts, { id: 'other', usualFee: '70.00' }],
    };
    const begins = { date: '2027-07-15', startTime: '08:00', startsAt: '2027-07-15T06:00Z' };
    const shift = { siteId: 'kuk', operatorId: 'other', ...begins };
    expect(prefilledDay(withShift, profile, at, shift)).toMatchObject(expected);
  });

  test('leaves out what has been put away', () => {
    const putAway = {
      ...known,
      sites: [{ id: siteId, archived: true }],
      contacts: [{ id: operatorId, archived: true }],
      equipment: [{ id: wingId, retired: true }],
    };
    expect(prefilledFlight(putAway, profile, NOW)).toMatchObject({
      siteId: '',
      operatorId: '',
      pilotFee: '',
      wingId: '',
    });
  });

  test('is, the first time, at the only site for the default price', () => {
    expect(prefilledFlight({ ...known, flights: [] }, profile, NOW)).toMatchObject({
      siteId,
      price: '120.00',
    });
  });

  test("has an operator's usual fee, else its last one, and none without an operator", () => {
    expect(prefilledFee(known, operatorId)).toBe('65.00');
    const raised = { ...known, contacts: [{ id: operatorId, usualFee: '70.00' }] };
    expect(prefilledFlight(raised, profile, NOW).pilotFee).toBe('70.00');
    expect(prefilledFee(known, '')).toBe('');
  });
});

function edited(flight, typing) {
  const [schema, saved] = [editFormOf(flight), typedFlight(flight)];
  const typed = { ...saved, ...typing };
  return enteredChanges(flight, changesBetween(schema, saved, typed), schema.parse(typed), ZONE);
}

test('an imported flight is edited without inventing what it lacks', () => {
  const imported = flown({ importId: 'import', timeKnown: false, price: null, durationMin: null });
  expect(edited(imported, { notes: 'Calm' })).toEqual({ notes: 'Calm' });
  expect(edited(imported, { date: '2027-07-01' })).toMatchObject({ timeKnown: false });
  expect(edited(imported, { time: '12:00' })).toEqual({ startAt: imported.startAt });
  expect(() => edited(flown(), { price: '' })).toThrow(/Enter a number/);
});

describe('the start of a flight', () => {
  test('a skipped time moves on and says so; a repeated one is the first', () => {
    const skipped = { date: '2027-03-28', time: '02:30' };
    expect(startOf(skipped, ZONE)).toBe('2027-03-28T01:30:00.000Z');
    expect(clockChangeNote(skipped, ZONE)).toMatch(/03:30$/);
    expect(startOf({ date: '2027-10-31', time: '02:30' }, ZONE)).toBe('2027-10-31T00:30:00.000Z');
    expect(clockChangeNote({ date: '', time: '02:30' }, ZONE)).toBeUndefined();
  });

  test('opening and saving a flight changes nothing, around a clock change too', () => {
    const starts = fc.date({
      min: new Date('2027-10-30T23:00Z'),
      max: new Date('2027-10-31T03:00Z'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(starts, (start) => {
        const flight = flown({ startAt: start.toISOString() });
        expect(edited(flight, {})).toEqual({});
      }),
      { seed: 4 },
    );
  });
});

describe('a day', () => {
  function dayOf(count) {
    const day = prefilledDay(known, profile, NOW);
    day.rows[0].passengerName = 'Ana';
    return { ...day, rows: withRowCount(day, count) };
  }
  const column = (day, name) => copiedDown(day).map((row) => row[name]);

  test('copies down until a row is set, and never the passenger', () => {
    const day = dayOf(4);
    day.rows[0].siteId = 'stol';
    Object.assign(day.rows[2], { siteId: 'lijak', own: ['siteId'] });
    expect(column(day, 'siteId')).toEqual(['stol', 'stol', 'lijak', 'lijak']);
    expect(column(day, 'passengerName')).toEqual(['Ana', '', '', '']);
  });

  test('spaces times, starts again at a set one, and stops at midnight', () => {
    const day = { ...dayOf(5), intervalMin: '45' };
    Object.assign(day.rows[2], { time: '22:30', own: ['time'] });
    expect(column(day, 'time')).toEqual(['09:00', '09:45', '22:30', '23:15', '']);
  });

  test("one flight's fee is its own, and a new operator's fee is every flight's", () => {
    const day = dayOf(8);
    day.rows[0].pilotFee = '40';
    Object.assign(day.rows[2], { pilotFee: '70', own: ['pilotFee'] });
    expect(dayTotals(copiedDown(day))).toEqual({ flights: 8, minutes: 176, earnings: '350.00' });

    const rows = withOneFee(day.rows, '');
    rows[0].pilotFee = '50';
    expect(dayTotals(copiedDown({ ...day, rows })).earnings).toBe('400.00');
  });

  test('removing a row changes no other, and they follow where they can', () => {
    const day = dayOf(4);
    Object.assign(day.rows[1], { price: '70', own: ['price'] });
    const [, ...others] = copiedDown(day);
    const rows = keptAsTheyAre({ ...day, rows: others.toSpliced(1, 1) });
    rows[0].siteId = 'stol';
    expect(copiedDown({ ...day, rows })).toMatchObject([
      { price: '70', time: '10:00' },
      { price: '150.00', time: '12:00', siteId: 'stol' },
    ]);
  });

  test('a time is typed on a number pad', () => {
    expect(['930', '0930', '9.30', '9,30', '9:30'].map(tidyTime)).toEqual(Array(5).fill('09:30'));
    expect(['9', '14', '1405', '9.3'].map(tidyTime)).toEqual(['09:00', '14:00', '14:05', '9.3']);
  });
});

test('wind is named by the nearest compass point, and no wind is not unknown', () => {
  expect([0, 22, 23, 225, 338, 360].map(compassName)).toEqual(['N', 'N', 'NE', 'SW', 'N', 'N']);
  expect(formatWeather({ windKmh: 14, windDirDeg: 225, tempC: -3.5 })).toBe('14 km/h SW · −3.5 °C');
  expect(formatWeather({ windKmh: 0, windDirDeg: null, tempC: 0 })).toBe('No wind · 0 °C');
  expect(formatWeather({ windKmh: null, windDirDeg: null, tempC: null })).toBeNull();
});
