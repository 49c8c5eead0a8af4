import { randomUUID } from 'node:crypto';

import { create as createHttpClient } from 'axios';

import type { Services } from '@/services/Services';
import { createFakeDictation, type FakeDictation } from './dictation';
import { createFakeFileStore, type FakeFileStore } from './fileStore';
import { createFakeUploader, type FakeUploader } from './uploader';
import { createFakeImageCache, type FakeImageCache } from './imageCache';
import { createFakeDialer, type FakeDialer } from './dialer';
import { createFakeDatabase } from './database';
import { createFakeTokenStore } from './tokenStore';
import { createFakeConnectivity, type FakeConnectivity } from './connectivity';
import { createFakeBackgroundSync, type FakeBackgroundSync } from './backgroundSync';
import { createFakeMediaPicker, type FakeMediaPicker } from './mediaPicker';
import { createFakeJpegEncoder } from './jpegEncoder';
import { FakeVideoPlayer } from './videoPlayer';
import { createFakeCrashReporter, type FakeCrashReporter } from './crashReporter';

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
  };
}
