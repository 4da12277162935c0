import { expect, test } from 'vitest';
import { lastDayOfPlan, mayMakeEntry, planState, trialDaysLeft, trialEnd } from '.';

const july = (day, time = '10:00') => new Date(`2027-07-${day}T${time}Z`);
const trial = { trialEndsAt: trialEnd(july('01')), paidUntil: null };

test('the trial lasts three days to the minute', () => {
  expect(trialDaysLeft(trial, july('01', '10:01'))).toBe(3);
  expect(planState(trial, july('04', '09:59'))).toBe('trial');
  expect(planState(trial, july('04'))).toBe('readOnly');
});

test('a paid plan is active until it ends', () => {
  const paid = { ...trial, paidUntil: july('20').toISOString() };
  expect(['02', '19', '20'].map((day) => planState(paid, july(day)))).toEqual([
    'active',
    'active',
    'readOnly',
  ]);
});

test('an entry queued in the trial is taken for 14 days after it', () => {
  expect(mayMakeEntry(trial, july('05'))).toBe(false);
  expect(mayMakeEntry(trial, july('05'), july('04', '11:00'))).toBe(false);
  expect(mayMakeEntry(trial, july('18', '09:59'), july('03'))).toBe(true);
  expect(mayMakeEntry(trial, july('18'), july('03'))).toBe(false);
});

test('a plan that ends at midnight lasts through the day before, and any other through its own', () => {
  expect(lastDayOfPlan('2028-03-31T22:00:00.000Z', 'Europe/Ljubljana')).toBe('2028-03-31');
  expect(lastDayOfPlan('2028-03-31T22:30:00.000Z', 'Europe/Ljubljana')).toBe('2028-04-01');
});
