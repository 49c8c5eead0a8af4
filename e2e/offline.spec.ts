import { expect, test, type Page } from '@playwright/test';

import type { Ticket } from '@/types/models';

import {
  addEvent,
  createSupervisor,
  createTicket,
  listReportedTickets,
  type TestAccount,
} from './support/api';
import { addMedia, listUploads, uploadFixture } from './support/attachments';
import { API_URL } from './support/environment';
import { getButton, getVisibleText } from './support/locators';
import { pressSheetButton, signOut } from './support/navigation';
import { signIn, submitSignIn } from './support/session';
import {
  createAssignedTicket,
  createTeam,
  expectListedTitles,
  fillTicketForm,
  getStatusBar,
  getTicketRows,
  openTicket,
  openTicketForm,
  reportTicket,
  sendComment,
} from './support/tickets';

const CONFLICT_MESSAGE = 'Ticket was changed by someone else';

async function disconnect(page: Page) {
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
}

async function fetchTicket(account: TestAccount, ticketId: string) {
  return (await account.api.get<Ticket>(`/tickets/${ticketId}`)).data;
}

/** Ends offline on the detail, with a comment and the resolution queued. */
async function resolveAssignedTicketOffline(page: Page) {
  const team = await createTeam();
  const ticket = await createAssignedTicket(team, 'in_progress');
  await signIn(page, team.technician);
  await page.getByRole('tab', { name: 'Assigned to me' }).click();
  await openTicket(page, ticket.title);
  await disconnect(page);
  await sendComment(page, 'Valve replaced');
  await getButton(page, 'Resolve').click();
  await pressSheetButton(page, 'Resolve');
  await expect(getStatusBar(page, 'Resolved')).toBeVisible();
  return { ...team, ticketId: ticket.id };
}

