import { type Client, createClient } from '@tandem/core/api/client';
import { ApiError, isApiError } from '@tandem/core/api/errors';
import { type LocalImage, sendRequest } from '@/adapters/network/http';
import { useAccount } from './account';
import { accountIdOf, endSignIn } from './ending';

const signedInAs = (token: string | null) => token && accountIdOf(token);

const client = createClient<LocalImage>((request) => {
  const { token } = useAccount.getState();
  const headers = token
    ? { ...request.headers, Authorization: `Bearer ${token}` }
    : request.headers;
  return sendRequest({ ...request, headers });
});

/** A call that never opens the paywall, for work that the user did not just ask for. */
export const callInBackground: Client<LocalImage> = async (endpoint, ...input) => {
  if (endpoint.access === 'public') return client(endpoint, ...input);

  const { token } = useAccount.getState();
  if (!token) throw new ApiError('signedOut');
  try {
    const result = await client(endpoint, ...input);
    // A late answer must not reach whoever signed in next.
    if (signedInAs(useAccount.getState().token) === signedInAs(token)) return result;
    throw new ApiError('signedOut');
  } catch (error) {
    if (isApiError(error, 'signedOut', 'accountDeleted') && useAccount.getState().token === token) {
      await endSignIn(error.code === 'accountDeleted' ? 'deleted' : 'expired');
    }
    throw error;
  }
};
