import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';

/** The screen on top. Those behind it stay in the page, where `getByText` would find them too. */
export function screenOf(page: Page) {
  return page.getByRole('main');
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function title(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { level: 1, name, exact: true });
}

/** Changes the system's skin, and waits for the app to follow. */
export async function setSkin(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
}

/** Saves the screen in both skins when `SCREENSHOTS` names a folder, and otherwise does nothing. */
export async function snap(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await setSkin(page, colorScheme);
    await page.screenshot({ path: join(folder, `${name}-${colorScheme}.png`) });
  }
}
