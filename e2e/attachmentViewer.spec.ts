import { expect, test, type Page } from '@playwright/test';

import { createSupervisor, createTicket } from './support/api';
import { uploadFixture } from './support/attachments';
import { getButton } from './support/locators';
import { signIn } from './support/session';
import { openTicket } from './support/tickets';

const SCREEN_WIDTH = 390;
const TOUCH_STEP_COUNT = 12;

test.use({ hasTouch: true });

/** Moves one finger per `[startX, endX]` pair along the middle of the screen. */
async function moveFingers(page: Page, ...fingers: [number, number][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / TOUCH_STEP_COUNT,
        y: 420,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openPhoto(page: Page) {
  await getButton(page, 'Open photo 1').click();
  const photo = page.getByAltText('Full-size photo');
  await expect(photo).toHaveJSProperty('naturalWidth', 1600);
  return { photo, getBounds: () => photo.evaluate((image) => image.getBoundingClientRect()) };
}

test.beforeEach(async ({ page }) => {
  const account = await createSupervisor();
  const ticket = await createTicket(account);
  for (const fixture of ['leak.jpg', 'gauge.jpg', 'video-12s.mp4'] as const) {
    await uploadFixture(account, ticket.id, fixture);
  }
  await signIn(page, account);
  await openTicket(page, ticket.title);
});

test('downloads only the tapped photo at full size', async ({ page }) => {
  await openPhoto(page);

  const urls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  expect(urls.filter((url) => /\/attachments\/[\w-]+$/.test(url))).toHaveLength(1);
});

test('shows the next photo on a swipe', async ({ page }) => {
  await openPhoto(page);

  await moveFingers(page, [330, 60]);

  await expect(page.getByRole('heading', { name: 'Photo 2 of 3' })).toBeVisible();
});

test('zooms on a pinch', async ({ page }) => {
  const { getBounds } = await openPhoto(page);

  await moveFingers(page, [160, 40], [230, 350]);

  await expect.poll(async () => (await getBounds()).width).toBeGreaterThan(SCREEN_WIDTH * 2);
});

test('pans instead of paging after a double tap', async ({ page }) => {
  const { photo, getBounds } = await openPhoto(page);
  await photo.dblclick({ force: true });
  await expect.poll(async () => (await getBounds()).width).toBe(SCREEN_WIDTH * 2.5);

  await moveFingers(page, [380, 10]);

  await expect.poll(async () => (await getBounds()).right).toBe(SCREEN_WIDTH);
  await expect(page.getByRole('heading', { name: 'Photo 1 of 3' })).toBeVisible();
});

test('plays a video', async ({ page }) => {
  await getButton(page, 'Open video 3').click();

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});
