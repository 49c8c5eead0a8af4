import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { spacing } from '@/constants/theme';
import { validateEmail } from '@/domain/accountValidation';
import { useSession } from '@/hooks/account/useSession';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import type { SignInInput } from '@/types/models';

import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT, getNextKeyProps } from './inputProps';

interface SignInFormProps {
  form: UseFormReturn<SignInInput>;
  onForgotPassword: (email: string) => void;
}

export function SignInForm({ form, onForgotPassword }: SignInFormProps): ReactElement {
  const { signIn, hasExpired } = useSession();
  const submission = useFormSubmit(form, signIn);
  return (
    <>
      {hasExpired && (
        <Banner
          tone="info"
          title="You’ve been signed out"
          message="Sign in to carry on. Anything you hadn’t sent is still saved on this phone."
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        rules={{ validate: validateEmail }}
        {...EMAIL_INPUT}
        {...getNextKeyProps(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        rules={{ required: 'Enter your password' }}
        label="Password"
        {...CURRENT_PASSWORD_INPUT}
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label="Sign in" style={{ marginTop: spacing.sm }} {...submission} />
      <Button
        variant="ghost"
        size="small"
        label="Forgot password?"
        onPress={() => onForgotPassword(form.getValues('email'))}
      />
    </>
  );
}
