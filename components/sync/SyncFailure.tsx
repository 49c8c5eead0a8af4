import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import { SYNC_STATE_LABELS } from '@/domain/outbox/outboxDescriptions';
import type { SyncState } from '@/domain/outbox/outboxItem';
import { useOutboxActions } from '@/hooks/outbox/useOutboxActions';
import { useSaveErrorHandler } from '@/hooks/outbox/useSaveErrorHandler';

interface SyncFailureProps {
  ticketId: string;
  state: SyncState;
}

/** Offers Retry after a transient failure. A refusal leads to its reason in Pending changes. */
export function SyncFailure({ ticketId, state }: SyncFailureProps): ReactElement {
  const navigation = useNavigation();
  const { retryTicket } = useOutboxActions();
  const handleSaveError = useSaveErrorHandler();
  const action =
    state === 'failed'
      ? { label: 'Retry', onPress: () => retryTicket(ticketId).catch(handleSaveError) }
      : { label: 'Review', onPress: () => navigation.navigate('PendingChanges') };

  return (
    <View style={styles.row}>
      <View style={styles.message}>
        <Icon name="alert-circle" color="error" size={18} />
        <AppText variant="caption" weight="medium" color="error">
          {SYNC_STATE_LABELS[state]}. Still saved here.
        </AppText>
      </View>
      <Button variant="outline" size="small" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  message: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
