import { randomUUID } from 'node:crypto';

import {
  type DeliveryRecord,
  getSyncStatus,
  type OutboxEntry,
  type OutboxItem,
  type OutboxOperation,
  type TicketChange,
} from '@/domain/outbox/outboxItem';

import { buildTicketValues } from './fixtures';

type Overrides = Partial<DeliveryRecord & Pick<OutboxItem, 'id' | 'createdAt'>>;

function buildEntry(
  ticketId: string,
  operation: OutboxOperation,
  overrides?: Overrides,
): OutboxEntry {
  const item: OutboxItem = {
    id: randomUUID(),
    ticketId,
    ticketTitle: buildTicketValues().title,
    status: 'queued',
    attemptCount: 0,
    createdAt: new Date().toISOString(),
    ...operation,
    ...overrides,
  };
  return { ...item, sync: getSyncStatus(item, true) };
}

export function buildCreateEntry(ticketId: string, overrides?: Overrides): OutboxEntry {
  const payload = buildTicketValues();
  return buildEntry(ticketId, { op: 'createTicket', payload }, { id: ticketId, ...overrides });
}

export function buildEventEntry(
  ticketId: string,
  payload: TicketChange,
  overrides?: Overrides,
): OutboxEntry {
  return buildEntry(ticketId, { op: 'addEvent', payload }, overrides);
}

export function buildUploadEntry(ticketId: string, overrides?: Overrides): OutboxEntry {
  const id = overrides?.id ?? randomUUID();
  const payload = { id, kind: 'photo', path: `${id}.jpg`, sizeBytes: 1000 } as const;
  return buildEntry(ticketId, { op: 'uploadAttachment', payload }, { id, ...overrides });
}
