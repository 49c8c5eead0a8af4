import {
  normaliseCode,
  validateCode,
  validateDisplayName,
  validateEmail,
  validateNewPassword,
  validateOrganisationName,
} from './accountValidation';

describe('validateEmail', () => {
  it.each(['dana@example.com', '  Dana@Example.COM ', "o'neil+site@example.co.uk"])(
    'accepts %j',
    (email) => {
      expect(validateEmail(email)).toBeUndefined();
    },
  );

  it.each(['dana', 'dana@', '@example.com', 'dana okafor@example.com', 'a@b@example.com'])(
    'rejects %j',
    (email) => {
      expect(validateEmail(email)).toBe('Enter an address like name@example.com');
    },
  );
});

describe('validateNewPassword', () => {
  it.each(['12345678', ' 123456 ', 'a'.repeat(72), 'é'.repeat(36)])('accepts %j', (password) => {
    expect(validateNewPassword(password)).toBeUndefined();
  });

  it.each(['', '1234567', '🔧'.repeat(7)])('rejects %j as under 8 code points', (password) => {
    expect(validateNewPassword(password)).toBe('Use at least 8 characters');
  });

  it.each(['a'.repeat(73), 'é'.repeat(37)])('rejects %j as over 72 bytes', (password) => {
    expect(validateNewPassword(password)).toBe('This password is too long. Use a shorter one.');
  });
});

describe('name validation', () => {
  it('treats white space as an empty name', () => {
    expect(validateDisplayName('  ')).toBe('Enter your name');
  });

  it('counts code points after trimming', () => {
    expect(validateDisplayName(` ${'🔧'.repeat(80)} `)).toBeUndefined();
  });

  it('limits a display name to 80 characters', () => {
    expect(validateDisplayName('a'.repeat(81))).toBe('Use at most 80 characters. This has 81.');
  });

  it('limits an organisation name to 120 characters', () => {
    expect(validateOrganisationName('a'.repeat(121))).toBe(
      'Use at most 120 characters. This has 121.',
    );
  });
});

describe('codes', () => {
  it.each([
    'K7M4QD',
    'k7m4qd',
    ' K7M-4QD\n',
    'K 7 M 4 Q D',
    'k7m–4qd',
    'K7M4QDX',
    'Join Site: North on Snagline. Enter this invite code: K7M4QD',
  ])('normalises %j', (text) => {
    expect(normaliseCode(text, 6)).toBe('K7M4QD');
  });

  it('rejects an incomplete code', () => {
    expect(validateCode('K7M4Q', 6)).toBe('Enter all 6 characters of the code');
  });
});
