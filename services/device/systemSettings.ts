import { Linking } from 'react-native';

export interface SystemSettings {
  /** Opens the app's page in the phone's settings. */
  openSettings: () => Promise<void>;
}

export function createExpoSystemSettings(): SystemSettings {
  return { openSettings: () => Linking.openSettings() };
}
