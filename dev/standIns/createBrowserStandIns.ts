import type { Services } from '@/services/Services';
import { createBrowserDictation } from './dictation';
import { openBrowserFileStore } from './fileStore';
import { createBrowserUploader } from './uploader';
import { createBrowserImageCache } from './imageCache';
import { createBrowserDialer } from './dialer';
import { createBrowserTokenStore } from './tokenStore';
import { createBrowserBackgroundSync } from './backgroundSync';
import { createBrowserMediaPicker } from './mediaPicker';
import { createBrowserJpegEncoder } from './jpegEncoder';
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
  };
}
