import { expect, test } from '@playwright/test';

import { SAMPLE_LOGINS } from '@/dev/sampleLogins';

import { addEvent, createSupervisor, createTicket } from './support/api';
import { getButton } from './support/locators';
import { openOverview } from './support/organisation';
import { signIn } from './support/session';
import { getTicketRows } from './support/tickets';

test('each Overview count equals the length of the list that it opens', async ({ page }) => {
  // The list mounts only the rows near the viewport.
  await page.setViewportSize({ width: 390, height: 3000 });
  await signIn(page, SAMPLE_LOGINS.supervisor);
  await openOverview(page);

  for (const title of ['Unassigned', 'Overdue', 'In-Progress', 'To close']) {
    const card = page.getByRole('button', { name: `${title}: ` });
    const count = Number(await card.getByText(/^\d+$/).innerText());
    await card.click();

    expect(count).toBeGreaterThan(0);
    await expect(getTicketRows(page)).toHaveCount(count);
    await getButton(page, 'Back').click();
  }
});

test('Overview shows a change after returning from a list', async ({ page }) => {
  const supervisor = await createSupervisor();
  const ticket = await createTicket(supervisor);
  await signIn(page, supervisor);
  await openOverview(page);
  await getButton(page, 'Unassigned: 1').click();
  await addEvent(supervisor, ticket.id, { type: 'assigned', toValue: supervisor.id });

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Unassigned: 0')).toBeVisible();
});
