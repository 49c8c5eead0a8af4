import { act, screen } from '@testing-library/react-native';

import { buildErrorReply } from '@/dev/testing/fakeReplies';
import { createTicket } from '@/dev/testing/fakeTicketRoutes';
import { buildTicket } from '@/dev/testing/fixtures';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import { fillTicketForm, openTicketForm, renderTicketDetail } from '@/dev/testing/ticketScreens';

const REASON = 'That location is too long';

/** Opens the screen with one rejected ticket, which the server accepts from then on. */
async function renderRejectedTicket() {
  const { api, user } = await renderApp();
  api.mock.onPost('/tickets').reply(() => buildErrorReply(400, 'invalid_input', REASON));
  await openTicketForm();
  await fillTicketForm('Boiler 2 leak');
  await pressButton('Submit');
  await pressButton('Review');
  api.mock.onPost('/tickets').reply(({ data }) => createTicket(api, user, JSON.parse(data)));
  return api;
}

describe('a rejected ticket', () => {
  it('shows its state and reason', async () => {
    await renderRejectedTicket();

    expect(screen.getByText('Not accepted')).toBeVisible();
    expect(screen.getByText(REASON)).toBeVisible();
  });

  it('is sent again on Retry', async () => {
    const api = await renderRejectedTicket();

    await pressButton('Retry');

    await screen.findByText('Nothing is waiting to send');
    expect(api.tickets.size).toBe(1);
  });

  it('is sent once with its corrections after Edit', async () => {
    const api = await renderRejectedTicket();
    await pressButton('Edit');
    await fillFields({ Location: 'Basement' });

    await pressButton('Submit');

    await screen.findByText('Nothing is waiting to send');
    expect([...api.tickets.values()]).toMatchObject([
      { title: 'Boiler 2 leak', location: 'Basement' },
    ]);
  });

  it('is deleted by a confirmed Discard', async () => {
    const api = await renderRejectedTicket();
    await pressButton('Discard');

    await pressButton('Discard');

    await screen.findByText('Nothing is waiting to send');
    expect(api.tickets.size).toBe(0);
  });

  it('leaves no detail screen to go back to after Discard', async () => {
    await renderRejectedTicket();
    await pressButton('Discard');
    await pressButton('Discard');

    await pressButton('Back');

    expect(await screen.findByText(/^No tickets yet/)).toBeVisible();
  });
});

describe('a change that conflicted', () => {
  async function renderConflict() {
    const ticket = buildTicket({ status: 'resolved' });
    const { api } = await renderTicketDetail(ticket);
    await pressButton('Reopen');
    await fillFields({ Comment: 'Still dripping' });
    api.tickets.set(ticket.id, { ...ticket, status: 'closed' });
    await pressButton('Reopen');
    await pressButton('Back');

    await pressButton(/1 change couldn’t be sent/);
    await screen.findByText('Not applied');
  }

  it('keeps its text', async () => {
    await renderConflict();

    expect(screen.getByText('Still dripping')).toBeVisible();
  });

  it('offers no Retry', async () => {
    await renderConflict();

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('links to the ticket as it is now', async () => {
    await renderConflict();

    await pressButton('View ticket');

    expect(await screen.findByRole('progressbar', { name: 'Status: Closed' })).toBeVisible();
  });
});

it('opens from the offline banner', async () => {
  const { api } = await renderTicketDetail(buildTicket({ status: 'resolved' }));
  await act(async () => api.setOnline(false));
  await pressButton('Close ticket');
  await pressButton('Close ticket');

  await pressButton(/1 change saved here/);

  expect(await screen.findByText('Mark as Closed')).toBeVisible();
});
