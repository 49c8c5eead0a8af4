import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/device/useAndroidBack';
import { useScreenReaderFocus } from '@/hooks/ui/useScreenReaderFocus';

interface MediaToolbarProps {
  title: string;
  action?: ReactNode;
  /** Also handles Android's back action. */
  onClose: () => void;
}

export function MediaToolbar({ title, action, onClose }: MediaToolbarProps): ReactElement {
  const focusOnLayout = useScreenReaderFocus();
  useAndroidBack(onClose);
  return (
    <View style={styles.toolbar}>
      <IconButton icon="close" label="Close" variant="tinted" color="text" onPress={onClose} />
      <AppText
        role="heading"
        variant="cardTitle"
        align="center"
        onLayout={focusOnLayout}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  action: { width: sizes.touchTarget },
});
