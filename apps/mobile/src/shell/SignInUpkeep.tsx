import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onReconnectOrForeground } from '@/adapters/network/network';
import { useAccount } from '@/data/account';
import { refresh } from '@/data/freshness';
import { PROFILE_QUERY } from '@/data/profile';
import { keepSignInFresh } from '@/data/sign-in';
import { sendSignOuts } from '@/modules/sync';

/** Keeps the profile and the token fresh on every screen, Onboarding included. */
export function SignInUpkeep() {
  const accountId = useAccount(({ status, profile }) => status === 'signedIn' && profile?.id);
  useQuery({
    queryKey: [...PROFILE_QUERY, accountId],
    queryFn: () => keepSignInFresh().then(() => null),
    enabled: Boolean(accountId),
  });

  // With no signal these fail, and the next waking tries again.
  useEffect(() => {
    void Promise.allSettled([sendSignOuts()]);
    return onReconnectOrForeground(() => void Promise.allSettled([sendSignOuts(), refresh()]));
  }, []);
  return null;
}
