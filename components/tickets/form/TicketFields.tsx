import { memo, type ReactElement, type RefObject } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AttachmentField } from '@/components/attachments/AttachmentField';
import { spacing } from '@/constants/theme';
import type { TicketDraft } from '@/domain/tickets/ticketDraft';

import { TicketTextField } from '../TicketTextField';
import { CategoryField } from './CategoryField';
import { LocationField } from './LocationField';
import { PriorityField } from './PriorityField';

interface TicketFieldsProps {
  form: UseFormReturn<TicketDraft>;
  /** The scroll view whose direct children the fields are. */
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  rejectedTicketId: string | undefined;
  onImportingChange: (isImporting: boolean) => void;
}

/** Memoised, because each field subscribes to its own part of the form's state. */
export const TicketFields = memo(function TicketFields({
  form,
  scrollRef,
  rejectedTicketId,
  onImportingChange,
}: TicketFieldsProps): ReactElement {
  const { control } = form;

  function scrollToOffset(offsetY: number): void {
    scrollRef.current?.scrollTo({ y: offsetY - spacing.lg });
  }

  function scrollToField(offsetY: number): void {
    Keyboard.dismiss();
    scrollToOffset(offsetY);
  }

  return (
    <>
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
            onImportingChange={onImportingChange}
            rejectedTicketId={rejectedTicketId}
          />
        )}
      />
    </>
  );
});

const styles = StyleSheet.create({ description: { minHeight: 70 } });
