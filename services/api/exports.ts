import type { TicketFilters } from '@/domain/tickets/ticketFilters';

import type { ApiClient } from './client';

export function getExportUrl(api: ApiClient, filters: TicketFilters, timeZone: string): string {
  return api.getUrl('/exports/tickets.csv', { ...filters, timeZone });
}
