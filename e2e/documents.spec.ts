import { documentsApi } from '@tandem/core/api/documents';
import { DAY_MS } from '@tandem/core/dates';
import { expectAccessible } from './testing/access';
import { test } from './testing/camera';
import {
  documentsOf,
  exportedEvents,
  pickPhoto,
  READING,
  saveWithStandingConsent,
  scanFromLibrary,
  seedDocument,
} from './testing/documents';
import { expect } from './testing/fixtures';
import { button, field, screenOf, snap, title } from './testing/screen';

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

test('scanning a number that is already there offers Renew', async ({ page, pilot }) => {
  const { id } = await seedDocument(pilot, { number: 'svn med 40817' });
  await page.goto('/documents');
  await scanFromLibrary(page, 'medical-renewed.jpg');
  await expect(button(page, 'Renew it')).toBeVisible(READING);
  await snap(page, 'offer');
  await button(page, 'Renew it').click();
  await saveWithStandingConsent(page);

  await expect(title(page, 'Medical')).toBeVisible();
  expect(await documentsOf(pilot)).toMatchObject([
    { id, expiresOn: '2027-07-27' },
    { seriesId: id, expiresOn: '2030-11-21' },
  ]);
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
    'Choose a type',
    'Choose the date, or No expiry',
  ]);
  await snap(page, 'typed');
  await field(page, 'Type').selectOption('Licence');
  await page.getByRole('radio', { name: 'No expiry' }).click();
  await button(page, 'Save').click();

  await expect(title(page, 'Licence')).toBeVisible();
  expect(await documentsOf(pilot)).toMatchObject([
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
  expect(await pilot.call(documentsApi.consent)).toEqual({ givenAt: null });

  await button(page, 'Scan a document').click();
  await expect(page).toHaveURL(/\/plan$/);
});
