import { act, waitFor } from '@testing-library/react-native';

import { buildTicket, buildTicketValues } from '@/dev/testing/fixtures';
import { renderHookWithServices } from '@/dev/testing/renderWithServices';
import type { TestDeviceOptions } from '@/dev/testing/testDevice';
import type { TicketFilters } from '@/domain/tickets/ticketFilters';

import { useTicketActions } from './useTicketActions';
import { useTicketList } from './useTicketList';

const LEAK = buildTicket({ number: 1, title: 'Leaking tap', updatedAt: '2026-03-02T09:00:00Z' });
const LAMP = buildTicket({
  number: 2,
  title: 'Broken lamp',
  description: 'The ballast hums.',
  status: 'resolved',
  updatedAt: '2026-03-01T09:00:00Z',
});

const TWO_PAGES = Array.from({ length: 30 }, (_, index) => buildTicket({ number: index + 1 }));

async function renderList(options: TestDeviceOptions = { tickets: [LEAK, LAMP] }) {
  const view = await renderHookWithServices(
    (filters: TicketFilters) => ({ ...useTicketList(filters), ...useTicketActions() }),
    { ...options, initialProps: { scope: 'reported' } },
  );
  await waitFor(() => expect(view.result.current.isLoading).toBe(false));
  const getTitles = () => view.result.current.tickets.map(({ title }) => title);
  return { ...view, getTitles };
}

it('lists cached tickets after a restart without a connection', async () => {
  const { api, services, unmount } = await renderList();
  unmount();

  const { getTitles } = await renderList({ api, services, isOnline: false });

  expect(getTitles()).toEqual(['Leaking tap', 'Broken lamp']);
});

it('lists cached tickets on a cold start before any response', async () => {
  const { api, services, unmount } = await renderList();
  unmount();
  services.httpClient.interceptors.request.use(() => new Promise(() => undefined));

  const { getTitles } = await renderList({ api, services });

  expect(getTitles()).toEqual(['Leaking tap', 'Broken lamp']);
});

it('filters cached tickets offline', async () => {
  const { api, getTitles, rerender } = await renderList();
  act(() => api.setOnline(false));

  await act(async () => rerender({ scope: 'reported', status: 'resolved' }));

  expect(getTitles()).toEqual(['Broken lamp']);
});

it('searches cached tickets before the server answers', async () => {
  const { getTitles, rerender } = await renderList();

  rerender({ scope: 'reported', q: ' LÉAK ' });

  expect(getTitles()).toEqual(['Leaking tap']);
});

it('adds the matches that only the server can find', async () => {
  const { getTitles, rerender } = await renderList();

  rerender({ scope: 'reported', q: 'ballast' });

  await waitFor(() => expect(getTitles()).toEqual(['Broken lamp']));
});

it('sends one search request for consecutive keystrokes', async () => {
  const { api, getTitles, rerender } = await renderList();

  ['bal', 'ball', 'ballast'].forEach((q) => rerender({ scope: 'reported', q }));

  await waitFor(() => expect(getTitles()).toEqual(['Broken lamp']));
  expect(api.mock.history.get.flatMap(({ params }) => params?.q ?? [])).toEqual(['ballast']);
});

it('lists an unsent ticket first, as pending and without a number', async () => {
  const { api, result } = await renderList();
  act(() => api.setOnline(false));

  await act(() => result.current.createTicket(buildTicketValues(), []));

  expect(result.current.tickets[0]?.sync).toEqual({ state: 'pending' });
  expect(result.current.tickets.map(({ number }) => number)).toEqual([undefined, 1, 2]);
});

it('keeps a sent ticket listed without reloading the list', async () => {
  const { api, result } = await renderList();
  api.mock.resetHistory();

  await act(() => result.current.createTicket(buildTicketValues(), []));

  await waitFor(() =>
    expect(result.current.tickets.map(({ number }) => number)).toEqual([3, 1, 2]),
  );
  expect(api.mock.history.get).toHaveLength(0);
});

it('keeps the identity of a row when another ticket changes', async () => {
  const { result } = await renderList();
  const leakRow = result.current.tickets[0];

  await act(() => result.current.addEvent(LAMP.id, { type: 'comment', text: 'Still dark' }));

  expect(result.current.tickets[1]).toBe(leakRow);
});

it('keeps the identity of the list when a refresh changes nothing', async () => {
  const { result } = await renderList();
  const { tickets } = result.current;

  act(() => result.current.refresh());

  await waitFor(() => expect(result.current.isRefreshing).toBe(false));
  expect(result.current.tickets).toBe(tickets);
});

it('appends the next page', async () => {
  const { result } = await renderList({ tickets: TWO_PAGES });
  await waitFor(() => expect(result.current.hasMore).toBe(true));

  await act(() => result.current.loadMore());

  await waitFor(() => expect(result.current.tickets).toHaveLength(30));
});

it('loads the next page when the cached rows end before the first response', async () => {
  const { api, services, unmount } = await renderList({ tickets: TWO_PAGES });
  unmount();
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  services.httpClient.interceptors.request.use((config) => release.then(() => config));
  const { result } = await renderList({ api, services });

  void result.current.loadMore();
  releaseRequests();

  await waitFor(() => expect(result.current.tickets).toHaveLength(30));
});
