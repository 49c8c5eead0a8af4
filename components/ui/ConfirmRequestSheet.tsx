import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/services/api/errors';

import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

interface ConfirmRequestSheetProps extends Pick<
  ConfirmSheetProps,
  'title' | 'message' | 'confirmLabel' | 'destructive' | 'onClose'
> {
  sendRequest: () => Promise<unknown>;
}

/**
 * A confirmation that is visible while mounted. It stays open during `sendRequest`, closes when
 * that succeeds, and shows the error when it fails.
 */
export function ConfirmRequestSheet({
  sendRequest,
  onClose,
  ...content
}: ConfirmRequestSheetProps): ReactElement {
  const request = useMutation({ mutationFn: () => sendRequest() });
  return (
    <ConfirmSheet
      visible
      loading={request.isPending}
      error={request.error ? getErrorMessage(request.error) : undefined}
      onConfirm={() => request.mutate(undefined, { onSuccess: onClose })}
      onClose={() => {
        if (!request.isPending) {
          onClose();
        }
      }}
      {...content}
    />
  );
}
