import { profileApi } from '@tandem/core/api/profile';
import { expectAccessible } from './testing/access';
import { expect, test } from './testing/fixtures';
import { logFlight, loseSignal, openToday, seedLastFlight } from './testing/logbook';
import { button, field, screenOf, snap, title } from './testing/screen';

test('invoice details are saved as they were meant', async ({ page, pilot }) => {
  await page.goto('/settings');
  await expect(title(page, 'Settings')).toBeVisible();
  await snap(page, 'settings');
  await button(page, /^Invoice details/).click();
  await field(page, 'Street and number').fill('Trg svobode 1');
  await field(page, 'VAT ID').fill('si 50223054');
  await page.getByRole('switch', { name: 'Charge VAT' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter the postcode',
    'Enter the town or city',
  ]);
  await snap(page, 'invoice-details');

  await field(page, 'Postcode').fill('5220');
  await field(page, 'Town or city').fill('Tolmin');
  await button(page, 'Save').click();
  await expect(title(page, 'Settings')).toBeVisible();
  expect(await pilot.call(profileApi.get)).toMatchObject({
    address: { street: 'Trg svobode 1', postcode: '5220', city: 'Tolmin' },
    vatId: 'SI50223054',
    chargesVat: false,
  });
});

test('earlier flying is typed in hours, and reads back as typed', async ({ page, pilot }) => {
  await page.goto('/settings');
  await button(page, /^Profile/).click();
  await field(page, 'Hours').fill('496,35');
  await button(page, 'Save').click();
  await button(page, /^Profile/).click();

  await expect(field(page, 'Hours')).toHaveValue('496.35');
  expect((await pilot.call(profileApi.get)).openingMinutes).toBe(496 * 60 + 21);
});

test('a failed save is shown and loses nothing', async ({ page, context, server, pilot }) => {
  await page.goto('/settings/profile');
  await field(page, 'Name').fill('Ana Novak');

  await context.setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This needs a connection');
  await context.setOffline(false);

  server.faults.failNext(profileApi.update, 'captivePortal');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('our server did not');

  await button(page, 'Save').dblclick();
  await expect(button(page, /^Profile/)).toContainText(`Ana Novak ${pilot.email}`);
});

test('leaving a changed form asks first', async ({ page, pilot }) => {
  await page.goto('/settings');
  await button(page, /^Profile/).click();
  await field(page, 'Name').fill('Someone else');
  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toContainText('Discard your changes?');
  await expectAccessible(page);
  await snap(page, 'discard');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Someone else');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, /^Profile/)).toContainText(`Ana Kovač ${pilot.email}`);
});

test('a chosen skin outlasts a restart and overrides the system', async ({ server, phoneOf }) => {
  const page = await phoneOf(await server.signIn(), { colorScheme: 'light' });
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(screenOf(page)).toHaveCSS('background-color', 'rgb(23, 17, 12)');
});

test('the app opens from the device when the server is out of reach', async ({ page, pilot }) => {
  await page.goto('/');
  await expect(title(page, 'Today')).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/settings');
  await expect(button(page, /^Profile/)).toContainText(pilot.email);
});

test('an unknown address leads back to Today', async ({ server, phoneOf }) => {
  const page = await phoneOf(await server.signIn());
  await page.goto('/no-such-screen');
  await button(page, 'Go to Today').click();
  await expect(title(page, 'Today')).toBeVisible();
});

test('the second half of a double tap presses nothing on what the first opened', async ({
  server,
  phoneOf,
}) => {
  const page = await phoneOf(await server.signIn());
  await page.goto('/');
  await button(page, 'Settings').click();
  await button(page, /^Profile/).click();
  await expect(title(page, 'Profile')).toBeVisible();
  // With timers held, the taps count as quick however slow the machine is.
  await button(page, 'Back').hover();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.down().then(() => page.mouse.up());
  await expect(title(page, 'Settings')).toBeVisible();
  await page.mouse.down().then(() => page.mouse.up());
  await page.clock.resume();

  await button(page, /^Profile/).click();
  await expect(title(page, 'Profile')).toBeVisible();
});

test('signing out warns of flights that are still pending', async ({ page, pilot }) => {
  await seedLastFlight(pilot);
  await openToday(page);
  await loseSignal(page);
  await logFlight(page);
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change not sent yet');
});
