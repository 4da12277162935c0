import { expect, test } from 'vitest';
import { pushApi } from '@tandem/core/api/push';
import { reservationsApi } from '@tandem/core/api/reservations';
import { shiftsApi } from '@tandem/core/api/shifts';
import { claim, daysAhead, removeMember, seedCompany } from '../../testing/operators';
import { addSite, seedOperator } from '../../testing/samples';
import { standInForSuite } from '../../testing/suite';

const server = await standInForSuite();

const messagesOf = async (pilot) => (await pilot.call(pushApi.waiting)).items;

/** Ana holds a place on a shift from 09:00 to 13:00, which has bookings at 10:00 and 12:00. */
async function seedBookedShift() {
  server.clock.set('2027-07-14T10:00:00Z');
  const company = await seedCompany(server, ['Ana', 'Bor']);
  const { admin, pilots } = company;
  const shift = await claim(pilots[0], await company.addShift({ places: 3, note: 'Van at 08:30' }));
  const book = async (fields) =>
    admin.call(reservationsApi.assign, {
      params: await company.addReservation(fields),
      body: { shiftId: shift.id },
    });
  const noon = await book({ slot: '12:00', groupSize: 2, name: 'Novak' });
  const morning = await book({ slot: '10:00' });
  const edit = (body) => admin.call(shiftsApi.update, { params: shift, body });
  return { ...company, shift, morning, noon, edit };
}

test('admins see whose the bookings are, its pilots when and how many, and others nothing', async () => {
  const { admin, pilots, shift, morning, noon } = await seedBookedShift();
  const seenBy = async (who) => (await who.call(shiftsApi.get, { params: shift })).reservations;
  const bookings = [
    { id: morning.id, slot: '10:00', groupSize: 3, name: 'Müller family' },
    { id: noon.id, slot: '12:00', groupSize: 2, name: 'Novak' },
  ];
  expect(await seenBy(admin)).toEqual(bookings);
  expect(await seenBy(pilots[0])).toEqual(bookings.map((each) => ({ ...each, name: null })));
  expect(await seenBy(pilots[1])).toEqual([]);
});

test('an edit changes only what is sent, tells its pilots once, and frees bookings that no longer fit', async () => {
  const { admin, pilots, shift, morning, noon, edit } = await seedBookedShift();
  await edit({ endTime: '11:00' });

  expect(await edit({ endTime: '11:00' })).toEqual({
    ...shift,
    endTime: '11:00',
    endsAt: '2027-07-15T09:00:00.000Z',
    reservations: [expect.objectContaining({ id: morning.id })],
  });
  expect((await admin.call(reservationsApi.get, { params: noon })).status).toBe('confirmed');
  expect(await messagesOf(pilots[0])).toMatchObject([
    {
      title: 'Shift changed',
      body: expect.stringContaining('It is now at Kobala on Thu 15 July 2027, 09:00–11:00.'),
    },
  ]);
  expect(await messagesOf(pilots[1])).toEqual([]);
});

test("a shift that moves to the admin's own site takes its clocks, and its pilots see it", async () => {
  const { admin, pilots, shift, edit } = await seedBookedShift();
  const site = await addSite(admin, { name: 'Sarangkot', timezone: 'Asia/Kathmandu' });
  await edit({ siteId: site.id });
  expect(await pilots[0].call(shiftsApi.get, { params: shift })).toMatchObject({
    siteName: 'Sarangkot',
    startsAt: '2027-07-15T03:15:00.000Z',
  });
});

test('an edit cannot take claimed places, end before the start, lie in the past or revive a shift', async () => {
  const { admin, pilots, shift, edit } = await seedBookedShift();
  await claim(pilots[1], shift);
  for (const body of [{ places: 1 }, { endTime: '08:00' }, { date: daysAhead(server, -1) }]) {
    const [field] = Object.keys(body);
    await expect(edit(body)).rejects.toMatchObject({ fields: { [field]: expect.any(String) } });
  }
  await admin.call(shiftsApi.cancel, { params: shift });
  await expect(edit({ places: 4 })).rejects.toMatchObject({ code: 'shiftClosed' });
});

test("a claim can be held back by a clash with another operator's shift, which is named", async () => {
  const { admin, pilots, addShift } = await seedBookedShift();
  const [ana] = pilots;
  const operatorId = await seedOperator(server, { name: 'Soča Air', admins: [admin], pilots });
  const overlapping = await addShift({ operatorId, startTime: '12:00', endTime: '15:00' });
  const following = await addShift({ operatorId, startTime: '13:00', endTime: '15:00' });
  const askFirst = (params) => ana.call(shiftsApi.claim, { params, body: { unlessClash: true } });

  await expect(askFirst(overlapping)).rejects.toMatchObject({
    code: 'shiftClash',
    message:
      'You already hold a place with Sample Tandem d.o.o. at Kobala on Thu 15 July 2027, 09:00–13:00.',
  });
  await askFirst(following);
  expect((await askFirst(following)).claims).toHaveLength(1);
  expect((await claim(ana, overlapping)).claims).toHaveLength(1);
});

test("the version changes with every change to a coming shift, and not with another operator's", async () => {
  const { id, admin, pilots, shift, morning, noon, addShift, edit } = await seedBookedShift();
  const version = async () => (await pilots[0].call(shiftsApi.version)).version;
  let last = await version();
  await (await seedCompany(server)).addShift();
  expect(await version()).toBe(last);

  for (const change of [
    () => addShift(),
    () => edit({ note: 'Walk up' }),
    () => claim(pilots[1], shift),
    () => removeMember(admin, id, pilots[1]),
    () => admin.call(reservationsApi.update, { params: noon, body: { groupSize: 5 } }),
    () => admin.call(reservationsApi.unassign, { params: morning }),
    () => admin.call(shiftsApi.cancel, { params: shift }),
    () => server.clock.set(shift.endsAt),
  ]) {
    await change();
    const next = await version();
    expect(next).not.toBe(last);
    last = next;
  }
});

test('a pilot who is removed is told, and has no next shift', async () => {
  const { id, admin, pilots } = await seedBookedShift();
  await removeMember(admin, id, pilots[0]);
  expect(await messagesOf(pilots[0])).toMatchObject([{ title: 'Membership ended', shiftId: '' }]);
  expect((await pilots[0].call(shiftsApi.next)).shift).toBeNull();
});
