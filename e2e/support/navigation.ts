import { expect, type Page } from '@playwright/test';

type TabBarLabel = 'Tickets' | 'Quick chat' | 'New ticket' | 'Notifications' | 'Settings';

export async function openTab(page: Page, label: TabBarLabel): Promise<void> {
  await page.getByRole('navigation').getByRole('button', { name: label }).click();
}

export async function pressSheetButton(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Signs out through Settings, ending on the sign-in form. */
export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await pressSheetButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
}
