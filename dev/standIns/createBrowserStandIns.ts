import type { Services } from '@/services/Services';

import { createBrowserBackgroundSync } from './backgroundSync';
import { createBrowserDialer } from './dialer';
import { createBrowserDictation } from './dictation';
import { createBrowserDocuments } from './documents';
import { openBrowserFileStore } from './fileStore';
import { createBrowserImageCache } from './imageCache';
import { createBrowserJpegEncoder } from './jpegEncoder';
import { createBrowserMediaPicker } from './mediaPicker';
import { createBrowserPush } from './push';
import { createBrowserQrScanner } from './qrScanner';
import { createBrowserScreenReader } from './screenReader';
import { createBrowserSystemSettings } from './systemSettings';
import { createBrowserTextSharing } from './textSharing';
import { createBrowserTokenStore } from './tokenStore';
import { createBrowserUploader } from './uploader';
import { BrowserVideoPlayer } from './videoPlayer';
import { createBrowserVideoRecorder } from './videoRecorder';

/** Replacements for the services whose native modules do not run in a browser. */
export async function createBrowserStandIns({ httpClient }: Services): Promise<Partial<Services>> {
  const fileStore = await openBrowserFileStore();
  const tokenStore = createBrowserTokenStore();
  return {
    dictation: createBrowserDictation(),
    fileStore,
    uploader: createBrowserUploader(fileStore),
    imageCache: createBrowserImageCache(),
    dialer: createBrowserDialer(),
    tokenStore,
    push: createBrowserPush({ httpClient, tokenStore }),
    backgroundSync: createBrowserBackgroundSync(),
    mediaPicker: createBrowserMediaPicker(),
    jpegEncoder: createBrowserJpegEncoder(),
    videoRecorder: createBrowserVideoRecorder(),
    VideoPlayer: BrowserVideoPlayer,
    screenReader: createBrowserScreenReader(),
    systemSettings: createBrowserSystemSettings(),
    textSharing: createBrowserTextSharing(),
    documents: createBrowserDocuments(),
    qrScanner: createBrowserQrScanner(),
  };
}
