import type { ImageCache } from '@/services/device/imageCache';

/** Fills the browser's HTTP cache, which a page cannot clear. */
export function createBrowserImageCache(): ImageCache {
  return {
    prefetchImage: ({ uri, headers }) =>
      fetch(uri, { headers }).then(
        (response) => response.ok,
        () => false,
      ),
    clearImages: () => Promise.resolve(),
  };
}
