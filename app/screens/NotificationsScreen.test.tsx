import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fonts } from '@/constants/theme';
import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { FakeApi } from '@/dev/testing/FakeApi';
import { buildTicket } from '@/dev/testing/fixtures';
import { pressButton } from '@/dev/testing/interactions';
import { buildNotification, serveNotifications } from '@/dev/testing/notificationFixtures';
import { renderApp } from '@/dev/testing/renderApp';
import type { Notification } from '@/types/models';

function createDevice(notifications: Notification[]) {
  const services = createFakeServices();
  const api = new FakeApi(services);
  serveNotifications(api, notifications);
  return { services, api };
}

async function openNotifications(device: ReturnType<typeof createDevice>) {
  await renderApp(device);
  await pressButton(/^Notifications/);
}

it('shows the empty state', async () => {
  await openNotifications(createDevice([]));

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

it('shows only unread notifications in bold', async () => {
  await openNotifications(
    createDevice([buildNotification(), buildNotification({ kind: 'assignment', read: true })]),
  );

  expect(await screen.findByText('Lee Tran commented')).toHaveStyle({ fontFamily: fonts.bold });
  expect(screen.getByText('Lee Tran assigned you')).toHaveStyle({ fontFamily: fonts.regular });
});

it('opens the ticket of a tapped notification', async () => {
  const ticket = buildTicket();
  const device = createDevice([buildNotification({ ticketId: ticket.id })]);
  device.api.tickets.set(ticket.id, ticket);
  await openNotifications(device);

  fireEvent.press(await screen.findByText('Lee Tran commented'));

  expect(await screen.findByText(ticket.description)).toBeOnTheScreen();
});

it('marks only the tapped notification as read', async () => {
  const notifications = [buildNotification(), buildNotification({ kind: 'assignment' })];
  await openNotifications(createDevice(notifications));

  fireEvent.press(await screen.findByText('Lee Tran commented'));

  await waitFor(() => expect(notifications).toMatchObject([{ read: true }, { read: false }]));
});

it('marks all as read', async () => {
  const notifications = [buildNotification(), buildNotification()];
  await openNotifications(createDevice(notifications));

  await pressButton('Mark all as read');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  expect(notifications).toMatchObject([{ read: true }, { read: true }]);
});

it('keeps the unread count when marking all fails', async () => {
  const device = createDevice([buildNotification()]);
  device.api.mock.onPost('/notifications/read').networkError();
  await openNotifications(device);

  await pressButton('Mark all as read');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});

it('loads the next page when the list’s end is reached during the opening refresh', async () => {
  const device = createDevice([]);
  const firstPage = { items: [buildNotification()], nextCursor: 'older', unreadCount: 2 };
  const secondPage = { items: [buildNotification({ kind: 'assignment' })], unreadCount: 2 };
  device.api.mock
    .onGet('/notifications')
    .reply(({ params }) => [200, params.cursor === 'older' ? secondPage : firstPage]);

  await openNotifications(device);

  expect(await screen.findByText('Lee Tran assigned you')).toBeOnTheScreen();
});

it('recovers from a failed first load with Retry', async () => {
  const device = createDevice([]);
  device.api.mock.onGet('/notifications').reply(503);
  await openNotifications(device);
  await screen.findByText('Couldn’t load notifications');
  serveNotifications(device.api, [buildNotification()]);

  await pressButton('Retry');

  expect(await screen.findByText('Lee Tran commented')).toBeOnTheScreen();
});

it('shows stored notifications after an offline restart', async () => {
  const device = createDevice([buildNotification()]);
  await openNotifications(device);
  await screen.findByText('Lee Tran commented');
  screen.unmount();
  device.api.setOnline(false);

  await openNotifications(device);

  expect(await screen.findByText('Lee Tran commented')).toBeOnTheScreen();
});

it('sends a read mark made offline on reconnect', async () => {
  const notification = buildNotification();
  const device = createDevice([notification]);
  await openNotifications(device);
  const card = await screen.findByText('Lee Tran commented');
  await act(async () => device.api.setOnline(false));
  await act(async () => fireEvent.press(card));

  await act(async () => device.api.setOnline(true));

  await waitFor(() => expect(notification.read).toBe(true));
});
