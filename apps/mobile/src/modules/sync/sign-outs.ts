import { createClient } from '@tandem/core/api/client';
import { isApiError } from '@tandem/core/api/errors';
import { signInApi } from '@tandem/core/api/sign-in';
import { retryingJob } from '@tandem/core/sync';
import { useEffect } from 'react';
import { type LocalImage, sendRequest } from '@/adapters/network/http';
import { onReconnectOrForeground } from '@/adapters/network/network';
import { storedSignOuts } from '@/adapters/storage/token';
import { onSignInEnd } from '@/data/ending';
import { clock } from './ports';

// A sign-out waits apart from an account's writes: it holds a secret, and goes with nobody signed in.

const waitingTokens = async () => (await storedSignOuts.read())?.split(' ') ?? [];

async function reviseTokens(revise: (tokens: string[]) => string[]) {
  const tokens = revise(await waitingTokens());
  await (tokens.length > 0 ? storedSignOuts.write(tokens.join(' ')) : storedSignOuts.remove());
}

async function endOnServer(token: string) {
  const client = createClient<LocalImage>((request) =>
    sendRequest({ ...request, headers: { Authorization: `Bearer ${token}` } }),
  );
  await client(signInApi.signOut).catch((error: unknown) => {
    if (!isApiError(error, 'signedOut', 'accountDeleted')) throw error;
  });
}

const delivery = retryingJob(async () => {
  for (const token of await waitingTokens()) {
    await endOnServer(token);
    await reviseTokens((tokens) => tokens.filter((other) => other !== token));
  }
}, clock);

onSignInEnd(async (_accountId, ending, token) => {
  if (ending !== 'signedOut') return;
  await reviseTokens((tokens) => [...tokens, token]);
  void delivery.run();
});

/** Tells the server of sign-outs that were made with no signal, whoever is signed in by now. */
export function useSignOutDelivery() {
  useEffect(() => {
    void delivery.run();
    return onReconnectOrForeground(() => void delivery.run());
  }, []);
}
