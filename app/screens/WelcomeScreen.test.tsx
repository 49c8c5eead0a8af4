import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { TEST_PASSWORD } from '@/dev/testing/fixtures';
import { fillFields, pressButton, pressControl } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';

const CREDENTIALS = { 'E-mail': 'dana@example.com', Password: TEST_PASSWORD };

describe('sign in', () => {
  it('opens the ticket list', async () => {
    await renderApp({ role: null });
    await fillFields(CREDENTIALS);

    await pressButton('Sign in');

    expect(await screen.findByRole('heading', { name: 'Tickets' })).toBeVisible();
  });

  it('shows a message under each empty field without a request', async () => {
    const { api } = await renderApp({ role: null });

    await pressButton('Sign in');

    expect(screen.getByText('Enter your e-mail address')).toBeVisible();
    expect(screen.getByText('Enter your password')).toBeVisible();
    expect(api.mock.history.post).toHaveLength(0);
  });

  it('shows the message of a 401 response', async () => {
    await renderApp({ role: null });
    await fillFields({ ...CREDENTIALS, Password: 'wrong' });

    await pressButton('Sign in');

    expect(await screen.findByText('Wrong e-mail or password')).toBeVisible();
  });

  it('dismisses the keyboard, which would cover the request’s error', async () => {
    await renderApp({ role: null });
    await fillFields({ ...CREDENTIALS, Password: 'wrong' });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Sign in');

    await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
  });

  it('shows "No connection" when the API is unreachable', async () => {
    await renderApp({ role: null, isOnline: false });
    await fillFields(CREDENTIALS);

    await pressButton('Sign in');

    expect(await screen.findByText('No connection')).toBeVisible();
  });

  it('sends one request for a double submit', async () => {
    const { api } = await renderApp({ role: null });
    await fillFields({ ...CREDENTIALS, Password: 'wrong' });
    const passwordInput = screen.getByLabelText('Password');

    await act(async () => {
      fireEvent(passwordInput, 'submitEditing');
      fireEvent(passwordInput, 'submitEditing');
    });

    expect(api.mock.history.post).toHaveLength(1);
  });

  it('reveals the password on request', async () => {
    await renderApp({ role: null });
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show characters');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('sign up', () => {
  const account = { displayName: 'Dana', email: 'dana@example.com', password: TEST_PASSWORD };

  async function fillAccountFields() {
    const { api } = await renderApp({ role: null });
    await pressControl('tab', 'Sign up');
    await fillFields({ 'Display name': 'Dana', ...CREDENTIALS });
    return api;
  }

  it('joins with a normalised invite code', async () => {
    const api = await fillAccountFields();
    await fillFields({ 'Invite code': 'k7m-4qd' });

    await pressButton('Create account');

    expect(JSON.parse(api.mock.history.post[0]?.data)).toEqual({
      ...account,
      inviteCode: 'K7M4QD',
    });
  });

  it('omits a partly typed invite code when creating an organisation', async () => {
    const api = await fillAccountFields();
    await fillFields({ 'Invite code': 'K7' });
    await pressControl('tab', 'Create one');
    await fillFields({ 'Organisation name': 'Depot' });

    await pressButton('Create account');

    expect(JSON.parse(api.mock.history.post[0]?.data)).toEqual({
      ...account,
      organisationName: 'Depot',
    });
  });

  it('reports a registered e-mail address on its field', async () => {
    const api = await fillAccountFields();
    const message = 'An account with this e-mail already exists';
    api.mock.onPost('/auth/signup').reply(409, { code: 'email_taken', message });
    await fillFields({ 'Invite code': 'K7M4QD' });

    await pressButton('Create account');

    expect(screen.getByLabelText('E-mail')).toHaveProp('accessibilityHint', message);
  });

  it('keeps typed text across a switch to sign in and back', async () => {
    await fillAccountFields();

    await pressControl('tab', 'Sign in');
    await pressControl('tab', 'Sign up');

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Dana');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('dana@example.com');
  });
});
