import { equipmentApi } from '@tandem/core/api/equipment';
import { DAY_MS } from '@tandem/core/dates';
import { addEquipment } from '../apps/server/src/testing/equipment';
import { seedOperator } from '../apps/server/src/testing/samples';
import { expectAccessible } from './testing/access';
import { expect, test } from './testing/fixtures';
import { button, field, screenOf, snap, title } from './testing/screen';

test.beforeEach(({ server }) => server.clock.set('2027-07-15T10:00:00Z'));

/** The list reuses its elements, so their order in the page is not the order on screen. */
const textsFromTop = (cards) =>
  cards.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.textContent),
  );

const itemsOf = async (pilot) => (await pilot.call(equipmentApi.list)).items;

test('acceptance check 6: a harness due in 20 days has alerts at 14 and 3 days, not 30', async ({
  page,
  server,
  pilot,
}) => {
  await page.goto('/equipment');
  await expect(screenOf(page).getByText('No equipment yet')).toBeVisible();
  await snap(page, 'equipment-empty');
  await button(page, 'Add equipment').click();
  await field(page, 'Type').selectOption('Harness');
  await field(page, 'Last inspection').fill('2027-07-01');
  await field(page, 'Next inspection').fill('2027-06-04');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter the maker',
    'Choose a date after the last inspection',
  ]);

  await field(page, 'Maker').fill('Advance');
  await field(page, 'Model').fill('Bipro 4');
  await field(page, 'Next inspection').fill('2027-08-04');
  server.faults.failNext(equipmentApi.create, 'lostReply');
  await button(page, 'Save').click();
  await expect(button(page, /^Advance Bipro 4/)).toContainText('20 days');
  await button(page, /^Advance Bipro 4/).click();
  await expect(title(page, 'Advance Bipro 4')).toBeVisible();
  await expect(screenOf(page).getByText('21 Jul, 1 Aug', { exact: true })).toBeVisible();
  await snap(page, 'equipment-item');
  await expectAccessible(page);
  expect(await itemsOf(pilot)).toMatchObject([{ type: 'harness', nextInspection: '2027-08-04' }]);
  await button(page, 'Inspected today').click();
  await expect(field(page, 'Next one is due')).toBeVisible();
  await snap(page, 'equipment-inspected');
});

test('the list puts the most urgent first, and follows an edit and a retirement', async ({
  page,
  pilot,
}) => {
  await addEquipment(pilot, { serial: 'MG4-41-0172', nextInspection: '2028-03-14' });
  await addEquipment(pilot, { type: 'passengerHarness', make: 'Supair', model: 'VIP 2' });
  const reserve = await addEquipment(pilot, {
    type: 'reserve',
    make: 'Companion',
    model: 'SQR 220',
    nextInspection: '2027-07-14',
  });
  await page.goto('/equipment');
  const cards = button(page, /^(Ozone|Supair|Companion)/);
  const expectOrder = (...patterns) =>
    expect
      .poll(() => textsFromTop(cards))
      .toEqual(patterns.map((each) => expect.stringMatching(each)));
  await expectOrder(/Companion.*Overdue/s, /Ozone.*In date/s, /Supair.*No date/s);
  await snap(page, 'equipment');
  await expectAccessible(page);

  await button(page, /^Companion/).click();
  await field(page, 'Next inspection').fill('2028-07-15');
  await pilot.call(equipmentApi.update, { params: reserve, body: { serial: 'FROM-PHONE-2' } });
  await button(page, 'Save').click();
  await expectOrder(/Ozone/, /Companion.*FROM-PHONE-2.*In date/s, /Supair/);

  await button(page, /^Ozone/).click();
  await button(page, 'Retire').click();
  await expectOrder(/Companion/, /Supair/, /Ozone.*Retired/s);
  await button(page, 'Undo').click();
  await expectOrder(/Ozone.*In date/s, /Companion/, /Supair/);
});

test('with no signal an edit is saved, and sent once the signal is back', async ({
  page,
  context,
  pilot,
}) => {
  await addEquipment(pilot);
  await page.goto('/equipment');
  await expect(button(page, /^Ozone/)).toBeVisible();
  await context.setOffline(true);
  await button(page, /^Ozone/).click();
  await field(page, 'Serial number').fill('MG4');
  await button(page, 'Save').click();
  await expect(button(page, /^Ozone/)).toContainText(/MG4.*Pending/s);

  await context.setOffline(false);
  await expect.poll(() => itemsOf(pilot)).toMatchObject([{ serial: 'MG4' }]);
});

test('in read-only, adding and saving open the paywall, and retiring works', async ({
  page,
  server,
  pilot,
}) => {
  await addEquipment(pilot);
  server.clock.advance(4 * DAY_MS);
  await page.goto('/equipment');
  await button(page, 'Add equipment').click();
  await expect(title(page, 'Plan')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Ozone/).click();
  await button(page, 'Save').click();
  await expect(title(page, 'Plan')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Retire').click();
  await button(page, /^Ozone.*Retired/).click();
  await button(page, 'Bring back').click();
  await expect(title(page, 'Plan')).toBeVisible();
});

test("an admin stocks the fleet and is warned of members' items; a member only looks", async ({
  page,
  server,
  pilot: admin,
  phoneOf,
}) => {
  const member = await server.signIn();
  const operatorId = await seedOperator(server, { admins: [admin], pilots: [member] });
  await addEquipment(member, { operatorId, nextInspection: '2027-07-18' });

  await page.goto(`/equipment?operatorId=${operatorId}`);
  await expect(button(page, /^Ozone/)).toContainText('3 days');
  await button(page, 'Add equipment').click();
  await field(page, 'Maker').fill('Gin');
  await field(page, 'Next inspection').fill('2027-07-25');
  await expect(page.getByRole('switch', { name: 'The operator owns it' })).toBeChecked();
  await snap(page, 'equipment-new');
  await button(page, 'Save').click();
  await expect(button(page, /^Gin/)).toContainText('10 days');
  await snap(page, 'equipment-fleet');

  const own = { operatorId, nextInspection: '2027-08-10' };
  for (const make of ['Niviuk', 'Skywalk', 'Supair']) await addEquipment(admin, { ...own, make });
  await page.goto('/');
  await expect(button(page, /inspection due/)).toHaveText([/^Ozone/, /^Gin/, /^Niviuk/]);
  await expectAccessible(page);
  await button(page, 'Show 2 more').click();
  await button(page, /^Supair.*inspection due in 26 days/).click();
  await page.getByRole('switch', { name: 'The operator owns it' }).click();
  await button(page, 'Save').click();
  await expect
    .poll(() => itemsOf(admin))
    .toContainEqual(expect.objectContaining({ make: 'Supair', ownerId: null }));

  const phone = await phoneOf(member);
  await phone.goto('/');
  await expect(button(phone, /inspection due/)).toHaveText([/^Ozone/]);
  await button(phone, 'Equipment').click();
  await phone.getByRole('radio', { name: 'Sample Tandem d.o.o.' }).click();
  await button(phone, /^Gin/).click();
  await expect(screenOf(phone).getByText(/^Only its owner/)).toBeVisible();
  await expect(button(phone, 'Save')).toBeHidden();
  await snap(phone, 'equipment-fleet-item');
});
