import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { applyAlpha, radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Draws the border in the accent color. */
  highlighted?: boolean;
  /** Makes the card one button, which must not contain another control. */
  onPress?: () => void;
}

export function Card({ highlighted, onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, highlighted && styles.highlighted, style];
  if (onPress) {
    return <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />;
  }
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  highlighted: { borderColor: applyAlpha(colors.accent, 0.5) },
}));
