import type { AxiosInstance } from 'axios';
import type { Dictation } from './device/dictation';
import type { FileStore } from './device/fileStore';
import type { Uploader } from './device/uploader';
import type { ImageCache } from './device/imageCache';
import type { Dialer } from './device/dialer';
import type { Database } from './device/database';
import type { TokenStore } from './device/tokenStore';
import type { Connectivity } from './device/connectivity';
import type { BackgroundSync } from './device/backgroundSync';
import type { MediaPicker } from './device/mediaPicker';
import type { JpegEncoder } from './device/jpegEncoder';
import type { ComponentType } from 'react';
import type { VideoPlayerProps } from './device/videoPlayer';
import type { CrashReporter } from './device/crashReporter';

/** Everything the app needs from the device. An entry point or a test passes it to `App`. */
export interface Services {
  /** Has the API's base URL, and no credentials. */
  httpClient: AxiosInstance;
  /** Returns a random UUID. */
  createId: () => string;
  dictation: Dictation;
  fileStore: FileStore;
  uploader: Uploader;
  imageCache: ImageCache;
  dialer: Dialer;
  database: Database;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  backgroundSync: BackgroundSync;
  mediaPicker: MediaPicker;
  jpegEncoder: JpegEncoder;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  crashReporter: CrashReporter;
}
