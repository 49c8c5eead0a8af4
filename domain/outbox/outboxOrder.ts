import { isReverted, type OutboxItem } from './outboxItem';

/** Returns whether `item` must wait for `earlierItem`, an unsent item of the same ticket. */
function isBlockedBy(item: OutboxItem, earlierItem: OutboxItem): boolean {
  if (earlierItem.op === 'createTicket') {
    return true;
  }
  if (item.op !== 'addEvent' || earlierItem.op !== 'addEvent' || isReverted(earlierItem)) {
    return false;
  }
  if (earlierItem.status === 'queued') {
    return true;
  }

  // A rejected event waits for the user, so it blocks only the events that build on it.
  const { type } = item.payload;
  const earlierType = earlierItem.payload.type;
  const changesSameField = type === earlierType && type !== 'comment';
  return changesSameField || (type === 'status_changed' && earlierType === 'assigned');
}

/** Returns the queued items that no earlier item blocks. `items` must be oldest first. */
export function findSendableItems(items: readonly OutboxItem[]): OutboxItem[] {
  const earlierItemsByTicket = new Map<string, OutboxItem[]>();
  const sendableItems: OutboxItem[] = [];

  for (const item of items) {
    const earlierItems = earlierItemsByTicket.get(item.ticketId) ?? [];
    const isBlocked = earlierItems.some((earlierItem) => isBlockedBy(item, earlierItem));
    if (item.status === 'queued' && !isBlocked) {
      sendableItems.push(item);
    }
    earlierItemsByTicket.set(item.ticketId, [...earlierItems, item]);
  }
  return sendableItems;
}
