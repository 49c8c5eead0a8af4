import type { CachedTicket } from '@/domain/tickets/ticketViews';
import type { TicketVersion } from '@/services/api/tickets';

import type { LocalDatabase, Statement } from './LocalDatabase';

// Lists cross the native boundary as one JSON array, because each row and each call has a cost.

export async function readSummaries(
  database: LocalDatabase,
  userId: string,
): Promise<CachedTicket[]> {
  const [row] = await database.readRows<{ summaries: string | null }>(
    'SELECT group_concat(summary) AS summaries FROM tickets WHERE user_id = ?',
    [userId],
  );
  return JSON.parse(`[${row?.summaries ?? ''}]`);
}

export async function readDetail(
  database: LocalDatabase,
  userId: string,
  ticketId: string,
): Promise<TicketVersion | undefined> {
  const [row] = await database.readRows<{ detail: string }>(
    'SELECT detail FROM tickets WHERE user_id = ? AND id = ? AND detail IS NOT NULL',
    [userId, ticketId],
  );
  return row && JSON.parse(row.detail);
}

export function buildSummaryUpsert(userId: string, summaries: CachedTicket[]): Statement {
  return {
    // Without a WHERE clause, SQLite would parse ON CONFLICT as a join constraint.
    sql: `INSERT INTO tickets (user_id, id, summary)
          SELECT ?, value ->> 'id', value FROM json_each(?) WHERE true
          ON CONFLICT (user_id, id) DO UPDATE SET summary = excluded.summary`,
    parameters: [userId, JSON.stringify(summaries)],
  };
}

export function buildDetailUpdate(userId: string, detail: TicketVersion): Statement {
  return {
    sql: 'UPDATE tickets SET detail = ? WHERE user_id = ? AND id = ?',
    parameters: [JSON.stringify(detail), userId, detail.ticket.id],
  };
}

export function buildTicketDeletion(userId: string, ticketIds: string[]): Statement {
  return {
    sql: 'DELETE FROM tickets WHERE user_id = ? AND id IN (SELECT value FROM json_each(?))',
    parameters: [userId, JSON.stringify(ticketIds)],
  };
}

export const DELETE_CACHED_TICKETS: Statement = { sql: 'DELETE FROM tickets', parameters: [] };
