import { useUserSession } from '@/contexts/SessionContext';
import { useObservableSelector } from '@/hooks/useObservable';

/** Reads the cache, which every sync fills with the user's active assignments. */
export function useHasAssignedTickets(): boolean {
  const { ticketCache, userId } = useUserSession().stores;
  return useObservableSelector(ticketCache.summaries, (summaries) =>
    [...summaries.values()].some(
      ({ assignee, status }) => assignee?.id === userId && status !== 'closed',
    ),
  );
}
