import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { PermissionSheet } from '@/components/ui/PermissionSheet';
import type { DictationControls } from '@/hooks/chat/useDictation';
import { useServices } from '@/hooks/useServices';

interface DictationButtonProps {
  dictation: DictationControls;
  variant?: 'tinted' | 'primary';
}

/** Starts and stops dictation, and explains a denied permission. */
export function DictationButton({
  dictation,
  variant = 'tinted',
}: DictationButtonProps): ReactElement {
  const { haptics } = useServices();
  const { isListening, error, startListening, stopListening, resetDictation } = dictation;

  function toggleListening(): void {
    haptics.playEffect('selection');
    if (isListening) {
      stopListening();
    } else {
      void startListening();
    }
  }

  return (
    <>
      <IconButton
        icon={isListening ? 'stop' : 'mic'}
        label={isListening ? 'Stop dictation' : 'Dictate'}
        variant={isListening ? 'tinted' : variant}
        color={isListening ? 'error' : undefined}
        onPress={toggleListening}
      />
      <PermissionSheet
        visible={error === 'denied'}
        icon="mic-off-outline"
        title="Microphone access is off"
        message="Allow the microphone and speech recognition in your phone’s settings to dictate. You can still type."

        onClose={resetDictation}
      />
    </>
  );
}
