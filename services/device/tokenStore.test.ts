import * as SecureStore from 'expo-secure-store';

import { createExpoTokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const TOKENS = { session: { userId: 'dana', token: 'current' }, unrevokedTokens: ['ended'] };

it('writes tokens that a locked phone can read and a backup cannot carry', async () => {
  await createExpoTokenStore().writeTokens(TOKENS);

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('snagline.tokens', JSON.stringify(TOKENS), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it.each([
  [JSON.stringify(TOKENS), TOKENS],
  [null, undefined],
])('maps the stored value %s', async (storedValue, expectedTokens) => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(storedValue);

  expect(await createExpoTokenStore().readTokens()).toEqual(expectedTokens);
});
