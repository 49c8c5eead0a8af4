import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** Asks before a navigation discards the user's words. Replacing the chat with the form keeps them. */
export function LeaveChatSheet({ hasText }: { hasText: boolean }): ReactElement {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(hasText, ({ data: { action } }) => {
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
      title="Leave without reporting?"
      message="No ticket has been created yet. What you wrote here will be discarded."
      confirmLabel="Discard"
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
