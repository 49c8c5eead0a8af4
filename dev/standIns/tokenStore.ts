import type { TokenStore } from '@/services/device/tokenStore';

const KEY = 'snagline.tokens';

export function createBrowserTokenStore(): TokenStore {
  return {
    async readTokens() {
      const json = localStorage.getItem(KEY);
      return json === null ? undefined : JSON.parse(json);
    },
    async writeTokens(tokens) {
      localStorage.setItem(KEY, JSON.stringify(tokens));
    },
  };
}
