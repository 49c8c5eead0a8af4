import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { FakeApi } from '@/dev/testing/FakeApi';
import { buildTicket } from '@/dev/testing/fixtures';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import { buildReportLink } from '@/domain/locations/reportLink';

let services: FakeServices;
let api: FakeApi;

async function openScanner() {
  await renderApp({ services, api });
  await pressButton('New ticket');
  await pressButton('Scan a QR label');
}

function scanCode(text: string) {
  return act(async () => services.qrScanner.getViewfinderProps()?.onScan(text));
}

beforeEach(() => {
  services = createFakeServices();
  api = new FakeApi(services);
  api.mock.onGet('/locations').reply(200, { items: [{ id: 'cafe', name: 'Café Süd' }] });
  // An empty list would have a second "New ticket" button.
  const ticket = buildTicket();
  api.tickets.set(ticket.id, ticket);
});

it('fills in a suggestion after an offline restart', async () => {
  const { unmount } = await renderApp({ services, api });
  await screen.findByText('Riverside Campus');
  unmount();
  await renderApp({ services, api, isOnline: false });
  await pressButton('New ticket');
  fireEvent(await screen.findByLabelText('Location'), 'focus');
  await fillFields({ Location: 'cafe' });

  await pressButton(/Café Süd/);

  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Café Süd');
});

it('fills in a scanned location, listed or not', async () => {
  await openScanner();

  await scanCode(buildReportLink('R&D <Lab> "Süd"'));

  expect(screen.getByLabelText('Location')).toHaveDisplayValue('R&D <Lab> "Süd"');
});

it.each(['https://example.com/?location=Gym', 'snagline://report'])(
  'keeps scanning after the foreign code %p',
  async (text) => {
    await openScanner();

    await scanCode(text);

    expect(screen.getByText('That isn’t a Snagline label')).toBeOnTheScreen();
    expect(services.qrScanner.getViewfinderProps()).toBeDefined();
  },
);

it('links to the system settings when the camera is denied', async () => {
  services.qrScanner.cameraPermission.promptResult = 'denied';
  await openScanner();

  await pressButton('Open settings');

  expect(services.systemSettings.openSettings).toHaveBeenCalled();
});

it('restarts a failed camera on Retry', async () => {
  await openScanner();
  await act(async () => services.qrScanner.getViewfinderProps()?.onError());

  await pressButton('Retry');

  expect(services.qrScanner.getViewfinderProps()).toBeDefined();
});
