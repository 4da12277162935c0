import type { Operator } from '@tandem/core/api/operators';
import { openPaywall, withPlan } from '@/data/plan';
import { Notice } from '@/theme/feedback/Notice';
import { isAdminOf } from './use-operators';

/** Wraps an admin's entry. While no admin has a plan, it opens the paywall instead. */
export function withSubscription(operator: Pick<Operator, 'subscribed'>, action: () => unknown) {
  // A plan that was just bought counts before the operator has been fetched again.
  return operator.subscribed ? action : withPlan(action);
}

export function ReadOnlyNotice({ operator }: { operator: Operator }) {
  if (operator.subscribed) return null;
  return (
    <Notice
      tone="warning"
      message={`${operator.name} is read-only until one of its admins has a plan.`}
      action={isAdminOf(operator) ? { label: 'See plans', onPress: openPaywall } : undefined}
    />
  );
}
