import { countOf } from '@tandem/core/fields';
import { trialDaysLeft } from '@tandem/core/plan';
import { useProfile } from '@/data/account';
import { useClock } from '@/data/clock';

/** `3 days left`. */
export function useTrialLeft() {
  const profile = useProfile();
  return useClock((time) => `${countOf(trialDaysLeft(profile, time), 'day')} left`);
}
