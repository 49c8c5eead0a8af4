import type { ReactElement } from 'react';

import { Field } from '@/components/ui/Field';
import { toAttachmentView } from '@/domain/attachments/attachmentView';
import { MAX_ATTACHMENT_COUNT, type LocalMedia } from '@/domain/attachments/media';

import { AttachmentGallery } from './AttachmentGallery';

interface AttachmentFieldProps {
  value: LocalMedia[];
  /** A removed item's files stay until the next start, since a rejected ticket may refer to them. */
  onChange: (media: LocalMedia[]) => void;
  /** A form that is submitted during an import would omit the new items. */
  onImportingChange: (isImporting: boolean) => void;
  rejectedTicketId?: string;
}

export function AttachmentField({
  value,
  onChange,
  onImportingChange,
  rejectedTicketId,
}: AttachmentFieldProps): ReactElement {
  return (
    <Field label="Photos and videos" labelDetail={`${value.length} of ${MAX_ATTACHMENT_COUNT}`}>
      <AttachmentGallery
        attachments={value.map(toAttachmentView)}
        target={{ screen: 'form', ticketId: rejectedTicketId }}
        canAdd
        onAdd={(media) => onChange([...value, ...media])}
        onRemove={(mediaId) => onChange(value.filter(({ id }) => id !== mediaId))}
        onImportingChange={onImportingChange}
      />
    </Field>
  );
}
