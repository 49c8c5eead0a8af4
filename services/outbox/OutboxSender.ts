import { isVideoUpload, type OutboxItem } from '@/domain/outbox/outboxItem';
import { findSendableItems } from '@/domain/outbox/outboxOrder';
import { Observable } from '@/services/Observable';
import type { UserStores } from '@/services/session/userStores';
import type { TicketLoader } from '@/services/tickets/TicketLoader';

import { deliverItem } from './deliverItem';
import { SendQueue } from './SendQueue';

/** Sends the outbox. Text and uploads have separate queues, so that no file delays a report. */
export class OutboxSender {
  /** False while Data saver is on and the phone is not on Wi-Fi. */
  readonly canUploadVideo = new Observable(false);
  private readonly queues: SendQueue[];
  private unsubscribers: (() => void)[] = [];

  constructor(
    private readonly stores: UserStores,
    private readonly loader: TicketLoader,
  ) {
    this.queues = [
      this.createQueue((item) => item.op !== 'uploadAttachment'),
      this.createQueue((item) => this.isPermittedUpload(item)),
    ];
  }

  start(): void {
    const { monitor, outbox, preferenceStore } = this.stores;
    this.updateVideoPolicy();
    this.unsubscribers = [
      outbox.items.subscribe(() => void this.drain()),
      this.canUploadVideo.subscribe(() => void this.drain()),
      monitor.isWifi.subscribe(() => this.updateVideoPolicy()),
      preferenceStore.preferences.subscribe(() => this.updateVideoPolicy()),
    ];
  }

  /** Sends the items that are not in backoff. Resolves when none is due, and never rejects. */
  async drain(): Promise<void> {
    // Sending a ticket unblocks its uploads, so the text queue must finish first.
    this.queues.forEach((queue) => void queue.drain());
    for (const queue of this.queues) {
      await queue.drain();
    }
  }

  /** Like `drain`, but ignores backoff. */
  flush(): Promise<void> {
    this.queues.forEach((queue) => void queue.flush());
    return this.drain();
  }

  close(): void {
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.queues.forEach((queue) => queue.close());
  }

  private isPermittedUpload(item: OutboxItem): boolean {
    return isVideoUpload(item) ? this.canUploadVideo.getValue() : item.op === 'uploadAttachment';
  }

  private updateVideoPolicy(): void {
    const { monitor, preferenceStore } = this.stores;
    const { dataSaver } = preferenceStore.preferences.getValue();
    this.canUploadVideo.setValue(!dataSaver || monitor.isWifi.getValue());
  }

  private createQueue(acceptsItem: (item: OutboxItem) => boolean): SendQueue {
    const { loader, stores } = this;
    return new SendQueue({
      getSendableItems: () => findSendableItems(stores.outbox.items.getValue()).filter(acceptsItem),
      deliverItem: (item, signal) => deliverItem(stores, loader, item, signal),
      reportError: stores.reportError,
    });
  }
}
