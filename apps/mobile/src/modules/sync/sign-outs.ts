import { createClient } from '@tandem/core/api/client';
import { startSync, storedAt, type SyncPorts } from '@tandem/core/sync';
import { sendRequest } from '@/adapters/network/http';
import { keychain } from '@/adapters/storage/keychain';
import { secret } from '@/adapters/storage/token';
import { accountIdOf, onSignInEnd } from '@/data/ending';
import { platformPorts } from './ports';

/** The outbox of nobody, which outlasts every sign-in. Its writes hold tokens, hence the keychain. */
const outbox = startSync({
  ...platformPorts('nobody'),
  stored: (key, upgrades) => storedAt(keychain, key, upgrades),
  client: createClient(sendRequest) as SyncPorts['client'],
});

const queueSignOut = (token: string) =>
  outbox.add({ kind: 'signOut', subjectId: accountIdOf(token), token });

onSignInEnd((_accountId, ending, token) => ending === 'signedOut' && queueSignOut(token));

/** Tells the server of sign-outs that were made with no signal, whoever is signed in by now. */
export async function sendSignOuts() {
  // An earlier release kept bare tokens.
  const bare = secret('sign-outs.v1');
  for (const token of (await bare.read())?.split(' ') ?? []) await queueSignOut(token);
  await bare.remove();
  await outbox.send();
}
