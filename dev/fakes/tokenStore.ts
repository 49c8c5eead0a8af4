import type { StoredTokens, TokenStore } from '@/services/device/tokenStore';

export function createFakeTokenStore(): TokenStore {
  let storedTokens: StoredTokens | undefined;

  return {
    readTokens: async () => storedTokens,
    async writeTokens(tokens) {
      storedTokens = tokens;
    },
  };
}
