import {
  getPhotoOptions,
  type LocalMedia,
  MAX_ATTACHMENT_COUNT,
  type PickedMedia,
  validateVideo,
  VIDEO_THUMBNAIL_OPTIONS,
} from '@/domain/attachments/media';
import type { Services } from '@/services/Services';

type MediaServices = Pick<Services, 'createId' | 'crashReporter' | 'fileStore' | 'jpegEncoder'>;

interface MediaImport {
  media: LocalMedia[];
  /** The distinct reasons, for the user, that the other items were not imported. */
  errorMessages: string[];
}

/** Its message is for the user. */
class MediaValidationError extends Error {}

async function importPhoto(
  { createId, fileStore, jpegEncoder }: MediaServices,
  photoUri: string,
  dataSaver: boolean,
): Promise<LocalMedia> {
  const id = createId();
  const path = `${id}.jpg`;
  const jpegUri = await jpegEncoder.encodePhoto(photoUri, getPhotoOptions(dataSaver));
  return { id, kind: 'photo', path, sizeBytes: await fileStore.importFile(jpegUri, path) };
}

/** A video without a thumbnail is still usable, so a failure here is only reported. */
async function addThumbnail(
  { crashReporter, fileStore, jpegEncoder }: MediaServices,
  video: LocalMedia,
): Promise<LocalMedia> {
  const thumbnailPath = `${video.id}.thumbnail.jpg`;
  try {
    const videoUri = fileStore.getFileUri(video.path);
    const frameUri = await jpegEncoder.encodeFirstFrame(videoUri, VIDEO_THUMBNAIL_OPTIONS);
    await fileStore.importFile(frameUri, thumbnailPath);
    return { ...video, thumbnailPath };
  } catch (error) {
    crashReporter.reportError(error);
    return video;
  }
}

async function importVideo(
  services: MediaServices,
  { uri, durationMs, mimeType }: Extract<PickedMedia, { kind: 'video' }>,
): Promise<LocalMedia> {
  const id = services.createId();
  // iOS selects the parser for a local file by its extension.
  const path = mimeType === 'video/quicktime' ? `${id}.mov` : `${id}.mp4`;
  const durationSec = Math.round(durationMs / 1000);
  // The picker's own `fileSize` is optional, so the stored file is measured.
  const sizeBytes = await services.fileStore.importFile(uri, path);

  const validationMessage = validateVideo({ durationSec, sizeBytes, mimeType });
  if (validationMessage) {
    await services.fileStore.deleteFile(path);
    throw new MediaValidationError(validationMessage);
  }
  return addThumbnail(services, { id, kind: 'video', path, sizeBytes, durationSec });
}

/** Compresses, validates and stores up to `maxCount` items. One failure does not stop the rest. */
export async function importMedia(
  services: MediaServices,
  items: PickedMedia[],
  { maxCount, dataSaver }: { maxCount: number; dataSaver: boolean },
): Promise<MediaImport> {
  const media: LocalMedia[] = [];
  const errorMessages = new Set<string>();

  // Sequential, because decoding several photos at once exhausts an old phone's memory.
  for (const item of items) {
    if (media.length >= maxCount) {
      errorMessages.add(
        `A ticket holds up to ${MAX_ATTACHMENT_COUNT} photos and videos, so the rest were left out.`,
      );
      break;
    }
    try {
      media.push(
        item.kind === 'photo'
          ? await importPhoto(services, item.uri, dataSaver)
          : await importVideo(services, item),
      );
    } catch (error) {
      if (error instanceof MediaValidationError) {
        errorMessages.add(error.message);
      } else {
        services.crashReporter.reportError(error);
        errorMessages.add(
          `That ${item.kind} couldn’t be added. It may be damaged, or your phone may be out of space.`,
        );
      }
    }
  }
  return { media, errorMessages: [...errorMessages] };
}
