import type { Page } from '@playwright/test';

import { openTab } from './navigation';

/** Makes the signed-in app follow the emulated colour scheme, ending on the ticket list. */
export async function selectSystemAppearance(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'System' }).click();
  await openTab(page, 'Tickets');
}
