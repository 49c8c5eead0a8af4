import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'ghost' | 'danger';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  outline: 'accent',
  ghost: 'accent',
  danger: 'error',
};

/** The label and handler of a button that another component renders. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  loading = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  const hasBorder = variant === 'outline' || variant === 'danger';
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        hasBorder && { borderWidth: 1, borderColor: colors[color] },
        style,
      ]}
    >
      {variant === 'primary' && <Gradient name="primary" style={StyleSheet.absoluteFill} />}
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!loading && icon && <Icon name={icon} color={color} size={18} />}
      <AppText
        variant={size === 'small' ? 'caption' : 'cardTitle'}
        weight="semibold"
        color={color}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    overflow: 'hidden',
  },
  regular: { minHeight: sizes.control, paddingHorizontal: 18, borderRadius: radius.button },
  small: { paddingHorizontal: 14, borderRadius: radius.tile },
});
