import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { accountApi } from '@tandem/core/api/account';
import { contactsApi } from '@tandem/core/api/contacts';
import { flightsApi } from '@tandem/core/api/flights';
import { operatorsApi } from '@tandem/core/api/operators';
import { pushApi } from '@tandem/core/api/push';
import { shiftsApi } from '@tandem/core/api/shifts';
import { DAY_MS, HOUR_MS } from '@tandem/core/dates';
import { claim, daysAhead, memberParams, removeMember, seedCompany } from '../../testing/operators';
import { addFlight, addSite, seedOperator } from '../../testing/samples';
import { standInForSuite } from '../../testing/suite';

const server = await standInForSuite();

const operatorsOf = async (pilot) => (await pilot.call(operatorsApi.list)).items;

test('whoever creates an operator is its admin, and nobody else can take its id', async () => {
  const [founder, stranger] = [await server.signIn(), await server.signIn()];
  const body = { id: randomUUID(), name: 'Soča Tandem', timezone: 'europe/ljubljana' };
  await Promise.all([1, 2].map(() => founder.call(operatorsApi.create, { body })));
  await founder.call(operatorsApi.create, { body: { ...body, name: 'Soča Air' } });

  expect(await operatorsOf(founder)).toMatchObject([
    {
      id: body.id,
      name: 'Soča Air',
      timezone: 'Europe/Ljubljana',
      role: 'admin',
      subscribed: true,
    },
  ]);
  await expect(stranger.call(operatorsApi.create, { body })).rejects.toMatchObject({ status: 409 });
  expect(await operatorsOf(stranger)).toEqual([]);
});

test("bank details, members' addresses and open invitations are for admins", async () => {
  const { id, admin, pilots, invite } = await seedCompany(server, ['Ana']);
  const params = { id };
  await invite('invited@example.com');
  const body = { iban: 'si56 1910 0000 0123 438' };

  expect(await admin.call(operatorsApi.update, { params, body })).toMatchObject({
    name: 'Sample Tandem d.o.o.',
    issuerDetails: { iban: 'SI56191000000123438' },
  });
  expect(await operatorsOf(pilots[0])).toMatchObject([{ role: 'pilot', issuerDetails: null }]);
  expect((await pilots[0].call(operatorsApi.members, { params })).items).toMatchObject([
    { name: 'Ana', email: null },
    { name: 'Maja Zupan', email: null, role: 'admin' },
  ]);
});

test('an operator is subscribed while any admin is, and can be handed over when not', async () => {
  const { id, admin, pilots, addShift } = await seedCompany(server, ['Ana']);
  await server.signIn({ email: admin.email, trialEndsAt: server.clock.now().toISOString() });
  expect(await operatorsOf(pilots[0])).toMatchObject([{ subscribed: false }]);
  await expect(addShift()).rejects.toMatchObject({ status: 402, code: 'operatorReadOnly' });

  const params = await memberParams(admin, id, pilots[0]);
  await admin.call(operatorsApi.changeRole, { params, body: { role: 'admin' } });
  expect(await addShift()).toMatchObject({ status: 'open' });
});

test('a sole admin cannot leave, step down or be removed, whoever is invited', async () => {
  const { id, admin, invite } = await seedCompany(server, ['Ana']);
  await invite('next@example.com', 'admin');
  const params = await memberParams(admin, id, admin);

  for (const attempt of [
    () => admin.call(operatorsApi.leave, { params }),
    () => admin.call(operatorsApi.changeRole, { params, body: { role: 'pilot' } }),
    () => admin.call(operatorsApi.removeMember, { params }),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ status: 409, code: 'lastAdmin' });
  }
});

test.each([
  ['remove each other', operatorsApi.removeMember],
  ['demote each other', operatorsApi.changeRole, { role: 'pilot' }],
  ['leave', operatorsApi.leave],
])('when two admins %s at once, one remains', async (_, action, body) => {
  const admins = [await server.signIn(), await server.signIn()];
  for (let round = 0; round < 5; round += 1) {
    const id = await seedOperator(server, { admins });
    const others = await Promise.all(admins.map((each) => memberParams(each, id, each)));
    others.reverse();

    await Promise.allSettled(
      admins.map((admin, index) => admin.call(action, { params: others[index], body })),
    );

    const roles = (await Promise.all(admins.map(operatorsOf))).flat();
    expect(roles.filter((each) => each.id === id && each.role === 'admin')).toHaveLength(1);
  }
});

test('leaving reopens coming places, and keeps past ones on the roster', async () => {
  const { id, admin, pilots, addShift } = await seedCompany(server, ['Ana']);
  const [pilot] = pilots;
  const flown = await claim(pilot, await addShift());
  await claim(pilot, await addShift({ date: daysAhead(server, 5) }));
  server.clock.advance(2 * DAY_MS);

  await pilot.call(operatorsApi.leave, { params: { id } });

  expect(await operatorsOf(pilot)).toEqual([]);
  expect((await admin.call(shiftsApi.list, { query: { from: flown.date } })).items).toMatchObject([
    { status: 'full', claims: [{ name: 'Ana' }] },
    { status: 'open', claims: [] },
  ]);
});

test("flights still queued when a pilot is removed stay in the pilot's log", async () => {
  const { id, admin, pilots, site } = await seedCompany(server, ['Ana']);
  const [pilot] = pilots;
  const startAt = server.clock.now().toISOString();
  server.clock.advance(HOUR_MS);
  await removeMember(admin, id, pilot);

  await addFlight(pilot, site.id, { operatorId: id, startAt });

  expect((await pilot.call(flightsApi.list, { query: {} })).items).toMatchObject([
    { operatorId: id, siteId: site.id },
  ]);
});

test('closing ends every membership and invitation, and tells the members', async () => {
  const { id, admin, pilots, addShift, addReservation, invite } = await seedCompany(server, [
    'Ana',
  ]);
  const [pilot] = pilots;
  const invitee = await server.signIn();
  await invite(invitee.email);
  await addReservation();
  await claim(pilot, await addShift());

  await admin.call(operatorsApi.close, { params: { id } });

  expect([...(await operatorsOf(admin)), ...(await operatorsOf(pilot))]).toEqual([]);
  expect((await invitee.call(operatorsApi.invitations)).items).toEqual([]);
  expect((await pilot.call(pushApi.waiting)).items).toMatchObject([{ title: 'Operator closed' }]);
  expect((await pilot.call(contactsApi.list)).items).toMatchObject([{ id, archived: true }]);
  const kept = await server.seed((db) =>
    db.execute(`select from reservations where operator_id = '${id}'`),
  );
  expect(kept.rows).toEqual([]);
});

test("deleting an account reopens its places, and leaves a shift the admin's own site", async () => {
  const { id, admin, pilots, addShift } = await seedCompany(server, ['Ana']);
  const [successor] = pilots;
  const shift = await claim(admin, await addShift({ siteId: (await addSite(admin)).id }));
  await expect(admin.call(accountApi.remove)).rejects.toMatchObject({
    message: 'You are the only admin of Sample Tandem d.o.o., so hand over or close first',
  });

  const params = await memberParams(admin, id, successor);
  await admin.call(operatorsApi.changeRole, { params, body: { role: 'admin' } });
  await admin.call(accountApi.remove);

  expect(await claim(successor, shift)).toMatchObject({
    siteName: 'Kobala',
    claims: [{ name: 'Ana' }],
  });
});
