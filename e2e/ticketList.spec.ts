import { expect, test } from '@playwright/test';

import { SAMPLE_LOGINS } from '@/dev/sampleLogins';

import { createSupervisor, createTicket } from './support/api';
import { getButton, getVisibleText } from './support/locators';
import { signIn } from './support/session';
import {
  createAssignedTicket,
  createTeam,
  expectListedTitles,
  getTicketRows,
} from './support/tickets';

test('acceptance check 10: Filter and search', async ({ page }) => {
  const team = await createTeam();
  await createAssignedTicket(team, 'open', { title: 'Roof leak' });
  await createAssignedTicket(team, 'in_progress', { title: 'Radiator leak' });
  await createAssignedTicket(team, 'resolved', { title: 'Leaking tap' });
  await createAssignedTicket(team, 'resolved', { title: 'Wet carpet', description: 'A slow leak' });
  await createAssignedTicket(team, 'resolved', { title: 'Broken blind' });
  await createAssignedTicket(team, 'closed', { title: 'Boiler leak' });
  await signIn(page, team.reporter);

  await page.getByRole('radio', { name: 'Resolved' }).click();
  await page.getByRole('searchbox').fill('leak');

  await expectListedTitles(page, ['Leaking tap', 'Wet carpet']);
});

test.describe('triage filters', () => {
  test.beforeEach(async ({ page }) => {
    const team = await createTeam();
    await createTicket(team.reporter, { title: 'Burst pipe', priority: 'urgent' });
    await createTicket(team.reporter, { title: 'Dripping tap', priority: 'low' });
    await createTicket(team.reporter, {
      title: 'Sparking socket',
      priority: 'urgent',
      category: 'electrical',
    });
    await createAssignedTicket(team, 'open', { title: 'Flooded basement', priority: 'urgent' });
    await signIn(page, team.supervisor);
    await page.getByRole('tab', { name: 'All' }).click();
    await expect(getTicketRows(page)).toHaveCount(4);
  });

  for (const isOffline of [false, true]) {
    test(`combine ${isOffline ? 'offline' : 'online'}`, async ({ page, context }) => {
      await context.setOffline(isOffline);

      await getButton(page, 'Filters').click();
      for (const name of ['Unassigned', 'Urgent', 'Plumbing']) {
        await page.getByRole('checkbox', { name }).click();
      }
      await getButton(page, 'Show tickets').click();

      await expectListedTitles(page, ['Burst pipe']);
    });
  }

  test('select the tickets of one assignee', async ({ page }) => {
    await getButton(page, 'Filters').click();
    await getButton(page, 'By name').click();
    await page.getByRole('radio', { name: 'Dana Okafor Technician · 1 active ticket' }).click();
    await getButton(page, 'Show tickets').click();

    await expectListedTitles(page, ['Flooded basement']);
  });
});

test('overdue tickets are marked in the list and in their detail', async ({ page }) => {
  await signIn(page, SAMPLE_LOGINS.supervisor);
  await page.getByRole('tab', { name: 'All' }).click();

  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Overdue' }).click();
  await getButton(page, 'Show tickets').click();

  await expect(getTicketRows(page).first()).toBeVisible();
  await expect(getTicketRows(page).filter({ hasNotText: 'Overdue' })).toHaveCount(0);
  await getTicketRows(page).first().click();
  await expect(getVisibleText(page, /^Overdue by \d/)).toBeVisible();
});

test('scrolling loads the next page', async ({ page }) => {
  const account = await createSupervisor();
  await createTicket(account, { title: 'Oldest report' });
  await Promise.all(Array.from({ length: 30 }, () => createTicket(account)));
  await signIn(page, account);
  await getTicketRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Oldest report')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
