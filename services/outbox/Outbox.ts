import type { DeliveryRecord, OutboxItem } from '@/domain/outbox/outboxItem';
import { deleteMediaFiles, type FileStore } from '@/services/device/fileStore';
import { Observable } from '@/services/Observable';
import type { LocalDatabase, Statement } from '@/services/storage/LocalDatabase';
import {
  buildDeliveryUpdate,
  buildItemDeletion,
  buildItemUpsert,
  readOutboxItems,
} from '@/services/storage/outboxTable';

interface OutboxChange {
  /** New items join the end of the queue. Existing ones are replaced in position. */
  savedItems?: OutboxItem[];
  removedItems?: OutboxItem[];
  /** Further statements of the same transaction. */
  statements?: Statement[];
}

/** One user's unsent writes, oldest first. An item joins or leaves after SQLite has committed. */
export class Outbox {
  readonly items = new Observable<readonly OutboxItem[]>([]);

  constructor(
    private readonly database: LocalDatabase,
    private readonly fileStore: FileStore,
    private readonly userId: string,
  ) {}

  async load(): Promise<void> {
    this.items.setValue(await readOutboxItems(this.database, this.userId));
  }

  getTicketItems(ticketId: string): OutboxItem[] {
    return this.items.getValue().filter((item) => item.ticketId === ticketId);
  }

  /** Commits a change atomically, then deletes the files of the removed uploads. */
  async commitChange({
    savedItems = [],
    removedItems = [],
    statements = [],
  }: OutboxChange): Promise<void> {
    await this.database.commit([
      ...savedItems.map((item) => buildItemUpsert(this.userId, item)),
      ...removedItems.map(buildItemDeletion),
      ...statements,
    ]);

    const itemsById = new Map(this.items.getValue().map((item) => [item.id, item]));
    savedItems.forEach((item) => itemsById.set(item.id, item));
    removedItems.forEach((item) => itemsById.delete(item.id));
    this.items.setValue([...itemsById.values()]);

    for (const item of removedItems) {
      if (item.op === 'uploadAttachment') {
        await deleteMediaFiles(this.fileStore, item.payload);
      }
    }
  }

  /**
   * Has no effect on an item that was discarded in the meantime. Memory changes even if the commit
   * fails, or a full phone would repeat a first attempt, and its upload, every few seconds.
   */
  async updateDelivery(itemIds: string[], delivery: DeliveryRecord): Promise<void> {
    try {
      await this.database.commit(itemIds.map((id) => buildDeliveryUpdate(id, delivery)));
    } finally {
      const update = { lastError: undefined, ...delivery };
      this.items.setValue(
        this.items
          .getValue()
          .map((item) => (itemIds.includes(item.id) ? { ...item, ...update } : item)),
      );
    }
  }
}
