import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';

jest.useFakeTimers();

async function fillPasswordForm(newPassword = 'new password') {
  const { api } = await renderApp();
  await pressButton('Settings');
  await pressButton('Change password');
  await fillFields({ 'Current password': 'old password', 'New password': newPassword });
  return api;
}

it('returns to Settings after the change', async () => {
  const api = await fillPasswordForm();
  api.mock
    .onPut('/me/password', { currentPassword: 'old password', newPassword: 'new password' })
    .reply(204);

  await pressButton('Save password');

  expect(await screen.findByText('Password changed')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

it('rejects a short new password', async () => {
  await fillPasswordForm('short');

  await pressButton('Save password');

  expect(screen.getByText('Use at least 8 characters')).toBeVisible();
});

it('reports a wrong current password on its field', async () => {
  const api = await fillPasswordForm();
  const fields = { currentPassword: 'Wrong password' };
  api.mock.onPut('/me/password').reply(400, { code: 'invalid_input', message: 'Invalid', fields });

  await pressButton('Save password');

  expect(screen.getByLabelText('Current password')).toHaveProp(
    'accessibilityHint',
    'Wrong password',
  );
});
