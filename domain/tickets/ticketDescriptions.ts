import { formatTicketNumber, PRIORITY_LABELS, STATUS_LABELS } from '@/domain/labels';
import { SYNC_STATE_LABELS } from '@/domain/outbox/outboxDescriptions';
import { formatAge } from '@/domain/timeFormats';

import { isOverdue } from './ticketFilters';
import type { TicketListItem } from './ticketViews';

/** The parts of a list row that depend on the current time. */
export interface TicketTiming {
  age: string;
  isOverdue: boolean;
}

export function getTicketTiming(ticket: TicketListItem, nowMs: number): TicketTiming {
  return { age: formatAge(ticket.updatedAt, nowMs), isOverdue: isOverdue(ticket, nowMs) };
}

/** The server assigns the number, so a ticket without one has alerted nobody. */
export function isUnsentUrgent(ticket: Pick<TicketListItem, 'priority' | 'number'>): boolean {
  return ticket.priority === 'urgent' && ticket.number === undefined;
}

/** Returns a list row's content as one sentence for screen readers. */
export function describeTicket(ticket: TicketListItem, timing: TicketTiming): string {
  const parts = [
    ticket.title,
    ticket.number === undefined ? 'no number yet' : formatTicketNumber(ticket.number),
    ticket.location,
    STATUS_LABELS[ticket.status],
    `${PRIORITY_LABELS[ticket.priority]} priority`,
    timing.isOverdue && 'overdue',
    ticket.assignee && `assigned to ${ticket.assignee.displayName}`,
    ticket.sync ? SYNC_STATE_LABELS[ticket.sync.state] : `last update: ${timing.age}`,
    isUnsentUrgent(ticket) && 'nobody has been told yet',
  ];
  return parts.filter(Boolean).join(', ');
}
