import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useToast } from '@/contexts/ToastContext';
import { validateOrganisationName } from '@/domain/accountValidation';
import { useUpdateOrganisation } from '@/hooks/organisation/useUpdateOrganisation';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';

const TEXT_SETTINGS = {
  name: {
    title: 'Organisation name',
    fieldProps: {
      label: 'Name',
      hint: 'Everyone in your team sees it above their tickets.',
      icon: 'business-outline',
      autoCapitalize: 'words',
      rules: { validate: validateOrganisationName },
    },
  },
  emergencyNumber: {
    title: 'Emergency number',
    fieldProps: {
      label: 'Phone number',
      hint: 'Choose one that is always answered. Leave it empty to remove it.',
      icon: 'call-outline',
      inputMode: 'tel',
    },
  },
} as const;

export type TextSettingName = keyof typeof TEXT_SETTINGS;

interface TextSettingSheetProps {
  name: TextSettingName;
  value: string;
  onClose: () => void;
}

export function TextSettingSheet({ name, value, onClose }: TextSettingSheetProps): ReactElement {
  const { title, fieldProps } = TEXT_SETTINGS[name];
  const updateOrganisation = useUpdateOrganisation();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: { [name]: value } });
  const submission = useFormSubmit(form, async (update) => {
    await updateOrganisation(update);
    showToast(`${title} ${update[name]?.trim() ? 'saved' : 'removed'}`);
    onClose();
  });

  return (
    <BottomSheet
      visible
      title={title}
      onClose={onClose}
      footer={<SubmitButton label="Save" {...submission} />}
    >
      <FormTextField
        control={form.control}
        name={name}
        {...fieldProps}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submission.submitForm}
      />
    </BottomSheet>
  );
}
