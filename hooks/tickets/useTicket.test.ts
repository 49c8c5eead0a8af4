import { StackActions, useNavigation } from '@react-navigation/native';
import { act } from '@testing-library/react-native';

import { TICKET_PATH } from '@/dev/testing/FakeApi';
import { NOT_FOUND } from '@/dev/testing/fakeReplies';
import { buildTicket } from '@/dev/testing/fixtures';
import { renderHookWithServices } from '@/dev/testing/renderWithServices';
import { setAppState, type TestDeviceOptions } from '@/dev/testing/testDevice';

import { useTicket } from './useTicket';
import { useTicketList } from './useTicketList';

jest.useFakeTimers();

const TICKET = buildTicket();

function advanceClock(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderTicket(options: TestDeviceOptions = { tickets: [TICKET] }) {
  const useSubject = jest.fn(function useSubject() {
    return {
      ...useTicket(TICKET.id),
      openList: useTicketList({ scope: 'reported', status: 'open' }),
      navigation: useNavigation(),
    };
  });
  const view = await renderHookWithServices(useSubject, options);
  await advanceClock(100);
  const countRequests = () =>
    view.api.mock.history.get.filter(({ url = '' }) => TICKET_PATH.test(url)).length;
  return { ...view, countRequests, useSubject };
}

it('loads a ticket with one request', async () => {
  const { countRequests, result } = await renderTicket();

  expect(result.current.ticket).toEqual(TICKET);
  expect(countRequests()).toBe(1);
});

it('shows another user’s change within 10 seconds', async () => {
  const { api, result } = await renderTicket();
  api.tickets.set(TICKET.id, { ...TICKET, priority: 'urgent' });

  await advanceClock(10_000);

  expect(result.current.ticket?.priority).toBe('urgent');
});

it('does not render for an unchanged poll', async () => {
  const { countRequests, useSubject } = await renderTicket();
  useSubject.mockClear();

  await advanceClock(30_000);

  expect(countRequests()).toBe(4);
  expect(useSubject).not.toHaveBeenCalled();
});

it('does not poll in the background', async () => {
  const { countRequests } = await renderTicket();

  act(() => setAppState('background'));
  await advanceClock(30_000);

  expect(countRequests()).toBe(1);
});

it('does not poll while the phone reports no connection', async () => {
  const { countRequests, services } = await renderTicket();

  act(() => services.connectivity.setState({ isOnline: false }));
  await advanceClock(30_000);

  expect(countRequests()).toBe(1);
});

it('does not poll under another screen', async () => {
  const { countRequests, result } = await renderTicket();

  act(() => result.current.navigation.dispatch(StackActions.push('Blank')));
  await advanceClock(30_000);

  expect(countRequests()).toBe(1);
});

it('shows a cached ticket after a restart without a connection', async () => {
  const { api, services, unmount } = await renderTicket();
  unmount();

  const { result } = await renderTicket({ api, services, isOnline: false });

  expect(result.current.ticket).toEqual(TICKET);
});

it('shows the newer fields that a list supplied', async () => {
  const { api, result } = await renderTicket();
  api.tickets.set(TICKET.id, { ...TICKET, priority: 'low', updatedAt: new Date().toISOString() });

  act(() => result.current.openList.refresh());
  await advanceClock(100);

  expect(result.current.ticket?.priority).toBe('low');
});

it('keeps showing a ticket that left the list behind it', async () => {
  const { api, result } = await renderTicket();
  api.tickets.set(TICKET.id, { ...TICKET, status: 'closed' });

  act(() => result.current.openList.refresh());
  await advanceClock(100);

  expect(result.current.ticket).toBeDefined();
});

it('reports a ticket that is no longer visible', async () => {
  const { api, result } = await renderTicket();
  api.tickets.clear();

  await advanceClock(10_000);

  expect(result.current).toMatchObject({ ticket: undefined, isUnavailable: true });
});

it('reports a ticket as unavailable after a 404 while a list still has its row', async () => {
  const { api, result } = await renderTicket();
  api.mock.onGet(TICKET_PATH).reply(...NOT_FOUND);

  await advanceClock(10_000);

  expect(result.current).toMatchObject({ ticket: undefined, isUnavailable: true });
});
