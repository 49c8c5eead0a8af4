import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import { fetchNotifications } from '@/services/api/notifications';
import type { NotificationPage } from '@/types/models';

import { useCachedPagedQuery } from './useCachedPagedQuery';

export const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function useNotifications(): UseInfiniteQueryResult<InfiniteData<NotificationPage>> {
  return useCachedPagedQuery({ queryKey: NOTIFICATIONS_QUERY_KEY, queryFn: fetchNotifications });
}
