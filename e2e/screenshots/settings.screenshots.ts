import { expect, test, type Page } from '@playwright/test';

import { SAMPLE_LOGINS } from '@/dev/sampleLogins';
import type { SignInInput } from '@/types/models';

import { createMember, createSupervisor } from '../support/api';
import { signInWithSystemAppearance } from '../support/appearance';
import { captureState } from '../support/captureState';
import { enlargeText } from '../support/largeText';
import { openTab, pressSheetButton } from '../support/navigation';

async function openSettings(page: Page, credentials: SignInInput) {
  await signInWithSystemAppearance(page, credentials);
  await openTab(page, 'Settings');
}

async function scrollToEnd(page: Page) {
  // The smallest viewport has the largest scroll offset, which a larger one then clamps.
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByText(/^Snagline \d/).evaluate((element) => element.scrollIntoView());
}

async function captureSheet(page: Page, buttonName: string, stateName: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await captureState(page, stateName);
  await pressSheetButton(page, 'Dismiss');
}

test('settings', async ({ page, context }) => {
  await openSettings(page, SAMPLE_LOGINS.technician);
  await captureState(page, 'settings');
  await captureSheet(page, 'Edit your name', 'settings-name');

  await context.setOffline(true);
  await expect(page.getByRole('switch', { name: 'High' })).toBeDisabled();
  await captureState(page, 'settings-offline');
  await captureSheet(page, 'Appearance', 'settings-appearance');
  await captureSheet(page, 'Sign out', 'settings-sign-out');
});

for (const role of ['reporter', 'supervisor'] as const) {
  test(`settings of a ${role}`, async ({ page }) => {
    await openSettings(page, SAMPLE_LOGINS[role]);
    await scrollToEnd(page);
    await captureState(page, `settings-${role}`);
  });
}

test('settings with large text', async ({ page }) => {
  await openSettings(page, SAMPLE_LOGINS.technician);
  await enlargeText(page);
  await captureState(page, 'settings-large-text');
});

test('change password', async ({ page }) => {
  await openSettings(page, await createSupervisor());
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill('wrong password');
  await page.getByLabel('New password').fill('boiler room 42');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'change-password');
});

test('deletion', async ({ page }) => {
  const supervisor = await createSupervisor();
  const successor = await createMember(supervisor, 'technician', 'Dana Okafor');
  await openSettings(page, supervisor);
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await captureState(page, 'settings-deletion');

  await pressSheetButton(page, 'Request deletion');
  await expect(page.getByRole('dialog', { name: 'Hand over first' })).toBeVisible();
  await captureState(page, 'settings-deletion-last-supervisor');
  await pressSheetButton(page, 'Cancel');

  await supervisor.api.patch(`/members/${successor.id}`, { role: 'supervisor' });
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await pressSheetButton(page, 'Request deletion');
  await expect(page.getByRole('button', { name: 'Cancel deletion' })).toBeVisible();
  await scrollToEnd(page);
  await captureState(page, 'settings-deletion-pending');
});
