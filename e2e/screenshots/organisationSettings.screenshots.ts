import { expect, test } from '@playwright/test';

import { SAMPLE_LOGINS } from '@/dev/sampleLogins';

import { signInWithSystemAppearance } from '../support/appearance';
import { captureState } from '../support/captureState';
import { getButton, getTextbox } from '../support/locators';
import { pressSheetButton } from '../support/navigation';
import { openOrganisationSettings } from '../support/organisation';
import { failRequests, stallRequests } from '../support/routes';

test('settings and their sheets', async ({ page, context }) => {
  await signInWithSystemAppearance(page, SAMPLE_LOGINS.supervisor);
  await openOrganisationSettings(page);
  await captureState(page, 'organisation');

  await getButton(page, 'Urgent 4 hours').click();
  await captureState(page, 'organisation-target');
  await pressSheetButton(page, 'Dismiss');

  await page.getByRole('button', { name: 'Emergency number' }).click();
  await getTextbox(page, 'Phone number').fill('Ask reception');
  await pressSheetButton(page, 'Save');
  await expect(page.getByText('Enter a phone number in digits')).toBeVisible();
  await captureState(page, 'organisation-number-invalid');
  await pressSheetButton(page, 'Dismiss');

  await context.setOffline(true);
  await expect(getButton(page, 'Urgent 4 hours')).toBeHidden();
  await captureState(page, 'organisation-offline');
});

test('error and loading', async ({ page }) => {
  await failRequests(page, '**/organisation');
  await signInWithSystemAppearance(page, SAMPLE_LOGINS.supervisor);
  await openOrganisationSettings(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'organisation-error');

  await stallRequests(page, '**/organisation');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('progressbar', { name: 'Loading settings' })).toBeVisible();
  await captureState(page, 'organisation-loading');
});
