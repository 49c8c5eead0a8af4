import type { TextFieldProps } from '@/components/ui/TextField';
import { MIN_PASSWORD_LENGTH } from '@/domain/accountValidation';

type InputProps = Partial<TextFieldProps>;

export const DISPLAY_NAME_INPUT = {
  label: 'Display name',
  icon: 'person-outline',
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
} satisfies InputProps;

export const EMAIL_INPUT = {
  label: 'E-mail',
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  // iOS pairs a saved password only with a field of this type.
  textContentType: 'username',
  autoCorrect: false,
} satisfies InputProps;

export const CURRENT_PASSWORD_INPUT = {
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'current-password',
  autoCorrect: false,
} satisfies InputProps;

export const NEW_PASSWORD_INPUT = {
  ...CURRENT_PASSWORD_INPUT,
  autoComplete: 'new-password',
  placeholder: `At least ${MIN_PASSWORD_LENGTH} characters`,
} satisfies InputProps;

/** Makes the keyboard's return key call `focusNextField` without closing the keyboard. */
export function getNextKeyProps(
  focusNextField: () => void,
): Pick<InputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
