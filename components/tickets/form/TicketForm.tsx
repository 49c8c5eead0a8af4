import { useRef, useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AttachmentField } from '@/components/attachments/AttachmentField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmLeaveSheet } from '@/components/ui/ConfirmLeaveSheet';
import { FormScroll } from '@/components/ui/FormScroll';
import { spacing } from '@/constants/theme';
import type { IncomingValues, TicketDraft } from '@/domain/tickets/ticketDraft';
import { useOutboxItems } from '@/hooks/outbox/useOutboxItems';
import type { InitialDraft } from '@/hooks/tickets/useInitialDraft';
import { useTicketForm } from '@/hooks/tickets/useTicketForm';

import { TicketTextField } from '../TicketTextField';

import { CategoryField } from './CategoryField';
import { IncomingValuesPrompt } from './IncomingValuesPrompt';
import { LocationField } from './LocationField';
import { PriorityField } from './PriorityField';
import { RestoredDraftNotice } from './RestoredDraftNotice';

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
  const { control } = form;
  const rejectionReason = useOutboxItems().find(({ id }) => id === rejectedTicketId)?.sync.error;
  const [isRestored, setIsRestored] = useState(storedDraft !== undefined);
  const [isImporting, setIsImporting] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function replaceDraft(draft: TicketDraft): void {
    form.reset(draft);
    setIsRestored(false);
  }

  function scrollToOffset(offsetY: number): void {
    scrollRef.current?.scrollTo({ y: offsetY - spacing.lg });
  }

  function scrollToField(offsetY: number): void {
    Keyboard.dismiss();
    scrollToOffset(offsetY);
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
        <TicketTextField
          control={control}
          name="title"
          label="Title"
          placeholder="What’s wrong?"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('description')}
        />
        <TicketTextField
          control={control}
          name="description"
          label="Description"
          placeholder="Add details (optional)"
          multiline
          style={styles.description}
        />
        <CategoryField control={control} onScrollRequest={scrollToField} />
        <LocationField form={form} onScrollRequest={scrollToOffset} />
        <PriorityField control={control} />
        <Controller
          control={control}
          name="media"
          render={({ field: { value, onChange } }) => (
            <AttachmentField
              value={value}
              onChange={onChange}
              onImportingChange={setIsImporting}
              rejectedTicketId={rejectedTicketId}
            />
          )}
        />
      </FormScroll>
      <ConfirmLeaveSheet
        hasUnsavedInput={isImporting}
        title="Leave before it’s added?"
        message="Your draft is saved, but a photo or video that is still being added will be left out."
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
  description: { minHeight: 70 },
});
