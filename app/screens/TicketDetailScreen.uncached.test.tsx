import { act, screen, waitFor } from '@testing-library/react-native';

import { chooseMediaSource } from '@/dev/testing/attachments';
import { TICKET_PATH } from '@/dev/testing/FakeApi';
import { buildErrorReply } from '@/dev/testing/fakeReplies';
import { buildTicket } from '@/dev/testing/fixtures';
import { fillFields, pressButton, pressControl } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import { startTestDevice, type TestDeviceOptions } from '@/dev/testing/testDevice';

async function renderList(options?: TestDeviceOptions) {
  const ticket = buildTicket({ title: 'Burst pipe' });
  const { api } = await renderApp({ ...options, tickets: [ticket] });
  await screen.findByText('Burst pipe');
  return { api, getServerTicket: () => api.tickets.get(ticket.id) };
}

describe('offline, a ticket that is cached only as a list row', () => {
  async function openTicketOffline(options?: TestDeviceOptions) {
    const list = await renderList(options);
    await act(async () => list.api.setOnline(false));
    await pressButton(/^Burst pipe/);
    await screen.findByText(/aren’t on this phone yet/);
    return list;
  }

  it('shows the fields of its row', async () => {
    await openTicketOffline();

    expect(screen.getByRole('heading', { name: 'Burst pipe' })).toBeVisible();
  });

  it('shows a new comment', async () => {
    await openTicketOffline();

    await pressButton('Comment');
    await fillFields({ Comment: 'Water is off' });
    await pressButton('Send');

    expect(await screen.findByText('Water is off')).toBeVisible();
  });

  it('uploads a new photo after reconnecting', async () => {
    const { api, getServerTicket } = await openTicketOffline();
    await chooseMediaSource('Take a photo');

    await act(async () => api.setOnline(true));

    await waitFor(() => expect(getServerTicket()?.attachments).toHaveLength(1));
  });

  it('can be assigned by a supervisor', async () => {
    const { services, api } = await startTestDevice({ role: 'supervisor' });
    api.mock.onGet('/members').reply(200, { items: [{ ...api.user, activeTicketCount: 0 }] });
    await openTicketOffline({ services, api });

    await pressButton('Assign');
    await pressControl('radio', /Dana Okafor/);

    expect(await screen.findByText('Dana Okafor took this on')).toBeVisible();
  });

  it('cannot be edited, because its description is unknown', async () => {
    await openTicketOffline();

    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  });

  it('keeps the media sheet open when the full ticket arrives', async () => {
    const { api } = await openTicketOffline();
    await pressButton('Add photo or video');

    await act(async () => api.setOnline(true));
    await screen.findByText('Details', { includeHiddenElements: true });

    expect(screen.getByText('Take a photo')).toBeOnTheScreen();
  });
});

it('offers Retry after a server error', async () => {
  const { api } = await renderList();
  api.mock.onGet(TICKET_PATH).reply(() => buildErrorReply(503, 'unavailable'));

  await pressButton(/^Burst pipe/);

  expect(await screen.findByText('Couldn’t load this ticket')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('says when the ticket is no longer visible', async () => {
  const { api } = await renderList();
  api.tickets.clear();

  await pressButton(/^Burst pipe/);

  expect(await screen.findByText('This ticket isn’t available')).toBeVisible();
});
