import { act, screen } from '@testing-library/react-native';

import { buildTicket } from '@/dev/testing/fixtures';
import { HeadlessApp, runPendingWork } from '@/dev/testing/HeadlessApp';
import { renderWithServices } from '@/dev/testing/renderWithServices';

import { ConflictToast } from './ConflictToast';

jest.useFakeTimers();

const MESSAGE = 'Ticket was changed by someone else';

async function causeConflictWithoutScreens() {
  const ticket = buildTicket({ status: 'closed' });
  const app = await HeadlessApp.start({ tickets: [ticket] });
  await app.addEvent(ticket.id, {
    type: 'status_changed',
    fromValue: 'resolved',
    toValue: 'closed',
  });
  return app;
}

async function openApp({ api, services }: HeadlessApp) {
  await renderWithServices(<ConflictToast />, { api, services });
  await act(runPendingWork);
}

it('reports a conflict from a background sync when the app opens', async () => {
  const app = await causeConflictWithoutScreens();

  await openApp(app);

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

it('reports each conflict once', async () => {
  const app = await causeConflictWithoutScreens();
  await openApp(app);
  screen.unmount();

  await openApp(app);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});
