import { contactsApi } from '@tandem/core/api/contacts';
import { sitesApi } from '@tandem/core/api/sites';
import { addSite, seedOperator } from '../apps/server/src/testing/samples';
import { expectAccessible } from './testing/access';
import { expect, test } from './testing/fixtures';
import { KOBALA, seedLastFlight } from './testing/logbook';
import { button, field, snap } from './testing/screen';

test('a site is edited, archived and then no longer offered', async ({ page, pilot }) => {
  await seedLastFlight(pilot);
  await page.goto('/sites');
  await button(page, /^Kobala/).click();
  await field(page, 'Coordinates').fill('https://maps.app.goo.gl/abc');
  await button(page, 'Save site').click();
  await expect(page.getByRole('alert')).toContainText('That link holds no coordinates');
  await field(page, 'Coordinates').fill('46,1806 13,7794');
  await expect(field(page, 'Timezone')).toBeInViewport({ ratio: 1 });
  await field(page, 'Take-off altitude, m').fill('1085 m');
  await button(page, 'Save site').click();
  await expect(button(page, /^Kobala/)).toContainText('1085 m');
  await snap(page, 'sites');
  await button(page, 'Add a site').click();
  await field(page, 'Site name').fill('kobala');
  await snap(page, 'site-namesake');
  await button(page, 'Use Kobala').click();
  await button(page, /^Kobala/).click();
  await button(page, 'Archive').click();
  await expect
    .poll(async () => (await pilot.call(sitesApi.list)).items)
    .toMatchObject([{ ...KOBALA, altitudeM: 1085, archived: true }]);

  await button(page, 'Back').click();
  await button(page, 'Repeat').click();
  await expect(field(page, 'Site').getByRole('option')).toHaveText(['Add your first site']);
});

test("an admin shares a site, which the operator's pilots can use but not change", async ({
  page,
  server,
  pilot,
  phoneOf,
}) => {
  const member = await server.signIn();
  await seedOperator(server, { admins: [pilot], pilots: [member], name: 'Soča Tandem' });
  await addSite(pilot, KOBALA);
  await page.goto('/sites');
  await button(page, /^Kobala/).click();
  await field(page, 'Shared with').selectOption({ label: 'Soča Tandem' });
  await snap(page, 'site-edit');
  await button(page, 'Save site').click();
  await expect.poll(async () => (await member.call(sitesApi.list)).items).toHaveLength(1);

  const memberPage = await phoneOf(member);
  await memberPage.goto('/sites');
  await button(memberPage, /^Kobala.*Shared with Soča Tandem/).click();
  await expect(memberPage.getByRole('dialog')).toContainText('only its admins can change it');
  await snap(memberPage, 'site-shared');
  await expectAccessible(memberPage);
});

test('an operator that the pilot bills is edited and archived', async ({ page, pilot }) => {
  await page.goto('/contacts');
  await button(page, 'Add an operator').click();
  await field(page, 'Name').fill('Bovec Air');
  await button(page, 'Save operator').click();
  await button(page, /^Bovec Air/).click();
  await field(page, 'Usual fee, €').fill('47,5');
  await button(page, 'Save operator').click();
  await button(page, /^Bovec Air €47.50 a flight/).click();
  await button(page, 'Archive').click();
  await expect(button(page, /^Bovec Air/)).toContainText('Archived');
  await snap(page, 'contacts');
  await expect
    .poll(async () => (await pilot.call(contactsApi.list)).items)
    .toMatchObject([{ usualFee: '47.50', archived: true }]);
});
