import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing, type ColorName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'tinted' | 'primary' | 'header';

const DEFAULT_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'textSecondary',
  tinted: 'accent',
  primary: 'onPrimary',
  header: 'onGradient',
};

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  showsLabel?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = DEFAULT_COLORS[variant],
  showsLabel = false,
  disabled,
}: IconButtonProps): ReactElement {
  const { tints } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'tinted' && { backgroundColor: tints[color] },
        variant === 'primary' && styles.primary,
        variant === 'header' && styles.header,
        showsLabel && styles.labelled,
      ]}
    >
      {variant === 'primary' && <Gradient name="primary" style={StyleSheet.absoluteFill} />}
      <Icon name={icon} color={color} size={showsLabel ? 18 : 22} />
      {showsLabel && (
        <AppText variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
  primary: { minWidth: sizes.control, minHeight: sizes.control },
  header: {
    backgroundColor: colors.headerControl,
    borderWidth: 1,
    borderColor: colors.headerControlBorder,
  },
  labelled: { gap: 6, paddingHorizontal: spacing.md },
}));
