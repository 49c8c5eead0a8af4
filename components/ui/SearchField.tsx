import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { fonts, radius, sizes, spacing, typography } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** The API's limit for the `q` parameter. */
const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  variant?: 'header' | 'surface';
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  variant = 'header',
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const textColor = variant === 'header' ? 'onGradient' : 'text';
  const secondaryColor = variant === 'header' ? 'onGradient' : 'textSecondary';
  return (
    <View style={[styles.frame, styles[variant]]}>
      <View style={styles.icon}>
        <Icon name="search" color={secondaryColor} size={18} />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors[secondaryColor]}
        cursorColor={colors[textColor]}
        selectionColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={1.5}
        maxLength={MAX_QUERY_LENGTH}
        style={[styles.input, { color: colors[textColor] }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color={secondaryColor}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.tile, borderWidth: 1 },
  header: { backgroundColor: colors.headerControl, borderColor: colors.headerControlBorder },
  surface: { backgroundColor: colors.inputFill, borderColor: colors.inputBorder },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingLeft: 42,
    paddingRight: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
  },
}));
