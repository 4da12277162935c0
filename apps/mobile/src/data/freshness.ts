import { isChangedBy } from '@tandem/core/api/effects';
import type { Endpoint } from '@tandem/core/api/endpoint';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import { queryClient } from './cache';

// A query's key starts with its endpoint's path.

/** Fetches again what screens show from these endpoints, or from all when none is named. */
export function refresh(...endpoints: Endpoint[]) {
  const paths: unknown[] = endpoints.map(({ path }) => path);
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => paths.length === 0 || paths.includes(queryKey[0]),
  });
}

/** Fetches again what these writes can have changed, but for a query that holds their result. */
export function refreshAfter(writes: Endpoint[], isCurrent?: (key: QueryKey) => boolean) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      !isCurrent?.(queryKey) && writes.some((write) => isChangedBy(write, String(queryKey[0]))),
  });
}

/** Fetches the queries whose key starts so, when this screen opens and whenever it is returned to. */
export function useRefreshOnFocus(queryKey: QueryKey) {
  const navigation = use(NavigationContext);
  const refetch = useEffectEvent(() => {
    void queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
  });
  const hash = hashKey(queryKey);
  useEffect(() => {
    refetch();
    return navigation?.addListener('focus', () => refetch());
  }, [navigation, hash]);
}
