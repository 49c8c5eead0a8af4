import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface SectionLabelProps {
  children: string;
  style?: StyleProp<TextStyle>;
}

export function SectionLabel({ children, style }: SectionLabelProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="sectionLabel"
      color="textSecondary"
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: spacing.xs } });
