import type { Client } from '@tandem/core/api/client';
import { ApiError } from '@tandem/core/api/errors';
import type { SyncPorts } from '@tandem/core/sync';
import { ExplainedError } from '@/adapters/explained-error';
import { newId } from '@/adapters/system/ids';
import { accountStorage, accountStorageNames } from '@/adapters/storage/storage';
import { inOneTabAtATime } from '@/adapters/storage/tabs';
import { useAccount } from '@/data/account';
import { callInBackground } from '@/data/client';
import { now } from '@/data/clock';
import { accountIdOf } from '@/data/ending';

const ANY_VERSION = 0;

function clientOf(accountId: string): Client {
  return async (endpoint, ...input) => {
    const { token } = useAccount.getState();
    if (!token || accountIdOf(token) !== accountId) throw new ApiError('signedOut');
    return (callInBackground as Client)(endpoint, ...input);
  };
}

function explainFullStorage(): never {
  throw new ExplainedError('Not saved: this device has no storage left. Free some and try again');
}

export function portsOf(accountId: string): SyncPorts {
  return {
    newId,
    client: clientOf(accountId),
    exclusively: (work) => inOneTabAtATime(`sync/${accountId}`, work),
    storage: {
      names: (prefix) => accountStorageNames(accountId, prefix),
      read: <Value>(name: string, version: number) =>
        accountStorage<Value>(accountId, name, version).read(),
      write: (name, version, value) =>
        accountStorage(accountId, name, version).write(value).catch(explainFullStorage),
      remove: (name) => accountStorage(accountId, name, ANY_VERSION).remove(),
    },
    clock: {
      now,
      after(milliseconds, work) {
        const timer = setTimeout(work, milliseconds);
        return () => clearTimeout(timer);
      },
    },
  };
}
