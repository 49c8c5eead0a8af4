import { TICKET_PATH } from '@/dev/testing/FakeApi';
import { buildAttachment, buildTicket, buildUser } from '@/dev/testing/fixtures';
import { HeadlessApp } from '@/dev/testing/HeadlessApp';

jest.useFakeTimers();

const assignee = buildUser();
const PHOTO = buildAttachment();
const JOB = buildTicket({
  assignee,
  attachments: [PHOTO, buildAttachment({ hasThumbnail: false })],
});

function getDetailRequests(app: HeadlessApp) {
  return app.api.mock.history.get.flatMap(({ url = '' }) => (TICKET_PATH.test(url) ? url : []));
}

it('stores the timeline of an assigned ticket that was never opened', async () => {
  const app = await HeadlessApp.start({ tickets: [JOB] });

  await app.restart({ isOnline: false });

  const detail = await app.session.stores.ticketCache.loadDetail(JOB.id);
  expect(detail?.ticket.events).toEqual(JOB.events);
});

it('downloads the thumbnails that exist', async () => {
  const app = await HeadlessApp.start({ tickets: [JOB] });

  expect([...app.services.imageCache.prefetchedUris]).toEqual([
    `https://api.snagline.test/attachments/${PHOTO.id}/thumb`,
  ]);
});

it('skips resolved and unassigned tickets', async () => {
  const tickets = [buildTicket({ assignee, status: 'resolved' }), buildTicket()];
  const app = await HeadlessApp.start({ tickets });
  await app.session.loader.loadPage({ scope: 'reported' }, {});

  await app.session.prefetcher.prefetchChangedTickets();

  expect(getDetailRequests(app)).toEqual([]);
});

it('covers assignments beyond the first page', async () => {
  const tickets = Array.from({ length: 30 }, () => buildTicket({ assignee }));

  const app = await HeadlessApp.start({ tickets });

  expect(getDetailRequests(app)).toHaveLength(30);
});

it('downloads again only the tickets that changed', async () => {
  const app = await HeadlessApp.start({ tickets: [JOB, buildTicket({ assignee })] });
  app.updateServerTicket(JOB.id, { priority: 'urgent' });
  app.api.mock.resetHistory();

  await app.restart();

  expect(getDetailRequests(app)).toEqual([`/tickets/${JOB.id}`]);
});

it('retries a thumbnail that failed to download', async () => {
  const app = new HeadlessApp();
  jest.spyOn(app.services.imageCache, 'prefetchImage').mockResolvedValueOnce(false);
  await app.restart({ tickets: [JOB] });

  await app.restart();

  expect([...app.services.imageCache.prefetchedUris]).toHaveLength(1);
});

it('stores nothing when a thumbnail arrives after sign-out', async () => {
  const app = new HeadlessApp();
  const slowDownload = new Promise<boolean>((resolve) => setTimeout(resolve, 1_000, true));
  jest.spyOn(app.services.imageCache, 'prefetchImage').mockReturnValueOnce(slowDownload);
  await app.restart({ tickets: [JOB] });
  const { cachedValues } = app.session.stores;
  await app.signOut();

  await jest.advanceTimersByTimeAsync(1_000);

  expect(await cachedValues.readAll()).toEqual([]);
});