test('acceptance check 2: Offline create', async ({ page }) => {
  const account = await createSupervisor();
  await signIn(page, account);
  await disconnect(page);
  await openTicketForm(page);
  await fillTicketForm(page);
  await addMedia(page, ['leak.jpg'], 'Take a photo');
  await getButton(page, 'Submit').click();
  await expect(page.getByRole('heading', { name: 'Ticket —' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getTicketRows(page)).toContainText(/—.*Pending/);

  await page.context().setOffline(false);

  await expect(getTicketRows(page)).toContainText('#1');
  await expect(getTicketRows(page)).not.toContainText('Pending');
  expect(await listUploads(account)).toMatchObject([{ kind: 'photo' }]);
});

test('acceptance check 3: Duplicate safety', async ({ page }) => {
  const account = await createSupervisor();
  await signIn(page, account);
  // The server commits the ticket, and the app never receives the response.
  await page.route(`${API_URL}/tickets`, (route) => route.fetch(), { times: 1 });
  await reportTicket(page);
  await expect.poll(() => listReportedTickets(account)).toHaveLength(1);
  await expect(page.getByRole('heading', { name: 'Ticket —' })).toBeVisible();

  await page.close();
  const reopenedPage = await page.context().newPage();
  const replay = reopenedPage.waitForResponse(`${API_URL}/tickets`);
  await reopenedPage.goto('/');

  expect((await replay).status()).toBe(200);
  await expect(getTicketRows(reopenedPage)).toContainText(['#1']);
  await expect(getTicketRows(reopenedPage)).not.toContainText('Pending');
  expect(await listReportedTickets(account)).toHaveLength(1);
});

test('sends offline work in order on reconnect', async ({ page }) => {
  const { reporter, ticketId } = await resolveAssignedTicketOffline(page);

  await page.context().setOffline(false);

  await expect
    .poll(async () => (await fetchTicket(reporter, ticketId)).events.slice(-2))
    .toMatchObject([{ text: 'Valve replaced' }, { toValue: 'resolved' }]);
});

test('reverts a status change that conflicts with another user’s', async ({ page }) => {
  const { supervisor, ticketId } = await resolveAssignedTicketOffline(page);
  const type = 'status_changed';
  await addEvent(supervisor, ticketId, { type, fromValue: 'in_progress', toValue: 'resolved' });
  await addEvent(supervisor, ticketId, { type, fromValue: 'resolved', toValue: 'closed' });

  await page.context().setOffline(false);

  await expect(getVisibleText(page, CONFLICT_MESSAGE)).toBeVisible();
  await expect(getStatusBar(page, 'Closed')).toBeVisible();
});

test('keeps a former assignee’s comment and reverts their status change', async ({ page }) => {
  const { supervisor, ticketId } = await resolveAssignedTicketOffline(page);
  await addEvent(supervisor, ticketId, { type: 'assigned', toValue: supervisor.id });

  await page.context().setOffline(false);

  await expect(getVisibleText(page, CONFLICT_MESSAGE)).toBeVisible();
  const { events, status } = await fetchTicket(supervisor, ticketId);
  expect(status).toBe('in_progress');
  expect(events.at(-1)?.text).toBe('Valve replaced');
});

test('shows an assigned ticket offline that was never opened', async ({ page }) => {
  const team = await createTeam();
  const ticket = await createAssignedTicket(team, 'open', { description: 'Stop valve is in B12' });
  await uploadFixture(team.reporter, ticket.id, 'leak.jpg');
  const thumbnailResponse = page.waitForResponse('**/thumb');
  await signIn(page, team.technician);
  await (await thumbnailResponse).finished();
  await disconnect(page);

  await page.getByRole('tab', { name: 'Assigned to me' }).click();
  await openTicket(page, ticket.title);

  await expect(getVisibleText(page, 'Stop valve is in B12')).toBeVisible();
});

test('sends a comment made offline on a ticket that was never opened', async ({ page }) => {
  const account = await createSupervisor();
  const ticket = await createTicket(account);
  await signIn(page, account);
  await expectListedTitles(page, [ticket.title]);
  await disconnect(page);
  await getTicketRows(page).click();
  await sendComment(page, 'Bucket placed under it');
  await expect(getVisibleText(page, 'Bucket placed under it')).toBeVisible();

  await page.context().setOffline(false);

  await expect
    .poll(async () => (await fetchTicket(account, ticket.id)).events.at(-1)?.text)
    .toBe('Bucket placed under it');
});

test('keeps an unsent ticket for its author on a shared phone', async ({ page }) => {
  const { supervisor, technician, reporter } = await createTeam();
  await createTicket(technician, { title: 'Safe will not lock' });
  await createTicket(reporter, { title: 'Dripping tap' });
  await signIn(page, supervisor);
  await page.getByRole('tab', { name: 'All', exact: true }).click();
  await expectListedTitles(page, ['Safe will not lock', 'Dripping tap']);
  await disconnect(page);
  await reportTicket(page, { title: 'Roof hatch left open' });
  await getButton(page, 'Back').click();
  await signOut(page);
  await page.context().setOffline(false);

  await submitSignIn(page, reporter);
  await expectListedTitles(page, ['Dripping tap']);
  await signOut(page);
  await submitSignIn(page, supervisor);

  await expect
    .poll(() => listReportedTickets(supervisor))
    .toMatchObject([{ title: 'Roof hatch left open' }]);
  expect(await listReportedTickets(reporter)).toMatchObject([{ title: 'Dripping tap' }]);
});

test('restores the list and an unsent ticket after a restart without a connection', async ({
  page,
}) => {
  const account = await createSupervisor();
  await createTicket(account, { title: 'Dripping tap' });
  await signIn(page, account);
  await expectListedTitles(page, ['Dripping tap']);
  await expect(getVisibleText(page, 'Harbour Works')).toBeVisible();
  // Unlike setOffline, this lets the browser load the bundle, which a phone has installed.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await reportTicket(page, { title: 'Roof hatch left open' });

  await page.goto('/');

  await expectListedTitles(page, ['Dripping tap', 'Roof hatch left open']);
  await expect(getVisibleText(page, 'Harbour Works')).toBeVisible();
});
