import type { Page } from '@playwright/test';
import { freePort } from '../apps/server/src/testing/free-port';
import { startServerProcess } from '../apps/server/src/testing/server-process';
import { test } from './testing/camera';
import { readCodes } from './testing/codes';
import { exportedEvents, READING } from './testing/documents';
import { expect } from './testing/fixtures';
import { badges, flightCards, logFlight } from './testing/logbook';
import { button, field, screenOf, title } from './testing/screen';

async function fill(page: Page, typed: Record<string, string>) {
  for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
}

async function signIn(page: Page, server) {
  await page.goto(server.url);
  await fill(page, { 'E-mail': 'ana@example.com' });
  await button(page, 'Send link').click();
  await expect(field(page, 'Code')).toBeVisible();
  await fill(page, { Code: (await server.requestLink('ana@example.com')).code });
  await button(page, 'Sign in').click();
}

async function paymentCode(page: Page) {
  const code = page.getByRole('img', { name: 'UPN QR code' });
  await code.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return (await readCodes(await page.screenshot()))[0].text;
}

test('a new pilot scans, logs and invoices, and finds it all after the server restarts', async ({
  page,
}, testInfo) => {
  test.slow();
  const settings = { DATA_DIR: testInfo.outputPath('data'), PORT: String(await freePort()) };
  let server = await startServerProcess(settings);
  const open = (path: string) => page.goto(server.url + path);

  try {
    await test.step('sign in', async () => {
      await signIn(page, server);
      await fill(page, {
        Name: 'Ana Kovač',
        IBAN: 'si56 1910 0000 0123 438',
        'VAT ID': 'si 50223054',
        'Default price, €': '100',
      });
      await button(page, 'Start').click();
    });

    await test.step('scan a medical into the calendar', async () => {
      await button(page, 'Documents').click();
      await button(page, 'Scan a document').click();
      await button(page, 'Take the photo').click();
      await button(page, 'Read my photos').click();
      await expect(field(page, 'Expires on')).toHaveValue('2028-05-14', READING);
      await page.getByRole('switch').click();
      await button(page, 'Save').click();
      expect(await exportedEvents(page)).toMatchObject([{ date: '2028-05-14', allDay: true }]);
    });

    await test.step('log two flights', async () => {
      await open('/');
      await button(page, 'Log flight').click();
      await button(page, 'Add a site').click();
      await fill(page, { 'Site name': 'Kobala' });
      await button(page, 'Save site').click();
      await button(page, 'Save flight').click();
      await expect(title(page, 'Today')).toBeVisible();
      await logFlight(page);
      await expect(flightCards(page)).toHaveCount(2);
      await expect(badges(page, 'Pending')).toHaveCount(0);
    });

    const issuedCode = await test.step('invoice them', async () => {
      await button(page, 'Invoices').click();
      await button(page, 'New invoice').click();
      await fill(page, { "Recipient's name": 'Hotel Soča' });
      await button(page, 'Choose flights').click();
      for (const flight of [0, 1]) await page.getByRole('checkbox').nth(flight).click();
      await button(page, 'Use 2 flights').click();
      await button(page, 'Add details').click();
      const details = page.getByRole('dialog');
      await details.getByLabel('Street and number').fill('Trg 1');
      await details.getByLabel('Postcode').fill('5220');
      await details.getByLabel('Town or city').fill('Tolmin');
      await button(page, 'Save details').click();
      await button(page, 'Review').click();
      await button(page, 'Issue invoice').click();
      await button(page, 'Issue').click();
      await expect(title(page, /^\d{4}-0001$/)).toBeVisible();
      return paymentCode(page);
    });
    expect(issuedCode).toContain('\n00000024400\n');

    await test.step('restart, and look again from an empty browser', async () => {
      await server.stop();
      server = await startServerProcess(settings);
      await page.evaluate(() => localStorage.clear());
      await signIn(page, server);

      await button(page, 'Logbook').click();
      await expect(flightCards(page)).toHaveCount(2);
      await open('/documents');
      await button(page, /14 May 2028/).click();
      await expect(screenOf(page)).toContainText('SVN.MED.40817');
      const scanWidth = () =>
        screenOf(page)
          .locator('img')
          .first()
          .evaluate((image: HTMLImageElement) => image.naturalWidth);
      await expect.poll(scanWidth).toBeGreaterThan(500);
      await open('/invoices');
      await button(page, /Hotel Soča/).click();
      expect(await paymentCode(page)).toBe(issuedCode);
    });
  } finally {
    await server.stop();
  }
});
