import type { Page } from '@playwright/test';

/** A route that is never fulfilled keeps its requests pending. */
export async function stallRequests(page: Page, urlPattern: string | RegExp): Promise<void> {
  await page.route(urlPattern, () => undefined);
}

export async function failRequests(
  page: Page,
  urlPattern: string | RegExp,
  status = 503,
  message = 'Snagline is unavailable. Try again shortly.',
): Promise<void> {
  await page.route(urlPattern, (route) =>
    route.fulfill({ status, json: { code: 'injected', message } }),
  );
}
