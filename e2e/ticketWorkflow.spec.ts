import { expect, test } from '@playwright/test';

import { addEvent, listReportedTickets } from './support/api';
import { getButton, getTextbox, getVisibleText } from './support/locators';
import { signIn, signInOnNewDevice } from './support/session';
import {
  createAssignedTicket,
  createTeam,
  getStatusBar,
  openTicket,
  reportTicket,
} from './support/tickets';

const TITLE = 'Boiler pressure dropping';

test('a report made offline is assigned, resolved and closed by three users', async ({
  page,
  context,
  browser,
}) => {
  const team = await createTeam();

  await test.step('the reporter submits with no signal, and the ticket syncs once', async () => {
    await signIn(page, team.reporter);
    await context.setOffline(true);
    await reportTicket(page, { title: TITLE });
    await expect(page.getByRole('heading', { name: 'Ticket —' })).toBeVisible();
    await context.setOffline(false);
    await expect(page.getByRole('heading', { name: 'Ticket #1' })).toBeVisible();
    expect(await listReportedTickets(team.reporter)).toHaveLength(1);
  });

  await test.step('the supervisor assigns it', async () => {
    const supervisorPage = await signInOnNewDevice(browser, team.supervisor);
    await supervisorPage.getByRole('tab', { name: 'All' }).click();
    await openTicket(supervisorPage, TITLE);
    await getButton(supervisorPage, 'Assign').click();
    await supervisorPage.getByRole('radio', { name: 'Dana Okafor' }).click();
    await expect(page.getByText('Sam Reyes assigned Dana Okafor')).toBeVisible();
    await supervisorPage.close();
  });

  await test.step('the technician resolves it while the reporter watches', async () => {
    const technicianPage = await signInOnNewDevice(browser, team.technician);
    await technicianPage.getByRole('tab', { name: 'Assigned to me' }).click();
    await openTicket(technicianPage, TITLE);
    await getButton(technicianPage, 'Start work').click();
    await expect(getStatusBar(page, 'In-Progress')).toBeVisible();
    await getButton(technicianPage, 'Resolve').click();
    await getTextbox(technicianPage, 'Comment (optional)').fill('Valve replaced');
    await getButton(technicianPage.getByRole('dialog'), 'Resolve').click();
    await expect(getStatusBar(page, 'Resolved')).toBeVisible();
    await expect(getVisibleText(page, /^Valve replaced$/)).toBeVisible();
    await technicianPage.close();
  });

  await test.step('the reporter closes it', async () => {
    await getButton(page, 'Close ticket').click();
    await getButton(page.getByRole('dialog'), 'Close ticket').click();
    await expect
      .poll(() => listReportedTickets(team.reporter))
      .toMatchObject([{ status: 'closed' }]);
  });
});

test('acceptance check 9: Status rules', async ({ page, browser }) => {
  const team = await createTeam();

  await test.step('a reporter is not offered Resolve', async () => {
    const ticket = await createAssignedTicket(team, 'in_progress');
    await signIn(page, team.reporter);
    await openTicket(page, ticket.title);

    await expect(getButton(page, 'Comment')).toBeVisible();
    await expect(getButton(page, 'Resolve')).toBeHidden();
  });

  await test.step('a technician cannot resolve an open ticket', async () => {
    const ticket = await createAssignedTicket(team, 'open', { title: TITLE });
    const technicianPage = await signInOnNewDevice(browser, team.technician);
    await technicianPage.getByRole('tab', { name: 'Assigned to me' }).click();
    await openTicket(technicianPage, TITLE);

    await expect(getButton(technicianPage, 'Start work')).toBeVisible();
    await expect(getButton(technicianPage, 'Resolve')).toBeHidden();
    await expect(
      addEvent(team.technician, ticket.id, {
        type: 'status_changed',
        fromValue: 'open',
        toValue: 'resolved',
      }),
    ).rejects.toMatchObject({ status: 400 });
    await technicianPage.close();
  });
});
