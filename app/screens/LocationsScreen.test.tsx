import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { FakeApi } from '@/dev/testing/FakeApi';
import { fillFields, pressButton, pressControl } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';

let services: FakeServices;
let api: FakeApi;

function serveLocations(names: string[]) {
  api.mock.onGet('/locations').reply(200, { items: names.map((name) => ({ id: name, name })) });
}

async function openLocations(names = ['Annex', 'Gym', 'Pool']) {
  serveLocations(names);
  await renderApp({ role: 'supervisor', services, api });
  await pressButton('Settings');
  await pressButton(/Locations and QR labels/);
}

function listCaptions(html = '') {
  return [...html.matchAll(/>([^<]+)<\/figcaption>/g)].map((match) => match[1]);
}

function listDeletionRequests(): string[][] {
  return api.mock.history.post
    .filter(({ url }) => url === '/locations/delete')
    .map(({ data }) => JSON.parse(data).locationIds);
}

beforeEach(() => {
  services = createFakeServices();
  api = new FakeApi(services);
  api.mock.onPost('/locations').reply(200, { addedCount: 1, duplicateCount: 0 });
  api.mock.onPost('/locations/delete').reply(204);
});

it('lists an added location', async () => {
  await openLocations([]);
  await pressButton('Add your first locations');
  await fillFields({ 'One location per line': 'Gym' });
  serveLocations(['Gym']);

  await pressButton('Add');

  expect(await screen.findByRole('checkbox', { name: 'Gym' })).toBeOnTheScreen();
});

it('keeps pasted text when its sheet is dismissed', async () => {
  await openLocations();
  await pressButton('Add locations');
  await fillFields({ 'One location per line': 'Roof\nYard' });

  await pressButton('Dismiss');
  await pressButton('Add locations');

  expect(screen.getByLabelText('One location per line')).toHaveDisplayValue('Roof\nYard');
});

it('deletes the selection after a confirmation', async () => {
  await openLocations();
  await pressControl('checkbox', 'Gym');
  await pressButton('Delete');
  await screen.findByText('Delete “Gym”?');

  await pressButton('Delete');

  expect(listDeletionRequests()).toEqual([['Gym']]);
});

it('splits a large deletion into requests that fit the body limit', async () => {
  await openLocations(Array.from({ length: 1500 }, (_, index) => `Room ${index}`));
  await pressButton('Select all');
  await pressButton('Delete');

  await pressButton('Delete');

  expect(listDeletionRequests().map(({ length }) => length)).toEqual([1000, 500]);
});

it('prints a label for every location, offline too', async () => {
  await openLocations();
  await act(async () => api.setOnline(false));
  await pressButton('Make 3 QR labels');

  await pressButton('Print');

  await waitFor(() =>
    expect(listCaptions(services.documents.printHtml.mock.lastCall?.[0])).toEqual([
      'Annex',
      'Gym',
      'Pool',
    ]),
  );
});

it('shares labels for a selection made across searches', async () => {
  await openLocations();
  await pressControl('checkbox', 'Pool');
  await fillFields({ 'Search locations': 'ann' });
  await pressControl('checkbox', 'Annex');
  await pressButton('2 labels');

  await pressButton('Share PDF');

  await waitFor(() =>
    expect(listCaptions(services.documents.sharePdf.mock.lastCall?.[0])).toEqual(['Annex', 'Pool']),
  );
});

it('reports a print failure', async () => {
  services.documents.printHtml.mockRejectedValue(new Error('PDF not rendered'));
  await openLocations();
  await pressButton('Make 3 QR labels');

  await pressButton('Print');

  expect(await screen.findByText('Couldn’t make the labels')).toBeOnTheScreen();
});

it('offers to clear a search without matches', async () => {
  await openLocations();
  await fillFields({ 'Search locations': 'roof' });

  await pressButton('Show all locations');

  expect(screen.getByText('3 locations')).toBeOnTheScreen();
});
