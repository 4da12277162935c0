import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { planApi } from '@tandem/core/api/plan';
import { profileApi } from '@tandem/core/api/profile';
import { testReceipt } from '@tandem/core/plan';
import { addSite } from '../../testing/samples';
import { standInForSuite } from '../../testing/suite';
import { setPlanEnd } from '.';

const server = await standInForSuite({ TEST_BILLING: '1' });
const hosted = await standInForSuite();

const receiptFor = (period) => testReceipt({ id: randomUUID(), period });
const redeem = (pilot, receipt) => pilot.call(planApi.redeem, { body: { receipt } });
const planOf = (pilot) => pilot.call(profileApi.get);

function lapsedPilot(standIn = server) {
  standIn.clock.set('2027-07-15T10:00:00Z');
  return standIn.signIn({ trialEndsAt: '2027-07-01T00:00:00.000Z' });
}

test('a purchase ends read-only for as long as it lasts', async () => {
  const pilot = await lapsedPilot();
  await expect(addSite(pilot)).rejects.toMatchObject({ status: 402 });
  expect(await redeem(pilot, receiptFor('monthly'))).toMatchObject({
    planState: 'active',
    paidUntil: expect.stringMatching(/^2027-08-15T10:0/),
  });
  await addSite(pilot);

  server.clock.set('2027-08-15T11:00:00Z');
  const later = await server.signIn({ email: pilot.email });
  await expect(addSite(later)).rejects.toMatchObject({ status: 402 });
});

test('purchases add up, and a replayed receipt adds nothing, even all at once', async () => {
  const pilot = await lapsedPilot();
  const [month, year] = ['monthly', 'yearly'].map(receiptFor);
  await Promise.all([month, year, month, year, month].map((receipt) => redeem(pilot, receipt)));
  expect((await planOf(pilot)).paidUntil).toMatch(/^2028-08-15/);
});

test("another account's receipt and a malformed one are refused", async () => {
  const [buyer, other] = [await lapsedPilot(), await lapsedPilot()];
  const receipt = receiptFor('yearly');
  await redeem(buyer, receipt);
  for (const refused of [receipt, 'test:forever:1', 'paid']) {
    await expect(redeem(other, refused)).rejects.toMatchObject({ code: 'receiptRefused' });
  }
  expect((await planOf(other)).planState).toBe('readOnly');
});

test('without TEST_BILLING there is no store, and a test receipt buys nothing', async () => {
  const pilot = await lapsedPilot(hosted);
  expect(await pilot.call(planApi.store)).toEqual({ store: 'none' });
  await expect(redeem(pilot, receiptFor('yearly'))).rejects.toMatchObject({ code: 'noStore' });
  expect((await planOf(pilot)).planState).toBe('readOnly');
});

test("a plan set by hand lasts through its last day, by the pilot's clock", async () => {
  const pilot = await lapsedPilot(hosted);
  const { database } = hosted.services;
  expect(await setPlanEnd(database, 'nobody@example.com', '2027-07-15')).toBe(false);
  expect(await setPlanEnd(database, pilot.email, '2027-07-15')).toBe(true);
  expect(await planOf(pilot)).toMatchObject({
    planState: 'active',
    paidUntil: '2027-07-15T22:00:00.000Z',
  });
  await setPlanEnd(database, pilot.email, '2027-07-14');
  expect((await planOf(pilot)).planState).toBe('readOnly');
});
