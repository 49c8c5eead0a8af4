import { TICKET_PATH } from '@/dev/testing/FakeApi';
import { buildTicket, buildTicketSummary } from '@/dev/testing/fixtures';
import { HeadlessApp, runPendingWork } from '@/dev/testing/HeadlessApp';
import { MAX_CACHED_TICKET_COUNT } from '@/domain/tickets/ticketEviction';

jest.useFakeTimers();

const TICKET = buildTicket();
const RAISE_PRIORITY = { type: 'priority_changed', toValue: 'urgent' } as const;

function getCachedIds(app: HeadlessApp) {
  return app.session.stores.ticketCache.listSummaries().map(({ id }) => id);
}

/** Delays each read's response by a second, so that a later request finishes first. */
function delayReads(app: HeadlessApp) {
  return app.services.httpClient.interceptors.response.use((response) =>
    response.config.method === 'get'
      ? new Promise((resolve) => setTimeout(resolve, 1_000, response))
      : response,
  );
}

it('revalidates with the stored ETag after a restart', async () => {
  const app = await HeadlessApp.start();
  app.api.mock.onGet(TICKET_PATH).reply(200, TICKET, { etag: '"7"' });
  await app.session.loader.loadTicket(TICKET.id);
  await app.restart();
  app.api.mock.onGet(TICKET_PATH).reply(304);

  const ticket = await app.session.loader.loadTicket(TICKET.id);

  expect(app.api.mock.history.get.at(-1)?.headers?.['If-None-Match']).toBe('"7"');
  expect(ticket).toEqual(TICKET);
});

it('keeps a stored detail when a list updates its row', async () => {
  const app = await HeadlessApp.start({ tickets: [TICKET] });
  await app.session.loader.loadTicket(TICKET.id);
  app.updateServerTicket(TICKET.id, { priority: 'high' });

  await app.session.loader.loadPage({ scope: 'reported' }, {});
  await app.restart({ isOnline: false });

  expect((await app.session.stores.ticketCache.loadDetail(TICKET.id))?.ticket).toEqual(TICKET);
});

describe('a response that is older than a write', () => {
  it('does not restore the earlier row', async () => {
    const app = await HeadlessApp.start({ tickets: [TICKET] });
    delayReads(app);
    void app.session.loader.loadPage({ scope: 'reported' }, {});
    await runPendingWork();

    await app.addEvent(TICKET.id, RAISE_PRIORITY);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(app.session.stores.ticketCache.getSummary(TICKET.id)?.priority).toBe('urgent');
  });

  it('does not restore the earlier detail', async () => {
    const app = await HeadlessApp.start({ tickets: [TICKET] });
    delayReads(app);
    void app.session.loader.loadTicket(TICKET.id);
    await runPendingWork();

    await app.addEvent(TICKET.id, RAISE_PRIORITY);
    await jest.advanceTimersByTimeAsync(1_000);

    const detail = await app.session.stores.ticketCache.loadDetail(TICKET.id);
    expect(detail?.ticket.priority).toBe('urgent');
  });

  it('does not evict the new ticket', async () => {
    const app = await HeadlessApp.start();
    delayReads(app);
    void app.session.loader.loadPage({ scope: 'reported' }, {});
    await runPendingWork();

    const ticketId = await app.createTicket();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getCachedIds(app)).toEqual([ticketId]);
  });
});

it('keeps a row that another read updated during a slow page request', async () => {
  const app = await HeadlessApp.start({ tickets: [TICKET] });
  const interceptorId = delayReads(app);
  void app.session.loader.loadPage({ scope: 'reported' }, {});
  await runPendingWork();
  app.services.httpClient.interceptors.response.eject(interceptorId);
  app.updateServerTicket(TICKET.id, { status: 'closed' });
  await app.session.loader.loadTicket(TICKET.id);

  await jest.advanceTimersByTimeAsync(1_000);

  expect(app.session.stores.ticketCache.getSummary(TICKET.id)?.status).toBe('closed');
});

describe('eviction', () => {
  it('removes a ticket that left its list', async () => {
    const app = await HeadlessApp.start({ tickets: [TICKET] });
    await app.session.loader.loadPage({ scope: 'reported' }, {});
    app.api.tickets.clear();

    await app.session.loader.loadPage({ scope: 'reported' }, {});
    await app.restart({ isOnline: false });

    expect(getCachedIds(app)).toEqual([]);
  });

  it('spares a ticket that has unsent changes', async () => {
    const app = await HeadlessApp.start({ tickets: [TICKET] });
    await app.session.loader.loadTicket(TICKET.id);
    app.faults.textFaults.push('lostResponse');
    await app.addEvent(TICKET.id, RAISE_PRIORITY);

    await app.session.loader.loadPage({ scope: 'reported', priority: 'medium' }, {});

    expect(getCachedIds(app)).toEqual([TICKET.id]);
  });

  it('removes a ticket whose detail is a 404', async () => {
    const app = await HeadlessApp.start({ tickets: [TICKET] });
    await app.session.loader.loadTicket(TICKET.id);
    app.api.tickets.clear();

    await app.session.loader.loadTicket(TICKET.id);

    expect(getCachedIds(app)).toEqual([]);
  });

  it('removes other people’s tickets when a supervisor is demoted', async () => {
    const othersTicket = buildTicket({ reporter: { id: 'lee', displayName: 'Lee Tran' } });
    const app = await HeadlessApp.start({ role: 'supervisor', tickets: [TICKET, othersTicket] });
    await app.session.loader.loadPage({ scope: 'all' }, {});

    await app.restart({ role: 'technician' });

    expect(getCachedIds(app)).toEqual([TICKET.id]);
  });

  it('holds the cache at its limit', async () => {
    const app = await HeadlessApp.start({ tickets: [TICKET] });
    const rows = Array.from({ length: MAX_CACHED_TICKET_COUNT }, () => buildTicketSummary());
    await app.runtime.database.commit(app.session.stores.ticketCache.putSummaries(rows));

    await app.session.loader.loadTicket(TICKET.id);
    await app.restart({ isOnline: false });

    expect(getCachedIds(app)).toHaveLength(MAX_CACHED_TICKET_COUNT);
    expect(getCachedIds(app)).toContain(TICKET.id);
  });
});
