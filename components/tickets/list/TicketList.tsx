import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { Banner } from '@/components/ui/Banner';
import { ErrorState } from '@/components/ui/ErrorState';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { spacing } from '@/constants/theme';
import { getTicketTiming } from '@/domain/tickets/ticketDescriptions';
import type { TicketFilters } from '@/domain/tickets/ticketFilters';
import type { TicketListItem } from '@/domain/tickets/ticketViews';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useTicketList } from '@/hooks/tickets/useTicketList';
import { useNow } from '@/hooks/ui/useNow';
import { useTabBarInset } from '@/hooks/ui/useTabBarInset';
import { getErrorMessage } from '@/services/api/errors';

import { TicketListSkeleton } from './TicketListSkeleton';
import { TicketRow } from './TicketRow';

// By default the list anchors on its first row, which leaves a new ticket above the viewport.
const CONTENT_POSITION = { disabled: true };

interface TicketListProps {
  filters: TicketFilters;
  /** Scrolls with the rows, so that large text leaves room for them. */
  controls?: ReactNode;
  emptyState: ReactElement;
}

export function TicketList({ filters, controls, emptyState }: TicketListProps): ReactElement {
  const navigation = useNavigation();
  const list = useTicketList(filters);
  const nowMs = useNow();
  const paddingBottom = useTabBarInset();
  // Offline, the banner explains the failed request.
  const errorMessage = useIsOnline() && list.error ? getErrorMessage(list.error) : undefined;

  const listRef = useRef<FlashListRef<TicketListItem>>(null);
  const filtersKey = JSON.stringify(filters);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [filtersKey]);

  const openTicket = useCallback(
    (ticketId: string) => navigation.navigate('TicketDetail', { ticketId }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item }: { item: TicketListItem }) => (
      <TicketRow ticket={item} {...getTicketTiming(item, nowMs)} onOpen={openTicket} />
    ),
    [nowMs, openTicket],
  );

  function renderPlaceholder(): ReactElement {
    if (list.isLoading) {
      return <TicketListSkeleton rowCount={5} />;
    }
    if (errorMessage) {
      return (
        <ErrorState title="Couldn’t load tickets" message={errorMessage} onRetry={list.refresh} />
      );
    }
    return emptyState;
  }

  return (
    <FlashList
      ref={listRef}
      data={list.tickets}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      refreshControl={<PullToRefresh refreshing={list.isRefreshing} onRefresh={list.refresh} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncBanner />
          {!!errorMessage && list.tickets.length > 0 && (
            <Banner
              tone="error"
              title="Couldn’t update the list"
              message={errorMessage}
              action={{ label: 'Retry', onPress: list.refresh }}
            />
          )}
          {controls}
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={list.isLoadingMore ? <TicketListSkeleton rowCount={1} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
