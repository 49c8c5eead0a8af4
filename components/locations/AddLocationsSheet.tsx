import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useToast } from '@/contexts/ToastContext';
import { formatCount } from '@/domain/labels';
import { useLocationActions } from '@/hooks/locations/useLocationActions';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import type { LocationImport } from '@/types/models';

function describeImport({ addedCount, duplicateCount }: LocationImport): string {
  if (addedCount === 0) {
    return 'Already in your list';
  }
  const summary = `Added ${formatCount(addedCount, 'location')}`;
  return duplicateCount > 0
    ? `${summary}, skipped ${formatCount(duplicateCount, 'repeat')}`
    : summary;
}

interface AddLocationsSheetProps {
  visible: boolean;
  onAdded: () => void;
  onClose: () => void;
}

/** Stays mounted while hidden, so that a dismissal keeps the text. */
export function AddLocationsSheet({
  visible,
  onAdded,
  onClose,
}: AddLocationsSheetProps): ReactElement {
  const { addLocations } = useLocationActions();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: { text: '' } });
  const submission = useFormSubmit(form, async ({ text }) => {
    const result = await addLocations(text);
    showToast(describeImport(result), result.addedCount > 0 ? 'success' : 'info');
    form.reset();
    onAdded();
    onClose();
  });

  return (
    <BottomSheet
      visible={visible}
      title="Add locations"
      onClose={onClose}
      footer={<SubmitButton label="Add" {...submission} />}
    >
      <FormTextField
        control={form.control}
        name="text"
        rules={{ validate: (text) => text.trim() !== '' || 'Enter at least one location' }}
        label="One location per line"
        placeholder={'Main building, reception\nWarehouse, bay 2'}
        hint="Or paste rows from a spreadsheet, without the headings. Repeats are skipped."
        multiline
        autoFocus
        autoCorrect={false}
      />
    </BottomSheet>
  );
}
