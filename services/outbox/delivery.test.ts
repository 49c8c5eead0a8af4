import { buildTicket, buildTicketValues } from '@/dev/testing/fixtures';
import { HeadlessApp, runPendingWork } from '@/dev/testing/HeadlessApp';
import { setAppState } from '@/dev/testing/testDevice';

jest.useFakeTimers();

const JOB = buildTicket({ status: 'in_progress' });
const RESOLVE = { type: 'status_changed', fromValue: 'in_progress', toValue: 'resolved' } as const;

describe('idempotency', () => {
  it('creates one ticket when the first response is lost', async () => {
    const app = await HeadlessApp.start();
    app.faults.textFaults.push('lostResponse');
    await app.createTicket();

    await jest.advanceTimersByTimeAsync(5_000);

    expect(app.api.tickets.size).toBe(1);
    expect(app.entries).toEqual([]);
  });

  it('creates one ticket when the app is killed during the request', async () => {
    const app = await HeadlessApp.start();
    app.faults.textFaults.push('timeout');
    await app.createTicket();

    await app.restart();

    expect(app.api.tickets.size).toBe(1);
    expect(app.entries).toEqual([]);
  });

  it('adds each event once, without a conflict, when each first response is lost', async () => {
    const app = await HeadlessApp.start({ tickets: [JOB] });

    for (const change of [{ type: 'comment', text: 'Valve replaced' } as const, RESOLVE]) {
      app.faults.textFaults.push('lostResponse');
      await app.addEvent(JOB.id, change);
      await jest.advanceTimersByTimeAsync(5_000);
    }

    const eventTypes = app.getServerTicket(JOB.id).events.map(({ type }) => type);
    expect(eventTypes).toEqual(['created', 'comment', 'status_changed']);
    expect(app.entries).toEqual([]);
  });
});

describe('request content', () => {
  it('carries the time of the action, not the time of the sync', async () => {
    const app = await HeadlessApp.start({ tickets: [JOB], isOnline: false });
    jest.setSystemTime(new Date('2026-03-02T09:00:00Z'));
    await app.addEvent(JOB.id, RESOLVE);

    jest.setSystemTime(new Date('2026-03-02T13:00:00Z'));
    await app.setOnline(true);

    expect(app.getServerTicket(JOB.id).events.at(-1)?.occurredAt).toBe('2026-03-02T09:00:00.000Z');
  });

  it('names an assignee by ID', async () => {
    const app = await HeadlessApp.start({ tickets: [JOB] });

    await app.addEvent(JOB.id, { type: 'assigned', assignee: { id: 'mika', displayName: 'Mika' } });

    expect(JSON.parse(app.api.mock.history.post[0]?.data)).toEqual({
      clientId: expect.any(String),
      occurredAt: expect.any(String),
      type: 'assigned',
      toValue: 'mika',
    });
  });
});

describe('sync triggers', () => {
  async function startWithItemInBackoff() {
    const app = await HeadlessApp.start();
    app.faults.textFaults.push('lostRequest');
    await app.createTicket();
    return app;
  }

  it('sends on reconnect, whatever the backoff', async () => {
    const app = await startWithItemInBackoff();

    await app.setOnline(false);
    await app.setOnline(true);

    expect(app.api.tickets.size).toBe(1);
  });

  it('sends on return to the foreground, whatever the backoff', async () => {
    const app = await startWithItemInBackoff();

    setAppState('background');
    setAppState('active');
    await runPendingWork();

    expect(app.api.tickets.size).toBe(1);
  });

  it('sends and goes online when the phone wrongly reports no connection', async () => {
    const app = await HeadlessApp.start({ isOnline: false });
    await app.createTicket();
    app.api.isReachable = true;

    await jest.advanceTimersByTimeAsync(30_000);

    expect(app.api.tickets.size).toBe(1);
    expect(app.runtime.monitor.isOnline.getValue()).toBe(true);
  });
});

describe('local transactions', () => {
  it('deletes the draft with the submission', async () => {
    const app = await HeadlessApp.start({ isOnline: false });
    await app.session.stores.drafts.write('ticket', buildTicketValues());

    await app.session.ticketActions.createTicket(buildTicketValues(), [], 'ticket');
    await app.restart();

    expect(await app.session.stores.drafts.read('ticket')).toBeUndefined();
    expect(app.entries).toHaveLength(1);
  });

  it('deletes the draft of a comment with its submission', async () => {
    const app = await HeadlessApp.start({ tickets: [JOB] });
    const comment = { type: 'comment', text: 'Valve replaced' } as const;
    await app.session.stores.drafts.write('comment', comment);

    await app.session.ticketActions.addEvent(JOB.id, comment, 'comment');

    expect(await app.session.stores.drafts.read('comment')).toBeUndefined();
  });

  it('keeps the draft and queues nothing when the submission cannot be saved', async () => {
    const app = await HeadlessApp.start({ isOnline: false });
    await app.session.stores.drafts.write('ticket', buildTicketValues());
    const connection = await app.database.openConnection();
    await connection.execAsync(`CREATE TRIGGER fail_upload_insert BEFORE INSERT ON outbox
      WHEN NEW.op = 'uploadAttachment' BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);

    const submission = app.session.ticketActions.createTicket(
      buildTicketValues(),
      [app.storeMedia()],
      'ticket',
    );

    await expect(submission).rejects.toThrow('disk is full');
    await app.restart();
    expect(app.entries).toEqual([]);
    expect(await app.session.stores.drafts.read('ticket')).toEqual(buildTicketValues());
  });

  it('keeps a sent ticket readable after a restart without a connection', async () => {
    const app = await HeadlessApp.start();
    const ticketId = await app.createTicket();

    await app.restart({ isOnline: false });

    expect((await app.session.stores.ticketCache.loadDetail(ticketId))?.ticket.number).toBe(1);
  });
});
