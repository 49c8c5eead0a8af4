import { expect, type Locator, type Page } from '@playwright/test';

/** Opens Team from the ticket list's header. */
export async function openTeam(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Team', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Team', exact: true })).toBeVisible();
}

export function getMemberRow(page: Page, member: { email: string }): Locator {
  return page.getByRole('button', { name: `, ${member.email}` });
}
