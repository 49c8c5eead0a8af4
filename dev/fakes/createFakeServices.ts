import { randomUUID } from 'node:crypto';

import { create as createHttpClient } from 'axios';

import type { Services } from '@/services/Services';

import { createFakeBackgroundSync, type FakeBackgroundSync } from './backgroundSync';
import { createFakeConnectivity, type FakeConnectivity } from './connectivity';
import { createFakeCrashReporter, type FakeCrashReporter } from './crashReporter';
import { createFakeDatabase } from './database';
import { createFakeDialer, type FakeDialer } from './dialer';
import { createFakeDictation, type FakeDictation } from './dictation';
import { createFakeDocuments } from './documents';
import { createFakeFileStore, type FakeFileStore } from './fileStore';
import { createFakeHaptics } from './haptics';
import { createFakeImageCache, type FakeImageCache } from './imageCache';
import { createFakeJpegEncoder } from './jpegEncoder';
import { createFakeMediaPicker, type FakeMediaPicker } from './mediaPicker';
import { createFakePush, type FakePush } from './push';
import { createFakeQrScanner, type FakeQrScanner } from './qrScanner';
import { createFakeScreenReader } from './screenReader';
import { createFakeSystemSettings } from './systemSettings';
import { createFakeTextSharing } from './textSharing';
import { createFakeTokenStore } from './tokenStore';
import { createFakeUploader, type FakeUploader } from './uploader';
import { FakeVideoPlayer } from './videoPlayer';
import { createFakeVideoRecorder, type FakeVideoRecorder } from './videoRecorder';

/** Keeps each fake's own type, so that a test can drive and inspect it. */
export interface FakeServices extends Services {
  dictation: FakeDictation;
  fileStore: FakeFileStore;
  uploader: FakeUploader;
  imageCache: FakeImageCache;
  dialer: FakeDialer;
  connectivity: FakeConnectivity;
  backgroundSync: FakeBackgroundSync;
  mediaPicker: FakeMediaPicker;
  crashReporter: FakeCrashReporter;
  videoRecorder: FakeVideoRecorder;
  push: FakePush;
  haptics: ReturnType<typeof createFakeHaptics>;
  screenReader: ReturnType<typeof createFakeScreenReader>;
  systemSettings: ReturnType<typeof createFakeSystemSettings>;
  textSharing: ReturnType<typeof createFakeTextSharing>;
  documents: ReturnType<typeof createFakeDocuments>;
  qrScanner: FakeQrScanner;
}

export function createFakeServices(): FakeServices {
  return {
    httpClient: createHttpClient({ baseURL: 'https://api.snagline.test' }),
    createId: randomUUID,
    dictation: createFakeDictation(),
    fileStore: createFakeFileStore(),
    uploader: createFakeUploader(),
    imageCache: createFakeImageCache(),
    dialer: createFakeDialer(),
    database: createFakeDatabase(),
    tokenStore: createFakeTokenStore(),
    connectivity: createFakeConnectivity(),
    backgroundSync: createFakeBackgroundSync(),
    mediaPicker: createFakeMediaPicker(),
    jpegEncoder: createFakeJpegEncoder(),
    VideoPlayer: FakeVideoPlayer,
    crashReporter: createFakeCrashReporter(),
    videoRecorder: createFakeVideoRecorder(),
    push: createFakePush(),
    haptics: createFakeHaptics(),
    screenReader: createFakeScreenReader(),
    systemSettings: createFakeSystemSettings(),
    textSharing: createFakeTextSharing(),
    documents: createFakeDocuments(),
    qrScanner: createFakeQrScanner(),
  };
}
