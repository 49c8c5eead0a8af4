import { Linking } from 'react-native';

import { createExpoSystemSettings } from './systemSettings';

it('opens the app’s page in the system settings', async () => {
  await createExpoSystemSettings().openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
