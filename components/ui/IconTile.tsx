import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
  shape?: 'square' | 'circle';
}

export function IconTile({
  icon,
  color = 'accent',
  size = 36,
  shape = 'square',
}: IconTileProps): ReactElement {
  const { tints } = useTheme();
  const borderRadius = shape === 'circle' ? size / 2 : size / 3;
  const backgroundColor = tints[color];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
