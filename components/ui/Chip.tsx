import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
  trailingIcon?: IconName;
  variant?: 'tinted' | 'plain';
}

export const Chip = memo(function Chip({
  label,
  color = 'accent',
  icon,
  trailingIcon,
  variant = 'tinted',
}: ChipProps): ReactElement {
  const { tints } = useTheme();
  const tintStyle = [styles.tinted, { backgroundColor: tints[color] }];
  return (
    <View style={[styles.chip, variant === 'tinted' && tintStyle]}>
      {icon && <Icon name={icon} color={color} size={13} />}
      <AppText variant="chip" color={color} numberOfLines={1}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={13} />}
    </View>
  );
});

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  tinted: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.chip },
});
