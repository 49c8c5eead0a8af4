import type { Permission, PermissionStatus } from '@/services/device/permission';

/**
 * Keeps a permission's status in `localStorage['snagline.permission.<name>']`. A request is granted
 * unless that entry is `denied`.
 */
export function createBrowserPermission(
  name: 'camera' | 'microphone' | 'notifications',
): Permission {
  const storageKey = `snagline.permission.${name}`;

  async function getStatus(): Promise<PermissionStatus> {
    const status = localStorage.getItem(storageKey);
    return status === 'granted' || status === 'denied' ? status : 'undetermined';
  }

  return {
    getStatus,
    async request() {
      if ((await getStatus()) === 'undetermined') {
        localStorage.setItem(storageKey, 'granted');
        // On a phone, the app becomes active again when the system prompt closes.
        document.dispatchEvent(new Event('visibilitychange'));
      }
      return getStatus();
    },
  };
}
