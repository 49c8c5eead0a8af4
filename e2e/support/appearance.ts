import type { Page } from '@playwright/test';

import type { SignInInput } from '@/types/models';

import { openTab } from './navigation';
import { signIn } from './session';

/** Signs in and makes the app follow the emulated colour scheme, ending on the ticket list. */
export async function signInWithSystemAppearance(
  page: Page,
  credentials: SignInInput,
): Promise<void> {
  await signIn(page, credentials);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'System' }).click();
  await openTab(page, 'Tickets');
}
