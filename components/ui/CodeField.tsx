import { useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { INVITE_CODE_LENGTH, normaliseCode } from '@/domain/accountValidation';

import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';

// Android keyboards repeat the word being composed when its case is changed in `onChangeText`.
// `visible-password` disables composition.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export interface CodeFieldProps
  extends FieldProps, Pick<TextInputProps, 'enterKeyHint' | 'onSubmitEditing'> {
  length: number;
  value: string;
  onChangeText: (code: string) => void;
  ref?: Ref<TextInput>;
}

/** One cell per character, under a single transparent input that handles typing and pasting. */
export function CodeField({
  label,
  hint,
  error,
  length,
  value,
  onChangeText,
  ...inputProps
}: CodeFieldProps): ReactElement {
  const { scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : undefined;

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden style={[styles.cells, length > INVITE_CODE_LENGTH && styles.denseCells]}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                !!error && styles.invalid,
                index === activeIndex && styles.active,
              ]}
            >
              <AppText variant="heading" maxFontSizeMultiplier={1.2}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={(text) => onChangeText(normaliseCode(text, length))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType={KEYBOARD_TYPE}
          keyboardAppearance={scheme}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  denseCells: { gap: spacing.xs },
  cell: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inputFill,
  },
  active: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view with zero opacity. The tiny text makes a press anywhere put the
  // caret at the end. `caretHidden` would also disable Android's Paste menu.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
