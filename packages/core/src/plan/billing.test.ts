import { expect, test, vi } from 'vitest';
import { createLocalBilling, paidUntilAfter, readTestReceipt } from './billing';

function localBilling() {
  let ids = 0;
  const sendReceipt = vi.fn(async () => 'active');
  const fetchPlanState = vi.fn(async () => 'readOnly');
  const billing = createLocalBilling({ newId: () => `id-${++ids}`, sendReceipt, fetchPlanState });
  return { billing, sendReceipt, sent: () => sendReceipt.mock.calls.flat().map(readTestReceipt) };
}

test.each([
  ['after the trial', '2027-01-01', null, 'monthly', '2027-02-28'],
  ['during the trial', '2027-02-02', null, 'monthly', '2027-03-02'],
  ['on a running plan', '2027-01-01', '2027-06-10', 'yearly', '2028-06-10'],
  ['after a plan ran out', '2026-01-01', '2026-06-10', 'yearly', '2028-01-31'],
])('a purchase on 31 January, %s, loses no day', (_, trialEndsAt, paidUntil, period, end) => {
  expect(paidUntilAfter({ trialEndsAt, paidUntil }, period, new Date('2027-01-31'))).toBe(
    `${end}T00:00:00.000Z`,
  );
});

test.each(['trial', 'active', 'readOnly'])('the local store can be set to %s', async (state) => {
  const { billing } = localBilling();
  billing.setPlanState(state);
  expect(await billing.getPlanState()).toBe(state);
});

test("the local store holds the server's answer to a purchase or a restore", async () => {
  const { billing } = localBilling();
  await billing.purchase('monthly');
  expect(await billing.getPlanState()).toBe('active');
  await billing.restore();
  expect(await billing.getPlanState()).toBe('readOnly');
});

test('an unanswered receipt is sent again, and an answered one is not', async () => {
  const { billing, sendReceipt, sent } = localBilling();
  sendReceipt.mockRejectedValueOnce(new Error('lost')).mockRejectedValueOnce(new Error('lost'));
  await expect(billing.purchase('yearly')).rejects.toThrow('lost');
  await expect(billing.purchase('yearly')).rejects.toThrow('lost');
  await billing.restore();
  await billing.purchase('yearly');
  expect(sent().map(({ id }) => id)).toEqual(['id-1', 'id-1', 'id-1', 'id-2']);
});
