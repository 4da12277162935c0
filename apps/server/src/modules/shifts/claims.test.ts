import { expect, test } from 'vitest';
import { operatorsApi } from '@tandem/core/api/operators';
import { pushApi } from '@tandem/core/api/push';
import { shiftsApi } from '@tandem/core/api/shifts';
import { claim, memberParams, seedCompany } from '../../testing/operators';
import { standInForSuite } from '../../testing/suite';

const server = await standInForSuite();

const names = (count) => Array.from({ length: count }, (_, index) => `Pilot ${index + 1}`);
const about = ({ id }) => ({ params: { id } });
const messagesFor = async (pilot) => (await pilot.call(pushApi.waiting)).items;

async function claimAtOnce(pilots, shift) {
  const outcomes = await Promise.allSettled(pilots.map((pilot) => claim(pilot, shift)));
  return {
    winners: pilots.filter((_, index) => outcomes[index].status === 'fulfilled'),
    refusals: outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason),
  };
}

test('acceptance check 8: of two pilots who claim the last place at once, one gets it', async () => {
  const { pilots, addShift } = await seedCompany(server, ['Pilot 1', 'Pilot 2']);
  const shift = await addShift({ places: 1 });

  const { winners, refusals } = await claimAtOnce(pilots, shift);

  expect(refusals).toMatchObject([{ status: 409, message: 'Shift just filled' }]);
  const loser = pilots.find((pilot) => pilot !== winners[0]);
  expect((await loser.call(shiftsApi.list, { query: {} })).items).toMatchObject([
    {
      status: 'full',
      claims: [{ pilotId: winners[0].id, name: `Pilot ${pilots.indexOf(winners[0]) + 1}` }],
    },
  ]);
});

test.each([
  [12, 1],
  [120, 5],
])('when %i pilots claim %i places, exactly that many win', async (count, places) => {
  const { admin, pilots, addShift } = await seedCompany(server, names(count));
  const shift = await addShift({ places });

  const { winners, refusals } = await claimAtOnce(pilots, shift);

  expect(refusals.map(({ code }) => code)).toEqual(Array(count - places).fill('shiftFull'));
  const { claims } = await admin.call(shiftsApi.get, about(shift));
  expect(claims.map(({ pilotId }) => pilotId).sort()).toEqual(winners.map(({ id }) => id).sort());
});

test('the winner can retry, and releasing the place reopens the shift', async () => {
  const { pilots, addShift } = await seedCompany(server, names(2));
  const [winner, other] = pilots;
  const shift = await addShift();

  expect((await claimAtOnce([winner, winner, winner], shift)).refusals).toEqual([]);
  expect(await other.call(shiftsApi.release, about(shift))).toMatchObject({
    status: 'full',
    claims: [{ pilotId: winner.id }],
  });
  expect(await winner.call(shiftsApi.release, about(shift))).toMatchObject({ status: 'open' });
  expect(await claim(other, shift)).toMatchObject({ status: 'full' });
});

test('when claims race a cancellation, whoever got in is told', async () => {
  const { admin, pilots, addShift } = await seedCompany(server, names(12));
  const shift = await addShift({ places: 12 });

  const [early, , late] = await Promise.all([
    claimAtOnce(pilots.slice(0, 6), shift),
    admin.call(shiftsApi.cancel, about(shift)),
    claimAtOnce(pilots.slice(6), shift),
  ]);

  const winners = [...early.winners, ...late.winners];
  for (const pilot of pilots) {
    expect(await messagesFor(pilot)).toHaveLength(winners.includes(pilot) ? 1 : 0);
  }
  for (const { code } of [...early.refusals, ...late.refusals]) expect(code).toBe('shiftClosed');
});

test('a pilot who is removed while claiming keeps no place', async () => {
  const { id, admin, pilots, addShift } = await seedCompany(server, names(8));
  const shift = await addShift({ places: 8 });

  for (const pilot of pilots) {
    const params = await memberParams(admin, id, pilot);
    await Promise.all([
      admin.call(operatorsApi.removeMember, { params }),
      claimAtOnce([pilot], shift),
    ]);
  }

  expect((await admin.call(shiftsApi.get, about(shift))).claims).toEqual([]);
});

test('a cancelled shift stays cancelled, and its message waits until it is dismissed', async () => {
  server.clock.set('2027-07-14T08:00:00Z');
  const { admin, pilots, addShift } = await seedCompany(server, names(2));
  const [holder, other] = pilots;
  const shift = await addShift();
  await claim(holder, shift);

  await admin.call(shiftsApi.cancel, about(shift));
  await admin.call(shiftsApi.cancel, about(shift));

  expect(await holder.call(shiftsApi.release, about(shift))).toMatchObject({ status: 'cancelled' });
  await expect(claim(other, shift)).rejects.toMatchObject({ code: 'shiftClosed' });
  const [message] = await messagesFor(holder);
  await other.call(pushApi.dismiss, about(message));
  expect(await messagesFor(holder)).toMatchObject([
    {
      shiftId: shift.id,
      body: 'Sample Tandem d.o.o. cancelled your shift at Kobala on Thu 15 July 2027, 09:00–13:00.',
    },
  ]);
  await holder.call(pushApi.dismiss, about(message));
  expect(await messagesFor(holder)).toEqual([]);
});

test("a shift can be claimed until it ends by its site's clock, and is then history", async () => {
  server.clock.set('2027-07-15T10:59:00Z');
  const { admin, pilots, addShift } = await seedCompany(server, names(2));
  const shift = await addShift({ date: '2027-07-15', endTime: '13:00', places: 2 });
  await claim(pilots[0], shift);

  server.clock.set('2027-07-15T11:00:00Z');
  const closed = { status: 409, code: 'shiftClosed' };
  await expect(claim(pilots[1], shift)).rejects.toMatchObject(closed);
  await expect(pilots[0].call(shiftsApi.release, about(shift))).rejects.toMatchObject(closed);
  await expect(admin.call(shiftsApi.cancel, about(shift))).rejects.toMatchObject(closed);
});

test("a pilot's own plan governs a claim, and releasing needs none", async () => {
  const { admin, pilots, addShift } = await seedCompany(server, names(1));
  const [pilot] = pilots;
  const shift = await addShift();
  const trialEndsAt = server.clock.now().toISOString();

  await server.signIn({ email: admin.email, trialEndsAt });
  await claim(pilot, shift);

  await server.signIn({ email: pilot.email, trialEndsAt });
  expect(await pilot.call(shiftsApi.release, about(shift))).toMatchObject({ claims: [] });
  await expect(claim(pilot, shift)).rejects.toMatchObject({ code: 'planRequired' });
});
