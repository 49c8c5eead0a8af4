import { expect, test } from '@playwright/test';

import { signInWithSystemAppearance } from '../support/appearance';
import { captureState } from '../support/captureState';
import { sendChatMessage } from '../support/chat';
import { getButton } from '../support/locators';
import { openTab } from '../support/navigation';
import { createTeam, fillTicketForm, openTicketForm } from '../support/tickets';

const description = 'Steady drip above the lab benches, close to the sockets.';

test('form', async ({ page }) => {
  await signInWithSystemAppearance(page, (await createTeam()).reporter);
  await openTicketForm(page);
  await captureState(page, 'form-empty');

  await getButton(page, 'Submit').click();
  await expect(page.getByText('Choose a category')).toBeVisible();
  await captureState(page, 'form-errors');

  await fillTicketForm(page, { description, priority: 'High' });
  await captureState(page, 'form-filled');

  await getButton(page, 'Close').click();
  await openTicketForm(page);
  await captureState(page, 'form-restored');
  await getButton(page, 'Discard').click();
  await captureState(page, 'form-discard');
});

test('draft from the chat that would replace an unsent one', async ({ page }) => {
  await signInWithSystemAppearance(page, (await createTeam()).reporter);
  await openTicketForm(page);
  await fillTicketForm(page, { description });
  await getButton(page, 'Close').click();
  await openTab(page, 'Quick chat');
  await sendChatMessage(page, 'the lift is stuck on level 2');
  await getButton(page, 'Use draft').click();
  await expect(page.getByText('Replace your unsent draft?')).toBeVisible();
  await captureState(page, 'form-replace-draft');
});
