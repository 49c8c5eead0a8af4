import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmRequestSheet } from '@/components/ui/ConfirmRequestSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { ApiError } from '@/services/api/errors';

export function RequestDeletionRow(): ReactElement {
  const navigation = useNavigation();
  const { requestDeletion } = useAccountActions();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [needsSuccessor, setNeedsSuccessor] = useState(false);

  async function sendDeletionRequest(): Promise<void> {
    try {
      await requestDeletion();
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'last_supervisor')) {
        throw error;
      }
      setNeedsSuccessor(true);
    }
  }

  return (
    <>
      <ListRow
        title="Request data deletion"
        icon="trash-outline"
        destructive
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmRequestSheet
          title="Delete your data?"
          message="In 7 days your account, personal details, photos and videos will be erased for good. Your tickets and comments stay, shown as “Deleted user”. You can cancel until then."
          confirmLabel="Request deletion"
          destructive
          sendRequest={sendDeletionRequest}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <ConfirmSheet
        visible={needsSuccessor}
        title="Hand over first"
        message="Your organisation needs a supervisor. Make another member a supervisor, then request deletion again."
        confirmLabel="Open Team"
        onConfirm={() => {
          setNeedsSuccessor(false);
          navigation.navigate('Team');
        }}
        onClose={() => setNeedsSuccessor(false)}
      />
    </>
  );
}
