import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import type { AttachmentKind } from '@/types/models';

export type LoadStatus = 'loading' | 'loaded' | 'failed';

interface LoadIndicatorProps {
  kind: AttachmentKind;
  status: LoadStatus;
  onRetry: () => void;
}

/** Leaves the page's thumbnail visible, since offline it is all that the user has. */
export function LoadIndicator({ kind, status, onRetry }: LoadIndicatorProps): ReactElement | null {
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();

  switch (status) {
    case 'loaded':
      return null;
    case 'loading':
      return (
        <View style={[StyleSheet.absoluteFill, styles.spinner]}>
          <ActivityIndicator aria-label={`Loading ${kind}`} size="large" color={colors.text} />
        </View>
      );
    case 'failed':
      return (
        <View style={styles.notice}>
          <Banner
            tone={isOnline ? 'error' : 'warning'}
            icon={isOnline ? 'alert-circle' : 'cloud-offline'}
            message={
              isOnline
                ? `The full ${kind} couldn’t be loaded.`
                : `The full ${kind} needs a connection.`
            }
            action={{ label: 'Retry', onPress: onRetry }}
          />
        </View>
      );
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  spinner: { justifyContent: 'center', pointerEvents: 'none' },
  notice: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
}));
