import { Appearance, Linking } from 'react-native';

import { createExpoSystemSettings } from './systemSettings';

it('opens the app’s page in the system settings', async () => {
  await createExpoSystemSettings().openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
] as const)('maps the %s appearance to the %s color scheme', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createExpoSystemSettings().setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
