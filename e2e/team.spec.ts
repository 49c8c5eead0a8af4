import { expect, test } from '@playwright/test';

import { createMember, createSupervisor, fetchInviteCode, type TestAccount } from './support/api';
import { pressSheetButton } from './support/navigation';
import { signIn, signInOnNewDevice } from './support/session';
import { getMemberRow, openTeam } from './support/team';

let supervisor: TestAccount;
let member: TestAccount;

test.beforeEach(async ({ page }) => {
  supervisor = await createSupervisor();
  member = await createMember(supervisor, 'reporter', 'Zoë Tran');
  await signIn(page, supervisor);
  await openTeam(page);
});

test('a reporter who becomes a technician gets the Assigned to me tab', async ({
  page,
  browser,
}) => {
  await getMemberRow(page, member).click();
  await page.getByRole('radio', { name: 'Technician' }).click();

  await expect(getMemberRow(page, member)).toContainText('Technician');
  const memberPage = await signInOnNewDevice(browser, member);
  await expect(memberPage.getByRole('tab', { name: 'Assigned to me' })).toBeVisible();
});

test('the last supervisor cannot change their own role', async ({ page }) => {
  await getMemberRow(page, supervisor).click();
  await page.getByRole('radio', { name: 'Reporter' }).click();
  await pressSheetButton(page, 'Change my role');

  await expect(page.getByRole('alert')).toContainText(/supervisor/i);
});

test('a supervisor who hands over leaves the Team screen', async ({ page }) => {
  await supervisor.api.patch(`/members/${member.id}`, { role: 'supervisor' });

  await getMemberRow(page, supervisor).click();
  await page.getByRole('radio', { name: 'Technician' }).click();
  await pressSheetButton(page, 'Change my role');

  await expect(page.getByRole('heading', { name: 'Tickets', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Team' })).toBeHidden();
});

test('removing a member signs them out and shows a new invite code', async ({ page, browser }) => {
  const previousCode = await fetchInviteCode(supervisor);
  const memberPage = await signInOnNewDevice(browser, member);

  await getMemberRow(page, member).click();
  await pressSheetButton(page, 'Remove from team');
  await pressSheetButton(page, 'Remove');

  await expect(page.getByText('1 member · Harbour Works')).toBeVisible();
  await expect(page.getByText(previousCode)).toBeHidden();
  await expect(page.getByText(await fetchInviteCode(supervisor))).toBeVisible();
  await memberPage.reload();
  await expect(memberPage.getByText('You’ve been signed out')).toBeVisible();
});

test('replacing the invite code shows the new one', async ({ page }) => {
  const previousCode = await fetchInviteCode(supervisor);

  await page.getByRole('button', { name: 'Replace invite code' }).click();
  await pressSheetButton(page, 'Replace code');

  await expect(page.getByText(previousCode)).toBeHidden();
  await expect(page.getByText(await fetchInviteCode(supervisor))).toBeVisible();
});

test('member search ignores case and accents', async ({ page }) => {
  await page.getByRole('button', { name: 'Search members' }).click();
  await page.getByRole('searchbox').fill('ZOE ');

  await expect(page.getByText('1 result · Harbour Works')).toBeVisible();
  await expect(getMemberRow(page, member)).toBeVisible();
});
