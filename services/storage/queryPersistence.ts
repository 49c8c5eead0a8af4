import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { KeyValueStore } from './KeyValueStore';

/** React Query refetches every restored page, so this also limits the requests after a start. */
const MAX_STORED_PAGE_COUNT = 4;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPageCount(data: unknown): unknown {
  if (!isPagedData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

/** Loads the stored queries as stale data, so that each is refetched when a screen uses it. */
export async function restoreQueries(
  queryClient: QueryClient,
  store: KeyValueStore,
): Promise<void> {
  for (const { queryKey, data } of await store.readAll<StoredQuery>()) {
    queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  }
}

/** Stores the new data of each query with `meta.isPersisted`. Returns the unsubscriber. */
export function persistQueries(
  queryClient: QueryClient,
  store: KeyValueStore,
  reportError: (error: unknown) => void,
): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const { meta, queryHash, queryKey, state } = event.query;
    if (event.type === 'updated' && event.action.type === 'success' && meta?.isPersisted) {
      const storedQuery: StoredQuery = { queryKey, data: limitPageCount(state.data) };
      store.write(queryHash, storedQuery).catch(reportError);
    }
  });
}
