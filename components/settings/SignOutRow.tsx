import { useState, type ReactElement } from 'react';

import { ConfirmRequestSheet } from '@/components/ui/ConfirmRequestSheet';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/labels';
import { useSession } from '@/hooks/account/useSession';
import { useOutboxItems } from '@/hooks/outbox/useOutboxItems';

function getConfirmation(unsentCount: number): { title: string; message: string } {
  if (unsentCount === 0) {
    return {
      title: 'Sign out?',
      message:
        'You’ll stop getting notifications on this phone, and you’ll need a connection to sign in again.',
    };
  }
  return {
    title: `Sign out with ${formatCount(unsentCount, 'unsent change')}?`,
    message:
      'Your team can’t see unsent changes. They stay saved, and are only sent when you sign in again on this phone.',
  };
}

export function SignOutRow(): ReactElement {
  const { signOut } = useSession();
  const unsentCount = useOutboxItems().length;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title="Sign out"
        icon="log-out-outline"
        iconColor="closed"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmRequestSheet
          {...getConfirmation(unsentCount)}
          confirmLabel="Sign out"
          destructive={unsentCount > 0}
          sendRequest={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
