import { useUserSession } from '@/contexts/SessionContext';
import type { TicketActions } from '@/services/outbox/ticketActions';

export function useTicketActions(): TicketActions {
  return useUserSession().ticketActions;
}
