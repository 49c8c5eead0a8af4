import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import { useCachedPagedQuery } from '@/hooks/api/useCachedPagedQuery';
import { useDraftStorage } from '@/hooks/tickets/useDraftStorage';
import { fetchNotifications } from '@/services/api/notifications';
import { resendReadMarks } from '@/services/notifications/readMarks';
import type { NotificationPage } from '@/types/models';

export const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function useNotifications(): UseInfiniteQueryResult<InfiniteData<NotificationPage>> {
  const draftStorage = useDraftStorage();
  return useCachedPagedQuery({
    queryKey: NOTIFICATIONS_QUERY_KEY,
    async queryFn(api, cursor) {
      await resendReadMarks(api, draftStorage);
      return fetchNotifications(api, cursor);
    },
  });
}
