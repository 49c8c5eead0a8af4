import type { Dictation, DictationError, DictationOptions } from '@/services/device/dictation';

import { createFakePermission, type FakePermission } from './permission';

export interface FakeDictation extends Dictation {
  permission: FakePermission;
  /** The options of the session that is listening, or null. */
  activeOptions: DictationOptions | null;
  emitTranscript: (transcript: string, isFinal: boolean) => void;
  emitEnd: (error: DictationError | null) => void;
}

export function createFakeDictation(): FakeDictation {
  const fake: FakeDictation = {
    permission: createFakePermission(),
    activeOptions: null,
    startSession: async (options) => {
      fake.activeOptions = options;
      return {
        stop: () => fake.emitEnd(null),
        cancel: () => {
          fake.activeOptions = null;
        },
      };
    },
    emitTranscript: (transcript, isFinal) => fake.activeOptions?.onTranscript(transcript, isFinal),
    emitEnd: (error) => {
      const options = fake.activeOptions;
      fake.activeOptions = null;
      options?.onEnd(error);
    },
  };
  return fake;
}
