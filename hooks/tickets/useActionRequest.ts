import { useCallback, useEffect, useRef, useState } from 'react';

import type { TicketChange } from '@/domain/outbox/outboxItem';
import {
  getActionDraftKey,
  getInitialInput,
  hasDraftText,
  type ActionDraft,
  type ActionInput,
} from '@/domain/tickets/actionDraft';
import { buildStatusChange, type TicketAction } from '@/domain/tickets/ticketActions';
import type { TicketView } from '@/domain/tickets/ticketViews';
import { useSaveErrorHandler } from '@/hooks/outbox/useSaveErrorHandler';
import { useServices } from '@/hooks/useServices';

import { useDraftStorage } from './useDraftStorage';
import { useTicketActions } from './useTicketActions';

/** An action that awaits the user's input. It outlives a poll that changes or removes the ticket. */
export interface ActionRequest<Input = ActionInput> {
  initialInput: Input;
  draftKey: string;
  /** `initialInput` is text that the user typed before the app was killed. */
  isRestored: boolean;
}

interface ActionRequestState {
  request: ActionRequest | undefined;
  requestAction: (ticket: TicketView, action: TicketAction) => void;
  /** Ends the request. If the phone cannot save, it shows an error and the request stays. */
  saveChange: (change: TicketChange) => Promise<void>;
  /** Ends the request and deletes its draft. */
  cancelRequest: () => void;
}

/** Tracks the open sheet of a ticket's detail, and reopens one that has a stored draft. */
export function useActionRequest(
  ticketId: string,
  onSaved: (change: TicketChange) => void,
): ActionRequestState {
  const { crashReporter, haptics } = useServices();
  const { addEvent } = useTicketActions();
  const draftStorage = useDraftStorage();
  const handleSaveError = useSaveErrorHandler();
  const [request, setRequest] = useState<ActionRequest>();
  // A second press before the first commit would queue the change twice.
  const isSaving = useRef(false);
  const draftKey = getActionDraftKey(ticketId);

  useEffect(() => {
    async function restoreDraft(): Promise<void> {
      const draft = await draftStorage.read<ActionDraft>(draftKey);
      if (draft && hasDraftText(draft)) {
        setRequest({ initialInput: draft, draftKey, isRestored: true });
      }
    }
    restoreDraft().catch(crashReporter.reportError);
  }, [crashReporter, draftKey, draftStorage]);

  const saveChange = useCallback(
    async (change: TicketChange) => {
      if (isSaving.current) {
        return;
      }
      isSaving.current = true;
      try {
        await addEvent(ticketId, change, draftKey);
        haptics.playEffect('success');
        setRequest(undefined);
        onSaved(change);
      } catch (error) {
        handleSaveError(error);
      } finally {
        isSaving.current = false;
      }
    },
    [addEvent, draftKey, handleSaveError, haptics, onSaved, ticketId],
  );

  const requestAction = useCallback(
    (ticket: TicketView, action: TicketAction) => {
      if (action === 'start') {
        void saveChange(buildStatusChange(action));
      } else {
        setRequest({ initialInput: getInitialInput(ticket, action), draftKey, isRestored: false });
      }
    },
    [draftKey, saveChange],
  );

  function cancelRequest(): void {
    setRequest(undefined);
    draftStorage.remove(draftKey).catch(handleSaveError);
  }

  return { request, requestAction, saveChange, cancelRequest };
}
