import type { Priority } from '@/types/models';

import type { StatusAction } from './ticketActions';
import type { TicketView } from './ticketViews';

export type CommentAction = 'comment' | Exclude<StatusAction, 'start'>;

export interface CommentDraft {
  action: CommentAction;
  comment: string;
}

export interface EditDraft {
  action: 'edit';
  title: string;
  description: string;
}

/** The text in a sheet of a ticket's detail. It is persisted as JSON while the sheet is open. */
export type ActionDraft = CommentDraft | EditDraft;

export type ActionInput =
  | ActionDraft
  | { action: 'assign'; assigneeId?: string }
  | { action: 'setPriority'; priority: Priority };

export function getInitialInput(ticket: TicketView, action: ActionInput['action']): ActionInput {
  switch (action) {
    case 'assign':
      return { action, assigneeId: ticket.assignee?.id };
    case 'setPriority':
      return { action, priority: ticket.priority };
    case 'edit':
      return { action, title: ticket.title, description: ticket.description };
    default:
      return { action, comment: '' };
  }
}

export function getActionDraftKey(ticketId: string): string {
  return `ticketAction:${ticketId}`;
}

export function hasDraftText(draft: ActionDraft): boolean {
  return draft.action === 'edit' || draft.comment.trim() !== '';
}
