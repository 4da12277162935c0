import { readdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { profileApi } from '@tandem/core/api/profile';
import { seedSeason } from '../apps/server/src/demo/season';
import { expectAccessible } from './testing/access';
import { expect, type Pilot, test } from './testing/fixtures';
import { setSkin, snap } from './testing/screen';

const ROUTES = new URL('../apps/mobile/app/(signed-in)', import.meta.url);
const LONG_NAME = 'Maximiliane Šćepanović-Hohenzollern von Oberstdorf';

// Read from the router's folder, so that a new screen is checked without being listed here.
const screens = readdirSync(ROUTES, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
  .map((file) => `/${file.replaceAll('\\', '/').replace(/\/?(index)?\.tsx$/, '')}`)
  .sort();

const COMPANY_SCREEN = /^\/(operators|reservations|roster|shifts\/)/;

let crew: Awaited<ReturnType<typeof seedSeason>>;

test.describe.configure({ timeout: 600_000 });

test.beforeAll(async ({ standIn }) => {
  test.setTimeout(600_000);
  crew = await seedSeason(standIn);
  await crew.pilot.call(profileApi.update, { body: { name: LONG_NAME } });
});

/** `/invoices/[id]` opens the first row of `GET /api/invoices`. */
async function addressOf(screen: string, user: Pilot) {
  const [resource] = screen.split('/[id]');
  if (resource === screen) return screen;
  const query = resource === '/reservations' ? `?operatorId=${crew.operatorId}` : '';
  const { items } = await (await user.send('GET', `/api${resource}${query}`)).json();
  return screen.replace('[id]', items[0].id);
}

/** Opens each screen in turn, a company's as its admin and the others as one of its pilots. */
async function* everyScreen(phoneOf: (user: Pilot) => Promise<Page>) {
  const phones = { pilot: await phoneOf(crew.pilot), admin: await phoneOf(crew.admin) };
  for (const screen of screens) {
    const role = COMPANY_SCREEN.test(screen) ? 'admin' : 'pilot';
    const page = phones[role];
    await page.goto(await addressOf(screen, crew[role]));
    await expect(page.getByRole('heading', { level: 1 }), screen).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    yield { page, name: screen.slice(1).replace(/\W+/g, '-') || 'today' };
  }
}

/** Leaves out text that scrolls sideways or ends in an ellipsis, which is meant to be cut. */
function textPastTheEdge() {
  function meantToBeCut(element: Element | null): boolean {
    if (!element) return false;
    const { overflowX, textOverflow } = getComputedStyle(element);
    return (
      overflowX === 'auto' || textOverflow === 'ellipsis' || meantToBeCut(element.parentElement)
    );
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const past = [];
  while (walker.nextNode()) {
    range.selectNode(walker.currentNode);
    const { left, right } = range.getBoundingClientRect();
    const { parentElement, textContent } = walker.currentNode;
    if ((left < 0 || right > innerWidth) && !meantToBeCut(parentElement)) past.push(textContent);
  }
  return past;
}

/** Runs in the page. A long name or number may have to break, and an everyday word never. */
function brokenWords() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const broken = [];
  while (walker.nextNode()) {
    const text = walker.currentNode;
    for (const word of text.textContent?.matchAll(/(?<!\S)\p{L}{2,12}(?!\S)/gu) ?? []) {
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1) broken.push(word[0]);
    }
  }
  return broken;
}

test('every screen passes axe in both skins', async ({ phoneOf }) => {
  // Tall, since axe judges the contrast only of what it can see.
  const tallPhone = (user: Pilot) => phoneOf(user, { viewport: { width: 390, height: 1200 } });
  for await (const { page, name } of everyScreen(tallPhone)) {
    for (const skin of ['dark', 'light'] as const) {
      await setSkin(page, skin);
      await expectAccessible(page);
    }
    await snap(page, name);
  }
});

test('every screen fits a small phone with large text', async ({ phoneOf }) => {
  async function smallPhone(user: Pilot) {
    const page = await phoneOf(user, { viewport: { width: 320, height: 900 } });
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 21 } });
    return page;
  }
  for await (const { page, name } of everyScreen(smallPhone)) {
    await expect(page.locator('html')).toHaveCSS('font-size', '21px');
    expect.soft(await page.evaluate(textPastTheEdge), name).toEqual([]);
    expect.soft(await page.evaluate(brokenWords), name).toEqual([]);
    await snap(page, `small-${name}`);
  }
});
