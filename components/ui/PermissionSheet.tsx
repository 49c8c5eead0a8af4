import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useScreenReaderFocus } from '@/hooks/ui/useScreenReaderFocus';
import { useServices } from '@/hooks/useServices';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconMessage, type IconMessageProps } from './IconMessage';

interface PermissionSheetProps extends IconMessageProps {
  visible: boolean;
  onClose: () => void;
}

/** Explains a denied permission and links to the system settings. */
export function PermissionSheet({
  visible,
  onClose,
  ...content
}: PermissionSheetProps): ReactElement {
  const { crashReporter, systemSettings } = useServices();
  const focusMessage = useScreenReaderFocus();

  function openSettings(): void {
    onClose();
    systemSettings.openSettings().catch(crashReporter.reportError);
  }

  const buttons = (
    <ButtonRow>
      <Button variant="outline" label="Not now" onPress={onClose} />
      <Button label="Open settings" onPress={openSettings} />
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
      <View accessible onLayout={focusMessage}>
        <IconMessage {...content} />
      </View>
    </BottomSheet>
  );
}
