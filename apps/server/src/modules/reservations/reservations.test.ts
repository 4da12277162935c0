import { expect, test } from 'vitest';
import { reservationsApi } from '@tandem/core/api/reservations';
import { shiftsApi } from '@tandem/core/api/shifts';
import { DAY_MS } from '@tandem/core/dates';
import { daysAhead, seedCompany } from '../../testing/operators';
import { seedOperator } from '../../testing/samples';
import { standInForSuite } from '../../testing/suite';

const server = await standInForSuite();

async function seedDesk() {
  const company = await seedCompany(server);
  const act = (action, { id }, body) =>
    company.admin.call(reservationsApi[action], { params: { id }, body });
  const assign = (reservation, shift) => act('assign', reservation, { shiftId: shift.id });
  const cancelShift = ({ id }) => company.admin.call(shiftsApi.cancel, { params: { id } });
  return { ...company, act, assign, cancelShift, shift: await company.addShift() };
}

test('a reservation is taken, confirmed, assigned, cancelled and brought back', async () => {
  const { addReservation, act, assign, shift } = await seedDesk();
  const booking = await addReservation({ groupSize: '3', status: 'assigned' });
  expect(booking).toMatchObject({ status: 'new', groupSize: 3, shiftId: null });

  expect(await act('confirm', booking)).toMatchObject({ status: 'confirmed' });
  expect(await assign(booking, shift)).toMatchObject({ status: 'assigned', shiftId: shift.id });
  expect(await act('confirm', booking)).toMatchObject({ status: 'assigned', shiftId: shift.id });
  expect(await act('cancel', booking)).toMatchObject({ status: 'cancelled', shiftId: null });
  await expect(assign(booking, shift)).rejects.toMatchObject({ status: 409 });
  expect(await act('confirm', booking)).toMatchObject({ status: 'confirmed' });
});

test('a reservation goes only on a running shift of its operator and day', async () => {
  const { admin, addReservation, addShift, assign, cancelShift, shift } = await seedDesk();
  const booking = await addReservation();
  const operatorId = await seedOperator(server, { admins: [admin] });

  for (const fields of [{ operatorId }, { date: daysAhead(server, 2) }]) {
    await expect(assign(booking, await addShift(fields))).rejects.toMatchObject({ status: 400 });
  }
  await expect(assign(booking, (await seedDesk()).shift)).rejects.toMatchObject({ status: 404 });
  await expect(assign(booking, await cancelShift(shift))).rejects.toMatchObject({
    code: 'shiftClosed',
  });
});

test('an edit changes only what is sent, and keeps the shift while the slot lies in it', async () => {
  const { addReservation, act, assign, shift } = await seedDesk();
  const booking = await assign(await addReservation({ note: 'Two children' }), shift);

  expect(await act('update', booking, { date: booking.date, groupSize: 4 })).toEqual({
    ...booking,
    groupSize: 4,
  });
  expect(await act('update', booking, { name: 'Novak', slot: '12:59' })).toEqual({
    ...booking,
    groupSize: 4,
    name: 'Novak',
    slot: '12:59',
  });
  for (const move of [{ slot: '13:00' }, { date: daysAhead(server, 2) }]) {
    const moved = await act('update', await assign(await addReservation(), shift), move);
    expect(moved).toMatchObject({ status: 'confirmed', shiftId: null });
  }
});

test("a slot outside the shift's hours is refused, with the cause", async () => {
  const { addReservation, addShift, assign } = await seedDesk();
  const afternoon = await addShift({ startTime: '14:00', endTime: '17:00' });
  await expect(assign(await addReservation(), afternoon)).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining('The 10:00 slot is outside this shift, 14:00–17:00'),
  });
  expect((await assign(await addReservation({ slot: '14:00' }), afternoon)).status).toBe(
    'assigned',
  );
});

test('a step from a stale screen is refused, and the same step sent again is not', async () => {
  const { addReservation, addShift, act, assign, shift } = await seedDesk();
  const seen = await addReservation();
  await act('cancel', seen, { seen });
  await act('cancel', seen, { seen });
  await expect(act('confirm', seen, { seen })).rejects.toMatchObject({
    status: 409,
    message: 'This reservation is cancelled',
  });

  const confirmed = await act('confirm', seen, { seen: await act('get', seen) });
  const assigned = await act('assign', seen, { seen: confirmed, shiftId: shift.id });
  await act('assign', seen, { seen: confirmed, shiftId: shift.id });
  await expect(act('cancel', seen, { seen: confirmed })).rejects.toMatchObject({ status: 409 });

  const moved = await assign(seen, await addShift());
  await expect(act('unassign', seen, { seen: assigned })).rejects.toMatchObject({ status: 409 });
  expect(await act('unassign', seen, { seen: moved })).toEqual(confirmed);
});

test('a day that is over is refused, though an old reservation can still be corrected', async () => {
  const { addReservation, act } = await seedDesk();
  const refused = { fields: { date: 'That day is over. Check the date and the year' } };
  const booking = await addReservation({ date: daysAhead(server, 0) });
  await expect(addReservation({ date: daysAhead(server, -365) })).rejects.toMatchObject(refused);
  await expect(act('update', booking, { date: daysAhead(server, -1) })).rejects.toMatchObject(
    refused,
  );

  server.clock.advance(2 * DAY_MS);
  expect((await act('update', booking, { date: booking.date, groupSize: 2 })).groupSize).toBe(2);
});

test('the list can keep to those still to confirm or assign', async () => {
  const { id, admin, addReservation, act, assign, shift } = await seedDesk();
  const fresh = await addReservation({ slot: '09:00' });
  const confirmed = await act('confirm', await addReservation());
  await assign(await addReservation(), shift);
  await act('cancel', await addReservation());
  const query = { operatorId: id, unsettled: 'true' };
  expect((await admin.call(reservationsApi.list, { query })).items).toEqual([fresh, confirmed]);
});

test('cancelling a shift returns its reservations to confirmed, in a race too', async () => {
  const { addReservation, act, assign, cancelShift, shift } = await seedDesk();
  const [settled, ...racing] = await Promise.all(
    Array.from({ length: 8 }, async () => act('confirm', await addReservation())),
  );
  await assign(settled, shift);

  await Promise.all([
    Promise.allSettled(racing.slice(0, 3).map((booking) => assign(booking, shift))),
    cancelShift(shift),
    Promise.allSettled(racing.slice(3).map((booking) => assign(booking, shift))),
  ]);

  for (const booking of [settled, ...racing]) {
    expect(await act('get', booking)).toMatchObject({ status: 'confirmed', shiftId: null });
  }
});

test('the list pages by day and slot from a date, and of a create sent twice the last wins', async () => {
  const { id, admin, addReservation } = await seedDesk();
  await addReservation({ date: daysAhead(server, 0) });
  const last = await addReservation({ date: daysAhead(server, 2), slot: '08:00' });
  const second = await addReservation({ slot: '15:30' });
  const firstTry = await addReservation({ slot: '19:00' });
  const first = await addReservation({ id: firstTry.id, slot: '09:00' });
  const query = { operatorId: id, from: daysAhead(server, 1), limit: 2 };

  const page = await admin.call(reservationsApi.list, { query });
  expect(page.items).toEqual([first, second]);
  expect(
    await admin.call(reservationsApi.list, { query: { ...query, cursor: page.nextCursor } }),
  ).toEqual({ items: [last], nextCursor: null });
});
