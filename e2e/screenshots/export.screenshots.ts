import { expect, test } from '@playwright/test';

import { SAMPLE_LOGINS } from '@/dev/sampleLogins';

import { signInWithSystemAppearance } from '../support/appearance';
import { captureState } from '../support/captureState';
import { getButton } from '../support/locators';
import { pressSheetButton } from '../support/navigation';
import { failRequests } from '../support/routes';

test('export', async ({ page, context }) => {
  await signInWithSystemAppearance(page, SAMPLE_LOGINS.supervisor);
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
