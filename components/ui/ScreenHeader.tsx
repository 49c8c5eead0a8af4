import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';

// The header does not scroll, so its text scales less than the content's.
const HEADER_TEXT_PROPS = {
  color: 'onGradient',
  maxFontSizeMultiplier: 1.3,
  numberOfLines: 1,
} as const;

interface ScreenHeaderProps {
  title: string;
  /** Capitals above the title. */
  overline?: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** `IconButton` elements of the `header` variant. */
  actions?: ReactNode;
  /** A second row, such as a `SearchField`. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  subtitle,
  onBack,
  onClose,
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Gradient name="header" style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <View style={styles.row}>
        {onBack && <IconButton variant="header" icon="arrow-back" label="Back" onPress={onBack} />}
        {onClose && <IconButton variant="header" icon="close" label="Close" onPress={onClose} />}
        <View style={styles.titles}>
          {!!overline && (
            <AppText variant="sectionLabel" {...HEADER_TEXT_PROPS}>
              {overline}
            </AppText>
          )}
          <AppText role="heading" variant="title" {...HEADER_TEXT_PROPS} numberOfLines={2}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" {...HEADER_TEXT_PROPS}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    overflow: 'hidden',
  },
  circle: { position: 'absolute', borderRadius: radius.full, backgroundColor: '#ffffff14' },
  topCircle: { width: 132, height: 132, top: -44, right: -20 },
  bottomCircle: { width: 104, height: 104, bottom: -48, left: -36 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
