import { parseApiUrl } from './apiUrl';

describe('parseApiUrl', () => {
  it('removes surrounding spaces and a trailing slash', () => {
    expect(parseApiUrl(' https://api.example.com/ ')).toBe('https://api.example.com');
  });

  it.each([undefined, '', 'https://', 'api.example.com', 'http://api.example.com'])(
    'rejects %p',
    (setting) => {
      expect(() => parseApiUrl(setting)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
    },
  );
});
