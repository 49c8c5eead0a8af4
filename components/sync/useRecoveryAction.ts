import { useNavigation } from '@react-navigation/native';

import type { ButtonAction } from '@/components/ui/Button';
import type { SyncState } from '@/domain/outbox/outboxItem';
import { useOutboxActions } from '@/hooks/outbox/useOutboxActions';
import { useSaveErrorHandler } from '@/hooks/outbox/useSaveErrorHandler';

/** Returns Retry after a transient failure, and otherwise a link to the reason in Pending changes. */
export function useRecoveryAction(ticketId: string, state: SyncState | undefined): ButtonAction {
  const navigation = useNavigation();
  const { retryTicket } = useOutboxActions();
  const handleSaveError = useSaveErrorHandler();
  return state === 'failed'
    ? { label: 'Retry', onPress: () => retryTicket(ticketId).catch(handleSaveError) }
    : { label: 'Review', onPress: () => navigation.navigate('PendingChanges') };
}
