import { importsApi } from '@tandem/core/api/imports';
import { profileApi } from '@tandem/core/api/profile';
import { DAY_MS } from '@tandem/core/dates';
import {
  answer,
  choose,
  fill,
  fromServer,
  goBack,
  goOffline,
  goOnline,
  openApp,
  openSignedIn,
  phone,
  see,
  server,
  setMoment,
  tap,
  valueOf,
} from '../testing';
import { onServer, pilotWithSite } from './seed';

const OLD_LOG = `Moji leti
Datum;Hrib;Trajanje;Cena
1/2/2020;Stol;25;100
3/2/2020;Kuk;;
4/2/2020;Stol;dolgo;100
Skupaj;;25;200`;

test('an old log is checked, imported, taken off the earlier flights, and undone', async () => {
  const pilot = await openSignedIn(
    '/logbook',
    await server.signIn({ openingFlights: 10, openingMinutes: 200 }),
  );
  await tap('Import your old log');
  phone.documentPicker.next = { name: 'old.csv', content: 'Datum;Kraj\n1.2.2020;Gr\0' };
  await tap('Choose a file');
  await see(/not text in the UTF-8 encoding/);

  phone.documentPicker.next = { name: 'leti.csv', content: OLD_LOG };
  await tap('Choose another file');
  await see(/can be read two ways/);
  await tap('The day');
  await see('Row 5', /"dolgo" is not an airtime/, 'Unknown site');
  await choose('Hrib is', 'Site');
  await see('Stol, Kuk', '1 Feb 2020 · time unknown · 25 min');
  expect(await onServer(pilot)).toEqual([]);

  server.faults.failNext(importsApi.run, 'lostReply');
  await tap('Import 2 flights, skip 1 row');
  await tap('Lower my earlier flights');
  expect(await pilot.call(profileApi.get)).toMatchObject({
    openingFlights: 8,
    openingMinutes: 175,
  });
  await tap('See the logbook');
  await see('10', 'Time unknown · airtime unknown');

  await tap(/^Kuk/);
  await fill('Notes', 'Remembered');
  await tap('Save flight');
  expect((await onServer(pilot))[0]).toMatchObject({
    notes: 'Remembered',
    timeKnown: false,
    price: null,
  });

  await tap('Import');
  await tap('Undo import');
  await answer('Take them out');
  await goBack();
  await see('No flights yet', '10');
});

test('what the filter shows is changed at once, undone, exported and stated', async () => {
  const { addInvoice, VAT_PAYER } = await fromServer('testing/invoices');
  const { pilot, log } = await pilotWithSite(VAT_PAYER);
  const [billed] = await log(
    { passengerName: 'Maja' },
    { passengerName: 'Bor' },
    {},
    { startAt: '2026-07-15T10:00:00Z' },
  );
  await addInvoice(pilot, { flightIds: [billed.id] });
  await openSignedIn('/logbook', pilot);
  await tap('Filter');
  await tap('This year');
  await tap('Show flights');

  await tap('Select');
  await tap('Select all 3');
  await tap('Change 3 flights');
  await fill('My fee, €', '55');
  await tap('Review');
  await see('2 flights will change', '15 Jul 2027 · 12:00 · Kobala · Maja');
  await tap('Apply to 2 flights');
  await see('€210.00');
  await tap('Undo');
  await see('€300.00');

  await tap('Select');
  await tap(/Bor/);
  await tap('Change 1 flight');
  await tap('Billing');
  await tap('Review');
  await tap('Apply to 1 flight');
  await see('Billed elsewhere');

  await tap('Export CSV');
  await tap('Export');
  await tap('Statement');
  await tap('List every flight too');
  await tap('Share PDF');
  const [csv, statement] = phone.sharing.shared;
  expect(csv.text.trim().split('\n')).toHaveLength(4);
  expect(statement.name).toBe('experience-2027-11-01.pdf');
  expect(statement.text.match(/15\.07\.202\d/g)).toEqual(Array(3).fill('15.07.2027'));
});

test('flights beyond those that the phone keeps are told of, open offline, and count right', async () => {
  const { pilot, log } = await pilotWithSite();
  const onDay = (daysBack) => ({
    startAt: new Date(Date.parse('2027-10-01T10:00Z') - daysBack * DAY_MS).toISOString(),
  });
  await log(...Array.from({ length: 320 }, (_, index) => onDay(Math.floor(index / 8))), {
    startAt: '2020-07-15T10:00:00Z',
    passengerName: 'Nina',
  });
  await openSignedIn('/log-day', pilot);
  await setMoment('Date', '2027-08-23');
  await see('8 flights already logged on this day');

  await openApp('/logbook');
  await fill('Search by passenger', 'nina');
  await see('Kobala · Nina');
  await goOffline();
  await tap(/Nina/);
  expect(await valueOf('Passenger')).toBe('Nina');
  await tap('Delete');
  await answer('Delete');
  await fill('Search by passenger', '');
  await see('Flights in all', '320', '€32,000.00');

  await goOnline();
  await goOffline();
  await openApp('/logbook');
  await see('Flights in all', '320');
});
