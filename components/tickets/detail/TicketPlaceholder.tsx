import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';
import type { TicketListItem } from '@/domain/tickets/ticketViews';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useNow } from '@/hooks/ui/useNow';
import { useTabBarInset } from '@/hooks/ui/useTabBarInset';
import { getErrorMessage } from '@/services/api/errors';

import { TicketSummaryCard } from './TicketSummaryCard';

const LINE_WIDTHS = ['80%', '55%', '70%', '45%'] as const;

function TicketSkeleton({ includesCard }: { includesCard: boolean }): ReactElement {
  return (
    <SkeletonGroup label="Loading ticket" style={styles.skeleton}>
      {includesCard && (
        <Card style={styles.skeleton}>
          <Skeleton width="75%" height={24} />
          <Skeleton height={6} />
          {LINE_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} />
          ))}
        </Card>
      )}
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.event}>
          <Skeleton width={28} height={28} borderRadius={radius.full} />
          <Skeleton width={width} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

interface TicketPlaceholderProps {
  summary: TicketListItem | undefined;
  isUnavailable: boolean;
  error: unknown;
  onRetry: () => void;
}

/** Stands in for a ticket that is not on the phone, with its list row where there is one. */
export function TicketPlaceholder({
  summary,
  isUnavailable,
  error,
  onRetry,
}: TicketPlaceholderProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const paddingBottom = useTabBarInset();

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
    if (isOnline && !error) {
      return <TicketSkeleton includesCard={!summary} />;
    }
    const failure = isOnline
      ? { title: 'Couldn’t load this ticket', message: getErrorMessage(error) }
      : { title: 'You’re offline', message: 'The full ticket will load when you’re back.' };
    if (!summary) {
      return <ErrorState {...failure} onRetry={onRetry} />;
    }
    return (
      <Banner
        tone={isOnline ? 'error' : 'warning'}
        icon={isOnline ? undefined : 'cloud-offline'}
        {...failure}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }

  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom }]}>
      {summary && !isUnavailable && <TicketSummaryCard ticket={summary} nowMs={nowMs} />}
      {renderState()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  skeleton: { gap: spacing.lg },
  event: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
