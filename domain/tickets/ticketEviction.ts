import type { TicketPage } from '@/types/models';

import {
  type FilterContext,
  isActiveAssignment,
  matchesFilters,
  type TicketFilters,
} from './ticketFilters';
import { sortByRecency } from './ticketList';
import type { CachedTicket } from './ticketViews';

export const MAX_CACHED_TICKET_COUNT = 1000;

interface LoadedPage {
  filters: TicketFilters;
  page: TicketPage;
  /** `updatedAt` of the previous page's last row. Absent for the first page. */
  previousUpdatedAt?: string;
}

/** Returns the cached tickets that would be in `page` if they had not changed on the server. */
export function findOutdatedTickets(
  tickets: readonly CachedTicket[],
  { filters, page, previousUpdatedAt }: LoadedPage,
  context: FilterContext,
): CachedTicket[] {
  // These filters depend on the phone's clock and on descriptions, so absence proves nothing.
  if (filters.overdue || filters.q) {
    return [];
  }

  const lastRow = page.nextCursor ? page.items.at(-1) : undefined;
  const earliestMs = lastRow ? Date.parse(lastRow.updatedAt) : -Infinity;
  const latestMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) : Infinity;
  const listedIds = new Set(page.items.map(({ id }) => id));

  return tickets.filter((ticket) => {
    if (listedIds.has(ticket.id) || !matchesFilters(ticket, filters, context)) {
      return false;
    }
    const updatedAtMs = Date.parse(ticket.updatedAt);
    return updatedAtMs > earliestMs && updatedAtMs < latestMs;
  });
}

/** Returns the least recently updated tickets past the limit. Active assignments are exempt. */
export function findExcessTickets(
  tickets: readonly CachedTicket[],
  exemptIds: ReadonlySet<string>,
  userId: string,
): CachedTicket[] {
  const excessCount = tickets.length - MAX_CACHED_TICKET_COUNT;
  if (excessCount <= 0) {
    return [];
  }
  const candidates = tickets.filter(
    (ticket) => !exemptIds.has(ticket.id) && !isActiveAssignment(ticket, userId),
  );
  return sortByRecency(candidates).slice(-excessCount);
}
