import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { applyReadMarks } from '@/domain/notifications';
import { useApiClient } from '@/hooks/api/useApiClient';
import { useDraftStorage } from '@/hooks/tickets/useDraftStorage';
import { useServices } from '@/hooks/useServices';
import { markNotificationsRead } from '@/services/api/notifications';
import { sendReadMarks } from '@/services/notifications/readMarks';
import type { NotificationPage } from '@/types/models';

import { NOTIFICATIONS_QUERY_KEY as queryKey } from './useNotifications';

type NotificationPages = InfiniteData<NotificationPage>;

interface MarkReadActions {
  /** Shows at once, and works offline. */
  markRead: (notificationId: string) => void;
  /** Fetches first, because a push can be newer than the cached list. */
  markTicketRead: (ticketId: string) => void;
  /** Needs a connection: a delayed request would also mark notifications that arrived later. */
  markAllRead: () => Promise<void>;
}

export function useMarkRead(): MarkReadActions {
  const api = useApiClient();
  const draftStorage = useDraftStorage();
  const queryClient = useQueryClient();
  const { reportError } = useServices().crashReporter;

  return useMemo(() => {
    function updateCache(notificationIds: string[] | undefined): void {
      queryClient.setQueryData<NotificationPages>(
        queryKey,
        (data) => data && { ...data, pages: applyReadMarks(data.pages, notificationIds) },
      );
    }

    /** Restarts a fetch in progress, whose response may predate a mark. */
    async function restartFetch(): Promise<void> {
      await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
    }

    async function markIdsRead(notificationIds: string[]): Promise<void> {
      updateCache(notificationIds);
      await sendReadMarks(api, draftStorage, notificationIds);
      // A fetch that completed during the request has replaced the first update.
      updateCache(notificationIds);
      await restartFetch();
    }

    async function markTicketRead(ticketId: string): Promise<void> {
      await queryClient.refetchQueries({ queryKey });
      const unreadIds = (queryClient.getQueryData<NotificationPages>(queryKey)?.pages ?? [])
        .flatMap((page) => page.items)
        .filter((item) => item.ticketId === ticketId && !item.read)
        .map((item) => item.id);
      if (unreadIds.length > 0) {
        await markIdsRead(unreadIds);
      }
    }

    return {
      markRead: (notificationId) => void markIdsRead([notificationId]).catch(reportError),
      markTicketRead: (ticketId) => void markTicketRead(ticketId).catch(reportError),
      async markAllRead() {
        await markNotificationsRead(api, undefined);
        updateCache(undefined);
        await restartFetch();
      },
    };
  }, [api, draftStorage, queryClient, reportError]);
}
