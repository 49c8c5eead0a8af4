import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useUserSession } from '@/contexts/SessionContext';
import { applyPendingChanges } from '@/domain/outbox/pendingChanges';
import { expandSummary, mergeNewerSummary, type TicketView } from '@/domain/tickets/ticketViews';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useIsForeground } from '@/hooks/device/useIsForeground';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useOutboxItems } from '@/hooks/outbox/useOutboxItems';
import { useManualRefresh, type ManualRefresh } from '@/hooks/ui/useManualRefresh';
import { useStableItems } from '@/hooks/ui/useStableItems';
import { useObservableSelector } from '@/hooks/useObservable';
import { TICKET_DETAILS_QUERY_KEY } from '@/services/tickets/TicketLoader';

const POLL_INTERVAL_MS = 10_000;

interface TicketResult extends ManualRefresh {
  /** Has `isPartial` set while only the list row is cached. */
  ticket?: TicketView;
  /** The ticket is absent, or no longer visible to the user. */
  isUnavailable: boolean;
  error: Error | null;
}

/** Returns a ticket with the user's unsent changes applied, and polls it while it is visible. */
export function useTicket(ticketId: string): TicketResult {
  const { loader, stores } = useUserSession();
  const user = useCurrentUser();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { details, summaries } = stores.ticketCache;
  const detail = useObservableSelector(details, (byId) => byId.get(ticketId)?.ticket);
  const row = useObservableSelector(summaries, (byId) => byId.get(ticketId));
  const entries = useStableItems(useOutboxItems().filter((entry) => entry.ticketId === ticketId));
  const isOnServer = row !== undefined || !entries.some(({ op }) => op === 'createTicket');

  // The loader writes the ticket to the cache, so the query holds only whether it exists.
  const {
    data: isAvailable,
    error,
    refetch,
  } = useQuery({
    queryKey: [...TICKET_DETAILS_QUERY_KEY, ticketId],
    queryFn: async () => !isOnServer || (await loader.loadTicket(ticketId)) !== undefined,
    // The usual result, whose arrival then causes no render.
    initialData: true,
    enabled: isOnServer && isFocused,
    refetchInterval: isForeground && isOnline ? POLL_INTERVAL_MS : false,
    gcTime: 0,
  });

  const ticket = useMemo(() => {
    const fullTicket = applyPendingChanges(detail && mergeNewerSummary(detail, row), entries, user);
    if (fullTicket || !row || !isAvailable) {
      return fullTicket;
    }
    const partialTicket = applyPendingChanges(expandSummary(row, user), entries, user);
    return partialTicket && { ...partialTicket, isPartial: true };
  }, [detail, entries, isAvailable, row, user]);
  const isUnavailable = !ticket && !isAvailable;

  return { ...useManualRefresh(refetch), ticket, isUnavailable, error };
}
