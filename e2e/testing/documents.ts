import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { convertIcsCalendar } from 'ts-ics';
import { documentsApi } from '@tandem/core/api/documents';
import { sample } from './camera';
import { expect, type Pilot } from './fixtures';
import { button, field } from './screen';

/** The first read also starts the reader. */
export const READING = { timeout: 45_000 };

export async function documentsOf(pilot: Pilot) {
  return (await pilot.call(documentsApi.list)).items;
}

/** The sample medical, due twelve days after the tests’ day, unless `fields` say otherwise. */
export async function seedDocument(pilot: Pilot, fields = {}, photo?: string) {
  const params = { id: randomUUID() };
  const medical = { type: 'medical', number: 'SVN.MED.40817', expiresOn: '2027-07-27' } as const;
  await pilot.call(documentsApi.giveConsent);
  await pilot.call(documentsApi.create, {
    body: { ...params, ...medical, ...fields },
    attachments: { front: photo ? await readFile(sample(photo)) : undefined },
  });
  return params;
}

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function pickPhoto(page: Page, file: string | PickedFile, from = 'Library') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, from).click();
  await (await chooser).setFiles(typeof file === 'string' ? sample(file) : file);
}

/** From the list to a form that the reader is filling in, on a device that has not read before. */
export async function scanFromLibrary(page: Page, name: string) {
  await button(page, 'Scan a document').click();
  await pickPhoto(page, name);
  await button(page, 'Read my photos').click();
}

/** The form asks for consent until it has heard from the server that it was given. */
export async function saveWithStandingConsent(page: Page) {
  await expect(field(page, 'Type')).toHaveValue('medical');
  await expect(page.getByRole('switch')).toHaveCount(0);
  await button(page, 'Save').click();
}

/** Neither below the screen nor behind its buttons. */
export async function expectDateInView(page: Page) {
  const cutOut = page.getByRole('img', { name: 'Where the date was read' });
  const choices = page.getByRole('radiogroup', { name: 'Expiry' });
  for (const part of [field(page, 'Expires on'), cutOut, choices]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
}

/** The events of the calendar file that this button gives. */
export async function exportedEvents(page: Page, label = 'Add to calendar') {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  const file = await readFile(await (await download).path(), 'utf8');
  return (convertIcsCalendar(undefined, file).events ?? []).map(({ uid, summary, start }) => ({
    uid,
    summary,
    date: start.date.toISOString().slice(0, 10),
    allDay: start.type === 'DATE',
  }));
}
