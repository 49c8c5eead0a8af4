import { type InfiniteData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useUserSession } from '@/contexts/SessionContext';
import type { TicketFilters } from '@/domain/tickets/ticketFilters';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { type ManualRefresh, useManualRefresh } from '@/hooks/ui/useManualRefresh';
import {
  type PagePosition,
  TICKET_LISTS_QUERY_KEY,
  type TicketListPage,
} from '@/services/tickets/TicketLoader';

const FIRST_PAGE: PagePosition = {};
const JOIN_ACTIVE_FETCH = { cancelRefetch: false };

export interface TicketPaging extends ManualRefresh {
  error: Error | null;
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Never rejects. */
  loadMore: () => Promise<void>;
}

/** Loads the server's pages for `filters`, which must be memoised. */
export function useTicketPages(
  filters: TicketFilters,
): TicketPaging & { pages?: TicketListPage[] } {
  const { loader, prefetcher, sender, stores } = useUserSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const queryKey = useMemo(() => [...TICKET_LISTS_QUERY_KEY, filters], [filters]);

  const { data, error, fetchNextPage, hasNextPage, isFetching, isFetchingNextPage, refetch } =
    useInfiniteQuery({
      queryKey,
      async queryFn({ pageParam }) {
        const page = await loader.loadPage(filters, pageParam);
        prefetcher.prefetchChangedTickets().catch(stores.reportError);
        return page;
      },
      initialPageParam: FIRST_PAGE,
      getNextPageParam: (page) => page.nextPosition,
      // The ticket cache supplies the first render, and retained pages would all be refetched.
      gcTime: 0,
    });

  const hasMore = hasNextPage && isOnline;
  const isReloading = isFetching && !isFetchingNextPage;
  const loadMore = useCallback(async () => {
    // A list reports its end only once, and its cached rows can end before the server has answered.
    const loaded = isReloading ? (await refetch(JOIN_ACTIVE_FETCH)).data : data;
    if (isOnline && loaded?.pages.at(-1)?.nextPosition) {
      await fetchNextPage(JOIN_ACTIVE_FETCH);
    }
  }, [data, fetchNextPage, isOnline, isReloading, refetch]);

  const reloadFirstPage = useCallback(() => {
    void sender.flush();
    queryClient.setQueryData<InfiniteData<TicketListPage>>(queryKey, (loaded) =>
      loaded && loaded.pages.length > 1
        ? { pages: loaded.pages.slice(0, 1), pageParams: [FIRST_PAGE] }
        : undefined,
    );
    return refetch();
  }, [queryClient, queryKey, refetch, sender]);

  return {
    ...useManualRefresh(reloadFirstPage),
    pages: data?.pages,
    error,
    hasMore,
    isLoadingMore: isFetchingNextPage,
    loadMore,
  };
}
