import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { KIND_LABELS, type LocalMedia } from '@/domain/attachments/media';
import type { AttachmentView } from '@/domain/tickets/ticketViews';
import { useOutboxActions } from '@/hooks/outbox/useOutboxActions';
import { useSaveErrorHandler } from '@/hooks/outbox/useSaveErrorHandler';
import { useTicketActions } from '@/hooks/tickets/useTicketActions';

import { AttachmentGallery } from './AttachmentGallery';

interface TicketAttachmentsProps {
  ticketId: string;
  attachments: AttachmentView[];
  canAdd: boolean;
}

/** Renders the gallery and its notices as siblings, so the parent's `gap` spaces them. */
export function TicketAttachments({
  ticketId,
  attachments,
  canAdd,
}: TicketAttachmentsProps): ReactElement | null {
  const { addAttachment } = useTicketActions();
  const { discardItem, retryItem } = useOutboxActions();
  const handleSaveError = useSaveErrorHandler();

  async function enqueueUploads(newMedia: LocalMedia[]): Promise<void> {
    for (const media of newMedia) {
      await addAttachment(ticketId, media);
    }
  }

  if (attachments.length === 0 && !canAdd) {
    return null;
  }
  return (
    <>
      <AttachmentGallery
        attachments={attachments}
        target={{ screen: 'detail', ticketId }}
        canAdd={canAdd}
        onAdd={enqueueUploads}
        onRemove={(attachmentId) => void discardItem(attachmentId).catch(handleSaveError)}
      />
      {attachments.some(({ sync }) => sync?.state === 'waitingForWifi') && (
        <Banner
          tone="info"
          icon="wifi"
          title="Waiting for Wi-Fi"
          message="Data saver sends videos only on Wi-Fi."
        />
      )}
      {attachments.map(
        ({ id, kind, sync }, index) =>
          (sync?.state === 'failed' || sync?.state === 'rejected') && (
            <Banner
              key={id}
              tone="error"
              title={`${KIND_LABELS[kind]} ${index + 1} failed to send`}
              message={sync.error ?? 'It is still saved on this phone.'}
              action={{
                label: 'Retry',
                onPress: () => void retryItem(id).catch(handleSaveError),
              }}
            />
          ),
      )}
    </>
  );
}
