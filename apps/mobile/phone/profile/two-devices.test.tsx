import { accountApi } from '@tandem/core/api/account';
import { profileApi } from '@tandem/core/api/profile';
import {
  answer,
  currentPath,
  fill,
  fromServer,
  goOffline,
  goOnline,
  goTo,
  leaveAndReturn,
  openApp,
  openSignedIn,
  phone,
  sample,
  see,
  server,
  tap,
  valueOf,
} from '../testing';

const DETAILS = {
  defaultPrice: '120.00',
  iban: 'SI56191000000123438',
  vatId: 'SI50223054',
  reviewUrl: 'https://g.page/r/ana',
};

const change = (pilot, body) => pilot.call(profileApi.update, { body });

test('Onboarding finished on another device opens Today here', async () => {
  const pilot = await openSignedIn('/', await server.signIn({ name: '' }));
  expect(currentPath()).toBe('/onboarding');
  await change(pilot, { name: 'Ana', ...DETAILS });
  await openApp();
  expect(currentPath()).toBe('/');
});

test('a stale Onboarding erases nothing with its Start', async () => {
  const other = await openSignedIn('/', await server.signIn({ name: '' }));
  await change(other, { name: 'Bor', ...DETAILS });
  await fill('Name', 'Bor Kos');
  await tap('Start');
  expect(await other.call(profileApi.get)).toMatchObject({ name: 'Bor Kos', ...DETAILS });
});

test("an open Profile follows another device's edits in what is untouched", async () => {
  const pilot = await openSignedIn('/settings');
  await change(pilot, { openingFlights: 700 });
  await tap(/^Profile/);
  expect(await valueOf('Flights')).toBe('700');

  await fill('Name', 'Ana Kos');
  await change(pilot, { name: 'A. K.', defaultPrice: '90' });
  await leaveAndReturn();
  expect([await valueOf('Name'), await valueOf('Default price, €')]).toEqual(['Ana Kos', '90.00']);
});

test('a new name in Profile undoes no edit that it has not seen', async () => {
  const pilot = await openSignedIn('/settings/profile');
  await change(pilot, { defaultPrice: '95', openingMinutes: 600 });
  await fill('Name', 'Ana Kos');
  await tap('Save');
  expect(await pilot.call(profileApi.get)).toMatchObject({
    name: 'Ana Kos',
    defaultPrice: '95.00',
    openingMinutes: 600,
  });
});

test('Invoice details keep a pasted town as plain text, and refuse tax numbers that disagree', async () => {
  const pilot = await openSignedIn('/settings/invoice-details');
  await fill('Business name', 'Ana Kos s.p.');
  await fill('Street and number', 'Trg 1');
  await fill('Postcode', '5220');
  await fill('Town or city', '\u202eTolmin');
  await tap('Save');
  expect((await pilot.call(profileApi.get)).address.city).toBe('Tolmin');

  await goTo('/settings/invoice-details');
  await fill('VAT ID', 'SI50223054');
  await fill('Tax number', '15012557');
  await tap('Save');
  await see(/belongs to the tax number 50223054/);

  await fill('Tax number', '50223054');
  await tap('Save');
  expect(await pilot.call(profileApi.get)).toMatchObject({
    businessName: 'Ana Kos s.p.',
    taxNumber: '50223054',
  });
});

async function expectNothingLeft(pilot) {
  await see('This account was deleted');
  expect([...phone.storage.items.keys()].filter((key) => key.includes(pilot.id))).toEqual([]);
  expect(phone.files.list().filter((file) => file.includes(pilot.id))).toEqual([]);
  expect([...phone.storage.keychain.values()].join()).not.toContain(pilot.jwt);
}

test('an account deleted elsewhere takes its waiting scan and flight off this phone', async () => {
  const { addSite } = await fromServer('testing/samples');
  const pilot = await server.signIn({ defaultPrice: '100' });
  await addSite(pilot);
  await openSignedIn('/', pilot);
  await goOffline();
  await tap('Log flight');
  await fill('Phone', '+386 41 555 010');
  await tap('Save flight');
  phone.camera.sees = sample('medical.jpg');
  await goTo('/documents/scan');
  await tap('Take the photo');
  expect([...phone.storage.items.values()].join()).toContain('555 010');
  expect(phone.files.list().join()).toContain(pilot.id);

  await pilot.call(accountApi.remove);
  await goOnline();
  await expectNothingLeft(pilot);
});

test('a deletion whose reply is lost still clears the phone', async () => {
  const pilot = await openSignedIn('/settings/delete-account');
  server.faults.failNext(accountApi.remove, 'lostReply');
  await tap('Delete my account');
  await answer('Delete for good');
  await expectNothingLeft(pilot);
});
