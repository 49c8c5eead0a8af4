import { act, screen } from '@testing-library/react-native';

import type { FakeApi } from '@/dev/testing/FakeApi';
import { buildOrganisation } from '@/dev/testing/fixtures';
import { fillFields, pressButton, pressControl } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';

let api: FakeApi;

function listUpdates() {
  return api.mock.history.patch.map(({ data }) => JSON.parse(data));
}

beforeEach(async () => {
  ({ api } = await renderApp({ role: 'supervisor' }));
  api.mock.onPatch('/organisation').reply(200, buildOrganisation({ name: 'Harbour Works' }));
  await pressButton('Settings');
  await pressButton(/Organisation settings/);
});

it('shows the saved name', async () => {
  await pressButton(/Riverside Campus/);
  await fillFields({ Name: 'Harbour Works' });

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Harbour Works/ })).toBeOnTheScreen();
});

it('sends only the changed target, in minutes', async () => {
  await pressButton(/Urgent/);
  await fillFields({ 'Resolve within': '2' });
  await pressControl('radio', 'Days');

  await pressButton('Save');

  expect(listUpdates()).toEqual([{ resolutionMinutes: { urgent: 2880 } }]);
});

it('does not send a target that is out of range', async () => {
  await pressButton(/Urgent/);
  await fillFields({ 'Resolve within': '0' });

  await pressButton('Save');

  expect(screen.getByText('Choose a target between 15 minutes and 365 days')).toBeOnTheScreen();
  expect(listUpdates()).toEqual([]);
});

it('keeps a refused emergency number in its field, with the reason', async () => {
  const fields = { emergencyNumber: 'Enter a phone number in digits' };
  api.mock
    .onPatch('/organisation')
    .reply(400, { code: 'invalid_input', message: 'Invalid', fields });
  await pressButton(/Emergency number/);
  await fillFields({ 'Phone number': 'Reception' });

  await pressButton('Save');

  expect(await screen.findByHintText(fields.emergencyNumber)).toHaveDisplayValue('Reception');
});

it('is read-only offline', async () => {
  await act(async () => api.setOnline(false));

  expect(screen.getByText('4 hours')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Urgent/ })).toBeNull();
});
