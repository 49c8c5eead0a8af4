import type { Services } from '@/services/Services';

import { createBrowserBackgroundSync } from './backgroundSync';
import { createBrowserDialer } from './dialer';
import { createBrowserDictation } from './dictation';
import { openBrowserFileStore } from './fileStore';
import { createBrowserImageCache } from './imageCache';
import { createBrowserJpegEncoder } from './jpegEncoder';
import { createBrowserMediaPicker } from './mediaPicker';
import { createBrowserSystemSettings } from './systemSettings';
import { createBrowserTextSharing } from './textSharing';
import { createBrowserTokenStore } from './tokenStore';
import { createBrowserUploader } from './uploader';
import { BrowserVideoPlayer } from './videoPlayer';

/** Replacements for the services whose native modules do not run in a browser. */
export async function createBrowserStandIns(): Promise<Partial<Services>> {
  const fileStore = await openBrowserFileStore();
  return {
    dictation: createBrowserDictation(),
    fileStore,
    uploader: createBrowserUploader(fileStore),
    imageCache: createBrowserImageCache(),
    dialer: createBrowserDialer(),
    tokenStore: createBrowserTokenStore(),
    backgroundSync: createBrowserBackgroundSync(),
    mediaPicker: createBrowserMediaPicker(),
    jpegEncoder: createBrowserJpegEncoder(),
    VideoPlayer: BrowserVideoPlayer,
    systemSettings: createBrowserSystemSettings(),
    textSharing: createBrowserTextSharing(),
  };
}
