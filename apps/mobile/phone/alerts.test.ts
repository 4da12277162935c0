import { documentsApi } from '@tandem/core/api/documents';
import { profileApi } from '@tandem/core/api/profile';
import { LICENCE, pilotWith } from './documents/steps';
import {
  controls,
  fromServer,
  goOffline,
  leaveAndReturn,
  openApp,
  openSignedIn,
  phone,
  see,
  shows,
} from './testing';

const alertDays = () => phone.notifications.scheduled.map(({ firesAt }) => firesAt.slice(0, 10));

test('a changed date rebuilds the alerts beside the reminder, and they stay while the documents are not known', async () => {
  const { pilot, held } = await pilotWith(LICENCE);
  const { addFlight, addSite } = await fromServer('testing/samples');
  const toAskTonight = { startAt: '2027-11-01T08:00:00Z', passengerPhone: '+386 41 555 010' };
  await addFlight(pilot, (await addSite(pilot)).id, toAskTonight);
  await pilot.call(profileApi.update, { body: { reviewUrl: 'https://g.page/r/ana' } });
  await openSignedIn('/', pilot);
  expect(alertDays()).toEqual(['2027-11-01', '2027-11-06', '2027-11-17']);
  expect(shows('Notifications are off')).toBe(false);

  await pilot.call(documentsApi.update, { params: held[0], body: { expiresOn: '2027-11-10' } });
  await leaveAndReturn();
  expect(alertDays()).toEqual(['2027-11-01', '2027-11-07']);

  await goOffline();
  phone.storage.items.delete(`account/${pilot.id}/cache/mirror`);
  await openApp();
  expect(alertDays()).toEqual(['2027-11-01', '2027-11-07']);
});

test('it asks once, when first needed, and a refusal puts a banner on Today', async () => {
  const { permission } = phone.notifications;
  permission.answer = 'denied';
  const pilot = await openSignedIn();
  expect([permission.status, shows('Notifications are off')]).toEqual(['undetermined', false]);

  await pilot.call(documentsApi.create, { body: { id: crypto.randomUUID(), ...LICENCE } });
  await leaveAndReturn();
  await see('Notifications are off');
  expect([controls('Open settings').length, alertDays()]).toEqual([1, []]);

  // As on Android, which would let the app ask a second time.
  Object.assign(permission, { status: 'undetermined', answer: 'granted' });
  await openApp();
  expect(permission.status).toBe('undetermined');
});
