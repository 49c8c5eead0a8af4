import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import type { JpegOptions } from '@/domain/attachments/media';

/** Each method writes a JPEG to the cache and returns its URI. Neither upscales. */
export interface JpegEncoder {
  encodePhoto(photoUri: string, options: JpegOptions): Promise<string>;
  encodeFirstFrame(videoUri: string, options: JpegOptions): Promise<string>;
}

export const VIDEO_LOAD_TIMEOUT_MS = 10_000;

async function encodeImage(
  source: string | VideoThumbnail,
  { maxEdgePixels, quality }: JpegOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  let image: ImageRef | undefined;
  try {
    // The decoded image is upright, whereas the picker's dimensions can be 0.
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > maxEdgePixels) {
      context.resize(width > height ? { width: maxEdgePixels } : { height: maxEdgePixels });
      const resizedImage = await context.renderAsync();
      image.release();
      image = resizedImage;
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    image?.release();
    context.release();
  }
}

/** On iOS, `replaceAsync` resolves before the player has the item that thumbnails come from. */
function loadVideo(player: VideoPlayer, videoUri: string): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`load video: timeout after ${VIDEO_LOAD_TIMEOUT_MS} ms`)),
      VIDEO_LOAD_TIMEOUT_MS,
    );
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') {
        resolve();
      } else if (status === 'error') {
        reject(new Error(`load video: ${error?.message}`));
      }
    });
    player.replaceAsync(videoUri).catch(reject);
  }).finally(() => clearTimeout(timer));
}

export function createExpoJpegEncoder(): JpegEncoder {
  return {
    encodePhoto: encodeImage,
    async encodeFirstFrame(videoUri, options) {
      const player = createVideoPlayer(null);
      try {
        await loadVideo(player, videoUri);
        const bounds = { maxWidth: options.maxEdgePixels, maxHeight: options.maxEdgePixels };
        const [frame] = await player.generateThumbnailsAsync([0], bounds);
        if (!frame) {
          throw new Error('generate video thumbnail: the player returned no frame');
        }
        return await encodeImage(frame, options);
      } finally {
        player.release();
      }
    },
  };
}
