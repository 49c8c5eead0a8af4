import { Image } from 'expo-image';

import type { MediaSource } from '@/domain/attachments/media';

export interface ImageCache {
  /** Stores an image for offline display. Resolves to false if the download fails. */
  prefetchImage(source: MediaSource): Promise<boolean>;
  /** Entries are keyed by URI alone, so they must not outlive the session that loaded them. */
  clearImages(): Promise<void>;
}

export function createExpoImageCache(): ImageCache {
  return {
    prefetchImage: ({ uri, headers }) => Image.prefetch(uri, { headers, cachePolicy: 'disk' }),
    async clearImages() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
