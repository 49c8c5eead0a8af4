import { expect, test } from '@playwright/test';

import { SAMPLE_LOGINS } from '@/dev/sampleLogins';

import { createSupervisor } from '../support/api';
import { signInWithSystemAppearance } from '../support/appearance';
import { captureState } from '../support/captureState';
import { enlargeText } from '../support/largeText';
import { signOut } from '../support/navigation';
import { signIn, submitSignIn } from '../support/session';

test.beforeEach(async ({ page }) => {
  await signInWithSystemAppearance(page, SAMPLE_LOGINS.reporter);
  await signOut(page);
});

test('sign in', async ({ page, context }) => {
  await captureState(page, 'sign-in');

  await submitSignIn(page, { email: 'nobody@example.com', password: 'wrong password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'sign-in-rejected');

  await context.setOffline(true);
  await submitSignIn(page, SAMPLE_LOGINS.technician);
  await expect(page.getByText('No connection')).toBeVisible();
  await captureState(page, 'sign-in-offline');
});

test('ended session', async ({ page }) => {
  const account = await createSupervisor();
  await signIn(page, account);
  await account.api.put('/me/password', {
    currentPassword: account.password,
    newPassword: 'boiler room 42',
  });
  await page.reload();
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await captureState(page, 'sign-in-ended-session');
});

test('invalid sign up', async ({ page }) => {
  await page.getByRole('tab', { name: 'Sign up' }).click();
  await page.getByRole('tab', { name: 'Create one' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('Enter your name')).toBeVisible();
  await captureState(page, 'sign-up-invalid');
});

test('sign up', async ({ page }) => {
  await page.getByRole('tab', { name: 'Sign up' }).click();
  await page.getByLabel('Display name').fill('Dana Okafor');
  await page.getByLabel('E-mail').fill('dana@example.com');
  await page.getByLabel('Password').fill('boiler room 42');
  await page.getByLabel('Invite code').fill('K7M4Q');
  await captureState(page, 'sign-up');

  await enlargeText(page);
  await captureState(page, 'sign-up-large-text');
});

test('forgot password', async ({ page }) => {
  await page.getByLabel('E-mail').fill('nobody@example.com');
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await captureState(page, 'forgot-password');

  await page.getByLabel('Reset code').fill('K7M4QDW9');
  await page.getByLabel('New password').fill('boiler room 42');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'forgot-password-rejected');
});
