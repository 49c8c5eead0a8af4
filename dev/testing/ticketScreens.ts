import assert from 'node:assert';

import { fireEventAsync, screen } from '@testing-library/react-native';

import type { Ticket } from '@/types/models';

import { fillFields, pressControl } from './interactions';
import { renderApp } from './renderApp';
import type { TestDeviceOptions } from './testDevice';

export async function openTicketForm(): Promise<void> {
  // An empty list repeats the tab bar's button.
  const [button] = await screen.findAllByRole('button', { name: 'New ticket' });
  assert(button);
  await fireEventAsync.press(button);
  await screen.findByLabelText('Title');
}

export async function fillTicketForm(title = 'Boiler 2 leak'): Promise<void> {
  await fillFields({ Title: title, Location: 'Plant room' });
  await pressControl('radio', 'Plumbing');
}

/** Renders the app and opens `ticket`, which the test user must have reported. */
export async function renderTicketDetail(
  ticket: Ticket,
  options?: TestDeviceOptions,
): ReturnType<typeof renderApp> {
  const app = await renderApp({ ...options, tickets: [ticket] });
  await fireEventAsync.press(await screen.findByText(ticket.title));
  await screen.findByText('Timeline');
  return app;
}
