import { operatorsApi } from '@tandem/core/api/operators';
import { claim, daysAhead, seedCompany } from '../apps/server/src/testing/operators';
import { seedOperator } from '../apps/server/src/testing/samples';
import { expectAccessible } from './testing/access';
import { expect, signInAs, test } from './testing/fixtures';
import { button, field, screenOf, snap, title } from './testing/screen';

test.beforeEach(({ server }) => server.clock.set('2027-07-15T08:00:00Z'));

test('an admin takes, confirms, assigns, edits and cancels a reservation', async ({
  page,
  context,
  server,
}) => {
  const { admin, pilots, addShift, addReservation } = await seedCompany(server, ['Ana Kovač']);
  await claim(pilots[0], await addShift());
  await signInAs(context, admin);
  const shown = (text: string) => screenOf(page).getByText(text, { exact: true });
  await page.goto('/');
  await button(page, 'Reservations').click();
  await expect(shown('No reservations')).toBeVisible();

  await button(page, 'New reservation').click();
  await field(page, 'Name').fill('Giulia Rossi');
  await button(page, 'Save reservation').click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await field(page, 'Phone').fill('+39 340 1234567');
  await field(page, 'Date').fill(daysAhead(server, 1));
  await field(page, 'Slot').fill('11:30');
  await field(page, 'Source').selectOption({ label: 'Online' });
  await snap(page, 'new-reservation');
  await expectAccessible(page);
  await addReservation();
  await button(page, 'Save reservation').click();

  await button(page, /Giulia Rossi.*New$/).click();
  await button(page, 'Confirm').click();
  await button(page, 'Assign to a shift').click();
  await expect(button(page, /^09:00–13:00 · Kobala/)).toBeVisible();
  await snap(page, 'assign');
  await expectAccessible(page);
  await button(page, /^09:00–13:00 · Kobala/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown('Ana Kovač')).toBeVisible();
  await snap(page, 'reservation');
  await expectAccessible(page);

  await button(page, 'Edit').click();
  await field(page, 'Group size').fill('2');
  await button(page, 'Save reservation').click();
  await expect(title(page, 'Giulia Rossi')).toBeVisible();
  await expect(shown('Assigned')).toBeVisible();
  await button(page, 'Cancel reservation').click();
  await expect(page.getByRole('dialog')).toContainText('It leaves its shift');
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel reservation' }).click();
  await expect(button(page, 'Bring back')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, /Giulia Rossi\s*2 passengers · Online\s*Cancelled/)).toBeVisible();
  await snap(page, 'reservations');
  await expectAccessible(page);
});

test('a day without a shift gets one from the reservation, for the chosen operator', async ({
  server,
  phoneOf,
}) => {
  const company = await seedCompany(server);
  const { admin, addReservation } = company;
  const operatorId = await seedOperator(server, { admins: [admin] });
  await admin.call(operatorsApi.update, {
    params: { id: operatorId },
    body: { name: 'Vogel Air' },
  });
  await addReservation();
  const { date } = await addReservation({ operatorId, name: 'Rossi', date: daysAhead(server, 5) });
  const page = await phoneOf(admin);
  await page.goto('/reservations');
  await expect(button(page, /Müller family/)).toBeVisible();
  await page.getByRole('radio', { name: 'Vogel Air' }).click();
  await expect(button(page, /Rossi|Müller/)).toHaveText([/Rossi/]);
  await button(page, /Rossi/).click();
  await button(page, 'Confirm').click();
  await button(page, 'Assign to a shift').click();

  await button(page, 'New shift').click();
  await expect(field(page, 'Date')).toHaveValue(date);
  await expect(field(page, 'Operator')).toHaveValue(operatorId);
  await field(page, 'Site').selectOption(company.site.id);
  await button(page, 'Post shift').click();
  await button(page, 'Assign to a shift').click();
  await button(page, /09:00–17:00/).click();

  await expect(button(page, 'Change shift')).toBeVisible();
});
