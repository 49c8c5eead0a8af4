import { useState, type ReactElement, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { spacing } from '@/constants/theme';
import type { ActionDraft } from '@/domain/tickets/actionDraft';
import type { ActionRequest } from '@/hooks/tickets/useActionRequest';
import { useDraftPersistence } from '@/hooks/tickets/useDraftPersistence';

interface TextEntrySheetProps<Draft extends ActionDraft> extends Omit<
  ActionRequest,
  'initialInput'
> {
  form: UseFormReturn<Draft>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  onSubmit: (draft: Draft) => void | Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a form. It stores typed text, and asks before it discards any. */
export function TextEntrySheet<Draft extends ActionDraft>({
  form,
  draftKey,
  isRestored,
  submitLabel,
  onSubmit,
  onClose,
  children,
  ...sheetProps
}: TextEntrySheetProps<Draft>): ReactElement {
  const { isDirty, isSubmitting } = form.formState;
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = isDirty || isRestored ? () => setIsConfirming(true) : onClose;
  useDraftPersistence(form, draftKey, isSubmitting);

  const buttons = (
    <ButtonRow>
      <Button variant="outline" label="Cancel" onPress={requestClose} />
      <Button label={submitLabel} loading={isSubmitting} onPress={form.handleSubmit(onSubmit)} />
    </ButtonRow>
  );

  return (
    <>
      <BottomSheet visible onClose={requestClose} footer={buttons} {...sheetProps}>
        <View style={styles.fields}>
          {isRestored && (
            <Banner tone="info" icon="document-text" message="We kept what you were writing." />
          )}
          {children}
        </View>
      </BottomSheet>
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title="Discard what you wrote?"
        message="It hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md, paddingTop: spacing.xs } });
