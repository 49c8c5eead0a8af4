import { expect, test } from '@playwright/test';

import { failRequests, holdRequests, signInForScreenshots } from './ticketStates';
import { addEvent, createMember, createTicket } from '../support/api';
import { captureState } from '../support/captureState';
import { enlargeText } from '../support/largeText';
import { pressSheetButton } from '../support/navigation';
import {
  createAssignedTicket,
  createTeam,
  getButton,
  getTextbox,
  getTicketRows,
  openTicket,
  openTicketForm,
  sendComment,
} from '../support/tickets';

const DETAIL_URL = /\/tickets\/[^/]+$/;
const description = 'Steady drip above the lab benches, close to the sockets.';

test('detail for a supervisor', async ({ page }) => {
  const team = await createTeam();
  await createMember(team.supervisor, 'technician', 'Mika Kowalski');
  const ticket = await createAssignedTicket(team, 'in_progress', {
    description,
    priority: 'urgent',
  });
  await addEvent(team.technician, ticket.id, {
    type: 'comment',
    text: 'Water is off. Replacing the joint now.',
  });
  await signInForScreenshots(page, team.supervisor);
  await page.getByRole('tab', { name: 'All' }).click();
  await openTicket(page, ticket.title);
  await captureState(page, 'detail-in-progress');

  const sheets = {
    Assignee: 'assign',
    Priority: 'priority',
    'More actions': 'menu',
    Resolve: 'resolve',
  };
  for (const [name, stateName] of Object.entries(sheets)) {
    await page.getByRole('button', { name }).click();
    await captureState(page, `detail-sheet-${stateName}`);
    await pressSheetButton(page, 'Dismiss');
  }
});

test('assign sheet of a large team, offline', async ({ page, context }) => {
  const { supervisor } = await createTeam();
  const firstNames = ['Amira', 'Ben', 'Chloé', 'Elif', 'Grace', 'Jo', 'Mika', 'Noor', 'Tomás'];
  await Promise.all(
    firstNames.map((name) => createMember(supervisor, 'technician', `${name} Bennett`)),
  );
  const ticket = await createTicket(supervisor);
  await signInForScreenshots(page, supervisor);
  await openTicket(page, ticket.title);
  await context.setOffline(true);
  await getButton(page, 'Assign').click();
  await expect(page.getByText('Showing the list saved on this phone.')).toBeVisible();
  await captureState(page, 'detail-sheet-assign-offline');
});

test('detail for a reporter', async ({ page }) => {
  const team = await createTeam();
  await createAssignedTicket(team, 'closed', { title: 'Blocked sink' });
  await createAssignedTicket(team, 'resolved', { title: 'Dripping tap' });
  await createTicket(team.reporter, { title: 'Burst pipe', description });
  await signInForScreenshots(page, team.reporter);
  await captureState(page, 'list-reporter');

  await openTicket(page, 'Blocked sink');
  await captureState(page, 'detail-closed');
  await getButton(page, 'Back').click();

  await openTicket(page, 'Dripping tap');
  await captureState(page, 'detail-resolved');
  await getButton(page, 'Reopen').click();
  await pressSheetButton(page, 'Reopen');
  await captureState(page, 'detail-sheet-reopen');
  await pressSheetButton(page, 'Cancel');
  await getButton(page, 'Back').click();

  await openTicket(page, 'Burst pipe');
  await getButton(page, 'More actions').click();
  await pressSheetButton(page, 'Edit');
  await getTextbox(page, 'Title').fill('Burst pipe above the lab');
  await captureState(page, 'detail-sheet-edit');
  await pressSheetButton(page, 'Cancel');
  await captureState(page, 'detail-sheet-discard');
});

test('detail that is not on the phone', async ({ page, context }) => {
  const { reporter } = await createTeam();
  await createTicket(reporter);
  await signInForScreenshots(page, reporter);
  await failRequests(page, DETAIL_URL, 503);
  await getTicketRows(page).click();
  await expect(page.getByText('Couldn’t load this ticket')).toBeVisible();
  await captureState(page, 'detail-error');

  await context.setOffline(true);
  await captureState(page, 'detail-offline');

  await failRequests(page, DETAIL_URL, 404);
  await context.setOffline(false);
  await expect(page.getByText('This ticket isn’t available')).toBeVisible();
  await captureState(page, 'detail-unavailable');
});

test('detail that is loading', async ({ page }) => {
  const { reporter } = await createTeam();
  await createTicket(reporter);
  await signInForScreenshots(page, reporter);
  await holdRequests(page, DETAIL_URL);
  await getTicketRows(page).click();
  await captureState(page, 'detail-loading');
});

test('longest values, 200 events and 200% text', async ({ page, context }) => {
  const team = await createTeam();
  const ticket = await createAssignedTicket(team, 'resolved', {
    title: 'W'.repeat(80),
    location: 'North annexe, '.repeat(9).slice(0, 120),
  });
  for (let index = ticket.events.length; index < 200; index += 1) {
    await addEvent(team.reporter, ticket.id, { type: 'comment', text: `Meter reading ${index}` });
  }
  await signInForScreenshots(page, team.reporter);
  await openTicket(page, ticket.title);
  await captureState(page, 'detail-longest');

  await context.setOffline(true);
  await sendComment(page, 'The last reading of the day');
  await expect(page.getByText('The last reading of the day')).toBeInViewport();
  await enlargeText(page);
  await captureState(page, 'detail-large-text');

  await getButton(page, 'Back').click();
  await enlargeText(page);
  await captureState(page, 'list-large-text');

  await openTicketForm(page);
  await enlargeText(page);
  await captureState(page, 'form-large-text');
});
