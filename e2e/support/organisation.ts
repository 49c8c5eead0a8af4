import { expect, type Page } from '@playwright/test';

import { getButton } from './locators';
import { openTab, pressSheetButton } from './navigation';

export async function openOverview(page: Page): Promise<void> {
  await getButton(page, 'Overview').click();
  await expect(page.getByRole('heading', { name: 'Overview', exact: true })).toBeVisible();
}

export async function openLocations(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Locations and QR labels' }).click();
}

export async function openOrganisationSettings(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Organisation settings' }).click();
}

/** Passes a PNG to the open scanner's stand-in, which decodes it. */
export async function scanPicture(page: Page, buffer: Buffer): Promise<void> {
  await page
    .getByLabel('Choose a picture of a label')
    .setInputFiles({ name: 'label.png', mimeType: 'image/png', buffer });
}

/** Returns the tab in which the stand-in opens the sheet, at A4 size. */
export async function printAllLabels(page: Page): Promise<Page> {
  await page.getByRole('button', { name: /^Make \d+ QR label/ }).click();
  const [sheet] = await Promise.all([page.waitForEvent('popup'), pressSheetButton(page, 'Print')]);
  await sheet.setViewportSize({ width: 794, height: 1123 });
  return sheet;
}
