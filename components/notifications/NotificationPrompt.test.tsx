import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { renderWithServices } from '@/dev/testing/renderWithServices';
import type { PermissionStatus } from '@/services/device/permission';

import { NotificationPrompt } from './NotificationPrompt';

function renderPrompt(status: PermissionStatus) {
  const services = createFakeServices();
  services.push.permission.status = status;
  return renderWithServices(<NotificationPrompt />, { services });
}

it('gives the reason without showing the system prompt', async () => {
  const { services } = await renderPrompt('undetermined');

  expect(await screen.findByText('Know at once when a ticket changes.')).toBeOnTheScreen();
  expect(services.push.permission.status).toBe('undetermined');
});

it('requests the permission on Turn on', async () => {
  const { services } = await renderPrompt('undetermined');

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  await waitFor(() => expect(screen.queryByText('Turn on notifications')).not.toBeOnTheScreen());
  expect(services.push.permission.status).toBe('granted');
});

it('stays dismissed after a restart', async () => {
  const { services, api, unmount } = await renderPrompt('undetermined');
  fireEvent.press(await screen.findByRole('button', { name: 'Later' }));
  unmount();

  await renderWithServices(<NotificationPrompt />, { services, api });

  expect(screen.queryByText('Turn on notifications')).not.toBeOnTheScreen();
});

it.each(['granted', 'denied'] as const)('is absent when the permission is %s', async (status) => {
  await renderPrompt(status);

  expect(screen.queryByText('Turn on notifications')).not.toBeOnTheScreen();
});
