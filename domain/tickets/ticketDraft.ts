import type { LocalMedia } from '@/domain/attachments/media';
import type { OutboxEntry, TicketValues } from '@/domain/outbox/outboxItem';
import type { Category } from '@/types/models';

/** The state of the ticket form. It is persisted as JSON, so an unset category is null. */
export interface TicketDraft extends Omit<TicketValues, 'category'> {
  category: Category | null;
  media: LocalMedia[];
}

/** Values that reach the form from elsewhere: a whole report from the chat, or a link's location. */
export interface IncomingValues {
  prefill?: Partial<TicketValues>;
  location?: string;
}

export const EMPTY_DRAFT: TicketDraft = {
  title: '',
  description: '',
  category: null,
  location: '',
  priority: 'medium',
  source: 'form',
  media: [],
};

/** A correction has its own key, so that it never overwrites the draft of a new ticket. */
export function getDraftKey(rejectedTicketId?: string): string {
  return rejectedTicketId ? `ticketForm:${rejectedTicketId}` : 'ticketForm';
}

/** Returns whether `draft` holds text or media that replacing it would lose. */
export function hasDraftContent({ title, description, location, media }: TicketDraft): boolean {
  return media.length > 0 || [title, description, location].some((text) => text.trim() !== '');
}

export function applyIncomingValues(
  draft: TicketDraft,
  { prefill, location }: IncomingValues,
): TicketDraft {
  return prefill
    ? { ...EMPTY_DRAFT, ...prefill }
    : { ...draft, location: location ?? draft.location };
}

/** Returns whether `applyIncomingValues` would lose something that the user entered. */
export function wouldOverwriteDraft(
  draft: TicketDraft,
  { prefill, location }: IncomingValues,
): boolean {
  if (prefill) {
    return hasDraftContent(draft);
  }
  return location !== undefined && !['', location].includes(draft.location.trim());
}

/** Returns the queued ticket with its attachments, or undefined if it has left the outbox. */
export function buildCorrectionDraft(
  entries: OutboxEntry[],
  ticketId: string,
): TicketDraft | undefined {
  const ticketEntries = entries.filter((entry) => entry.ticketId === ticketId);
  const values = ticketEntries.find((entry) => entry.op === 'createTicket')?.payload;
  const uploads = ticketEntries.filter((entry) => entry.op === 'uploadAttachment');
  return values && { ...values, media: uploads.map((entry) => entry.payload) };
}

/** Converts a draft that has passed validation. */
export function toTicketValues(draft: TicketDraft): TicketValues {
  const { title, description, category, location, priority, source } = draft;
  if (category === null) {
    throw new Error('toTicketValues requires a draft with a category');
  }
  return {
    title: title.trim(),
    description: description.trim(),
    category,
    location: location.trim(),
    priority,
    source,
  };
}
