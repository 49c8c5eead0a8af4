import { TICKET_PATH } from '@/dev/testing/FakeApi';
import { buildErrorReply, NOT_FOUND } from '@/dev/testing/fakeReplies';
import { buildTicket, buildUser } from '@/dev/testing/fixtures';
import { HeadlessApp, runPendingWork } from '@/dev/testing/HeadlessApp';

jest.useFakeTimers();

const JOB = buildTicket({ status: 'in_progress', assignee: buildUser() });
const RESOLVE = { type: 'status_changed', fromValue: 'in_progress', toValue: 'resolved' } as const;
const TICKET_CHANGED = buildErrorReply(409, 'ticket_changed');
const REVERTED = { state: 'reverted', error: 'Ticket was changed by someone else' };

it.each([TICKET_CHANGED, buildErrorReply(403, 'forbidden'), NOT_FOUND].map((reply) => ({ reply })))(
  'reverts an event after status $reply.0',
  async ({ reply }) => {
    const app = await HeadlessApp.start({ tickets: [JOB] });
    app.faults.textFaults.push(reply);

    await app.addEvent(JOB.id, RESOLVE);

    expect(app.entries).toMatchObject([{ sync: REVERTED }]);
  },
);

it('loads the other user’s change after a conflict', async () => {
  const app = await HeadlessApp.start({ tickets: [JOB] });
  app.updateServerTicket(JOB.id, { status: 'closed' });

  await app.addEvent(JOB.id, RESOLVE);

  expect(app.session.stores.ticketCache.getSummary(JOB.id)?.status).toBe('closed');
});

it('sends a comment that was queued after the reverted event', async () => {
  const app = await HeadlessApp.start({ tickets: [JOB], isOnline: false });
  await app.addEvent(JOB.id, RESOLVE);
  await app.addEvent(JOB.id, { type: 'comment', text: 'Valve replaced' });
  app.updateServerTicket(JOB.id, { status: 'closed' });

  await app.setOnline(true);

  expect(app.getServerTicket(JOB.id).events.at(-1)?.text).toBe('Valve replaced');
});

it('keeps only the events with typed text once the user has been notified', async () => {
  const app = await HeadlessApp.start({ tickets: [JOB] });
  const edit = { type: 'edited', title: 'Burst pipe', description: 'Now a flood' } as const;
  app.faults.textFaults.push(TICKET_CHANGED, TICKET_CHANGED);
  await app.addEvent(JOB.id, RESOLVE);
  await app.addEvent(JOB.id, edit);

  await app.session.outboxActions.acknowledgeConflicts();
  await app.restart();

  expect(app.entries).toMatchObject([{ payload: edit, sync: REVERTED }]);
});

it('does not send a reverted event again on Retry', async () => {
  const app = await HeadlessApp.start({ tickets: [JOB] });
  app.faults.textFaults.push(TICKET_CHANGED);
  await app.addEvent(JOB.id, RESOLVE);

  await app.session.outboxActions.retryAll();
  await runPendingWork();

  expect(app.faults.textRequestCount).toBe(1);
});

describe('a former assignee', () => {
  async function reconnectAfterReassignment() {
    const app = await HeadlessApp.start({ tickets: [JOB] });
    await app.setOnline(false);
    await app.addEvent(JOB.id, { type: 'comment', text: 'Valve replaced' });
    await app.addEvent(JOB.id, RESOLVE);
    app.api.tickets.delete(JOB.id);
    app.faults.textFaults.push([204], NOT_FOUND);
    await app.setOnline(true);
    return app;
  }

  it('has the comment accepted and the status change reverted', async () => {
    const app = await reconnectAfterReassignment();

    expect(app.entries).toMatchObject([{ payload: RESOLVE, sync: REVERTED }]);
  });

  it('loses the cached ticket', async () => {
    const app = await reconnectAfterReassignment();

    expect(app.session.stores.ticketCache.listSummaries()).toEqual([]);
  });

  it('loses the cached ticket after its last upload', async () => {
    const app = await HeadlessApp.start({ tickets: [JOB] });
    app.api.mock.onGet(TICKET_PATH).reply(() => NOT_FOUND);

    await app.session.ticketActions.addAttachment(JOB.id, app.storeMedia());
    await runPendingWork();

    expect(app.session.stores.ticketCache.listSummaries()).toEqual([]);
  });
});
