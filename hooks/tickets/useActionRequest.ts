import { useRef, useState } from 'react';

import type { TicketChange } from '@/domain/outbox/outboxItem';
import { buildStatusChange, type TicketAction } from '@/domain/tickets/ticketActions';
import type { TicketView } from '@/domain/tickets/ticketViews';
import { useSaveErrorHandler } from '@/hooks/outbox/useSaveErrorHandler';
import { useServices } from '@/hooks/useServices';

import { useTicketActions } from './useTicketActions';

/** An action that awaits the user's input. */
export interface ActionRequest {
  action: Exclude<TicketAction, 'start'>;
  /** A snapshot, so that typed text survives a poll that changes or removes the ticket. */
  ticket: TicketView;
}

interface ActionRequestState {
  request: ActionRequest | undefined;
  requestAction: (ticket: TicketView, action: TicketAction) => void;
  /** Ends the request. If the phone cannot save, it shows an error and the request stays. */
  saveChange: (ticketId: string, change: TicketChange) => Promise<void>;
  cancelRequest: () => void;
}

export function useActionRequest(onSaved: (change: TicketChange) => void): ActionRequestState {
  const { haptics } = useServices();
  const { addEvent } = useTicketActions();
  const handleSaveError = useSaveErrorHandler();
  const [request, setRequest] = useState<ActionRequest>();
  // A second press before the first commit would queue the change twice.
  const isSaving = useRef(false);

  async function saveChange(ticketId: string, change: TicketChange): Promise<void> {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    try {
      await addEvent(ticketId, change);
      haptics.playEffect('success');
      setRequest(undefined);
      onSaved(change);
    } catch (error) {
      handleSaveError(error);
    } finally {
      isSaving.current = false;
    }
  }

  function requestAction(ticket: TicketView, action: TicketAction): void {
    if (action === 'start') {
      void saveChange(ticket.id, buildStatusChange(action));
    } else {
      setRequest({ action, ticket });
    }
  }

  return { request, requestAction, saveChange, cancelRequest: () => setRequest(undefined) };
}
