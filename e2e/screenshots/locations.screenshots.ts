import { expect, test } from '@playwright/test';

import { SAMPLE_LOGINS } from '@/dev/sampleLogins';

import { createSupervisor } from '../support/api';
import { signInWithSystemAppearance } from '../support/appearance';
import { captureState } from '../support/captureState';
import { getButton, getTextbox } from '../support/locators';
import { pressSheetButton } from '../support/navigation';
import { openLocations, printAllLabels, scanPicture } from '../support/organisation';
import { setPermission } from '../support/permissions';
import { failRequests, stallRequests } from '../support/routes';
import { openTicketForm } from '../support/tickets';

test.describe('sample organisation', () => {
  test.beforeEach(async ({ page }) => {
    await signInWithSystemAppearance(page, SAMPLE_LOGINS.supervisor);
  });

  test('list', async ({ page, context }) => {
    await openLocations(page);
    await expect(page.getByRole('checkbox').first()).toBeVisible();
    await captureState(page, 'locations');

    await page.getByRole('button', { name: /^Make/ }).click();
    await captureState(page, 'locations-labels');
    await pressSheetButton(page, 'Dismiss');

    await page.getByRole('searchbox').fill('nowhere');
    await captureState(page, 'locations-no-matches');
    await getButton(page, 'Show all locations').click();

    await page.getByRole('checkbox', { name: 'Dining Hall, Kitchen' }).click();
    await getButton(page, 'Delete').click();
    await captureState(page, 'locations-deletion');
    await pressSheetButton(page, 'Cancel');

    await context.setOffline(true);
    await expect(getButton(page, 'Delete')).toBeDisabled();
    await captureState(page, 'locations-offline-selection');
  });

  test('form', async ({ page }) => {
    await openTicketForm(page);
    await getTextbox(page, 'Location').fill('lib');
    await expect(getButton(page, 'Library, Entrance')).toBeVisible();
    await captureState(page, 'locations-suggestions');

    await getButton(page, 'Scan a QR label').click();
    await captureState(page, 'scanner');

    await scanPicture(page, await page.screenshot());
    await expect(page.getByText('That isn’t a Snagline label')).toBeVisible();
    await captureState(page, 'scanner-foreign-code');
  });
});

test('label sheet', async ({ page }) => {
  const rooms = Array.from({ length: 10 }, (_, index) => `Science Block, Room ${201 + index}`);
  const names = ['R&D <Lab> "Süd"', 'M'.repeat(40), 'M'.repeat(120), ...rooms];
  const supervisor = await createSupervisor();
  await supervisor.api.post('/locations', { text: names.join('\n') });
  await signInWithSystemAppearance(page, supervisor);
  await openLocations(page);
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureState(page, 'locations-long-names');

  const sheet = await printAllLabels(page);
  await expect(sheet.getByRole('figure')).toHaveCount(names.length);
  await sheet.pdf({ path: 'build/screenshots/labels.pdf', format: 'Letter' });
  await sheet.screenshot({ path: 'build/screenshots/labels.png' });
});

test('camera denied', async ({ page }) => {
  await setPermission(page, 'camera', 'denied');
  await signInWithSystemAppearance(page, SAMPLE_LOGINS.reporter);
  await openTicketForm(page);
  await getButton(page, 'Scan a QR label').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureState(page, 'scanner-denied');
});

test('error and loading', async ({ page }) => {
  await failRequests(page, '**/locations');
  await signInWithSystemAppearance(page, SAMPLE_LOGINS.supervisor);
  await openLocations(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'locations-error');

  await stallRequests(page, '**/locations');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('progressbar', { name: 'Loading locations' })).toBeVisible();
  await captureState(page, 'locations-loading');
});

test('new organisation', async ({ page }) => {
  await signInWithSystemAppearance(page, await createSupervisor());
  await openLocations(page);
  await expect(page.getByText('No locations yet')).toBeVisible();
  await captureState(page, 'locations-empty');

  await getButton(page, 'Add locations').click();
  await captureState(page, 'locations-add');

  await getTextbox(page, 'One location per line').fill(`Gym\n${'W'.repeat(121)}`);
  await pressSheetButton(page, 'Add');
  await expect(page.getByText('Line 2 can have at most 120 characters')).toBeVisible();
  await captureState(page, 'locations-add-invalid');
});
