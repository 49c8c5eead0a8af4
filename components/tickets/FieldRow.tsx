import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useScaledWidth } from '@/hooks/ui/useScaledWidth';

const ROW_HEIGHT = 32;
const LABEL_WIDTH = 80;
/** Below this scaled width the label is above its value. */
const MIN_WIDTH_FOR_INLINE_LABEL = 290;

interface FieldRowProps {
  label: string;
  /** A string is rendered in the style of a value. */
  children: ReactNode;
  /** The touch target overlaps the adjacent rows, so those must not be pressable too. */
  onPress?: () => void;
}

export function FieldRow({ label, children, onPress }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isStacked = useScaledWidth() < MIN_WIDTH_FOR_INLINE_LABEL;
  const content = (
    <View style={[styles.content, !isStacked && styles.inline]}>
      <AppText
        variant="caption"
        color="textSecondary"
        style={[styles.label, { minWidth: LABEL_WIDTH * fontScale }]}
      >
        {label}
      </AppText>
      <View style={[styles.inline, styles.value]}>
        {typeof children === 'string' ? <AppText weight="medium">{children}</AppText> : children}
      </View>
    </View>
  );

  if (!onPress) {
    return (
      <View accessible style={[styles.inline, styles.row]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={[styles.inline, styles.pressableRow]}>
      {content}
      <Icon name="chevron-forward" color="textSecondary" size={18} />
    </Touchable>
  );
}

const TARGET_OVERLAP = (sizes.touchTarget - ROW_HEIGHT) / 2;

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  row: { minHeight: ROW_HEIGHT },
  pressableRow: { marginVertical: -TARGET_OVERLAP, paddingVertical: TARGET_OVERLAP, zIndex: 1 },
  content: { flex: 1, paddingVertical: spacing.xs },
  label: { flexShrink: 0, alignSelf: 'flex-start', lineHeight: 22 },
  value: { flexShrink: 1, minWidth: 0 },
});
