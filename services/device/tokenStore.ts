import * as SecureStore from 'expo-secure-store';

export interface StoredTokens {
  session?: { userId: string; token: string };
  /** Tokens of ended sessions that the server has not yet revoked. */
  unrevokedTokens: string[];
}

export interface TokenStore {
  readTokens(): Promise<StoredTokens | undefined>;
  writeTokens(tokens: StoredTokens): Promise<void>;
}

const KEY = 'snagline.tokens';

export function createExpoTokenStore(): TokenStore {
  // The default, WHEN_UNLOCKED, would deny the background task a read on a locked iPhone.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  return {
    async readTokens() {
      const json = await SecureStore.getItemAsync(KEY, options);
      return json === null ? undefined : JSON.parse(json);
    },
    writeTokens: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), options),
  };
}
