import { CATEGORY_LABELS, PRIORITY_LABELS } from '@/domain/labels';
import type { Category, Person, Priority } from '@/types/models';

import type { TicketFilters } from './ticketFilters';

/** The choices of the filter sheet. One `assignee` field keeps its two options exclusive. */
export interface TriageFilters {
  overdue?: true;
  priority?: Priority;
  category?: Category;
  assignee?: Person | 'unassigned';
}

interface ActiveFilter {
  name: keyof TriageFilters;
  label: string;
}

export function toTicketFilters({
  assignee,
  ...filters
}: TriageFilters): Omit<TicketFilters, 'scope'> {
  return assignee === 'unassigned'
    ? { ...filters, unassigned: true }
    : { ...filters, assigneeId: assignee?.id };
}

export function listActiveFilters(filters: TriageFilters): ActiveFilter[] {
  const { overdue, priority, category, assignee } = filters;
  const activeFilters: ActiveFilter[] = [];
  if (overdue) {
    activeFilters.push({ name: 'overdue', label: 'Overdue' });
  }
  if (priority) {
    activeFilters.push({ name: 'priority', label: PRIORITY_LABELS[priority] });
  }
  if (category) {
    activeFilters.push({ name: 'category', label: CATEGORY_LABELS[category] });
  }
  if (assignee) {
    const label = assignee === 'unassigned' ? 'Unassigned' : assignee.displayName;
    activeFilters.push({ name: 'assignee', label });
  }
  return activeFilters;
}
