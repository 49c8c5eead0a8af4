import { create as createHttpClient } from 'axios';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/Services';
import { createExpoDictation } from './dictation';
import { createExpoFileStore } from './fileStore';
import { createExpoUploader } from './uploader';
import { createExpoImageCache } from './imageCache';
import { createExpoDialer } from './dialer';
import { createExpoDatabase } from './database';
import { createExpoTokenStore } from './tokenStore';
import { createExpoConnectivity } from './connectivity';
import { createExpoBackgroundSync } from './backgroundSync';
import { createExpoMediaPicker } from './mediaPicker';
import { createExpoJpegEncoder } from './jpegEncoder';
import { ExpoVideoPlayer } from './videoPlayer';
import { startCrashReporter } from './crashReporter';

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
  };
}
