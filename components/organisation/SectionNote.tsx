import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';

export function SectionNote({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.note}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
