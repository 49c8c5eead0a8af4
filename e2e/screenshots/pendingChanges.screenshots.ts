import { expect, test } from '@playwright/test';

import { addEvent, createTicket } from '../support/api';
import { signInWithSystemAppearance } from '../support/appearance';
import { captureState } from '../support/captureState';
import { getButton, getTextbox, getVisibleText } from '../support/locators';
import { pressSheetButton } from '../support/navigation';
import { setPermission } from '../support/permissions';
import { failRequests } from '../support/routes';
import {
  createAssignedTicket,
  createTeam,
  openTicket,
  reportTicket,
  sendComment,
} from '../support/tickets';

const CREATE_URL = /\/tickets$/;
const description = 'Steady drip above the lab benches, close to the sockets.';

test('reports made offline', async ({ page, context }) => {
  const { supervisor, reporter } = await createTeam();
  await supervisor.api.patch('/organisation', { emergencyNumber: '020 7946 0999' });
  await createTicket(reporter, { title: 'Corridor light flickering', priority: 'low' });
  await signInWithSystemAppearance(page, reporter);
  await context.setOffline(true);
  await reportTicket(page, { description, priority: 'Urgent' });
  await captureState(page, 'detail-urgent-unsent');

  await sendComment(page, 'I have put a bucket under it.');
  await captureState(page, 'detail-pending-comment');
  await getButton(page, 'Back').click();
  await captureState(page, 'list-pending');

  await page.getByRole('button', { name: 'You’re offline' }).click();
  await captureState(page, 'pending-offline');
});

test('report that failed five times', async ({ page }) => {
  await page.clock.install();
  await signInWithSystemAppearance(page, (await createTeam()).reporter);
  await failRequests(page, CREATE_URL, 503);
  await reportTicket(page);
  await expect(async () => {
    await page.clock.fastForward('10:00');
    await expect(getButton(page, 'Retry')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await captureState(page, 'detail-failed');

  await getButton(page, 'Back').click();
  await captureState(page, 'list-failed');
});

test('rejected report', async ({ page }) => {
  await signInWithSystemAppearance(page, (await createTeam()).reporter);
  await failRequests(page, CREATE_URL, 400, 'The location must be at most 120 characters');
  await reportTicket(page, { description });
  await getButton(page, 'Review').click();
  await captureState(page, 'pending-rejected');

  await getButton(page, 'Edit').click();
  await expect(getButton(page, 'Submit')).toBeVisible();
  await captureState(page, 'form-correction');

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await captureState(page, 'pending-discard');
  await pressSheetButton(page, 'Discard');
  await expect(getVisibleText(page, 'Nothing is waiting to send')).toBeVisible();
  await captureState(page, 'pending-empty');
});

test('change that conflicted', async ({ page, context }) => {
  // The push about the supervisor's change would cover the header.
  await setPermission(page, 'notifications', 'denied');
  const team = await createTeam();
  const ticket = await createAssignedTicket(team, 'resolved');
  await signInWithSystemAppearance(page, team.reporter);
  await openTicket(page, ticket.title);
  await context.setOffline(true);
  await getButton(page, 'Reopen').click();
  await getTextbox(page, 'Comment').fill('Still dripping this morning.');
  await pressSheetButton(page, 'Reopen');
  await addEvent(team.supervisor, ticket.id, {
    type: 'status_changed',
    fromValue: 'resolved',
    toValue: 'closed',
  });
  await page.getByRole('button', { name: 'You’re offline' }).click();
  await context.setOffline(false);
  await expect(getVisibleText(page, 'Not applied')).toBeVisible();
  await captureState(page, 'pending-not-applied');
});
