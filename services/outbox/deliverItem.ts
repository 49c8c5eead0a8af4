import type { OutboxItem } from '@/domain/outbox/outboxItem';
import type { UserStores } from '@/services/session/userStores';
import type { TicketLoader } from '@/services/tickets/TicketLoader';

import { classifyFailure, describeFailure, type FailureKind } from './classifyFailure';
import { type Receipt, sendRequest } from './sendRequest';

export type DeliveryResult = 'sent' | FailureKind;

/** Stores the response and removes the item in one transaction, so that a crash hides neither. */
function storeReceipt(stores: UserStores, item: OutboxItem, receipt: Receipt): Promise<void> {
  const { outbox, ticketCache, writeLog } = stores;
  writeLog.append(item.ticketId);
  const statements = [
    ...(receipt.ticket ? ticketCache.putDetail({ ticket: receipt.ticket }) : []),
    ...(receipt.attachment ? ticketCache.putAttachment(receipt.attachment) : []),
  ];
  return outbox.commitChange({ removedItems: [item], statements });
}

async function storeFailure(
  { monitor, outbox, reportError }: UserStores,
  item: OutboxItem,
  error: unknown,
): Promise<FailureKind> {
  reportError(error);
  const kind = classifyFailure(item, error, monitor.isOnline.getValue());
  const attempt = { attemptCount: item.attemptCount + 1, lastError: describeFailure(error) };
  switch (kind) {
    case 'transient':
      await outbox.updateDelivery([item.id], { status: 'queued', ...attempt });
      break;
    case 'conflict':
      await outbox.updateDelivery([item.id], { status: 'conflicted', ...attempt });
      break;
    case 'permanent':
      await outbox.updateDelivery([item.id], { status: 'rejected', ...attempt });
      break;
  }
  return kind;
}

/** Makes one attempt to send `item`, and records the result. */
export async function deliverItem(
  stores: UserStores,
  loader: TicketLoader,
  item: OutboxItem,
  signal: AbortSignal,
): Promise<DeliveryResult> {
  // Shows what the other user changed, or evicts a ticket that is no longer visible.
  const reloadTicket = (): void => void loader.loadTicket(item.ticketId).catch(stores.reportError);

  try {
    const receipt = await sendRequest(stores, item, signal);
    if (receipt.attachment) {
      await stores.ticketCache.loadDetail(item.ticketId);
    }
    if (stores.sessionSignal.aborted) {
      return 'interrupted';
    }
    await storeReceipt(stores, item, receipt);
    const remainingItems = stores.outbox.getTicketItems(item.ticketId);
    if (!receipt.ticket && !remainingItems.some(({ status }) => status === 'queued')) {
      reloadTicket();
    }
    return 'sent';
  } catch (error) {
    const kind = await storeFailure(stores, item, error);
    if (kind === 'conflict') {
      reloadTicket();
    }
    return kind;
  }
}
