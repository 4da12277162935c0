import { randomUUID } from 'node:crypto';
import { profileApi } from '@tandem/core/api/profile';
import { DAY_MS } from '@tandem/core/dates';
import { expectAccessible } from './testing/access';
import { expect, test } from './testing/fixtures';
import { button, field, screenOf, snap, title } from './testing/screen';
import { askForLink, lastMail, signInByCode } from './testing/sign-in';

const newAddress = () => `${randomUUID().slice(0, 8)}@example.com`;
const storedToken = () => localStorage.getItem('token.v1');

test('acceptance check 1: a fresh account has a 3-day trial and an empty logbook', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await signInByCode(page, server, newAddress());
  await field(page, 'Name').fill('Ana Kovač');
  await button(page, 'Start').click();

  await expect(button(page, /^Trial: 3 days left/)).toBeVisible();
  await button(page, 'Logbook').click();
  await expect(screenOf(page).getByText('No flights yet')).toBeVisible();
});

test('a mistyped address or code is explained beside its field', async ({ page, server }) => {
  await page.goto('/');
  await field(page, 'E-mail').fill('ana@example');
  await snap(page, 'sign-in');
  await button(page, 'Send link').click();
  await expect(page.getByRole('alert')).toHaveText('Enter an address such as ana@example.com');
  await expectAccessible(page);

  await askForLink(page, ` ${newAddress().toUpperCase()} `);
  const { code } = lastMail(server);
  await field(page, 'Code').fill(code.replace(/\d/g, (digit) => String(9 - Number(digit))));
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('wrong, used or too old');
  await snap(page, 'sign-in-code');
  await expectAccessible(page);

  await field(page, 'Code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await field(page, 'Code').press('Enter');
  await expect(title(page, 'Welcome')).toBeVisible();
});

test('the link is spent only by a tap, and only once', async ({ page, server }) => {
  const { email } = await server.signIn();
  await page.goto('/');
  await askForLink(page, email);
  const { link } = lastMail(server);

  await page.goto(link);
  await expect(button(page, 'Open in the app')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Open in the app')).toBeVisible();
  await snap(page, 'sign-in-link');
  await expectAccessible(page);
  await button(page, 'Continue here').click();
  await expect(title(page, 'Today')).toBeVisible();
  expect(page.url()).not.toContain('token');

  await page.goto(link);
  await button(page, 'Continue here').click();
  await expect(page.getByRole('alert')).toContainText('That link is used or too old');
  await button(page, 'Go to Today').click();
  await expect(title(page, 'Today')).toBeVisible();
});

test('onboarding keeps what was typed when a field is wrong', async ({ page, server }) => {
  const email = newAddress();
  await page.goto('/');
  await signInByCode(page, server, email);
  await field(page, 'Default price, €').fill('85,5');
  await field(page, 'IBAN').fill('si56 1910 0000 0123 439');
  await field(page, 'Review link').fill('g.page/r/ana');
  await button(page, 'Start').click();
  await expect(page.getByRole('alert')).toHaveText([/Enter your name/, /IBAN/]);
  await snap(page, 'onboarding');
  await expectAccessible(page);

  await field(page, 'Name').fill('Ana Kovač');
  await field(page, 'IBAN').fill('si56 1910 0000 0123 438');
  await button(page, 'Start').click();
  await expect(title(page, 'Today')).toBeVisible();
  await snap(page, 'today-new');

  expect(await (await server.signIn({ email })).call(profileApi.get)).toMatchObject({
    timezone: 'Europe/Ljubljana',
    defaultPrice: '85.50',
    iban: 'SI56191000000123438',
    reviewUrl: 'https://g.page/r/ana',
  });
});

test('a 401 leads to Sign-in and says why', async ({ page, server, pilot }) => {
  await page.goto('/settings/profile');
  await field(page, 'Name').fill('Ana Novak');
  server.faults.failNext(profileApi.update, 'signedOut');
  await button(page, 'Save').click();

  await expect(screenOf(page).getByText('Your sign-in has ended')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(pilot.email);
  await signInByCode(page, server, pilot.email);
  await expect(title(page, 'Today')).toBeVisible();
});

test('signing out ends the token and leaves no profile on the device', async ({ page, pilot }) => {
  await page.goto('/');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(title(page, 'Sign in')).toBeVisible();
  await expect(pilot.call(profileApi.get)).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Kovač');
  await page.goto('/settings');
  await expect(title(page, 'Sign in')).toBeVisible();
});

test('a token is renewed in use', async ({ page, server, pilot }) => {
  server.clock.advance(20 * DAY_MS);
  await page.goto('/');
  await expect.poll(() => page.evaluate(storedToken)).not.toBe(pilot.jwt);

  server.clock.advance(20 * DAY_MS);
  await page.goto('/settings/profile');
  await button(page, 'Save').click();
  await expect(page.getByRole('status')).toHaveText('Saved');
});

for (const [how, days] of [
  ['2 days behind', -2],
  ['a year ahead', 365],
] as const) {
  test(`a phone whose clock is ${how} signs in and goes by the server's`, async ({
    page,
    server,
  }) => {
    server.clock.set('2027-07-15T10:00:00Z');
    await page.clock.setSystemTime(server.clock.now().getTime() + days * DAY_MS);
    const { email } = await server.signIn();
    await page.goto('/');
    await signInByCode(page, server, email);
    await expect(screenOf(page).getByText('Thu 15 July', { exact: true })).toBeVisible();

    await page.goto('/settings');
    await expect(button(page, /^Plan/)).toContainText('Trial');
  });
}
