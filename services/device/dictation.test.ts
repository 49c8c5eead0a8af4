import { getLocales, type Locale } from 'expo-localization';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createExpoDictation } from './dictation';

const mockListeners = new Map<string, (event: unknown) => void>();

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: async () => ({ locales: ['de-DE', 'en-GB', 'en-US', 'zh-CN'] }),
    addListener: (eventName: string, listener: (event: unknown) => void) => {
      mockListeners.set(eventName, listener);
      return { remove: () => mockListeners.delete(eventName) };
    },
  },
}));

const recognizer = jest.mocked(ExpoSpeechRecognitionModule);

function setLocale(languageTag: string) {
  const subtags = languageTag.split('-');
  const locale = { languageTag, languageCode: subtags[0], regionCode: subtags.at(-1) };
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);
}

function emitEvent(eventName: string, event?: unknown) {
  mockListeners.get(eventName)?.(event);
}

async function startSession(prefersOnDevice = false) {
  const options = { prefersOnDevice, onTranscript: jest.fn(), onEnd: jest.fn() };
  return { ...options, session: await createExpoDictation().startSession(options) };
}

beforeEach(() => {
  jest.clearAllMocks();
  setLocale('en-US');
});

describe('createExpoDictation', () => {
  it('listens continuously with partial results in the language of the phone', async () => {
    setLocale('de-DE');

    await startSession();

    expect(recognizer.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'de-DE', continuous: true, interimResults: true }),
    );
  });

  it.each([
    ['en-DE', 'en-GB'],
    ['zh-Hans-CN', 'zh-CN'],
  ])('maps %s to the supported locale %s on iOS only', async (languageTag, expectedIosTag) => {
    setLocale(languageTag);

    await startSession();

    expect(recognizer.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: Platform.OS === 'ios' ? expectedIosTag : languageTag }),
    );
  });

  it.each([
    { prefersOnDevice: true, isSupported: true, expected: true },
    { prefersOnDevice: true, isSupported: false, expected: false },
    { prefersOnDevice: false, isSupported: true, expected: false },
  ])('selects on-device recognition for %j', async ({ prefersOnDevice, isSupported, expected }) => {
    recognizer.supportsOnDeviceRecognition.mockReturnValue(isSupported);

    await startSession(prefersOnDevice);

    expect(recognizer.start).toHaveBeenCalledWith(
      expect.objectContaining({ requiresOnDeviceRecognition: expected }),
    );
  });

  it('delivers the final result that follows stop', async () => {
    const { session, onTranscript } = await startSession();

    session.stop();
    emitEvent('result', { isFinal: true, results: [{ transcript: 'floor is wet' }] });

    expect(onTranscript).toHaveBeenCalledWith('floor is wet', true);
  });

  it.each([
    ['not-allowed', 'denied'],
    ['service-not-allowed', 'unavailable'],
    ['language-not-supported', 'unavailable'],
    ['network', 'network'],
    ['speech-timeout', 'no-speech'],
    ['audio-capture', 'failed'],
    ['interrupted', null],
  ])('ends once after the native error %s, with %s', async (error, expectedError) => {
    const { onEnd } = await startSession();

    emitEvent('error', { error });
    emitEvent('end');

    expect(onEnd.mock.calls).toEqual([[expectedError]]);
  });

  it('aborts and delivers nothing after cancel', async () => {
    const { session, onEnd } = await startSession();

    session.cancel();
    emitEvent('end');

    expect(recognizer.abort).toHaveBeenCalledTimes(1);
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('does not abort a session that has ended', async () => {
    const { session } = await startSession();
    emitEvent('end');

    session.cancel();

    expect(recognizer.abort).not.toHaveBeenCalled();
  });
});
