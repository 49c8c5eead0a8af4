import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import type { TabScreenProps } from '@/app/navigation/routes';
import { NotificationList } from '@/components/notifications/NotificationList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useToast } from '@/contexts/ToastContext';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useMarkRead } from '@/hooks/notifications/useMarkRead';
import { useNotifications } from '@/hooks/notifications/useNotifications';
import { useUnreadCount } from '@/hooks/notifications/useUnreadCount';
import { getErrorMessage } from '@/services/api/errors';
import type { Notification } from '@/types/models';

export function NotificationsScreen({ navigation }: TabScreenProps<'Notifications'>): ReactElement {
  const { data, refetch } = useNotifications();
  const unreadCount = useUnreadCount();
  const { markRead, markAllRead } = useMarkRead();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const subtitle = unreadCount > 0 ? `${unreadCount} unread` : 'You’re all caught up';

  // A preference or a denied permission suppresses the push that would refresh the list.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const openNotification = useCallback(
    ({ id, ticketId, read }: Notification) => {
      if (!read) {
        markRead(id);
      }
      navigation.navigate('TicketDetail', { ticketId });
    },
    [markRead, navigation],
  );

  function handleMarkAllRead(): void {
    markAllRead().catch((error: unknown) =>
      showToast(`Not marked as read. ${getErrorMessage(error)}`, 'error'),
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Notifications"
        subtitle={data && subtitle}
        actions={
          unreadCount > 0 && (
            <IconButton
              variant="header"
              icon="checkmark-done"
              label="Mark all as read"
              disabled={!isOnline}
              onPress={handleMarkAllRead}
            />
          )
        }
      />
      <NotificationList
        onOpen={openNotification}
        onShowTickets={() => navigation.navigate('Tickets')}
      />
    </Screen>
  );
}
