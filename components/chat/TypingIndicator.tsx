import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, spacing, typography } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { AssistantBubble } from './ChatBubble';

// The dots are static, since looping animation is costly on old phones.
const DOT_OPACITIES = [1, 0.65, 0.35];

export function TypingIndicator(): ReactElement {
  const styles = useStyles();
  return (
    <AssistantBubble>
      <View accessible role="progressbar" aria-label="Assistant is typing" style={styles.dots}>
        {DOT_OPACITIES.map((opacity) => (
          <View key={opacity} style={[styles.dot, { opacity }]} />
        ))}
      </View>
    </AssistantBubble>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dots: { flexDirection: 'row', alignItems: 'center', gap: 6, height: typography.body.lineHeight },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
