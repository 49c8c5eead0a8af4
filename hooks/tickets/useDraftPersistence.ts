import { useLayoutEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useSaveErrorHandler } from '@/hooks/outbox/useSaveErrorHandler';

import { useDraftStorage } from './useDraftStorage';

/**
 * Stores the values of `form` on each change, with no debounce, because Android can kill the
 * process as soon as another app opens. Nothing is written while `isSubmitting`, because a late
 * dictation result would recreate the draft that the submit deletes.
 */
export function useDraftPersistence<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  draftKey: string,
  isSubmitting: boolean,
): void {
  const draftStorage = useDraftStorage();
  const handleSaveError = useSaveErrorHandler();

  useLayoutEffect(() => {
    if (isSubmitting) {
      return undefined;
    }
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => draftStorage.write(draftKey, values).catch(handleSaveError),
    });
  }, [draftKey, draftStorage, form, handleSaveError, isSubmitting]);
}
