import { useEffect } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { CONFLICT_MESSAGE } from '@/domain/outbox/outboxItem';
import { useIsForeground } from '@/hooks/device/useIsForeground';
import { useOutboxActions } from '@/hooks/outbox/useOutboxActions';
import { useOutboxItems } from '@/hooks/outbox/useOutboxItems';
import { useServices } from '@/hooks/useServices';

/** Tells the user that a change was reverted. A conflict in the background waits for their return. */
export function ConflictToast(): null {
  const { crashReporter } = useServices();
  const { showToast } = useToast();
  const { acknowledgeConflicts } = useOutboxActions();
  const isForeground = useIsForeground();
  const conflictId = useOutboxItems().find(({ status }) => status === 'conflicted')?.id;

  useEffect(() => {
    if (conflictId && isForeground) {
      showToast(CONFLICT_MESSAGE, 'error');
      acknowledgeConflicts().catch((error) => crashReporter.reportError(error));
    }
  }, [acknowledgeConflicts, conflictId, crashReporter, isForeground, showToast]);

  return null;
}
