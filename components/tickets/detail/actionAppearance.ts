import type { IconName } from '@/components/ui/Icon';
import type { TicketAction } from '@/domain/tickets/ticketActions';

export const ACTION_APPEARANCE: Record<TicketAction, { label: string; icon: IconName }> = {
  comment: { label: 'Comment', icon: 'chatbubble-outline' },
  edit: { label: 'Edit', icon: 'pencil' },
  assign: { label: 'Assign', icon: 'person-add' },
  setPriority: { label: 'Change priority', icon: 'flag' },
  start: { label: 'Start work', icon: 'construct' },
  resolve: { label: 'Resolve', icon: 'checkmark-circle' },
  reopen: { label: 'Reopen', icon: 'refresh' },
  close: { label: 'Close ticket', icon: 'lock-closed' },
  closeUnresolved: { label: 'Close without a fix', icon: 'close-circle' },
};
