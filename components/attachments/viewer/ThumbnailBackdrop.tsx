import type { ReactElement } from 'react';

import type { AttachmentView } from '@/domain/tickets/ticketViews';
import { useAttachmentSources } from '@/hooks/attachments/useAttachmentSources';

import { FittedImage } from './FittedImage';

/** Shows the cached thumbnail during a swipe, and until the full photo or video covers it. */
export function ThumbnailBackdrop({
  attachment,
}: {
  attachment: AttachmentView;
}): ReactElement | null {
  const { thumbnail } = useAttachmentSources(attachment);
  return thumbnail ? <FittedImage source={thumbnail} /> : null;
}
