import { expect, test } from '@playwright/test';

import {
  createSupervisor,
  createTicket,
  listReportedTickets,
  type TestAccount,
} from './support/api';
import { getButton, getTextbox } from './support/locators';
import { pressSheetButton } from './support/navigation';
import { openOrganisationSettings } from './support/organisation';
import { signIn } from './support/session';
import { reportTicket } from './support/tickets';

let supervisor: TestAccount;

test.beforeEach(async ({ page }) => {
  supervisor = await createSupervisor();
  await signIn(page, supervisor);
  await openOrganisationSettings(page);
});

test('a new resolution target moves the due date of an open ticket', async ({ page }) => {
  const { createdAt } = await createTicket(supervisor, { priority: 'high' });
  await getButton(page, 'High 1 day').click();
  await getTextbox(page, 'Resolve within').fill('1,5');
  await page.getByRole('radio', { name: 'Hours' }).click();

  await pressSheetButton(page, 'Save');

  await expect(getButton(page, 'High 90 minutes')).toBeVisible();
  const tickets = await listReportedTickets(supervisor);
  expect(tickets.map(({ dueAt }) => Date.parse(dueAt) - Date.parse(createdAt))).toEqual([
    90 * 60_000,
  ]);
});

test('the emergency number is offered for an urgent ticket that cannot be sent', async ({
  page,
  context,
}) => {
  await getButton(page, 'Emergency number Not set').click();
  await getTextbox(page, 'Phone number').fill('020 7946 0555');
  await pressSheetButton(page, 'Save');
  await getButton(page, 'Back').click();
  await context.setOffline(true);

  await reportTicket(page, { priority: 'Urgent' });

  await expect(page.getByRole('button', { name: 'Call 020 7946 0555' })).toBeVisible();
});
