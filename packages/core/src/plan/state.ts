import { DAY_MS, type Instant, type IsoDate, localDate } from '../dates';

export const PLAN_STATES = ['trial', 'active', 'readOnly'] as const;
export type PlanState = (typeof PLAN_STATES)[number];

export interface PlanDates {
  trialEndsAt: Instant;
  paidUntil: Instant | null;
}

export const TRIAL_DAYS = 3;
const QUEUE_GRACE_DAYS = 14;

export function trialEnd(firstSignIn: Date): Instant {
  return new Date(firstSignIn.getTime() + TRIAL_DAYS * DAY_MS).toISOString();
}

export function planState({ trialEndsAt, paidUntil }: PlanDates, now: Date): PlanState {
  if (paidUntil !== null && now < new Date(paidUntil)) return 'active';
  return now < new Date(trialEndsAt) ? 'trial' : 'readOnly';
}

/** A plan that ends at midnight lasts through the day before. */
export function lastDayOfPlan(paidUntil: Instant, timezone: string): IsoDate {
  return localDate(new Date(Date.parse(paidUntil) - 1), timezone);
}

/** A started day counts as a day. */
export function trialDaysLeft({ trialEndsAt }: PlanDates, now: Date): number {
  const daysLeft = Math.ceil((Date.parse(trialEndsAt) - now.getTime()) / DAY_MS);
  return Math.min(TRIAL_DAYS, Math.max(0, daysLeft));
}

/** An entry that waited offline since before the plan ended is still taken for a while after. */
export function mayMakeEntry(plan: PlanDates, now: Date, queuedAt: Date = now): boolean {
  const entitledAt = (moment: Date) => planState(plan, moment) !== 'readOnly';
  const graceStart = new Date(now.getTime() - QUEUE_GRACE_DAYS * DAY_MS);
  return entitledAt(now) || (entitledAt(queuedAt) && entitledAt(graceStart));
}
