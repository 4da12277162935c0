import { readFileSync } from 'node:fs';
import { documentsApi } from '@tandem/core/api/documents';
import { screen } from '@testing-library/react-native';
import {
  answer,
  choose,
  currentPath,
  fill,
  goBack,
  goOffline,
  goOnline,
  hostsOf,
  openApp,
  openSignedIn,
  pass,
  phone,
  sample,
  see,
  setMoment,
  settle,
  shows,
  tap,
  touch,
  valueOf,
} from '../testing';
import {
  calendarDays,
  choosePdf,
  LICENCE,
  MEDICAL,
  photograph,
  pilotWith,
  sizeOfFront,
} from './steps';

test('a PDF and a photo each reach the calendar, and the PDF opens and is shared with no signal', async () => {
  const { pilot, saved } = await pilotWith();
  await openSignedIn('/documents', pilot);
  await tap('Scan a document');
  await choosePdf({ name: 'book.pdf', content: Buffer.alloc(16 * 1024 * 1024) });
  await see(/larger than 15 MB/);
  await choosePdf(sample('locked.pdf'));
  await see(/needs a password/);
  await tap('Choose another');
  await choosePdf(sample('insurance.pdf'));
  await see('PDF of 2 pages, read from page 2');
  await tap('Save');
  await touch('Add to calendar');
  await pass(0);
  await touch('Renew');
  await settle();
  await see('In your calendar');

  await goBack();
  await tap('Scan a document');
  await photograph('first-aid.jpg');
  expect([await valueOf('Type'), await valueOf('Title')]).toEqual([
    'Other',
    'First aid certificate',
  ]);
  await tap('Save');
  await tap('Add to calendar');
  expect(phone.calendar.events).toMatchObject([
    { day: '2028-01-31', title: 'Insurance expires' },
    { day: '2029-09-30', title: 'First aid certificate expires' },
  ]);
  expect(await saved()).toMatchObject([{ number: 'TP-7730415', pdfPages: 2 }, { type: 'other' }]);

  await goOffline();
  await openApp('/documents');
  await tap(/^Insurance/);
  await tap('Show page 1');
  await tap('Page 2');
  const [{ uri }] = [screen.getAllByLabelText('Scan of page 2').at(-1).props.source].flat();
  expect(phone.files.exists(uri)).toBe(true);
  expect(hostsOf('RNSScreen').at(-1).props.gestureEnabled).toBe(false);
  await tap('Share as PDF');
  const [{ bytes, mimeType }] = phone.sharing.shared;
  expect([mimeType, bytes.equals(readFileSync(sample('insurance.pdf')))]).toEqual([
    'application/pdf',
    true,
  ]);
});

test('a scan of another type renews nothing, and a retake brings its own date', async () => {
  const { pilot, held, saved } = await pilotWith(LICENCE);
  await openSignedIn(`/documents/${held[0].id}`, pilot);
  await tap('Renew');
  await photograph('medical.jpg');
  await see('This looks like a medical', 'It cannot renew Licence.');
  await tap('Save');
  await answer('Go back');
  await tap('Keep it as a medical');
  await tap('Save');
  await see('A medical can be kept only with your consent');
  expect(await saved()).toEqual(held);

  await tap(/^LAPL/);
  await tap('Retake');
  await photograph('insurance.jpg');
  await see('TP-7730415', '31 January 2028');
  await tap('Save');
  expect(await saved()).toMatchObject([held[0], { type: 'insurance', expiresOn: '2028-01-31' }]);
  expect(await pilot.call(documentsApi.consent)).toMatchObject({ givenAt: null });
});

test('a new medical asks whether it replaces the old, and an older one becomes history', async () => {
  const { pilot, held, saved } = await pilotWith({ ...MEDICAL, number: 'OLD-1', title: 'Class 2' });
  await openSignedIn('/documents', pilot);
  await tap('Scan a document');
  await photograph('medical-renewed.jpg');
  await see('Does this replace Class 2?');
  await tap('Save');
  await answer('Keep both');
  await goBack();
  await tap(/^Class 2/);
  await tap('Yes, it is replaced');
  await see('Renewed');

  await goBack();
  await tap('Scan a document');
  await photograph('medical.jpg');
  await tap('Save');
  expect((await answer('Add to history')).message).toContain('until 21 Nov 2030 stays current');
  await see('Renewed');
  await goBack();
  await see(/^21 Nov 2030 ·/);
  expect(shows(/14 May 2028|13 Nov 2027/)).toBe(false);
  expect((await saved()).map(({ seriesId }) => seriesId)).toEqual(Array(3).fill(held[0].id));
});

test('an edit offers the date of a new photo, keeps the saved photo without it, and turns it', async () => {
  const { pilot, held, saved } = await pilotWith({ ...LICENCE, front: 'licence-sideways.jpg' });
  const [{ id, imageRef }] = held;
  await openSignedIn(`/documents/${id}`, pilot);
  await tap('Edit');
  await tap('Retake the front');
  await photograph('licence.jpg');
  await see(/^The scan shows another date/);
  await tap(/31 Mar 2031/);
  await tap('Adjust the front');
  await tap('Remove');
  await tap('Save');
  expect(await saved()).toMatchObject([{ expiresOn: '2031-03-31', imageRef }]);

  await tap('Edit');
  await tap('Adjust the front');
  await tap('Rotate');
  await tap('Done');
  await tap('Save');
  const { width, height } = await sizeOfFront(pilot, id);
  expect(width).toBeGreaterThan(height);
});

test('a photo saved with no signal is turned upright on arrival, or refused if it is a medical', async () => {
  const { pilot, saved } = await pilotWith();
  await openSignedIn('/documents', pilot);
  await goOffline();
  for (const name of ['licence-sideways.jpg', 'medical.jpg']) {
    await tap('Scan a document');
    await photograph(name);
    await choose('Type', 'Licence');
    await fill('Title', name);
    await setMoment('Expires on', '2028-05-14');
    await tap('Save');
    await goBack();
  }
  await goOnline();
  const [licence, ...others] = await saved();
  const { width, height } = await sizeOfFront(pilot, licence.id);
  expect([width > height, others]).toEqual([true, []]);

  await tap(/^medical\.jpg/);
  await see(/^This looks like a medical/);
  await tap('Mend');
  await choose('Type', 'Medical');
  await tap(/^I consent/);
  await tap('Save');
  expect(await saved()).toContainEqual(expect.objectContaining({ type: 'medical' }));
});

test('a renewal begun from Today says there that it waits, and moves the event of an earlier install', async () => {
  const { pilot, held } = await pilotWith(MEDICAL);
  await openSignedIn(`/documents/${held[0].id}`, pilot);
  await tap('Add to calendar');
  phone.storage.items.clear();
  phone.calendar.permission = { status: 'undetermined', answer: 'granted' };

  await openApp();
  await tap(/^Medical/);
  await tap('Renew');
  await photograph('licence.jpg');
  await see('This looks like a licence');
  await tap('Retake');
  await photograph('medical-renewed.jpg');
  await goOffline();
  await tap('Save');
  await tap('Add to calendar');
  expect(calendarDays()).toEqual(['2030-11-21']);
  await goBack();
  expect(currentPath()).toBe('/');
  await see('Renewal waits');
  await goOnline();
  expect(shows('Medical')).toBe(false);

  await tap('Documents');
  await tap('Withdraw consent');
  await answer('Withdraw and delete');
  expect(calendarDays()).toEqual([]);
});
