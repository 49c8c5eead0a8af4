import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { createSupervisor, createTicket } from './support/api';
import { getButton } from './support/locators';
import { pressSheetButton } from './support/navigation';
import { signIn } from './support/session';

test('the export holds the filtered list', async ({ page }) => {
  const supervisor = await createSupervisor();
  await createTicket(supervisor, { title: '=1+1 leak', location: 'R&D Café' });
  await createTicket(supervisor, { title: 'Broken door' });
  await signIn(page, supervisor);
  await page.getByRole('searchbox').fill('r&d cafe');
  await getButton(page, 'Export this list').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressSheetButton(page, 'Export CSV'),
  ]);

  const lines = (await readFile(await download.path(), 'utf8')).trimEnd().split('\r\n');
  expect(lines).toEqual([
    expect.stringContaining('\uFEFFNumber,Title,Status'),
    expect.stringContaining("1,'=1+1 leak,Open,Medium,Plumbing,R&D Café,Sam Reyes,,"),
  ]);
});
