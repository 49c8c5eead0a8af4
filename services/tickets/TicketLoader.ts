import { findExcessTickets, findOutdatedTickets } from '@/domain/tickets/ticketEviction';
import type { TicketFilters } from '@/domain/tickets/ticketFilters';
import { isNewerVersion } from '@/domain/tickets/ticketViews';
import { hasStatus } from '@/services/api/errors';
import { fetchTicket, fetchTickets } from '@/services/api/tickets';
import type { UserStores } from '@/services/session/userStores';
import type { Statement } from '@/services/storage/LocalDatabase';
import type { Ticket, TicketSummary } from '@/types/models';

export const TICKETS_QUERY_KEY = ['tickets'] as const;
export const TICKET_LISTS_QUERY_KEY = [...TICKETS_QUERY_KEY, 'list'] as const;
export const TICKET_DETAILS_QUERY_KEY = [...TICKETS_QUERY_KEY, 'detail'] as const;

export interface PagePosition {
  cursor?: string;
  previousUpdatedAt?: string;
}

export interface TicketListPage {
  rows: TicketSummary[];
  nextPosition?: PagePosition;
  /** The write log's offset when the request started. */
  writeOffset: number;
}

/** Fetches tickets and updates the cache from each response. */
export class TicketLoader {
  constructor(private readonly stores: UserStores) {}

  async loadPage(filters: TicketFilters, position: PagePosition): Promise<TicketListPage> {
    const { api, ticketCache, userId, writeLog } = this.stores;
    const writeOffset = writeLog.getOffset();
    const rowsBeforeRequest = ticketCache.summaries.getValue();
    const page = await fetchTickets(api, filters, position.cursor);

    const writtenIds = writeLog.getTicketIdsSince(writeOffset);
    const isReplaced = (id: string): boolean =>
      ticketCache.getSummary(id) !== rowsBeforeRequest.get(id);
    const isStale = (row: TicketSummary): boolean =>
      writtenIds.has(row.id) ||
      (isReplaced(row.id) && isNewerVersion(ticketCache.getSummary(row.id) ?? row, row));
    const pinnedIds = this.getPinnedIds();
    const outdatedIds = findOutdatedTickets(
      [...rowsBeforeRequest.values()],
      { filters, page, previousUpdatedAt: position.previousUpdatedAt },
      { userId, nowMs: Date.now() },
    )
      .map(({ id }) => id)
      .filter((id) => !isReplaced(id) && !pinnedIds.has(id));

    await this.commitWithinLimit(page.items, [
      ...ticketCache.putSummaries(page.items.filter((row) => !isStale(row))),
      ...ticketCache.removeTickets(outdatedIds),
    ]);

    const nextPosition = page.nextCursor
      ? { cursor: page.nextCursor, previousUpdatedAt: page.items.at(-1)?.updatedAt }
      : undefined;
    return { rows: page.items, nextPosition, writeOffset };
  }

  /** Resolves to undefined if the ticket is absent or no longer visible to the user. */
  async loadTicket(ticketId: string): Promise<Ticket | undefined> {
    const { api, database, queryClient, ticketCache, writeLog } = this.stores;
    const cachedVersion = await ticketCache.loadDetail(ticketId);
    const writeOffset = writeLog.getOffset();

    try {
      const version = await fetchTicket(api, ticketId, cachedVersion?.etag);
      const isEvicted = !version && cachedVersion && !ticketCache.hasDetail(ticketId);
      if (isEvicted || writeLog.getTicketIdsSince(writeOffset).has(ticketId)) {
        return await this.loadTicket(ticketId);
      }
      if (version) {
        await this.commitWithinLimit([version.ticket], ticketCache.putDetail(version));
      }
      return (version ?? cachedVersion)?.ticket;
    } catch (error) {
      if (!hasStatus(error, 404)) {
        throw error;
      }
      if (ticketCache.getSummary(ticketId)) {
        await database.commit(ticketCache.removeTickets([ticketId]));
        void queryClient.invalidateQueries({ queryKey: TICKET_LISTS_QUERY_KEY });
      }
      return undefined;
    }
  }

  /** Removes the tickets that only a supervisor may read. */
  async evictOthersTickets(): Promise<void> {
    const { database, ticketCache, userId } = this.stores;
    const ticketIds = ticketCache
      .listSummaries()
      .filter((ticket) => !ticket.isReporter && ticket.assignee?.id !== userId)
      .map(({ id }) => id);
    await database.commit(ticketCache.removeTickets(ticketIds));
  }

  /** Returns the tickets with unsent changes or a mounted screen. Only a 404 evicts them. */
  private getPinnedIds(): Set<string> {
    const { outbox, queryClient } = this.stores;
    const detailQueries = queryClient
      .getQueryCache()
      .findAll({ queryKey: TICKET_DETAILS_QUERY_KEY });
    return new Set([
      ...outbox.items.getValue().map(({ ticketId }) => ticketId),
      ...detailQueries.map(({ queryKey }) => String(queryKey.at(-1))),
    ]);
  }

  /**
   * Commits `statements` with any evictions that the size limit requires, sparing `received`. Never
   * rejects, because a phone with full storage can still show the response from memory.
   */
  private commitWithinLimit(received: { id: string }[], statements: Statement[]): Promise<void> {
    const { database, reportError, ticketCache, userId } = this.stores;
    const exemptIds = new Set([...received.map(({ id }) => id), ...this.getPinnedIds()]);
    const excessTickets = findExcessTickets(ticketCache.listSummaries(), exemptIds, userId);
    const evictions = ticketCache.removeTickets(excessTickets.map(({ id }) => id));
    return database.commit([...statements, ...evictions]).catch(reportError);
  }
}
