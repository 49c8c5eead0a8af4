import type { SystemSettings } from '@/services/device/systemSettings';

/** A page cannot open the browser's settings, so a dialog stands in for the settings app. */
export function createBrowserSystemSettings(): SystemSettings {
  return {
    openSettings: async () => window.alert('On a phone, this opens Snagline’s system settings.'),
    setAppearance: (appearance) => {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
  };
}
