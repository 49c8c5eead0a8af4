import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

interface PageControlsProps {
  index: number;
  pageCount: number;
  onChange: (index: number) => void;
}

/** The alternative to swiping, for screen readers and gloves. */
export function PageControls({ index, pageCount, onChange }: PageControlsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-back"
        label="Previous"
        variant="tinted"
        color="text"
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <View style={styles.dots}>
        {Array.from({ length: pageCount }, (_, dotIndex) => (
          <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.currentDot]} />
        ))}
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next"
        variant="tinted"
        color="text"
        disabled={index === pageCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  dots: { flexDirection: 'row', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.inputBorder },
  currentDot: { width: 22, backgroundColor: colors.accent },
}));
