import { expect, test } from '@playwright/test';

import { createSupervisor, listReportedTickets } from './support/api';
import { getButton, getTextbox } from './support/locators';
import { signIn } from './support/session';
import { fillTicketForm, openTicketForm, reportTicket } from './support/tickets';

test('acceptance check 4: Validation', async ({ page }) => {
  const account = await createSupervisor();
  await signIn(page, account);
  await openTicketForm(page);
  await fillTicketForm(page, { title: 'AC' });

  await getButton(page, 'Submit').click();

  await expect(page.getByRole('alert')).toContainText('Use at least 3 characters');
  await expect(getTextbox(page, 'Title')).toBeFocused();
  expect(await listReportedTickets(account)).toEqual([]);
});

test('a missing category is scrolled into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await signIn(page, await createSupervisor());
  await openTicketForm(page);
  await getTextbox(page, 'Title').fill('Boiler 2 leak');

  await getButton(page, 'Submit').click();

  await expect(page.getByText('Choose a category')).toBeInViewport();
});

test('a double press on Submit creates one ticket', async ({ page }) => {
  const account = await createSupervisor();
  await signIn(page, account);
  await openTicketForm(page);
  await fillTicketForm(page);

  await getButton(page, 'Submit').dblclick();

  await expect(page.getByText('Ticket #1')).toBeVisible();
  expect(await listReportedTickets(account)).toHaveLength(1);
});

test('the draft survives a restart', async ({ page }) => {
  await signIn(page, await createSupervisor());
  await openTicketForm(page);
  await fillTicketForm(page, { title: 'Boiler 2 leak' });

  await page.goto('/');
  await openTicketForm(page);

  await expect(getTextbox(page, 'Title')).toHaveValue('Boiler 2 leak');
  await expect(page.getByRole('radio', { name: 'Plumbing' })).toBeChecked();
});

test('an urgent ticket that cannot sync offers to call the emergency number', async ({
  page,
  context,
}) => {
  const supervisor = await createSupervisor();
  await supervisor.api.patch('/organisation', { emergencyNumber: '020 7946 0999' });
  await signIn(page, supervisor);
  await expect(page.getByText('Harbour Works')).toBeVisible();
  await context.setOffline(true);
  await reportTicket(page, { priority: 'Urgent' });
  const dialogMessages: string[] = [];
  page.on('dialog', (dialog) => {
    dialogMessages.push(dialog.message());
    return dialog.accept();
  });

  await getButton(page, 'Call 020 7946 0999').click();

  await expect(page.getByRole('alert')).toContainText('Nobody has been told yet');
  expect(dialogMessages).toEqual(['A phone would now call 020 7946 0999']);
});
