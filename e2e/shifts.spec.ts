import type { Page, Route } from '@playwright/test';
import { operatorsApi } from '@tandem/core/api/operators';
import { reservationsApi } from '@tandem/core/api/reservations';
import { shiftsApi } from '@tandem/core/api/shifts';
import { claim, daysAhead, seedCompany } from '../apps/server/src/testing/operators';
import { addFlight, addSite, seedOperator } from '../apps/server/src/testing/samples';
import { expectAccessible } from './testing/access';
import { expect, signInAs, test } from './testing/fixtures';
import { flightsOnServer, logFlight } from './testing/logbook';
import { button, field, screenOf, snap, title } from './testing/screen';

test.beforeEach(({ server }) => server.clock.set('2027-07-15T08:00:00Z'));

/** Brings a phone's next look at the server forward, in place of waiting for it. */
const skipSeconds = (phone: Page, seconds: number) => phone.clock.fastForward(seconds * 1000);

test('acceptance check 8: two pilots claim the last place at the same moment', async ({
  server,
  phoneOf,
}) => {
  const names = ['Ana Kovač', 'Bor Leban'];
  const { admin, pilots, addShift } = await seedCompany(server, names);
  const { id } = await addShift({ places: 1 });
  const phones = await Promise.all(pilots.map((pilot) => phoneOf(pilot)));

  // Neither claim leaves its phone until both have been tapped.
  const tapped: Route[] = [];
  async function hold(route: Route) {
    if (tapped.push(route) === 2) await Promise.all(tapped.map((held) => held.continue()));
  }
  for (const phone of phones) {
    await phone.clock.install();
    await phone.route('**/claim', hold, { times: 1 });
    await phone.goto('/shifts');
    await button(phone, /^Claim a place/).click();
  }

  const claims = async () => (await admin.call(shiftsApi.get, { params: { id } })).claims;
  await expect.poll(claims).toHaveLength(1);
  const [{ name }] = await claims();
  const [winner, loser] = name === names[0] ? phones : phones.toReversed();
  await expect(loser.getByRole('status')).toContainText('Shift just filled');
  for (const phone of phones) {
    await expect(screenOf(phone).getByText('Full', { exact: true })).toBeVisible();
    await expect(screenOf(phone).getByText(name)).toBeVisible();
  }
  await expect(button(loser, /^Claim a place/)).toBeDisabled();
  await snap(loser, 'shift-just-filled');

  await button(winner, /^Release place/).click();
  await expect(button(winner, /^Claim a place/)).toBeVisible();
  await skipSeconds(loser, 4);
  await expect(button(loser, /^Claim a place/)).toBeEnabled();
});

test('an admin posts a shift, and a pilot sees it arrive, fill and be cancelled', async ({
  page,
  context,
  server,
  phoneOf,
}) => {
  const { admin, pilots } = await seedCompany(server, ['Ana Kovač', 'Bor Leban']);
  await signInAs(context, admin);
  const phone = await phoneOf(pilots[0]);
  for (const each of [page, phone]) await each.clock.install();
  await phone.goto('/shifts');
  await expect(screenOf(phone).getByText('No coming shifts')).toBeVisible();
  await expect(button(phone, 'New shift')).toBeHidden();

  await page.goto('/shifts');
  await button(page, 'New shift').click();
  await field(page, 'Site').selectOption({ label: 'Kobala' });
  await field(page, 'Date').fill(daysAhead(server, -1));
  await field(page, 'Places').fill('3');
  await field(page, 'Note').fill('The van leaves Tolmin at 08:30');
  await button(page, 'Post shift').click();
  await expect(page.getByRole('alert')).toHaveText('That shift would already be over');
  await snap(page, 'new-shift');
  await expectAccessible(page);
  await field(page, 'Date').fill(daysAhead(server, 1));
  await button(page, 'Post shift').click();
  await expect(screenOf(page).getByText('3 of 3 free')).toBeVisible();

  await skipSeconds(phone, 4);
  await button(phone, /^Claim a place/).click();
  await expect(screenOf(phone).getByText('Fri 16 July · Kobala')).toBeVisible();
  const [shift] = (await admin.call(shiftsApi.list, { query: {} })).items;
  await claim(pilots[1], shift);
  for (const each of [page, phone]) await skipSeconds(each, 4);
  await expect(screenOf(phone).getByText('Bor Leban')).toBeVisible();
  await expect(screenOf(page).getByText('1 of 3 free')).toBeVisible();
  await snap(phone, 'shifts-pilot');
  await snap(page, 'shifts-admin');
  await expectAccessible(phone);

  await button(phone, 'Back').click();
  await expect(screenOf(phone).getByText('Next shift')).toBeVisible();
  await button(page, /^Manage:/).click();
  await button(page, 'Cancel shift').click();
  await expect(page.getByRole('dialog')).toContainText('2 pilots will be told');
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel shift' }).click();
  await expect(screenOf(page).getByText('Cancelled', { exact: true })).toBeVisible();
  await skipSeconds(phone, 10);
  await expect(phone.getByRole('status')).toContainText('cancelled your shift at Kobala');
  await expect(screenOf(phone).getByText('Next shift')).toBeHidden();
});

