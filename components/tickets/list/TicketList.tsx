import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { ErrorState } from '@/components/ui/ErrorState';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { RefreshErrorBanner } from '@/components/ui/RefreshErrorBanner';
import { spacing } from '@/constants/theme';
import { getTicketTiming } from '@/domain/tickets/ticketDescriptions';
import type { TicketFilters } from '@/domain/tickets/ticketFilters';
import type { TicketListItem } from '@/domain/tickets/ticketViews';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useTicketList } from '@/hooks/tickets/useTicketList';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';
import { useNow } from '@/hooks/ui/useNow';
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
  const paddingBottom = useBottomPadding();
  const isOnline = useIsOnline();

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
    // Offline, the banner explains the failed request.
    if (isOnline && list.error) {
      return (
        <ErrorState
          title="Couldn’t load tickets"
          message={getErrorMessage(list.error)}
          onRetry={list.refresh}
        />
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
          {list.tickets.length > 0 && (
            <RefreshErrorBanner
              title="Couldn’t update the list"
              error={list.error}
              onRetry={list.refresh}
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
  header: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
