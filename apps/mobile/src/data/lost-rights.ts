import { type Operator, operatorsApi } from '@tandem/core/api/operators';
import { profileApi } from '@tandem/core/api/profile';
import { useEffect } from 'react';
import { accountStorage } from '@/adapters/storage/storage';
import { useProfile } from './account';
import { persisterFor, queryClient } from './cache';
import { useApi } from './queries';

const STILL_TRUE: unknown[] = [operatorsApi.list.path, profileApi.get.path];

const rightsIn = (operators: Operator[]) =>
  operators.flatMap(({ id, role }) => (role === 'admin' ? [id, `${id}/admin`] : [id]));

async function eraseIfAnyLost(accountId: string, rights: string[]) {
  const known = accountStorage<string[]>(accountId, 'cache/rights');
  if ((await known.read())?.some((right) => !rights.includes(right))) {
    // Any answer may hold something of that company, and all of them can be fetched again.
    const persister = persisterFor(accountId);
    await persister.removeQueries();
    void queryClient.resetQueries({
      predicate: ({ queryKey }) => !STILL_TRUE.includes(queryKey[0]),
    });
    await persister.persistQueryByKey([operatorsApi.list.path, {}], queryClient);
  }
  await known.write(rights);
}

/** Erases a company's data from the device once the user has left it, or no longer runs it. */
export function useErasureOfLostRights() {
  const { id } = useProfile();
  const operators = useApi(operatorsApi.list, {}, { persist: true }).data?.items;
  useEffect(() => {
    if (operators) void Promise.allSettled([eraseIfAnyLost(id, rightsIn(operators))]);
  }, [id, operators]);
}
