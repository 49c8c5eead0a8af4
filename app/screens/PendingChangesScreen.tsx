import { CommonActions, type NavigationState } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { PendingChangeCard } from '@/components/sync/PendingChangeCard';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/domain/labels';
import { describeDiscard } from '@/domain/outbox/outboxDescriptions';
import { getActionDraftKey } from '@/domain/tickets/actionDraft';
import { getDraftKey } from '@/domain/tickets/ticketDraft';
import { useOutboxActions } from '@/hooks/outbox/useOutboxActions';
import { useOutboxItems } from '@/hooks/outbox/useOutboxItems';
import { useSaveErrorHandler } from '@/hooks/outbox/useSaveErrorHandler';
import { useDraftStorage } from '@/hooks/tickets/useDraftStorage';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';
import { useNow } from '@/hooks/ui/useNow';

/** Keeps Back from returning to a discarded ticket. */
function removeTicketDetail(state: NavigationState, ticketId: string): CommonActions.Action {
  const routes = state.routes.filter(
    ({ params = {} }) => !('ticketId' in params) || params.ticketId !== ticketId,
  );
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

export function PendingChangesScreen({
  navigation,
}: RootScreenProps<'PendingChanges'>): ReactElement {
  const entries = useOutboxItems();
  const { retryItem, discardItem } = useOutboxActions();
  const draftStorage = useDraftStorage();
  const handleSaveError = useSaveErrorHandler();
  const nowMs = useNow();
  const paddingBottom = useBottomPadding();
  const [discardedId, setDiscardedId] = useState<string>();
  // Derived, so that the confirmation closes if the entry is sent in the meantime.
  const entryToDiscard = entries.find(({ id }) => id === discardedId);

  // The entry that creates a ticket has the ticket's ID.
  async function discardEntry(entryId: string): Promise<void> {
    setDiscardedId(undefined);
    await discardItem(entryId);
    await draftStorage.remove(getDraftKey(entryId));
    await draftStorage.remove(getActionDraftKey(entryId));
    navigation.dispatch((state) => removeTicketDetail(state, entryId));
  }

  return (
    <Screen>
      <ScreenHeader
        title="Pending changes"
        subtitle={
          entries.length > 0 ? `${formatCount(entries.length, 'change')} on this phone` : undefined
        }
        onBack={navigation.goBack}
      />
      {entries.length === 0 ? (
        <ScrollView contentContainerStyle={[styles.emptyContent, { paddingBottom }]}>
          <EmptyState
            icon="cloud-done-outline"
            color="success"
            title="Nothing is waiting to send"
            message="Changes you make without signal wait here until you’re back."
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        </ScrollView>
      ) : (
        <FlashList
          data={entries}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ ...styles.content, paddingBottom }}
          ListHeaderComponent={<OfflineBanner message="We’ll try again as soon as you’re back." />}
          ListHeaderComponentStyle={styles.banner}
          renderItem={({ item }) => (
            <PendingChangeCard
              entry={item}
              nowMs={nowMs}
              onRetry={() => retryItem(item.id).catch(handleSaveError)}
              onEdit={() => navigation.navigate('TicketForm', { rejectedTicketId: item.ticketId })}
              onOpenTicket={() => navigation.navigate('TicketDetail', { ticketId: item.ticketId })}
              onDiscard={() => setDiscardedId(item.id)}
            />
          )}
        />
      )}
      {entryToDiscard && (
        <ConfirmSheet
          visible
          destructive
          title="Discard this change?"
          message={describeDiscard(entryToDiscard)}
          confirmLabel="Discard"
          cancelLabel="Keep"
          onConfirm={() => discardEntry(entryToDiscard.id).catch(handleSaveError)}
          onClose={() => setDiscardedId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  emptyContent: { flexGrow: 1 },
  banner: { paddingVertical: spacing.sm },
});
