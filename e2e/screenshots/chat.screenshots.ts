import { expect, test, type Page } from '@playwright/test';

import { createSupervisor } from '../support/api';
import { signInWithSystemAppearance } from '../support/appearance';
import { captureState } from '../support/captureState';
import { sendChatMessage } from '../support/chat';
import { getButton, getTextbox } from '../support/locators';
import { openTab } from '../support/navigation';
import { setPermission } from '../support/permissions';
import { failRequests, stallRequests } from '../support/routes';
import { openTicketForm } from '../support/tickets';

const MESSAGE = 'water leaking from ceiling in room 204';
const DAILY_MESSAGE_LIMIT = 30;

async function openChat(page: Page) {
  const account = await createSupervisor();
  await signInWithSystemAppearance(page, account);
  await openTab(page, 'Quick chat');
  await expect(getTextbox(page, 'Message')).toBeVisible();
  return account;
}

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text)).toBeVisible();
  await captureState(page, name);
}

test('conversation', async ({ page, context }) => {
  await openChat(page);
  await captureState(page, 'chat-start');

  await sendChatMessage(page, MESSAGE);
  await captureWithText(page, 'Draft ticket', 'chat-draft');

  await context.setOffline(true);
  await captureWithText(page, 'Assistant needs a connection', 'chat-draft-offline');

  await getButton(page, 'Back').click();
  await captureWithText(page, 'Leave without reporting?', 'chat-leave');
});

test('plain text and long text', async ({ page }) => {
  await openChat(page);
  await sendChatMessage(page, 'Hello');
  await captureWithText(page, 'Fill form manually', 'chat-plain-text');

  await sendChatMessage(page, 'W'.repeat(80));
  await getTextbox(page, 'Message').fill('More detail. '.repeat(160));
  await captureWithText(page, 'Draft ticket', 'chat-long-text');
});

test('waiting', async ({ page }) => {
  await openChat(page);
  await stallRequests(page, '**/ai/draft');
  await sendChatMessage(page, MESSAGE);
  await expect(page.getByLabel('Assistant is typing')).toBeVisible();
  await captureState(page, 'chat-waiting');
});

test('error and quota', async ({ page }) => {
  const account = await openChat(page);
  await failRequests(page, '**/ai/draft');
  await sendChatMessage(page, MESSAGE);
  await captureWithText(page, 'The assistant didn’t answer', 'chat-error');

  for (let messageCount = 0; messageCount < DAILY_MESSAGE_LIMIT; messageCount += 1) {
    await account.api.post('/ai/draft', { text: MESSAGE });
  }
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await captureWithText(page, 'You’ve used today’s messages', 'chat-quota');
});

test('offline', async ({ page, context }) => {
  await openChat(page);
  await context.setOffline(true);
  await captureWithText(page, 'The form works offline.', 'chat-offline');
});

test('dictation', async ({ page }) => {
  await openChat(page);
  await getButton(page, 'Dictate').click();
  await expect(getTextbox(page, 'Message')).toHaveValue(/kitchen/);
  await captureState(page, 'dictation-listening');
});

test('dictation denied', async ({ page }) => {
  await setPermission(page, 'microphone', 'denied');
  await openChat(page);
  await getButton(page, 'Dictate').click();
  await captureWithText(page, 'Microphone access is off', 'dictation-denied');
});

for (const [error, message] of [
  ['no-speech', 'Didn’t hear anything'],
  ['unavailable', 'Dictation isn’t available'],
] as const) {
  test(`dictation ${error}`, async ({ page }) => {
    await openChat(page);
    await page.evaluate((name) => localStorage.setItem('snagline.dictation.error', name), error);
    await getButton(page, 'Dictate').click();
    await captureWithText(page, message, `dictation-${error}`);
  });
}

test('dictation in the form', async ({ page }) => {
  await signInWithSystemAppearance(page, await createSupervisor());
  await openTicketForm(page);
  await getButton(page, 'Dictate').click();
  await expect(getTextbox(page, 'Description')).toHaveValue(/kitchen/);
  await captureState(page, 'dictation-form');
});
