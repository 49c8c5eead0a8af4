export const INVITE_CODE_LENGTH = 6;
export const RESET_CODE_LENGTH = 8;
export const MIN_PASSWORD_LENGTH = 8;

/** bcrypt's input limit. */
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;
const MAX_DISPLAY_NAME_LENGTH = 80;
const MAX_ORGANISATION_NAME_LENGTH = 120;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

// Each validator returns the message for an invalid value, or undefined.

function validateName(text: string, maxLength: number, emptyMessage: string): string | undefined {
  const length = [...text.trim()].length;
  if (length === 0) {
    return emptyMessage;
  }
  return length > maxLength
    ? `Use at most ${maxLength} characters. This has ${length}.`
    : undefined;
}

export function validateDisplayName(text: string): string | undefined {
  return validateName(text, MAX_DISPLAY_NAME_LENGTH, 'Enter your name');
}

export function validateOrganisationName(text: string): string | undefined {
  return validateName(text, MAX_ORGANISATION_NAME_LENGTH, 'Enter your organisation’s name');
}

export function validateEmail(text: string): string | undefined {
  const email = text.trim();
  if (email === '') {
    return 'Enter your e-mail address';
  }
  const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return isValid ? undefined : 'Enter an address like name@example.com';
}

export function validateNewPassword(password: string): string | undefined {
  if ([...password].length < MIN_PASSWORD_LENGTH) {
    return `Use at least ${MIN_PASSWORD_LENGTH} characters`;
  }
  const byteCount = new TextEncoder().encode(password).length;
  return byteCount > MAX_PASSWORD_BYTES
    ? 'This password is too long. Use a shorter one.'
    : undefined;
}

export function validateCode(code: string, length: number): string | undefined {
  return code.length === length ? undefined : `Enter all ${length} characters of the code`;
}

/**
 * Returns the invite or reset code in typed or pasted `text`, ignoring case and separators. Chat
 * apps copy whole messages, so a shared message yields the code that follows its colon.
 */
export function normaliseCode(text: string, length: number): string {
  const codeText = text.replace(/^[^]*:\s+/, '');
  return codeText
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, length);
}
