import { type Profile, profileApi } from '@tandem/core/api/profile';
import type { z } from 'zod';
import { accountStorage } from '@/adapters/storage/storage';
import { useAccount } from './account';
import { callInBackground } from './client';
import { refreshAfter } from './freshness';

interface KeptProfile {
  profile: Profile;
  clockOffsetMs: number;
}

export const keptProfile = (accountId: string) =>
  accountStorage<KeptProfile>(accountId, 'cache/profile');

/** The query that stands for the profile, so that it is refreshed as any answer is. */
export const PROFILE_QUERY = [profileApi.get.path];

/** Takes in a profile that the server has just sent. */
export async function acceptProfile(profile: Profile) {
  const kept = { profile, clockOffsetMs: Date.parse(profile.serverTime) - Date.now() };
  useAccount.setState({ ...kept, status: 'signedIn', ending: null });
  // On a full phone the app still works; it only cannot start offline.
  await Promise.allSettled([keptProfile(profile.id).write(kept)]);
}

export async function refreshProfile() {
  await acceptProfile(await callInBackground(profileApi.get));
}

export async function updateProfile(body: z.input<typeof profileApi.update.body>) {
  await acceptProfile(await callInBackground(profileApi.update, { body }));
  // This also drops a read that was under way, which would bring the old profile back.
  void refreshAfter([profileApi.update]);
}
