import type { Profile } from '@tandem/core/api/profile';
import { create } from 'zustand';

interface Account {
  status: 'starting' | 'signedOut' | 'signedIn';
  token: string | null;
  /** Outlasts the sign-in, so that screens on their way out can still read it. */
  profile: Profile | null;
  /** What to add to the phone's clock to get the server's. */
  clockOffsetMs: number;
  /** Why the last sign-in ended, for the Sign-in screen to say. */
  ending: Ending | null;
}

/** `expired` is the server's doing, by a 401; the others are the user's, on any device. */
export type Ending = 'signedOut' | 'expired' | 'deleted';

export const useAccount = create<Account>(() => ({
  status: 'starting',
  token: null,
  profile: null,
  clockOffsetMs: 0,
  ending: null,
}));

function profileOf({ profile }: Account) {
  if (!profile) throw new Error('Nobody is signed in');
  return profile;
}

/** For screens behind the sign-in guard. */
export const useProfile = () => useAccount(profileOf);

export const currentProfile = () => profileOf(useAccount.getState());
