import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { onReconnectOrForeground } from '@/adapters/network/network';
import { useAccount } from '@/data/account';
import { refresh } from '@/data/api';
import { persisterFor } from '@/data/cache';
import { keepSignInFresh } from '@/data/sign-in';
import { useAlertSchedule } from '@/modules/alerts';
import { useDocumentUpkeep } from '@/modules/documents';
import { useShiftNotices } from '@/modules/shifts';
import { useLogbookSync } from '@/modules/sync';
import { ScreenStack } from './ScreenStack';

/** The guard in front of every screen that needs an account. */
export function SignedIn() {
  const profile = useAccount((account) => (account.status === 'signedIn' ? account.profile : null));
  if (!profile) return <Redirect href="/sign-in" />;
  if (profile.name === '') return <Redirect href="/onboarding" />;
  return (
    <>
      <BackgroundWork accountId={profile.id} />
      <ScreenStack />
    </>
  );
}

function BackgroundWork({ accountId }: { accountId: string }) {
  useLogbookSync();
  useDocumentUpkeep();
  useAlertSchedule();
  useShiftNotices();

  // With no signal these fail, and the next waking tries again.
  useEffect(() => {
    void Promise.allSettled([keepSignInFresh(), persisterFor(accountId).persisterGc()]);
    return onReconnectOrForeground(() => void Promise.allSettled([keepSignInFresh(), refresh()]));
  }, [accountId]);

  return null;
}
