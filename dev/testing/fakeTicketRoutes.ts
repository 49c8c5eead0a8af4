import { createHash } from 'node:crypto';

import { matchesSearchTerms, parseSearchTerms } from '@/domain/search';
import { matchesFilters, type TicketFilters } from '@/domain/tickets/ticketFilters';
import { sortByRecency } from '@/domain/tickets/ticketList';
import { summariseTicket } from '@/domain/tickets/ticketViews';
import type { UploadRequest } from '@/services/device/uploader';
import type { Person, Ticket, TicketEventInput, TicketInput, User } from '@/types/models';

import { buildErrorReply, NOT_FOUND, type Reply } from './fakeReplies';
import { buildAttachment, buildTicket, buildTicketEvent } from './fixtures';

const PAGE_SIZE = 25;

interface FakeTicketState {
  tickets: Map<string, Ticket>;
  /** Supplies the display name of an assignee. */
  people: Person[];
}

function toPerson({ id, displayName }: Person): Person {
  return { id, displayName };
}

export function listTickets(
  { tickets }: FakeTicketState,
  user: User,
  { cursor, ...filters }: TicketFilters & { cursor?: string },
): Reply {
  const terms = parseSearchTerms(filters.q ?? '');
  const rows = sortByRecency([...tickets.values()])
    .filter((ticket) => matchesSearchTerms(ticket, terms))
    .map((ticket) => summariseTicket(ticket, user.id))
    .filter((row) => matchesFilters(row, filters, { userId: user.id, nowMs: Date.now() }));
  const endIndex = Number(cursor ?? 0) + PAGE_SIZE;
  const nextCursor = endIndex < rows.length ? String(endIndex) : undefined;
  return [200, { items: rows.slice(endIndex - PAGE_SIZE, endIndex), nextCursor }];
}

export function getTicket({ tickets }: FakeTicketState, id: string, ifNoneMatch: unknown): Reply {
  const ticket = tickets.get(id);
  if (!ticket) {
    return NOT_FOUND;
  }
  const etag = `"${createHash('sha256').update(JSON.stringify(ticket)).digest('hex')}"`;
  return etag === ifNoneMatch ? [304, undefined, { etag }] : [200, ticket, { etag }];
}

export function createTicket({ tickets }: FakeTicketState, user: User, input: TicketInput): Reply {
  const { clientId: id, occurredAt: createdAt, ...values } = input;
  if (tickets.has(id)) {
    return [200, tickets.get(id)];
  }
  const number = Math.max(0, ...[...tickets.values()].map((ticket) => ticket.number)) + 1;
  const updatedAt = new Date().toISOString();
  const reporter = toPerson(user);
  tickets.set(id, buildTicket({ ...values, id, number, reporter, createdAt, updatedAt }));
  return [201, tickets.get(id)];
}

function getChangedFields(input: TicketEventInput, people: Person[]): Partial<Ticket> {
  const { toValue = '' } = input;
  switch (input.type) {
    case 'status_changed':
      return { status: toValue as Ticket['status'] };
    case 'priority_changed':
      return { priority: toValue as Ticket['priority'] };
    case 'assigned': {
      const displayName = people.find(({ id }) => id === toValue)?.displayName ?? 'Team member';
      return { assigneeId: toValue, assignee: { id: toValue, displayName } };
    }
    case 'edited':
      return { title: input.title, description: input.description };
    default:
      return {};
  }
}

export function addTicketEvent(
  { people, tickets }: FakeTicketState,
  user: User,
  ticketId: string,
  input: TicketEventInput,
): Reply {
  const ticket = tickets.get(ticketId);
  if (!ticket) {
    return NOT_FOUND;
  }
  const { clientId: id, type, fromValue, toValue, text, occurredAt } = input;
  if (ticket.events.some((event) => event.id === id)) {
    return [200, ticket];
  }
  if (type === 'status_changed' && fromValue !== ticket.status) {
    return buildErrorReply(409, 'ticket_changed');
  }

  const changedFields = getChangedFields(input, [user, ...people]);
  const updatedAt = new Date().toISOString();
  const event = buildTicketEvent({
    id,
    ticketId,
    type,
    fromValue,
    toValue,
    text,
    occurredAt,
    createdAt: updatedAt,
    actor: toPerson(user),
    assignee: changedFields.assignee,
  });
  tickets.set(ticketId, {
    ...ticket,
    ...changedFields,
    updatedAt,
    events: [...ticket.events, event],
  });
  return [201, tickets.get(ticketId)];
}

export function addAttachment({ tickets }: FakeTicketState, request: UploadRequest): Reply {
  const { clientId: id, ticketId = '' } = request.parameters;
  const ticket = tickets.get(ticketId);
  if (!ticket) {
    return NOT_FOUND;
  }
  const storedAttachment = ticket.attachments.find((attachment) => attachment.id === id);
  if (storedAttachment) {
    return [200, storedAttachment];
  }
  const kind = request.mimeType === 'image/jpeg' ? 'photo' : 'video';
  const attachment = buildAttachment({ id, ticketId, kind, storageKey: request.path });
  tickets.set(ticketId, { ...ticket, attachments: [...ticket.attachments, attachment] });
  return [201, attachment];
}
