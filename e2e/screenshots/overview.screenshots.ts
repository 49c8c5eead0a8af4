import { expect, test } from '@playwright/test';

import { SAMPLE_LOGINS } from '@/dev/sampleLogins';

import { createSupervisor } from '../support/api';
import { signInWithSystemAppearance } from '../support/appearance';
import { captureState } from '../support/captureState';
import { enlargeText } from '../support/largeText';
import { getButton } from '../support/locators';
import { openOverview } from '../support/organisation';
import { failRequests, stallRequests } from '../support/routes';

test.describe('sample organisation', () => {
  test.beforeEach(async ({ page }) => {
    await signInWithSystemAppearance(page, SAMPLE_LOGINS.supervisor);
  });

  test('periods', async ({ page, context }) => {
    await openOverview(page);
    for (const dayCount of [7, 30, 90]) {
      await page.getByRole('tab', { name: `${dayCount} days` }).click();
      await expect(page.getByText('Reported and resolved')).toBeVisible();
      await captureState(page, `overview-${dayCount}-days`);
    }

    await context.setOffline(true);
    await expect(page.getByText('These figures may be out of date.')).toBeVisible();
    await captureState(page, 'overview-offline');

    await page.getByRole('img').last().scrollIntoViewIfNeeded();
    await captureState(page, 'overview-rankings');
  });

  test('large text', async ({ page }) => {
    await openOverview(page);
    await expect(page.getByText('Reported and resolved')).toBeVisible();
    await enlargeText(page);
    await captureState(page, 'overview-large-text');
  });

  test('error and loading', async ({ page }) => {
    await failRequests(page, '**/statistics?*');
    await openOverview(page);
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureState(page, 'overview-error');

    await stallRequests(page, '**/statistics?*');
    await getButton(page, 'Retry').click();
    await expect(page.getByRole('progressbar', { name: 'Loading the overview' })).toBeVisible();
    await captureState(page, 'overview-loading');
  });
});

test('new organisation', async ({ page }) => {
  await signInWithSystemAppearance(page, await createSupervisor());
  await openOverview(page);
  await expect(getButton(page, 'Overdue: 0')).toBeVisible();
  await captureState(page, 'overview-empty');
});
