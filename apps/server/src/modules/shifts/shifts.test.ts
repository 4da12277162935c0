import { expect, test } from 'vitest';
import { shiftsApi } from '@tandem/core/api/shifts';
import { sitesApi } from '@tandem/core/api/sites';
import { DAY_MS } from '@tandem/core/dates';
import { claim, daysAhead, removeMember, seedCompany } from '../../testing/operators';
import { addFlight, addSite, seedOperator } from '../../testing/samples';
import { standInForSuite } from '../../testing/suite';

const server = await standInForSuite();

const idsOf = ({ items }) => items.map(({ id }) => id);

test("one list pages through the coming shifts of all a pilot's operators", async () => {
  const first = await seedCompany(server, ['Ana']);
  const [pilot] = first.pilots;
  const secondId = await seedOperator(server, { admins: [first.admin], pilots: [pilot] });
  const past = await first.addShift({ date: daysAhead(server, -1) });
  const third = await first.addShift({ date: daysAhead(server, 2) });
  const second = await first.addShift({ operatorId: secondId, startTime: '10:00' });
  const soonest = await first.addShift();
  await (await seedCompany(server)).addShift();
  const list = (query) => pilot.call(shiftsApi.list, { query });

  const page = await list({ limit: 2 });
  expect(idsOf(page)).toEqual([soonest.id, second.id]);
  expect(await list({ limit: 2, cursor: page.nextCursor })).toEqual({
    items: [third],
    nextCursor: null,
  });
  expect(idsOf(await list({ operatorId: secondId }))).toEqual([second.id]);
  expect(idsOf(await list({ from: past.date, to: past.date }))).toEqual([past.id]);
});

test('a shift sent twice is one, and bad times and places are named', async () => {
  const { admin, addShift } = await seedCompany(server);
  const shift = await addShift();
  await addShift({ id: shift.id });

  expect(idsOf(await admin.call(shiftsApi.list, { query: {} }))).toEqual([shift.id]);
  await expect((await seedCompany(server)).addShift({ id: shift.id })).rejects.toMatchObject({
    code: 'idTaken',
  });
  await expect(addShift({ endTime: '09:00' })).rejects.toMatchObject({
    fields: { endTime: 'End after the start' },
  });
  await expect(addShift({ places: 0 })).rejects.toMatchObject({ fields: { places: 'At least 1' } });
});

test('a shift sent again with changes replaces the first, until a pilot has claimed it', async () => {
  const { admin, addShift } = await seedCompany(server);
  const { id } = await addShift();
  const changed = { id, operatorId: await seedOperator(server, { admins: [admin] }), places: 3 };
  const shift = await addShift(changed);
  expect((await admin.call(shiftsApi.list, { query: {} })).items).toMatchObject([changed]);

  const claimed = await claim(admin, shift);
  await expect(addShift({ ...changed, startTime: '07:00' })).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining('earlier try was posted and has been claimed'),
  });
  expect(await addShift(changed)).toEqual(claimed);
});

test("members see a shift's site and fly there, wherever the admin has it from", async () => {
  const { id, admin, pilots, addShift } = await seedCompany(server, ['Ana']);
  const [pilot] = pilots;
  const otherAdmin = await server.signIn();
  const otherId = await seedOperator(server, { admins: [otherAdmin], pilots: [admin] });
  const own = await addSite(admin, { name: 'Stol' });
  const borrowed = await addSite(otherAdmin, { name: 'Vogel', operatorId: otherId });
  await addSite(admin, { name: 'Never used' });
  const siteNames = async () =>
    (await pilot.call(sitesApi.list)).items.map(({ name, archived }) => [name, archived]);

  for (const site of [own, borrowed]) {
    const shift = await addShift({ siteId: site.id });
    expect(await claim(pilot, shift)).toMatchObject({ siteId: site.id, siteName: site.name });
    await addFlight(pilot, site.id, { operatorId: id });
    await expect(
      pilot.call(sitesApi.update, { params: { id: site.id }, body: { name: 'Mine' } }),
    ).rejects.toMatchObject({ status: 404 });
  }
  expect(await siteNames()).toEqual([
    ['Kobala', false],
    ['Stol', false],
    ['Vogel', false],
  ]);

  await removeMember(admin, id, pilot);
  expect(await siteNames()).toEqual([
    ['Kobala', true],
    ['Stol', true],
    ['Vogel', true],
  ]);
});

test("a shift cannot be posted at a member's private site", async () => {
  const { pilots, addShift } = await seedCompany(server, ['Ana']);
  const hidden = await addSite(pilots[0]);
  await expect(addShift({ siteId: hidden.id })).rejects.toMatchObject({ status: 404 });
});

test('the next shift is the soonest one that the pilot holds and that still runs', async () => {
  const { admin, pilots, addShift } = await seedCompany(server, ['Ana']);
  const [pilot] = pilots;
  expect(await pilot.call(shiftsApi.next)).toEqual({ shift: null, later: [], previous: null });
  await claim(admin, await addShift());
  const cancelled = await claim(pilot, await addShift());
  await admin.call(shiftsApi.cancel, { params: { id: cancelled.id } });
  const later = await claim(pilot, await addShift({ date: daysAhead(server, 4) }));
  const next = await claim(pilot, await addShift({ date: daysAhead(server, 2) }));

  expect(await pilot.call(shiftsApi.next)).toEqual({ shift: next, later: [later], previous: null });
  server.clock.set(next.endsAt);
  expect(await pilot.call(shiftsApi.next)).toEqual({ shift: later, later: [], previous: next });
  server.clock.advance(DAY_MS);
  expect(await pilot.call(shiftsApi.next)).toEqual({ shift: later, later: [], previous: null });
});

test('the roster names each pilot once a day, and leaves out cancelled shifts', async () => {
  const { id, admin, pilots, addShift } = await seedCompany(server, ['Ana', 'Bor']);
  const [ana, bor] = pilots;
  const morning = await claim(ana, await addShift({ places: 3 }));
  await claim(bor, morning);
  await claim(ana, await addShift({ startTime: '14:00', endTime: '18:00' }));
  const cancelled = await claim(bor, await addShift({ date: daysAhead(server, 2) }));
  await admin.call(shiftsApi.cancel, { params: { id: cancelled.id } });
  const unclaimed = await addShift({ date: daysAhead(server, 3), places: 2 });
  const roster = (days) =>
    bor.call(shiftsApi.roster, {
      params: { id },
      query: { from: daysAhead(server, 0), to: daysAhead(server, days) },
    });

  expect((await roster(7)).items).toMatchObject([
    {
      date: morning.date,
      freePlaces: 1,
      pilots: [
        {
          name: 'Ana',
          shifts: [{ startTime: '09:00', siteName: 'Kobala' }, { startTime: '14:00' }],
        },
        { name: 'Bor', shifts: [{ id: morning.id }] },
      ],
    },
    { date: unclaimed.date, freePlaces: 2, pilots: [] },
  ]);
  await expect(roster(62)).rejects.toMatchObject({
    fields: { to: 'Choose a period of 1 to 62 days' },
  });
});
