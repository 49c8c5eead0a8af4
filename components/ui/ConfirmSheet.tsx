import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Banner } from './Banner';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

export interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  error?: string;
  /** The sheet stays open until the caller clears `visible`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  loading,
  error,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const buttons = (
    <ButtonRow>
      <Button variant="outline" label={cancelLabel} disabled={loading} onPress={onClose} />
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        loading={loading}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
  return (
    <BottomSheet visible={visible} title={title} onClose={onClose} footer={buttons}>
      {!!error && <Banner tone="error" message={error} />}
      <AppText color="textSecondary">{message}</AppText>
    </BottomSheet>
  );
}
