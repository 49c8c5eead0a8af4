import { act, screen, waitFor, within } from '@testing-library/react-native';

import { buildErrorReply } from '@/dev/testing/fakeReplies';
import { buildTicket, buildUser } from '@/dev/testing/fixtures';
import { fillFields, pressButton, pressControl } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import { startTestDevice } from '@/dev/testing/testDevice';
import { fillTicketForm, openTicketForm } from '@/dev/testing/ticketScreens';

const PAST_TIME = '2020-01-01T00:00:00Z';
const UNAVAILABLE = buildErrorReply(503, 'unavailable');
const burstPipe = buildTicket({ number: 1, title: 'Burst pipe', priority: 'urgent' });
const brokenBlind = buildTicket({ number: 2, title: 'Broken blind', status: 'resolved' });
const tickets = [burstPipe, brokenBlind];

async function expectOnlyRow(title: string) {
  await waitFor(() =>
    expect(screen.getByRole('button', { name: / priority, / })).toHaveTextContent(title, {
      exact: false,
    }),
  );
}

describe('rows', () => {
  it('shows the fields of a ticket', async () => {
    await renderApp({ tickets: [burstPipe] });

    const row = within(await screen.findByRole('button', { name: /^Burst pipe/ }));

    for (const text of ['#1', burstPipe.location, 'Open', 'Urgent', '1 h']) {
      expect(row.getByText(text)).toBeVisible();
    }
  });

  it.each([
    ['in_progress', 1],
    ['resolved', 0],
  ] as const)('gives a late %s ticket %d overdue marks', async (status, expectedCount) => {
    await renderApp({ tickets: [buildTicket({ status, dueAt: PAST_TIME })] });
    await screen.findByText('#142');

    expect(screen.queryAllByText('Overdue')).toHaveLength(expectedCount);
  });

  it('shows an unsent ticket as pending, without a number', async () => {
    await renderApp({ isOnline: false });
    await openTicketForm();
    await fillTicketForm('Boiler 2 leak');
    await pressButton('Submit');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Boiler 2 leak/ })).toHaveTextContent(
      /—.*Pending/,
    );
  });
});

describe('tabs', () => {
  it.each([
    ['reporter', []],
    ['technician', ['My tickets', 'Assigned to me']],
    ['supervisor', ['My tickets', 'Assigned to me', 'All']],
  ] as const)('gives a %s the tabs %j', async (role, expectedLabels) => {
    await renderApp({ role, tickets });
    await screen.findByText('Burst pipe');

    expect(screen.queryAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual(
      expectedLabels,
    );
  });

  it('keeps Assigned to me for a reporter who has an assignment', async () => {
    await renderApp({ role: 'reporter', tickets: [buildTicket({ assignee: buildUser() })] });

    expect(await screen.findByRole('tab', { name: 'Assigned to me' })).toBeVisible();
  });

  it('remembers the tab after a restart', async () => {
    const { services, api, unmount } = await renderApp({ role: 'supervisor', tickets });
    await pressControl('tab', 'All');
    unmount();

    await renderApp({ services, api });

    expect(await screen.findByRole('tab', { name: 'All' })).toBeSelected();
  });
});

describe('filters', () => {
  it('filters by status', async () => {
    await renderApp({ tickets });

    await pressControl('radio', 'Resolved');

    await expectOnlyRow('Broken blind');
  });

  it('searches cached tickets offline', async () => {
    const { api } = await renderApp({ tickets });
    await screen.findByText('Burst pipe');
    await act(async () => api.setOnline(false));

    await fillFields({ 'Search tickets': ' BLIND ' });

    await expectOnlyRow('Broken blind');
  });

  it('removes an active filter in one tap', async () => {
    await renderApp({ tickets });
    await pressButton('Filters');
    await pressControl('checkbox', 'Urgent');
    await pressButton('Show tickets');
    await expectOnlyRow('Burst pipe');

    await pressButton('Remove filter: Urgent');

    expect(await screen.findByText('Broken blind')).toBeVisible();
  });

  it('offers to clear the filters when nothing matches', async () => {
    await renderApp({ tickets });
    await pressControl('radio', 'Closed');
    await fillFields({ 'Search tickets': 'lift' });

    await pressButton('Clear filters');

    expect(await screen.findByText('Burst pipe')).toBeVisible();
  });
});

describe('states', () => {
  it('invites a first report when there are no tickets', async () => {
    await renderApp();

    expect(await screen.findByText('No tickets yet – report your first issue')).toBeVisible();
  });

  it('shows a skeleton until the first page arrives', async () => {
    const { services, api } = await startTestDevice();
    api.mock.onGet('/tickets').reply(() => new Promise(() => {}));

    await renderApp({ services, api });

    expect(await screen.findByRole('progressbar', { name: 'Loading tickets' })).toBeVisible();
  });

  it('loads the list on Retry after an error', async () => {
    const { services, api } = await startTestDevice();
    api.mock.onGet('/tickets').reply(() => UNAVAILABLE);
    await renderApp({ services, api });
    await screen.findByText('Couldn’t load tickets');
    api.mock.onGet('/tickets').reply(200, { items: [{ ...burstPipe, isReporter: true }] });

    await pressButton('Retry');

    expect(await screen.findByText('Burst pipe')).toBeVisible();
  });

  it('keeps cached rows when a request fails', async () => {
    const { api } = await renderApp({ tickets });
    await screen.findByText('Burst pipe');
    api.mock.onGet('/tickets').reply(() => UNAVAILABLE);

    await pressControl('radio', 'Open');

    expect(await screen.findByText('Couldn’t update the list')).toBeVisible();
    expect(screen.getByText('Burst pipe')).toBeVisible();
  });

  it('shows the offline banner', async () => {
    await renderApp({ isOnline: false });

    expect(await screen.findByText('You’re offline')).toBeVisible();
  });
});
