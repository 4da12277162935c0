import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { documentsApi } from '@tandem/core/api/documents';
import { DAY_MS } from '@tandem/core/dates';
import { expectAccessible } from './testing/access';
import { sample, test } from './testing/camera';
import {
  documentsOf,
  expectDateInView,
  exportedEvents,
  pickPhoto,
  READING,
  saveWithStandingConsent,
  seedDocument,
} from './testing/documents';
import { expect } from './testing/fixtures';
import { button, field, screenOf, snap, title } from './testing/screen';

/** iOS keeps 45 points free above and below, and prints a CSS pixel as 0.8 points, not 0.75. */
async function pagesOnIos(page: Page) {
  const sheet = await page.context().newPage();
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  await sheet.setContent(`${html}<style>@page { margin: calc(45pt + 15mm) 0 }</style>`);
  const pdf = await sheet.pdf({ format: 'A4', scale: 0.8 / 0.75 });
  await sheet.close();
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

async function expectWithinScreen(text: Locator) {
  const right = await text.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return Math.max(...[...range.getClientRects()].map((line) => line.right));
  });
  expect(right).toBeLessThan(390);
}

test('Today warns, the list runs by urgency, and all dates export at once', async ({
  page,
  pilot,
}) => {
  const licence = { type: 'licence', number: 'SI-JP-2741' };
  await seedDocument(pilot, { ...licence, title: 'IPPI card', expiresOn: null });
  await seedDocument(pilot, { ...licence, title: 'Tandem licence', expiresOn: '2028-12-31' });
  await seedDocument(pilot, { title: 'Class 2 medical' }, 'medical.jpg');
  await seedDocument(pilot, { type: 'insurance', number: 'TP-7730415', expiresOn: '2027-06-30' });
  await page.goto('/');
  await expect(button(page, /^Insurance expired 15 days ago/)).toBeVisible();
  await snap(page, 'today');
  await button(page, /^Class 2 medical expires in 12 days/).click();
  await expect(screenOf(page).getByText('24 Jul 2027, 09:00')).toBeVisible();
  await expect(button(page, 'Show the front').locator('img')).toBeAttached();
  await snap(page, 'document');
  await expectAccessible(page);
  await button(page, 'Show the front').click();
  await expect(screenOf(page).getByText('SVN.MED.40817 · until 27 Jul 2027')).toBeVisible();
  await snap(page, 'show');
  await expectAccessible(page);
  await button(page, 'Share as PDF').click();
  const printed = page.frameLocator('#print-frame').locator('img');
  await expect(printed).toHaveAttribute('src', /^data:image\/jpeg;base64,/);
  expect(await pagesOnIos(page)).toBe(1);

  await page.goto('/documents');
  await expect(button(page, / · |No expiry/)).toHaveText([
    /^Insurance.*Expired$/,
    /^Class 2 medical.*12 days$/,
    /^Tandem licence.*Valid$/,
    /^IPPI card.*No expiry$/,
  ]);
  await snap(page, 'list');
  await expectAccessible(page);
  expect(await exportedEvents(page, 'Add all to calendar')).toMatchObject([
    { summary: 'Class 2 medical expires', date: '2027-07-27' },
    { summary: 'Tandem licence expires', date: '2028-12-31' },
  ]);
});

test('Renew keeps the old one as history, and moves its warning and event', async ({
  page,
  pilot,
}) => {
  const { id } = await seedDocument(pilot, { title: 'Class 2 medical' });
  await page.goto(`/documents/${id}`);
  const [before] = await exportedEvents(page);
  await button(page, 'Renew').click();
  await pickPhoto(page, 'medical-renewed.jpg');
  await button(page, 'Read my photos').click();
  await expect(field(page, 'Expires on')).toHaveValue('2030-11-21', READING);
  await snap(page, 'renew');
  await expectDateInView(page);
  await saveWithStandingConsent(page);

  await expect(button(page, /^Class 2 medical, until 27 Jul 2027/)).toBeVisible();
  await snap(page, 'renewed');
  expect(await exportedEvents(page)).toEqual([{ ...before, date: '2030-11-21' }]);
  await button(page, 'Back').click();
  await expect(button(page, /^Class 2 medical/)).toHaveText([/21 Nov 2030/]);
  await seedDocument(pilot, { type: 'licence' });
  await page.goto('/');
  await expect(button(page, /expires/)).toHaveText([/^Licence/]);
});

