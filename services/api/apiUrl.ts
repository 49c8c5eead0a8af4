/** Validates the production API address. Session tokens must never travel without TLS. */
export function parseApiUrl(setting: string | undefined): string {
  const apiUrl = (setting ?? '').trim().replace(/\/+$/, '');
  if (!/^https:\/\/[^\s/]\S*$/i.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, received "${setting ?? ''}"`);
  }
  return apiUrl;
}
