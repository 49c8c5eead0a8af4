import { expect, test } from '@playwright/test';

import { addEvent } from '../support/api';
import { signInWithSystemAppearance } from '../support/appearance';
import { captureState } from '../support/captureState';
import { enlargeText } from '../support/largeText';
import { getButton } from '../support/locators';
import {
  createAssignedTicket,
  createTeam,
  openTicket,
  openTicketForm,
  sendComment,
} from '../support/tickets';

test('longest values, 200 events and 200% text', async ({ page, context }) => {
  const team = await createTeam();
  const ticket = await createAssignedTicket(team, 'resolved', {
    title: 'W'.repeat(80),
    location: 'North annexe, '.repeat(9).slice(0, 120),
  });
  for (let index = ticket.events.length; index < 200; index += 1) {
    await addEvent(team.reporter, ticket.id, { type: 'comment', text: `Meter reading ${index}` });
  }
  await signInWithSystemAppearance(page, team.reporter);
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
