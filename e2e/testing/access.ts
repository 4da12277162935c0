import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any breach of WCAG 2.2 AA that axe can find on the screen as it stands. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
      iframes: false,
    }),
  );
  const breaches = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html.slice(0, 200)}`),
  );
  expect.soft(breaches, `accessibility of ${new URL(page.url()).pathname}`).toEqual([]);
}
