import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { TicketAttachments } from '@/components/attachments/TicketAttachments';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/domain/labels';
import { getPermittedActions, type TicketAction } from '@/domain/tickets/ticketActions';
import type { EventView, TicketView } from '@/domain/tickets/ticketViews';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';
import { useNow } from '@/hooks/ui/useNow';

import { TicketNotices } from './TicketNotices';
import { TicketRecord } from './TicketRecord';
import { TicketSkeleton } from './TicketSkeleton';
import { TicketSummaryCard } from './TicketSummaryCard';
import { TimelineEvent } from './TimelineEvent';

/** Earlier events start collapsed, so that the latest are a short scroll away. */
const INITIAL_EVENT_COUNT = 15;

// By default the list anchors on its first event, which leaves expanded events out of view.
const CONTENT_POSITION = { disabled: true };

export type TicketContentRef = FlashListRef<EventView>;

interface TicketContentProps {
  ticket: TicketView;
  /** The last failure to fetch the ticket. */
  error: Error | null;
  isRefreshing: boolean;
  onRefresh: () => void;
  onAction: (action: TicketAction) => void;
  ref: Ref<TicketContentRef>;
}

/** Memoised, so that opening a sheet does not render the ticket again. */
export const TicketContent = memo(function TicketContent({
  ticket,
  error,
  isRefreshing,
  onRefresh,
  onAction,
  ref,
}: TicketContentProps): ReactElement {
  const nowMs = useNow();
  const bottomInset = useBottomPadding();
  const isOnline = useIsOnline();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedCount = isExpanded ? 0 : Math.max(ticket.events.length - INITIAL_EVENT_COUNT, 0);
  const isLoading = ticket.isPartial && isOnline && !error;
  const permittedActions = getPermittedActions(ticket, useCurrentUser());
  const canContribute = permittedActions.includes('comment');
  const lastEventId = ticket.events.at(-1)?.id;

  const header = (
    <View style={styles.header}>
      <TicketNotices ticket={ticket} error={error} onRetry={onRefresh} />
      <TicketSummaryCard
        ticket={ticket}
        nowMs={nowMs}
        permittedActions={permittedActions}
        onAction={onAction}
      />
      <TicketAttachments
        ticketId={ticket.id}
        attachments={ticket.attachments}
        canAdd={canContribute}
      />
      {isLoading ? <TicketSkeleton /> : <SectionLabel>Timeline</SectionLabel>}
      {ticket.isPartial && !isLoading && (
        <Banner
          tone="info"
          icon="cloud-download"
          message="The description, photos and earlier updates aren’t on this phone yet."
        />
      )}
      {collapsedCount > 0 && (
        <Button
          variant="outline"
          size="small"
          label={`Show ${formatCount(collapsedCount, 'earlier update')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );

  return (
    <FlashList
      ref={ref}
      tabIndex={0}
      data={ticket.events.slice(collapsedCount)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <TimelineEvent event={item} isLast={item.id === lastEventId} nowMs={nowMs} />
      )}
      maintainVisibleContentPosition={CONTENT_POSITION}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: canContribute ? spacing.lg : bottomInset,
      }}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />}
      ListHeaderComponent={header}
      ListFooterComponent={ticket.isPartial ? null : <TicketRecord ticket={ticket} nowMs={nowMs} />}
    />
  );
});

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingVertical: spacing.md } });
