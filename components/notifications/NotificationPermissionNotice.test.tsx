import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { renderWithServices } from '@/dev/testing/renderWithServices';
import { setAppState } from '@/dev/testing/testDevice';

import { NotificationPermissionNotice } from './NotificationPermissionNotice';

async function renderDenial() {
  const services = createFakeServices();
  services.push.permission.status = 'denied';
  await renderWithServices(<NotificationPermissionNotice />, { services });
  await screen.findByText('Notifications are off');
  return services;
}

it('links to the system settings after a denial', async () => {
  const { systemSettings } = await renderDenial();

  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(systemSettings.openSettings).toHaveBeenCalled();
});

it('disappears when the user returns with the permission granted', async () => {
  const { push } = await renderDenial();

  push.permission.status = 'granted';
  await act(async () => setAppState('active'));

  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});
