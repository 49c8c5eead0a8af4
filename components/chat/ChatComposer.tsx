import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { DictationButton } from '@/components/dictation/DictationButton';
import { DictationStatus } from '@/components/dictation/DictationStatus';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { fonts, sizes, spacing, typography } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { formatCount } from '@/domain/labels';
import { useDictation } from '@/hooks/chat/useDictation';

interface ChatComposerProps {
  text: string;
  placeholder: string;
  /** The number of characters to remove before `text` can be sent. */
  excessLength: number;
  isWaiting: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

export function ChatComposer({
  text,
  placeholder,
  excessLength,
  isWaiting,
  onChangeText,
  onSend,
}: ChatComposerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const dictation = useDictation(text, onChangeText);
  const [isFocused, setIsFocused] = useState(false);
  const hasText = text.trim() !== '';

  return (
    <>
      <DictationStatus dictation={dictation} />
      {excessLength > 0 && (
        <AppText role="alert" variant="caption" color="error">
          That’s too long. Remove {formatCount(excessLength, 'character')}.
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label="Message"
          value={text}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          onChangeText={(newText) => {
            dictation.resetDictation();
            onChangeText(newText);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, (isFocused || dictation.isListening) && styles.activeInput]}
        />
        <View style={styles.buttons}>
          <DictationButton dictation={dictation} variant={hasText ? 'tinted' : 'primary'} />
          {hasText && (
            <IconButton
              variant="primary"
              icon="arrow-up"
              label="Send"
              disabled={isWaiting || excessLength > 0}
              onPress={() => {
                dictation.resetDictation();
                onSend();
              }}
            />
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, height: sizes.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    maxHeight: 120,
    paddingHorizontal: 18,
    paddingVertical: 14,
    borderRadius: sizes.control / 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inputFill,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  activeInput: { borderColor: colors.accent },
}));
