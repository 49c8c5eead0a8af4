import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createExpoPermission, type Permission } from './permission';

export type DictationError = 'denied' | 'unavailable' | 'network' | 'no-speech' | 'failed';

export interface DictationOptions {
  /** Recognise on the phone, where it supports that. */
  prefersOnDevice: boolean;
  /** Receives the current segment. After a final segment, the next one starts empty. */
  onTranscript: (transcript: string, isFinal: boolean) => void;
  /** Called once, unless the session is cancelled. */
  onEnd: (error: DictationError | null) => void;
}

export interface DictationSession {
  /** Stops listening. The last segment and the end event still arrive. */
  stop: () => void;
  /** Stops listening and delivers nothing further. */
  cancel: () => void;
}

export interface Dictation {
  /** Covers the microphone and, on iOS, speech recognition. */
  permission: Permission;
  startSession: (options: DictationOptions) => Promise<DictationSession>;
}

function mapErrorCode(code: ExpoSpeechRecognitionErrorCode): DictationError | null {
  switch (code) {
    case 'aborted':
    case 'interrupted':
      return null;
    case 'not-allowed':
      return 'denied';
    case 'service-not-allowed':
    case 'language-not-supported':
      return 'unavailable';
    case 'network':
      return 'network';
    case 'no-speech':
    case 'speech-timeout':
      return 'no-speech';
    default:
      return 'failed';
  }
}

/** iOS rejects a language and region pair that it has no model for, such as en-DE. */
async function resolveLanguageTag(): Promise<string> {
  const [{ languageTag, languageCode, regionCode }] = getLocales();
  if (Platform.OS !== 'ios') {
    return languageTag;
  }

  const { locales } = await recognizer.getSupportedLocales({});
  return (
    [languageTag, `${languageCode}-${regionCode}`].find((tag) => locales.includes(tag)) ??
    locales.find((tag) => tag.startsWith(`${languageCode}-`)) ??
    languageTag
  );
}

async function startSession(options: DictationOptions): Promise<DictationSession> {
  const languageTag = await resolveLanguageTag();

  const subscriptions = [
    recognizer.addListener('result', ({ results, isFinal }) => {
      if (results[0]) {
        options.onTranscript(results[0].transcript, isFinal);
      }
    }),
    // An error ends the session: iOS sends no end event when it cannot create the recogniser.
    recognizer.addListener('error', ({ error }) => endSession(mapErrorCode(error))),
    recognizer.addListener('end', () => endSession(null)),
  ];

  function removeSubscriptions(): void {
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
  }

  function endSession(error: DictationError | null): void {
    removeSubscriptions();
    options.onEnd(error);
  }

  recognizer.start({
    lang: languageTag,
    interimResults: true,
    continuous: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    iosTaskHint: 'dictation',
    requiresOnDeviceRecognition:
      options.prefersOnDevice && recognizer.supportsOnDeviceRecognition(),
  });

  return {
    stop: () => recognizer.stop(),
    cancel: () => {
      // An abort after the end would emit events into the next session.
      if (subscriptions.length === 0) {
        return;
      }
      removeSubscriptions();
      recognizer.abort();
    },
  };
}

export function createExpoDictation(): Dictation {
  return {
    permission: createExpoPermission(
      () => recognizer.getPermissionsAsync(),
      () => recognizer.requestPermissionsAsync(),
    ),
    startSession,
  };
}
