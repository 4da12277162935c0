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

test('a pending renewal is saved as typed though it is open, and one that is discarded leaves nothing', async () => {
  const { pilot, held, saved } = await pilotWith(MEDICAL);
  await openSignedIn(`/documents/${held[0].id}`, pilot);
  async function renewOffline() {
    await goOffline();
    await tap('Renew');
    await photograph('medical-renewed.jpg');
    await fill('Number', 'TYPED-1');
    await setMoment('Expires on', '2030-11-21');
    await tap('Save');
    await see('Pending');
  }

  await renewOffline();
  server.faults.failNext(documentsApi.create, 'lostReply');
  await goOnline();
  await goOffline();
  await tap('Discard');
  await answer('Discard');
  await goOnline();
  expect([await saved(), waitingFiles()]).toEqual([held, []]);

  await tap(/^Medical/);
  await renewOffline();
  await tap('Edit');
  await goOnline();
  await goBack();
  await goBack();
  expect(shows(/Not saved|Pending/)).toBe(false);
  expect(await saved()).toMatchObject([
    {},
    { number: 'TYPED-1', seriesId: held[0].id, imageRef: expect.any(String) },
  ]);
});

test('a save waits out a database that is down, and then outlives a lost signal and a restart', async () => {
  const { pilot, saved } = await pilotWith();
  await openSignedIn('/documents', pilot);
  await tap('Scan a document');
  await typeDocument('Insurance', '2028-01-31');
  server.faults.failNext(documentsApi.create, 'unavailable', 50);
  await tap('Save');
  await see('Pending');
  await tap('Add to calendar');

  server.faults.clear();
  server.faults.failNext(documentsApi.list, 'captivePortal', 50);
  await pass(60_000);
  await goOffline();
  server.faults.clear();
  expect(await saved()).toHaveLength(1);
  await openApp('/documents');

  await see('31 Jan 2028 · in calendar');
  expect([shows('Pending'), calendarDays()]).toEqual([false, ['2028-01-31']]);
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
  await see(/^You have withdrawn your consent since/);
  expect(await saved()).toEqual([]);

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
