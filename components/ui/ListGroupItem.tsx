import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Touchable } from './Touchable';

export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

type ListGroupItemProps = GroupPosition & Omit<PressableProps, 'style'>;

/** A pressable row of a virtualised list. Consecutive items look like one `ListGroup`. */
export function ListGroupItem({
  isFirst,
  isLast,
  ...pressableProps
}: ListGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastItem: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
