import { expect, type Locator, type Page } from '@playwright/test';

import { STATUSES } from '@/domain/labels';
import type { Ticket, TicketInput, TicketStatus } from '@/types/models';

import { addEvent, createMember, createSupervisor, createTicket, type TestAccount } from './api';
import { getButton, getTextbox } from './locators';
import { openTab } from './navigation';

interface TestTeam {
  supervisor: TestAccount;
  technician: TestAccount;
  reporter: TestAccount;
}

interface FormValues {
  title?: string;
  description?: string;
  priority?: string;
}

export async function createTeam(): Promise<TestTeam> {
  const supervisor = await createSupervisor('Sam Reyes');
  const technician = await createMember(supervisor, 'technician', 'Dana Okafor');
  const reporter = await createMember(supervisor, 'reporter', 'Lee Tran');
  return { supervisor, technician, reporter };
}

/** Creates the reporter's ticket, assigns it to the technician, and advances it to `status`. */
export async function createAssignedTicket(
  team: TestTeam,
  status: TicketStatus,
  fields: Partial<TicketInput> = {},
): Promise<Ticket> {
  const { id } = await createTicket(team.reporter, fields);
  let ticket = await addEvent(team.supervisor, id, {
    type: 'assigned',
    toValue: team.technician.id,
  });
  for (const toValue of STATUSES.slice(1, STATUSES.indexOf(status) + 1)) {
    const actor = toValue === 'closed' ? team.supervisor : team.technician;
    ticket = await addEvent(actor, id, {
      type: 'status_changed',
      fromValue: ticket.status,
      toValue,
    });
  }
  return ticket;
}

export function getTicketRows(page: Page): Locator {
  return page.getByRole('button', { name: / priority, / });
}

export function getStatusBar(page: Page, statusLabel: string): Locator {
  return page.getByRole('progressbar', { name: `Status: ${statusLabel}` });
}

/** Ignores the order, because a recycling list's elements are not in visual order. */
export async function expectListedTitles(page: Page, titles: string[]): Promise<void> {
  await expect(getTicketRows(page)).toHaveCount(titles.length);
  for (const title of titles) {
    await expect(getTicketRows(page).filter({ hasText: title })).toBeVisible();
  }
}

export async function openTicket(page: Page, title: string): Promise<void> {
  await getTicketRows(page).filter({ hasText: title }).click();
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
}

export async function openTicketForm(page: Page): Promise<void> {
  await openTab(page, 'New ticket');
  await expect(getTextbox(page, 'Title')).toBeVisible();
}

export async function fillTicketForm(page: Page, values: FormValues = {}): Promise<void> {
  await getTextbox(page, 'Title').fill(values.title ?? 'Water leaking from ceiling');
  await getTextbox(page, 'Description').fill(values.description ?? '');
  await page.getByRole('radio', { name: 'Plumbing' }).click();
  await page.getByRole('radio', { name: values.priority ?? 'Medium' }).click();
  await getTextbox(page, 'Location').fill('Science block, room 204');
}

/** Starts on the ticket list, and ends on the new ticket's detail. */
export async function reportTicket(page: Page, values: FormValues = {}): Promise<void> {
  await openTicketForm(page);
  await fillTicketForm(page, values);
  await getButton(page, 'Submit').click();
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
}

export async function sendComment(page: Page, text: string): Promise<void> {
  await getButton(page, 'Comment').click();
  await getTextbox(page, 'Comment').fill(text);
  await getButton(page, 'Send').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
