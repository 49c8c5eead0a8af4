import { Image } from 'expo-image';

import { createExpoImageCache } from './imageCache';

it('prefetches to disk with the source’s headers', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const uri = 'https://api.example.com/attachments/a/thumb';
  const headers = { Authorization: 'Bearer token' };

  await createExpoImageCache().prefetchImage({ uri, headers });

  expect(prefetch).toHaveBeenCalledWith(uri, { headers, cachePolicy: 'disk' });
});

it.each(['clearMemoryCache', 'clearDiskCache'] as const)('calls %s on clear', async (method) => {
  const clearCache = jest.spyOn(Image, method).mockResolvedValue(true);

  await createExpoImageCache().clearImages();

  expect(clearCache).toHaveBeenCalled();
});
