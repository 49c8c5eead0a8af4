import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { sizes, type ColorName } from '@/constants/theme';

interface TabBarLabelProps {
  color: ColorName;
  children: string;
}

/** As in the system's tab bars, the label ignores the font scale so that all five fit. */
export function TabBarLabel({ color, children }: TabBarLabelProps): ReactElement {
  const fontSize = useSafeAreaFrame().width <= sizes.narrowScreen ? 10 : 11;
  return (
    <AppText
      allowFontScaling={false}
      weight="medium"
      color={color}
      numberOfLines={1}
      style={[styles.label, { fontSize }]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: 2, lineHeight: 16 } });
