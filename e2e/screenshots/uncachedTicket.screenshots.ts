import { expect, test } from '@playwright/test';

import { createTicket } from '../support/api';
import { signInWithSystemAppearance } from '../support/appearance';
import { captureState } from '../support/captureState';
import { getButton, getVisibleText } from '../support/locators';
import { failRequests, stallRequests } from '../support/routes';
import { createTeam, getTicketRows, openTicket, sendComment } from '../support/tickets';

const DETAIL_URL = /\/tickets\/[^/]+$/;

test('detail that is not on the phone', async ({ page, context }) => {
  const { reporter } = await createTeam();
  await createTicket(reporter);
  await signInWithSystemAppearance(page, reporter);
  await failRequests(page, DETAIL_URL, 503);
  await getTicketRows(page).click();
  await expect(page.getByText('Couldn’t load this ticket')).toBeVisible();
  await captureState(page, 'detail-error');

  await context.setOffline(true);
  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await captureState(page, 'detail-offline');

  await failRequests(page, DETAIL_URL, 404);
  await context.setOffline(false);
  await expect(page.getByText('This ticket isn’t available')).toBeVisible();
  await captureState(page, 'detail-unavailable');
});

test('detail that is loading', async ({ page }) => {
  const { reporter } = await createTeam();
  await createTicket(reporter);
  await signInWithSystemAppearance(page, reporter);
  await stallRequests(page, DETAIL_URL);
  await getTicketRows(page).click();
  await captureState(page, 'detail-loading');
});

test('list row that a supervisor triages offline', async ({ page, context }) => {
  const { supervisor } = await createTeam();
  const ticket = await createTicket(supervisor);
  await signInWithSystemAppearance(page, supervisor);
  await context.setOffline(true);
  await openTicket(page, ticket.title);
  await getButton(page, 'Assign').click();
  await page.getByRole('radio', { name: 'Dana Okafor' }).click();
  await sendComment(page, 'Please look at this first.');
  await captureState(page, 'detail-offline-changes');
});
