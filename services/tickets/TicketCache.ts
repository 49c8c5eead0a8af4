import { hashKey, replaceEqualDeep } from '@tanstack/react-query';

import { type CachedTicket, summariseTicket } from '@/domain/tickets/ticketViews';
import type { TicketVersion } from '@/services/api/tickets';
import { Observable } from '@/services/Observable';
import type { LocalDatabase, Statement } from '@/services/storage/LocalDatabase';
import {
  buildDetailUpdate,
  buildSummaryUpsert,
  buildTicketDeletion,
  readDetail,
  readSummaries,
} from '@/services/storage/ticketTable';
import type { Attachment } from '@/types/models';

/**
 * The server's tickets as last seen by one user. Summaries are all in memory, and details load on
 * demand. Each mutator updates memory at once and returns the statements that persist the change,
 * so that a caller can commit them together with its own.
 */
export class TicketCache {
  readonly summaries = new Observable<ReadonlyMap<string, CachedTicket>>(new Map());
  readonly details = new Observable<ReadonlyMap<string, TicketVersion>>(new Map());

  constructor(
    private readonly database: LocalDatabase,
    private readonly userId: string,
  ) {}

  async loadSummaries(): Promise<void> {
    const summaries = await readSummaries(this.database, this.userId);
    this.summaries.setValue(new Map(summaries.map((summary) => [summary.id, summary])));
  }

  listSummaries(): CachedTicket[] {
    return [...this.summaries.getValue().values()];
  }

  getSummary(ticketId: string): CachedTicket | undefined {
    return this.summaries.getValue().get(ticketId);
  }

  /** Returns whether `loadDetail` would find the ticket. */
  hasDetail(ticketId: string): boolean {
    return this.getSummary(ticketId)?.description !== undefined;
  }

  async loadDetail(ticketId: string): Promise<TicketVersion | undefined> {
    if (this.isDetailOnlyOnDisk(ticketId)) {
      const detail = await readDetail(this.database, this.userId, ticketId);
      // The ticket may have been replaced or removed during the read.
      if (detail && this.isDetailOnlyOnDisk(ticketId)) {
        this.details.setValue(new Map(this.details.getValue()).set(ticketId, detail));
      }
    }
    return this.details.getValue().get(ticketId);
  }

  /** An unchanged row keeps its identity and is not written again. */
  putSummaries(rows: CachedTicket[]): Statement[] {
    const changedRows = rows
      .map((row) => ({ description: this.getSummary(row.id)?.description, ...row }))
      .filter((row) => hashKey([row]) !== hashKey([this.getSummary(row.id)]));
    if (changedRows.length === 0) {
      return [];
    }
    const summaries = new Map(this.summaries.getValue());
    changedRows.forEach((row) => summaries.set(row.id, row));
    this.summaries.setValue(summaries);
    return [buildSummaryUpsert(this.userId, changedRows)];
  }

  putDetail(detail: TicketVersion): Statement[] {
    const { ticket } = detail;
    const details = new Map(this.details.getValue());
    this.details.setValue(details.set(ticket.id, replaceEqualDeep(details.get(ticket.id), detail)));

    const summary = { ...summariseTicket(ticket, this.userId), description: ticket.description };
    return [...this.putSummaries([summary]), buildDetailUpdate(this.userId, detail)];
  }

  /** Appends `attachment` to its ticket, if `loadDetail` has loaded that ticket. */
  putAttachment(attachment: Attachment): Statement[] {
    const ticket = this.details.getValue().get(attachment.ticketId)?.ticket;
    if (!ticket || ticket.attachments.some(({ id }) => id === attachment.id)) {
      return [];
    }
    const attachments = [...ticket.attachments, attachment];
    return this.putDetail({ ticket: { ...ticket, attachments } });
  }

  removeTickets(ticketIds: string[]): Statement[] {
    if (ticketIds.length === 0) {
      return [];
    }
    const summaries = new Map(this.summaries.getValue());
    const details = new Map(this.details.getValue());
    for (const ticketId of ticketIds) {
      summaries.delete(ticketId);
      details.delete(ticketId);
    }
    this.summaries.setValue(summaries);
    this.details.setValue(details);
    return [buildTicketDeletion(this.userId, ticketIds)];
  }

  private isDetailOnlyOnDisk(ticketId: string): boolean {
    return this.hasDetail(ticketId) && !this.details.getValue().has(ticketId);
  }
}
