import { ApiError } from '@tandem/core/api/errors';
import { operatorsApi } from '@tandem/core/api/operators';
import { reservationsApi } from '@tandem/core/api/reservations';
import { shiftsApi } from '@tandem/core/api/shifts';
import { HOUR_MS, MINUTE_MS } from '@tandem/core/dates';
import {
  answer,
  controls,
  fill,
  fromServer,
  goBack,
  goOffline,
  goTo,
  openApp,
  openSignedIn,
  pass,
  phone,
  see,
  server,
  setMoment,
  shows,
  tap,
  valueOf,
} from '../testing';

const TODAY = '2027-11-01';
const IBAN = 'SI56191000000123438';

async function companyOf(...names) {
  const helpers = {
    ...(await fromServer('testing/operators')),
    ...(await fromServer('testing/samples')),
    ...(await fromServer('testing/equipment')),
  };
  return { ...helpers, ...(await helpers.seedCompany(server, names)) };
}

test("an admin sees the company's day, edits a shift and takes a reservation off it", async () => {
  const { admin, pilots, claim, addShift, addReservation } = await companyOf('Bor Leban');
  const shift = await claim(pilots[0], await addShift({ date: TODAY, endTime: '17:00' }));
  const params = await addReservation({ date: TODAY, slot: '11:00' });
  await admin.call(reservationsApi.assign, { params, body: { shiftId: shift.id } });
  await addReservation({ name: 'Rossi', date: '2028-01-08' });

  await openSignedIn('/', admin);
  await see('Bor Leban 3 passengers · 11:00 (3)', '10:00 · Rossi', '8 Jan 2028 · 3 passengers');
  await tap(/^09:00–17:00 · Kobala/);
  await see('11:00 · Müller family');

  await tap('Edit');
  await fill('Places', 'abc');
  await tap('Save shift');
  await see(/whole number/);
  await fill('Places', '2');
  await admin.call(shiftsApi.update, { params: shift, body: { note: 'From the office' } });
  await tap('Save shift');
  await see('1 of 2 free', 'From the office');

  await tap('Remove Müller family from this shift');
  await see('None is assigned to this shift.');
  await goBack();
  await see('Bor Leban No passengers booked', '11:00 · Müller family');
});

test('a stale Confirm does not bring back a reservation that was cancelled', async () => {
  const { admin, addShift, addReservation } = await companyOf();
  const params = await addReservation();
  await openSignedIn(`/reservations/${params.id}`, admin);
  await admin.call(reservationsApi.cancel, { params });
  await tap('Confirm');
  expect((await admin.call(reservationsApi.get, { params })).status).toBe('cancelled');
  await see('This reservation is cancelled', 'Bring back');
  await tap('Bring back');

  await addShift({ startTime: '14:00', endTime: '17:00' });
  await tap('Assign to a shift');
  await tap(/^14:00–17:00/);
  await see(/^The 10:00 slot is outside this shift/);
});

test("a stale reservation form undoes nothing of another admin's work", async () => {
  const { admin, addShift, addReservation } = await companyOf();
  const params = await addReservation();
  const stored = () => admin.call(reservationsApi.get, { params });
  await openSignedIn(`/reservations/${params.id}`, admin);
  await tap('Edit');
  const shift = await addShift({ date: '2027-11-05' });
  const body = { date: shift.date, groupSize: 5, phone: '+39 340 1234567' };
  await admin.call(reservationsApi.update, { params, body });
  await admin.call(reservationsApi.assign, { params, body: { shiftId: shift.id } });
  await fill('Name', 'Novak');
  await fill('Note', 'Two children');
  await tap('Save reservation');
  expect(await stored()).toMatchObject({ ...body, name: 'Novak', shiftId: shift.id });
  await see('Two children');

  await tap('Edit');
  await setMoment('Date', '2026-11-05');
  await tap('Save reservation');
  await see('That day is over. Check the date and the year');
  await goBack();
  await answer('Discard');
});

test('renaming the company keeps the IBAN that another admin saved', async () => {
  const { id, admin } = await companyOf();
  await openSignedIn(`/operators/${id}/edit`, admin);
  await admin.call(operatorsApi.update, { params: { id }, body: { iban: IBAN } });
  await fill('Company name', 'Soča Tandem');
  await tap('Save');
  expect((await admin.call(operatorsApi.list)).items).toMatchObject([
    { name: 'Soča Tandem', issuerDetails: { iban: IBAN } },
  ]);
});

