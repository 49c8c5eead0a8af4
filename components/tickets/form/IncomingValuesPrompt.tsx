import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import {
  applyIncomingValues,
  wouldOverwriteDraft,
  type IncomingValues,
  type TicketDraft,
} from '@/domain/tickets/ticketDraft';

interface IncomingValuesPromptProps {
  /** Read on mount, so the caller gives each new set of values its own `key`. */
  values: IncomingValues;
  getDraft: () => TicketDraft;
  onApply: (draft: TicketDraft) => void;
  onDone: () => void;
}

/** Applies values from the chat or a link: at once, or after asking if that would lose input. */
export function IncomingValuesPrompt({
  values,
  getDraft,
  onApply,
  onDone,
}: IncomingValuesPromptProps): ReactElement {
  const [needsConfirmation] = useState(() => wouldOverwriteDraft(getDraft(), values));

  function applyValues(): void {
    onApply(applyIncomingValues(getDraft(), values));
    onDone();
  }

  const applyWithoutAsking = useEffectEvent(applyValues);
  useEffect(() => {
    if (!needsConfirmation) {
      applyWithoutAsking();
    }
  }, [needsConfirmation]);

  const wording = values.prefill
    ? {
        title: 'Replace your unsent draft?',
        message:
          'You started another ticket earlier. Replacing it removes its text, photos and videos.',
      }
    : {
        title: 'Replace the location?',
        message: `Your unsent draft already has a location. Replace it with “${values.location}”?`,
      };
  return (
    <ConfirmSheet
      visible={needsConfirmation}
      destructive={values.prefill !== undefined}
      {...wording}
      confirmLabel="Replace"
      cancelLabel="Keep draft"
      onConfirm={applyValues}
      onClose={onDone}
    />
  );
}
