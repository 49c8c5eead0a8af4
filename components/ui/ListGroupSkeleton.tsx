import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { ListGroup } from './ListGroup';
import { Skeleton, SkeletonGroup } from './Skeleton';

const TITLE_WIDTHS = ['60%', '45%', '70%', '50%', '65%', '40%'] as const;

export function ListGroupSkeleton({ label }: { label: string }): ReactElement {
  return (
    <SkeletonGroup label={label}>
      <ListGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={24} height={24} />
            <Skeleton width={width} />
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    height: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
