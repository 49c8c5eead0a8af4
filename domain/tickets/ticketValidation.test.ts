import caseTable from '@/backend/api/testdata/ticket-validation.json';

import { type TicketTextName, validateTicketText } from './ticketValidation';

interface ValidationCase {
  name: string;
  text: string;
  repeatCount?: number;
  isValid: boolean;
}

const casesByField: Record<TicketTextName, ValidationCase[]> = caseTable.fields;

describe('validateTicketText', () => {
  describe.each(['title', 'description', 'location', 'comment'] as const)('%s', (field) => {
    it.each(casesByField[field])('$name: isValid=$isValid', ({ text, repeatCount, isValid }) => {
      const message = validateTicketText(field, text.repeat(repeatCount ?? 1));

      expect(message === undefined).toBe(isValid);
    });
  });

  it('names the limit and the actual length of a text that is too long', () => {
    expect(validateTicketText('title', 'a'.repeat(85))).toBe(
      'Use at most 80 characters. This has 85.',
    );
  });
});
