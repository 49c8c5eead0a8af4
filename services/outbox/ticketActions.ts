import type { LocalMedia } from '@/domain/attachments/media';
import type {
  OutboxItem,
  OutboxOperation,
  TicketChange,
  TicketValues,
} from '@/domain/outbox/outboxItem';
import type { UserStores } from '@/services/session/userStores';

/**
 * Each action resolves when SQLite has committed it, whatever the state of the network. The draft
 * at `draftKey` is deleted in the same transaction, so that a crash cannot leave it to be submitted
 * again.
 */
export interface TicketActions {
  /** Resolves to the ticket's ID. */
  createTicket(values: TicketValues, media: LocalMedia[], draftKey?: string): Promise<string>;
  addEvent(ticketId: string, change: TicketChange, draftKey?: string): Promise<void>;
  addAttachment(ticketId: string, media: LocalMedia): Promise<void>;
}

type TicketReference = Pick<OutboxItem, 'ticketId' | 'ticketTitle'>;

function buildItem(id: string, ticket: TicketReference, operation: OutboxOperation): OutboxItem {
  const createdAt = new Date().toISOString();
  return { id, ...ticket, ...operation, status: 'queued', attemptCount: 0, createdAt };
}

function buildUploadItem(ticket: TicketReference, media: LocalMedia): OutboxItem {
  return buildItem(media.id, ticket, { op: 'uploadAttachment', payload: media });
}

/** Returns the items that create a ticket and upload its media. */
export function buildTicketItems(
  ticketId: string,
  values: TicketValues,
  media: LocalMedia[],
): OutboxItem[] {
  const ticket = { ticketId, ticketTitle: values.title };
  return [
    buildItem(ticketId, ticket, { op: 'createTicket', payload: values }),
    ...media.map((file) => buildUploadItem(ticket, file)),
  ];
}

export function createTicketActions(stores: UserStores): TicketActions {
  const { drafts, outbox, services, ticketCache } = stores;

  function getTicketReference(ticketId: string): TicketReference {
    const ticketTitle =
      ticketCache.getSummary(ticketId)?.title ?? outbox.getTicketItems(ticketId)[0]?.ticketTitle;
    return { ticketId, ticketTitle: ticketTitle ?? 'Ticket' };
  }

  function saveItems(savedItems: OutboxItem[], draftKey?: string): Promise<void> {
    const statements = draftKey === undefined ? [] : [drafts.buildRemoval(draftKey)];
    return outbox.commitChange({ savedItems, statements });
  }

  return {
    async createTicket(values, media, draftKey) {
      const ticketId = services.createId();
      await saveItems(buildTicketItems(ticketId, values, media), draftKey);
      return ticketId;
    },
    addEvent(ticketId, payload, draftKey) {
      const ticket = getTicketReference(ticketId);
      const item = buildItem(services.createId(), ticket, { op: 'addEvent', payload });
      return saveItems([item], draftKey);
    },
    addAttachment: (ticketId, media) =>
      saveItems([buildUploadItem(getTicketReference(ticketId), media)]),
  };
}
