import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { DISPLAY_NAME_INPUT } from '@/components/account/inputProps';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useToast } from '@/contexts/ToastContext';
import { validateDisplayName } from '@/domain/accountValidation';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const user = useCurrentUser();
  const { updateUser } = useAccountActions();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: { displayName: user.displayName } });
  const submission = useFormSubmit(form, async ({ displayName }) => {
    await updateUser({ displayName });
    showToast('Name saved');
    onClose();
  });

  return (
    <BottomSheet
      visible
      title="Your name"
      subtitle={`Signed in as ${user.email}`}
      onClose={onClose}
      footer={<SubmitButton label="Save" {...submission} />}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        rules={{ validate: validateDisplayName }}
        {...DISPLAY_NAME_INPUT}
        hint="Your team sees it on tickets and comments."
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submission.submitForm}
      />
    </BottomSheet>
  );
}
