import type { ReactElement } from 'react';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useToastMessage, type ToastKind } from '@/contexts/ToastContext';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const TOAST_ICONS: Record<ToastKind, { icon: IconName; color: ColorName }> = {
  success: { icon: 'checkmark-circle', color: 'success' },
  error: { icon: 'alert-circle', color: 'error' },
  info: { icon: 'information-circle', color: 'accent' },
};

/** Shows the current toast message. Touches pass through to the header beneath it. */
export function Toast(): ReactElement | null {
  const message = useToastMessage();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!message) {
    return null;
  }
  return (
    <Animated.View
      accessible
      role="status"
      entering={FadeInUp}
      exiting={FadeOutUp}
      pointerEvents="none"
      style={[styles.toast, { top: insets.top + spacing.xs }]}
    >
      <IconTile {...TOAST_ICONS[message.kind]} />
      <AppText weight="medium">{message.text}</AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 24px #02061759',
  },
}));
