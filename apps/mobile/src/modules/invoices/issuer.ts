import { invoicesApi, type ListedInvoice } from '@tandem/core/api/invoices';
import { withPlan } from '@/data/plan';
import { useApi } from '@/data/queries';

/** The operator whose invoices these are. Undefined for the pilot's own. */
export type IssuerId = string | undefined;

export function issuerIdOf({ issuerType, issuerId }: ListedInvoice): IssuerId {
  return issuerType === 'operator' ? (issuerId ?? undefined) : undefined;
}

export function useOverview(issuerId: IssuerId) {
  return useApi(invoicesApi.overview, { query: { issuerId } }, { persist: true });
}

/** Guards an entry. An operator's goes by all its admins' plans, which only the server knows. */
export function asEntry(issuerId: IssuerId, action: () => unknown) {
  return issuerId ? action : withPlan(action);
}

export function listHref(issuerId: IssuerId) {
  return { pathname: '/invoices', params: issuerId ? { issuerId } : {} };
}
