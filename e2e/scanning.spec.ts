import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { documentsApi } from '@tandem/core/api/documents';
import { expectAccessible } from './testing/access';
import { sample, test } from './testing/camera';
import {
  documentsOf,
  expectDateInView,
  exportedEvents,
  pickPhoto,
  READING,
  saveWithStandingConsent,
  scanFromLibrary,
} from './testing/documents';
import { expect, type Pilot } from './testing/fixtures';
import { button, field, screenOf, snap, title } from './testing/screen';

const chip = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

async function keptScan(pilot: Pilot, side: 'front' | 'back' = 'front') {
  await expect.poll(() => documentsOf(pilot)).toHaveLength(1);
  const [params] = await documentsOf(pilot);
  return sharp(await pilot.call(documentsApi.image, { params, query: { side } })).metadata();
}

/** Black ink on nothing, as a program exports a page. */
async function onTransparentGround(name: string) {
  const ink = sharp(sample(name)).greyscale().linear(-2.5, 450);
  const { data, info } = await ink.raw().toBuffer({ resolveWithObject: true });
  const black = sharp({ create: { ...info, channels: 3, background: 'black' } });
  const buffer = await black.joinChannel(data, { raw: info }).png().toBuffer();
  return { name: 'page.png', mimeType: 'image/png', buffer };
}

/** Holds these requests back until the returned function is called. */
async function hold(page: Page, address: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(address, (route) => released.then(() => route.continue()));
  return release;
}

const bringToFront = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

const expectPending = (page: Page) => expect(screenOf(page).getByText('Pending')).toBeVisible();

async function waitingPhotos(page: Page) {
  return page.evaluate(async () => {
    const done = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('waiting-photos'));
    return done(database.transaction('photos').objectStore('photos').count());
  });
}

test('acceptance check 7: a scanned medical becomes an all-day event, in four taps once agreed', async ({
  page,
  pilot,
}) => {
  const sent: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && sent.push(request.url()));
  await page.goto('/documents');
  await expect(screenOf(page).getByText('No documents yet')).toBeVisible();
  await snap(page, 'empty');
  await button(page, 'Scan a document').click();
  await expect(button(page, 'Take the photo')).toBeEnabled();
  await snap(page, 'camera');
  await expectAccessible(page);
  await button(page, 'Take the photo').click();

  await expect(button(page, 'Read my photos')).toBeVisible();
  expect(sent.filter((url) => url.includes('/documents'))).toEqual([]);
  await snap(page, 'agreement');
  await button(page, 'Read my photos').click();
  await expect(field(page, 'Expires on')).toHaveValue('2028-05-14', READING);
  await expect(field(page, 'Number')).toHaveValue('SVN.MED.40817');
  await expect(screenOf(page).getByText('14 May 2028', { exact: true })).toBeVisible();
  await expectDateInView(page);
  await snap(page, 'check');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('only with your consent');
  await expect(page.getByRole('alert')).toBeInViewport();
  await snap(page, 'consent');
  await page.getByRole('switch').click();
  await button(page, 'Save').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('go for good');
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(screenOf(page).getByText('No documents yet')).toBeVisible();

  await button(page, 'Scan a document').click();
  await button(page, 'Take the photo').click();
  await expect(chip(page, /^Class 2/)).toBeChecked(READING);
  await saveWithStandingConsent(page);
  expect(await exportedEvents(page)).toMatchObject([
    { summary: 'Medical expires', date: '2028-05-14', allDay: true },
  ]);

  await snap(page, 'saved');
  await expect
    .poll(() => documentsOf(pilot))
    .toMatchObject([{ type: 'medical', number: 'SVN.MED.40817', expiresOn: '2028-05-14' }]);
  expect((await keptScan(pilot)).format).toBe('jpeg');
  await expect.poll(() => waitingPhotos(page)).toBe(0);
});

test('a late reading fills in around what was typed, and another class is one tap', async ({
  page,
  pilot,
}) => {
  const release = await hold(page, '**/documents/read');
  await pilot.call(documentsApi.giveConsent);
  await page.goto('/documents');
  await scanFromLibrary(page, 'medical.jpg');
  await expect(screenOf(page).getByText('Reading the photo…')).toBeVisible();
  await field(page, 'Number').fill('MINE-1');
  release();

  await chip(page, 'LAPL · 14 May 2029').click(READING);
  await saveWithStandingConsent(page);

  await expect(title(page, 'Medical')).toBeVisible();
  await expect
    .poll(() => documentsOf(pilot))
    .toMatchObject([{ number: 'MINE-1', expiresOn: '2029-05-14' }]);
});

