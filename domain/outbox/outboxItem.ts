import type { LocalMedia } from '@/domain/attachments/media';
import type { Category, Person, Priority, TicketSource, TicketStatus } from '@/types/models';

import { FAILED_ATTEMPT_COUNT } from './retry';

export const CONFLICT_MESSAGE = 'Ticket was changed by someone else';

export interface TicketValues {
  title: string;
  description: string;
  category: Category;
  location: string;
  priority: Priority;
  source: TicketSource;
}

export type TicketChange =
  | { type: 'comment'; text: string }
  | { type: 'status_changed'; fromValue: TicketStatus; toValue: TicketStatus; text?: string }
  | { type: 'assigned'; assignee: Person }
  | { type: 'priority_changed'; toValue: Priority }
  | { type: 'edited'; title: string; description: string };

/** Payloads are stored as JSON, so a change to their shape needs a SQLite migration. */
export type OutboxOperation =
  | { op: 'createTicket'; payload: TicketValues }
  | { op: 'addEvent'; payload: TicketChange }
  | { op: 'uploadAttachment'; payload: LocalMedia };

export interface DeliveryRecord {
  /** A `conflicted` event becomes `reverted`, or is deleted, once the user has been notified. */
  status: 'queued' | 'rejected' | 'conflicted' | 'reverted';
  attemptCount: number;
  lastError?: string;
}

export type OutboxItem = OutboxOperation &
  DeliveryRecord & {
    /** The `clientId`, which the server uses as the record's `id`. */
    id: string;
    ticketId: string;
    /** Labels the item even after its ticket has left the cache. */
    ticketTitle: string;
    createdAt: string;
  };

export type OutboxItemOf<Op extends OutboxItem['op']> = Extract<OutboxItem, { op: Op }>;

export type SyncState = 'pending' | 'waitingForWifi' | 'failed' | 'rejected' | 'reverted';

export interface SyncStatus {
  state: SyncState;
  /** The reason, in the user's words. */
  error?: string;
}

/** An outbox item as screens show it. */
export type OutboxEntry = OutboxItem & { sync: SyncStatus };

export function isReverted(item: OutboxItem): boolean {
  return item.status === 'conflicted' || item.status === 'reverted';
}

export function isVideoUpload(item: OutboxItem): boolean {
  return item.op === 'uploadAttachment' && item.payload.kind === 'video';
}

export function hasTypedText(change: TicketChange): boolean {
  return change.type === 'edited' || ('text' in change && Boolean(change.text));
}

export function getSyncStatus(item: OutboxItem, canUploadVideo: boolean): SyncStatus {
  if (isReverted(item)) {
    return { state: 'reverted', error: CONFLICT_MESSAGE };
  }
  if (item.status === 'rejected') {
    return { state: 'rejected', error: item.lastError };
  }
  if (isVideoUpload(item) && !canUploadVideo) {
    return { state: 'waitingForWifi' };
  }
  if (item.attemptCount >= FAILED_ATTEMPT_COUNT) {
    return { state: 'failed', error: item.lastError };
  }
  return { state: 'pending' };
}

/** Groups `items` by `ticketId`, keeping their order. */
export function groupByTicket<Item extends OutboxItem>(
  items: readonly Item[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    groups.set(item.ticketId, [...(groups.get(item.ticketId) ?? []), item]);
  }
  return groups;
}
