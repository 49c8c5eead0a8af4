import { Appearance, Linking } from 'react-native';

export interface SystemSettings {
  /** Opens the app's page in the phone's settings. */
  openSettings: () => Promise<void>;
  /** Applies to what the system draws in the app: scroll indicators, text menus and prompts. */
  setAppearance: (appearance: 'dark' | 'light' | 'system') => void;
}

export function createExpoSystemSettings(): SystemSettings {
  return {
    openSettings: () => Linking.openSettings(),
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
