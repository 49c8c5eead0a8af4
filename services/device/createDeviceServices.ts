import { create as createHttpClient } from 'axios';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/Services';

import { createExpoBackgroundSync } from './backgroundSync';
import { createExpoConnectivity } from './connectivity';
import { startCrashReporter } from './crashReporter';
import { createExpoDatabase } from './database';
import { createExpoDialer } from './dialer';
import { createExpoDictation } from './dictation';
import { createExpoDocuments } from './documents';
import { createExpoFileStore } from './fileStore';
import { createExpoHaptics } from './haptics';
import { createExpoImageCache } from './imageCache';
import { createExpoJpegEncoder } from './jpegEncoder';
import { createExpoMediaPicker } from './mediaPicker';
import { createExpoPush } from './push';
import { createExpoQrScanner } from './qrScanner';
import { createExpoScreenReader } from './screenReader';
import { createExpoSystemSettings } from './systemSettings';
import { createExpoTextSharing } from './textSharing';
import { createExpoTokenStore } from './tokenStore';
import { createExpoUploader } from './uploader';
import { ExpoVideoPlayer } from './videoPlayer';
import { createExpoVideoRecorder } from './videoRecorder';

export function createDeviceServices(apiUrl: string): Services {
  const fileStore = createExpoFileStore();
  return {
    httpClient: createHttpClient({ baseURL: apiUrl }),
    createId: randomUUID,
    dictation: createExpoDictation(),
    fileStore,
    uploader: createExpoUploader(fileStore),
    imageCache: createExpoImageCache(),
    dialer: createExpoDialer(),
    database: createExpoDatabase(),
    tokenStore: createExpoTokenStore(),
    connectivity: createExpoConnectivity(apiUrl),
    backgroundSync: createExpoBackgroundSync(),
    mediaPicker: createExpoMediaPicker(),
    jpegEncoder: createExpoJpegEncoder(),
    VideoPlayer: ExpoVideoPlayer,
    crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    videoRecorder: createExpoVideoRecorder(),
    push: createExpoPush(),
    haptics: createExpoHaptics(),
    screenReader: createExpoScreenReader(),
    systemSettings: createExpoSystemSettings(),
    textSharing: createExpoTextSharing(),
    documents: createExpoDocuments(),
    qrScanner: createExpoQrScanner(),
  };
}
