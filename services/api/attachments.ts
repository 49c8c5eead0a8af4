import type { LocalMedia, MediaSource } from '@/domain/attachments/media';
import type { FileStore } from '@/services/device/fileStore';
import type { UploadRequest } from '@/services/device/uploader';

import type { ApiClient } from './client';

/** Returns the multipart body of `POST /attachments`. A missing thumbnail file is omitted. */
export async function buildAttachmentUpload(
  fileStore: FileStore,
  ticketId: string,
  media: LocalMedia,
): Promise<Pick<UploadRequest, 'path' | 'mimeType' | 'parameters'>> {
  const parameters: Record<string, string> = { ticketId, clientId: media.id };
  if (media.thumbnailPath && (await fileStore.hasFile(media.thumbnailPath))) {
    parameters.thumbnail = await fileStore.readBase64(media.thumbnailPath);
  }
  // The server detects MP4 or MOV from the content.
  const mimeType = media.kind === 'photo' ? 'image/jpeg' : 'video/mp4';
  return { path: media.path, mimeType, parameters };
}

export function getAttachmentSource(
  api: Pick<ApiClient, 'getUrl' | 'headers'>,
  attachmentId: string,
  variant: 'thumbnail' | 'original',
): MediaSource {
  const suffix = variant === 'thumbnail' ? '/thumb' : '';
  return { uri: api.getUrl(`/attachments/${attachmentId}${suffix}`), headers: api.headers };
}
