import type { Page } from '@playwright/test';

import type { PermissionStatus } from '@/services/device/permission';

/** Sets a stand-in's permission for each later page load. */
export async function setPermission(
  page: Page,
  name: 'camera' | 'microphone' | 'notifications',
  status: PermissionStatus,
): Promise<void> {
  await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), {
    key: `snagline.permission.${name}`,
    value: status,
  });
}
