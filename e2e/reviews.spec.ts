import { flightsApi } from '@tandem/core/api/flights';
import { profileApi } from '@tandem/core/api/profile';
import { addFlight, addSite } from '../apps/server/src/testing/samples';
import { expectAccessible } from './testing/access';
import { expect, test } from './testing/fixtures';
import { button, field, screenOf, snap } from './testing/screen';

const reviewUrl = 'https://g.page/r/ana?a=1&b=2';

test.beforeEach(({ server }) => server.clock.set('2027-07-15T14:00:00Z'));

async function flyADay(pilot) {
  const site = await addSite(pilot);
  const fly = (at, passengerName, passengerPhone) =>
    addFlight(pilot, site.id, { startAt: `2027-07-${at}:00Z`, passengerName, passengerPhone });
  await fly('12T10:00', 'Too long ago', '+386 41 000 000');
  await fly('15T08:00', 'Maja Zupan', '+386 (0)41 111 111');
  await fly('15T09:00', 'No number', null);
  await fly('15T10:00', 'Jürgen Weiß', '+49 171 2222222');
  await fly('15T11:00', '', '041 333 333');
}

/** Stands in for the messaging app, and gives the links that would have opened it. */
async function catchTexts(page) {
  const links = [];
  await page.exposeFunction('openText', (url) => links.push(url));
  await page.addInitScript(() =>
    window.navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('sms:')) return;
      event.preventDefault();
      window.openText(event.destination.url);
    }),
  );
  return links;
}

const askedCount = async (pilot) =>
  (await pilot.call(flightsApi.list, { query: {} })).items.filter((each) => each.reviewAskedAt)
    .length;

test('each passenger gets a text of their own, offline and in read-only', async ({
  page,
  context,
  server,
  pilot,
}) => {
  await flyADay(pilot);
  await server.signIn({ email: pilot.email, trialEndsAt: '2027-07-15T13:00:00.000Z' });
  await pilot.call(profileApi.update, { body: { reviewUrl, reviewText: 'Hvala & čao!' } });
  const links = await catchTexts(page);
  await page.goto('/');
  await button(page, /^3 passengers to ask/).click();
  await context.setOffline(true);

  await button(page, 'Send to Jürgen Weiß').click();
  await expect(button(page, 'Undo asking Jürgen Weiß')).toBeVisible();
  await snap(page, 'reviews');
  await expectAccessible(page);
  await button(page, 'Send next').click();
  await expect(button(page, 'Undo asking Maja Zupan')).toBeVisible();
  await button(page, 'Send next').click();
  await expect(screenOf(page).getByText('Everyone has been asked.')).toBeVisible();

  const body = encodeURIComponent(`Hvala & čao!\n${reviewUrl}\nAna Kovač`);
  await expect
    .poll(() => links)
    .toEqual(['+491712222222', '+38641111111', '041333333'].map((to) => `sms:${to}?&body=${body}`));

  await context.setOffline(false);
  await expect.poll(() => askedCount(pilot)).toBe(3);
  await button(page, 'Undo asking Maja Zupan').click();
  await expect.poll(() => askedCount(pilot)).toBe(2);
  await button(page, 'Back').click();
  await expect(button(page, /^1 passenger to ask/)).toBeVisible();
});

test('the link is asked for once, before anyone can be sent it', async ({ page, pilot }) => {
  await page.goto('/reviews');
  await expect(screenOf(page).getByText('Nobody to ask')).toBeVisible();
  await snap(page, 'reviews-empty');

  await flyADay(pilot);
  await page.reload();
  await expect(screenOf(page).getByText('Maja Zupan')).toBeVisible();
  await expect(button(page, /^Send/)).toHaveCount(0);
  await button(page, 'Add review link').click();
  await field(page, 'Review link').fill('g.page/r/ana');
  await button(page, 'Save').click();
  await expect(screenOf(page).getByText('https://g.page/r/ana')).toBeVisible();
  await expect(button(page, /^Send to/)).toHaveCount(3);
});
