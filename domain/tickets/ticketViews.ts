import type { LocalMedia } from '@/domain/attachments/media';
import type { SyncStatus } from '@/domain/outbox/outboxItem';
import type { Attachment, Ticket, TicketEvent, TicketSummary, User } from '@/types/models';

/** The server assigns `number` and `dueAt`, so an unsent ticket has neither. */
type WithSync<ServerTicket> = Omit<ServerTicket, 'number' | 'dueAt'> & {
  number?: number;
  dueAt?: string;
  /** The most severe status among the ticket's outbox items. Absent when it has none. */
  sync?: SyncStatus;
};

/** A stored list row. It has a `description` if the ticket's detail is stored too. */
export type CachedTicket = TicketSummary & { description?: string };

export type TicketListItem = WithSync<CachedTicket>;

export type EventView = TicketEvent & { sync?: SyncStatus };

/** Has `localMedia` and `sync` until it is uploaded. */
export type AttachmentView = Pick<Attachment, 'id' | 'kind' | 'durationSec' | 'hasThumbnail'> & {
  localMedia?: LocalMedia;
  sync?: SyncStatus;
};

/** A ticket with the user's unsent changes applied. */
export type TicketView = WithSync<Omit<Ticket, 'events' | 'attachments'>> & {
  events: EventView[];
  attachments: AttachmentView[];
  /**
   * Only the list row is cached. `events` and `attachments` then hold only unsent changes, and
   * `description`, `source`, `createdAt` and another user's `reporter` are unknown.
   */
  isPartial?: boolean;
};

export function summariseTicket(ticket: Ticket, userId: string): TicketSummary {
  return {
    id: ticket.id,
    number: ticket.number,
    title: ticket.title,
    status: ticket.status,
    priority: ticket.priority,
    category: ticket.category,
    location: ticket.location,
    updatedAt: ticket.updatedAt,
    dueAt: ticket.dueAt,
    assignee: ticket.assignee,
    isReporter: ticket.reporterId === userId,
  };
}

/** Returns the base of a partial `TicketView`, with placeholders for what a list row lacks. */
export function expandSummary({ isReporter, ...row }: TicketSummary, user: User): Ticket {
  const reporter = isReporter ? user : { id: '', displayName: '' };
  return {
    ...row,
    clientId: row.id,
    orgId: user.orgId,
    description: '',
    source: 'form',
    reporterId: reporter.id,
    reporter,
    assigneeId: row.assignee?.id,
    createdAt: row.updatedAt,
    events: [],
    attachments: [],
  };
}

type Versioned = Pick<Ticket, 'updatedAt'>;

export function isNewerVersion(ticket: Versioned, otherTicket: Versioned): boolean {
  return Date.parse(ticket.updatedAt) > Date.parse(otherTicket.updatedAt);
}

/** Returns `ticket` with the fields of `summary`, if a list supplied a later version. */
export function mergeNewerSummary(ticket: Ticket, summary?: TicketSummary): Ticket {
  if (!summary || !isNewerVersion(summary, ticket)) {
    return ticket;
  }
  const { title, status, priority, assignee, dueAt, updatedAt } = summary;
  const assigneeId = assignee?.id;
  return { ...ticket, title, status, priority, assignee, assigneeId, dueAt, updatedAt };
}
