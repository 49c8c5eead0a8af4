import type { TicketFilters } from '@/domain/tickets/ticketFilters';
import type { Ticket, TicketEventInput, TicketInput, TicketPage } from '@/types/models';

import type { ApiClient } from './client';
import { requireRecord } from './responses';

export interface TicketVersion {
  ticket: Ticket;
  etag?: string;
}

export function fetchTickets(
  api: ApiClient,
  filters: TicketFilters,
  cursor?: string,
): Promise<TicketPage> {
  return api.get('/tickets', { ...filters, cursor });
}

/** Resolves to undefined if the ticket still has the given `etag`. */
export async function fetchTicket(
  api: ApiClient,
  ticketId: string,
  etag?: string,
): Promise<TicketVersion | undefined> {
  const response = await api.sendRequest({
    url: `/tickets/${encodeURIComponent(ticketId)}`,
    headers: { 'If-None-Match': etag },
  });
  if (response.status === 304) {
    return undefined;
  }
  return { ticket: requireRecord(response.data, ticketId), etag: response.headers.etag };
}

export async function createTicket(api: ApiClient, input: TicketInput): Promise<Ticket> {
  return requireRecord<Ticket>(await api.post('/tickets', input), input.clientId);
}

/** Resolves to undefined if the event was accepted from a user who can no longer read the ticket. */
export async function addTicketEvent(
  api: ApiClient,
  ticketId: string,
  input: TicketEventInput,
): Promise<Ticket | undefined> {
  const url = `/tickets/${ticketId}/events`;
  const response = await api.sendRequest({ method: 'post', url, data: input });
  return response.status === 204 ? undefined : requireRecord<Ticket>(response.data, ticketId);
}
