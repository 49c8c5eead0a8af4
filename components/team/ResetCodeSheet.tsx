import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { formatClockTime } from '@/domain/timeFormats';
import { useApiClient } from '@/hooks/api/useApiClient';
import { getErrorMessage } from '@/services/api/errors';
import { createResetCode } from '@/services/api/members';
import type { Member } from '@/types/models';

import { CodeDisplay } from './CodeDisplay';

interface ResetCodeSheetProps {
  member: Member;
  onClose: () => void;
}

export function ResetCodeSheet({ member, onClose }: ResetCodeSheetProps): ReactElement {
  const api = useApiClient();
  const request = useMutation({ mutationFn: () => createResetCode(api, member.id) });

  if (!request.data) {
    return (
      <ConfirmSheet
        visible
        title="Create a reset code?"
        message={`Whoever has the code can set a new password for ${member.email}. Give it only to ${member.displayName}.`}
        confirmLabel="Create code"
        loading={request.isPending}
        error={request.error ? getErrorMessage(request.error) : undefined}
        onConfirm={request.mutate}
        onClose={onClose}
      />
    );
  }

  const { resetCode, expiresAt } = request.data;
  return (
    <BottomSheet visible title="Reset code" onClose={onClose}>
      <AppText color="textSecondary">
        {member.displayName} enters it under “Forgot password?” on the sign-in screen.
      </AppText>
      <CodeDisplay
        code={resetCode}
        caption={`Works once, until ${formatClockTime(expiresAt)}.`}
        shareMessage={`Open Snagline, choose “Forgot password?” and enter this code within an hour: ${resetCode}`}
      />
      <Button variant="ghost" label="Done" onPress={onClose} />
    </BottomSheet>
  );
}
