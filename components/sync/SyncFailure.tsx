import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import { SYNC_STATE_LABELS } from '@/domain/outbox/outboxDescriptions';
import type { SyncState } from '@/domain/outbox/outboxItem';

import { useRecoveryAction } from './useRecoveryAction';

interface SyncFailureProps {
  ticketId: string;
  state: SyncState;
}

export function SyncFailure({ ticketId, state }: SyncFailureProps): ReactElement {
  const action = useRecoveryAction(ticketId, state);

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
