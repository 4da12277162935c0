import { DAY_MS } from '@tandem/core/dates';
import { setPlanEnd } from '../apps/server/src/modules/plan';
import { expect, test } from './testing/fixtures';
import { button, screenOf, snap } from './testing/screen';

test.use({ serverSettings: { TEST_BILLING: '0' } });
test.beforeEach(({ server }) => server.clock.set('2027-07-15T10:00:00Z'));

test('with no store nothing is for sale, and Restore finds a plan that was set by hand', async ({
  page,
  server,
  pilot,
}) => {
  server.clock.advance(4 * DAY_MS);
  await page.goto('/plan');
  await expect(screenOf(page).getByText('No store is connected')).toBeVisible();
  await expect(button(page, /^Buy/)).toBeHidden();
  await snap(page, 'plan-no-store');
  await button(page, 'Restore').click();
  await expect(page.getByText('No running plan was found')).toBeVisible();

  await setPlanEnd(server.services.database, pilot.email, '2027-12-31');
  await button(page, 'Restore').click();
  await expect(screenOf(page).getByText('Active', { exact: true })).toBeVisible();
});
