import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Attachment, Ticket } from '@/types/models';

import { listReportedTickets, type TestAccount } from './api';

/** Drawings and generated clips. `leak.jpg` is 2000 × 1500, and `gauge.jpg` is 600 × 800. */
type Fixture = 'leak.jpg' | 'gauge.jpg' | 'video-12s.mp4' | 'video-61s.mp4';

function getFixturePath(fixture: Fixture): string {
  return `e2e/fixtures/${fixture}`;
}

export function getAddButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Add photo or video' });
}

/** Answers the file dialog that stands in for the camera and the gallery, and awaits the import. */
export async function addMedia(
  page: Page,
  fixtures: Fixture[],
  source: 'Take a photo' | 'Record a video' | 'Choose from gallery' = 'Choose from gallery',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getAddButton(page).click();
  await page.getByRole('button', { name: source }).click();
  if (source === 'Record a video') {
    await page.getByRole('button', { name: 'Start recording' }).click();
    await page.getByRole('button', { name: 'Stop recording' }).click();
  }
  await (await fileChooser).setFiles(fixtures.map(getFixturePath));
  await expect(getAddButton(page)).toHaveAttribute('aria-busy', 'false');
}

export async function uploadFixture(
  account: TestAccount,
  ticketId: string,
  fixture: Fixture,
): Promise<Attachment> {
  const body = new FormData();
  body.append('ticketId', ticketId);
  body.append('clientId', randomUUID());
  body.append('file', new Blob([new Uint8Array(await readFile(getFixturePath(fixture)))]), fixture);
  return (await account.api.post<Attachment>('/attachments', body)).data;
}

/** Returns the attachments of the reporter's last updated ticket, or none if there is no ticket. */
export async function listUploads(reporter: TestAccount): Promise<Attachment[]> {
  const [summary] = await listReportedTickets(reporter);
  return summary ? (await reporter.api.get<Ticket>(`/tickets/${summary.id}`)).data.attachments : [];
}
