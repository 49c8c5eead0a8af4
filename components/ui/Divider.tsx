import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, { marginHorizontal: inset }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
