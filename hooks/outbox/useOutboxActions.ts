import { useUserSession } from '@/contexts/SessionContext';
import type { OutboxActions } from '@/services/outbox/outboxActions';

export function useOutboxActions(): OutboxActions {
  return useUserSession().outboxActions;
}
