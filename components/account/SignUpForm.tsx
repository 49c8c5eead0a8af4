import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { spacing } from '@/constants/theme';
import {
  INVITE_CODE_LENGTH,
  validateDisplayName,
  validateEmail,
  validateNewPassword,
  validateOrganisationName,
} from '@/domain/accountValidation';
import { useSession } from '@/hooks/account/useSession';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import type { SignUpInput } from '@/types/models';

import { FormCodeField } from './FormCodeField';
import { DISPLAY_NAME_INPUT, EMAIL_INPUT, getNextKeyProps, NEW_PASSWORD_INPUT } from './inputProps';

const ORGANISATION_OPTIONS = [
  { value: 'inviteCode', label: 'Join an organisation' },
  { value: 'organisationName', label: 'Create one' },
] as const;

interface SignUpValues extends Required<SignUpInput> {
  /** The request carries exactly one of these two fields. */
  organisationField: 'inviteCode' | 'organisationName';
}

export const DEFAULT_SIGN_UP_VALUES: SignUpValues = {
  displayName: '',
  email: '',
  password: '',
  organisationField: 'inviteCode',
  inviteCode: '',
  organisationName: '',
};

export function SignUpForm({ form }: { form: UseFormReturn<SignUpValues> }): ReactElement {
  const { signUp } = useSession();
  const { control, setFocus, setValue } = form;
  const organisationField = useWatch({ control, name: 'organisationField' });
  const submission = useFormSubmit(form, ({ displayName, email, password, ...values }) =>
    signUp({ displayName, email, password, [organisationField]: values[organisationField] }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        rules={{ validate: validateDisplayName }}
        {...DISPLAY_NAME_INPUT}
        {...getNextKeyProps(() => setFocus('email'))}
      />
      <FormTextField
        control={control}
        name="email"
        rules={{ validate: validateEmail }}
        {...EMAIL_INPUT}
        {...getNextKeyProps(() => setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        rules={{ validate: validateNewPassword }}
        label="Password"
        {...NEW_PASSWORD_INPUT}
        {...getNextKeyProps(() => setFocus(organisationField))}
      />
      <SegmentedControl
        label="Join or create"
        options={ORGANISATION_OPTIONS}
        value={organisationField}
        onChange={(field) => setValue('organisationField', field)}
      />
      {organisationField === 'inviteCode' ? (
        <FormCodeField
          control={control}
          name="inviteCode"
          label="Invite code"
          hint="Your supervisor has it on the Team screen."
          length={INVITE_CODE_LENGTH}
          enterKeyHint="go"
          onSubmitEditing={submission.submitForm}
        />
      ) : (
        <FormTextField
          control={control}
          name="organisationName"
          rules={{ validate: validateOrganisationName }}
          label="Organisation name"
          hint="You’ll be its supervisor and can invite your team."
          icon="business-outline"
          autoCapitalize="words"
          enterKeyHint="go"
          onSubmitEditing={submission.submitForm}
        />
      )}
      <SubmitButton label="Create account" style={{ marginTop: spacing.sm }} {...submission} />
    </>
  );
}
