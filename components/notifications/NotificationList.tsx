import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { RefreshErrorBanner } from '@/components/ui/RefreshErrorBanner';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import { groupByDay, type NotificationListRow } from '@/domain/notifications';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useNotifications } from '@/hooks/notifications/useNotifications';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';
import { useManualRefresh } from '@/hooks/ui/useManualRefresh';
import { useNow } from '@/hooks/ui/useNow';
import { getErrorMessage } from '@/services/api/errors';
import type { Notification } from '@/types/models';

import { NotificationCard } from './NotificationCard';
import { NotificationListSkeleton } from './NotificationListSkeleton';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';

interface NotificationListProps {
  onOpen: (notification: Notification) => void;
  onShowTickets: () => void;
}

export function NotificationList({ onOpen, onShowTickets }: NotificationListProps): ReactElement {
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } =
    useNotifications();
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const paddingBottom = useBottomPadding();
  const { isRefreshing, refresh } = useManualRefresh(refetch);
  const listRef = useRef<FlashListRef<NotificationListRow>>(null);
  useScrollToTop(listRef);
  const rows = useMemo(
    () => groupByDay(data?.pages.flatMap((page) => page.items) ?? [], nowMs),
    [data, nowMs],
  );

  // During a refresh, `fetchNextPage` only awaits that refresh, so it needs a second call.
  function loadNextPage(): void {
    void fetchNextPage({ cancelRefetch: false }).then((result) => {
      if (result.isSuccess && result.data.pages.length === data?.pages.length) {
        void fetchNextPage({ cancelRefetch: false });
      }
    });
  }

  function renderRow({ item }: { item: NotificationListRow }): ReactElement {
    return item.type === 'day' ? (
      <SectionLabel style={styles.day}>{item.label}</SectionLabel>
    ) : (
      <NotificationCard
        notification={item.notification}
        timeLabel={item.timeLabel}
        onPress={onOpen}
      />
    );
  }

  function renderPlaceholder(): ReactElement {
    if (data) {
      return (
        <EmptyState
          icon="notifications-outline"
          title="No notifications yet"
          message="Updates to your tickets will appear here."
          action={{ label: 'View tickets', onPress: onShowTickets }}
        />
      );
    }
    return error ? (
      <ErrorState
        title="Couldn’t load notifications"
        message={getErrorMessage(error)}
        onRetry={refresh}
      />
    ) : (
      <NotificationListSkeleton />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      // The default would keep the old first row in view and hide a new notification above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      onEndReached={hasNextPage && !error ? loadNextPage : undefined}
      ListHeaderComponent={
        <View style={styles.notices}>
          <OfflineBanner message="Connect to get new notifications or mark all as read." />
          {data && (
            <RefreshErrorBanner
              title="Couldn’t update notifications"
              error={error}
              onRetry={refresh}
            />
          )}
          <NotificationPermissionNotice />
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        hasNextPage && isOnline ? (
          <Button
            variant="ghost"
            label="Show older"
            loading={isFetchingNextPage}
            onPress={loadNextPage}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  notices: { gap: spacing.sm, paddingTop: spacing.md },
  day: { paddingTop: spacing.md, paddingBottom: 10 },
});
