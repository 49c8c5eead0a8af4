import { useMemo } from 'react';

import { useUserSession } from '@/contexts/SessionContext';
import type { TicketFilters } from '@/domain/tickets/ticketFilters';
import { buildTicketList } from '@/domain/tickets/ticketList';
import type { TicketListItem } from '@/domain/tickets/ticketViews';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useOutboxItems } from '@/hooks/outbox/useOutboxItems';
import { SEARCH_DEBOUNCE_MS, useDebouncedValue } from '@/hooks/ui/useDebouncedValue';
import { useNow } from '@/hooks/ui/useNow';
import { useStableItems } from '@/hooks/ui/useStableItems';
import { useObservable } from '@/hooks/useObservable';

import { type TicketPaging, useTicketPages } from './useTicketPages';

interface TicketList extends TicketPaging {
  /** An unchanged row keeps its identity. */
  tickets: TicketListItem[];
  /** True while no row is known and the server has not answered. */
  isLoading: boolean;
}

/** Returns `filters` with the search text `q`, as an object that changes only with its values. */
function useMemoisedFilters(filters: TicketFilters, q: string | undefined): TicketFilters {
  const { scope, status, priority, category, assigneeId, unassigned, overdue } = filters;
  return useMemo(
    () => ({ scope, status, q, priority, category, assigneeId, unassigned, overdue }),
    [scope, status, q, priority, category, assigneeId, unassigned, overdue],
  );
}

/**
 * Lists tickets with the user's unsent changes applied. The cache is filtered at once, and the
 * server's pages replace that result when they arrive. Search requests are debounced.
 */
export function useTicketList(requestedFilters: TicketFilters): TicketList {
  const { ticketCache, userId, writeLog } = useUserSession().stores;
  const cachedTickets = useObservable(ticketCache.summaries);
  const entries = useOutboxItems();
  const isOnline = useIsOnline();
  const nowMs = useNow();

  const q = requestedFilters.q?.trim() || undefined;
  const debouncedQ = useDebouncedValue(q, SEARCH_DEBOUNCE_MS);
  const filters = useMemoisedFilters(requestedFilters, q);
  const { pages: loadedPages, ...paging } = useTicketPages(
    useMemoisedFilters(requestedFilters, debouncedQ),
  );
  const pages = q === debouncedQ ? loadedPages : undefined;
  const isServerReachable = isOnline && !paging.error;

  const rows = useMemo(() => {
    const serverRows = pages?.flatMap((page) => page.rows) ?? [];
    // The server's pages are complete, except for what the outbox has sent since.
    const additionalIds =
      pages?.[0] && isServerReachable
        ? writeLog.getTicketIdsSince(pages[0].writeOffset)
        : cachedTickets.keys();
    const sources = { cachedTickets, serverRows, additionalIds, entries };
    return buildTicketList(sources, filters, { userId, nowMs });
  }, [cachedTickets, entries, filters, isServerReachable, nowMs, pages, userId, writeLog]);

  const tickets = useStableItems(rows);
  return { ...paging, tickets, isLoading: tickets.length === 0 && !pages && isServerReachable };
}
