import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/client';

import { useApiClient } from './useApiClient';
import type { CachedQueryOptions } from './useCachedQuery';

interface CachedPagedQueryOptions<Page> extends CachedQueryOptions {
  queryFn: (api: ApiClient, cursor: string | undefined) => Promise<Page>;
}

/** Like `useCachedQuery`, for a list that the server pages by cursor. */
export function useCachedPagedQuery<Page extends { nextCursor?: string }>({
  queryFn,
  isPersisted = true,
  ...options
}: CachedPagedQueryOptions<Page>): UseInfiniteQueryResult<InfiniteData<Page>> {
  const api = useApiClient();
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => queryFn(api, pageParam || undefined),
    // JSON has no undefined, and page parameters are persisted.
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    gcTime: isPersisted ? Infinity : 0,
    meta: { isPersisted },
  });
}
