import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import type { DictationControls } from '@/hooks/chat/useDictation';
import type { DictationError } from '@/services/device/dictation';

const ERROR_MESSAGES: Record<Exclude<DictationError, 'denied'>, string> = {
  unavailable: 'Dictation isn’t available on this phone right now. You can still type.',
  network: 'Dictation needs a connection on this phone. You can still type.',
  'no-speech': 'Didn’t hear anything. Tap the mic and try again.',
  failed: 'Dictation stopped. Tap the mic to try again.',
};

/** One line that shows that dictation is listening, or why it stopped. */
export function DictationStatus({
  dictation: { isListening, error },
}: {
  dictation: DictationControls;
}): ReactElement | null {
  if (error === 'denied' || (!isListening && !error)) {
    return null;
  }

  const color = error ? 'warning' : 'accent';
  return (
    <View accessible role="status" aria-live="polite" style={styles.row}>
      <Icon name={error ? 'mic-off' : 'pulse'} color={color} size={16} />
      <AppText variant="caption" weight="medium" color={color}>
        {error ? ERROR_MESSAGES[error] : 'Listening… Tap stop when you’re done.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
});
