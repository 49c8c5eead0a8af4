import { expect, type Browser, type Page } from '@playwright/test';

import type { SignInInput } from '@/types/models';

/** Fills in and submits the sign-in form that the page already shows. */
export async function submitSignIn(page: Page, { email, password }: SignInInput): Promise<void> {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Starts the app and signs in, ending on the ticket list. */
export async function signIn(page: Page, credentials: SignInInput): Promise<void> {
  await page.goto('/');
  await submitSignIn(page, credentials);
  await expect(page.getByRole('heading', { name: 'Tickets', exact: true })).toBeVisible();
}

/** Signs in within a new browser context, which has its own storage and network state. */
export async function signInOnNewDevice(browser: Browser, credentials: SignInInput): Promise<Page> {
  const page = await browser.newPage();
  await signIn(page, credentials);
  return page;
}
