import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

interface ConfirmLeaveSheetProps extends Pick<
  ConfirmSheetProps,
  'title' | 'message' | 'confirmLabel'
> {
  hasUnsavedInput: boolean;
}

/**
 * Asks before a back button, Android's back action or the iOS swipe removes the screen. A `replace`
 * is the screen's own next step, so it proceeds.
 */
export function ConfirmLeaveSheet({
  hasUnsavedInput,
  ...wording
}: ConfirmLeaveSheetProps): ReactElement {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return (
    <ConfirmSheet
      destructive
      visible={!!pendingAction}
      {...wording}
      cancelLabel="Stay"
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
