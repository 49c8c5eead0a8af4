import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/constants/theme';

const CARD_COUNT = 4;

export function NotificationListSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading notifications" style={styles.list}>
      <Skeleton width={56} height={12} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={40} height={40} borderRadius={radius.tile} />
          <View style={styles.texts}>
            <Skeleton width="65%" height={16} />
            <Skeleton width="90%" />
            <Skeleton width="30%" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingTop: spacing.sm },
  card: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: 9 },
});
