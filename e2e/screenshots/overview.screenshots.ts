import { expect, test } from '@playwright/test';

import { SAMPLE_LOGINS } from '@/dev/sampleLogins';

import { createSupervisor } from '../support/api';
import { selectSystemAppearance } from '../support/appearance';
import { captureState } from '../support/captureState';
import { pressSheetButton } from '../support/navigation';
import { openOverview } from '../support/organisation';
import { failRequests, stallRequests } from '../support/routes';
import { signIn } from '../support/session';
import { getButton } from '../support/tickets';

test.describe('sample organisation', () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page, SAMPLE_LOGINS.supervisor);
    await selectSystemAppearance(page);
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

  test('export', async ({ page, context }) => {
    await page.getByRole('tab', { name: 'All' }).click();
    await page.getByRole('radio', { name: 'Open' }).click();
    await getButton(page, 'Export this list').click();
    await captureState(page, 'export');

    await failRequests(page, '**/exports/*');
    await pressSheetButton(page, 'Export CSV');
    await expect(page.getByText('The export didn’t finish')).toBeVisible();
    await captureState(page, 'export-error');

    await context.setOffline(true);
    await expect(getButton(page, 'Export CSV')).toBeDisabled();
    await captureState(page, 'export-offline');
  });
});

test('new organisation', async ({ page }) => {
  await signIn(page, await createSupervisor());
  await selectSystemAppearance(page);
  await openOverview(page);
  await expect(getButton(page, 'Overdue: 0')).toBeVisible();
  await captureState(page, 'overview-empty');
});
