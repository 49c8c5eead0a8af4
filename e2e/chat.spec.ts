import { expect, test, type Page } from '@playwright/test';

import type { Ticket } from '@/types/models';

import { createSupervisor, listReportedTickets } from './support/api';
import { sendChatMessage } from './support/chat';
import { getButton, getTextbox, getVisibleText } from './support/locators';
import { openTab, pressSheetButton } from './support/navigation';
import { signIn } from './support/session';
import { openTicketForm } from './support/tickets';

const MESSAGE = 'water leaking from ceiling in room 204';

async function signInAsNewUser(page: Page) {
  const account = await createSupervisor();
  await signIn(page, account);
  return account;
}

test('acceptance check 6: AI draft', async ({ page }) => {
  const account = await signInAsNewUser(page);
  await openTab(page, 'Quick chat');

  await sendChatMessage(page, MESSAGE);
  await expect(getVisibleText(page, 'Plumbing')).toBeVisible();
  await getButton(page, 'Use draft').click();

  await expect(getTextbox(page, 'Title')).toHaveValue('Water leaking from ceiling');
  await expect(getTextbox(page, 'Description')).toHaveValue(MESSAGE);
  await expect(getTextbox(page, 'Location')).toHaveValue('Room 204');
  await expect(page.getByRole('radio', { name: 'Plumbing' })).toBeChecked();
  expect(await listReportedTickets(account)).toEqual([]);

  await getButton(page, 'Submit').click();

  await expect(page.getByRole('heading', { name: 'Ticket #1' })).toBeVisible();
  const [summary] = await listReportedTickets(account);
  const { data: ticket } = await account.api.get<Ticket>(`/tickets/${summary?.id}`);
  expect(ticket).toMatchObject({ category: 'plumbing', priority: 'high', source: 'ai_chat' });
});

test('acceptance check 7: AI offline', async ({ page, context }) => {
  await signInAsNewUser(page);
  await context.setOffline(true);

  await openTab(page, 'Quick chat');

  await expect(page.getByText('Assistant needs a connection – use the form')).toBeVisible();
  await getButton(page, 'Open the form').click();
  await expect(getTextbox(page, 'Title')).toBeVisible();
});

test('answering the follow-up question fills in the location', async ({ page }) => {
  await signInAsNewUser(page);
  await openTab(page, 'Quick chat');
  await sendChatMessage(page, 'the tap is dripping');
  await expect(page.getByText(/^Where is it\?/)).toBeVisible();

  await sendChatMessage(page, 'it’s in the staff kitchen');

  await expect(page.getByText('Staff kitchen', { exact: true })).toBeVisible();
});

test('"Use draft" asks before replacing an unsent draft', async ({ page }) => {
  await signInAsNewUser(page);
  await openTicketForm(page);
  await getTextbox(page, 'Title').fill('Boiler 2 leak');
  await getButton(page, 'Close').click();
  await openTab(page, 'Quick chat');
  await sendChatMessage(page, MESSAGE);

  await getButton(page, 'Use draft').click();
  await pressSheetButton(page, 'Keep draft');

  await expect(getTextbox(page, 'Title')).toHaveValue('Boiler 2 leak');
});

test('dictation appends to the description', async ({ page }) => {
  await signInAsNewUser(page);
  await openTicketForm(page);
  await getTextbox(page, 'Description').fill('Pump 2.');

  await getButton(page, 'Dictate').click();

  await expect(getTextbox(page, 'Description')).toHaveValue(/^Pump 2\. the tap .* dripping$/);
});
