import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { FakeApi } from '@/dev/testing/FakeApi';
import { TEST_PASSWORD } from '@/dev/testing/fixtures';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';

jest.useFakeTimers();

const REPORT_URL = 'snagline://report?location=Plant%20room';

async function emitUrl(url: string) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener({ url })));
}

beforeEach(() => jest.mocked(Linking.addEventListener).mockClear());

describe('report link', () => {
  it('opens the form on a cold start', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(REPORT_URL);

    await renderApp();

    expect(await screen.findByDisplayValue('Plant room')).toBeVisible();
  });

  it('opens the form while the app is running', async () => {
    await renderApp();

    await emitUrl(REPORT_URL);

    expect(await screen.findByDisplayValue('Plant room')).toBeVisible();
  });

  it('is deferred until sign-in', async () => {
    await renderApp({ role: null });
    await emitUrl(REPORT_URL);
    await fillFields({ 'E-mail': 'dana@example.com', Password: TEST_PASSWORD });

    await pressButton('Sign in');

    expect(await screen.findByDisplayValue('Plant room')).toBeVisible();
  });
});

it('closes an open sheet and explains when the session expires', async () => {
  const { api } = await renderApp();
  await pressButton('Settings');
  await pressButton('Edit your name');
  api.sessions.clear();

  await pressButton('Save');

  expect(await screen.findByText('You’ve been signed out')).toBeVisible();
});

it('caps the unread badge and keeps the exact count in its label', async () => {
  const services = createFakeServices();
  const api = new FakeApi(services);
  api.mock.onGet('/notifications').reply(200, { items: [], unreadCount: 120 });

  await renderApp({ services, api });

  expect(
    await screen.findByRole('button', { name: 'Notifications, 120 unread' }),
  ).toHaveTextContent(/99\+/);
});
