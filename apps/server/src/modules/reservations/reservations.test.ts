import { expect, test } from 'vitest';
import { reservationsApi } from '@tandem/core/api/reservations';
import { shiftsApi } from '@tandem/core/api/shifts';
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

test('an edit keeps the shift, unless it moves the reservation to another day', async () => {
  const { addReservation, act, assign, shift } = await seedDesk();
  const booking = await assign(await addReservation(), shift);

  expect(await act('update', booking, { date: booking.date, groupSize: 4 })).toEqual({
    ...booking,
    groupSize: 4,
  });
  expect(await act('update', booking, { date: daysAhead(server, 2) })).toMatchObject({
    status: 'confirmed',
    shiftId: null,
  });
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
  await addReservation({ date: daysAhead(server, -1) });
  const last = await addReservation({ date: daysAhead(server, 2), slot: '08:00' });
  const second = await addReservation({ slot: '15:30' });
  const firstTry = await addReservation({ slot: '19:00' });
  const first = await addReservation({ id: firstTry.id, slot: '09:00' });
  const query = { operatorId: id, from: daysAhead(server, 0), limit: 2 };

  const page = await admin.call(reservationsApi.list, { query });
  expect(page.items).toEqual([first, second]);
  expect(
    await admin.call(reservationsApi.list, { query: { ...query, cursor: page.nextCursor } }),
  ).toEqual({ items: [last], nextCursor: null });
});
