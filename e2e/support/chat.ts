import type { Page } from '@playwright/test';

import { getButton, getTextbox } from './locators';

export async function sendChatMessage(page: Page, message: string): Promise<void> {
  await getTextbox(page, 'Message').fill(message);
  await getButton(page, 'Send').click();
}
