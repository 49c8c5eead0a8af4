import { expect, test } from '@playwright/test';

import { SAMPLE_LOGINS } from '@/dev/sampleLogins';

import { createMember, createSupervisor } from '../support/api';
import { signInWithSystemAppearance } from '../support/appearance';
import { captureState } from '../support/captureState';
import { enlargeText } from '../support/largeText';
import { pressSheetButton } from '../support/navigation';
import { failRequests, stallRequests } from '../support/routes';
import { getMemberRow, openTeam } from '../support/team';

test.describe('sample organisation', () => {
  test.beforeEach(async ({ page }) => {
    await signInWithSystemAppearance(page, SAMPLE_LOGINS.supervisor);
  });

  test('member list', async ({ page, context }) => {
    await openTeam(page);
    await expect(getMemberRow(page, SAMPLE_LOGINS.technician)).toBeVisible();
    await captureState(page, 'team');

    await page.getByRole('button', { name: 'Search members' }).click();
    await page.getByRole('searchbox').fill('nobody');
    await expect(page.getByText('No members match')).toBeVisible();
    await captureState(page, 'team-no-matches');

    await context.setOffline(true);
    await page.getByRole('button', { name: 'Close search' }).click();
    await expect(page.getByRole('button', { name: 'Replace invite code' })).toBeDisabled();
    await captureState(page, 'team-offline');
  });

  test('member sheets', async ({ page }) => {
    await openTeam(page);
    await page.getByRole('button', { name: 'Replace invite code' }).click();
    await captureState(page, 'team-replace-code');
    await pressSheetButton(page, 'Cancel');

    await getMemberRow(page, SAMPLE_LOGINS.technician).click();
    await captureState(page, 'team-member');

    await pressSheetButton(page, 'Reset password');
    await pressSheetButton(page, 'Create code');
    await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
    await captureState(page, 'team-reset-code');
  });

  test('large text', async ({ page }) => {
    await openTeam(page);
    await expect(getMemberRow(page, SAMPLE_LOGINS.technician)).toBeVisible();
    await enlargeText(page);
    await captureState(page, 'team-large-text');
  });

  test('loading', async ({ page }) => {
    await stallRequests(page, '**/members');
    await openTeam(page);
    await expect(page.getByRole('progressbar', { name: 'Loading members' })).toBeVisible();
    await captureState(page, 'team-loading');
  });

  test('error', async ({ page }) => {
    await failRequests(page, '**/members');
    await openTeam(page);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureState(page, 'team-error');
  });
});

test('long names', async ({ page }) => {
  const supervisor = await createSupervisor('Maria-Alexandrina Featherstonehaugh de la Cruz');
  const member = await createMember(supervisor, 'technician', 'W'.repeat(80));
  await signInWithSystemAppearance(page, supervisor);
  await openTeam(page);
  await expect(getMemberRow(page, member)).toBeVisible();
  await captureState(page, 'team-long-names');

  await getMemberRow(page, member).click();
  await pressSheetButton(page, 'Remove from team');
  await captureState(page, 'team-removal');
});
