import type { AttachmentKind } from '@/types/models';

export const MAX_ATTACHMENT_COUNT = 5;
export const MAX_VIDEO_DURATION_SEC = 60;
export const MAX_VIDEO_SIZE_BYTES = 50_000_000;

export const KIND_LABELS: Record<AttachmentKind, string> = { photo: 'Photo', video: 'Video' };

/** A photo or video in the file store. Drafts and outbox items persist it as JSON. */
export interface LocalMedia {
  /** The attachment's `clientId`, and therefore its `id` on the server. */
  id: string;
  kind: AttachmentKind;
  /** Relative to the file store, because an iOS update changes the app container's path. */
  path: string;
  /** A video's JPEG frame. Absent if the phone could not decode one. */
  thumbnailPath?: string;
  sizeBytes: number;
  durationSec?: number;
}

/** The address of an image or video, in the form that expo-image and expo-video accept. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** A result of the picker or the recorder. Its file is in the cache, which the system can purge. */
export type PickedMedia =
  | { kind: 'photo'; uri: string }
  | { kind: 'video'; uri: string; durationMs: number; mimeType?: string };

export interface JpegOptions {
  maxEdgePixels: number;
  /** From 0 to 1. */
  quality: number;
}

export const VIDEO_THUMBNAIL_OPTIONS: JpegOptions = { maxEdgePixels: 480, quality: 0.7 };

export function getPhotoOptions(dataSaver: boolean): JpegOptions {
  return dataSaver ? { maxEdgePixels: 1024, quality: 0.5 } : { maxEdgePixels: 1600, quality: 0.7 };
}

/** The server accepts ISO base media files only. */
const VIDEO_MIME_TYPES = ['video/mp4', 'video/quicktime', 'video/x-m4v'];

/** Returns the reason, for the user, that the server would refuse the video. */
export function validateVideo(video: {
  durationSec: number;
  sizeBytes: number;
  mimeType?: string;
}): string | undefined {
  if (video.mimeType && !VIDEO_MIME_TYPES.includes(video.mimeType)) {
    return 'That kind of video can’t be added. Choose an MP4 or MOV video, or record a new one.';
  }
  if (video.durationSec > MAX_VIDEO_DURATION_SEC) {
    const duration = formatVideoDuration(video.durationSec);
    return `That video is ${duration} long. Trim it to ${MAX_VIDEO_DURATION_SEC} seconds or less.`;
  }
  if (video.sizeBytes > MAX_VIDEO_SIZE_BYTES) {
    const size = formatMegabytes(video.sizeBytes);
    return `That video is ${size}. Trim it to ${formatMegabytes(MAX_VIDEO_SIZE_BYTES)} or less.`;
  }
  return undefined;
}

/** Rounds up, so that a size above the limit never reads as equal to it. */
function formatMegabytes(sizeBytes: number): string {
  return `${Math.ceil(sizeBytes / 1_000_000)} MB`;
}

/** Returns "0:12". */
export function formatVideoDuration(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}
