import { formatDate, wallClock } from '@tandem/core/dates';
import { lastDayOfPlan } from '@tandem/core/plan';
import { useProfile } from '@/data/account';
import { usePlanState } from '@/data/plan';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { useTrialLeft } from './use-trial-left';

export function PlanLead() {
  const { trialEndsAt, paidUntil, timezone } = useProfile();
  const state = usePlanState();
  const trialLeft = useTrialLeft();

  const { date, time } = wallClock(trialEndsAt, timezone);
  const trialEnd = `${formatDate(date)}, ${time}`;
  const planEnd = paidUntil && formatDate(lastDayOfPlan(paidUntil, timezone));

  if (state === 'trial') {
    return (
      <LeadBlock label="Trial" figure={trialLeft} facts={[{ label: 'Ends', value: trialEnd }]} />
    );
  }
  if (state === 'active') {
    return (
      <LeadBlock label="Pilot plan" figure="Active" facts={[{ label: 'Until', value: planEnd }]} />
    );
  }
  const ended =
    paidUntil && paidUntil > trialEndsAt
      ? { label: 'Plan ended', value: planEnd }
      : { label: 'Trial ended', value: trialEnd };
  return <LeadBlock label="Your account" figure="Read-only" facts={[ended]} />;
}