test('a pilot is asked about a clash, follows the day with no signal, and is told of a removal', async () => {
  const { id, admin, pilots, seedOperator, addShift, removeMember } = await companyOf('Ana');
  const operatorId = await seedOperator(server, { name: 'Vogel Air', admins: [admin], pilots });
  await addShift({ date: TODAY, startTime: '10:00', endTime: '12:00' });
  await addShift({ date: TODAY, startTime: '11:00', endTime: '13:00', operatorId });
  await addShift({ date: '2028-01-08' });

  await openSignedIn('/shifts', pilots[0]);
  await see(/^Sat 8 January 2028$/i);
  await tap(/^Claim a place.*10:00/);
  await tap(/^Claim a place.*11:00/);
  expect((await answer('Claim anyway')).message).toMatch(/Sample Tandem.*10:00–12:00/);
  expect(controls(/^Release place/)).toHaveLength(2);

  phone.network.calls.length = 0;
  await pass(12_000);
  expect(new Set(phone.network.calls)).toEqual(
    new Set(['GET /api/shifts/version', 'GET /api/push-messages']),
  );

  await goTo('/');
  await see('until 12:00');
  await removeMember(admin, id, pilots[0]);
  await pass(10_000);
  await see('Membership ended', 'Next shift', '11:00');
  await tap('Log flight');
  expect(await valueOf('Operator')).not.toMatch(/Sample Tandem/);
});

test('Today moves on to the second shift as the first ends, with no signal', async () => {
  const { pilots, claim, addShift } = await companyOf('Ana');
  await claim(pilots[0], await addShift({ date: TODAY, endTime: '12:00' }));
  await claim(pilots[0], await addShift({ date: TODAY, startTime: '14:00', endTime: '16:00' }));
  await openSignedIn('/', pilots[0]);
  await see('until 12:00');
  await goOffline();
  await pass(2 * HOUR_MS + 2 * MINUTE_MS);
  await see('Next shift', '14:00');
});

test("an admin's second company has its own invitations, shifts and fleet", async () => {
  const { admin, seedOperator, addEquipment } = await companyOf();
  const id = await seedOperator(server, { name: 'Vogel Air', admins: [admin] });
  const pilot = await server.signIn({ name: 'Bor Leban' });
  await openSignedIn(`/operators/${id}`, admin);

  const send = jest
    .spyOn(server.services.mailer, 'send')
    .mockRejectedValue(new ApiError('mailFailed'));
  await tap('Invite a pilot');
  await fill('E-mail address', pilot.email);
  await tap('Send invitation');
  send.mockRestore();
  await see(/^The invitation is saved, but/, 'Invited');
  await tap(new RegExp(`^${pilot.email}`));
  await tap('Send the e-mail again');
  expect(server.mails.at(-1).to).toBe(pilot.email);

  await tap('Shifts');
  await tap('New shift');
  expect(await valueOf('Operator')).toBe('Vogel Air');
  await pilot.call(operatorsApi.accept, { params: { id } });
  await addEquipment(pilot, { operatorId: id, serial: 'MG-7', nextInspection: '2027-11-10' });
  await goBack();
  await goBack();
  await tap('Fleet');
  await see('Wing · MG-7 Bor Leban Due 10 Nov 2027');
  await goTo('/');
  await see('Bor Leban · MG-7');
});

test('an open app shows a wing that was shared meanwhile', async () => {
  const { id, admin, pilots, addEquipment } = await companyOf('Bor Leban');
  await openSignedIn(`/operators/${id}`, admin);
  await addEquipment(pilots[0], { operatorId: id, serial: 'MG-7' });
  await tap('Fleet');
  await see(/MG-7/);
});

test('an open app shows an invitation that was accepted meanwhile', async () => {
  const { id, admin } = await companyOf();
  const pilot = await server.signIn({ name: 'Bor Leban' });
  await admin.call(operatorsApi.invite, {
    params: { id },
    body: { email: pilot.email, role: 'pilot' },
  });
  await openSignedIn(`/operators/${id}`, admin);
  await see('Invited');
  await tap('Fleet');
  await pilot.call(operatorsApi.accept, { params: { id } });
  await goBack();
  expect(shows('Invited')).toBe(false);
  await see('Bor Leban');
});

test("nothing of the company stays on a removed admin's phone", async () => {
  const { id, admin, pilots, addReservation, memberParams, removeMember } = await companyOf('Ana');
  const [other] = pilots;
  const params = await memberParams(admin, id, other);
  await admin.call(operatorsApi.changeRole, { params, body: { role: 'admin' } });
  const reservation = await addReservation();
  const stored = () => JSON.stringify([...phone.storage.items]);
  await openSignedIn(`/reservations/${reservation.id}`, other);
  expect(stored()).toContain(reservation.phone);

  await removeMember(admin, id, other);
  await openApp();
  await goOffline();
  await openApp(`/reservations/${reservation.id}`);

  expect(stored()).not.toMatch(/Müller|1234567/);
  await see('No connection');
});

test('a sole admin exports and closes the operator, and can then delete the account', async () => {
  const { admin } = await companyOf();
  await openSignedIn('/settings/delete-account', admin);
  await tap('Delete my account');
  await answer('Delete for good');
  await tap('Open Operators');
  await tap(/^Sample Tandem/);
  await tap('Close operator');
  await tap(/^Export the operator/);
  expect(phone.sharing.shared).toMatchObject([{ mimeType: 'application/zip' }]);
  await tap('Close for good');
  await goBack();

  expect(shows(/only admin/)).toBe(false);
  await tap('Delete my account');
  await answer('Delete for good');
  await see('This account was deleted');
});
