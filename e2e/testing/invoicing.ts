import type { Page } from '@playwright/test';
import { VAT_PAYER } from '../../apps/server/src/testing/invoices';
import { expect, signInAs, test as base } from './fixtures';
import { button, title } from './screen';

export const test = base.extend({
  /** A VAT payer at the end of July 2027. */
  pilot: async ({ server, context }, use) => {
    server.clock.set('2027-07-31T16:00:00Z');
    const pilot = await server.signIn({ ...VAT_PAYER, paidUntil: '2028-01-01T00:00:00Z' });
    await signInAs(context, pilot);
    await use(pilot);
  },
});

export async function issueFromReview(page: Page, number: string) {
  await button(page, 'Issue invoice').click();
  await button(page, 'Issue').click();
  await expect(title(page, number)).toBeVisible();
}

/** An answer reaches the device's storage a moment after it reaches the screen. */
export async function untilSaved(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
}
