import type {
  Category,
  Priority,
  Role,
  TicketScope,
  TicketSource,
  TicketStatus,
} from '@/types/models';

/** In workflow order. */
export const STATUSES: readonly TicketStatus[] = ['open', 'in_progress', 'resolved', 'closed'];

/** In ascending order. */
export const PRIORITIES: readonly Priority[] = ['low', 'medium', 'high', 'urgent'];

export const CATEGORIES: readonly Category[] = [
  'electrical',
  'plumbing',
  'hvac',
  'cleaning',
  'security',
  'structural',
  'it',
  'other',
];

export const STATUS_LABELS: Record<TicketStatus, string> = {
  open: 'Open',
  in_progress: 'In-Progress',
  resolved: 'Resolved',
  closed: 'Closed',
};

export const PRIORITY_LABELS: Record<Priority, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  urgent: 'Urgent',
};

export const CATEGORY_LABELS: Record<Category, string> = {
  electrical: 'Electrical',
  plumbing: 'Plumbing',
  hvac: 'HVAC',
  cleaning: 'Cleaning',
  security: 'Security',
  structural: 'Structural',
  it: 'IT',
  other: 'Other',
};

export const ROLE_LABELS: Record<Role, string> = {
  reporter: 'Reporter',
  technician: 'Technician',
  supervisor: 'Supervisor',
};

export const SCOPE_LABELS: Record<TicketScope, string> = {
  reported: 'My tickets',
  assigned: 'Assigned to me',
  all: 'All',
};

export const SOURCE_LABELS: Record<TicketSource, string> = { form: 'Form', ai_chat: 'Quick chat' };

/** Returns "#142", or "—" for a ticket that the server has not numbered yet. */
export function formatTicketNumber(ticketNumber: number | null | undefined): string {
  return ticketNumber ? `#${ticketNumber}` : '—';
}

/** Returns "1 change" or "3 changes". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}
