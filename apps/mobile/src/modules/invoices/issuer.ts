import { invoicesApi, type ListedInvoice } from '@tandem/core/api/invoices';
import { withPlan } from '@/data/plan';
import { useApi } from '@/data/queries';
import { useOperators, withSubscription } from '@/modules/operators';

/** The operator whose invoices these are. Undefined for the pilot's own. */
export type IssuerId = string | undefined;

export function issuerIdOf({ issuerType, issuerId }: ListedInvoice): IssuerId {
  return issuerType === 'operator' ? (issuerId ?? undefined) : undefined;
}

export function useOverview(issuerId: IssuerId) {
  return useApi(invoicesApi.overview, { query: { issuerId } }, { persist: true });
}

/** Gives the guard for an entry: the pilot's own plan, or the operator's subscription. */
export function useEntryGuard(issuerId: IssuerId) {
  const operator = useOperators().find(({ id }) => id === issuerId);
  return (action: () => unknown) => {
    if (!issuerId) return withPlan(action);
    // Until the operators have loaded, the server alone decides.
    return operator ? withSubscription(operator, action) : action;
  };
}

export function listHref(issuerId: IssuerId) {
  return { pathname: '/invoices', params: issuerId ? { issuerId } : {} };
}
