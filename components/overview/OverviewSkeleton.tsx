import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';

export function OverviewSkeleton({ includesCounts }: { includesCounts: boolean }): ReactElement {
  return (
    <SkeletonGroup label="Loading the overview" style={styles.stack}>
      {includesCounts && (
        <View style={styles.grid}>
          {[0, 1, 2, 3].map((index) => (
            <Card key={index} style={styles.countCard}>
              <Skeleton width={36} height={36} borderRadius={radius.input} />
              <Skeleton width="45%" />
            </Card>
          ))}
        </View>
      )}
      <Card style={styles.stack}>
        <Skeleton width="60%" height={18} />
        <Skeleton height={160} />
      </Card>
      <Card style={styles.stack}>
        <Skeleton width="70%" height={18} />
        <Skeleton />
        <Skeleton width="55%" />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  countCard: {
    flexGrow: 1,
    width: '47%',
    height: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
