import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { RootScreenProps } from '@/app/navigation/routes';
import { FormCodeField } from '@/components/account/FormCodeField';
import { EMAIL_INPUT, getNextKeyProps, NEW_PASSWORD_INPUT } from '@/components/account/inputProps';
import { Banner } from '@/components/ui/Banner';
import { FormScroll } from '@/components/ui/FormScroll';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useToast } from '@/contexts/ToastContext';
import { RESET_CODE_LENGTH, validateEmail, validateNewPassword } from '@/domain/accountValidation';
import { useSession } from '@/hooks/account/useSession';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactElement {
  const { resetPassword } = useSession();
  const { showToast } = useToast();
  const form = useForm({
    defaultValues: { email: route.params.email, resetCode: '', newPassword: '' },
  });
  const submission = useFormSubmit(form, async (values) => {
    await resetPassword(values);
    showToast('Password changed. Sign in with the new one.');
    navigation.popTo('Welcome', { email: values.email });
  });

  return (
    <Screen>
      <ScreenHeader title="Reset password" onBack={navigation.goBack} />
      <FormScroll footer={<SubmitButton label="Save password" {...submission} />}>
        <Banner
          tone="info"
          icon="key"
          title="Ask a supervisor for a reset code"
          message="They create it on the Team screen. If you’re the only supervisor, ask whoever runs Snagline for you."
        />
        <FormTextField
          control={form.control}
          name="email"
          rules={{ validate: validateEmail }}
          {...EMAIL_INPUT}
          {...getNextKeyProps(() => form.setFocus('resetCode'))}
        />
        <FormCodeField
          control={form.control}
          name="resetCode"
          label="Reset code"
          hint="A code works once, within an hour."
          length={RESET_CODE_LENGTH}
          {...getNextKeyProps(() => form.setFocus('newPassword'))}
        />
        <FormTextField
          control={form.control}
          name="newPassword"
          rules={{ validate: validateNewPassword }}
          label="New password"
          {...NEW_PASSWORD_INPUT}
          enterKeyHint="go"
          onSubmitEditing={submission.submitForm}
        />
      </FormScroll>
    </Screen>
  );
}
