import type { Page } from '@playwright/test';

import type { SignInInput } from '@/types/models';

import { selectSystemAppearance } from '../support/appearance';
import { signIn } from '../support/session';

/** Ends on the ticket list. */
export async function signInForScreenshots(page: Page, credentials: SignInInput): Promise<void> {
  await signIn(page, credentials);
  await selectSystemAppearance(page);
}

/** Leaves matching requests unanswered. */
export async function holdRequests(page: Page, url: RegExp): Promise<void> {
  await page.route(url, () => undefined);
}

export async function failRequests(
  page: Page,
  url: RegExp,
  status: number,
  message = 'Try again in a moment',
): Promise<void> {
  await page.route(url, (route) => route.fulfill({ status, json: { code: 'injected', message } }));
}
