import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { EditDraft } from '@/domain/tickets/actionDraft';

import { TicketTextField } from '../TicketTextField';
import type { ActionSheetProps } from './actionSheetProps';
import { TextEntrySheet } from './TextEntrySheet';

export function EditSheet({
  initialInput,
  onSave,
  ...sheetProps
}: ActionSheetProps<EditDraft>): ReactElement {
  const form = useForm({ defaultValues: initialInput });
  const hasChanges = form.formState.isDirty || sheetProps.isRestored;

  function saveEdit({ title, description }: EditDraft): Promise<void> {
    return onSave({ type: 'edited', title: title.trim(), description: description.trim() });
  }

  return (
    <TextEntrySheet
      form={form}
      title="Edit ticket"
      submitLabel="Save"
      onSubmit={hasChanges ? saveEdit : sheetProps.onClose}
      {...sheetProps}
    >
      <TicketTextField control={form.control} name="title" label="Title" />
      <TicketTextField control={form.control} name="description" label="Description" multiline />
    </TextEntrySheet>
  );
}