test('a PDF is read, shows its pages and is shared as it came, and a long number wraps', async ({
  page,
  pilot,
}) => {
  await seedDocument(pilot, { type: 'insurance', number: 'OLD-1' });
  await page.goto('/documents');
  await button(page, 'Scan a document').click();
  await pickPhoto(page, 'locked.pdf', 'PDF');
  await button(page, 'Read my photos').click();
  await expect(screenOf(page).getByText(/needs a password/)).toBeVisible(READING);
  await snap(page, 'pdf-locked');
  await button(page, 'Choose another').click();
  await pickPhoto(page, 'insurance.pdf', 'PDF');
  await expect(field(page, 'Expires on')).toHaveValue('2028-01-31', READING);
  await expect(button(page, 'Replace the PDF').locator('img')).toBeAttached();
  await expectDateInView(page);
  await snap(page, 'pdf-check');
  await expectAccessible(page);
  const number = 'W'.repeat(60);
  await field(page, 'Number').fill(number);
  await button(page, 'Renew it').click();
  await button(page, 'Save').click();

  await expect(button(page, 'Show page 2').locator('img')).toBeAttached();
  await expectWithinScreen(screenOf(page).getByText(number));
  await snap(page, 'pdf');
  const download = page.waitForEvent('download');
  await button(page, 'Share as PDF').click();
  const shared = await readFile(await (await download).path());
  expect(shared.equals(await readFile(sample('insurance.pdf')))).toBe(true);
  await button(page, 'Show page 2').click();
  await expect(page.getByRole('radio', { name: 'Page 2' })).toBeChecked();
  await expectWithinScreen(screenOf(page).getByText(number));
  await snap(page, 'pdf-show');
  await page.goto('/documents');
  await expectWithinScreen(screenOf(page).getByText(number));
});

test('a document can be typed, and an edit changes its date and removes its scan', async ({
  page,
  pilot,
}) => {
  const { id } = await seedDocument(pilot, {}, 'medical.jpg');
  await page.goto(`/documents/${id}`);
  await button(page, 'Edit').click();
  await field(page, 'Expires on').fill('2028-04-03');
  await snap(page, 'edit');
  await button(page, 'Remove the front').click();
  await saveWithStandingConsent(page);
  await expect(screenOf(page).getByText('3 Apr 2028')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Scan a document').click();
  await button(page, 'Type it').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose the date, or No expiry',
    'Choose a type',
  ]);
  await snap(page, 'typed');
  await field(page, 'Type').selectOption('Licence');
  await page.getByRole('radio', { name: 'No expiry' }).click();
  await button(page, 'Save').click();

  await expect(title(page, 'Licence')).toBeVisible();
  await expect
    .poll(() => documentsOf(pilot))
    .toMatchObject([
      { id, expiresOn: '2028-04-03', imageRef: null },
      { type: 'licence', expiresOn: null },
    ]);
});

test('read-only can export and withdraw consent, and meets the paywall at any change', async ({
  page,
  pilot,
  server,
}) => {
  await seedDocument(pilot);
  server.clock.advance(4 * DAY_MS);
  await page.goto('/documents');
  expect(await exportedEvents(page, 'Add all to calendar')).toHaveLength(1);
  await button(page, /^Medical/).click();
  for (const change of ['Edit', 'Renew']) {
    await button(page, change).click();
    await expect(page).toHaveURL('/plan');
    await page.goBack();
  }
  await button(page, 'Back').click();
  await button(page, 'Withdraw consent').click();
  await expect(page.getByRole('dialog')).toContainText('cannot be undone');
  await expectAccessible(page);
  await button(page, 'Withdraw and delete').click();
  await expect(screenOf(page).getByText('No documents yet')).toBeVisible();
  await expect.poll(() => pilot.call(documentsApi.consent)).toMatchObject({ givenAt: null });

  await button(page, 'Scan a document').click();
  await expect(page).toHaveURL(/\/plan$/);
});
