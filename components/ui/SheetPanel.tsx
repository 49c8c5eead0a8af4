import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useAndroidBack } from '@/hooks/device/useAndroidBack';
import { useScreenReaderFocus } from '@/hooks/ui/useScreenReaderFocus';

import { AppText } from './AppText';
import { useSheetDrag } from './useSheetDrag';

// Reanimated skips these animations when the system's reduced-motion setting is on.
const BACKDROP_ANIMATIONS = { entering: FadeIn.duration(220), exiting: FadeOut.duration(180) };
const PANEL_ANIMATIONS = {
  entering: SlideInDown.duration(220),
  exiting: SlideOutDown.duration(180),
};

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  /** Uses `title` only as the accessible name. */
  hidesTitle?: boolean;
  /** Called on a backdrop press, a downward drag, Android's back action and VoiceOver's escape. */
  onClose: () => void;
  /** Set to false when `children` supply their own list and padding. */
  scrollable?: boolean;
  /** Stays visible under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetPanel({
  title,
  subtitle,
  hidesTitle = false,
  onClose,
  scrollable = true,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dragGesture, dragStyle } = useSheetDrag(onClose);
  const focusTitle = useScreenReaderFocus();
  useAndroidBack(onClose);
  // On a small phone the input needs the space of the subtitle and the backdrop while typing.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const minTopGap = insets.top + (isTyping ? 0 : sizes.touchTarget);

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Animated.View {...BACKDROP_ANIMATIONS} style={[StyleSheet.absoluteFill, styles.backdrop]} />
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={() => onClose()}
        style={[styles.dismissArea, { height: minTopGap }]}
      />
      <Animated.View {...PANEL_ANIMATIONS} style={styles.shrinkable}>
        <Animated.View
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              {!hidesTitle && (
                <AppText role="heading" variant="heading" numberOfLines={3} onLayout={focusTitle}>
                  {title}
                </AppText>
              )}
              {!!subtitle && !isTyping && (
                <AppText variant="caption" color="textSecondary" numberOfLines={3}>
                  {subtitle}
                </AppText>
              )}
            </View>
          </GestureDetector>
          {scrollable ? (
            <ScrollView
              tabIndex={0}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1 },
  shrinkable: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
}));
