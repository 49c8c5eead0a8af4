import { buildErrorReply, type Reply } from '@/dev/testing/fakeReplies';
import { type Fault, TIMEOUT_FAULT_DURATION_MS } from '@/dev/testing/FaultInjector';
import { buildTicketValues } from '@/dev/testing/fixtures';
import { HeadlessApp, runPendingWork } from '@/dev/testing/HeadlessApp';

jest.useFakeTimers();

const SERVER_ERROR = buildErrorReply(500, 'internal');
const TIME_TO_FIFTH_ATTEMPT_MS = 5_000 + 30_000 + 120_000 + 600_000;

describe('a transient failure', () => {
  async function failFiveTimes() {
    const app = await HeadlessApp.start();
    app.faults.textFaults.push(...Array(5).fill(SERVER_ERROR));
    const ticketId = await app.createTicket([app.storeMedia()]);
    await jest.advanceTimersByTimeAsync(TIME_TO_FIFTH_ATTEMPT_MS);
    return { app, ticketId };
  }

  it.each<[string, Fault]>([
    ['a connection error', 'lostRequest'],
    ['status 408', buildErrorReply(408, 'request_timeout')],
    ['status 429', buildErrorReply(429, 'rate_limited')],
    ['status 503', buildErrorReply(503, 'unavailable')],
    ['status 200 with HTML', [200, '<html>Guest Wi-Fi</html>']],
    ['status 200 with other JSON', [200, { portal: 'login' }]],
    ['status 204', [204]],
    ['a proxy’s status 401', [401, '<html>Proxy login</html>']],
    ['a proxy’s status 404', [404, '<html>Not found</html>']],
  ])('keeps the item queued after %s', async (_description, fault) => {
    const app = await HeadlessApp.start();
    app.faults.textFaults.push(fault);

    await app.createTicket();

    expect(app.entries).toMatchObject([{ attemptCount: 1, sync: { state: 'pending' } }]);
  });

  it('is not retried before its backoff ends', async () => {
    const app = await HeadlessApp.start();
    app.faults.textFaults.push(SERVER_ERROR, SERVER_ERROR);
    await app.createTicket();

    await jest.advanceTimersByTimeAsync(34_999);

    expect(app.faults.textRequestCount).toBe(2);
  });

  it('is retried at once if the phone reconnected during the request', async () => {
    const app = await HeadlessApp.start();
    app.faults.textFaults.push('timeout');
    await app.createTicket();
    await app.setOnline(false);
    await app.setOnline(true);

    await jest.advanceTimersByTimeAsync(TIMEOUT_FAULT_DURATION_MS);

    expect(app.entries).toEqual([]);
  });

  it('shows as failed after five attempts, and keeps the photo', async () => {
    const { app } = await failFiveTimes();

    expect(app.entries.map(({ sync }) => sync.state)).toEqual(['failed', 'pending']);
    expect(app.services.fileStore.files.size).toBe(1);
  });

  it('is still retried automatically after five attempts', async () => {
    const { app } = await failFiveTimes();

    await jest.advanceTimersByTimeAsync(600_000);

    expect(app.entries).toEqual([]);
  });

  it('is sent at once by Retry', async () => {
    const { app, ticketId } = await failFiveTimes();

    await app.session.outboxActions.retryTicket(ticketId);
    await runPendingWork();

    expect(app.api.tickets.size).toBe(1);
    expect(app.getServerTicket(ticketId).attachments).toHaveLength(1);
  });

  it('does not delay another ticket', async () => {
    const { app } = await failFiveTimes();

    const otherTicketId = await app.createTicket();

    expect([...app.api.tickets.keys()]).toEqual([otherTicketId]);
  });

  it('is not counted while offline', async () => {
    const app = await HeadlessApp.start({ isOnline: false });
    await app.createTicket();

    await jest.advanceTimersByTimeAsync(TIME_TO_FIFTH_ATTEMPT_MS);

    expect(app.entries).toMatchObject([{ attemptCount: 0 }]);
  });
});

describe('a rejected ticket', () => {
  const INVALID_TITLE: Reply = [
    400,
    { code: 'invalid_input', message: 'Check the form', fields: { title: 'Title is too short' } },
  ];

  async function rejectTicket() {
    const app = await HeadlessApp.start();
    app.faults.textFaults.push(INVALID_TITLE);
    const keptPhoto = app.storeMedia();
    const ticketId = await app.createTicket([keptPhoto, app.storeMedia()]);
    await app.addEvent(ticketId, { type: 'comment', text: 'Getting worse' });
    return { app, keptPhoto, ticketId };
  }

  it('shows the reason at once', async () => {
    const { app } = await rejectTicket();

    expect(app.entries[0]?.sync).toEqual({ state: 'rejected', error: 'Title is too short' });
  });

  it('is not sent again by a restart', async () => {
    const { app } = await rejectTicket();

    await app.restart();

    expect(app.faults.textRequestCount).toBe(1);
  });

  it('is sent with its corrections and its later comment', async () => {
    const { app, keptPhoto, ticketId } = await rejectTicket();

    const values = buildTicketValues({ title: 'Corrected' });
    await app.session.outboxActions.replaceTicket(ticketId, values, [keptPhoto]);
    await runPendingWork();

    expect(app.getServerTicket(ticketId)).toMatchObject({
      title: 'Corrected',
      attachments: [{ id: keptPhoto.id }],
      events: [{ type: 'created' }, { text: 'Getting worse' }],
    });
  });

  it('is discarded with its events and files', async () => {
    const { app, ticketId } = await rejectTicket();

    await app.session.outboxActions.discardItem(ticketId);

    expect(app.entries).toEqual([]);
    expect(app.services.fileStore.files.size).toBe(0);
  });
});

it('refuses to correct a ticket that may already be on the server', async () => {
  const app = await HeadlessApp.start();
  app.faults.textFaults.push('lostResponse');
  const ticketId = await app.createTicket();

  const correction = app.session.outboxActions.replaceTicket(ticketId, buildTicketValues(), []);

  await expect(correction).rejects.toThrow('not rejected');
});
