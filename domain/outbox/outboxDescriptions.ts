import { PRIORITY_LABELS, STATUS_LABELS } from '@/domain/labels';

import type { OutboxEntry, SyncState, TicketChange } from './outboxItem';

export const SYNC_STATE_LABELS: Record<SyncState, string> = {
  pending: 'Pending',
  waitingForWifi: 'Waiting for Wi-Fi',
  failed: 'Failed to send',
  rejected: 'Not accepted',
  reverted: 'Not applied',
};

/** Returns whether `state` is a failure, as opposed to an expected wait. */
export function needsAttention(state: SyncState): boolean {
  return state !== 'pending' && state !== 'waitingForWifi';
}

function describeChange(change: TicketChange): string {
  switch (change.type) {
    case 'comment':
      return 'Comment';
    case 'edited':
      return 'Edited report';
    case 'assigned':
      return `Assign to ${change.assignee.displayName}`;
    case 'priority_changed':
      return `Set priority to ${PRIORITY_LABELS[change.toValue]}`;
    case 'status_changed':
      return change.fromValue === 'resolved' && change.toValue === 'in_progress'
        ? 'Reopen'
        : `Mark as ${STATUS_LABELS[change.toValue]}`;
  }
}

/** Returns the entry's heading in Pending changes, such as "Mark as Resolved". */
export function describeOutboxEntry(entry: OutboxEntry): string {
  switch (entry.op) {
    case 'createTicket':
      return 'New ticket';
    case 'addEvent':
      return describeChange(entry.payload);
    case 'uploadAttachment':
      return entry.payload.kind === 'video' ? 'Video' : 'Photo';
  }
}

/** Returns the text that the user typed for the entry, which discarding it would lose. */
export function getTypedText(entry: OutboxEntry): string {
  switch (entry.op) {
    case 'createTicket':
      return entry.payload.description;
    case 'addEvent':
      if (entry.payload.type === 'edited') {
        return `${entry.payload.title}\n${entry.payload.description}`.trim();
      }
      return 'text' in entry.payload ? (entry.payload.text ?? '') : '';
    case 'uploadAttachment':
      return '';
  }
}

/** Returns the consequence of discarding the entry, for its confirmation. */
export function describeDiscard(entry: OutboxEntry): string {
  switch (entry.op) {
    case 'createTicket':
      return 'The ticket will be deleted from this phone, with its photos, videos and comments. It won’t be sent.';
    case 'addEvent':
      return getTypedText(entry)
        ? 'What you wrote will be deleted from this phone. It won’t be sent.'
        : 'The change will be undone on this phone. It won’t be sent.';
    case 'uploadAttachment':
      return `The ${entry.payload.kind} will be deleted from Snagline on this phone. It won’t be sent.`;
  }
}
