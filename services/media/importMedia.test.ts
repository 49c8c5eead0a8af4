import { randomUUID } from 'node:crypto';

import { createFakeCrashReporter } from '@/dev/fakes/crashReporter';
import { createFakeFileStore } from '@/dev/fakes/fileStore';
import { createFakeJpegEncoder } from '@/dev/fakes/jpegEncoder';

import { importMedia } from './importMedia';

const photo = { kind: 'photo', uri: 'file:///cache/a.heic' } as const;
const video = { kind: 'video', uri: 'file:///cache/a.mp4', durationMs: 12_400 } as const;
const options = { maxCount: 5, dataSaver: false };

function createServices() {
  return {
    createId: randomUUID,
    crashReporter: createFakeCrashReporter(),
    fileStore: createFakeFileStore(),
    jpegEncoder: createFakeJpegEncoder(),
  };
}

it.each([
  [false, 'maxEdgePixels=1600&quality=0.7'],
  [true, 'maxEdgePixels=1024&quality=0.5'],
])('stores the encoded photo with dataSaver=%s', async (dataSaver, expectedOptions) => {
  const services = createServices();

  const { media } = await importMedia(services, [photo], { ...options, dataSaver });

  expect([...services.fileStore.files]).toEqual([
    [media[0]?.path, `${photo.uri}?${expectedOptions}`],
  ]);
});

it('stores a video with its measured size, duration and thumbnail', async () => {
  const services = createServices();
  services.fileStore.sourceSizes.set(video.uri, 4_000_000);

  const { media } = await importMedia(services, [video], options);

  const [path, thumbnailPath] = await services.fileStore.listPaths();
  expect(media).toMatchObject([{ path, thumbnailPath, sizeBytes: 4_000_000, durationSec: 12 }]);
});

it('keeps the extension of a QuickTime video', async () => {
  const items = [{ ...video, mimeType: 'video/quicktime' }];

  const { media } = await importMedia(createServices(), items, options);

  expect(media[0]?.path).toMatch(/\.mov$/);
});

it('accepts a video at both limits', async () => {
  const services = createServices();
  services.fileStore.sourceSizes.set(video.uri, 50_000_000);

  const { media } = await importMedia(services, [{ ...video, durationMs: 60_499 }], options);

  expect(media).toHaveLength(1);
});

it.each([
  [{ durationMs: 60_500 }, 1, 'That video is 1:01 long. Trim it to 60 seconds or less.'],
  [{}, 50_000_001, 'That video is 51 MB. Trim it to 50 MB or less.'],
  [{ mimeType: 'video/webm' }, 1, expect.stringContaining('MP4 or MOV')],
])('refuses a video with %j and %i bytes', async (fields, sizeBytes, expectedMessage) => {
  const services = createServices();
  services.fileStore.sourceSizes.set(video.uri, sizeBytes);

  const result = await importMedia(services, [{ ...video, ...fields }], options);

  expect(result).toEqual({ media: [], errorMessages: [expectedMessage] });
  expect(await services.fileStore.listPaths()).toEqual([]);
});

it('keeps a video whose thumbnail cannot be generated', async () => {
  const services = createServices();
  jest.spyOn(services.jpegEncoder, 'encodeFirstFrame').mockRejectedValue(new Error('no decoder'));

  const { media } = await importMedia(services, [video], options);

  expect(media).toEqual([expect.not.objectContaining({ thumbnailPath: expect.any(String) })]);
});

it('imports the remaining items after one fails', async () => {
  const services = createServices();
  jest.spyOn(services.jpegEncoder, 'encodePhoto').mockRejectedValueOnce(new Error('truncated'));

  const result = await importMedia(services, [photo, video], options);

  expect(result).toMatchObject({
    media: [{ kind: 'video' }],
    errorMessages: [expect.stringContaining('That photo couldn’t be added')],
  });
});

it('leaves out items beyond maxCount and says so', async () => {
  const result = await importMedia(createServices(), [photo, video], { ...options, maxCount: 1 });

  expect(result).toMatchObject({
    media: [{ kind: 'photo' }],
    errorMessages: [expect.stringContaining('up to 5 photos and videos')],
  });
});
