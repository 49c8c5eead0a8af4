import { screen, waitFor } from '@testing-library/react-native';

import { buildTicket } from '@/dev/testing/fixtures';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import { renderTicketDetail } from '@/dev/testing/ticketScreens';

async function renderTicket(ticket = buildTicket()) {
  const { services, api } = await renderTicketDetail(ticket);

  async function restartApp() {
    screen.unmount();
    await renderApp({ services, api });
    await pressButton(new RegExp(`^${ticket.title}`));
    await screen.findByText('Details', { includeHiddenElements: true });
  }

  return { restartApp, getServerTicket: () => api.tickets.get(ticket.id) };
}

async function typeComment(buttonName: string) {
  await pressButton(buttonName);
  await fillFields({ Comment: 'Still dripping' });
}

it('restores an unsent comment after a restart', async () => {
  const { restartApp } = await renderTicket();
  await typeComment('Comment');

  await restartApp();

  expect(await screen.findByDisplayValue('Still dripping')).toBeOnTheScreen();
});

it('sends a restored comment with its status change', async () => {
  const { restartApp, getServerTicket } = await renderTicket(buildTicket({ status: 'resolved' }));
  await typeComment('Reopen');
  await restartApp();

  await pressButton('Reopen');

  await waitFor(() =>
    expect(getServerTicket()?.events.at(-1)).toMatchObject({
      toValue: 'in_progress',
      text: 'Still dripping',
    }),
  );
});

it('saves a restored edit without further typing', async () => {
  const { restartApp, getServerTicket } = await renderTicket();
  await pressButton('More actions');
  await pressButton('Edit');
  await fillFields({ Description: 'Now a steady stream' });
  await restartApp();

  await pressButton('Save');

  await waitFor(() => expect(getServerTicket()?.description).toBe('Now a steady stream'));
});

it('asks before it discards restored text', async () => {
  const { restartApp } = await renderTicket();
  await typeComment('Comment');
  await restartApp();

  await pressButton('Cancel');

  expect(await screen.findByText('Discard what you wrote?')).toBeOnTheScreen();
});

it.each([[['Send']], [['Cancel', 'Discard']]])('restores nothing after %j', async (buttonNames) => {
  const { restartApp } = await renderTicket();
  await typeComment('Comment');
  for (const name of buttonNames) {
    await pressButton(name);
  }

  await restartApp();

  expect(screen.queryByDisplayValue('Still dripping')).toBeNull();
});
