import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { TicketChange } from '@/domain/outbox/outboxItem';
import type { TicketView } from '@/domain/tickets/ticketViews';

import { TicketTextField } from '../TicketTextField';
import { TextEntrySheet } from './TextEntrySheet';

interface EditSheetProps {
  ticket: TicketView;
  onSave: (change: TicketChange) => Promise<void>;
  onClose: () => void;
}

export function EditSheet({ ticket, onSave, onClose }: EditSheetProps): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { title: ticket.title, description: ticket.description },
  });
  const saveEdit = handleSubmit(({ title, description }) =>
    onSave({ type: 'edited', title: title.trim(), description: description.trim() }),
  );

  return (
    <TextEntrySheet
      title="Edit ticket"
      submitLabel="Save"
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={formState.isDirty ? saveEdit : onClose}
      onClose={onClose}
    >
      <TicketTextField control={control} name="title" label="Title" />
      <TicketTextField control={control} name="description" label="Description" multiline />
    </TextEntrySheet>
  );
}
