import { expect, test, type Page } from '@playwright/test';

import type { User } from '@/types/models';

import { createMember, createSupervisor, type TestAccount } from './support/api';
import { openTab, pressSheetButton } from './support/navigation';
import { signIn } from './support/session';

let supervisor: TestAccount;
let reporter: TestAccount;

test.beforeEach(async () => {
  supervisor = await createSupervisor();
  reporter = await createMember(supervisor, 'reporter', 'Lee Tran');
});

async function openSettings(page: Page, account: TestAccount) {
  await signIn(page, account);
  await openTab(page, 'Settings');
}

async function requestDeletion(page: Page) {
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await pressSheetButton(page, 'Request deletion');
}

async function fetchUser(account: TestAccount) {
  return (await account.api.get<User>('/me')).data;
}

test('acceptance check 12: Deletion request', async ({ page }) => {
  await openSettings(page, reporter);

  await requestDeletion(page);

  await expect(page.getByText('Deletion request pending')).toBeVisible();
  expect((await fetchUser(reporter)).deletionRequest?.state).toBe('pending');
});

test('a pending deletion can be cancelled', async ({ page }) => {
  await reporter.api.post('/deletion-requests');
  await openSettings(page, reporter);

  await page.getByRole('button', { name: 'Cancel deletion' }).click();

  await expect(page.getByRole('button', { name: 'Request data deletion' })).toBeVisible();
  expect((await fetchUser(reporter)).deletionRequest).toBeUndefined();
});

test('the last supervisor is told to hand over before deletion', async ({ page }) => {
  await openSettings(page, supervisor);

  await requestDeletion(page);

  await expect(page.getByRole('dialog', { name: 'Hand over first' })).toBeVisible();
});

test('a new display name is saved', async ({ page }) => {
  await openSettings(page, reporter);

  await page.getByRole('button', { name: 'Edit your name' }).click();
  await page.getByLabel('Display name').fill('  Lê Trần ');
  await pressSheetButton(page, 'Save');

  await expect(page.getByText('Lê Trần')).toBeVisible();
  expect((await fetchUser(reporter)).displayName).toBe('Lê Trần');
});

test('priority toggles change only their own preferences', async ({ page }) => {
  await reporter.api.patch('/me', { notifyPrefs: { low: true, medium: true, high: true } });
  await openSettings(page, reporter);

  await page.getByRole('switch', { name: 'Low' }).click();
  await page.getByRole('switch', { name: 'High' }).click();

  await expect
    .poll(async () => (await fetchUser(reporter)).notifyPrefs)
    .toEqual({ low: false, medium: true, high: false });
});
