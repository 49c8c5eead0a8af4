import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmLeaveSheet } from '@/components/ui/ConfirmLeaveSheet';
import { FormScroll } from '@/components/ui/FormScroll';
import { spacing } from '@/constants/theme';
import type { IncomingValues, TicketDraft } from '@/domain/tickets/ticketDraft';
import { useOutboxItems } from '@/hooks/outbox/useOutboxItems';
import type { InitialDraft } from '@/hooks/tickets/useInitialDraft';
import { useTicketForm } from '@/hooks/tickets/useTicketForm';

import { IncomingValuesPrompt } from './IncomingValuesPrompt';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { TicketFields } from './TicketFields';

interface TicketFormProps {
  initialDraft: InitialDraft;
  incomingValues: IncomingValues | undefined;
  onIncomingValuesHandled: () => void;
  onSubmitted: (ticketId: string) => void;
}

export function TicketForm({
  initialDraft,
  incomingValues,
  onIncomingValuesHandled,
  onSubmitted,
}: TicketFormProps): ReactElement {
  const { baseValues, storedDraft, rejectedTicketId } = initialDraft;
  const { form, isSubmitting, submitTicket } = useTicketForm(initialDraft, onSubmitted);
  const rejectionReason = useOutboxItems().find(({ id }) => id === rejectedTicketId)?.sync.error;
  const [isRestored, setIsRestored] = useState(storedDraft !== undefined);
  const [isImporting, setIsImporting] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function replaceDraft(draft: TicketDraft): void {
    form.reset(draft);
    setIsRestored(false);
  }

  return (
    <>
      <FormScroll
        ref={scrollRef}
        contentStyle={styles.content}
        footer={
          <Button
            label="Submit"
            loading={isSubmitting}
            disabled={isImporting}
            onPress={submitTicket}
          />
        }
      >
        {!!rejectionReason && (
          <Banner tone="error" title="This ticket wasn’t accepted" message={rejectionReason} />
        )}
        {isRestored && <RestoredDraftNotice onDiscard={() => replaceDraft(baseValues)} />}
        <TicketFields
          form={form}
          scrollRef={scrollRef}
          rejectedTicketId={rejectedTicketId}
          onImportingChange={setIsImporting}
        />
      </FormScroll>
      <ConfirmLeaveSheet
        hasUnsavedInput={isImporting}
        title="Still adding a photo or video"
        message="If you leave now, your draft is saved without it."
        confirmLabel="Leave"
      />
      {incomingValues && (
        <IncomingValuesPrompt
          key={JSON.stringify(incomingValues)}
          values={incomingValues}
          getDraft={form.getValues}
          onApply={incomingValues.prefill ? replaceDraft : form.reset}
          onDone={onIncomingValuesHandled}
        />
      )}
    </>
  );
}

// Denser than other forms, so that the attachments fit on a 390 × 844 screen.
const styles = StyleSheet.create({
  content: { gap: 10, paddingTop: spacing.sm },
});
