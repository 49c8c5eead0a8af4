import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { appendTranscript } from '@/domain/chat/transcript';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useServices } from '@/hooks/useServices';
import type { DictationError, DictationSession } from '@/services/device/dictation';

/** Continuous recognition never ends by itself, so it is stopped after this long without speech. */
export const SILENCE_TIMEOUT_MS = 8000;

export interface DictationControls {
  isListening: boolean;
  error: DictationError | null;
  startListening: () => Promise<void>;
  /** Waits for the recogniser's last words. */
  stopListening: () => void;
  /** Stops at once and clears `error`. Call it before the text changes by other means. */
  resetDictation: () => void;
}

/** Appends speech to `text`, partial results included, and reports each change to `onChangeText`. */
export function useDictation(
  text: string,
  onChangeText: (text: string) => void,
): DictationControls {
  const { dictation } = useServices();
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const [isListening, setIsListening] = useState(false);
  const [error, setError] = useState<DictationError | null>(null);
  const sessionRef = useRef<DictationSession>(null);

  const changeText = useEffectEvent(onChangeText);
  const getStartState = useEffectEvent(() => ({ text, isOnline }));

  useEffect(() => {
    if (!isListening) {
      return;
    }
    const startState = getStartState();
    let finalText = startState.text;
    let hasSpeech = false;
    let isCancelled = false;
    let silenceTimer = setTimeout(handleEnd, SILENCE_TIMEOUT_MS, null);

    function handleTranscript(transcript: string, isFinal: boolean): void {
      if (transcript.trim() === '') {
        return;
      }
      hasSpeech = true;
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(handleEnd, SILENCE_TIMEOUT_MS, null);
      const newText = appendTranscript(finalText, transcript);
      if (isFinal) {
        finalText = newText;
      }
      changeText(newText);
    }

    function handleEnd(endError: DictationError | null): void {
      // Android also reports the silence after successful speech as `no-speech`.
      const reason = endError ?? 'no-speech';
      setError(reason === 'no-speech' && hasSpeech ? null : reason);
      setIsListening(false);
    }

    dictation
      .startSession({
        prefersOnDevice: !startState.isOnline,
        onTranscript: handleTranscript,
        onEnd: handleEnd,
      })
      .then((session) => {
        if (isCancelled) {
          session.cancel();
        } else {
          sessionRef.current = session;
        }
      })
      .catch(() => handleEnd('failed'));

    return () => {
      isCancelled = true;
      clearTimeout(silenceTimer);
      sessionRef.current?.cancel();
      sessionRef.current = null;
    };
  }, [dictation, isListening]);

  useEffect(() => {
    const removeBlurListener = navigation.addListener('blur', () => setIsListening(false));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        setIsListening(false);
      }
    });
    return () => {
      removeBlurListener();
      subscription.remove();
    };
  }, [navigation]);

  async function startListening(): Promise<void> {
    const isGranted = (await dictation.permission.request()) === 'granted';
    setError(isGranted ? null : 'denied');
    setIsListening(isGranted);
  }

  function resetDictation(): void {
    setIsListening(false);
    setError(null);
  }

  function stopListening(): void {
    if (sessionRef.current) {
      sessionRef.current.stop();
    } else {
      resetDictation();
    }
  }

  return { isListening, error, startListening, stopListening, resetDictation };
}
