import { forgetSharedFiles } from '@/adapters/files/files';
import { accountStorage } from '@/adapters/storage/storage';
import { storedToken } from '@/adapters/storage/token';
import { jwtDecode } from 'jwt-decode';
import { type Ending, useAccount } from './account';
import { queryClient } from './cache';

type CleanUp = (accountId: string, ending: Ending, token: string) => unknown;

const cleanUps = new Set<CleanUp>();

/** Lets a module drop what it holds for an account outside `accountStorage`. */
export function onSignInEnd(cleanUp: CleanUp) {
  cleanUps.add(cleanUp);
}

export function accountIdOf(token: string) {
  return jwtDecode<{ sub: string }>(token).sub;
}

/** Ends the sign-in on this device. Unsent work stays for the account unless it was deleted. */
export async function endSignIn(ending: Ending) {
  const { token } = useAccount.getState();
  if (!token) return;
  useAccount.setState({ status: 'signedOut', token: null, ending });
  queryClient.clear();

  // Another browser tab may have signed in since.
  if ((await storedToken.read()) === token) await storedToken.remove();

  const accountId = accountIdOf(token);
  const steps = [...cleanUps, forgetSharedFiles];
  await Promise.allSettled(steps.map(async (cleanUp) => cleanUp(accountId, ending, token)));
  await accountStorage(accountId, ending === 'deleted' ? '' : 'cache/').removeAll();
}
