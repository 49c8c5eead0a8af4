import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/client';

import { useApiClient } from './useApiClient';

export interface CachedQueryOptions {
  queryKey: QueryKey;
  enabled?: boolean;
  staleTime?: number;
  /** Defaults to true. Must be false if `queryKey` has unbounded values, such as search text. */
  isPersisted?: boolean;
}

/** Runs a query whose data stays readable offline and after a restart, until the session ends. */
export function useCachedQuery<Data>({
  queryFn,
  isPersisted = true,
  ...options
}: CachedQueryOptions & { queryFn: (api: ApiClient) => Promise<Data> }): UseQueryResult<Data> {
  const api = useApiClient();
  return useQuery({
    ...options,
    queryFn: () => queryFn(api),
    gcTime: isPersisted ? Infinity : 0,
    meta: { isPersisted },
  });
}
