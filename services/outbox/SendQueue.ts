import type { OutboxItem } from '@/domain/outbox/outboxItem';
import { getRetryDelay, OFFLINE_RETRY_DELAY_MS } from '@/domain/outbox/retry';

import type { DeliveryResult } from './deliverItem';

interface SendQueueOptions {
  /** Returns the items that may be sent now, backoff aside, oldest first. */
  getSendableItems(): OutboxItem[];
  deliverItem(item: OutboxItem, signal: AbortSignal): Promise<DeliveryResult>;
  reportError(error: unknown): void;
}

interface Attempt {
  itemId: string;
  controller: AbortController;
  /** Set by a flush during the request, which may have started on a network that has since gone. */
  skipsBackoff: boolean;
}

/**
 * Sends one item at a time, skipping those in backoff. Backoff is not persisted, because every
 * start flushes. It uses timers, not timestamps, so a change of the phone's clock has no effect.
 */
export class SendQueue {
  private readonly backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private activeRun?: Promise<void>;
  private attempt?: Attempt;
  private isClosed = false;

  constructor(private readonly options: SendQueueOptions) {}

  /** Applies a change in the sendable items. Resolves when none is due, and never rejects. */
  drain(): Promise<void> {
    const { attempt } = this;
    if (attempt && !this.options.getSendableItems().some(({ id }) => id === attempt.itemId)) {
      attempt.controller.abort();
    }
    // Deferred, so that activeRun is assigned before sendDueItems can clear it.
    this.activeRun ??= Promise.resolve().then(() => this.sendDueItems());
    return this.activeRun;
  }

  /** Ends every backoff, then drains. */
  flush(): Promise<void> {
    this.clearBackoff();
    if (this.attempt) {
      this.attempt.skipsBackoff = true;
    }
    return this.drain();
  }

  close(): void {
    this.isClosed = true;
    this.clearBackoff();
    this.attempt?.controller.abort();
  }

  private getDueItems(): OutboxItem[] {
    const items = this.isClosed ? [] : this.options.getSendableItems();
    return items.filter(({ id }) => !this.backoffTimers.has(id));
  }

  private async sendDueItems(): Promise<void> {
    for (let [item] = this.getDueItems(); item; [item] = this.getDueItems()) {
      await this.sendItem(item);
    }
    this.activeRun = undefined;
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    const attempt = { itemId: item.id, controller: new AbortController(), skipsBackoff: false };
    this.attempt = attempt;
    const result = await this.options
      .deliverItem(item, attempt.controller.signal)
      .catch((storageError): DeliveryResult => {
        this.options.reportError(storageError);
        return 'transient';
      });
    this.attempt = undefined;

    if (this.isClosed || attempt.skipsBackoff) {
      return;
    }
    if (result === 'transient') {
      this.startBackoff(item, getRetryDelay(item.attemptCount + 1));
    } else if (result === 'offline') {
      // The remaining items would fail in the same way.
      this.getDueItems().forEach((dueItem) => this.startBackoff(dueItem, OFFLINE_RETRY_DELAY_MS));
    }
  }

  private startBackoff({ id }: OutboxItem, delayMs: number): void {
    const timer = setTimeout(() => {
      this.backoffTimers.delete(id);
      void this.drain();
    }, delayMs);
    this.backoffTimers.set(id, timer);
  }

  private clearBackoff(): void {
    this.backoffTimers.forEach((timer) => clearTimeout(timer));
    this.backoffTimers.clear();
  }
}
