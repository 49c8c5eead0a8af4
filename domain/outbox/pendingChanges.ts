import { toAttachmentView } from '@/domain/attachments/attachmentView';
import type { EventView, TicketView } from '@/domain/tickets/ticketViews';
import type { Person, Ticket, User } from '@/types/models';

import { isReverted, type OutboxEntry, type TicketChange } from './outboxItem';
import { getChangedFields, getMostSevereStatus, getUnsentTicketFields } from './pendingFields';

type Author = Pick<User, 'id' | 'displayName' | 'orgId'>;
type EntryOf<Op extends OutboxEntry['op']> = Extract<OutboxEntry, { op: Op }>;
type EventContent = Pick<EventView, 'type' | 'fromValue' | 'toValue' | 'text' | 'assignee'>;

function toPerson({ id, displayName }: Author): Person {
  return { id, displayName };
}

function buildEvent(entry: OutboxEntry, author: Author, content: EventContent): EventView {
  const { id, ticketId, createdAt, sync } = entry;
  const actor = toPerson(author);
  return {
    id,
    ticketId,
    actorId: actor.id,
    actor,
    occurredAt: createdAt,
    createdAt,
    sync,
    ...content,
  };
}

function buildUnsentTicket(entry: EntryOf<'createTicket'>, author: Author): TicketView {
  return {
    ...getUnsentTicketFields(entry),
    ...entry.payload,
    clientId: entry.id,
    orgId: author.orgId,
    reporterId: author.id,
    reporter: toPerson(author),
    createdAt: entry.createdAt,
    events: [buildEvent(entry, author, { type: 'created' })],
    attachments: [],
  };
}

function getEventContent(ticket: TicketView, change: TicketChange): EventContent {
  switch (change.type) {
    case 'comment':
    case 'status_changed':
      return change;
    case 'assigned':
      return { ...change, fromValue: ticket.assigneeId, toValue: change.assignee.id };
    case 'priority_changed':
      return { ...change, fromValue: ticket.priority };
    case 'edited':
      return { type: change.type };
  }
}

function getStatusTimes({ payload, createdAt }: EntryOf<'addEvent'>): Partial<TicketView> {
  if (payload.type !== 'status_changed') {
    return {};
  }
  if (payload.toValue === 'closed') {
    return { closedAt: createdAt };
  }
  return { resolvedAt: payload.toValue === 'resolved' ? createdAt : undefined };
}

function applyEvent(ticket: TicketView, entry: EntryOf<'addEvent'>, author: Author): TicketView {
  const changedTicket = { ...ticket, ...getChangedFields(entry.payload), ...getStatusTimes(entry) };
  const event = buildEvent(entry, author, getEventContent(ticket, entry.payload));
  return {
    ...changedTicket,
    assigneeId: changedTicket.assignee?.id,
    updatedAt: entry.createdAt,
    events: [...ticket.events, event],
  };
}

function applyAttachment(ticket: TicketView, entry: EntryOf<'uploadAttachment'>): TicketView {
  const attachment = { ...toAttachmentView(entry.payload), sync: entry.sync };
  return { ...ticket, attachments: [...ticket.attachments, attachment] };
}

/**
 * Returns a ticket as the user sees it, given its server version, if any, and its outbox entries.
 * An entry whose response was lost is already part of `serverTicket`, and is skipped.
 */
export function applyPendingChanges(
  serverTicket: Ticket | undefined,
  entries: readonly OutboxEntry[],
  author: Author,
): TicketView | undefined {
  const serverRecords = serverTicket
    ? [serverTicket, ...serverTicket.events, ...serverTicket.attachments]
    : [];
  const serverIds = new Set(serverRecords.map(({ id }) => id));
  const appliedEntries = entries.filter((entry) => !isReverted(entry) && !serverIds.has(entry.id));

  let ticket: TicketView | undefined = serverTicket;
  for (const entry of appliedEntries) {
    if (entry.op === 'createTicket') {
      ticket = buildUnsentTicket(entry, author);
    } else if (ticket && entry.op === 'addEvent') {
      ticket = applyEvent(ticket, entry, author);
    } else if (ticket && entry.op === 'uploadAttachment') {
      ticket = applyAttachment(ticket, entry);
    }
  }
  return ticket && { ...ticket, sync: getMostSevereStatus(appliedEntries) };
}
