import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { askToKeepStorage } from '@/adapters/system/home-screen';
import { useAccount } from '@/data/account';
import { persisterFor } from '@/data/cache';
import { useErasureOfLostRights } from '@/data/lost-rights';
import { useAlertSchedule } from '@/modules/alerts';
import { useDocumentUpkeep } from '@/modules/documents';
import { useShiftNotices } from '@/modules/shifts';
import { useLogbookSync, useSyncState } from '@/modules/sync';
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
  useErasureOfLostRights();
  useEffect(askToKeepStorage, []);

  // An upgrade of the device's copy reads old answers, so they are cleared only after it.
  const loaded = useSyncState((state) => state.loaded);
  useEffect(() => {
    if (loaded) void Promise.allSettled([persisterFor(accountId).persisterGc()]);
  }, [accountId, loaded]);

  return null;
}
