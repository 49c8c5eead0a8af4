import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { BackgroundSync } from './device/backgroundSync';
import type { Connectivity } from './device/connectivity';
import type { CrashReporter } from './device/crashReporter';
import type { Database } from './device/database';
import type { Dialer } from './device/dialer';
import type { Dictation } from './device/dictation';
import type { Documents } from './device/documents';
import type { FileStore } from './device/fileStore';
import type { Haptics } from './device/haptics';
import type { ImageCache } from './device/imageCache';
import type { JpegEncoder } from './device/jpegEncoder';
import type { MediaPicker } from './device/mediaPicker';
import type { Push } from './device/push';
import type { QrScanner } from './device/qrScanner';
import type { ScreenReader } from './device/screenReader';
import type { SystemSettings } from './device/systemSettings';
import type { TextSharing } from './device/textSharing';
import type { TokenStore } from './device/tokenStore';
import type { Uploader } from './device/uploader';
import type { VideoPlayerProps } from './device/videoPlayer';
import type { VideoRecorder } from './device/videoRecorder';

/** Everything the app needs from the device. An entry point or a test passes it to `App`. */
export interface Services {
  /** Has the API's base URL, and no credentials. */
  httpClient: AxiosInstance;
  /** Returns a random UUID. */
  createId: () => string;

  // Storage and sync
  database: Database;
  tokenStore: TokenStore;
  fileStore: FileStore;
  uploader: Uploader;
  imageCache: ImageCache;
  connectivity: Connectivity;
  backgroundSync: BackgroundSync;

  // Camera, microphone and media
  mediaPicker: MediaPicker;
  jpegEncoder: JpegEncoder;
  videoRecorder: VideoRecorder;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  qrScanner: QrScanner;
  dictation: Dictation;

  // System integration
  push: Push;
  dialer: Dialer;
  documents: Documents;
  textSharing: TextSharing;
  haptics: Haptics;
  screenReader: ScreenReader;
  systemSettings: SystemSettings;
  crashReporter: CrashReporter;
}
