import type { DeliveryRecord, OutboxItem } from '@/domain/outbox/outboxItem';

import type { LocalDatabase, Statement } from './LocalDatabase';

type OutboxRow = Omit<OutboxItem, 'payload' | 'lastError'> & {
  payload: string;
  lastError: string | null;
};

/** Returns the items of `userId`, oldest first. */
export async function readOutboxItems(
  database: LocalDatabase,
  userId: string,
): Promise<OutboxItem[]> {
  const rows = await database.readRows<OutboxRow>(
    `SELECT id, ticket_id AS ticketId, ticket_title AS ticketTitle, op, payload, status,
       attempt_count AS attemptCount, last_error AS lastError, created_at AS createdAt
     FROM outbox WHERE user_id = ? ORDER BY sequence`,
    [userId],
  );
  return rows.map((row) => ({
    ...row,
    payload: JSON.parse(row.payload),
    lastError: row.lastError ?? undefined,
  }));
}

/** An item that is already stored keeps its position in the queue. */
export function buildItemUpsert(userId: string, item: OutboxItem): Statement {
  return {
    sql: `INSERT INTO outbox (id, user_id, ticket_id, ticket_title, op, payload, status,
            attempt_count, last_error, created_at)
          VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
          ON CONFLICT (id) DO UPDATE SET ticket_title = excluded.ticket_title,
            payload = excluded.payload, status = excluded.status,
            attempt_count = excluded.attempt_count, last_error = excluded.last_error`,
    parameters: [
      item.id,
      userId,
      item.ticketId,
      item.ticketTitle,
      item.op,
      JSON.stringify(item.payload),
      item.status,
      item.attemptCount,
      item.lastError ?? null,
      item.createdAt,
    ],
  };
}

export function buildDeliveryUpdate(itemId: string, delivery: DeliveryRecord): Statement {
  return {
    sql: 'UPDATE outbox SET status = ?, attempt_count = ?, last_error = ? WHERE id = ?',
    parameters: [delivery.status, delivery.attemptCount, delivery.lastError ?? null, itemId],
  };
}

export function buildItemDeletion(item: OutboxItem): Statement {
  return { sql: 'DELETE FROM outbox WHERE id = ?', parameters: [item.id] };
}
