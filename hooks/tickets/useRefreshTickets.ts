import { useCallback } from 'react';

import { useUserSession } from '@/contexts/SessionContext';
import { TICKETS_QUERY_KEY } from '@/services/tickets/TicketLoader';

/** Returns a function that reloads the mounted lists, the open ticket and the assignments. */
export function useRefreshTickets(): () => void {
  const { prefetcher, stores } = useUserSession();
  return useCallback(() => {
    void stores.queryClient.invalidateQueries({ queryKey: TICKETS_QUERY_KEY });
    prefetcher.refreshAssignments().catch(stores.reportError);
  }, [prefetcher, stores]);
}
