import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

export function TicketListSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <SkeletonGroup label="Loading tickets">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={16} />
          <Skeleton width="45%" height={12} />
          <View style={styles.chips}>
            <Skeleton width={84} height={22} />
            <Skeleton width={60} height={22} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
