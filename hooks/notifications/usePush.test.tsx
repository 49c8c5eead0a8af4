import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { FakeApi } from '@/dev/testing/FakeApi';
import { buildTicket, TEST_PASSWORD } from '@/dev/testing/fixtures';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { buildNotification, serveNotifications } from '@/dev/testing/notificationFixtures';
import { renderApp } from '@/dev/testing/renderApp';
import { renderHookWithServices } from '@/dev/testing/renderWithServices';
import { setAppState, type TestDeviceOptions } from '@/dev/testing/testDevice';

import { usePush } from './usePush';

describe('registration', () => {
  function renderPush(options?: TestDeviceOptions) {
    return renderHookWithServices(() => usePush(jest.fn()), options);
  }

  async function expectSentTokens(api: FakeApi, expectedTokens: string[]) {
    await waitFor(() =>
      expect(api.mock.history.put.map(({ data }) => JSON.parse(data).token)).toEqual(
        expectedTokens,
      ),
    );
  }

  async function returnToForeground() {
    await act(async () => setAppState('background'));
    await act(async () => setAppState('active'));
  }

  it('sends the token once per start', async () => {
    const { api } = await renderPush();

    await returnToForeground();

    await expectSentTokens(api, ['device-token']);
  });

  it('sends the token on reconnect after an offline start', async () => {
    const { api } = await renderPush({ isOnline: false });

    await act(async () => api.setOnline(true));

    await expectSentTokens(api, ['device-token']);
  });

  it('repeats a failed registration on return to the foreground', async () => {
    const services = createFakeServices();
    const api = new FakeApi(services);
    api.mock.onPut('/me/push-token').reply(503);
    await renderPush({ services, api });

    await returnToForeground();

    await expectSentTokens(api, ['device-token', 'device-token']);
  });

  it('sends a rotated token', async () => {
    const { api, services } = await renderPush();

    services.push.listener?.onTokenChange({ token: 'rotated-token', platform: 'android' });

    await expectSentTokens(api, ['device-token', 'rotated-token']);
  });
});

describe('a received push', () => {
  it('refreshes the unread count', async () => {
    const { api, services } = await renderApp();
    await screen.findByText(/No tickets yet/);
    serveNotifications(api, [buildNotification()]);

    await act(async () => services.push.listener?.onReceive());

    expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });

  it('refreshes the ticket list', async () => {
    const ticket = buildTicket();
    const { api, services } = await renderApp();
    await screen.findByText(/No tickets yet/);
    api.tickets.set(ticket.id, ticket);

    await act(async () => services.push.listener?.onReceive());

    expect(await screen.findByText(ticket.title)).toBeOnTheScreen();
  });
});

describe('a tapped push', () => {
  const ticket = buildTicket({ description: 'Description A' });

  function listStackedDescriptions() {
    return screen
      .getAllByText(/^Description [AB]$/, { includeHiddenElements: true })
      .map((text) => text.props.children);
  }

  it('opens its ticket while the app runs', async () => {
    const { services } = await renderApp({ tickets: [ticket] });
    await screen.findByText(ticket.title);

    await act(async () => services.push.listener?.onOpen(ticket.id));

    expect(await screen.findByText(ticket.description)).toBeOnTheScreen();
  });

  it('adds no screen while its ticket is on top', async () => {
    const { services } = await renderApp({ tickets: [ticket] });
    await act(async () => services.push.listener?.onOpen(ticket.id));

    await act(async () => services.push.listener?.onOpen(ticket.id));

    await waitFor(() => expect(listStackedDescriptions()).toEqual(['Description A']));
  });

  it('does not reorder the stack while its ticket is covered', async () => {
    const otherTicket = buildTicket({ description: 'Description B' });
    const { services } = await renderApp({ tickets: [ticket, otherTicket] });
    await act(async () => services.push.listener?.onOpen(ticket.id));
    await act(async () => services.push.listener?.onOpen(otherTicket.id));

    await act(async () => services.push.listener?.onOpen(ticket.id));

    await waitFor(() =>
      expect(listStackedDescriptions()).toEqual([
        'Description A',
        'Description B',
        'Description A',
      ]),
    );
  });

  it('opens its ticket on a cold start', async () => {
    const services = createFakeServices();
    services.push.launchTicketId = ticket.id;

    await renderApp({ services, tickets: [ticket] });

    expect(await screen.findByText(ticket.description)).toBeOnTheScreen();
  });

  it('is deferred until sign-in', async () => {
    const { services } = await renderApp({ role: null, tickets: [ticket] });
    services.push.launchTicketId = ticket.id;
    await fillFields({ 'E-mail': 'dana@example.com', Password: TEST_PASSWORD });

    await pressButton('Sign in');

    expect(await screen.findByText(ticket.description)).toBeOnTheScreen();
  });

  it('marks only that ticket’s notifications as read when it resumes the app', async () => {
    const notifications = [buildNotification({ ticketId: ticket.id }), buildNotification()];
    const { api, services } = await renderApp({ tickets: [ticket] });
    await screen.findByText(ticket.title);
    await act(async () => setAppState('background'));
    serveNotifications(api, notifications);

    await act(async () => {
      services.push.listener?.onOpen(ticket.id);
      setAppState('active');
    });

    await waitFor(() => expect(notifications).toMatchObject([{ read: true }, { read: false }]));
  });
});
