import { contactsApi } from '@tandem/core/api/contacts';
import { weatherApi } from '@tandem/core/api/weather';
import {
  answer,
  choose,
  fill,
  goTo,
  openApp,
  openSignedIn,
  phone,
  see,
  server,
  setMoment,
  shows,
  tap,
  valueOf,
} from '../testing';
import { onServer, pilotWithSite } from './seed';

test('a day of eight flights shows its total, and no fee changes unseen', async () => {
  const { pilot, air, log } = await pilotWithSite();
  await log({ operatorId: air.id, price: '130', pilotFee: '40' });
  await openSignedIn('/log-day', pilot);
  await choose('Flights', '8');
  await fill('Flight 3: My fee, €', '70');
  await see('8 flights · 2 h 40', '€350.00');

  await fill('Flight 2: My fee, €', '50');
  await tap(/^Kobala · Soča Air/);
  await choose('Operator', 'Alpine Wings');
  await fill('Flight 1: My fee, €', '50');
  await fill('Flight 1: Time', '830');
  await see('€400.00', '08:30', '15:30');

  await openApp('/log-day');
  await tap('Start afresh');
  expect(await valueOf('Flights')).toBe('1');
  await tap('Undo');
  await see('€400.00');

  await fill('Flight 8: Passenger', 'Maja');
  await choose('Flights', '7');
  await answer('Cancel');
  await tap('More of flight 7');
  await tap('Solo');
  await tap('Save 8 flights');
  const day = await onServer(pilot, { from: '2027-11-01' });
  expect(day.map(({ pilotFee }) => pilotFee)).toEqual(['50.00', null, ...Array(6).fill('50.00')]);
  expect(day.slice(0, 2)).toMatchObject([
    { passengerName: 'Maja' },
    { kind: 'solo', operatorId: null },
  ]);
});

test('a day that version 1 left half filled comes back as it was', async () => {
  const { pilot, site, air } = await pilotWithSite();
  const row = (time, pilotFee, own = []) => ({
    ...{ siteId: site.id, time, durationMin: '20', price: '130', pilotFee, own },
    ...{ paymentMethod: 'cash', conditions: 'smooth', passengerSource: 'walkIn' },
  });
  const rows = [row('09:00', '40'), row('10:00', '70', ['pilotFee']), row('11:00', '70')];
  const values = { date: '2027-11-01', operatorId: air.id, intervalMin: '60', rows };
  phone.storage.items.set(
    `account/${pilot.id}/draft/day`,
    JSON.stringify({ version: 1, value: { flightId: 'unsaved', values } }),
  );
  await openSignedIn('/log-day', pilot);
  await fill('Minutes apart', '30');
  await see('€180.00');
  await tap('Save 3 flights');
  expect(await onServer(pilot)).toHaveLength(3);
});

test('a new flight takes the usual fee, may be solo and not far ahead, and Today can hide money', async () => {
  const { pilot, air, log } = await pilotWithSite();
  await log({ operatorId: air.id, pilotFee: '40' });
  await pilot.call(contactsApi.update, { params: air, body: { usualFee: '45' } });
  await openSignedIn('/', pilot);
  await tap('Log flight');
  expect(await valueOf('My fee, €')).toBe('45.00');
  await setMoment('Date', '2072-11-01');
  await tap('Save flight');
  await see(/in the future/);
  await setMoment('Date', '2027-11-01');
  await tap('Save flight');

  await tap('Log flight');
  await tap('Solo');
  expect(shows('Price, €')).toBe(false);
  await tap('Save flight');
  await see('€45.00', 'Kobala · solo', 'Kobala', /20 min · Soča Air$/);

  await tap('Hide money');
  await openApp();
  await tap('Repeat');
  await see('Flights today', '3');
  expect(shows(/€/)).toBe(false);
});

test("an edit keeps an old fee and the pilot's weather, and sends only what changed", async () => {
  const { pilot, air, log } = await pilotWithSite();
  const estimate = { windKmh: 3, windDirDeg: 90, tempC: 9, weatherEstimated: true };
  const [typed, emptied, moved] = await log(
    { operatorId: air.id, pilotFee: '35', windKmh: 5, windDirDeg: 0, tempC: 18 },
    estimate,
    estimate,
  );
  await openSignedIn('/logbook', pilot);
  const stored = async ({ id }) => (await onServer(pilot)).find((flight) => flight.id === id);

  await goTo(`/flights/${typed.id}`);
  await choose('Operator', 'Alpine Wings');
  await choose('Operator', 'Soča Air');
  expect(await valueOf('My fee, €')).toBe('35.00');
  await tap(/^5 km\/h N/);
  server.faults.failNext(weatherApi.estimate, 'weatherNotSetUp');
  await tap('Use a new estimate');
  await see(/not set up\. Your values stay/, '5 km/h N · 18 °C');
  await fill('Notes', 'Calm');
  await tap('Save flight');
  expect(
    phone.network.sent.filter(({ call }) => call.startsWith('PATCH')).map(({ body }) => body),
  ).toEqual([{ notes: 'Calm' }]);

  await goTo(`/flights/${emptied.id}`);
  await tap(/^3 km\/h E/);
  await fill('Wind, km/h', '');
  await fill('Temperature, °C', '');
  await choose('Wind from', 'Not recorded');
  await tap('Save flight');

  await goTo(`/flights/${moved.id}`);
  await setMoment('Date', '2027-10-30');
  await see('14 km/h SW · 21 °C');
  await tap('Save flight');
  await openApp();
  expect(await stored(emptied)).toMatchObject({ windKmh: null, windDirDeg: null, tempC: null });
  expect(await stored(moved)).toMatchObject({ windKmh: 14, tempC: 21, weatherEstimated: true });
});
