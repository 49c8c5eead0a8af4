import type { OutboxItem, OutboxItemOf } from '@/domain/outbox/outboxItem';
import { buildAttachmentUpload } from '@/services/api/attachments';
import { ApiError } from '@/services/api/errors';
import { requireRecord } from '@/services/api/responses';
import { addTicketEvent, createTicket } from '@/services/api/tickets';
import type { UserStores } from '@/services/session/userStores';
import type { Attachment, Ticket, TicketEventInput } from '@/types/models';

export class MissingFileError extends Error {
  override readonly name = 'MissingFileError';
}

/** The server's confirmation. It is empty if the user can no longer read the ticket. */
export interface Receipt {
  ticket?: Ticket;
  attachment?: Attachment;
}

function buildEventInput({ id, createdAt, payload }: OutboxItemOf<'addEvent'>): TicketEventInput {
  const fields =
    payload.type === 'assigned' ? { type: payload.type, toValue: payload.assignee.id } : payload;
  return { ...fields, clientId: id, occurredAt: createdAt };
}

/** Returns the text itself if it is not JSON, as axios does. */
function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

async function uploadAttachment(
  { api, services, uploadProgress }: UserStores,
  { id, ticketId, payload: media }: OutboxItemOf<'uploadAttachment'>,
  signal: AbortSignal,
): Promise<Attachment> {
  if (!(await services.fileStore.hasFile(media.path))) {
    throw new MissingFileError(`Attachment id=${id} has no file at path=${media.path}`);
  }

  const response = await services.uploader
    .uploadFile({
      ...(await buildAttachmentUpload(services.fileStore, ticketId, media)),
      url: api.getUrl('/attachments'),
      headers: api.headers,
      signal,
      onProgress: (fraction) => uploadProgress.setValue({ attachmentId: id, fraction }),
    })
    .catch(() => api.throwError(new ApiError(signal.aborted ? 'cancelled' : 'connection')))
    .finally(() => uploadProgress.setValue(undefined));

  const body = parseBody(response.body);
  api.checkResponse(response.status, body);
  return requireRecord<Attachment>(body, id);
}

/** Makes the one request that delivers `item`. `signal` aborts only uploads. */
export async function sendRequest(
  stores: UserStores,
  item: OutboxItem,
  signal: AbortSignal,
): Promise<Receipt> {
  switch (item.op) {
    case 'createTicket': {
      const input = { ...item.payload, clientId: item.id, occurredAt: item.createdAt };
      return { ticket: await createTicket(stores.api, input) };
    }
    case 'addEvent':
      return { ticket: await addTicketEvent(stores.api, item.ticketId, buildEventInput(item)) };
    case 'uploadAttachment':
      return { attachment: await uploadAttachment(stores, item, signal) };
  }
}
