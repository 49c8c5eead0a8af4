export type TicketTextName = 'title' | 'description' | 'location' | 'comment';

interface TextRule {
  minLength: number;
  maxLength: number;
  /** Shown for an empty value. Absent when the field is optional. */
  requiredMessage?: string;
}

export const TICKET_TEXT_RULES: Record<TicketTextName, TextRule> = {
  title: { minLength: 3, maxLength: 80, requiredMessage: 'Say what’s wrong in a few words' },
  description: { minLength: 0, maxLength: 2000 },
  location: { minLength: 1, maxLength: 120, requiredMessage: 'Say where it is' },
  comment: { minLength: 1, maxLength: 2000, requiredMessage: 'Write a comment first' },
};

/** Counts as the server does: code points, after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Returns the message for an invalid `text`, or undefined. */
export function validateTicketText(field: TicketTextName, text: string): string | undefined {
  const { minLength, maxLength, requiredMessage } = TICKET_TEXT_RULES[field];
  const length = countCharacters(text);
  if (length === 0) {
    return requiredMessage;
  }
  if (length < minLength) {
    return `Use at least ${minLength} characters`;
  }
  if (length > maxLength) {
    return `Use at most ${maxLength} characters. This has ${length}.`;
  }
  if (text.includes('\0')) {
    return 'This has a hidden character that can’t be saved. Retype it.';
  }
  return undefined;
}
