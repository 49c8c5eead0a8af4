import type { JpegOptions } from '@/domain/attachments/media';
import type { JpegEncoder } from '@/services/device/jpegEncoder';

/** The returned URI names the source and the options. */
export function createFakeJpegEncoder(): JpegEncoder {
  const encodeImage = async (uri: string, options: JpegOptions): Promise<string> =>
    `${uri}?maxEdgePixels=${options.maxEdgePixels}&quality=${options.quality}`;
  return { encodePhoto: encodeImage, encodeFirstFrame: encodeImage };
}