test('a double tap on Claim is one claim, and moves no button', async ({ server, phoneOf }) => {
  const { admin, pilots, addShift } = await seedCompany(server, ['Ana Kovač']);
  const operatorId = await seedOperator(server, { name: 'Vogel Air', admins: [admin], pilots });
  await addShift({ operatorId });
  const second = await addShift({ startTime: '14:00', endTime: '17:00' });
  const page = await phoneOf(pilots[0]);
  await page.goto('/shifts');
  const places = () =>
    Promise.all([/09:00$/, /14:00$/].map((name) => button(page, name).boundingBox()));
  await expect(button(page, /^Claim a place/)).toHaveCount(2);
  const before = await places();

  await button(page, /^Claim a place.*14:00$/).dblclick({ delay: 100 });

  await expect(screenOf(page).getByText('Fri 16 July · Kobala')).toBeVisible();
  await expect.poll(places).toEqual(before);
  expect(await pilots[0].call(shiftsApi.next)).toMatchObject({
    shift: { id: second.id },
    later: [],
  });
});

test('a long roster draws only the pilots in view', async ({ server, phoneOf }) => {
  const names = Array.from({ length: 20 }, (_, index) => `Pilot ${index}`);
  const { admin, pilots, addShift } = await seedCompany(server, names);
  for (const days of [1, 2, 3]) {
    const shift = await addShift({ date: daysAhead(server, days), places: names.length });
    for (const pilot of pilots) await claim(pilot, shift);
  }
  const page = await phoneOf(admin);
  await page.goto('/roster');
  await expect(screenOf(page).getByText('Pilot 1', { exact: true }).first()).toBeVisible();
  expect(
    await screenOf(page)
      .getByText(/^Pilot \d/)
      .count(),
  ).toBeLessThan(30);
});

test("an admin's Today leads to the day's shift and its reservations", async ({
  server,
  phoneOf,
}) => {
  const { admin, pilots, addShift, addReservation } = await seedCompany(server, [
    'Ana Kovač',
    'Bor Leban',
  ]);
  const date = daysAhead(server, 0);
  const shift = await addShift({ date, places: 3, note: 'The van leaves Tolmin at 08:30' });
  for (const pilot of pilots) await claim(pilot, shift);
  for (const booking of [
    { slot: '10:30' },
    { slot: '12:00', name: 'Giulia Rossi', groupSize: 2 },
  ]) {
    const params = await addReservation({ date, ...booking });
    await admin.call(reservationsApi.assign, { params, body: { shiftId: shift.id } });
  }
  await addReservation({ name: 'Hotel Soča' });
  const page = await phoneOf(admin);

  await page.goto('/');
  await expect(button(page, /Hotel Soča/)).toBeVisible();
  await snap(page, 'today-admin');
  await button(page, /^09:00–13:00.*5 passengers/s).click();
  await expect(screenOf(page).getByText('12:00 · Giulia Rossi')).toBeVisible();
  await snap(page, 'shift');
  await expectAccessible(page);
  await button(page, 'Edit').click();
  await expect(field(page, 'Places')).toHaveValue('3');
  await snap(page, 'edit-shift');
});

