import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { spacing } from '@/constants/theme';

interface TextEntrySheetProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  isDirty: boolean;
  isSubmitting: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a form, which asks before it discards typed text. */
export function TextEntrySheet({
  submitLabel,
  isDirty,
  isSubmitting,
  onSubmit,
  onClose,
  children,
  ...sheetProps
}: TextEntrySheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = isDirty ? () => setIsConfirming(true) : onClose;
  const buttons = (
    <ButtonRow>
      <Button variant="outline" label="Cancel" onPress={requestClose} />
      <Button label={submitLabel} loading={isSubmitting} onPress={onSubmit} />
    </ButtonRow>
  );

  return (
    <>
      <BottomSheet visible onClose={requestClose} footer={buttons} {...sheetProps}>
        <View style={styles.fields}>{children}</View>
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
