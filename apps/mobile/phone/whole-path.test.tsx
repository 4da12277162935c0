import { flightsApi } from '@tandem/core/api/flights';
import {
  choose,
  currentPath,
  fill,
  goBack,
  goOffline,
  goOnline,
  openApp,
  phone,
  sample,
  see,
  server,
  setMoment,
  shows,
  tap,
  valueOf,
} from './testing';

async function fillAll(typed) {
  for (const [label, text] of Object.entries(typed)) await fill(label, text);
}

test('a new pilot scans a medical into the calendar, logs a flight offline and invoices it', async () => {
  const email = `${crypto.randomUUID()}@example.com`;
  await openApp();
  await fill('E-mail', email);
  await tap('Send link');
  await fill('Code', /^\d{8}$/m.exec(server.mails.at(-1).text)[0]);
  if (currentPath() === '/sign-in') await tap('Sign in');
  await fillAll({
    Name: 'Ana Kovač',
    IBAN: 'si56 1910 0000 0123 438',
    'VAT ID': 'si 50223054',
    'Default price, €': '100',
  });
  await tap('Start');

  phone.camera.sees = sample('medical.jpg');
  await tap('Documents');
  await tap('Scan a document');
  await tap('Take the photo');
  await tap('Read my photos');
  expect(await valueOf('Expires on')).toBe('14 May 2028');
  await tap(/^I consent/);
  await tap('Save');
  await tap('Add to calendar');
  expect(phone.calendar.events).toMatchObject([{ day: '2028-05-14', allDay: true }]);

  await openApp();
  await tap('Log flight');
  await tap('Add a site');
  await fill('Site name', 'Kobala');
  await tap('Save site');
  await choose('Site', 'Kobala');
  await setMoment('Time', '00:05');
  await goOffline();
  await tap('Save flight');
  await see('Pending');
  await openApp();
  await see('Pending');
  await goOnline();
  expect(shows('Pending')).toBe(false);
  const laptop = await server.signIn({ email });
  expect((await laptop.call(flightsApi.list, { query: {} })).items).toHaveLength(1);

  await tap('Invoices');
  await tap('New invoice');
  await fill("Recipient's name", 'Hotel Soča');
  await tap('Choose flights');
  await tap(/Kobala/);
  await tap('Use 1 flight');
  await tap('Add details');
  await fillAll({ 'Street and number': 'Trg 1', Postcode: '5220', 'Town or city': 'Tolmin' });
  await tap('Save details');
  await tap('Review');
  await tap('Issue invoice');
  await tap('Issue');
  await tap(/^Share/);
  expect(phone.sharing.shared).toMatchObject([{ mimeType: 'application/pdf' }]);
  await goBack();
});
