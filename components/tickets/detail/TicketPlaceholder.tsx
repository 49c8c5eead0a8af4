import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';
import { getErrorMessage } from '@/services/api/errors';

import { TicketSkeleton } from './TicketSkeleton';

interface TicketPlaceholderProps {
  isUnavailable: boolean;
  error: unknown;
  onRetry: () => void;
}

/** Fills the screen while nothing of the ticket is on the phone, as after a tap on a push. */
export function TicketPlaceholder({
  isUnavailable,
  error,
  onRetry,
}: TicketPlaceholderProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomPadding();

  function renderState(): ReactElement {
    if (isUnavailable) {
      return (
        <EmptyState
          icon="eye-off-outline"
          title="This ticket isn’t available"
          message="It may have been assigned to someone else."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      );
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          color="warning"
          title="You’re offline"
          message="This ticket will load when you’re back."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      );
    }
    if (error) {
      return (
        <ErrorState
          title="Couldn’t load this ticket"
          message={getErrorMessage(error)}
          onRetry={onRetry}
        />
      );
    }
    return <TicketSkeleton includesCard />;
  }

  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom }]}>
      {renderState()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
