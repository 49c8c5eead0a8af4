import { expect, test } from '@playwright/test';

import { SAMPLE_LOGINS } from '@/dev/sampleLogins';

import { createSupervisor } from '../support/api';
import { signInWithSystemAppearance } from '../support/appearance';
import { captureState } from '../support/captureState';
import { getButton, getVisibleText } from '../support/locators';
import { failRequests, stallRequests } from '../support/routes';
import { getTicketRows } from '../support/tickets';

const LIST_URL = /\/tickets\?/;

test('list of a supervisor', async ({ page }) => {
  await signInWithSystemAppearance(page, SAMPLE_LOGINS.supervisor);
  await page.getByRole('tab', { name: 'All' }).click();
  await expect(getTicketRows(page).nth(4)).toBeVisible();
  await captureState(page, 'list-supervisor');

  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Overdue' }).click();
  await page.getByRole('checkbox', { name: 'Medium' }).click();
  await captureState(page, 'list-filter-sheet');
  await getButton(page, 'Show tickets').click();
  await captureState(page, 'list-filtered');

  await page.getByRole('searchbox').fill('helipad');
  await expect(page.getByText('No tickets match')).toBeVisible();
  await captureState(page, 'list-no-matches');

  await failRequests(page, LIST_URL, 503);
  await getButton(page, 'Clear filters').click();
  await expect(page.getByText('Couldn’t update the list')).toBeVisible();
  await captureState(page, 'list-error-cached');
});

test('list opened from the Overview', async ({ page }) => {
  await signInWithSystemAppearance(page, SAMPLE_LOGINS.supervisor);
  await getButton(page, 'Overview').click();
  await page.getByRole('button', { name: 'Overdue' }).click();
  await expect(getTicketRows(page).first()).toBeVisible();
  await captureState(page, 'list-from-overview');
});

test('list of a technician', async ({ page, context }) => {
  await signInWithSystemAppearance(page, SAMPLE_LOGINS.technician);
  await page.getByRole('tab', { name: 'Assigned to me' }).click();
  await expect(getTicketRows(page).nth(2)).toBeVisible();
  await context.setOffline(true);
  await expect(getVisibleText(page, 'We’ll send your changes')).toBeVisible();
  await captureState(page, 'list-technician-offline');
});

test('empty list', async ({ page }) => {
  await signInWithSystemAppearance(page, await createSupervisor());
  await expect(page.getByText('No tickets yet')).toBeVisible();
  await captureState(page, 'list-empty');
});

test('list that is loading', async ({ page }) => {
  await stallRequests(page, LIST_URL);
  await signInWithSystemAppearance(page, SAMPLE_LOGINS.reporter);
  await expect(page.getByLabel('Loading tickets')).toBeVisible();
  await captureState(page, 'list-loading');
});

test('list that failed to load', async ({ page }) => {
  await failRequests(page, LIST_URL, 503);
  await signInWithSystemAppearance(page, SAMPLE_LOGINS.reporter);
  await expect(page.getByText('Couldn’t load tickets')).toBeVisible();
  await captureState(page, 'list-error');
});
