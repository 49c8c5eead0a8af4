import { expect, test, type Locator } from '@playwright/test';

import { enlargeText } from './support/largeText';
import { getButton } from './support/locators';
import { signIn } from './support/session';
import {
  createAssignedTicket,
  createTeam,
  getTicketRows,
  openTicket,
  sendComment,
} from './support/tickets';

async function expectUnclipped(locator: Locator): Promise<void> {
  await locator.scrollIntoViewIfNeeded();
  await expect(locator).toBeInViewport({ ratio: 1 });
  expect(await locator.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
}

test.describe('the longest title and location, 320 wide, with 200% text', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page, context }) => {
    const team = await createTeam();
    const ticket = await createAssignedTicket(team, 'in_progress', {
      title: 'W'.repeat(80),
      location: 'M'.repeat(120),
    });
    await signIn(page, team.technician);
    await page.getByRole('tab', { name: 'Assigned to me' }).click();
    await openTicket(page, ticket.title);
    await context.setOffline(true);
    await sendComment(page, 'Waiting for a part');
  });

  test('keep the status chip and the pending mark of a row visible', async ({ page }) => {
    await getButton(page, 'Back').click();

    await enlargeText(page);

    await expectUnclipped(getTicketRows(page).getByText('In-Progress'));
    await expectUnclipped(getTicketRows(page).getByText('Pending'));
  });

  test('keep the actions of the detail tappable', async ({ page }) => {
    await enlargeText(page);

    for (const name of ['Comment', 'Resolve']) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
      await getButton(page, name).click({ trial: true });
    }
  });
});
