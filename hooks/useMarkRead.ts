import { type InfiniteData, useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { applyReadMarks } from '@/domain/notifications';
import { markNotificationsRead } from '@/services/api/notifications';
import type { NotificationPage } from '@/types/models';

import { useApiClient } from './useApiClient';
import { NOTIFICATIONS_QUERY_KEY as queryKey } from './useNotifications';

type NotificationPages = InfiniteData<NotificationPage>;

interface MarkReadActions {
  markRead: (notificationId: string) => void;
  markAllRead: (onError: (error: Error) => void) => void;
  /** Fetches first, because a push can be newer than the cached list. */
  markTicketRead: (ticketId: string) => Promise<void>;
}

/** Each mark shows at once. Offline, its request waits for a connection while the app runs. */
export function useMarkRead(): MarkReadActions {
  const api = useApiClient();
  const queryClient = useQueryClient();

  const { mutate } = useMutation({
    networkMode: 'online',
    mutationFn: (notificationIds: string[] | undefined) =>
      markNotificationsRead(api, notificationIds),
    async onMutate(notificationIds) {
      await queryClient.cancelQueries({ queryKey });
      const previous = queryClient.getQueryData<NotificationPages>(queryKey);
      if (previous) {
        const pages = applyReadMarks(previous.pages, notificationIds);
        queryClient.setQueryData(queryKey, { ...previous, pages });
      }
      return previous;
    },
    onError(_error, _notificationIds, previous) {
      queryClient.setQueryData(queryKey, previous);
      void queryClient.invalidateQueries({ queryKey });
    },
  });

  return useMemo(
    () => ({
      markRead: (notificationId) => mutate([notificationId]),
      markAllRead: (onError) => mutate(undefined, { onError }),
      async markTicketRead(ticketId) {
        await queryClient.invalidateQueries({ queryKey });
        const unreadIds = (queryClient.getQueryData<NotificationPages>(queryKey)?.pages ?? [])
          .flatMap((page) => page.items)
          .filter((item) => item.ticketId === ticketId && !item.read)
          .map((item) => item.id);
        if (unreadIds.length > 0) {
          mutate(unreadIds);
        }
      },
    }),
    [mutate, queryClient],
  );
}
