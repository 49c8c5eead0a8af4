import { buildTicket } from '@/dev/testing/fixtures';
import { HeadlessApp, runPendingWork } from '@/dev/testing/HeadlessApp';

jest.useFakeTimers();

const TICKET = buildTicket();

/** A read-only database fails every write, as full storage does. */
async function setStorageFull(app: HeadlessApp, isFull: boolean) {
  const connection = await app.database.openConnection();
  await connection.execAsync(`PRAGMA query_only = ${isFull}`);
}

async function uploadVideoWithFullStorage() {
  const app = await HeadlessApp.start({ tickets: [TICKET], isOnline: false });
  await app.session.ticketActions.addAttachment(TICKET.id, app.storeMedia('video'));
  await runPendingWork();
  app.services.uploader.requests.length = 0;
  await setStorageFull(app, true);
  await app.setOnline(true);
  return app;
}

it('loads a page that it cannot store', async () => {
  const app = await HeadlessApp.start({ tickets: [TICKET] });
  await setStorageFull(app, true);

  const page = await app.session.loader.loadPage({ scope: 'reported' }, {});

  expect(page.rows).toMatchObject([{ id: TICKET.id }]);
});

it('loads a ticket that it cannot store', async () => {
  const app = await HeadlessApp.start({ tickets: [TICKET] });
  await setStorageFull(app, true);

  expect(await app.session.loader.loadTicket(TICKET.id)).toEqual(TICKET);
});

it('increases the backoff of an upload whose response it cannot store', async () => {
  const app = await uploadVideoWithFullStorage();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(app.services.uploader.requests).toHaveLength(3);
});

it('removes the uploaded item once it can write again', async () => {
  const app = await uploadVideoWithFullStorage();

  await setStorageFull(app, false);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(app.entries).toEqual([]);
});
