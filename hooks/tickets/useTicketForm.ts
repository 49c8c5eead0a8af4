import { useForm, type UseFormReturn } from 'react-hook-form';

import { getDraftKey, toTicketValues, type TicketDraft } from '@/domain/tickets/ticketDraft';
import { useOutboxActions } from '@/hooks/outbox/useOutboxActions';
import { useSaveErrorHandler } from '@/hooks/outbox/useSaveErrorHandler';
import { useServices } from '@/hooks/useServices';

import { useDraftPersistence } from './useDraftPersistence';
import { useDraftStorage } from './useDraftStorage';
import type { InitialDraft } from './useInitialDraft';
import { useTicketActions } from './useTicketActions';

interface TicketFormState {
  form: UseFormReturn<TicketDraft>;
  /** Stays true after a successful submit, while the screen is being replaced. */
  isSubmitting: boolean;
  submitTicket: () => void;
}

/** Owns the ticket form's state, persists it on each change, and queues the ticket on submit. */
export function useTicketForm(
  { baseValues, storedDraft, rejectedTicketId }: InitialDraft,
  onSubmitted: (ticketId: string) => void,
): TicketFormState {
  const { haptics } = useServices();
  const { createTicket } = useTicketActions();
  const { replaceTicket } = useOutboxActions();
  const draftStorage = useDraftStorage();
  const handleSaveError = useSaveErrorHandler();
  const form = useForm<TicketDraft>({ defaultValues: storedDraft ?? baseValues });
  const { isSubmitting: isSaving, isSubmitSuccessful } = form.formState;
  const isSubmitting = isSaving || isSubmitSuccessful;
  const draftKey = getDraftKey(rejectedTicketId);
  useDraftPersistence(form, draftKey, isSubmitting);

  async function saveTicket(draft: TicketDraft): Promise<string> {
    if (!rejectedTicketId) {
      return createTicket(toTicketValues(draft), draft.media, draftKey);
    }
    await replaceTicket(rejectedTicketId, toTicketValues(draft), draft.media);
    await draftStorage.remove(draftKey);
    return rejectedTicketId;
  }

  const validateAndSave = form.handleSubmit(
    async (draft) => {
      const ticketId = await saveTicket(draft);
      haptics.playEffect('success');
      onSubmitted(ticketId);
    },
    () => haptics.playEffect('error'),
  );

  return { form, isSubmitting, submitTicket: () => validateAndSave().catch(handleSaveError) };
}
