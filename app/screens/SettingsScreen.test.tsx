import { act, screen } from '@testing-library/react-native';

import { themes } from '@/constants/theme';
import { buildTicketValues } from '@/dev/testing/fixtures';
import { fillFields, pressButton, pressControl } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import { renderHookWithServices } from '@/dev/testing/renderWithServices';
import type { TestDeviceOptions } from '@/dev/testing/testDevice';
import { useTicketActions } from '@/hooks/tickets/useTicketActions';

jest.useFakeTimers();

async function openSettings(options?: TestDeviceOptions) {
  const device = await renderApp(options);
  await pressButton('Settings');
  return device;
}

it('shows a saved display name', async () => {
  await openSettings();
  await pressButton('Edit your name');
  await fillFields({ 'Display name': 'Dana Bello' });

  await pressButton('Save');

  expect(await screen.findByText('Dana Bello')).toBeVisible();
});

it('disables account controls offline and says why', async () => {
  await openSettings({ isOnline: false });

  expect(screen.getByText(/needs a connection/)).toBeVisible();
  expect(screen.getByRole('switch', { name: 'High' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Request data deletion' })).toBeDisabled();
  expect(screen.getByRole('switch', { name: 'Data saver' })).toBeEnabled();
});

it('has no organisation section for a technician', async () => {
  await openSettings({ role: 'technician' });

  expect(screen.queryByRole('heading', { name: 'Organisation' })).toBeNull();
});

describe('notification toggles', () => {
  it('locks Urgent on', async () => {
    await openSettings();

    expect(screen.getByRole('switch', { name: 'Urgent', checked: true })).toBeDisabled();
  });

  it('sends only the changed priority', async () => {
    const { api } = await openSettings();

    await pressControl('switch', 'Low');

    expect(await screen.findByRole('switch', { name: 'Low', checked: false })).toBeVisible();
    expect(JSON.parse(api.mock.history.patch[0]?.data)).toEqual({ notifyPrefs: { low: false } });
  });

  it('reverts when the request fails', async () => {
    const { api } = await openSettings();
    api.mock.onPatch('/me').networkError();

    await pressControl('switch', 'Low');

    expect(await screen.findByText('Not saved. No connection')).toBeVisible();
    expect(await screen.findByRole('switch', { name: 'Low', checked: true })).toBeVisible();
  });
});

describe('phone preferences', () => {
  it('keeps Data saver across a restart', async () => {
    const { services, api, unmount } = await openSettings();
    await pressControl('switch', 'Data saver');

    unmount();
    await openSettings({ services, api });

    expect(screen.getByRole('switch', { name: 'Data saver' })).toBeChecked();
  });

  it('applies the light theme', async () => {
    await openSettings();
    await pressButton('Appearance');

    await pressControl('radio', 'Light');

    expect(screen.getByText('Data saver')).toHaveStyle({ color: themes.light.colors.text });
  });

  it('applies the appearance to the system’s views', async () => {
    const { services } = await openSettings();

    await pressButton('Appearance');
    await pressControl('radio', 'Light');

    expect(services.systemSettings.setAppearance).toHaveBeenLastCalledWith('light');
  });
});

describe('sign out', () => {
  it('returns to the sign-in form', async () => {
    await openSettings();
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  it('warns about unsent changes', async () => {
    const { result, services, api, unmount } = await renderHookWithServices(useTicketActions, {
      isOnline: false,
    });
    await act(() => result.current.createTicket(buildTicketValues(), []));
    unmount();
    await openSettings({ services, api });

    await pressButton('Sign out');

    expect(screen.getByText('Sign out with 1 unsent change?')).toBeVisible();
  });
});

describe('data deletion', () => {
  const deletionRequest = {
    id: 'request-1',
    state: 'pending',
    requestedAt: '2027-03-01T10:00:00Z',
    scheduledAt: '2027-03-08T10:00:00Z',
  };

  async function openConfirmation(options?: TestDeviceOptions) {
    const { api } = await openSettings(options);
    api.mock.onPost('/deletion-requests').reply(201, deletionRequest);
    await pressButton('Request data deletion');
    return api;
  }

  it('sends nothing unless confirmed', async () => {
    const api = await openConfirmation();

    await pressButton('Cancel');

    expect(api.mock.history.post).toHaveLength(0);
  });

  it('shows the date of a pending request', async () => {
    await openConfirmation();

    await pressButton('Request deletion');

    expect(await screen.findByText('Your data will be erased on 8 Mar.')).toBeVisible();
  });

  it('cancels a pending request', async () => {
    const api = await openConfirmation();
    api.mock.onDelete('/deletion-requests/request-1').reply(204);
    await pressButton('Request deletion');

    await pressButton('Cancel deletion');

    expect(await screen.findByRole('button', { name: 'Request data deletion' })).toBeVisible();
  });

  it('directs the last supervisor to Team', async () => {
    const api = await openConfirmation({ role: 'supervisor' });
    api.mock
      .onPost('/deletion-requests')
      .reply(409, { code: 'last_supervisor', message: 'Last supervisor' });

    await pressButton('Request deletion');
    await pressButton('Open Team');

    expect(await screen.findByRole('heading', { name: 'Team' })).toBeVisible();
  });
});
