import { countCharacters } from '@/domain/tickets/ticketValidation';
import type { Category, DraftReply, Priority } from '@/types/models';

/** The server's limit, in code points, on all of a conversation's messages together. */
const MAX_CONVERSATION_LENGTH = 2000;

export interface ChatDraft {
  title: string;
  category: Category;
  priority: Priority;
  location: string;
}

/** One message of the user, with the assistant's reply once it has arrived. */
export interface ChatExchange {
  message: string;
  reply?: DraftReply;
}

export function getDraft(reply: DraftReply | undefined): ChatDraft | undefined {
  if (!reply?.title || !reply.category || !reply.priority) {
    return undefined;
  }
  const { title, category, priority, location = '' } = reply;
  return { title, category, priority, location };
}

/** Returns `reply` as sentences for screen readers. */
export function describeReply({ title, followUp, text }: DraftReply): string {
  return [title && `Draft ticket: ${title}.`, followUp, text].filter(Boolean).join(' ');
}

/** Returns the user's messages and `unsentText`, one per line. The server reads a line as a message. */
export function joinMessages(exchanges: ChatExchange[], unsentText = ''): string {
  return [...exchanges.map(({ message }) => message), unsentText]
    .map((message) => message.replace(/\s+/g, ' ').trim())
    .filter((message) => message !== '')
    .join('\n');
}

/** Returns the number of code points by which `unsentText` would exceed the limit, or 0. */
export function countExcessLength(exchanges: ChatExchange[], unsentText: string): number {
  const length = countCharacters(joinMessages(exchanges, unsentText));
  return Math.max(length - MAX_CONVERSATION_LENGTH, 0);
}
