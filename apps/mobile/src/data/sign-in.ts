import { isApiError } from '@tandem/core/api/errors';
import { signInApi } from '@tandem/core/api/sign-in';
import { DAY_MS } from '@tandem/core/dates';
import { jwtDecode } from 'jwt-decode';
import type { z } from 'zod';
import { storedToken } from '@/adapters/storage/token';
import { useAccount } from './account';
import { callInBackground } from './client';
import { now } from './clock';
import { accountIdOf, endSignIn } from './ending';
import { keptProfile, refreshProfile } from './profile';

const RENEW_WHEN_LEFT_MS = 28 * DAY_MS;

async function keepToken(token: string) {
  await storedToken.write(token);
  useAccount.setState({ token });
}

/** Opens from what is on the device when it can, so that the app starts with no signal. */
export async function restoreSignIn() {
  const token = await storedToken.read();
  if (!token) return useAccount.setState({ status: 'signedOut' });

  const kept = await keptProfile(accountIdOf(token)).read();
  if (kept) return useAccount.setState({ ...kept, token, status: 'signedIn' });

  useAccount.setState({ token });
  await refreshProfile().catch((error: unknown) => {
    if (!isApiError(error, 'signedOut', 'accountDeleted')) throw error;
  });
}

export async function signIn(proof: z.input<typeof signInApi.verify.body>) {
  const { jwt } = await callInBackground(signInApi.verify, { body: proof });
  if (useAccount.getState().status === 'signedIn') await signOut();
  await keepToken(jwt);
  // The proof is spent, so from here a lost connection is retried as a start-up is.
  await refreshProfile().catch(() => useAccount.setState({ status: 'starting' }));
}

/** Fetches the profile and renews an ageing token. Only the server ever says that one has expired. */
export async function keepSignInFresh() {
  await refreshProfile();
  const { token } = useAccount.getState();
  if (!token) return;
  const expiresAt = jwtDecode<{ exp: number }>(token).exp * 1000;
  if (expiresAt - now().getTime() > RENEW_WHEN_LEFT_MS) return;
  await keepToken((await callInBackground(signInApi.renew)).jwt);
}

/** Works with no signal too: the outbox ends the token on the server once it can. */
export const signOut = () => endSignIn('signedOut');
