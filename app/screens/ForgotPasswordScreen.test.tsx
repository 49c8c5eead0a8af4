import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';

async function fillResetForm() {
  const { api } = await renderApp({ role: null });
  api.mock.onPost('/auth/password-reset').reply(204);
  await pressButton('Forgot password?');
  await fillFields({
    'E-mail': 'dana@example.com',
    'Reset code': 'k7m4 qdw9',
    'New password': ' new password ',
  });
  return api;
}

it('sends the normalised code and the untrimmed password', async () => {
  const api = await fillResetForm();

  await pressButton('Save password');

  expect(JSON.parse(api.mock.history.post[0]?.data)).toEqual({
    email: 'dana@example.com',
    resetCode: 'K7M4QDW9',
    newPassword: ' new password ',
  });
});

it('returns to sign in with the e-mail address filled in', async () => {
  await fillResetForm();

  await pressButton('Save password');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('dana@example.com');
});

it('keeps the form after a rejected code', async () => {
  const api = await fillResetForm();
  api.mock
    .onPost('/auth/password-reset')
    .reply(401, { code: 'unauthenticated', message: 'Wrong code' });

  await pressButton('Save password');

  expect(await screen.findByText('Wrong code')).toBeVisible();
  expect(screen.getByLabelText('Reset code')).toHaveDisplayValue('K7M4QDW9');
});
