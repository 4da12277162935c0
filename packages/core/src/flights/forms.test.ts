import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { changedFields } from '../sync';
import { copiedDown, prefilledDay, rowAfter } from './day';
import { clockChangeNote, enteredFlight, flightForm, startOf, typedFlight } from './form';
import { prefilledFee, prefilledFlight } from './prefill';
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
  contacts: [{ id: operatorId, usualFee: '60.00', archived: false }],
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
      notes: '',
    });
  });

  test('does not take after one dated in the future by mistake', () => {
    const flights = [flown({ startAt: '2028-07-14T10:00:00.000Z', price: '1.00' }), flown()];
    expect(prefilledFlight({ ...known, flights }, profile, NOW).price).toBe('150.00');
  });

  test.each([
    [
      'follows a shift that has begun since the last',
      '2027-07-15T07:00:00Z',
      ['kuk', 'other', '70.00'],
    ],
    [
      'ignores a shift that is still to begin',
      '2027-07-15T12:00:00Z',
      [siteId, operatorId, '65.00'],
    ],
    [
      'ignores a shift that began before the last',
      '2027-07-14T07:00:00Z',
      [siteId, operatorId, '65.00'],
    ],
  ])('%s', (_, startsAt, expected) => {
    const sites = [...known.sites, { id: 'kuk', timezone: ZONE }];
    const contacts = [...known.contacts, { id: 'other', usualFee: '70.00' }];
    const shift = { siteId: 'kuk', operatorId: 'other', startsAt };
    const next = prefilledFlight({ ...known, sites, contacts }, profile, NOW, shift);
    expect([next.siteId, next.operatorId, next.pilotFee]).toEqual(expected);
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

  test("has an operator's last fee, else its usual one, and none without an operator", () => {
    expect(prefilledFee(known, operatorId)).toBe('65.00');
    expect(prefilledFee({ ...known, flights: [] }, operatorId)).toBe('60.00');
    expect(prefilledFee(known, '')).toBe('');
  });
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
        const entered = enteredFlight(flightForm.parse(typedFlight(flight)), ZONE, flight.startAt);
        expect(changedFields(flight, entered)).toEqual({});
      }),
      { seed: 4 },
    );
  });
});

describe('a day', () => {
  function dayOf(count) {
    const day = prefilledDay(prefilledFlight(known, profile, NOW));
    day.rows[0].passengerName = 'Ana';
    while (day.rows.length < count) day.rows.push(rowAfter(day.rows.at(-1), day.intervalMin));
    return day;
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
});

test('wind is named by the nearest compass point, and no wind is not unknown', () => {
  expect([0, 22, 23, 225, 338, 360].map(compassName)).toEqual(['N', 'N', 'NE', 'SW', 'N', 'N']);
  expect(formatWeather({ windKmh: 14, windDirDeg: 225, tempC: -3.5 })).toBe('14 km/h SW · −3.5 °C');
  expect(formatWeather({ windKmh: 0, windDirDeg: null, tempC: 0 })).toBe('No wind · 0 °C');
  expect(formatWeather({ windKmh: null, windDirDeg: null, tempC: null })).toBeNull();
});
