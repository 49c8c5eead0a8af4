import type { StatusAction } from './ticketActions';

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

export function getActionDraftKey(ticketId: string): string {
  return `ticketAction:${ticketId}`;
}

export function hasDraftText(draft: ActionDraft): boolean {
  return draft.action === 'edit' || draft.comment.trim() !== '';
}
