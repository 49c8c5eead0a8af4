import { useMemo } from 'react';

import type { MediaSource } from '@/domain/attachments/media';
import type { AttachmentView } from '@/domain/tickets/ticketViews';
import { useApiClient } from '@/hooks/api/useApiClient';
import { useServices } from '@/hooks/useServices';
import { getAttachmentSource } from '@/services/api/attachments';

interface AttachmentSources {
  original: MediaSource;
  thumbnail: MediaSource | undefined;
}

/** Locates an attachment on the phone until it has uploaded, and on the server afterwards. */
export function useAttachmentSources({
  id,
  kind,
  hasThumbnail,
  localMedia,
}: AttachmentView): AttachmentSources {
  const api = useApiClient();
  const { fileStore } = useServices();
  const path = localMedia?.path;
  const thumbnailPath = kind === 'photo' ? path : localMedia?.thumbnailPath;

  return useMemo(() => {
    if (path) {
      return {
        original: { uri: fileStore.getFileUri(path) },
        thumbnail: thumbnailPath ? { uri: fileStore.getFileUri(thumbnailPath) } : undefined,
      };
    }
    return {
      original: getAttachmentSource(api, id, 'original'),
      thumbnail: hasThumbnail ? getAttachmentSource(api, id, 'thumbnail') : undefined,
    };
  }, [api, fileStore, id, hasThumbnail, path, thumbnailPath]);
}
