import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { RootScreenProps } from '@/app/navigation/routes';
import {
  CURRENT_PASSWORD_INPUT,
  getNextKeyProps,
  NEW_PASSWORD_INPUT,
} from '@/components/account/inputProps';
import { FormScroll } from '@/components/ui/FormScroll';
import { FormTextField } from '@/components/ui/FormTextField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useToast } from '@/contexts/ToastContext';
import { validateNewPassword } from '@/domain/accountValidation';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const { changePassword } = useAccountActions();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const submission = useFormSubmit(form, async (values) => {
    await changePassword(values);
    showToast('Password changed');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen>
      <ScreenHeader title="Change password" onBack={navigation.goBack} />
      <FormScroll footer={<SubmitButton label="Save password" {...submission} />}>
        <OfflineBanner message="Changing your password needs a connection." />
        <FormTextField
          control={form.control}
          name="currentPassword"
          rules={{ required: 'Enter your current password' }}
          label="Current password"
          {...CURRENT_PASSWORD_INPUT}
          {...getNextKeyProps(() => form.setFocus('newPassword'))}
        />
        <FormTextField
          control={form.control}
          name="newPassword"
          rules={{ validate: validateNewPassword }}
          label="New password"
          hint="You’ll stay signed in here, and be signed out on any other phone."
          {...NEW_PASSWORD_INPUT}
          enterKeyHint="go"
          onSubmitEditing={submission.submitForm}
        />
      </FormScroll>
    </Screen>
  );
}
