import type { CallArguments, CallInput, CallResult } from '@tandem/core/api/client';
import type { Endpoint, Page } from '@tandem/core/api/endpoint';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { LocalImage } from '@/adapters/network/http';
import { useProfile } from './account';
import { persisterFor, queryClient } from './cache';
import { callInBackground } from './client';
import { useRefreshOnFocus } from './freshness';

interface QueryOptions {
  /** Keeps the answer on the device, to show at once and with no signal. */
  persist?: boolean;
  enabled?: boolean;
  /** Shows the last answer while one for other input loads, as when a filter changes. */
  keepPrevious?: boolean;
  refetchInterval?: number;
}

function useSharedOptions({ persist, enabled, keepPrevious, refetchInterval }: QueryOptions) {
  const { id } = useProfile();
  return {
    enabled,
    refetchInterval,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    persister: persist ? persisterFor(id).persisterFn : undefined,
  };
}

const keyOf = ({ path }: Endpoint, input: object) => [path, input];

function read<E extends Endpoint>(endpoint: E, input: object) {
  return callInBackground(endpoint, ...([input] as unknown as CallArguments<E, LocalImage>));
}

/** Reads from the API. Hand the result to `Loaded`. */
export function useApi<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  options: QueryOptions = {},
) {
  const queryKey = keyOf(endpoint, input);
  const answer = useQuery<CallResult<E>>({
    ...(useSharedOptions(options) as object),
    queryKey,
    queryFn: () => read(endpoint, input),
  });
  useRefreshOnFocus(queryKey);
  return answer;
}

/** Gives a read the answer that a write has just brought. */
export function showAnswer<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  answer: CallResult<E>,
) {
  queryClient.setQueryData(keyOf(endpoint, input), answer);
}

type ItemOf<E extends Endpoint> = CallResult<E> extends Page<infer Item> ? Item : never;

/** Reads a paged list. `data` holds the items so far, and `loadMore` suits `onEndReached`. */
export function usePagedApi<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  options: QueryOptions = {},
) {
  const { query } = input as { query?: object };
  const queryKey = [...keyOf(endpoint, input), 'pages'];
  const pages = useInfiniteQuery({
    ...(useSharedOptions(options) as object),
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      read(endpoint, { ...input, query: { ...query, cursor } }) as Promise<Page<ItemOf<E>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  useRefreshOnFocus(queryKey);
  const data = useMemo(() => pages.data?.pages.flatMap((page) => page.items), [pages.data]);

  return {
    data,
    error: pages.error,
    refetch: pages.refetch,
    hasMore: pages.hasNextPage,
    loadingMore: pages.isFetchingNextPage,
    loadMore: () => {
      if (pages.hasNextPage) void pages.fetchNextPage({ cancelRefetch: false });
    },
  };
}
