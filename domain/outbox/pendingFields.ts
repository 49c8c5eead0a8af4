import type { TicketListItem } from '@/domain/tickets/ticketViews';

import {
  isReverted,
  type OutboxEntry,
  type OutboxItemOf,
  type SyncState,
  type SyncStatus,
  type TicketChange,
} from './outboxItem';

/** The fields that a list row and a ticket's detail share. */
type TicketFields = Omit<TicketListItem, 'isReporter'>;

const STATES_BY_SEVERITY: SyncState[] = ['rejected', 'failed', 'pending', 'waitingForWifi'];

export function getMostSevereStatus(entries: readonly OutboxEntry[]): SyncStatus | undefined {
  return STATES_BY_SEVERITY.flatMap((state) =>
    entries.filter(({ sync }) => sync.state === state),
  )[0]?.sync;
}

export function getChangedFields(change: TicketChange): Partial<TicketFields> {
  switch (change.type) {
    case 'comment':
      return {};
    case 'status_changed':
      return { status: change.toValue };
    case 'assigned':
      return { assignee: change.assignee };
    case 'priority_changed':
      // The server derives dueAt from the priority, so it is unknown until the change is sent.
      return { priority: change.toValue, dueAt: undefined };
    case 'edited':
      return { title: change.title, description: change.description };
  }
}

export function getUnsentTicketFields(item: OutboxItemOf<'createTicket'>): TicketFields {
  const { title, description, category, location, priority } = item.payload;
  const { id, createdAt: updatedAt } = item;
  return { id, title, description, category, location, priority, status: 'open', updatedAt };
}

/** Returns the list row of one ticket, given its server row, if any, and its outbox entries. */
export function applyPendingChangesToRow(
  serverRow: TicketListItem | undefined,
  entries: readonly OutboxEntry[],
): TicketListItem | undefined {
  const appliedEntries = entries.filter((entry) => !isReverted(entry));
  if (appliedEntries.length === 0) {
    return serverRow;
  }

  let row = serverRow;
  for (const entry of appliedEntries) {
    if (entry.op === 'createTicket') {
      row ??= { ...getUnsentTicketFields(entry), isReporter: true };
    } else if (entry.op === 'addEvent' && row) {
      row = { ...row, ...getChangedFields(entry.payload), updatedAt: entry.createdAt };
    }
  }
  return row && { ...row, sync: getMostSevereStatus(appliedEntries) };
}