test('a sideways photo is kept upright, and a back can be rotated and cropped', async ({
  page,
  pilot,
}) => {
  await page.goto('/documents');
  await scanFromLibrary(page, 'licence-sideways.jpg');
  await expect(field(page, 'Expires on')).toHaveValue('2031-03-31', READING);
  await snap(page, 'sideways');
  await button(page, 'Add back').click();
  await expect(title(page, 'Back side')).toBeVisible();
  await pickPhoto(page, 'insurance.jpg');
  await expect(chip(page, /31 Jan 2028/)).toBeVisible(READING);
  await expect(field(page, 'Expires on')).toHaveValue('2031-03-31');

  await button(page, 'Adjust the back').click();
  await snap(page, 'adjust');
  await expectAccessible(page);
  await button(page, 'Whole photo').click();
  await button(page, 'Rotate').click();
  for (const corner of ['Top left corner', 'Bottom left corner']) {
    const handle = page.getByRole('img', { name: corner });
    await handle.hover();
    const { y, height } = (await handle.boundingBox()) ?? { y: 0, height: 0 };
    await page.mouse.down();
    await page.mouse.move(195, y + height / 2, { steps: 4 });
    await page.mouse.up();
  }
  await snap(page, 'adjust-dragged');
  await button(page, 'Done').click();
  await button(page, 'Save').click();

  await expect(button(page, 'Show the back')).toBeVisible();
  await snap(page, 'both-sides');
  const [front, back] = [await keptScan(pilot), await keptScan(pilot, 'back')];
  const whole = await sharp('samples/insurance.jpg').metadata();
  expect(front.width).toBeGreaterThan(front.height);
  expect(back.height / whole.width).toBeCloseTo(1, 1);
  expect(back.width / whole.height).toBeCloseTo(0.5, 1);
});

test('glare gets its own hint and no date, and a retake mends it', async ({ page, pilot }) => {
  await page.goto('/documents');
  await scanFromLibrary(page, 'licence-glare.jpg');
  await expect(screenOf(page).getByText('Glare hides part of the page')).toBeVisible(READING);
  await snap(page, 'glare');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Choose the date, or No expiry');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });

  await button(page, 'Retake').click();
  await pickPhoto(page, 'licence-no-expiry.jpg');
  await expect(chip(page, 'No expiry')).toBeChecked(READING);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await snap(page, 'no-expiry');
  await button(page, 'Save').click();

  await expect(title(page, 'Licence')).toBeVisible();
  await expect(button(page, 'Add to calendar')).toHaveCount(0);
  await expect.poll(() => documentsOf(pilot)).toMatchObject([{ expiresOn: null }]);
});

test('with no signal the photo and the fields wait through a restart', async ({ page, pilot }) => {
  await page.goto('/documents');
  await expect(screenOf(page).getByText('No documents yet')).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await scanFromLibrary(page, 'insurance.jpg');
  await expect(screenOf(page).getByText('The photo is safe on this device')).toBeVisible();
  await field(page, 'Type').selectOption('Insurance');
  await field(page, 'Number').fill('TP-1');
  await page.reload();
  await expect(field(page, 'Number')).toHaveValue('TP-1');
  await field(page, 'Expires on').fill('2028-01-31');
  await button(page, 'Save').click();
  await expectPending(page);
  await expect(page).toHaveURL(/documents\/[\da-f-]{36}$/);
  await page.reload();
  await expectPending(page);
  await snap(page, 'pending');
  expect(await documentsOf(pilot)).toEqual([]);

  await page.unroute('**/api/**');
  await bringToFront(page);

  await expect(screenOf(page).getByText('Pending')).toBeHidden(READING);
  await expect
    .poll(() => documentsOf(pilot))
    .toMatchObject([{ number: 'TP-1', expiresOn: '2028-01-31' }]);
  expect((await keptScan(pilot)).format).toBe('jpeg');
});

test('a waiting photo leaves at sign-out', async ({ page, pilot }) => {
  await page.goto('/documents');
  await button(page, 'Scan a document').click();
  await button(page, 'Take the photo').click();
  await expect(title(page, 'Check the scan')).toBeVisible();
  await button(page, 'Back').click();
  await expect(screenOf(page).getByText('Not saved')).toBeVisible();
  expect(await documentsOf(pilot)).toEqual([]);
  expect(await waitingPhotos(page)).toBe(1);

  await page.goto('/settings');
  await button(page, /^Sign out/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => waitingPhotos(page)).toBe(0);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('drafts');
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('a photo comes from the library, a transparent one too, and a file that is none is refused', async ({
    page,
    pilot,
  }) => {
    await page.goto('/documents');
    await button(page, 'Scan a document').click();
    await expect(screenOf(page).getByText('The camera is not allowed')).toBeVisible();
    await snap(page, 'denied');
    await expectAccessible(page);
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a photo').click();
    const text = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') };
    await (await chooser).setFiles(text);
    await expect(page.getByText('That file cannot be opened as a photo')).toBeVisible();

    await pickPhoto(page, await onTransparentGround('licence.jpg'), 'Choose a photo');
    await button(page, 'Read my photos').click();
    await expect(field(page, 'Expires on')).toHaveValue('2031-03-31', READING);
    await button(page, 'Save').click();

    await expect(title(page, 'Licence')).toBeVisible();
    await expect.poll(() => documentsOf(pilot)).toMatchObject([{ number: 'SI-JP-2741' }]);
  });
});