test('a cancellation waits for a phone that was off, until it is dismissed', async ({
  page,
  context,
  server,
}) => {
  const { admin, pilots, addShift } = await seedCompany(server, ['Ana Kovač']);
  const { id } = await claim(pilots[0], await addShift());
  await admin.call(shiftsApi.cancel, { params: { id } });
  await signInAs(context, pilots[0]);
  const notice = screenOf(page).getByText('Shift cancelled');

  await page.goto('/');
  await expect(page.getByRole('status')).toContainText('cancelled your shift at Kobala');
  await page.reload();
  await expect(notice).toBeVisible();
  await snap(page, 'shift-cancelled');
  await button(page, 'Dismiss').click();
  await expect(notice).toBeHidden();
});

test('a claim needs a connection, and a plan', async ({ page, context, server }) => {
  const { pilots, addShift } = await seedCompany(server, ['Ana Kovač']);
  await addShift();
  await signInAs(context, pilots[0]);
  await page.goto('/shifts');
  await expect(button(page, /^Claim a place/)).toBeVisible();

  await context.setOffline(true);
  await button(page, /^Claim a place/).click();
  await expect(page.getByRole('status')).toContainText('This needs a connection');
  await expect(screenOf(page).getByText('No connection. Showing what was saved.')).toBeVisible();

  await server.signIn({ email: pilots[0].email, trialEndsAt: server.clock.now().toISOString() });
  await context.setOffline(false);
  await button(page, /^Claim a place/).click();
  await expect(page).toHaveURL(/\/plan$/);
});

test('the roster shows who is on duty, by day and by operator', async ({
  page,
  context,
  server,
}) => {
  const { admin, pilots, addShift } = await seedCompany(server, ['Ana Kovač', 'Bor Leban']);
  const operatorId = await seedOperator(server, { admins: [admin], pilots });
  await admin.call(operatorsApi.update, {
    params: { id: operatorId },
    body: { name: 'Vogel Air' },
  });
  await claim(admin, await addShift({ operatorId }));
  const morning = await addShift({ places: 2 });
  for (const pilot of pilots) await claim(pilot, morning);
  await claim(pilots[0], await addShift({ startTime: '14:00', endTime: '18:00' }));
  await addShift({ date: daysAhead(server, 2), places: 3 });
  await signInAs(context, pilots[1]);

  await page.goto('/');
  await button(page, 'Roster').click();
  await expect(title(page, 'Roster')).toBeVisible();
  await expect(screenOf(page)).toContainText(
    /Full\s*Ana Kovač\s*09:00–13:00 · Kobala\s*14:00–18:00 · Kobala\s*Bor Leban.*3 free places/,
  );
  await snap(page, 'roster');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Vogel Air' }).click();
  await expect(screenOf(page).getByText('Maja Zupan')).toBeVisible();
  await expect(screenOf(page).getByText('Ana Kovač')).toBeHidden();

  await field(page, 'From').fill(daysAhead(server, 3));
  await expect(screenOf(page).getByText('Nobody on duty')).toBeVisible();
});

test("a running shift's first flight starts from its site and operator", async ({
  server,
  phoneOf,
}) => {
  const company = await seedCompany(server, ['Ana Kovač']);
  const [pilot] = company.pilots;
  const ownSite = await addSite(pilot, { name: 'Vogel' });
  await addFlight(pilot, ownSite.id, { startAt: '2027-07-14T10:00:00Z' });
  await claim(pilot, await company.addShift({ date: '2027-07-15' }));
  const page = await phoneOf(pilot);
  await page.goto('/');
  await expect(screenOf(page).getByText('until 13:00')).toBeVisible();
  await expect(button(page, 'Repeat')).toBeVisible();

  await logFlight(page);

  await expect
    .poll(() => flightsOnServer(pilot))
    .toMatchObject([{ siteId: company.site.id, operatorId: company.id }, { siteId: ownSite.id }]);
});
