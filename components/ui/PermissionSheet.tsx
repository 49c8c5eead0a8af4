import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconMessage, type IconMessageProps } from './IconMessage';

interface PermissionSheetProps extends IconMessageProps {
  visible: boolean;
  confirmLabel?: string;
  /** Opens the system settings or requests the permission. The caller clears `visible`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function PermissionSheet({
  visible,
  confirmLabel = 'Open settings',
  onConfirm,
  onClose,
  ...content
}: PermissionSheetProps): ReactElement {
  const buttons = (
    <ButtonRow>
      <Button variant="outline" label="Not now" onPress={onClose} />
      <Button label={confirmLabel} onPress={onConfirm} />
    </ButtonRow>
  );
  return (
    <BottomSheet
      visible={visible}
      title={content.title}
      hidesTitle
      onClose={onClose}
      footer={buttons}
    >
      <IconMessage {...content} />
    </BottomSheet>
  );
}
