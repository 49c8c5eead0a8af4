import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';

import { createMember, createSupervisor, fetchInviteCode } from './support/api';
import { openTab, pressSheetButton, signOut } from './support/navigation';
import { signIn, submitSignIn } from './support/session';
import { getMemberRow, openTeam } from './support/team';

const NEW_PASSWORD = 'boiler room 42';

async function fillSignUpForm(page: Page, email = `${randomUUID()}@example.com`) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Sign up' }).click();
  await page.getByLabel('Display name').fill('Ada Moreau');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(NEW_PASSWORD);
}

async function submitNewOrganisation(page: Page) {
  await page.getByRole('tab', { name: 'Create one' }).click();
  await page.getByLabel('Organisation name').fill('Northgate Depot');
  await page.getByRole('button', { name: 'Create account' }).click();
}

test('acceptance check 1: Fresh start', async ({ page }) => {
  await fillSignUpForm(page);
  await submitNewOrganisation(page);

  await expect(page.getByText('No tickets yet – report your first issue')).toBeVisible();
  await openTeam(page);
  await expect(page.getByRole('button', { name: 'Ada Moreau (you), Supervisor' })).toBeVisible();
  await expect(page.getByText(/^[A-Z0-9]{6}$/)).toBeVisible();
});

test('an invite code in lower case with a hyphen joins as a reporter', async ({ page }) => {
  const inviteCode = (await fetchInviteCode(await createSupervisor())).toLowerCase();
  await fillSignUpForm(page);

  await page.getByLabel('Invite code').fill(` ${inviteCode.slice(0, 3)}-${inviteCode.slice(3)}`);
  await page.getByRole('button', { name: 'Create account' }).click();

  await openTab(page, 'Settings');
  await expect(page.getByText('Reporter · Harbour Works')).toBeVisible();
});

test('an unknown invite code is reported under its field', async ({ page }) => {
  await fillSignUpForm(page);

  await page.getByLabel('Invite code').fill('000000');
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('alert')).toContainText(/code/i);
  await expect(page.getByLabel('Invite code')).toBeFocused();
});

test('a registered e-mail address is reported under its field', async ({ page }) => {
  const supervisor = await createSupervisor();
  await fillSignUpForm(page, supervisor.email.toUpperCase());

  await submitNewOrganisation(page);

  await expect(page.getByRole('alert')).toContainText(/already/i);
  await expect(page.getByLabel('E-mail')).toBeFocused();
});

test('the session survives a restart', async ({ page }) => {
  await signIn(page, await createSupervisor());

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Tickets', exact: true })).toBeVisible();
});

test('a reset code from a supervisor sets a new password', async ({ page }) => {
  const supervisor = await createSupervisor();
  const member = await createMember(supervisor, 'reporter', 'Lee Tran');
  await signIn(page, supervisor);
  await openTeam(page);
  await getMemberRow(page, member).click();
  await pressSheetButton(page, 'Reset password');
  await pressSheetButton(page, 'Create code');
  const resetCode = await page.getByText(/^[A-Z0-9]{8}$/).innerText();
  await pressSheetButton(page, 'Done');
  await page.getByRole('button', { name: 'Back' }).click();
  await signOut(page);

  await page.getByLabel('E-mail').fill(member.email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByLabel('Reset code').fill(resetCode);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByLabel('Password', { exact: true }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Tickets', exact: true })).toBeVisible();
});

test('a changed password signs in', async ({ page }) => {
  const supervisor = await createSupervisor();
  await signIn(page, supervisor);
  await openTab(page, 'Settings');

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(supervisor.password);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
  await signOut(page);
  await submitSignIn(page, { email: supervisor.email, password: NEW_PASSWORD });

  await expect(page.getByRole('heading', { name: 'Tickets', exact: true })).toBeVisible();
});
