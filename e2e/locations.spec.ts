import { expect, test } from '@playwright/test';

import { createMember, createSupervisor } from './support/api';
import { getButton, getTextbox } from './support/locators';
import { pressSheetButton } from './support/navigation';
import { openLocations, printAllLabels, scanPicture } from './support/organisation';
import { signIn } from './support/session';
import { openTicketForm } from './support/tickets';

test('rows pasted from a spreadsheet become one location each', async ({ page }) => {
  await signIn(page, await createSupervisor());
  await openLocations(page);
  await getButton(page, 'Add your first locations').click();
  await getTextbox(page, 'One location per line').fill(
    'Library\tLevel 1\r\n\r\nLIBRARY\tlevel  1\r\n"Plant\nroom"\t\r\n',
  );

  await pressSheetButton(page, 'Add');

  await expect(page.getByText('Added 2 locations, skipped 1 repeat')).toBeVisible();
  await expect(page.getByRole('checkbox')).toContainText(['Library, Level 1', 'Plant room']);
});

test('a deleted location leaves the list', async ({ page }) => {
  const supervisor = await createSupervisor();
  await supervisor.api.post('/locations', { text: 'Gym\nPool' });
  await signIn(page, supervisor);
  await openLocations(page);
  await page.getByRole('checkbox', { name: 'Gym' }).click();

  await getButton(page, 'Delete').click();
  await pressSheetButton(page, 'Delete');

  await expect(page.getByRole('checkbox')).toHaveText([/Pool/]);
});

test('a form that is first opened offline suggests locations', async ({ page, context }) => {
  const supervisor = await createSupervisor();
  await supervisor.api.post('/locations', { text: 'Café Süd\nGym' });
  const reporter = await createMember(supervisor, 'reporter', 'Lee Tran');
  const [response] = await Promise.all([
    page.waitForResponse('**/locations'),
    signIn(page, reporter),
  ]);
  await response.finished();
  await context.setOffline(true);
  await openTicketForm(page);

  await getTextbox(page, 'Location').fill('cafe');
  await getButton(page, 'Café Süd').click();

  await expect(getTextbox(page, 'Location')).toHaveValue('Café Süd');
});

test('each printed label scans to its location, with no network', async ({ page, context }) => {
  const names = ['R&D <Lab> "Süd"', '100% + #2 厨房 🔧', 'W'.repeat(120)];
  const supervisor = await createSupervisor();
  await supervisor.api.post('/locations', { text: names.join('\n') });
  await signIn(page, supervisor);
  await openLocations(page);
  const sheet = await printAllLabels(page);
  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await openTicketForm(page);

  for (const name of names) {
    const picture = await sheet.getByRole('figure').filter({ hasText: name }).screenshot();
    await getButton(page, 'Scan a QR label').click();
    await scanPicture(page, picture);

    await expect(getTextbox(page, 'Location')).toHaveValue(name);
  }
});
