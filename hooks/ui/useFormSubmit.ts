import { useRef } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { ApiError, getErrorMessage } from '@/services/api/errors';

export interface FormSubmit {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** The failure of the last request, when it names none of the form's fields. */
  errorMessage: string | undefined;
}

function getFieldMessages(error: unknown): Record<string, string> {
  if (!(error instanceof ApiError)) {
    return {};
  }
  // A 409 response has a code and no `fields`.
  return error.code === 'email_taken' ? { email: getErrorMessage(error) } : error.fields;
}

function showRequestError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const fieldMessages = getFieldMessages(error);
  const invalidNames = Object.keys(form.getValues()).filter((name) => name in fieldMessages);
  if (invalidNames.length === 0) {
    // The message is under the last field, where the keyboard can cover it.
    Keyboard.dismiss();
    form.setError('root', { message: getErrorMessage(error) });
  }
  invalidNames.forEach((name, index) => {
    form.setError(
      name as FieldPath<Values>,
      { message: fieldMessages[name] },
      { shouldFocus: index === 0 },
    );
  });
}

/** Validates `form`, calls `sendValues` once at a time, and maps its `ApiError` to the fields. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<void>,
): FormSubmit {
  const { haptics } = useServices();
  const { isSubmitting, errors } = useFormState({ control: form.control });
  // `isSubmitting` changes on the next render, which a second press can precede.
  const isInFlight = useRef(false);

  async function sendValidValues(values: Values): Promise<void> {
    try {
      await sendValues(values);
      haptics.playEffect('success');
    } catch (error) {
      haptics.playEffect('error');
      showRequestError(form, error);
    }
  }

  async function submitForm(): Promise<void> {
    if (isInFlight.current) {
      return;
    }
    isInFlight.current = true;
    await form.handleSubmit(sendValidValues)();
    isInFlight.current = false;
  }

  return { submitForm, isSubmitting, errorMessage: errors.root?.message };
}
