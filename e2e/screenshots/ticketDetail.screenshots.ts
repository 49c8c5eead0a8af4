import { expect, test } from '@playwright/test';

import { addEvent, createMember, createTicket } from '../support/api';
import { signInWithSystemAppearance } from '../support/appearance';
import { uploadFixture } from '../support/attachments';
import { captureState } from '../support/captureState';
import { getButton, getTextbox } from '../support/locators';
import { pressSheetButton } from '../support/navigation';
import { createAssignedTicket, createTeam, getTicketRows, openTicket } from '../support/tickets';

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
  await signInWithSystemAppearance(page, team.supervisor);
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
  await signInWithSystemAppearance(page, supervisor);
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
  await signInWithSystemAppearance(page, team.reporter);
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

test('detail for a technician', async ({ page }) => {
  const team = await createTeam();
  const ticket = await createAssignedTicket(team, 'open', { description, priority: 'high' });
  await uploadFixture(team.reporter, ticket.id, 'leak.jpg');
  await signInWithSystemAppearance(page, team.technician);
  await page.getByRole('tab', { name: 'Assigned to me' }).click();
  await openTicket(page, ticket.title);
  await captureState(page, 'detail-technician');

  await getButton(page, 'Comment').click();
  await getTextbox(page, 'Comment').fill('Needs a 22 mm joint, which we');
  await captureState(page, 'detail-sheet-comment');

  await page.reload();
  await getTicketRows(page).click();
  await expect(page.getByText('We kept what you were writing.')).toBeVisible();
  await captureState(page, 'detail-sheet-restored');
});
