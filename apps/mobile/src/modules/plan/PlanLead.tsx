import { formatDate, type Instant, wallClock } from '@tandem/core/dates';
import { useProfile } from '@/data/account';
import { usePlanState } from '@/data/plan';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { useTrialLeft } from './use-trial-left';

export function PlanLead() {
  const { trialEndsAt, paidUntil, timezone } = useProfile();
  const state = usePlanState();
  const trialLeft = useTrialLeft();

  const fact = (label: string, end: Instant) => {
    const { date, time } = wallClock(end, timezone);
    return [{ label, value: `${formatDate(date)}, ${time}` }];
  };

  if (state === 'trial') {
    return <LeadBlock label="Trial" figure={trialLeft} facts={fact('Ends', trialEndsAt)} />;
  }
  if (state === 'active' && paidUntil) {
    return <LeadBlock label="Pilot plan" figure="Active" facts={fact('Paid until', paidUntil)} />;
  }
  const ended =
    paidUntil && paidUntil > trialEndsAt
      ? fact('Plan ended', paidUntil)
      : fact('Trial ended', trialEndsAt);
  return <LeadBlock label="Your account" figure="Read-only" facts={ended} />;
}
