import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { RootScreenProps } from '@/app/navigation/routes';
import { EMAIL_INPUT, getNextKeyProps, NEW_PASSWORD_INPUT } from '@/components/account/inputProps';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Banner } from '@/components/ui/Banner';
import { CodeField } from '@/components/ui/CodeField';
import { FormScroll } from '@/components/ui/FormScroll';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useToast } from '@/contexts/ToastContext';
import {
  RESET_CODE_LENGTH,
  validateCode,
  validateEmail,
  validateNewPassword,
} from '@/domain/accountValidation';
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
      <FormScroll>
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
        <Controller
          control={form.control}
          name="resetCode"
          rules={{ validate: (code) => validateCode(code, RESET_CODE_LENGTH) }}
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <CodeField
              ref={ref}
              label="Reset code"
              hint="A code works once, within an hour."
              length={RESET_CODE_LENGTH}
              value={value}
              error={fieldState.error?.message}
              onChangeText={onChange}
              {...getNextKeyProps(() => form.setFocus('newPassword'))}
            />
          )}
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
        <SubmitButton label="Save password" {...submission} />
      </FormScroll>
    </Screen>
  );
}
