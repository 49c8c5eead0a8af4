import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';

const LINE_WIDTHS = ['80%', '55%', '70%', '45%'] as const;

export function TicketSkeleton({ includesCard }: { includesCard?: boolean }): ReactElement {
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

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  event: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
