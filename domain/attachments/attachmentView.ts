import type { AttachmentView } from '@/domain/tickets/ticketViews';

import type { LocalMedia } from './media';

export function toAttachmentView(localMedia: LocalMedia): AttachmentView {
  const { id, kind, durationSec, thumbnailPath } = localMedia;
  const hasThumbnail = kind === 'photo' || thumbnailPath !== undefined;
  return { id, kind, durationSec, hasThumbnail, localMedia };
}
