import { expect, test } from 'vitest';
import { notificationSchedule } from '../alerts';
import { loggedFlight } from '../flights';
import { isUnasked, recentPassengers, reviewMessage, reviewReminder } from '.';

const reviewUrl = 'https://g.page/r/ana';

const flight = (startAt, fields = {}, siteTimezone = 'Europe/Ljubljana') =>
  loggedFlight(
    { id: startAt, siteId: 'Kobala', startAt, passengerPhone: '+386 41 123 456', ...fields },
    { pilotId: 'Ana', siteTimezone, at: startAt },
  );
const threeFlights = ['08', '10', '12'].map((hour) =>
  flight(`2027-07-15T${hour}:00:00Z`, { passengerPhone: `+386 41 123 4${hour}` }),
);
const asked = (each) => ({ ...each, reviewAskedAt: '2027-07-15T15:00:00Z' });
const reminderAt = (now, flights) =>
  reviewReminder(recentPassengers(flights, new Date(now)), { reviewUrl, now: new Date(now) });

test('acceptance check 9: three unasked passengers bring the 19:00 reminder, asked ones none', () => {
  const scheduled = (at, flights) =>
    notificationSchedule([], reminderAt(at, flights), {
      now: new Date(at),
      timezone: 'Europe/Ljubljana',
    });
  expect(scheduled('2027-07-15T14:00Z', threeFlights)).toMatchObject([
    { firesAt: '2027-07-15T17:00:00.000Z', title: '3 passengers to ask for a review' },
  ]);
  expect(scheduled('2027-07-15T17:05Z', threeFlights.map(asked))).toEqual([]);
  expect(scheduled('2027-07-16T14:00Z', threeFlights.map(asked))).toEqual([]);
});

test('asking all three by 18:00 leaves no reminder, and asking two leaves one', () => {
  const [first, ...others] = threeFlights;
  expect(reminderAt('2027-07-15T16:00Z', threeFlights.map(asked))).toBeNull();
  expect(reminderAt('2027-07-15T16:00Z', [first, ...others.map(asked)]).title).toBe(
    '1 passenger to ask for a review',
  );
});

test('a first flight logged at 19:30 brings no reminder, then or the next day', () => {
  const late = [flight('2027-07-15T17:10:00Z')];
  expect(reminderAt('2027-07-15T17:30Z', late)).toBeNull();
  expect(reminderAt('2027-07-16T10:00Z', late)).toBeNull();
});

test('there is no reminder without a link or without a number', () => {
  const now = new Date('2027-07-15T14:00Z');
  expect(reviewReminder(recentPassengers(threeFlights, now), { reviewUrl: null, now })).toBeNull();
  expect(reminderAt(now, [flight('2027-07-15T10:00Z', { passengerPhone: null })])).toBeNull();
});

test.each([
  ['Europe/Ljubljana', '2027-03-28T00:30Z', '2027-03-28T17:00:00.000Z'],
  ['Europe/Ljubljana', '2027-10-30T23:30Z', '2027-10-31T18:00:00.000Z'],
  ['Pacific/Auckland', '2027-01-14T21:00Z', '2027-01-15T06:00:00.000Z'],
])('19:00 is that of the site: %s at %s', (timezone, now, firesAt) => {
  expect(reminderAt(now, [flight(now, {}, timezone)]).firesAt).toBe(firesAt);
});

const passengersAt = (now, flights) => recentPassengers(flights, new Date(now));

test('passengers can be asked, in the order flown, until the end of the second day after', () => {
  const shuffled = [...threeFlights].reverse();
  const firstFlights = (now) => passengersAt(now, shuffled).map(({ flights }) => flights[0]);
  expect(firstFlights('2027-07-17T21:59Z')).toEqual(threeFlights);
  expect(firstFlights('2027-07-17T22:00Z')).toEqual([]);
  expect(firstFlights('2027-07-14T10:00Z')).toEqual([]);
});

test('flights with one number are one passenger, however it was typed, who is asked once', () => {
  const numbers = ['+386 (0)41 123-456', '041 123 456', '0038641123456', '+386 31 123 456'];
  const [first, ...others] = numbers.map((passengerPhone) =>
    flight('2027-07-15T08:00Z', { passengerPhone }),
  );
  const passengers = passengersAt('2027-07-15T14:00Z', [asked(first), ...others]);
  expect(passengers.map((each) => [each.flights.length, isUnasked(each)])).toEqual([
    [3, false],
    [1, true],
  ]);
});

test('an imported flight brings nobody to ask', () => {
  expect(
    passengersAt('2027-07-15T14:00Z', [{ ...threeFlights[0], importId: 'an import' }]),
  ).toEqual([]);
});

test('a message carries the link and the sender once each', () => {
  const message = (reviewText) => reviewMessage({ name: 'Ana Kovač', reviewUrl, reviewText });
  expect(message(null)).toMatch(/^Thank you .*\nhttps:\/\/g.page\/r\/ana\nAna Kovač$/);
  expect(message('Hvala!')).toBe(`Hvala!\n${reviewUrl}\nAna Kovač`);
  expect(message(`Ana Kovač here: ${reviewUrl}`)).toBe(`Ana Kovač here: ${reviewUrl}`);
});

test('a name counts as a signature only as a word of its own, outside the link', () => {
  const sent = (reviewText) =>
    reviewMessage({ name: 'Jan', reviewUrl: 'https://g.page/Jan', reviewText });
  expect(sent('Thanks for flying in January!')).toMatch(/\nJan$/);
  expect(sent('Review us at https://g.page/Jan')).toBe('Review us at https://g.page/Jan\nJan');
  expect(sent('Thanks! (Jan)')).toBe('Thanks! (Jan)\nhttps://g.page/Jan');
});
