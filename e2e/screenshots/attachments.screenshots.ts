import { expect, test, type Page } from '@playwright/test';

import { createSupervisor, createTicket } from '../support/api';
import { signInWithSystemAppearance } from '../support/appearance';
import { addMedia, getAddButton, uploadFixture } from '../support/attachments';
import { captureState } from '../support/captureState';
import { getButton } from '../support/locators';
import { openTab, pressSheetButton } from '../support/navigation';
import { setPermission } from '../support/permissions';
import { failRequests } from '../support/routes';
import { fillTicketForm, openTicket } from '../support/tickets';

async function startWithTicket(page: Page) {
  const account = await createSupervisor();
  const ticket = await createTicket(account);
  await signInWithSystemAppearance(page, account);
  return { account, ticket };
}

/** Scrolls at the small size, where the tiles would otherwise be out of view. */
async function captureTiles(page: Page, name: string) {
  await page.setViewportSize({ width: 320, height: 568 });
  await getAddButton(page).evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureState(page, name);
}

test('attachments on the form', async ({ page }) => {
  await startWithTicket(page);
  await openTab(page, 'New ticket');
  await fillTicketForm(page);

  await addMedia(page, ['leak.jpg', 'video-12s.mp4', 'video-61s.mp4']);
  await captureTiles(page, 'attachments-refused');

  await addMedia(page, ['gauge.jpg', 'leak.jpg', 'gauge.jpg']);
  await captureTiles(page, 'attachments-full');

  await getButton(page, 'Remove photo 1').click();
  await captureState(page, 'attachments-remove');
  await pressSheetButton(page, 'Remove');

  await getAddButton(page).click();
  await captureState(page, 'attachments-sources');
});

test('camera denied', async ({ page }) => {
  await setPermission(page, 'camera', 'denied');
  await startWithTicket(page);
  await openTab(page, 'New ticket');
  await getAddButton(page).click();
  await pressSheetButton(page, 'Take a photo');
  await captureState(page, 'attachments-camera-denied');
});

test('recorder', async ({ page }) => {
  await setPermission(page, 'microphone', 'denied');
  await startWithTicket(page);
  await openTab(page, 'New ticket');
  await getAddButton(page).click();
  await pressSheetButton(page, 'Record a video');
  await expect(page.getByText('will have no sound')).toBeVisible();
  await captureState(page, 'recorder-muted');

  await getButton(page, 'Start recording').click();
  await expect(getButton(page, 'Stop recording')).toBeEnabled();
  await captureState(page, 'recorder-recording');
});

test('import in progress', async ({ page }) => {
  await startWithTicket(page);
  await openTab(page, 'New ticket');
  await getAddButton(page).click();
  await Promise.all([
    page.waitForEvent('filechooser'),
    pressSheetButton(page, 'Choose from gallery'),
  ]);
  await captureTiles(page, 'attachments-importing');

  await getButton(page, 'Close').click();
  await captureState(page, 'attachments-leave');
});

test('upload states', async ({ page }) => {
  const { ticket } = await startWithTicket(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Data saver' }).click();
  await openTab(page, 'Tickets');
  await openTicket(page, ticket.title);

  await failRequests(page, '**/attachments', 415, 'That photo is damaged.');
  await addMedia(page, ['gauge.jpg']);
  await expect(page.getByText('Photo 1 failed to send')).toBeVisible();
  await page.unroute('**/attachments');

  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 400,
    connectionType: 'cellular2g',
  });
  await addMedia(page, ['leak.jpg', 'gauge.jpg', 'video-12s.mp4']);
  await expect(page.getByText(/^\d+%$/)).toBeVisible();
  await captureTiles(page, 'attachments-upload-states');
});

test('viewer', async ({ page, context }) => {
  const { account, ticket } = await startWithTicket(page);
  await uploadFixture(account, ticket.id, 'gauge.jpg');
  await openTicket(page, ticket.title);
  await addMedia(page, ['leak.jpg', 'video-12s.mp4']);
  await expect(getButton(page, 'Open video 3')).toBeVisible();
  await captureTiles(page, 'attachments-uploaded');

  await getButton(page, 'Open photo 2').click();
  await captureState(page, 'viewer-photo');

  await getButton(page, 'Next').click();
  await captureState(page, 'viewer-video');

  await context.setOffline(true);
  await getButton(page, 'Previous').click();
  await getButton(page, 'Previous').click();
  await expect(page.getByText('The full photo needs a connection.')).toBeVisible();
  await captureState(page, 'viewer-offline');
});
