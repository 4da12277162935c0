import { operatorsApi } from '@tandem/core/api/operators';
import { seedCompany } from '../apps/server/src/testing/operators';
import { expectAccessible } from './testing/access';
import { expect, signInAs, test } from './testing/fixtures';
import { button, field, screenOf, snap, title } from './testing/screen';

test.beforeEach(({ server }) => server.clock.set('2027-07-15T08:00:00Z'));

test('a pilot founds an operator, invites another, hands over and leaves', async ({
  page,
  pilot,
  server,
  phoneOf,
}) => {
  const invitee = await server.signIn({ name: 'Bor Leban', email: 'bor.leban@example.com' });
  await page.goto('/');
  await expect(button(page, /^Operators/)).toBeVisible();
  await expect(button(page, 'Roster')).toBeHidden();
  await button(page, /^Operators/).click();
  await expect(screenOf(page).getByText('No operators yet')).toBeVisible();
  await snap(page, 'operators-empty');

  await button(page, 'Create an operator').click();
  await field(page, 'Company name').fill('Soča Tandem');
  await button(page, 'Create operator').click();
  await expect(title(page, 'Soča Tandem')).toBeVisible();
  await button(page, 'Leave operator').click();
  await button(page, 'Leave').click();
  await expect(page.getByRole('status')).toContainText('An operator needs an admin');

  await button(page, 'Invite a pilot').click();
  await field(page, 'E-mail address').fill(pilot.email);
  await button(page, 'Send invitation').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    'That pilot is already a member',
  );
  await snap(page, 'invite');
  await expectAccessible(page);
  await field(page, 'E-mail address').fill(' Bor.Leban@example.com');
  await button(page, 'Send invitation').click();
  await expect(button(page, /^bor.leban@example.com\s*Invited/)).toBeVisible();
  await snap(page, 'operator');
  await expectAccessible(page);

  const phone = await phoneOf(invitee);
  await phone.goto('/');
  await expect(screenOf(phone).getByText('Soča Tandem invites you')).toBeVisible();
  await snap(phone, 'invitation');
  await expectAccessible(phone);
  await button(phone, 'Accept').click();
  await expect(button(phone, 'Roster')).toBeVisible();
  await expect(button(phone, 'Reservations')).toBeHidden();

  await page.reload();
  await button(page, /^Bor Leban/).click();
  await expect(button(page, 'Make admin')).toBeVisible();
  await snap(page, 'member');
  await expectAccessible(page);
  await button(page, 'Make admin').click();
  await expect(button(page, /^Bor Leban.*Admin$/)).toBeVisible();
  await button(page, 'Leave operator').click();
  await button(page, 'Leave').click();
  await expect(screenOf(page).getByText('No operators yet')).toBeVisible();
  expect((await invitee.call(operatorsApi.list)).items).toMatchObject([{ role: 'admin' }]);
});

test('an admin edits the details, removes a member and closes', async ({
  page,
  context,
  server,
}) => {
  const { id, admin, pilots } = await seedCompany(server, ['Ana Kovač']);
  await signInAs(context, admin);
  await page.goto(`/operators/${id}`);

  await button(page, 'Company details').click();
  await field(page, 'Company name').fill('Soča Tandem');
  await field(page, 'IBAN').fill('si56 1910 0000 0123 438');
  await snap(page, 'company-details');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(title(page, 'Soča Tandem')).toBeVisible();
  expect((await admin.call(operatorsApi.list)).items).toMatchObject([
    { issuerDetails: { iban: 'SI56191000000123438' } },
  ]);

  await button(page, /^Ana Kovač/).click();
  await button(page, 'Remove').click();
  await button(page, 'Remove member').click();
  await expect(button(page, /^(Ana Kovač|Maja Zupan)/)).toHaveText([/^Maja Zupan/]);
  expect((await pilots[0].call(operatorsApi.list)).items).toEqual([]);

  await button(page, 'Close operator').click();
  await expect(page.getByRole('dialog')).toContainText('Export the operator');
  await snap(page, 'close-operator');
  await expectAccessible(page);
  await button(page, 'Close for good').click();
  await expect(screenOf(page).getByText('No operators yet')).toBeVisible();
});

test("a pilot declines an invitation, and is offered none of an admin's tools", async ({
  page,
  context,
  server,
}) => {
  const { pilots } = await seedCompany(server, ['Ana Kovač']);
  await (await seedCompany(server)).invite(pilots[0].email);
  await signInAs(context, pilots[0]);
  await page.goto('/operators');

  await button(page, 'Decline').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Decline' }).click();
  await expect(page.getByText(/invites you/)).toBeHidden();

  await button(page, /^Sample Tandem/).click();
  await expect(screenOf(page).getByText('Maja Zupan')).toBeVisible();
  await expect(screenOf(page).getByRole('button')).toHaveText([
    'Back',
    'Shifts',
    'Roster',
    'Leave operator',
  ]);
});

test("a read-only operator's entries open the paywall, and cancelling still works", async ({
  server,
  phoneOf,
}) => {
  const { id, admin, addShift, addReservation } = await seedCompany(server);
  await addShift();
  await addReservation();
  await server.signIn({ email: admin.email, trialEndsAt: server.clock.now().toISOString() });
  const page = await phoneOf(admin);
  const back = () => button(page, 'Back').click();
  async function expectPaywall(...actions: string[]) {
    for (const action of actions) {
      await button(page, action).click();
      await expect(title(page, 'Plan'), action).toBeVisible();
      await back();
    }
  }

  await page.goto(`/operators/${id}`);
  await expect(screenOf(page).getByText(/is read-only until/)).toBeVisible();
  await expectPaywall('Invite a pilot', 'Company details');

  await button(page, 'Shifts').click();
  await expectPaywall('New shift');
  await button(page, /^Manage:/).click();
  await expectPaywall('Edit');
  await button(page, 'Cancel shift').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel shift' }).click();
  await expect(screenOf(page).getByText('Cancelled', { exact: true })).toBeVisible();
  await back();
  await back();

  await button(page, 'Reservations').click();
  await expectPaywall('New reservation');
  await button(page, /Müller family/).click();
  await expectPaywall('Edit', 'Confirm');
  await button(page, 'Cancel reservation').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel reservation' }).click();

  await button(page, 'Bring back').click();
  await button(page, /^Buy/).click();
  await expect(page.getByRole('status')).toContainText('Your plan is active');
  await back();
  await button(page, 'Bring back').click();
  await expect(button(page, 'Assign to a shift')).toBeVisible();
});
