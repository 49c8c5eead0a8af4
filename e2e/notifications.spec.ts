import { expect, test } from '@playwright/test';

import { addEvent, createTicket } from './support/api';
import { getButton } from './support/locators';
import { openTab } from './support/navigation';
import { setPermission } from './support/permissions';
import { signIn } from './support/session';
import { createAssignedTicket, createTeam } from './support/tickets';

test('acceptance check 8: Assignment push', async ({ page }) => {
  const { supervisor, technician, reporter } = await createTeam();
  const ticket = await createTicket(reporter);
  const registration = page.waitForResponse('**/me/push-token');
  await signIn(page, technician);
  await getButton(page, 'Turn on').click();
  await registration;

  await addEvent(supervisor, ticket.id, { type: 'assigned', toValue: technician.id });

  const banner = page.getByRole('button', { name: 'Push notification' });
  await expect(banner).toContainText(ticket.title, { timeout: 10_000 });
  await banner.click();
  await expect(page.getByRole('heading', { name: `Ticket #${ticket.number}` })).toBeVisible();
});

test('opens the ticket of a tapped notification and marks it as read', async ({ page }) => {
  const team = await createTeam();
  const ticket = await createAssignedTicket(team, 'resolved');
  await signIn(page, team.reporter);
  await getButton(page, 'Notifications, 2 unread').click();

  await page.getByRole('button', { name: `Dana Okafor resolved this: #1 ${ticket.title}` }).click();

  await expect(page.getByRole('heading', { name: 'Ticket #1' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
});

test('marks all notifications as read on the server', async ({ page }) => {
  const team = await createTeam();
  await createAssignedTicket(team, 'resolved');
  await signIn(page, team.reporter);
  await openTab(page, 'Notifications');

  await getButton(page, 'Mark all as read').click();

  await expect(page.getByText('You’re all caught up')).toBeVisible();
  expect((await team.reporter.api.get('/notifications')).data.unreadCount).toBe(0);
});

test('loads older notifications on scrolling', async ({ page }) => {
  const { supervisor, reporter } = await createTeam();
  await createTicket(reporter, { title: 'Oldest report' });
  await Promise.all(Array.from({ length: 30 }, () => createTicket(reporter)));
  await signIn(page, supervisor);
  await openTab(page, 'Notifications');
  await page.getByRole('heading', { name: 'Today' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByText('#1 Oldest report').isVisible()).toBe(true);
  }).toPass();
});

test('links to the system settings when notifications are denied', async ({ page }) => {
  await setPermission(page, 'notifications', 'denied');
  await signIn(page, (await createTeam()).technician);

  await openTab(page, 'Settings');

  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});
