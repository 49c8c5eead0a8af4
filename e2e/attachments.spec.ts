import { expect, test, type Page } from '@playwright/test';

import { createSupervisor, listReportedTickets, type TestAccount } from './support/api';
import { addMedia, getAddButton, listUploads } from './support/attachments';
import { getButton, getTextbox } from './support/locators';
import { openTab, pressSheetButton } from './support/navigation';
import { setPermission } from './support/permissions';
import { signIn } from './support/session';
import { fillTicketForm } from './support/tickets';

async function startReport(page: Page): Promise<TestAccount> {
  const account = await createSupervisor();
  await signIn(page, account);
  await openTab(page, 'New ticket');
  await fillTicketForm(page, { title: 'Boiler 2 leak' });
  return account;
}

test('acceptance check 5: Attachment limit', async ({ page }) => {
  await startReport(page);
  await addMedia(page, ['leak.jpg', 'gauge.jpg', 'gauge.jpg', 'video-12s.mp4']);

  await addMedia(page, ['gauge.jpg'], 'Take a photo');

  await expect(page.getByText('5 of 5')).toBeVisible();
  await expect(getAddButton(page)).toBeDisabled();
});

test('acceptance check 11: Permission denied', async ({ page }) => {
  await setPermission(page, 'camera', 'denied');
  const account = await startReport(page);

  await getAddButton(page).click();
  await pressSheetButton(page, 'Take a photo');

  const explanation = page.getByRole('dialog', { name: 'Camera access is off' });
  await expect(getButton(explanation, 'Open settings')).toBeVisible();
  await pressSheetButton(page, 'Not now');
  await getButton(page, 'Submit').click();
  await expect.poll(() => listReportedTickets(account)).toMatchObject([{ title: 'Boiler 2 leak' }]);
});

for (const [fixture, expectedWidth] of [
  ['leak.jpg', 1600],
  ['gauge.jpg', 600],
] as const) {
  test(`stores ${fixture} at a width of ${expectedWidth} px`, async ({ page }) => {
    await startReport(page);

    await addMedia(page, [fixture]);

    await getButton(page, 'Open photo 1').click();
    await expect(page.getByAltText('Full-size photo')).toHaveJSProperty(
      'naturalWidth',
      expectedWidth,
    );
  });
}

test('refuses a video over 60 seconds and keeps the rest of the selection', async ({ page }) => {
  await startReport(page);

  await addMedia(page, ['video-61s.mp4', 'gauge.jpg']);

  await expect(page.getByText('That video is 1:01 long.')).toBeVisible();
  await expect(page.getByText('1 of 5')).toBeVisible();
});

test('uploads the media of a draft that is restored after a restart', async ({ page }) => {
  const account = await startReport(page);
  await addMedia(page, ['leak.jpg'], 'Take a photo');
  await addMedia(page, ['video-12s.mp4'], 'Record a video');

  await page.reload();
  await openTab(page, 'New ticket');
  await expect(getTextbox(page, 'Title')).toHaveValue('Boiler 2 leak');
  await getButton(page, 'Submit').click();

  await expect
    .poll(() => listUploads(account))
    .toMatchObject([{ kind: 'photo' }, { kind: 'video', durationSec: 12, hasThumbnail: true }]);
});
