import { planApi } from '@tandem/core/api/plan';
import { type BillingService, createLocalBilling } from '@tandem/core/plan';
import { useEffect } from 'react';
import { newId } from '@/adapters/system/ids';
import { currentProfile } from '@/data/account';
import { call } from '@/data/api';
import { usePlanState } from '@/data/plan';
import { acceptProfile, refreshProfile } from '@/data/profile';
import { onSignInEnd } from '@/data/ending';

const openStore = () =>
  createLocalBilling({
    newId,
    async sendReceipt(receipt) {
      await acceptProfile(await call(planApi.redeem, { body: { receipt } }));
      return currentProfile().planState;
    },
    async fetchPlanState() {
      await refreshProfile();
      return currentProfile().planState;
    },
  });

let store = openStore();

// A receipt that is still unanswered must not go to whoever signs in next.
onSignInEnd(() => (store = openStore()));

/** The one place that names a store. An app store's `BillingService` would be given here. */
export function useBilling(): BillingService {
  const state = usePlanState();
  useEffect(() => store.setPlanState(state), [state]);
  return store;
}
