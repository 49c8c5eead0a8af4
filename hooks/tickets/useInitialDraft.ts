import { useEffect, useState } from 'react';

import {
  buildCorrectionDraft,
  EMPTY_DRAFT,
  getDraftKey,
  hasDraftContent,
  type TicketDraft,
} from '@/domain/tickets/ticketDraft';
import { useOutboxItems } from '@/hooks/outbox/useOutboxItems';
import { useServices } from '@/hooks/useServices';

import { useDraftStorage } from './useDraftStorage';

export interface InitialDraft {
  /** The form's values without a draft: empty, or those of the rejected ticket. */
  baseValues: TicketDraft;
  storedDraft?: TicketDraft;
  /** Absent for a new ticket, and for one that has left the outbox. */
  rejectedTicketId?: string;
}

/** Loads the ticket form's starting values once. Returns undefined while it does. */
export function useInitialDraft(ticketId: string | undefined): InitialDraft | undefined {
  const { crashReporter } = useServices();
  const draftStorage = useDraftStorage();
  const entries = useOutboxItems();
  const [correction] = useState(() =>
    ticketId ? buildCorrectionDraft(entries, ticketId) : undefined,
  );
  const [initialDraft, setInitialDraft] = useState<InitialDraft>();

  useEffect(() => {
    const base = {
      baseValues: correction ?? EMPTY_DRAFT,
      rejectedTicketId: correction && ticketId,
    };
    draftStorage.read<TicketDraft>(getDraftKey(base.rejectedTicketId)).then(
      (draft) =>
        setInitialDraft({
          ...base,
          storedDraft: draft && hasDraftContent(draft) ? draft : undefined,
        }),
      (error: unknown) => {
        // An unreadable draft must not prevent a new report.
        crashReporter.reportError(error);
        setInitialDraft(base);
      },
    );
  }, [correction, crashReporter, draftStorage, ticketId]);

  return initialDraft;
}
