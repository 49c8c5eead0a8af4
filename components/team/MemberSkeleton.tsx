import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';

export function MemberSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <SkeletonGroup label="Loading members">
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={40} height={40} borderRadius={radius.tile} />
            <View style={styles.lines}>
              <Skeleton width="65%" />
              <Skeleton width="90%" height={10} />
            </View>
            <Skeleton width={88} height={24} />
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: spacing.sm },
});
