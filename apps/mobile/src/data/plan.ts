import { planState } from '@tandem/core/plan';
import { router } from 'expo-router';
import { currentProfile, useProfile } from './account';
import { now, useClock } from './clock';
import { refreshProfile } from './profile';

export function usePlanState() {
  const profile = useProfile();
  return useClock((time) => planState(profile, time));
}

export function openPaywall() {
  router.navigate('/plan');
  void Promise.allSettled([refreshProfile()]);
}

/** Wraps a create, edit or claim action, so that in read-only it opens the paywall instead. */
export function withPlan<Arguments extends unknown[], Result>(
  action: (...args: Arguments) => Result,
) {
  return (...args: Arguments) =>
    planState(currentProfile(), now()) === 'readOnly' ? openPaywall() : action(...args);
}
