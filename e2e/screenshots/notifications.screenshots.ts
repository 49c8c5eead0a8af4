import { expect, test, type Page } from '@playwright/test';

import { SAMPLE_LOGINS } from '@/dev/sampleLogins';
import type { SignInInput } from '@/types/models';

import { addEvent, createMember, createSupervisor, createTicket } from '../support/api';
import { signInWithSystemAppearance } from '../support/appearance';
import { captureState } from '../support/captureState';
import { openTab } from '../support/navigation';
import { setPermission } from '../support/permissions';
import { failRequests, stallRequests } from '../support/routes';
import { createAssignedTicket, createTeam } from '../support/tickets';

async function openNotifications(page: Page, credentials: SignInInput) {
  await signInWithSystemAppearance(page, credentials);
  await openTab(page, 'Notifications');
}

test('notification list', async ({ page, context }) => {
  const team = await createTeam();
  const { supervisor, technician, reporter } = team;
  await createAssignedTicket(team, 'closed', { title: 'Corridor light flickering' });
  const door = await createAssignedTicket(team, 'open', { title: 'Loading bay door won’t lock' });
  await addEvent(supervisor, door.id, { type: 'priority_changed', toValue: 'high' });
  await technician.api.post('/notifications/read', {});
  await addEvent(reporter, door.id, { type: 'comment', text: 'It is wedged shut for now.' });
  await createAssignedTicket(team, 'open', { priority: 'urgent' });

  await openNotifications(page, technician);
  await expect(page.getByText('2 unread')).toBeVisible();
  await captureState(page, 'notifications');

  await context.setOffline(true);
  await captureState(page, 'notifications-offline');
});

for (const [role, credentials] of Object.entries(SAMPLE_LOGINS)) {
  test(`notifications of a ${role}`, async ({ page }) => {
    await openNotifications(page, credentials);
    await expect(page.getByRole('button', { name: /: #/ }).first()).toBeVisible();
    await captureState(page, `notifications-${role}`);
  });
}

test('error and loading', async ({ page }) => {
  await failRequests(page, '**/notifications');
  await openNotifications(page, SAMPLE_LOGINS.reporter);
  await expect(page.getByText('Couldn’t load notifications')).toBeVisible();
  await captureState(page, 'notifications-error');

  await stallRequests(page, '**/notifications');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading notifications' })).toBeVisible();
  await captureState(page, 'notifications-loading');
});

test('no notifications', async ({ page }) => {
  await openNotifications(page, await createSupervisor());
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureState(page, 'notifications-empty');
});

test('notifications denied, with long text', async ({ page }) => {
  const supervisor = await createSupervisor();
  const reporter = await createMember(supervisor, 'reporter', 'Maximiliana '.repeat(6));
  await createTicket(reporter, { title: 'W'.repeat(80), priority: 'urgent' });
  await setPermission(page, 'notifications', 'denied');

  await openNotifications(page, supervisor);
  await captureState(page, 'notifications-denied-long-text');
});

test('notification prompt', async ({ page }) => {
  const account = await createSupervisor();
  await createTicket(account);
  await setPermission(page, 'notifications', 'undetermined');

  await signInWithSystemAppearance(page, account);
  await captureState(page, 'notifications-prompt');
});

test('recovery screen', async ({ page }) => {
  // A notification without a time makes its screen throw while rendering.
  const json = { items: [{ id: 'malformed' }], unreadCount: 0 };
  await page.route('**/notifications', (route) => route.fulfill({ json }));

  await openNotifications(page, await createSupervisor());
  await expect(page.getByText('Snagline hit a problem')).toBeVisible();
  await captureState(page, 'recovery');
});
