import { act, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { FakeApi } from '@/dev/testing/FakeApi';
import { pressButton, pressControl } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import { buildStatistics } from '@/dev/testing/statisticsFixtures';
import { getTimeZone } from '@/services/device/timeZone';
import type { Statistics } from '@/types/models';

let services: FakeServices;
let api: FakeApi;

function serveStatistics(overrides?: Partial<Statistics>) {
  api.mock
    .onGet('/statistics')
    .reply(({ params }) => [200, buildStatistics(params.dayCount, overrides)]);
}

function getLastParams(path: string) {
  return api.mock.history.get.findLast(({ url }) => url === path)?.params;
}

async function openOverview() {
  await renderApp({ role: 'supervisor', services, api });
  await pressButton('Overview');
}

beforeEach(() => {
  services = createFakeServices();
  api = new FakeApi(services);
  serveStatistics();
});

it('is not offered to a technician', async () => {
  await renderApp({ role: 'technician' });
  await screen.findByLabelText('Search tickets');

  expect(screen.queryByRole('button', { name: 'Overview' })).toBeNull();
});

it.each([
  ['Unassigned: 4', { unassigned: true }],
  ['Overdue: 2', { overdue: true }],
  ['In-Progress: 10', { status: 'in_progress' }],
  ['To close: 3', { status: 'resolved' }],
])('opens the list behind %p', async (cardName, expectedFilters) => {
  await openOverview();

  await pressButton(cardName);

  await screen.findByRole('button', { name: 'Back to Overview' });
  expect(getLastParams('/tickets')).toEqual({ scope: 'all', ...expectedFilters });
});

it('shows the median time to resolve', async () => {
  await openOverview();

  expect(await screen.findByText('Typical time to resolve: 5 h 20 min')).toBeOnTheScreen();
});

it('replaces the chart with a message for a period without activity', async () => {
  const days = buildStatistics(7).days.map((day) => ({
    ...day,
    reportedCount: 0,
    resolvedCount: 0,
  }));
  serveStatistics({ days });

  await openOverview();

  expect(await screen.findByText('No activity in the last 7 days')).toBeOnTheScreen();
});

it('describes each bar to screen readers', async () => {
  await openOverview();

  for (const name of [
    'Monday 24 March: 2 reported, 1 resolved',
    'Jo Bennett, 6 tickets, 7 resolved',
    'HVAC, 9 tickets',
    'Gym, 1 ticket',
  ]) {
    expect(await screen.findByLabelText(name)).toBeOnTheScreen();
  }
});

it('requests the chosen period in the phone’s time zone', async () => {
  await openOverview();

  await pressControl('tab', '90 days');

  await screen.findByText('180 reported');
  expect(getLastParams('/statistics')).toEqual({ dayCount: 90, timeZone: getTimeZone() });
});

it('shows the rest of a long team on request', async () => {
  const workloads = [...'ABCDEFG'].map((id) => ({
    assignee: { id, displayName: id },
    activeCount: 1,
    resolvedCount: 0,
  }));
  serveStatistics({ workloads });
  await openOverview();

  await pressButton('Show all 7');

  expect(screen.getByLabelText('G, 1 ticket, 0 resolved')).toBeOnTheScreen();
});

it('keeps the counts when another period cannot load', async () => {
  await openOverview();
  await screen.findByText('14 reported');
  await act(async () => api.setOnline(false));

  await pressControl('tab', '30 days');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overdue: 2')).toBeOnTheScreen();
});

it('loads on Retry after a failure', async () => {
  api.mock.onGet('/statistics').reply(503, { code: 'unavailable', message: 'Unavailable' });
  await openOverview();
  await screen.findByText('Couldn’t load the overview');
  serveStatistics();

  await pressButton('Retry');

  expect(await screen.findByText('14 reported')).toBeOnTheScreen();
});
