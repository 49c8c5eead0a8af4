import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/theme';
import { useToast } from '@/contexts/ToastContext';
import { formatDate } from '@/domain/timeFormats';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';
import type { DeletionRequest } from '@/types/models';

export function PendingDeletionNotice({ request }: { request: DeletionRequest }): ReactElement {
  const { cancelDeletion } = useAccountActions();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const cancellation = useMutation({
    mutationFn: () => cancelDeletion(request.id),
    onSuccess: () => showToast('Deletion cancelled'),
    onError: (error) => showToast(`Not cancelled. ${getErrorMessage(error)}`, 'error'),
  });
  const deletionDate = formatDate(request.scheduledAt, request.requestedAt);

  return (
    <View>
      <ListRow
        title="Deletion request pending"
        subtitle={`Your data will be erased on ${deletionDate}.`}
        icon="hourglass-outline"
        destructive
      />
      <Button
        variant="outline"
        size="small"
        label="Cancel deletion"
        disabled={!isOnline}
        loading={cancellation.isPending}
        onPress={cancellation.mutate}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { margin: spacing.lg, marginTop: spacing.xs } });
