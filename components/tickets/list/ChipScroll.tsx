import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

/** One row of filter chips that scrolls under the screen's gutters. */
export function ChipScroll(scrollProps: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -spacing.gutter },
  content: { gap: 6, paddingHorizontal: spacing.gutter },
});
