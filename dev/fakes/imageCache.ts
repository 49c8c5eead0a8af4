import type { ImageCache } from '@/services/device/imageCache';

export interface FakeImageCache extends ImageCache {
  /** One entry for each prefetch since the cache was last cleared. */
  prefetchedUris: string[];
}

export function createFakeImageCache(): FakeImageCache {
  const imageCache: FakeImageCache = {
    prefetchedUris: [],
    async prefetchImage({ uri }) {
      imageCache.prefetchedUris.push(uri);
      return true;
    },
    async clearImages() {
      imageCache.prefetchedUris = [];
    },
  };
  return imageCache;
}
