import type { Dictation, DictationOptions, DictationSession } from '@/services/device/dictation';

import { createBrowserPermission } from './permission';

const SAMPLE_WORDS = 'the tap in the second floor kitchen keeps dripping'.split(' ');
const WORD_INTERVAL_MS = 250;
const ERRORS = ['unavailable', 'network', 'no-speech', 'failed'] as const;

async function startSession({ onTranscript, onEnd }: DictationOptions): Promise<DictationSession> {
  const error = ERRORS.find((name) => name === localStorage.getItem('snagline.dictation.error'));
  let wordCount = 0;
  const timer = setInterval(() => {
    if (error) {
      onEnd(error);
      return;
    }
    wordCount += 1;
    const isFinal = wordCount === SAMPLE_WORDS.length;
    if (isFinal) {
      clearInterval(timer);
    }
    onTranscript(SAMPLE_WORDS.slice(0, wordCount).join(' '), isFinal);
  }, WORD_INTERVAL_MS);

  return {
    stop: () => {
      clearInterval(timer);
      onEnd(null);
    },
    cancel: () => clearInterval(timer),
  };
}

/**
 * Delivers a sample sentence word by word, without using the microphone. It fails instead if
 * `localStorage['snagline.dictation.error']` names an error.
 */
export function createBrowserDictation(): Dictation {
  return { permission: createBrowserPermission('microphone'), startSession };
}
