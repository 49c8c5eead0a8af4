import * as ExpoHaptics from 'expo-haptics';

import { createExpoHaptics } from './haptics';

jest.mock('expo-haptics');

beforeEach(() => {
  jest.mocked(ExpoHaptics.notificationAsync).mockResolvedValue();
  jest.mocked(ExpoHaptics.selectionAsync).mockResolvedValue();
});

it.each(['success', 'error'] as const)('plays the %s notification feedback', (effect) => {
  createExpoHaptics().playEffect(effect);

  expect(ExpoHaptics.notificationAsync).toHaveBeenLastCalledWith(effect);
});

it('plays the selection feedback', () => {
  createExpoHaptics().playEffect('selection');

  expect(ExpoHaptics.selectionAsync).toHaveBeenCalled();
});

it('logs a failure instead of rejecting', async () => {
  const error = new Error('no vibrator');
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.mocked(ExpoHaptics.notificationAsync).mockRejectedValue(error);

  createExpoHaptics().playEffect('success');
  await Promise.resolve();

  expect(warn).toHaveBeenCalledWith('haptic effect=success failed', error);
});
