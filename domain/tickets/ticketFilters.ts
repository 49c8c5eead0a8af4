import type { Category, Priority, TicketScope, TicketStatus } from '@/types/models';

import type { TicketListItem } from './ticketViews';

/** The query parameters of `GET /tickets`. */
export interface TicketFilters {
  scope: TicketScope;
  status?: TicketStatus;
  q?: string;
  priority?: Priority;
  category?: Category;
  assigneeId?: string;
  unassigned?: boolean;
  overdue?: boolean;
}

export interface FilterContext {
  userId: string;
  nowMs: number;
}

export const ACTIVE_STATUSES: readonly TicketStatus[] = ['open', 'in_progress'];

export function isActiveStatus(status: TicketStatus): boolean {
  return ACTIVE_STATUSES.includes(status);
}

export function isOverdue(
  ticket: Pick<TicketListItem, 'status' | 'dueAt'>,
  nowMs: number,
): boolean {
  return (
    isActiveStatus(ticket.status) && ticket.dueAt !== undefined && Date.parse(ticket.dueAt) < nowMs
  );
}

export function isActiveAssignment(ticket: TicketListItem, userId: string): boolean {
  return ticket.assignee?.id === userId && isActiveStatus(ticket.status);
}

function matchesScope(ticket: TicketListItem, scope: TicketScope, userId: string): boolean {
  switch (scope) {
    case 'reported':
      return ticket.isReporter;
    case 'assigned':
      return ticket.assignee?.id === userId;
    case 'all':
      return true;
  }
}

/** Applies the server's rule for each filter except `q`. */
export function matchesFilters(
  ticket: TicketListItem,
  filters: TicketFilters,
  { userId, nowMs }: FilterContext,
): boolean {
  return (
    matchesScope(ticket, filters.scope, userId) &&
    (!filters.status || ticket.status === filters.status) &&
    (!filters.priority || ticket.priority === filters.priority) &&
    (!filters.category || ticket.category === filters.category) &&
    (!filters.assigneeId || ticket.assignee?.id === filters.assigneeId) &&
    (!filters.unassigned || (ticket.status === 'open' && !ticket.assignee)) &&
    (!filters.overdue || isOverdue(ticket, nowMs))
  );
}
