import { groupByTicket, type OutboxEntry } from '@/domain/outbox/outboxItem';
import { applyPendingChangesToRow } from '@/domain/outbox/pendingFields';
import { matchesSearchTerms, parseSearchTerms } from '@/domain/search';
import type { TicketSummary } from '@/types/models';

import { type FilterContext, matchesFilters, type TicketFilters } from './ticketFilters';
import type { CachedTicket, TicketListItem } from './ticketViews';

interface TicketListSources {
  cachedTickets: ReadonlyMap<string, CachedTicket>;
  /** The rows of the pages that the server has returned for the same filters. */
  serverRows: readonly TicketSummary[];
  /** The cached tickets to consider besides `serverRows` and those with outbox entries. */
  additionalIds: Iterable<string>;
  entries: readonly OutboxEntry[];
}

/** Sorts by `updatedAt`, latest first. Ties keep their order. */
export function sortByRecency<Row extends { updatedAt: string }>(rows: readonly Row[]): Row[] {
  return rows
    .map((row) => ({ row, updatedAtMs: Date.parse(row.updatedAt) }))
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs)
    .map(({ row }) => row);
}

/** Returns the rows that match `filters` once the user's unsent changes are applied. */
export function buildTicketList(
  { cachedTickets, serverRows, additionalIds, entries }: TicketListSources,
  filters: TicketFilters,
  context: FilterContext,
): TicketListItem[] {
  const serverRowsById = new Map(serverRows.map((row) => [row.id, row]));
  const entriesByTicket = groupByTicket(entries);
  const ids = new Set([...serverRowsById.keys(), ...additionalIds, ...entriesByTicket.keys()]);
  const terms = parseSearchTerms(filters.q ?? '');

  const rows: TicketListItem[] = [];
  for (const id of ids) {
    const serverRow = cachedTickets.get(id) ?? serverRowsById.get(id);
    const row = applyPendingChangesToRow(serverRow, entriesByTicket.get(id) ?? []);
    if (!row || !matchesFilters(row, filters, context)) {
      continue;
    }
    // The server also searches descriptions that are not cached.
    if (serverRowsById.has(id) || matchesSearchTerms(row, terms)) {
      rows.push(row);
    }
  }
  return sortByRecency(rows);
}
