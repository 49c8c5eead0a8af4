import fc from 'fast-check';

import { buildErrorReply } from '@/dev/testing/fakeReplies';
import type { Fault } from '@/dev/testing/FaultInjector';
import { HeadlessApp } from '@/dev/testing/HeadlessApp';
import { OutboxSimulation, type Step, type TicketHistory } from '@/dev/testing/OutboxSimulation';

jest.useFakeTimers();

const SEED = 20_260_302;
const SCHEDULE_COUNT = 500;
const LONGEST_RETRY_CYCLE_MS = 11 * 60_000;

const fault = fc.constantFrom<Fault>(
  'lostResponse',
  'lostRequest',
  'timeout',
  buildErrorReply(503, 'unavailable'),
  buildErrorReply(400, 'invalid_input'),
  [200, '<html>Guest Wi-Fi</html>'],
);
const ticketIndex = fc.nat(2);
const mediaKinds = fc.array(fc.constantFrom('photo', 'video'), { maxLength: 2 });

const step: fc.Arbitrary<Step> = fc.oneof(
  { weight: 2, arbitrary: fc.record({ type: fc.constant('report'), mediaKinds }) },
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constantFrom('comment', 'changeStatus', 'attach'),
      ticketIndex,
    }),
  },
  { weight: 4, arbitrary: fc.record({ type: fc.constantFrom('failText', 'failUpload'), fault }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('restart') }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('runMicrotasks'), count: fc.nat(80) }) },
  fc.record({
    type: fc.constant('switchNetwork'),
    network: fc.constantFrom('none', 'cellular', 'wifi'),
  }),
  fc.record({ type: fc.constant('advanceClock'), durationMs: fc.nat(60_000) }),
  fc.record({ type: fc.constant('closeAsOtherUser'), ticketIndex }),
  fc.record({ type: fc.constant('expireSession') }),
);

/** Ends all faults, and waits for the automatic retries. */
async function recover(app: HeadlessApp, simulation: OutboxSimulation) {
  app.faults.textFaults.length = 0;
  app.faults.uploadFaults.length = 0;
  await simulation.runStep({ type: 'switchNetwork', network: 'wifi' });
  await jest.advanceTimersByTimeAsync(LONGEST_RETRY_CYCLE_MS);
  await simulation.signInIfPossible();
}

function getServerTexts(app: HeadlessApp, { ticketId }: TicketHistory) {
  return app.api.tickets.get(ticketId)?.events.flatMap(({ text }) => text ?? []) ?? [];
}

function expectOrderedUnlessRejected(app: HeadlessApp, history: TicketHistory) {
  const serverTexts = getServerTexts(app, history);
  const texts = history.changes.map(({ text }) => text);
  expect(serverTexts).toEqual(texts.filter((text) => serverTexts.includes(text)));

  const statuses = app.session.stores.outbox
    .getTicketItems(history.ticketId)
    .map(({ status }) => status);
  const isStalled = statuses.includes('queued') && !statuses.includes('rejected');
  expect(isStalled).toBe(false);
}

function expectDeliveredOnceUnlessReverted(app: HeadlessApp, history: TicketHistory) {
  const revertedTexts = app.entries.flatMap((entry) =>
    entry.sync.state === 'reverted' &&
    entry.op === 'addEvent' &&
    entry.payload.type === 'status_changed'
      ? entry.payload.text
      : [],
  );
  const expectedTexts = history.changes
    .map(({ text }) => text)
    .filter((text) => !(history.isClosedByOtherUser && revertedTexts.includes(text)));
  expect(getServerTexts(app, history).sort()).toEqual(expectedTexts.sort());

  const { attachments } = app.getServerTicket(history.ticketId);
  expect(attachments.map(({ storageKey }) => storageKey).sort()).toEqual(history.mediaPaths.sort());
}

it('delivers every action exactly once and in order, or shows it as rejected or reverted', async () => {
  const schedule = fc.array(step, { maxLength: 40, size: 'max' });

  const property = fc.asyncProperty(schedule, async (steps) => {
    jest.clearAllTimers();
    const app = await HeadlessApp.start();
    await app.runtime.preferenceStore.update({ dataSaver: true });
    const simulation = new OutboxSimulation(app);

    for (const nextStep of steps) {
      await simulation.runStep(nextStep);
    }
    await recover(app, simulation);
    simulation.histories.forEach((history) => expectOrderedUnlessRejected(app, history));

    await app.session.outboxActions.retryAll();
    await recover(app, simulation);
    const serverTitles = [...app.api.tickets.values()].map(({ title }) => title);
    expect(serverTitles.sort()).toEqual(simulation.histories.map(({ title }) => title).sort());
    simulation.histories.forEach((history) => expectDeliveredOnceUnlessReverted(app, history));
    expect(app.services.fileStore.files.size).toBe(0);
  });

  await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT, includeErrorInReport: true });
}, 300_000);
