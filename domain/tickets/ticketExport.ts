import { format } from 'date-fns/format';

import { CATEGORY_LABELS, PRIORITY_LABELS, SCOPE_LABELS, STATUS_LABELS } from '@/domain/labels';

import type { TicketFilters } from './ticketFilters';

export function getExportFileName(now: Date): string {
  return `snagline-tickets-${format(now, 'yyyy-MM-dd')}.csv`;
}

/** Returns a label for the scope and for each filter that narrows an export. */
export function listExportConditions(filters: TicketFilters): string[] {
  const { scope, status, priority, category, assigneeId, unassigned, overdue, q } = filters;
  return [
    scope === 'all' ? 'All tickets' : SCOPE_LABELS[scope],
    status && STATUS_LABELS[status],
    priority && `${PRIORITY_LABELS[priority]} priority`,
    category && CATEGORY_LABELS[category],
    assigneeId && 'Chosen assignee',
    unassigned && 'Unassigned',
    overdue && 'Overdue',
    q && `“${q}”`,
  ].filter((label): label is string => Boolean(label));
}
