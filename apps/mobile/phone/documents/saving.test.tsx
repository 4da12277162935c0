import { documentsApi } from '@tandem/core/api/documents';
import {
  answer,
  choose,
  fill,
  goBack,
  goOffline,
  goOnline,
  leaveAndReturn,
  openApp,
  openSignedIn,
  pass,
  phone,
  sample,
  see,
  server,
  setMoment,
  shows,
  tap,
  valueOf,
} from '../testing';
import { calendarDays, LICENCE, MEDICAL, photograph, pilotWith, waitingFiles } from './steps';

async function typeDocument(type, expiresOn) {
  await tap('Type it');
  await choose('Type', type);
  await setMoment('Expires on', expiresOn);
}

test('an edit follows another device in what it leaves alone, and sends only what it changed', async () => {
  const { pilot, held, saved } = await pilotWith(LICENCE);
  const [params] = held;
  const elsewhere = (body) => pilot.call(documentsApi.update, { params, body });
  await openSignedIn(`/documents/${params.id}`, pilot);
  await tap('Edit');
  await fill('Title', 'Tandem');
  await elsewhere({ number: 'SI-JP-2' });
  await leaveAndReturn();
  expect(await valueOf('Number')).toBe('SI-JP-2');

  await goOffline();
  await elsewhere({ expiresOn: '2031-03-31' });
  await openApp('/documents');
  await tap(/^Changes to Tandem/);
  await tap('Save');
  await goOnline();

  expect(phone.network.sent.findLast(({ call }) => call.startsWith('PATCH')).body).toEqual({
    title: 'Tandem',
  });
  expect(await saved()).toMatchObject([
    { title: 'Tandem', number: 'SI-JP-2', expiresOn: '2031-03-31' },
  ]);
});

test("a title changed offline keeps another device's new date", async () => {
  const { pilot, held, saved } = await pilotWith(LICENCE);
  await openSignedIn(`/documents/${held[0].id}`, pilot);
  await goOffline();
  await pilot.call(documentsApi.update, {
    params: held[0],
    body: { ...LICENCE, expiresOn: '2031-03-31' },
  });
  await tap('Edit');
  await fill('Title', 'Tandem');
  await tap('Save');
  await goOnline();
  expect(await saved()).toMatchObject([{ title: 'Tandem', expiresOn: '2031-03-31' }]);
});

async function renewOffline() {
  // Not the number on the photo, which a late reading would bring.
  const scene = await pilotWith({ ...MEDICAL, number: 'TYPED-1' });
  await openSignedIn(`/documents/${scene.held[0].id}`, scene.pilot);
  await goOffline();
  await tap('Renew');
  await photograph('medical-renewed.jpg');
  await setMoment('Expires on', '2030-11-21');
  await tap('Save');
  await see('Pending');
  return scene;
}

test('a pending renewal is saved as typed, though it is open as the signal returns', async () => {
  const { held, saved } = await renewOffline();
  await tap('Edit');
  await goOnline();
  await goBack();
  await goBack();
  expect(await saved()).toMatchObject([
    {},
    { number: 'TYPED-1', seriesId: held[0].id, imageRef: expect.any(String) },
  ]);
  expect(shows(/Not saved|Pending/)).toBe(false);
});

test('a renewal that is discarded half sent leaves nothing', async () => {
  const { held, saved } = await renewOffline();
  server.faults.failNext(documentsApi.create, 'lostReply');
  await goOnline();
  await goOffline();
  expect(await saved()).toHaveLength(2);
  await tap('Discard');
  await answer('Discard');
  await goOnline();
  expect([await saved(), waitingFiles()]).toEqual([held, []]);
});

async function typeInsurance() {
  const scene = await pilotWith();
  await openSignedIn('/documents', scene.pilot);
  await tap('Scan a document');
  await typeDocument('Insurance', '2028-01-31');
  return scene;
}

test('a save waits out a database that is down', async () => {
  const { saved } = await typeInsurance();
  server.faults.failNext(documentsApi.create, 'unavailable', 50);
  await tap('Save');
  await see('Pending');
  server.faults.clear();
  await pass(60_000);
  expect([(await saved()).length, shows('Pending')]).toEqual([1, false]);
});

test('a saved document and its event outlive a restart, though the list was never fetched again', async () => {
  const { saved } = await typeInsurance();
  server.faults.failNext(documentsApi.list, 'captivePortal', 50);
  await tap('Save');
  await tap('Add to calendar');
  await goOffline();
  server.faults.clear();
  expect([(await saved()).length, calendarDays()]).toEqual([1, ['2028-01-31']]);
  await openApp('/documents');

  expect(calendarDays()).toEqual(['2028-01-31']);
  await see('31 Jan 2028 · in calendar');
  expect(shows('Pending')).toBe(false);
});

test('a consent that waited does not undo a withdrawal, and withdrawing asks about an unread photo', async () => {
  const { pilot, saved } = await pilotWith();
  await openSignedIn('/documents', pilot);
  await goOffline();
  await tap('Scan a document');
  await typeDocument('Medical', '2028-05-14');
  await tap(/^I consent/);
  await tap('Save');
  await pilot.call(documentsApi.giveConsent);
  await pilot.call(documentsApi.withdrawConsent, { query: {} });
  await goOnline();
  expect(await saved()).toEqual([]);
  await see(/^You have withdrawn your consent since/);

  await tap('Mend');
  await tap(/^I consent/);
  await tap('Save');
  expect(await saved()).toHaveLength(1);

  await goBack();
  await goOffline();
  await tap('Scan a document');
  await photograph('medical.jpg');
  await goBack();
  await tap('Withdraw consent');
  await answer('Withdraw and delete');
  expect((await answer('Delete')).title).toBe('Delete the unread photo too?');
  await see('No documents yet');
  await goOnline();
  expect([await saved(), waitingFiles()]).toEqual([[], []]);
});

test('when a sign-in runs out, the saved scans leave the phone and an unsaved one waits', async () => {
  const { pilot } = await pilotWith({ ...LICENCE, front: 'licence.jpg' });
  const savedFiles = () => phone.files.list().filter((uri) => uri.includes('/saved/'));
  await openSignedIn('/documents', pilot);
  await tap('Scan a document');
  phone.camera.sees = sample('insurance.jpg');
  await tap('Take the photo');
  expect(savedFiles()).toHaveLength(1);

  server.faults.failNext(documentsApi.list, 'signedOut');
  await goBack();
  await leaveAndReturn();
  expect([savedFiles(), waitingFiles().length]).toEqual([[], 1]);

  await openSignedIn('/documents', pilot);
  await see('New document', 'Not saved');
});
