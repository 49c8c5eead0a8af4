import type { LocalMedia } from '@/domain/attachments/media';
import {
  hasTypedText,
  isReverted,
  type OutboxItem,
  type TicketValues,
} from '@/domain/outbox/outboxItem';

import type { Outbox } from './Outbox';
import type { OutboxSender } from './OutboxSender';
import { buildTicketItems } from './ticketActions';

export interface OutboxActions {
  retryItem(itemId: string): Promise<void>;
  retryTicket(ticketId: string): Promise<void>;
  retryAll(): Promise<void>;
  /** Discarding a new ticket also discards its events and attachments. */
  discardItem(itemId: string): Promise<void>;
  /** Corrects a ticket that the server rejected, and sends it again under the same ID. */
  replaceTicket(ticketId: string, values: TicketValues, media: LocalMedia[]): Promise<void>;
  /** Records that the user has seen the conflict message. Only events with typed text remain. */
  acknowledgeConflicts(): Promise<void>;
}

export function createOutboxActions(outbox: Outbox, sender: OutboxSender): OutboxActions {
  async function retryItems(items: readonly OutboxItem[]): Promise<void> {
    const itemIds = items.filter((item) => !isReverted(item)).map(({ id }) => id);
    await outbox.updateDelivery(itemIds, { status: 'queued', attemptCount: 0 });
    void sender.flush();
  }

  return {
    retryItem: (itemId) => retryItems(outbox.items.getValue().filter(({ id }) => id === itemId)),
    retryTicket: (ticketId) => retryItems(outbox.getTicketItems(ticketId)),
    retryAll: () => retryItems(outbox.items.getValue()),

    discardItem(itemId) {
      // The item that creates a ticket has the ticket's ID.
      const removedItems = outbox.items
        .getValue()
        .filter(({ id, ticketId }) => id === itemId || ticketId === itemId);
      return outbox.commitChange({ removedItems });
    },

    async replaceTicket(ticketId, values, media) {
      const items = outbox.getTicketItems(ticketId);
      // Any other ticket may already be on the server, where a replay would ignore the new values.
      if (!items.some(({ id, status }) => id === ticketId && status === 'rejected')) {
        throw new Error(`Cannot replace ticket id=${ticketId}: its status is not rejected`);
      }
      const removedItems = items.filter(
        (item) => item.op === 'uploadAttachment' && !media.some(({ id }) => id === item.id),
      );
      const savedItems = buildTicketItems(ticketId, values, media);
      await outbox.commitChange({ savedItems, removedItems });
    },

    acknowledgeConflicts() {
      const conflicts = outbox.items.getValue().filter(({ status }) => status === 'conflicted');
      const isKept = (item: OutboxItem): boolean =>
        item.op === 'addEvent' && hasTypedText(item.payload);
      return outbox.commitChange({
        savedItems: conflicts.filter(isKept).map((item) => ({ ...item, status: 'reverted' })),
        removedItems: conflicts.filter((item) => !isKept(item)),
      });
    },
  };
}
