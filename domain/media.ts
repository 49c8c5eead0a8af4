import type { AttachmentKind } from '@/types/models';

export const MAX_ATTACHMENT_COUNT = 5;
export const MAX_VIDEO_DURATION_SEC = 60;
export const MAX_VIDEO_SIZE_BYTES = 50_000_000;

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
